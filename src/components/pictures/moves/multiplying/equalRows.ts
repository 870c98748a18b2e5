/** Equal rows of dots or bars, in blocks, with their counts and amounts on brackets. */
import type { EqualRowsPicture, RowPart } from '@/types/moves';

import { total } from '../../lineScale';
import { box, each, type Point } from '../../paths';
import type { Drawing, PlacedShape, Room, Size } from '../drawing';
import { band, crossing } from '../marks';
import { measureBrackets } from './brackets';
import {
  dotCentres,
  dotIn,
  FIRST_DOTS,
  largestOf,
  lengthInFives,
  markedLast,
  middleOf,
  offsetInFives,
  SECOND_AMOUNT,
  type Span,
  spansOf,
} from './parts';

const BLOCK_GAP = 6;
const SMALLEST_CELL = { dots: 10, bars: 5 } as const;
const SHORTEST_BAR = 60;
const EXTRA_WIDTH = 16;

const FIRST_BARS = { ...FIRST_DOTS, fill: 'firstAmount' } as const;
const EMPTY_BARS = { fill: 'card', stroke: 'edge' } as const;

/** Dots or bars that are all alike. */
interface Pieces extends Size {
  readonly centres: readonly Point[];
  readonly shape: PlacedShape;
}

function dotsIn(across: Span, top: number, rows: number, inRow: number, cell: number): Pieces {
  const centres = dotCentres([across[0], top], { rows, inRow }, cell);
  const shape = { d: centres.map((centre) => dotIn(cell, centre)), ...FIRST_DOTS };
  return { centres, shape, width: 0.7 * cell, height: 0.7 * cell };
}

function barsIn(across: Span, top: number, rows: number, isEmpty: boolean, cell: number): Pieces {
  const [width, height] = [across[1] - across[0] - 4, cell - Math.min(5, cell / 3)];
  const centres = each(rows, (at): Point => [
    middleOf(across),
    top + (offsetInFives(at) + 0.5) * cell,
  ]);
  const d = centres.map(([x, y]) => box(x - width / 2, y - height / 2, width, height));
  return {
    centres,
    width,
    height,
    shape: { d, weight: 1, ...(isEmpty ? EMPTY_BARS : FIRST_BARS) },
  };
}

function partShapes({ state, second, crossed }: RowPart, pieces: Pieces): PlacedShape[] {
  const drawn = { ...pieces.shape, ...(second && SECOND_AMOUNT), state };
  if (!crossed || crossed.state === 'absent') return [drawn];
  const strokes = pieces.centres.map((centre) => crossing(crossed, centre, pieces));
  return [
    { ...drawn, fill: 'card', weight: 1 },
    { ...strokes[0], d: strokes.flatMap(({ d }) => d), keepsColours: true },
  ];
}

export function drawEqualRows(picture: EqualRowsPicture, room: Room): Drawing {
  const { inRow, blocks, extra, brackets } = picture;
  const dots = typeof inRow === 'number' ? inRow : 0;
  const margins = measureBrackets(brackets, room);
  const free = {
    width: room.width - margins.left - margins.right,
    height: room.height - margins.top - margins.bottom,
  };
  const label = largestOf(
    brackets.map((bracket) => bracket.label),
    room
  );
  const heightsAt = (cell: number): number[] =>
    blocks.map(({ rows }) => Math.max(label.height, lengthInFives(rows) * cell + BLOCK_GAP));
  const fits = (cell: number): boolean =>
    total(heightsAt(cell)) <= free.height &&
    (dots === 0 || lengthInFives(dots) * cell <= free.width);
  let cell = Math.round(room.points * (inRow === 'area' ? 5 : 1.7));
  while (cell > SMALLEST_CELL[dots > 0 ? 'dots' : 'bars'] && !fits(cell)) cell--;

  const ends = extra ? [EXTRA_WIDTH] : [];
  const bar = Math.max(SHORTEST_BAR, (extra ? 2 : 1) * label.width, free.width - total(ends));
  const widths = [dots > 0 ? lengthInFives(dots) * cell : bar, ...ends];
  const [columns, rows] = [spansOf(widths, margins.left), spansOf(heightsAt(cell), margins.top)];

  const pieces = blocks.flatMap((block, at) => {
    const top = middleOf(rows[at]) - (lengthInFives(block.rows) * cell) / 2;
    if (dots > 0) return partShapes(block, dotsIn(columns[0], top, block.rows, dots, cell));
    return (extra ? [block, extra] : [block]).flatMap((part, column) =>
      partShapes(part, barsIn(columns[column], top, block.rows, inRow === 0, cell))
    );
  });
  const beingCounted = brackets
    .filter(
      ({ side, label: { state } }) => side === 'right' && (state === 'found' || state === 'hidden')
    )
    .map(({ from, to }) =>
      band({ state: 'new' }, [margins.left - 2, rows[from][0] + 1], {
        width: total(widths) + 4,
        height: rows[to][1] - rows[from][0] - 2,
      })
    );
  const { shapes, labels } = margins.around(columns, rows);
  return {
    width: margins.left + total(widths) + margins.right,
    height: margins.top + total(heightsAt(cell)) + margins.bottom,
    shapes: [...beingCounted, ...markedLast([...shapes, ...pieces])],
    labels,
  };
}
