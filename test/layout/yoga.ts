/** Lays boxes out with Yoga, set up as React Native sets it up. */
import { Platform } from 'react-native';

import { baselineOf, breakLines, fontOf } from './text';

const constant = (group, value) =>
  Yoga[`${group}_${value.replace('nowrap', 'no-wrap').replace(/-/g, '_').toUpperCase()}`];

const KEYWORDS = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
  position: 'POSITION_TYPE',
};
const SIZES = /^(flex(Grow|Shrink|Basis)?|(min|max)(Width|Height)|width|height|aspectRatio)$/;
const PAINT =
  /[cC]olor$|Radius$|^(font|text|line|transform|opacity|zIndex|borderStyle|userSelect|pointerEvents)/;

/** The Yoga call that applies one style. */
function setterFor(name) {
  const [, space, side] = /^(margin|padding|border(?=\w*Width$))(\w*?)(Width)?$/.exec(name) ?? [];
  const calling = (word, ...first) => {
    const method = `set${word[0].toUpperCase()}${word.slice(1)}`;
    return (node, value) =>
      node[method](...first, name in KEYWORDS ? constant(KEYWORDS[name], value) : value);
  };
  if (name === 'position') return calling('positionType');
  if (name in KEYWORDS || SIZES.test(name)) return calling(name);
  if (space) return calling(space, constant('EDGE', side || 'all'));
  if (/^(top|left|right|bottom)$/.test(name)) return calling('position', constant('EDGE', name));
  if (/gap$/i.test(name)) return calling('gap', constant('GUTTER', name.slice(0, -3) || 'all'));
  if (PAINT.test(name)) return () => {};
  throw new Error(`The layout test does not know the style ${name}`);
}

const setters = {};

function lineHeightOf(style) {
  const { ascent, descent, unitsPerEm } = fontOf(style);
  return style.lineHeight ?? ((ascent - descent) * style.fontSize) / unitsPerEm;
}

const linesOf = (box, width) => breakLines(box.text, box.type === 'Text' ? width : Infinity);

function build(box, config, scale) {
  const node = (box.node = Yoga.Node.create(config));
  for (const name in box.style)
    if (box.style[name] !== undefined) (setters[name] ??= setterFor(name))(node, box.style[name]);
  const wholePixels = (points) => Math.ceil(points * scale) / scale;
  if (box.text) {
    node.setMeasureFunc((width, mode) => {
      const lines = linesOf(box, mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width);
      return {
        width: wholePixels(Math.max(...lines.map((line) => line.width))),
        height: wholePixels(lines.length * lineHeightOf(box.style)),
      };
    });
  }
  box.children.forEach((child, at) => node.insertChild(build(child, config, scale), at));
  return node;
}

/** Gives each line its place: `x` and `baseline`, and the rectangle that its ink covers. */
function placeLines(box) {
  const { node, style } = box;
  const [left, right, top] = ['left', 'right', 'top'].map((side) =>
    node.getComputedPadding(constant('EDGE', side))
  );
  const width = box.width - left - right;
  const height = lineHeightOf(style);
  const shift = style.transform?.find((step) => 'translateY' in step)?.translateY ?? 0;
  const firstTop = box.y + shift + (box.type === 'Text' ? top : (box.height - height) / 2);
  const share = { center: 0.5, right: 1 }[style.textAlign] ?? 0;
  box.lines = linesOf(box, width).flatMap((line, at) => {
    const inked = line.glyphs.filter(({ outline }) => outline);
    if (inked.length === 0) return [];
    const x = box.x + left + (width - line.width) * share;
    const baseline = firstTop + at * height + baselineOf(style, Platform.OS);
    const above = Math.max(...inked.map(({ outline, scale }) => outline.bbox.maxY * scale));
    const below = -Math.min(...inked.map(({ outline, scale }) => outline.bbox.minY * scale));
    return { ...line, x, baseline, shift, y: baseline - above, height: above + below };
  });
}

function place(box, parent, scrolledTo) {
  const { left, top, width, height } = box.node.getComputedLayout();
  const x = left + (parent ? parent.x - (parent.scroll?.x ?? 0) : 0);
  const y = top + (parent ? parent.y - (parent.scroll?.y ?? 0) : 0);
  Object.assign(box, { parent, left, top, x, y, width, height });
  if (box.style.overflow === 'scroll') {
    const content = box.children[0].node.getComputedLayout();
    const wanted = scrolledTo.get(box.instance) ?? {};
    const within = (offset = 0, most) => Math.max(0, Math.min(offset, most));
    box.scroll = {
      x: within(wanted.x, content.width - width),
      y: within(wanted.y, content.height - height),
    };
  }
  if (box.text) placeLines(box);
  for (const child of box.children) place(child, box, scrolledTo);
}

/** Adds to each box its size, its place in its parent (left, top) and in the window (x, y). */
export function layOut(window, scale, scrolledTo) {
  const config = Yoga.Config.create();
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(scale);
  const root = build(window, config, scale);
  root.calculateLayout(undefined, undefined, Yoga.DIRECTION_LTR);
  place(window, undefined, scrolledTo);
  root.freeRecursive();
  config.free();
  return window;
}
