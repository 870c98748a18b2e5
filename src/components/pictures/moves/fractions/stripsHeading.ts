/** What stands above fraction strips: their sum, or for a while two times tables. */
import type { PictureLabel, StripsPicture } from '@/types/moves';

import { total } from '../../lineScale';
import type { Point } from '../../paths';
import { type Drawing, type PlacedLabel, type Room, type Size, unmarked } from '../drawing';
import { roundedBox } from '../marks';
import { slotSize, slotState } from './slots';

const BETWEEN_TABLES = 16;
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

const sideBySide = (lines: readonly Line[]): number =>
  total(lines.map(({ width }) => width)) + BETWEEN_TABLES;

export function drawHeading({ heading, multiples }: StripsPicture, room: Room): Drawing {
  const sum = measureLine(heading, room, room.points);
  const [large, small] = [room.points, room.smallPoints].map((points) =>
    multiples.map((table) => measureLine(table, room, points))
  );
  // One number above another looks like a fraction, so the tables share a line if they can.
  const inOneLine = [large, small].find((lines) => sideBySide(lines) <= room.width);
  const tables = inOneLine ?? small;
  const widest = Math.max(0, ...tables.map((table) => table.width));
  const tablesHeight = total(tables.slice(0, inOneLine ? 1 : 2).map((table) => table.height + 2));
  const width = Math.max(room.width, sum.width, widest);
  const height = Math.max(sum.height, tablesHeight);
  const [x, y] = [
    (width - (inOneLine ? sideBySide(tables) : widest)) / 2,
    (height - tablesHeight) / 2,
  ];
  const corners = tables.map((_, at): Point =>
    inOneLine ? [x + at * (tables[0].width + BETWEEN_TABLES), y] : [x, y + (at * tablesHeight) / 2]
  );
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
