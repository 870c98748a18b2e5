/** An amount as a bar that fills up with lots: alone, or above the chunks that are taken from it. */
import type { ChunksPicture, LotsBarPicture, PictureLabel } from '@/types/moves';

import { total } from '../../lineScale';
import { box, each, stroke } from '../../paths';
import {
  type Drawing,
  isMarked,
  type PlacedLabel,
  type PlacedShape,
  type Room,
  type Size,
  unmarked,
} from '../drawing';

/** Room for the weight of a bar's outline. */
const EDGE = 2;
const BRACE = 12;
const CHUNK_BAR = 14;
const GAP = 6;

function largestOf(labels: readonly PictureLabel[], room: Room): Size {
  const sizes = labels.map((label) => room.sizeOf(label));
  return {
    width: Math.max(...sizes.map(({ width }) => width)),
    height: Math.max(...sizes.map(({ height }) => height)),
  };
}

const startsOf = (cells: readonly { share: number }[], length: number): number[] =>
  cells.map((_, at) => EDGE + length * total(cells.slice(0, at).map(({ share }) => share)));

function barShapes(
  cells: LotsBarPicture['cells'],
  top: number,
  { width, height }: Size
): PlacedShape[] {
  const starts = startsOf(cells, width);
  return [
    { d: box(EDGE, top, width, height), stroke: 'edge' },
    ...cells.map(({ state, share }, at): PlacedShape => ({
      state,
      d: box(starts[at], top, share * width, height),
      fill: 'accentSoft',
      stroke: 'accent',
    })),
  ];
}

/** From the bar's left end. `rise` is negative above the bar. */
const brace = (length: number, y: number, rise: number): string =>
  stroke(
    [EDGE, y + rise / 3],
    [EDGE, y + rise],
    [EDGE + length, y + rise],
    [EDGE + length, y + rise / 3]
  );

export function drawLotsBar(picture: LotsBarPicture, room: Room): Drawing {
  const { whole, cells, spans, units, left } = picture;
  const text = largestOf([...whole, ...spans.map(({ label }) => label)], room);
  const width = Math.max(room.width, text.width);
  const bar = { width: width - 2 * EDGE, height: Math.round(2.6 * room.points) };
  const top = text.height + BRACE;
  const bottom = top + bar.height;
  const starts = startsOf(cells, bar.width);

  const fitsAt = (points: number): boolean =>
    cells.every(
      ({ size, share }) => !size || room.sizeOf(size, points).width - GAP <= share * bar.width
    );
  const points = [room.points, room.smallPoints].find(fitsAt);
  const sizes = cells.flatMap(({ size, share }, at): PlacedLabel[] => {
    if (!size || !points) return [];
    const x = starts[at] + (share * bar.width) / 2;
    return [{ ...size, state: unmarked(size.state), points, at: [x, top + bar.height / 2] }];
  });
  const unitLines = units
    ? each(units.count, (at) => EDGE + (at * bar.width) / units.count).map((x) =>
        stroke([x, top], [x, bottom])
      )
    : [];
  const named = spans.map(({ share, label }): PlacedLabel => {
    const [middle, y] = [EDGE + (share * bar.width) / 2, bottom + BRACE + text.height / 2];
    const isWide = room.sizeOf(label).width / 2 + GAP > middle;
    return {
      ...label,
      colour: 'accent',
      at: [isWide ? 0 : middle, y],
      align: isWide ? 'left' : undefined,
    };
  });
  return {
    width,
    height: bottom + BRACE + text.height,
    shapes: [
      ...whole.map(({ state }): PlacedShape => ({
        d: brace(bar.width, top, 3 - BRACE),
        state: unmarked(state),
        stroke: 'quiet',
      })),
      ...spans.map(({ share, label }): PlacedShape => ({
        d: brace(share * bar.width, bottom, BRACE - 3),
        state: unmarked(label.state),
        stroke: 'accent',
      })),
      ...barShapes(cells, top, bar),
      { d: unitLines, state: units && unmarked(units.state), stroke: 'edge', weight: 0.8 },
    ],
    labels: [
      ...whole.map((label): PlacedLabel => ({ ...label, at: [width / 2, text.height / 2] })),
      ...sizes,
      ...named,
      ...(left ? [{ ...left, at: [width, text.height / 2], align: 'right' } as const] : []),
    ],
  };
}

export function drawChunks(picture: ChunksPicture, room: Room): Drawing {
  const { amount, divisor, chunks, total: inAll } = picture;
  const numbers = [amount, ...chunks.flatMap(({ taken, left }) => [taken, left])];
  const column = largestOf(numbers, room);
  const lots = largestOf([inAll, ...chunks.map((chunk) => chunk.lots)], room);
  const written = column.width + 2 * GAP + lots.width;
  const width = Math.max(room.width, written);
  const right = (width - written) / 2 + column.width;
  const lotsLeft = right + 2 * GAP;
  const top = EDGE + CHUNK_BAR + GAP;
  const spare = Math.floor((room.height - top - column.height) / (numbers.length - 1));
  const pitch = Math.max(column.height - 2, Math.min(column.height + GAP, spare));
  const rowAt = (row: number): number => top + column.height / 2 + row * pitch;
  const last = numbers.length - 1;
  const ruleAbove = (
    { state }: PictureLabel,
    row: number,
    from: number,
    length: number
  ): PlacedShape => ({
    d: stroke([from, rowAt(row - 0.5)], [from + length, rowAt(row - 0.5)]),
    state: unmarked(state),
  });
  const cells = chunks.map(({ share, taken: { state } }) => ({
    share,
    state: isMarked(state) ? ('new' as const) : state,
  }));
  return {
    width,
    height: rowAt(last) + column.height / 2,
    shapes: [
      ...chunks.map(({ left }, at) =>
        ruleAbove(left, 2 * at + 2, right - column.width, column.width)
      ),
      ruleAbove(inAll, last, lotsLeft, lots.width),
      ...barShapes(cells, EDGE, { width: width - 2 * EDGE, height: CHUNK_BAR }),
    ],
    labels: [
      { ...divisor, at: [right, rowAt(0)], align: 'left' },
      ...numbers.map((label, row): PlacedLabel => ({
        ...label,
        at: [right, rowAt(row)],
        align: 'right',
      })),
      ...[...chunks.map((chunk) => chunk.lots), inAll].map((label, at): PlacedLabel => ({
        ...label,
        at: [lotsLeft, rowAt(Math.min(last, 2 * at + 1))],
        align: 'left',
        colour: 'accent',
      })),
    ],
  };
}
