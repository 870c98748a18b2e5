/** Squares that are one whole each, with a number along each edge, or a list of parts beside them. */
import type {
  BracedShare,
  CutWhole,
  RectanglePicture,
  SquareLine,
  UnitSquarePicture,
} from '@/types/moves';
import type { Fill } from '@/types/pictures';

import { total } from '../../lineScale';
import { arrowhead, type Point, stroke } from '../../paths';
import { type Drawing, type PlacedShape, type Room, type Size, unmarked } from '../drawing';
import { type PlacedWhole, wholeShapes } from './cutWholes';
import { brace, BRACE, placeSlot, slotSize, slotState } from './slots';

const EDGE = 2;
const GAP = 8;
const BETWEEN_SQUARES = 5;
const SWATCH = 12;
const ARROW = 14;
/** The least side of the square: before text shrinks, and once it cannot. */
const ROOMY_SIDE = 128;
const LEAST_SIDE = 80;

interface List extends Size {
  place(corner: Point): Pick<Drawing, 'shapes' | 'labels'>;
}

const swatchOf = (fill: Fill): CutWhole => ({
  state: 'plain',
  columns: 1,
  rows: 1,
  patches: [{ state: 'plain', across: [0, 1], down: [0, 1], fill }],
});

function measureList(lines: readonly SquareLine[], room: Room): List {
  const names = lines.map(({ name }) => (name ? [name] : []));
  const nameEnd = SWATCH + EDGE + slotSize(names.flat(), room).width;
  const amountStart = nameEnd + (names.flat().length > 0 ? ARROW : EDGE);
  const heights = lines.map(({ amount }, at) => slotSize([...names[at], ...amount], room).height);

  function place([x, top]: Point): Pick<Drawing, 'shapes' | 'labels'> {
    const rows = lines.map((line, at) => ({
      ...line,
      y: top + total(heights.slice(0, at)) + heights[at] / 2,
    }));
    const filled = rows.filter(({ amount }) => slotState(amount) !== 'absent');
    const swatches = filled.flatMap(({ fill, y }): PlacedWhole[] =>
      fill ? [{ whole: swatchOf(fill), area: [x, y - SWATCH / 2, SWATCH, SWATCH] }] : []
    );
    const arrows = filled.flatMap(({ name, y }) => {
      const tip: Point = [x + amountStart - 3, y];
      return name ? [stroke([x + nameEnd - 1, y], tip), arrowhead(tip, 90, 5)] : [];
    });
    return {
      shapes: [...wholeShapes(swatches), { d: arrows, stroke: 'quiet' }],
      labels: rows.flatMap(({ amount, y }, at) => [
        ...placeSlot(names[at], [x + nameEnd, y], { align: 'right' }),
        ...placeSlot(amount, [x + amountStart, y], { align: 'left' }),
      ]),
    };
  }
  const amounts = slotSize(
    lines.flatMap(({ amount }) => amount),
    room
  );
  return { width: amountStart + amounts.width, height: total(heights), place };
}

/** The last line beside the others, for a list that has more width than height to use. */
function measureLowList(lines: readonly SquareLine[], room: Room): List {
  const [first, last] = [lines.slice(0, -1), lines.slice(-1)].map((some) =>
    measureList(some, room)
  );
  return {
    width: first.width + last.width,
    height: Math.max(first.height, last.height),
    place([x, y]) {
      const [left, right] = [first.place([x, y]), last.place([x + first.width, y])];
      return {
        shapes: [...left.shapes, ...right.shapes],
        labels: [...left.labels, ...right.labels],
      };
    },
  };
}

export function drawRectangle(
  { squares, top, side, lines }: Omit<RectanglePicture, 'kind'>,
  room: Room
): Drawing {
  const x = side ? room.sizeOf(side.label).width + BRACE : EDGE;
  const above = top ? room.sizeOf(top.label).height + BRACE : EDGE;
  const [columns, rows] = [squares[0].length, squares.length];
  // One row of squares needs the whole width, so its list goes beneath.
  const isLow = rows === 1 && columns > 1;
  const list = (isLow ? measureLowList : measureList)(lines, room);
  const [beside, beneath] = isLow ? [EDGE, GAP + list.height] : [GAP + list.width, EDGE];
  const spare = Math.min(
    (room.width - x - beside) / columns,
    (room.height - above - beneath) / rows
  );
  const length = Math.floor(Math.max((room.tight ? LEAST_SIDE : ROOMY_SIDE) / columns, spare));
  const between = columns > 1 ? BETWEEN_SQUARES : 0;
  const [across, down] = [columns, rows].map((count) => count * length - between);
  const height = Math.max(list.height, above + down + beneath);
  const y = above + (height - above - down - beneath) / 2;
  const listTop = Math.min(height - list.height, y + (down - list.height) / 2);
  const listed = list.place(
    isLow ? [EDGE, y + down + GAP] : [x + across + GAP, Math.max(0, listTop)]
  );
  const wholes = squares.flatMap((line, row) =>
    line.map((whole, column): PlacedWhole => ({
      whole,
      area: [x + column * length, y + row * length, length - between, length - between],
    }))
  );

  const braced = ({ label }: BracedShare, d: string): PlacedShape => ({
    d,
    state: unmarked(label.state),
    stroke: 'accent',
  });
  const shapes = [...listed.shapes];
  const labels = [...listed.labels];
  if (top) {
    const end = top.share * across;
    const size = room.sizeOf(top.label);
    shapes.push(braced(top, brace([x, y - 4], [x + end, y - 4], [0, -4])));
    labels.push({ ...top.label, at: [x + end / 2, y - BRACE - size.height / 2] });
  }
  if (side) {
    const end = side.share * down;
    const lowEnough = room.sizeOf(side.label).height / 2 - BRACE;
    shapes.push(braced(side, brace([x - 4, y], [x - 4, y + end], [-4, 0])));
    labels.push({
      ...side.label,
      at: [x - BRACE, y + Math.max(end / 2, lowEnough)],
      align: 'right',
    });
  }
  return {
    width: Math.max(x + across + beside, EDGE + list.width),
    height,
    shapes: [...shapes, ...wholeShapes(wholes)],
    labels,
  };
}

export function drawUnitSquare({ square, ...rest }: UnitSquarePicture, room: Room): Drawing {
  if (square) return drawRectangle({ ...rest, squares: [[square]] }, room);
  const { width, height, place } = measureList(rest.lines, room);
  return { width, height, ...place([0, 0]) };
}
