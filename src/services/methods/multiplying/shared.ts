/** What the methods for multiplying have in common. */
import { dividedBy, exactText, inTurn, lastPlace, type Rational, unitOf } from '@/services/numbers';
import type { Bracket, Described, EqualRowsPicture, PictureLabel } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import { equation, isWholeUpTo, type MovePlan, say, shownIn } from '../builders';

const LARGEST_TABLE = 12;

export const isInTables = (value: Rational): boolean => isWholeUpTo(value, LARGEST_TABLE);

/** Without its point and its last zeros: 25 for both 2500 and 0.25. */
export const significand = (value: Rational): Rational =>
  dividedBy(value, unitOf(lastPlace(value)));

export const productText = (a: Rational, b: Rational): string => `${exactText(a)}*${exactText(b)}`;

/** A move's fact, which also stands above the drawing. */
export const notedFact = (left: string, result: string): Pick<MovePlan, 'fact' | 'note'> => ({
  fact: equation(left, result),
  note: (found) => `${left}=${found}`,
});

/** A picture in words: how it is set out, then whatever these labels show by now. */
export function withFound(setOut: Phrase, labels: readonly PictureLabel[]): Phrase {
  const found = shownIn(labels);
  if (found.length === 0) return setOut;
  return say('moves.multiplying.saysFound', { setOut, found: inTurn(found) });
}

export const bracket = (
  side: Bracket['side'],
  label: PictureLabel,
  [from, to = from]: readonly [number, number?] = [0],
  depth: number = 0
): Bracket => ({ side, label, from, to, depth });

export const seeAsRows = (rows: Rational, size: Rational): MovePlan => ({
  sentence: say('moves.multiplying.rows.start', { rows, size, count: Number(rows.numerator) }),
});

/** Amounts stand on the right and at the bottom. */
export function equalRows(
  rows: Rational,
  size: Rational,
  parts: Partial<EqualRowsPicture> & Pick<EqualRowsPicture, 'blocks' | 'brackets'>
): Described<EqualRowsPicture> {
  const amounts = parts.brackets.flatMap(({ side, label }) =>
    side === 'right' || side === 'bottom' ? label : []
  );
  return {
    kind: 'equalRows',
    inRow: isInTables(size) ? Number(size.numerator) : 'bar',
    ...parts,
    says: withFound(say('moves.multiplying.rows.says', { rows, size }), amounts),
  };
}
