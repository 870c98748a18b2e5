/** A sum on ten-frames, with its facts beside them. */
import type { TenFrameCounter, TenFramesPicture } from '@/types/moves';

import { total } from '../../lineScale';
import { box, disc, lattice, type Point, stroke } from '../../paths';
import { ACROSS, cellCentre, CELLS, DOWN } from '../../tenFrame';
import type { Drawing, PlacedLabel, PlacedShape, Room } from '../drawing';
import { crossing } from '../marks';
import { BLOCK_KINDS, type BlockKind, blockShapes, sidewaysArrow } from './blocks';

const SMALLEST_CELL = 20;
const LARGEST_CELL = 60;
/** In cells: between the frames of one number, and between two numbers. */
const [NEAR, APART] = [0.25, 1.2];
/** Keeps a frame's edge inside the drawing, and clear of its total. */
const EDGE = 2;
const BEFORE_LINES = 8;

interface Frames {
  readonly cell: number;
  readonly lefts: readonly number[];
  /** The middle of the gap before the last frame. */
  readonly between: Point;
}

function centreOf(index: TenFrameCounter['cell'], { cell, lefts, between }: Frames): Point {
  if (index === null) return [between[0], EDGE + cell / 2];
  return cellCentre(index % CELLS, [lefts[Math.floor(index / CELLS)], EDGE], cell);
}

function counterShapes({ counters, place }: TenFramesPicture, frames: Frames): PlacedShape[] {
  const kind: BlockKind = (place > 0 && BLOCK_KINDS[place]) || 'counter';
  const height = frames.cell * (kind === 'counter' ? 0.66 : 0.78);
  const width = kind === 'rod' ? height / 4 : height;
  const blocks = counters.map((counter) => {
    const [x, y] = centreOf(counter.cell, frames);
    return { ...counter, kind, x: x - width / 2, y: y - height / 2, width, height };
  });
  const slides = counters.flatMap(({ cell, cameFrom }) =>
    cameFrom === undefined
      ? []
      : { from: centreOf(cameFrom, frames), to: centreOf(cell, frames), cameFrom }
  );
  const [across, down] = [0, 1].map(
    (axis) => total(slides.map(({ from, to }) => from[axis] - to[axis])) / (slides.length || 1)
  );
  const emptied = slides.filter(({ cameFrom }) => counters.every(({ cell }) => cell !== cameFrom));
  const crossings = (['plain', 'new'] as const).flatMap((state) =>
    counters
      .filter((counter) => counter.gone && counter.state === state)
      .map((counter) =>
        crossing(counter, centreOf(counter.cell, frames), { width: height, height })
      )
  );
  return [
    { d: emptied.map(({ from }) => disc(from, height / 8)), fill: 'hairline', stroke: 'hairline' },
    ...blockShapes(blocks, [across, down]),
    ...crossings,
  ];
}

/** An arrow while counters cross the gap, and otherwise a plus while there are some on both sides. */
function signShapes({ counters, totals }: TenFramesPicture, frames: Frames): PlacedShape[] {
  const [[x, y], reach] = [frames.between, frames.cell / 4];
  const isInLast = (cell?: number | null): boolean => (cell ?? 0) >= (totals.length - 1) * CELLS;
  if (counters.some(({ cell, cameFrom }) => isInLast(cameFrom) && cell !== null && !isInLast(cell)))
    return [sidewaysArrow(frames.between, -3 * reach)];
  const plus = [stroke([x - reach, y], [x + reach, y]), stroke([x, y - reach], [x, y + reach])];
  return counters.some(({ cell }) => isInLast(cell)) ? [{ d: plus, weight: 2.5 }] : [];
}

export function drawTenFrames(picture: TenFramesPicture, room: Room): Drawing {
  const { totals, lines, marked, adding } = picture;
  const under = room.sizeOf(totals[0]);
  const beside = Math.max(0, ...lines.map((line) => room.sizeOf(line).width + BEFORE_LINES));
  const gaps = totals.slice(1).map((_, at) => (adding && at === totals.length - 2 ? APART : NEAR));
  const fitting = Math.min(
    (room.height - under.height - 3 * EDGE) / DOWN,
    (room.width - beside - 2 * EDGE) / (ACROSS * totals.length + total(gaps))
  );
  const cell = Math.max(SMALLEST_CELL, Math.min(LARGEST_CELL, Math.floor(fitting)));
  const slot = Math.max(ACROSS * cell, under.width);
  const middles = totals.map((_, at) => EDGE + (at + 0.5) * slot + cell * total(gaps.slice(0, at)));
  const last = middles[middles.length - 1];
  const middle = EDGE + (DOWN * cell) / 2;
  const frames: Frames = {
    cell,
    lefts: middles.map((x) => x - cell),
    between: [last - (slot + APART * cell) / 2, middle],
  };
  const width = last + slot / 2 + EDGE + beside;
  const height = DOWN * cell + 3 * EDGE + under.height;
  const markedCells = marked.cells
    .map((index) => centreOf(index, frames))
    .map(([x, y]) => box(x - cell / 2, y - cell / 2, cell, cell));

  return {
    width,
    height,
    shapes: [
      { d: frames.lefts.map((x) => lattice([x, EDGE], ACROSS, DOWN, cell)), stroke: 'edge' },
      { d: markedCells, state: marked.state, fill: 'card' },
      ...(adding ? signShapes(picture, frames) : []),
      ...counterShapes(picture, frames),
    ],
    labels: [
      ...totals.map((label, at): PlacedLabel => ({
        ...label,
        at: [middles[at], height - under.height / 2],
      })),
      ...lines.map((line, at): PlacedLabel => ({
        ...line,
        at: [width, height / 2 + (at - (lines.length - 1) / 2) * (under.height + EDGE)],
        align: 'right',
      })),
    ],
  };
}
