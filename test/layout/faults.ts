/** What can be wrong with a window that has been laid out. */
import { allIn, ancestorsOf, textIn } from './boxes';
import { ALWAYS_IN_VIEW } from '../support/tour';

/** Rounding to whole pixels moves an edge by less than this many points. */
const SLACK = 1;

const right = ({ x, width }) => x + width;
const bottom = ({ y, height }) => y + height;
const outAcross = (a, b, slack = SLACK) => a.x < b.x - slack || right(a) > right(b) + slack;
const outDown = (a, b, slack = SLACK) => a.y < b.y - slack || bottom(a) > bottom(b) + slack;
export const isOutside = (a, b) => outAcross(a, b) || outDown(a, b);
export const overlap = (a, b) =>
  Math.min(right(a), right(b)) - Math.max(a.x, b.x) > SLACK &&
  Math.min(bottom(a), bottom(b)) - Math.max(a.y, b.y) > SLACK;

const clippersOf = (box) =>
  ancestorsOf(box).filter(({ type, style }) => type === 'Window' || style.overflow);

const isRow = ({ style }) => style.flexDirection?.startsWith('row');

function leavesParent(box) {
  const { parent, style } = box;
  // A wheel's rows are meant to run on out of sight.
  const inWheel = parent?.parent?.props.accessibilityRole === 'adjustable';
  if (!parent || style.position === 'absolute' || inWheel) return false;
  const margins = Object.keys(style).filter((name) => /^margin/.test(name) && style[name] < 0);
  const slack = SLACK - Math.min(0, ...margins.map((name) => style[name]));
  const scrolls = parent.scroll && (isRow(parent) ? 'across' : 'down');
  return (
    (scrolls !== 'across' && outAcross(box, parent, slack)) ||
    (scrolls !== 'down' && outDown(box, parent, slack))
  );
}

function hasDefiniteWidth({ style, parent }) {
  if (typeof style.width === 'number') return true;
  const grows = style.flex > 0 || style.flexGrow > 0;
  const stretches = (style.alignSelf ?? parent.style.alignItems ?? 'stretch') === 'stretch';
  const spans =
    style.position === 'absolute'
      ? 'left' in style && 'right' in style
      : isRow(parent)
        ? grows
        : stretches;
  return (spans || style.width !== undefined) && hasDefiniteWidth(parent);
}

/** A number of up to fifteen digits fits any line, so it may not part even between its groups. */
const splitsNumber = ({ text }, next) =>
  /\d$/.test(text) && /^\d{3}/.test(next?.text) && !/( \d{3}){5}/.test(`${text} ${next.text}`);

const CHECKS = {
  'outside its parent': leavesParent,
  // Yoga sizes such a row for one line, and a rounding error then wraps it on some phones only.
  'a wrapping row sized by its content': (box) =>
    isRow(box) &&
    box.style.flexWrap === 'wrap' &&
    box.children.length > 1 &&
    !hasDefiniteWidth(box),
  'clipped text': (box) =>
    box.lines?.some(
      (line) =>
        isOutside({ ...line, y: line.y - line.shift }, box) ||
        (outAcross(line, clippersOf(box)[0]) && !isRow(clippersOf(box)[0]))
    ),
  'a word or number broken across lines': ({ lines }) =>
    lines?.some((line, at) => line.broken || splitsNumber(line, lines[at + 1])),
  'out of view': (box, _, boxes) =>
    ALWAYS_IN_VIEW.test(box.props.testID) &&
    (clippersOf(box).some((edge) => isOutside(box, edge)) ||
      boxes.some((cue) => cue.props.testID === 'scroll-cue' && overlap(box, cue))),
};

function overlappingText(boxes) {
  const lines = boxes.flatMap(
    (box) => box.lines?.map((line) => ({ ...line, box, layer: clippersOf(box)[0] })) ?? []
  );
  return lines.flatMap((a, at) =>
    lines
      .slice(at + 1)
      .filter((b) => a.layer === b.layer && a.box !== b.box && overlap(a, b))
      .map((b) => `overlapping text: ${a.text} and ${b.text}`)
  );
}

export function faultsIn(window) {
  const boxes = allIn(window);
  const found = Object.entries(CHECKS).flatMap(([fault, check]) =>
    boxes.filter(check).map((box) => `${fault}: ${box.props.testID ?? textIn(box).slice(0, 40)}`)
  );
  return [...found, ...overlappingText(boxes)];
}
