/** A place-value chart of two rows, with an arrow from each digit to its new place. */
import type { DigitChartPicture } from '@/types/moves';

import { box, each, stroke } from '../../paths';
import type { Drawing, PlacedLabel, Room } from '../drawing';
import { LABEL_PADDING } from '../labelText';
import { decimalMark, largestOf, straightArrow } from './parts';

const DIGIT_SCALE = 1.35;
const CELL_PADDING = 4;
const SHORTEST_ARROW = 30;

export function drawDigitChart(picture: DigitChartPicture, room: Room): Drawing {
  const { heads, wholeColumns, rows, arrows } = picture;
  const points = Math.round(room.points * DIGIT_SCALE);
  const digit = largestOf(rows[0].digits, room, points);
  const head = largestOf(heads, room, room.smallPoints);
  const least = Math.max(digit.width + 2, room.tight ? 0 : head.width - LABEL_PADDING.across);
  const shared = Math.floor((room.width - 2) / heads.length);
  const column = Math.max(least, Math.min(shared, Math.max(head.width, 2.5 * points)));
  const cell = digit.height + 2 * CELL_PADDING;
  const spare = Math.floor(room.height - head.height - 2 * cell - 1);
  const between = Math.max(SHORTEST_ARROW, Math.min(spare, 2 * points));
  const tops = [head.height, head.height + cell + between];
  const x = (at: number): number => 1 + at * column;

  const cells = tops.flatMap((top) => each(heads.length, (at) => box(x(at), top, column, cell)));
  const guides = each(heads.length + 1, (at) => stroke([x(at), tops[0]], [x(at), tops[1]]));
  const decimalPoints = rows.flatMap(({ point }, row) =>
    point ? decimalMark(point, [x(wholeColumns), tops[row] + 0.7 * cell], { ...room, points }) : []
  );
  const digits = rows.flatMap(({ start, digits: own }, row) =>
    own.map((label, at): PlacedLabel => ({
      ...label,
      points,
      at: [x(start + at + 0.5), tops[row] + cell / 2],
      slidesBy: label.state === 'found' ? [-arrows.by * column, -cell - between] : undefined,
    }))
  );
  // In a long chart, only the places near the point have room for their heads.
  const fittingHeads = heads.flatMap((label, at): PlacedLabel[] =>
    room.sizeOf(label, room.smallPoints).width - 2 * LABEL_PADDING.across <= column
      ? [{ ...label, points: room.smallPoints, at: [x(at + 0.5), head.height / 2] }]
      : []
  );
  return {
    width: x(heads.length) + 1,
    height: tops[1] + cell + 1,
    shapes: [
      { d: guides, stroke: 'hairline' },
      { d: cells, stroke: 'edge', weight: 1 },
      ...decimalPoints,
      ...arrows.from.map((at) =>
        straightArrow(
          arrows,
          [x(at + 0.5), tops[0] + cell + CELL_PADDING],
          [x(at + arrows.by + 0.5), tops[1] - CELL_PADDING]
        )
      ),
    ],
    labels: [...fittingHeads, ...digits],
  };
}
