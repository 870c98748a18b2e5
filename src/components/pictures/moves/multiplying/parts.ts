/** Measures and marks that the pictures for multiplying share. */
import type { DotRows, ItemState, PictureItem, PictureLabel } from '@/types/moves';

import { total } from '../../lineScale';
import { arrowhead, disc, each, type Point, stroke } from '../../paths';
import { isMarked, type PlacedShape, type Room, type Size, unmarked } from '../drawing';
import { roundedBox } from '../marks';

export type Span = readonly [from: number, to: number];

export const middleOf = ([from, to]: Span): number => (from + to) / 2;

/** Lengths laid end to end. */
export const spansOf = (lengths: readonly number[], start: number = 0): Span[] =>
  lengths.map((length, at) => {
    const from = start + total(lengths.slice(0, at));
    return [from, from + length];
  });

/** Room for any one of the labels. */
export function largestOf(labels: readonly PictureLabel[], room: Room, points?: number): Size {
  const sizes = labels.map((label) => room.sizeOf(label, points));
  return {
    width: Math.max(0, ...sizes.map(({ width }) => width)),
    height: Math.max(0, ...sizes.map(({ height }) => height)),
  };
}

export const signLabel = (sign: '*' | '+', state: ItemState = 'plain'): PictureLabel => ({
  state,
  value: sign,
  sizedAs: sign,
});

/** What arrives is painted last, and so shares a layer. */
export const markedLast = (shapes: readonly PlacedShape[]): PlacedShape[] => [
  ...shapes.filter(({ state }) => !isMarked(state)),
  ...shapes.filter(({ state }) => isMarked(state)),
];

export function straightArrow({ state }: PictureItem, from: Point, to: Point): PlacedShape {
  const heading = (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;
  return { d: [stroke(from, to), arrowhead(to, heading)], state, stroke: 'accent', weight: 2 };
}

/** A point or comma between two columns of digits. */
export function decimalMark({ state }: PictureItem, [x, y]: Point, room: Room): PlacedShape {
  const radius = room.points / 9;
  const isComma = room.translator.decimalSeparator === 'comma';
  const tail = isComma ? stroke([x + radius, y], [x - radius, y + 3.5 * radius]) : '';
  return { d: [disc([x, y], radius), tail], state: unmarked(state), fill: 'ink', weight: 2 };
}

/** A plain box about a centre: behind a label, or where one is still to come. */
export const plate = ([x, y]: Point, size: Size): PlacedShape => ({
  d: roundedBox([x - size.width / 2 + 1, y - size.height / 2 + 1], {
    width: size.width - 2,
    height: size.height - 2,
  }),
  fill: 'card',
  stroke: 'edge',
  weight: 1,
});

/** After every five dots or rows, as a share of one. It lets them be seen without counting. */
const GAP_AFTER_FIVE = 0.4;

/** Where a dot or row starts, and how far a count of them reaches, in cells. */
export const offsetInFives = (at: number): number => at + Math.floor(at / 5) * GAP_AFTER_FIVE;
export const lengthInFives = (count: number): number => offsetInFives(count - 1) + 1;

export const dotCentres = (
  [x, y]: Point,
  { rows, inRow }: Omit<DotRows, 'state'>,
  cell: number
): Point[] =>
  each(rows * inRow, (at) => [
    x + (offsetInFives(at % inRow) + 0.5) * cell,
    y + (offsetInFives(Math.floor(at / inRow)) + 0.5) * cell,
  ]);

export const dotIn = (cell: number, centre: Point): string => disc(centre, cell * 0.38 - 0.75);

export const FIRST_DOTS = { fill: 'accent', stroke: 'accent', keepsColours: true } as const;
export const SECOND_AMOUNT = {
  fill: 'secondAmount',
  stroke: 'secondAmountEdge',
  keepsColours: true,
} as const;
