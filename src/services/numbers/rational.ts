/** Exact values: rationals of BigInts, always in lowest terms with a positive denominator. */
import type { BasicOperator } from '@/types/outcome';

export interface Rational {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export const absBigInt = (whole: bigint): bigint => (whole < 0n ? -whole : whole);

const powersOfTen: bigint[] = [];

export const tenTo = (exponent: number): bigint =>
  (powersOfTen[exponent] ??= 10n ** BigInt(exponent));

export function highestCommonFactor(first: bigint, second: bigint): bigint {
  let a = absBigInt(first);
  let b = absBigInt(second);
  while (b !== 0n) {
    const rest = a % b;
    a = b;
    b = rest;
  }
  return a;
}

/** The caller makes sure that `denominator` is not zero. */
export function rational(numerator: bigint, denominator: bigint = 1n): Rational {
  if (denominator === 1n) return { numerator, denominator };
  const common = highestCommonFactor(numerator, denominator);
  const factor = denominator < 0n ? -common : common;
  return { numerator: numerator / factor, denominator: denominator / factor };
}

export const ZERO: Rational = rational(0n);
export const ONE: Rational = rational(1n);
export const HUNDRED: Rational = rational(100n);

// Adding and multiplying cancel before they combine. A long sum of percentages reaches 100 digits,
// and this keeps the search for their factors short.

export function plus(a: Rational, b: Rational): Rational {
  if (a.denominator === b.denominator) return rational(a.numerator + b.numerator, a.denominator);
  const shared = highestCommonFactor(a.denominator, b.denominator);
  const aOnly = a.denominator / shared;
  const bOnly = b.denominator / shared;
  const { numerator, denominator } = rational(a.numerator * bOnly + b.numerator * aOnly, shared);
  return { numerator, denominator: denominator * aOnly * bOnly };
}

export const opposite = (a: Rational): Rational => ({
  numerator: -a.numerator,
  denominator: a.denominator,
});

export const minus = (a: Rational, b: Rational): Rational => plus(a, opposite(b));

export function times(a: Rational, b: Rational): Rational {
  const first = rational(a.numerator, b.denominator);
  const second = rational(b.numerator, a.denominator);
  return {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
  };
}

/** The caller makes sure that `b` is not zero. */
export const dividedBy = (a: Rational, b: Rational): Rational =>
  times(a, { numerator: b.denominator, denominator: b.numerator });

export const OPERATE: Readonly<Record<BasicOperator, (a: Rational, b: Rational) => Rational>> = {
  add: plus,
  subtract: minus,
  multiply: times,
  divide: dividedBy,
};

export const INVERSE = {
  add: 'subtract',
  subtract: 'add',
  multiply: 'divide',
  divide: 'multiply',
} as const;

export const absRational = (a: Rational): Rational => (a.numerator < 0n ? opposite(a) : a);

export const isWhole = (a: Rational): boolean => a.denominator === 1n;

export function compare(a: Rational, b: Rational): -1 | 0 | 1 {
  const gap = a.numerator * b.denominator - b.numerator * a.denominator;
  if (gap === 0n) return 0;
  return gap < 0n ? -1 : 1;
}

/** The value counted in units of its last kept place, rounded half away from zero. */
export function roundedUnits({ numerator, denominator }: Rational, places: number): bigint {
  const units = (2n * absBigInt(numerator) * tenTo(places) + denominator) / (2n * denominator);
  return numerator < 0n ? -units : units;
}

export const rounded = (value: Rational, places: number): Rational =>
  rational(roundedUnits(value, places), tenTo(places));

/** One unit of a place: 0 is ones, 2 hundreds, −1 tenths. */
export const unitOf = (place: number): Rational =>
  place < 0 ? { numerator: 1n, denominator: tenTo(-place) } : rational(tenTo(place));

/** The place of the first digit that is not zero. */
export function leadingPlace({ numerator, denominator }: Rational): number {
  if (numerator === 0n) return 0;
  const size = absBigInt(numerator);
  const place = String(size).length - String(denominator).length;
  return compare({ numerator: size, denominator }, unitOf(place)) < 0 ? place - 1 : place;
}

export function toPlace(value: Rational, place: number): Rational {
  if (place <= 0) return rounded(value, -place);
  return times(rounded(dividedBy(value, unitOf(place)), 0), unitOf(place));
}

export const toSignificant = (value: Rational, digits: number): Rational =>
  toPlace(value, leadingPlace(value) - digits + 1);

const FLOAT_BITS = 400;

/** The size as a float, for errors and drawings. It never feeds back into a value. */
export const roughSize = ({ numerator, denominator }: Rational): number =>
  Number((absBigInt(numerator) << BigInt(FLOAT_BITS)) / denominator) / 2 ** FLOAT_BITS;

/** How much of `whole` the part is, for sizing a drawing. */
export const shareOf = (part: Rational, whole: Rational): number =>
  whole.numerator === 0n ? 0 : roughSize(dividedBy(part, whole));
