/** Small tests on amounts, for choosing a method. */
import { compare, type Rational, rational } from '@/services/numbers';

export type AdditiveOperator = 'add' | 'subtract';

export const whole = (count: number | bigint): Rational => rational(BigInt(count));

export const isZero = (value: Rational): boolean => value.numerator === 0n;

export const isSame = (a: Rational, b: Rational): boolean => compare(a, b) === 0;

export const isWholeUpTo = (value: Rational, most: number): boolean =>
  value.denominator === 1n && value.numerator <= most;

export const smallerFirst = (a: Rational, b: Rational): [Rational, Rational] =>
  compare(a, b) < 0 ? [a, b] : [b, a];

/** Drops whatever does not apply to these numbers. */
export const withoutEmpty = <Item>(...items: readonly (Item | false | undefined)[]): Item[] =>
  items.filter((item): item is Item => Boolean(item));
