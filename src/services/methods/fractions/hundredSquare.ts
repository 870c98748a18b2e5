/** The 100-square, shaded row by row. */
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
function patchesOf({ state, fill, ...ends }: ShadedSquares): Patch[] {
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

export const hundredSquare = (
  shaded: readonly ShadedSquares[],
  lines: readonly SquareLine[],
  spoken: readonly PhraseValue[] = shownIn(lines.flatMap(({ amount }) => amount))
): Described<UnitSquarePicture> => ({
  kind: 'unitSquare',
  square: { state: 'plain', columns: SIDE, rows: SIDE, patches: shaded.flatMap(patchesOf) },
  lines,
  says: say('moves.fractions.says.hundredSquare', { amounts: inTurn(spoken) }),
});
