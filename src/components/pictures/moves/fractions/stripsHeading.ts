/** What stands above fraction strips: their sum, or for a while two times tables. */
import type { PictureLabel, StripsPicture } from '@/types/moves';

import { total } from '../../lineScale';
import type { Point } from '../../paths';
import { type Drawing, type PlacedLabel, type Room, type Size, unmarked } from '../drawing';
import { roundedBox } from '../marks';
import { slotSize, slotState } from './slots';

/** Each table has the colour of its row of strips. */
const TABLE_GROUNDS = ['accentSoft', 'messageBox'] as const;

interface Line extends Size {
  place(corner: Point): PlacedLabel[];
}

function measureLine(labels: readonly PictureLabel[], room: Room, points: number): Line {
  const widths = labels.map((label) => room.sizeOf(label, points).width);
  const { height } = slotSize(labels, room, points);
  return {
    width: total(widths),
    height,
    place: ([x, y]) =>
      labels.map((label, at) => ({
        ...label,
        points,
        at: [x + total(widths.slice(0, at)) + widths[at] / 2, y + height / 2],
      })),
  };
}

export function drawHeading({ heading, multiples }: StripsPicture, room: Room): Drawing {
  const sum = measureLine(heading, room, room.points);
  const tables = multiples.map((table) => measureLine(table, room, room.smallPoints));
  const widest = Math.max(0, ...tables.map((table) => table.width));
  const tablesHeight = total(tables.map((table) => table.height + 2));
  const width = Math.max(room.width, sum.width, widest);
  const height = Math.max(sum.height, tablesHeight);
  const corners = tables.map((_, at): Point => [
    (width - widest) / 2,
    (height + (at - 1) * tablesHeight) / 2,
  ]);
  return {
    width,
    height,
    shapes: tables.map((table, at) => ({
      d: roundedBox(corners[at], table),
      state: unmarked(slotState(multiples[at])),
      fill: TABLE_GROUNDS[at],
      weight: 0,
    })),
    labels: [
      ...sum.place([(width - sum.width) / 2, (height - sum.height) / 2]),
      ...tables.flatMap((table, at) => table.place(corners[at])),
    ],
  };
}
