/** The columns of a written division, with a gap for the decimal point. */
import type { DivisionPicture, ItemState, PictureLabel } from '@/types/moves';

import { total } from '../../lineScale';
import { stroke } from '../../paths';
import { type Drawing, type PlacedLabel, type Room, unmarked } from '../drawing';
import { LABEL_PADDING } from '../labelText';

export type Marks = Pick<Drawing, 'shapes' | 'labels'>;

export interface Columns {
  readonly points: number;
  readonly rowHeight: number;
  left(column: number): number;
  right(column: number): number;
  /** A whole number whose last digit is in this column. */
  place(label: PictureLabel, column: number, y: number): PlacedLabel;
  point(state: ItemState, y: number): PlacedLabel;
}

export const signLabel = (sign: string): PictureLabel => ({
  state: 'plain',
  value: sign,
  sizedAs: sign,
});

export const digitsIn = ({ sizedAs }: PictureLabel): number => String(sizedAs).length;

export const textWidth = (text: string, points: number, room: Room): number =>
  room.sizeOf(signLabel(text), points).width - 2 * LABEL_PADDING.across;

interface Spacing {
  readonly points: number;
  /** Beside each digit, and the extra room before each column. */
  readonly padding: number;
  readonly before?: readonly number[];
}

export function columnsFrom(
  start: number,
  wholeColumns: number,
  room: Room,
  { points, padding, before = [] }: Spacing = {
    points: room.points,
    padding: room.tight ? 4 : Math.round(0.4 * room.points),
  }
): Columns {
  const width = textWidth('0', points, room) + padding;
  const pointWidth = textWidth('.', points, room);
  const left = (column: number): number =>
    start +
    column * width +
    total(before.slice(0, column + 1)) +
    (column < wholeColumns ? 0 : pointWidth);
  const right = (column: number): number => left(column) + width;
  return {
    points,
    rowHeight: room.sizeOf(signLabel('0'), points).height,
    left,
    right,
    place(label, column, y) {
      const [from, to] = [left(column - digitsIn(label) + 1), right(column)];
      return {
        ...label,
        points,
        at: [(from + to) / 2, y],
        columnWidth: (to - from) / digitsIn(label),
      };
    },
    point: (state, y) => ({
      ...signLabel('.'),
      state: unmarked(state),
      points,
      at: [right(wholeColumns - 1) + pointWidth / 2, y],
    }),
  };
}

export function dividendLabels(
  digits: readonly PictureLabel[],
  wholeColumns: number,
  columns: Columns,
  y: number
): PlacedLabel[] {
  const point = columns.point(digits[wholeColumns]?.state ?? 'absent', y);
  return [...digits.map((digit, at) => columns.place(digit, at, y)), point];
}

/** The answer, from its `first` column to where it `ends`. */
export function quotientMarks(
  { quotient, point, remainder, roundingLine }: DivisionPicture,
  columns: Columns,
  first: number,
  room: Room
): Marks & { readonly ends: number } {
  const y = columns.rowHeight / 2;
  const last = first + quotient.length - 1;
  const cut = (columns.right(last - 1) + columns.left(last)) / 2 - 1;
  const after = columns.right(last) + 2;
  const labels: PlacedLabel[] = [
    ...quotient.map((digit, at) => columns.place(digit, first + at, y)),
    columns.point(point.state, y),
    ...(remainder ? [{ ...remainder, at: [after, y], align: 'left' } as const] : []),
  ];
  return {
    ends: after + (remainder ? room.sizeOf(remainder).width : 0),
    shapes: roundingLine
      ? [{ ...roundingLine, d: stroke([cut, 1], [cut, 2 * y - 1]), stroke: 'annotation' }]
      : [],
    labels: labels.map((label) => ({ ...label, colour: 'accent' })),
  };
}
