/** A number line to scale: jumps above it, its stops below, and under those the jumps' total. */
import type { Jump, NumberLinePicture, PictureLabel } from '@/types/moves';

import { type ScaledLine, scaleLine } from '../lineScale';
import { arrowhead, disc, type Point, stroke } from '../paths';
import { type Drawing, type PlacedShape, type Room, unmarked } from './drawing';
import { labelRows, type LabelRows } from './labelRows';

/** How far from the line the arcs start, and the stops' labels. */
const ARC_LIFT = 7;
const STOP_DROP = 12;
/** Between an arc and its label. */
const ARC_GAP = 6;
const LOWEST_ARC = 22;
/** A jump under another needs this much room to be told from it. */
const LEAST_INSIDE = 24;
/** Half the length of the zigzag that marks a break. */
const BREAK = 8;
const BRACE = 14;

type Layer = Pick<Drawing, 'shapes' | 'labels'>;

interface Axis extends ScaledLine {
  readonly y: number;
  readonly width: number;
  /** The height of the tallest arc, and the radius of a stop's dot. */
  readonly arcHeight: number;
  readonly dot: number;
}

/** Half an ellipse. `reach` is half its width, and negative for a jump back. */
interface Arc {
  readonly middle: number;
  readonly reach: number;
  readonly height: number;
}

const hasInside = (jumps: readonly Jump[]): boolean => jumps.some(({ inside }) => inside);

function axisShapes({ gaps }: NumberLinePicture, axis: Axis): PlacedShape[] {
  const { y, width, stops, middles, breaks, dot } = axis;
  const zigzags = breaks.flatMap((x): Point[] => [
    [x - BREAK, y],
    [x - BREAK / 2, y - BREAK],
    [x + BREAK / 2, y + BREAK],
    [x + BREAK, y],
  ]);
  const ticks = gaps
    .flatMap((gap, at) =>
      breaks.includes(middles[at])
        ? []
        : gap.ticks.map((share) => stops[at] + share * (stops[at + 1] - stops[at]))
    )
    .map((x) => stroke([x, y - dot - 1], [x, y + dot + 1]));
  return [
    { d: stroke([1, y], ...zigzags, [width - 1, y]), weight: 2 },
    { d: ticks, stroke: 'quiet', weight: 1.25 },
  ];
}

function stopLayers(stops: readonly PictureLabel[], rows: LabelRows, axis: Axis): Layer[] {
  const top = axis.y + STOP_DROP;
  return rows.place(axis.stops, axis.width).map(({ x, row, passes, meets }, at) => {
    const point: Point = [axis.stops[at], axis.y];
    const labelTop = top + row * rows.rowHeight;
    const isApart = rows.rows > 1 || Math.abs(x - point[0]) > rows.widths[at] / 4;
    const leader = isApart
      ? stroke(point, [passes, top], [passes, labelTop], [meets, labelTop + 2])
      : '';
    const state = unmarked(stops[at].state);
    return {
      shapes: [
        { d: leader, state, stroke: 'quiet', weight: 1 },
        { d: disc(point, axis.dot), state, fill: 'ink' },
      ],
      labels: [{ ...stops[at], at: [x, labelTop + rows.rowHeight / 2] }],
    };
  });
}

function arcShapes({ state }: Jump, { middle, reach, height }: Arc, axis: Axis): PlacedShape[] {
  const y = axis.y - ARC_LIFT;
  const [start, end]: Point[] = [-reach, reach].map((by) => [middle + by, y]);
  const head = 2.2 * axis.dot;
  const lean = reach * (1 - Math.sqrt(1 - Math.min(1, head / height) ** 2));
  const heading = 180 - (Math.atan2(lean, head) * 180) / Math.PI;
  const curve = `M${start.join(' ')}A${Math.abs(reach)} ${height} 0 0 ${Number(reach > 0)} ${end.join(' ')}`;
  const paint = { state, stroke: 'accent', growsFrom: start } as const;
  return [
    { ...paint, d: curve, weight: 2.4 },
    { ...paint, d: `${arrowhead(end, heading, head)}z`, fill: 'accent', weight: 1 },
  ];
}

/** How high an arc gets within some distance of a place. */
function heightNear({ middle, reach, height }: Arc, x: number, within: number): number {
  const nearest = Math.max(0, Math.abs(x - middle) - within);
  return height * Math.sqrt(Math.max(0, 1 - (nearest / reach) ** 2));
}

function jumpLayers(jumps: readonly Jump[], rows: LabelRows, axis: Axis): Layer[] {
  const base = axis.y - ARC_LIFT;
  const steepness = hasInside(jumps) ? 1 : 1 / 3;
  const arcs = jumps.map(({ from, to, inside }): Arc => {
    const reach = (axis.stops[to] - axis.stops[from]) / 2;
    const tallest = inside ? Math.max(axis.arcHeight / 4, LOWEST_ARC / 2) : axis.arcHeight;
    const height = Math.min(tallest, LOWEST_ARC + Math.abs(reach) * steepness);
    return { middle: axis.stops[from] + reach, reach, height };
  });
  const middles = arcs.map(({ middle }) => middle);
  return rows.place(middles, axis.width).map(({ x, row, passes, meets }, at) => {
    const [jump, arc, half] = [jumps[at], arcs[at], rows.widths[at] / 2];
    if (jump.inside) {
      const beside = axis.stops[jump.to] + Math.sign(arc.reach) * (half + ARC_GAP);
      return {
        shapes: arcShapes(jump, arc, axis),
        labels: [
          { ...jump.size, at: [beside, base - ARC_GAP - rows.rowHeight / 2], colour: 'accent' },
        ],
      };
    }
    const beneath = arcs.map((other) => heightNear(other, x, rows.rows > 1 ? Infinity : half));
    const clear = base - Math.max(arc.height, ...beneath) - ARC_GAP;
    const bottom = clear - row * rows.rowHeight;
    const peak: Point = [arc.middle, base - arc.height];
    const isApart = Math.abs(x - arc.middle) > half / 2 || peak[1] - bottom > 2 * ARC_GAP;
    const leader = isApart ? stroke(peak, [passes, clear], [passes, bottom], [meets, bottom]) : '';
    return {
      shapes: [
        { d: leader, state: unmarked(jump.size.state), stroke: 'quiet', weight: 1 },
        ...arcShapes(jump, arc, axis),
      ],
      labels: [{ ...jump.size, at: [x, bottom - rows.rowHeight / 2], colour: 'accent' }],
    };
  });
}

function totalLayer(
  total: PictureLabel,
  ends: readonly number[],
  top: number,
  rows: LabelRows,
  { width }: Axis
): Layer {
  const [left, right] = [Math.min(...ends), Math.max(...ends)];
  const [middle, y] = [(left + right) / 2, top + BRACE / 2 + 1];
  const [{ x }] = rows.place([middle], width);
  const brace = [
    stroke([left, top + 2], [left, y], [right, y], [right, top + 2]),
    stroke([middle, y], [middle, top + BRACE - 2]),
  ];
  return {
    shapes: [{ d: brace, state: total.state, stroke: 'accent' }],
    labels: [{ ...total, at: [x, top + BRACE + rows.rowHeight / 2] }],
  };
}

/** A line that has to be broken gives its shortest jump enough room for the labels at its ends. */
function placeStops(
  { gaps, jumps }: NumberLinePicture,
  labels: readonly number[],
  width: number
): ScaledLine {
  const shares = gaps.map(({ share }) => share);
  const [start, end] = [labels[0] / 2, width - labels[gaps.length] / 2];
  const line = scaleLine(shares, start, end, hasInside(jumps) ? LEAST_INSIDE : undefined);
  const roomy = Math.min(Math.max(...labels), (end - start) / (2 * gaps.length));
  return line.breaks.length > 0 && roomy > LEAST_INSIDE
    ? scaleLine(shares, start, end, roomy)
    : line;
}

export function drawNumberLine(picture: NumberLinePicture, room: Room): Drawing {
  const { stops, jumps, total } = picture;
  const [below, above, under] = [stops, jumps.map(({ size }) => size), total ? [total] : []].map(
    (labels) => labelRows(labels, room)
  );
  const width = Math.max(room.width, below.width, above.width, under.width);
  const overArcs = above.rows * above.rowHeight + ARC_GAP + ARC_LIFT;
  const stopsHeight = STOP_DROP + below.rows * below.rowHeight;
  const underLine = stopsHeight + (total ? BRACE + under.rowHeight : 0);
  const spare = Math.floor(room.height - overArcs - underLine);
  const arcHeight = Math.max(LOWEST_ARC, Math.min(spare, (hasInside(jumps) ? 5 : 3) * room.points));
  const y = overArcs + arcHeight;
  const line = placeStops(picture, below.widths, width);
  const axis: Axis = { ...line, y, width, arcHeight, dot: Math.min(5, room.points / 4.5) };
  const ends = jumps.flatMap(({ from, to }) => [line.stops[from], line.stops[to]]);
  const layers = [
    ...stopLayers(stops, below, axis),
    ...jumpLayers(jumps, above, axis),
    ...(total ? [totalLayer(total, ends, y + stopsHeight, under, axis)] : []),
  ];
  return {
    width,
    height: y + underLine,
    shapes: [...axisShapes(picture, axis), ...layers.flatMap(({ shapes }) => shapes)],
    labels: layers.flatMap(({ labels }) => labels),
  };
}
