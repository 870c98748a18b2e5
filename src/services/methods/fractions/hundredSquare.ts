/** The 100-square, shaded row by row, or in quarters where those and their halves are all it needs. */
import { inTurn, type Rational, roughSize } from '@/services/numbers';
import type { Described, Patch, PictureItem, SquareLine, UnitSquarePicture } from '@/types/moves';
import type { PhraseValue } from '@/types/phrase';
import type { Fill } from '@/types/pictures';

import { say, shownIn } from '../builders';

/** The small squares between two percentages. */
export interface ShadedSquares extends PictureItem {
  readonly from: Rational;
  readonly to: Rational;
  readonly fill: Fill;
}

const SIDE = 10;

/** The end of one row, some full rows, and the start of another. */
function rowsOf({ state, fill, ...ends }: ShadedSquares): Patch[] {
  const [from, to] = [ends.from, ends.to].map((rate) => roughSize(rate) / SIDE);
  const firstFull = Math.min(to, Math.ceil(from));
  const stops = [from, firstFull, Math.max(firstFull, Math.floor(to)), to];
  return stops.slice(1).flatMap((end, at): Patch[] => {
    const start = stops[at];
    const [top, bottom] = [Math.floor(start), Math.ceil(end)];
    if (start === end) return [];
    return [
      { state, fill, across: [start - top, end - bottom + 1], down: [top / SIDE, bottom / SIDE] },
    ];
  });
}

const QUARTER = 25;
const QUARTERS: readonly Pick<Patch, 'across' | 'down'>[] = [
  { across: [0, 0.5], down: [0, 0.5] },
  { across: [0.5, 1], down: [0, 0.5] },
  { across: [0, 0.5], down: [0.5, 1] },
  { across: [0.5, 1], down: [0.5, 1] },
];

const quartersOf = ({ state, fill, from, to }: ShadedSquares): Patch[] =>
  QUARTERS.flatMap(({ across, down: [top] }, at): Patch[] => {
    const [start, end] = [from, to].map((rate) =>
      Math.max(0, Math.min(1, roughSize(rate) / QUARTER - at))
    );
    return start < end ? [{ state, fill, across, down: [top + start / 2, top + end / 2] }] : [];
  });

/** Two and a half rows do not look like a quarter. */
function patchesFor(shaded: readonly ShadedSquares[]): Patch[] {
  const ends = shaded.flatMap(({ from, to }) => [from, to].map(roughSize));
  const endsAtEvery = (step: number): boolean => ends.every((end) => end % step === 0);
  return shaded.flatMap(
    endsAtEvery(QUARTER / 2) && !endsAtEvery(2 * QUARTER) ? quartersOf : rowsOf
  );
}

export const hundredSquare = (
  shaded: readonly ShadedSquares[],
  lines: readonly SquareLine[],
  spoken: readonly PhraseValue[] = shownIn(lines.flatMap(({ amount }) => amount))
): Described<UnitSquarePicture> => ({
  kind: 'unitSquare',
  square: { state: 'plain', columns: SIDE, rows: SIDE, patches: patchesFor(shaded) },
  lines,
  says: say('moves.fractions.says.hundredSquare', { amounts: inTurn(spoken) }),
});
