/** The divisor's facts beside a division. Short of room, it keeps only the products, and then goes. */
import type { DivisionPicture, PictureLabel } from '@/types/moves';

import type { Point } from '../../paths';
import type { Drawing, PlacedLabel, PlacedShape, Room, Size } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { roundedBox } from '../marks';

const GAP = { least: 6, most: 28 } as const;
const FEWEST_ROWS = 4;

/** The least room in which every fact is written out. */
export function wholeListSize({ list }: DivisionPicture, room: Room): Size {
  const { width, height } = room.sizeOf(list[list.length - 1].fact, room.smallPoints);
  const padding = 2 * LABEL_PADDING.down;
  return { width: GAP.least + width + 1, height: list.length * (height - padding) + padding };
}

/** `free` is the top left corner of the room that the working leaves. */
export function withFactList(
  working: Drawing,
  [free, top]: Point,
  { list, inUse }: DivisionPicture,
  room: Room
): Drawing {
  const points = room.smallPoints;
  const { fact, times, product } = list[list.length - 1];
  const [whole, ...parts] = [fact, times, product].map((label) => room.sizeOf(label, points));
  const spare = room.width - free - GAP.least - 1;
  const isBrief = room.tight && whole.width > spare;
  const width = isBrief ? parts[0].width + parts[1].width : whole.width;
  if (isBrief && width > spare) return working;

  const least = whole.height - 2 * LABEL_PADDING.down;
  const down = room.height - top - 2 * LABEL_PADDING.down;
  const rows = Math.min(list.length, Math.max(FEWEST_ROWS, Math.floor(down / least)));
  const pitch = Math.max(least, Math.min(1.5 * least, Math.floor(down / rows)));
  const height = rows * pitch + 2 * LABEL_PADDING.down;
  // A list that is cut short shows its start or its end, so that it seldom moves.
  const first = inUse.fact + 2 <= rows ? 0 : Math.min(inUse.fact, list.length - rows);
  const shown = list.slice(first, first + rows);
  const gap = Math.max(GAP.least, Math.min(GAP.most, GAP.least + spare - width));
  const left = Math.max(free + gap, working.width - width - 1);
  const topOf = (row: number): number => top + LABEL_PADDING.down + row * pitch;
  const placed = (label: PictureLabel, row: number, align: 'left' | 'right'): PlacedLabel => ({
    ...label,
    points,
    align,
    colour: 'ink',
    at: [align === 'left' ? left : left + width, topOf(row + 0.5)],
  });

  return {
    width: Math.max(working.width, left + width + 1),
    height: Math.max(working.height, top + height),
    shapes: [
      ...working.shapes,
      {
        d: roundedBox([left, top], { width, height }),
        fill: 'accentSoft',
        stroke: 'accentSoft',
        weight: 0,
      },
      ...shown.map(({ state }, row): PlacedShape => ({
        d: roundedBox([left, topOf(row)], { width, height: pitch }),
        state,
        fill: 'stepHighlight',
        stroke: 'stepHighlightEdge',
        keepsColours: true,
      })),
    ],
    labels: [
      ...working.labels,
      ...shown.flatMap((listed, row) =>
        isBrief
          ? [placed(listed.times, row, 'left'), placed(listed.product, row, 'right')]
          : placed(listed.fact, row, 'left')
      ),
    ],
  };
}
