/** Facts in columns with arrows between them, and the first fact as dots where there is room. */
import type { DotRows, RelatedFactsPicture } from '@/types/moves';

import { total } from '../../lineScale';
import type { Point } from '../../paths';
import type { Drawing, PlacedLabel, Room, Size } from '../drawing';
import {
  dotCentres,
  dotIn,
  FIRST_DOTS,
  largestOf,
  lengthInFives,
  markedLast,
  middleOf,
  plate,
  spansOf,
  straightArrow,
} from './parts';

/** Between an arrow and its label, and between the dots and the facts. */
const GAP = 8;
const SMALLEST_CELL = 6;

interface DotsPlace {
  readonly cell: number;
  /** Where the facts then start. */
  readonly corner: Point;
}

/** Above the facts or on their left, whichever makes the dots larger. */
function placeDots({ rows, inRow }: DotRows, facts: Size, room: Room): DotsPlace | undefined {
  const [across, down] = [inRow, rows].map(lengthInFives);
  const cellIn = (width: number, height: number): number =>
    Math.floor(Math.min(room.points, width / across, height / down));
  const above = cellIn(facts.width, room.height - facts.height - GAP);
  const cell = Math.max(above, cellIn(room.width - facts.width - GAP, facts.height));
  if (cell < SMALLEST_CELL) return undefined;
  const [width, height] = [across * cell, down * cell];
  return { cell, corner: cell === above ? [0, height + GAP] : [width + GAP, 0] };
}

export function drawRelatedFacts({ rows, arrows, dots }: RelatedFactsPicture, room: Room): Drawing {
  const widths = rows[0].map(
    (_, at) =>
      largestOf(
        rows.map((row) => row[at]),
        room
      ).width
  );
  const last = widths.length - 1;
  const line = largestOf(rows.flat(), room).height;
  const beside = largestOf(
    arrows.map(({ label }) => label),
    room
  );
  const pitch = line + beside.height + (room.tight ? 0 : GAP);
  const facts = {
    width: total(widths) + Math.max(0, GAP + beside.width - widths[last] / 2),
    height: (rows.length - 1) * pitch + line,
  };
  const place = dots && placeDots(dots, facts, room);
  const [left, top] = place?.corner ?? [0, 0];
  const columns = spansOf(widths, left).map(middleOf);
  const centre = (row: number, column: number): Point => [
    columns[column],
    top + row * pitch + line / 2,
  ];

  const arrowLabels = arrows.map(({ under, column, label }): PlacedLabel => {
    const [x, y] = centre(under + 0.5, column);
    const away = column === 0 || column === last ? 1 : -1;
    return { ...label, colour: 'accent', at: [x + away * (GAP + room.sizeOf(label).width / 2), y] };
  });
  const shapes = arrows.map(({ under, column, label }) => {
    const [x, y] = centre(under, column);
    return straightArrow(label, [x, y + line / 2 + 2], [x, y + pitch - line / 2 - 3]);
  });
  if (rows[rows.length - 1][last].state === 'absent')
    shapes.push(plate(centre(rows.length - 1, last), { width: widths[last], height: line }));
  if (dots && place) {
    const d = dotCentres([0, 0], dots, place.cell).map((at) => dotIn(place.cell, at));
    shapes.push({ d, state: dots.state, ...FIRST_DOTS });
  }
  return {
    width: left + facts.width,
    height: top + facts.height,
    shapes: markedLast(shapes),
    labels: [
      ...rows.flatMap((row, at) =>
        row.map((label, column) => ({ ...label, at: centre(at, column) }))
      ),
      ...arrowLabels,
    ],
  };
}
