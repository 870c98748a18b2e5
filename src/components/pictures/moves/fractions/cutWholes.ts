/** Wholes in equal pieces, with their shading. Strips, bars and squares are all drawn by this. */
import type { Cuts, CutWhole, Patch, Span } from '@/types/moves';

import { FILL_COLOURS } from '../../Canvas';
import { box, disc, each, type Point, stroke } from '../../paths';
import type { PlacedShape } from '../drawing';

export type Area = readonly [x: number, y: number, width: number, height: number];

export interface PlacedWhole {
  readonly whole: CutWhole;
  readonly area: Area;
}

const COLOURS = { ...FILL_COLOURS, empty: 'accentSoft' } as const;
const SLIVER = 1e-9;
const LARGEST_RING = 4;

const within = ([x, y, width, height]: Area, [left, right]: Span, [top, bottom]: Span): Area => [
  x + left * width,
  y + top * height,
  (right - left) * width,
  (bottom - top) * height,
];

const piecesIn = ([from, to]: Span, count: number): Span[] =>
  each(count, (at): Span => [Math.max(from, at / count), Math.min(to, (at + 1) / count)]).filter(
    ([start, end]) => end - start > SLIVER
  );

const ring = ([x, y, width, height]: Area): string =>
  disc([x + width / 2, y + height / 2], Math.min(LARGEST_RING, width / 4, height / 4));

const diagonal = ([x, y, width, height]: Area): string => stroke([x, y + height], [x + width, y]);

/** Each piece of a second amount is ringed, and each that is taken away is crossed out. */
function patchShapes(patch: Patch, { whole, area }: PlacedWhole, slidesBy?: Point): PlacedShape[] {
  const { state, fill, across, down } = patch;
  const finest = (way: keyof Cuts): number => Math.max(whole[way], whole.earlier?.[way] ?? 1);
  const arrival = { state, keepsColours: true, slidesBy: fill === 'second' ? slidesBy : undefined };
  const shading: PlacedShape = {
    ...arrival,
    d: box(...within(area, across, down)),
    fill: COLOURS[fill],
    weight: fill === 'empty' ? 0 : 2.25,
  };
  if (fill === 'first' || fill === 'empty') return [shading];
  const pieces = piecesIn(down, finest('rows')).flatMap((row) =>
    piecesIn(across, finest('columns')).map((column) => within(area, column, row))
  );
  const marks: PlacedShape =
    fill === 'gone'
      ? { d: pieces.map(diagonal) }
      : { d: pieces.map(ring), stroke: 'secondAmountEdge', weight: 1 };
  return [shading, { ...arrival, ...marks }];
}

const cutLines = ([x, y, width, height]: Area, { columns, rows }: Cuts): string[] => [
  ...each(columns - 1, (at) => `M${x + ((at + 1) * width) / columns} ${y}v${height}`),
  ...each(rows - 1, (at) => `M${x} ${y + ((at + 1) * height) / rows}h${width}`),
];

const isJoined = ({ earlier, columns, rows }: CutWhole): boolean =>
  earlier !== undefined && earlier.columns * earlier.rows > columns * rows;

const newLast = (shapes: readonly PlacedShape[]): PlacedShape[] =>
  ['plain', 'new'].flatMap((wanted) => shapes.filter(({ state }) => state === wanted));

/** Cuts that have just gone stay faintly under the new ones; those that were cut finer stay bold. */
export function wholeShapes(all: readonly PlacedWhole[], slidesBy?: Point): PlacedShape[] {
  const wholes = all.filter(({ whole }) => whole.state !== 'absent');
  const earlierCuts = (joined: boolean): string[] =>
    wholes.flatMap(({ whole, area }) =>
      whole.earlier && isJoined(whole) === joined ? cutLines(area, whole.earlier) : []
    );
  const shading = wholes.flatMap((placed) =>
    placed.whole.patches.flatMap((patch) => patchShapes(patch, placed, slidesBy))
  );
  const cuts = wholes.flatMap(({ whole, area }): PlacedShape[] => [
    { state: whole.state, d: cutLines(area, whole), weight: isJoined(whole) ? 2 : 1.1 },
    { state: whole.state, d: box(...area) },
  ]);
  return [
    ...newLast(shading),
    { d: earlierCuts(true), stroke: 'edge', weight: 0.6 },
    ...newLast(cuts),
    { d: earlierCuts(false), weight: 2.25 },
  ];
}
