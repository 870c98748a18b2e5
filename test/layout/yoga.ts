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

function createNode(box, config, scale) {
  const node = Yoga.Node.create(config);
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
  return node;
}

/** For each pixel scale, the nodes of its last layout, by their view. */
const trees = {};

/**
 * Unless it starts afresh, a view keeps its node until it changes. That is far quicker, but Yoga
 * rounds a kept node again each time, which can move it by a pixel or two.
 */
function updateTree(window, scale, afresh) {
  const tree = (trees[[scale, window.depth]] ??= {
    config: Yoga.Config.create(),
    nodes: new Map(),
  });
  tree.config.setErrata(Yoga.ERRATA_ALL);
  tree.config.setPointScaleFactor(scale);
  const before = tree.nodes;
  tree.nodes = new Map();
  const contents = ({ style, text }) => JSON.stringify([style, text?.runs]);

  function nodeFor(box) {
    const old = before.get(box.view);
    const same =
      !afresh && old && ((old.style === box.style && !box.text) || contents(old) === contents(box));
    if (same) before.delete(box.view);
    const node = (box.node = same ? old.node : createNode(box, tree.config, scale));
    const had = same ? old.children.map((child) => child.node) : [];
    const has = box.children.map(nodeFor);
    if (had.length !== has.length || has.some((child, at) => child !== had[at])) {
      for (const child of [...had, ...has]) child.getParent()?.removeChild(child);
      has.forEach((child, at) => node.insertChild(child, at));
    }
    tree.nodes.set(box.view, box);
    return node;
  }

  const root = nodeFor(window);
  before.forEach(({ node }) => node.free());
  return root;
}

/** Gives each line its place: `x` and `baseline`, and the rectangle that its ink covers. */
function placeLines(box) {
  const { style } = box;
  const [left, right, top] = [
    ['Left', 'Horizontal'],
    ['Right', 'Horizontal'],
    ['Top', 'Vertical'],
  ].map(([side, axis]) => style[`padding${side}`] ?? style[`padding${axis}`] ?? style.padding ?? 0);
  const width = box.width - left - right;
  const height = lineHeightOf(style);
  const shift = style.transform?.find((step) => 'translateY' in step)?.translateY ?? 0;
  const firstTop = box.y + shift + (box.type === 'Text' ? top : (box.height - height) / 2);
  const share = { center: 0.5, right: 1 }[style.textAlign] ?? 0;
  return linesOf(box, width).flatMap((line, at) => {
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
  let lines;
  if (box.text)
    Object.defineProperty(box, 'lines', {
      get: () => (lines ??= placeLines(box)),
      configurable: true,
    });
  for (const child of box.children) place(child, box, scrolledTo);
}

/** Adds to each box its size, its place in its parent (left, top) and in the window (x, y). */
export function layOut(window, scale, scrolledTo, afresh = true) {
  updateTree(window, scale, afresh).calculateLayout(undefined, undefined, Yoga.DIRECTION_LTR);
  place(window, undefined, scrolledTo);
  return window;
}
