/** The blocks above a sum in columns: two rows of up to ten in each place. */
import type { ColumnSumPicture, SumColumn } from '@/types/moves';

import { type Point, stroke } from '../../paths';
import type { PlacedShape } from '../drawing';
import { crossing } from '../marks';
import {
  type Area,
  BLOCK_KINDS,
  type BlockKind,
  blockShapes,
  isArriving,
  type PlacedBlock,
  sidewaysArrow,
} from './blocks';

/** At each side of a column, which leaves room for the arrow of an exchange. */
const MARGIN = 6;
const GAP = 2.5;
/** Groups of five can be seen without counting. */
const FIVE = 5;
const LEAST_WIDTH = 48;
/** What a column needs once a row holds five or more. */
const CROWDED_WIDTHS = { counter: LEAST_WIDTH, one: LEAST_WIDTH, rod: 64, flat: 76, cube: 76 };

type Rows = SumColumn['blocks'];

const isSmall = (kind: BlockKind): boolean => kind === 'one' || kind === 'counter';

const isWide = (kind: BlockKind): boolean => kind === 'flat' || kind === 'cube';

/** Blocks only if every place has one, so that a flat is always a hundred. */
const kindsIn = (columns: readonly SumColumn[]): BlockKind[] =>
  columns.map(({ place }) =>
    columns.every((column) => column.place in BLOCK_KINDS) ? BLOCK_KINDS[place] : 'counter'
  );

/** Flats and cubes spread over both rows, where the second is never needed for others. */
function rowsOf(kind: BlockKind, [upper, lower]: Rows): Rows {
  const spreads = isWide(kind) && lower.length === 0 && upper.length > 2;
  const half = Math.ceil(upper.length / 2);
  return spreads ? [upper.slice(0, half), upper.slice(half)] : [upper, lower];
}

const longestOf = (rows: Rows): number => Math.max(...rows.map(({ length }) => length));

/** The least width in which each column's blocks can be counted. */
export const leastBlockWidths = (columns: readonly SumColumn[]): number[] =>
  kindsIn(columns).map((kind, at) =>
    longestOf(rowsOf(kind, columns[at].blocks)) >= FIVE ? CROWDED_WIDTHS[kind] : LEAST_WIDTH
  );

/** The largest flats that fit a row, in one line or in two lines of five. */
const sideThatFits = (most: number, { width, height }: Area): number =>
  Math.max(Math.min(height, (width + GAP) / most), Math.min(height / 2, (width + GAP) / FIVE)) -
  GAP;

/** Ones and counters lie in pairs. */
function inPairs(kind: BlockKind, most: number, row: Area, flat: number): (at: number) => Area {
  const pitch = Math.min(row.width / FIVE, row.height / 2.2);
  const side = kind === 'one' ? Math.min(pitch * 0.64, flat / 2) : pitch * 0.76;
  const left = row.x + (row.width - Math.ceil(most / 2) * pitch + pitch - side) / 2;
  const top = row.y + (row.height + pitch - side) / 2;
  return (at) => ({
    x: left + Math.floor(at / 2) * pitch,
    y: top - (at % 2) * pitch,
    width: side,
    height: side,
  });
}

function rodsInLine(most: number, row: Area, flat: number): (at: number) => Area {
  const height = Math.max(flat, row.height * 0.6);
  const pitch = Math.min(height / 3, (row.width - GAP) / (2 * FIVE));
  const width = pitch * 0.55;
  const xOf = (at: number): number => at * pitch + (at >= FIVE ? 2 * GAP : 0);
  const left = row.x + (row.width - xOf(most - 1) - width) / 2;
  return (at) => ({ x: left + xOf(at), y: row.y + (row.height - height) / 2, width, height });
}

function inFives(most: number, row: Area, side: number): (at: number) => Area {
  const pitch = side + GAP;
  const inLine = Math.floor(most * pitch) <= row.width + GAP ? most : FIVE;
  const left = row.x + (row.width - inLine * pitch + GAP) / 2;
  const top = row.y + (row.height - Math.ceil(most / inLine) * pitch + GAP) / 2;
  return (at) => ({
    x: left + (at % inLine) * pitch,
    y: top + Math.floor(at / inLine) * pitch,
    width: side,
    height: side,
  });
}

function layoutFor(kind: BlockKind, most: number, row: Area, flat: number): (at: number) => Area {
  if (isSmall(kind)) return inPairs(kind, most, row, flat);
  return (kind === 'rod' ? rodsInLine : inFives)(most, row, flat);
}

function placeRows(columns: readonly SumColumn[], areas: readonly Area[]): PlacedBlock[][] {
  const piles = kindsIn(columns).map((kind, at) => {
    const { x, y, width, height } = areas[at];
    const rows = rowsOf(kind, columns[at].blocks);
    const upper = { x: x + MARGIN, y, width: width - 2 * MARGIN, height: height / 2 };
    return { kind, rows, upper, most: longestOf(rows) };
  });
  const flat = Math.min(
    ...piles.map(({ kind, most, upper }) => sideThatFits(isWide(kind) ? most : 1, upper))
  );
  return piles.flatMap(({ kind, rows, upper, most }) =>
    rows.map((blocks, index) => {
      const areaOf = layoutFor(kind, most, { ...upper, y: upper.y + index * upper.height }, flat);
      const shown = blocks.filter(({ state }) => state !== 'absent');
      return shown.map((block, at) => ({ ...block, ...areaOf(at), kind }));
    })
  );
}

/** Blocks are crossed out one by one, but a run of thin rods with a single stroke. */
function crossingsIn(row: readonly PlacedBlock[]): PlacedShape[] {
  const gone = row.filter((block) => block.gone);
  if (gone.length === 0) return [];
  const [first, last] = [gone[0], gone[gone.length - 1]];
  const runs = first.kind === 'rod' ? [{ ...first, width: last.x + last.width - first.x }] : gone;
  return runs.map(({ state, x, y, width, height }) => ({
    ...crossing({ state }, [x + width / 2, y + height / 2], { width: width + GAP, height }),
    weight: isSmall(first.kind) ? 1 : 1.5,
  }));
}

export const dividers = (areas: readonly Area[]): PlacedShape => ({
  d: areas.slice(1).map(({ x, y, height }, at) => {
    const between = (x + areas[at].x + areas[at].width) / 2;
    return stroke([between, y], [between, y + height]);
  }),
  stroke: 'hairline',
  weight: 1,
});

export function columnBlockShapes(
  { columns, exchange }: ColumnSumPicture,
  areas: readonly Area[]
): PlacedShape[] {
  const rows = placeRows(columns, areas);
  const crossings = rows.flatMap(crossingsIn);
  if (!exchange) return [...blockShapes(rows.flat(), [0, areas[0].height / 2]), ...crossings];

  const [from, to] = [areas[exchange.from], areas[exchange.to]];
  const [{ y, height }] = rows.flat().filter(isArriving);
  const border: Point = [Math.max(from.x, to.x), y + height / 2];
  // What an exchange brings stands out in the second colour, for that move.
  const blocks = rows
    .flat()
    .map((block): PlacedBlock => (isArriving(block) ? { ...block, amount: 'second' } : block));
  return [
    ...blockShapes(blocks, [from.x - to.x, 0]),
    ...crossings,
    sidewaysArrow(border, Math.sign(to.x - from.x) * 2 * MARGIN),
  ];
}
