/** Base-ten blocks and round counters, once their places are known. */
import type { SumCounter } from '@/types/moves';

import { arrowhead, box, disc, each, lattice, type Point, stroke } from '../../paths';
import type { PlacedShape, Size } from '../drawing';

/** By place, from the ones. Any other place has round counters. */
export const BLOCK_KINDS = ['one', 'rod', 'flat', 'cube'] as const;

export type BlockKind = (typeof BLOCK_KINDS)[number] | 'counter';

/** `x` and `y` are its top left corner. */
export interface Area extends Size {
  readonly x: number;
  readonly y: number;
}

export interface PlacedBlock extends SumCounter, Area {
  readonly kind: BlockKind;
}

/** How much of a cube's width its side takes. */
const DEPTH = 0.22;

const PAINTS = {
  first: { fill: 'firstAmount', stroke: 'ink', weight: 1 },
  counter: { fill: 'accent', stroke: 'accent', weight: 1 },
  second: { fill: 'secondAmount', stroke: 'secondAmountEdge', weight: 1.25 },
  gone: { fill: 'card', stroke: 'edge', weight: 1 },
} as const;

function paintOf({ gone, amount, kind }: PlacedBlock): keyof typeof PAINTS {
  if (gone) return 'gone';
  return amount === 'first' && kind === 'counter' ? 'counter' : amount;
}

function outline({ kind, x, y, width, height }: PlacedBlock): string {
  if (kind === 'counter') return disc([x + width / 2, y + height / 2], width / 2);
  if (kind !== 'cube') return box(x, y, width, height);
  const depth = width * DEPTH;
  const [front, right, top, bottom] = [x + width - depth, x + width, y + depth, y + height];
  return [
    box(x, top, width - depth, height - depth),
    `${stroke([x, top], [x + depth, y], [right, y], [front, top])}z`,
    `${stroke([front, top], [right, y], [right, bottom - depth], [front, bottom])}z`,
  ].join('');
}

/** The lines that show the ones in a block. */
function grooves({ kind, x, y, width, height, gone }: PlacedBlock): string[] {
  if (gone || kind === 'counter' || kind === 'one') return [];
  if (kind === 'rod') return each(9, (at) => `M${x} ${y + ((at + 1) * height) / 10}h${width}`);
  const depth = kind === 'cube' ? width * DEPTH : 0;
  return [lattice([x, y + depth], 10, 10, (width - depth) / 10)];
}

const painted = (blocks: readonly PlacedBlock[]): PlacedShape[] => [
  ...Object.entries(PAINTS).map(([name, paint]) => ({
    ...paint,
    d: blocks.filter((block) => paintOf(block) === name).map(outline),
  })),
  { d: blocks.flatMap(grooves), weight: 0.2 },
];

export const isArriving = ({ state, gone }: SumCounter): boolean => state === 'new' && !gone;

export function blockShapes(blocks: readonly PlacedBlock[], slidesBy: Point): PlacedShape[] {
  const arrival = { state: 'new', keepsColours: true, slidesBy } as const;
  return [
    ...painted(blocks.filter((block) => !isArriving(block))),
    ...painted(blocks.filter(isArriving)).map((shape) => ({ ...shape, ...arrival })),
  ];
}

/** A short arrow through a point. It points left if its length is negative. */
export function sidewaysArrow([x, y]: Point, length: number): PlacedShape {
  const tip: Point = [x + length / 2, y];
  const head = arrowhead(tip, Math.sign(length) * 90, Math.min(8, Math.abs(length) / 2));
  return { d: [stroke([x - length / 2, y], tip), head], state: 'new' };
}
