/** An addition or subtraction, and the moves and words that its methods share. */
import { compare, exactText, OPERATE, placeParts, type Rational, unitOf } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Phrase, PhraseValue } from '@/types/phrase';

import { type AdditiveOperator, fact, finding, type MovePlan, say } from '../builders';

export interface Sum {
  readonly a: Rational;
  readonly operator: AdditiveOperator;
  readonly b: Rational;
  /** Writes a number as the sum's own are written, so that money keeps its cents. */
  readonly textOf: (value: Rational) => string;
}

export const resultOf = ({ a, operator, b }: Sum): Rational => OPERATE[operator](a, b);

/** How many of its digits are not zero. */
export const partsIn = (value: Rational): number => placeParts(value).length;

export const turnedRound = (sum: Sum): Sum => ({ ...sum, a: sum.b, b: sum.a });

export const biggerFirst = (sum: Sum): Sum => (compare(sum.a, sum.b) < 0 ? turnedRound(sum) : sum);

export const sumText = ({ a, operator, b, textOf }: Sum): string =>
  textOf(a) + KEY_SIGNS[operator] + textOf(b);

/** Writes the sum above the drawing. */
export const firstMove = (sum: Sum, sentence: Phrase): MovePlan => ({
  sentence,
  note: sumText(sum),
});

/** Writes the sum with its answer above the drawing. Its fact is the whole sum, unless it has its own. */
export const lastMove = (sum: Sum, move: MovePlan): MovePlan => ({
  fact: fact(sum.a, sum.operator, sum.b, sum.textOf),
  note: (found) => `${sumText(sum)}=${found}`,
  ...move,
});

export const startAt = (sum: Sum, start: Rational = sum.a): MovePlan =>
  firstMove(sum, say('moves.adding.startAt', { start: sum.textOf(start) }));

/** `5 = 2 + 3`, which finds one of the parts. */
export function splitMove(number: string, parts: readonly string[], foundAt: number): MovePlan {
  const write = (found: string): string =>
    `${number}=${parts.map((part, at) => (at === foundAt ? found : part)).join('+')}`;
  return {
    sentence:
      parts.length === 2
        ? say('moves.adding.split', { number, first: parts[0], second: parts[1] })
        : say('moves.adding.splitByPlace', { number }),
    question: say('moves.adding.askPart', { number }),
    fact: finding(parts[foundAt], write),
  };
}

/** Writes a move's fact above the drawing, for a fact that has no place on it. */
export const withFactAsNote = (move: MovePlan): MovePlan => ({
  ...move,
  note: (found) => move.fact?.asked.replace('?', found) ?? found,
});

const SMALLEST_NAMED = -3;
const UNIT_NAMES = [
  'thousandths',
  'hundredths',
  'tenths',
  'ones',
  'tens',
  'hundreds',
  'thousands',
  'tenThousands',
  'hundredThousands',
  'millions',
] as const;

export const hasUnitName = (place: number): boolean => place - SMALLEST_NAMED in UNIT_NAMES;

/** "1 ten" or "3 hundreds". */
export function unitsPhrase(number: PhraseValue, place: number): PhraseValue {
  const count = Number(number) || 0;
  if (hasUnitName(place))
    return say(`moves.adding.units.${UNIT_NAMES[place - SMALLEST_NAMED]}`, { number, count });
  return (count === 1 ? '' : `${number}*`) + exactText(unitOf(place));
}
