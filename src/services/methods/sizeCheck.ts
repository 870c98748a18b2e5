/** A near, friendly sum that checks the size of an answer. Where there is none, nothing is said. */
import {
  absRational,
  asTerm,
  dividedBy,
  exactText,
  isWhole,
  leadingPlace,
  minus,
  OPERATE,
  opposite,
  parseNumber,
  type Rational,
  shareOf,
  times,
  toPlace,
  toSignificant,
  unitOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, Step } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import { isSame, isWholeUpTo, isZero, say, whole } from './builders';

/** How far each number, and the answer, may be from the true one. Any further would mislead. */
const MOST_OUT = { number: 0.15, answer: 0.1 } as const;
/** The first two digits of the numbers whose multiples people know. */
const FRIENDLY = [10, 12, 15, 20, 25, 30, 40, 50, 60, 70, 80, 90, 100];
const LARGEST_TABLE = 12;

type Pair = readonly [Rational, Rational];

const outBy = (rough: Rational, exact: Rational): number => shareOf(minus(rough, exact), exact);

const roughly = (size: Rational, digits: number): Rational =>
  isWholeUpTo(size, LARGEST_TABLE) ? size : toSignificant(size, digits);

const isRound = (size: Rational, digits: number): boolean => isSame(roughly(size, digits), size);

function nearestFriendly(size: Rational): Rational {
  if (isWholeUpTo(size, LARGEST_TABLE)) return size;
  const all = FRIENDLY.map((digits) => times(whole(digits), unitOf(leadingPlace(size) - 1)));
  return all.reduce((best, next) => (outBy(next, size) < outBy(best, size) ? next : best));
}

function forAdding(a: Rational, b: Rational): Pair[] {
  if (isRound(a, 2) && isRound(b, 2)) return [];
  const place = Math.max(leadingPlace(a), leadingPlace(b));
  return [place, place - 1].map((kept) => [toPlace(a, kept), toPlace(b, kept)]);
}

const forMultiplying = (a: Rational, b: Rational): Pair[] => [
  [roughly(a, 1), roughly(b, 1)],
  [roughly(a, 2), roughly(b, 1)],
  [roughly(a, 1), roughly(b, 2)],
];

/** The first number moves to one that the second goes into, if that is no more awkward. */
function forDividing(a: Rational, b: Rational): Pair[] {
  const divisor = nearestFriendly(b);
  const dividend = times(nearestFriendly(dividedBy(a, divisor)), divisor);
  const isEasier = isRound(dividend, isRound(a, 1) ? 1 : 2) && (isWhole(dividend) || !isWhole(a));
  return isEasier ? [[dividend, divisor]] : [];
}

/** For two sizes, the easiest first. */
const FRIENDLY_PAIRS = {
  add: forAdding,
  subtract: forAdding,
  multiply: forMultiplying,
  divide: forDividing,
} as const;

const isBasic = (operation: Step['operation']): operation is BasicOperator =>
  operation !== null && operation in OPERATE;

/** "About 20 × 5, so about 100", where the numbers are awkward. */
export function roughEstimateFor({ operation, operands }: Step): Phrase | undefined {
  if (!isBasic(operation)) return undefined;
  const [a, b] = operands.map(parseNumber);
  // Turning a fraction or a percentage into a decimal would be a harder sum than the one it checks.
  if ([a, b].some(({ fraction, percent, value }) => fraction || percent || isZero(value)))
    return undefined;
  const exact = OPERATE[operation](a.value, b.value);
  if (isZero(exact)) return undefined;

  for (const sizes of FRIENDLY_PAIRS[operation](absRational(a.value), absRational(b.value))) {
    const [first, second] = sizes.map((size, at) => ([a, b][at].negative ? opposite(size) : size));
    const moved = Math.max(outBy(first, a.value), outBy(second, b.value));
    if (moved === 0 || moved > MOST_OUT.number) continue;
    const result = OPERATE[operation](first, second);
    if (outBy(result, exact) > MOST_OUT.answer) continue;
    const rough = exactText(first) + KEY_SIGNS[operation] + asTerm(exactText(second));
    return say('moves.sizeCheck', { rough, result });
  }
  return undefined;
}
