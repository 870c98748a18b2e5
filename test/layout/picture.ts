/** Paints windows that have been laid out, so that a person can look at them. */
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

const tag = (name, attributes, inside = '') => {
  const pairs = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name} ${pairs.map(([key, value]) => `${key}="${value}"`).join(' ')}>${inside}</${name}>`;
};

const brush = (value) => (value ? `#${(value.payload >>> 0).toString(16).slice(-6)}` : 'none');

function shape({ type, props, children }) {
  const inside = children.map(shape).join('');
  if (typeof type !== 'string' || /Group|SvgView/.test(type)) return inside;
  const geometry = Object.entries(props).filter(([name]) =>
    /^(d|[cr]?[xy][12]?|r|width|height|opacity)$/.test(name)
  );
  return tag(type.replace('RNSVG', '').toLowerCase(), {
    ...Object.fromEntries(geometry),
    fill: brush(props.fill),
    stroke: brush(props.stroke),
    'stroke-width': props.strokeWidth,
    'stroke-dasharray': props.strokeDasharray?.join(' '),
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

function drawing({ x, y, width, height, drawing: node, props }) {
  const viewBox =
    props.vbWidth && [props.minX, props.minY, props.vbWidth, props.vbHeight].join(' ');
  return tag(
    'svg',
    { x, y, width, height, viewBox, preserveAspectRatio: props.align },
    shape(node)
  );
}

function letters({ glyphs, x, baseline }) {
  let next = x;
  return glyphs.map(({ outline, scale, style, width }) => {
    const transform = `translate(${next} ${baseline}) scale(${scale} ${-scale})`;
    next += width;
    return outline ? tag('path', { d: outline.path.toSVG(), fill: style.color, transform }) : '';
  });
}

function outline({ x, y, width, height, style }, inset = 0) {
  const rx = Math.min(style.borderRadius ?? 0, width / 2, height / 2);
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset, rx };
}

function background(box) {
  const { x, y, width, height, style } = box;
  const { backgroundColor = 'none', borderColor: stroke, borderWidth = 0 } = style;
  const sides = {
    Top: `M${x} ${y}h${width}`,
    Bottom: `M${x} ${y + height}h${width}`,
    Right: `M${x + width} ${y}v${height}`,
  };
  return [
    tag('rect', {
      ...outline(box, borderWidth / 2),
      fill: backgroundColor,
      stroke,
      'stroke-width': borderWidth,
      'stroke-dasharray': style.borderStyle && '5 3',
    }),
    ...Object.entries(sides).map(([side, d]) =>
      tag('path', { d, stroke, 'stroke-width': style[`border${side}Width`] ?? 0 })
    ),
  ];
}

let clips = 0;

function paint(box) {
  const { backgroundColor, borderColor, opacity, overflow } = box.style;
  const id = overflow && `clip${clips++}`;
  return tag(
    'g',
    { opacity, 'clip-path': id && `url(#${id})` },
    [
      id ? tag('clipPath', { id }, tag('rect', outline(box))) : '',
      ...(backgroundColor || borderColor ? background(box) : []),
      ...(box.lines?.flatMap(letters) ?? []),
      box.drawing ? drawing(box) : '',
      ...box.children.map(paint),
    ].join('')
  );
}

/** Paints boxes over each other, in a picture the size of the first. */
export function savePicture(path, boxes) {
  const { x, y, width, height } = boxes[0];
  const svg = tag(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `${x} ${y} ${width} ${height}` },
    boxes.map(paint).join('')
  );
  mkdirSync(dirname(path), { recursive: true });
  return sharp(Buffer.from(svg)).flatten({ background: 'lightgrey' }).toFile(path);
}
