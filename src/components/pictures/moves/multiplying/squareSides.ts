/** Squares to scale on one base line, each with its area inside and its side beneath. */
import type { SquareOfSide, SquareSidesPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { box, each, lattice, type Point } from '../../paths';
import { type Drawing, type PlacedShape, type Room, unmarked } from '../drawing';
import { measureBrackets } from './brackets';
import { middleOf, plate, type Span, spansOf } from './parts';

const GAP = 8;

function squareShapes(square: SquareOfSide, [x, y]: Point, length: number): PlacedShape[] {
  const { tiles, bottomRow } = square;
  const paint = { state: unmarked(square.state), stroke: 'accent' } as const;
  const outline: PlacedShape = { ...paint, d: box(x, y, length, length), fill: 'accentSoft' };
  if (!tiles) return [outline];
  const tile = length / tiles;
  const counted = each(tiles, (at) => box(x + at * tile, y + length - tile, tile, tile));
  return [
    outline,
    { ...paint, d: lattice([x, y], tiles, tiles, tile), weight: 0.75 },
    {
      d: counted,
      state: bottomRow?.state ?? 'absent',
      fill: 'secondAmount',
      stroke: 'secondAmountEdge',
      weight: 1,
    },
  ];
}

export function drawSquareSides({ squares }: SquareSidesPicture, room: Room): Drawing {
  const sides = measureBrackets(
    squares.map(({ side }, at) => ({ side: 'bottom', from: at, to: at, depth: 0, label: side })),
    room
  );
  const areas = squares.map(({ area }) => room.sizeOf(area));
  const least = squares.map(({ side }) => room.sizeOf(side).width);
  const widthsAt = (longest: number): number[] =>
    squares.map(({ share }, at) => Math.max(share * longest, least[at]) + GAP);
  const holdsAreas = Math.ceil(
    Math.max(
      ...areas.map(
        ({ width, height }, at) => (Math.max(width, height) + GAP / 2) / squares[at].share
      )
    )
  );
  let longest = Math.max(holdsAreas, Math.floor(room.height - sides.bottom - 1));
  while (longest > holdsAreas && total(widthsAt(longest)) > room.width) longest--;

  const base = longest + 1;
  const columns = spansOf(widthsAt(longest)).map((slot, at): Span => {
    const half = (squares[at].share * longest) / 2;
    return [middleOf(slot) - half, middleOf(slot) + half];
  });
  const centres = columns.map(([from, to]): Point => [(from + to) / 2, base - (to - from) / 2]);
  const { shapes, labels } = sides.around(columns, [[1, base]]);
  return {
    width: total(widthsAt(longest)),
    height: base + sides.bottom,
    shapes: [
      ...shapes,
      ...squares.flatMap((square, at) => {
        const [from, to] = columns[at];
        const behindArea = { ...plate(centres[at], areas[at]), state: unmarked(square.area.state) };
        return [...squareShapes(square, [from, base - (to - from)], to - from), behindArea];
      }),
    ],
    labels: [...squares.map(({ area }, at) => ({ ...area, at: centres[at] })), ...labels],
  };
}
