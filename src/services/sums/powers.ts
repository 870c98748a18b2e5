/** Powers and roots: exact wherever the result is a rational of ordinary length. */
import {
  absBigInt,
  absRational,
  ONE,
  opposite,
  parseNumber,
  type Quantity,
  type Rational,
  rational,
  refuse,
  roughSize,
} from '@/services/numbers';
import type { TextRange } from '@/types/outcome';
import { phrase } from '@/types/phrase';

import { limitPrecision } from './quantity';
import { bitsIn, seriesPower } from './series';

/** A result estimated past this is sure to have over 100 digits, so it is never built. */
const MOST_EXACT_BITS = 700n;

function wholeRoot(whole: bigint, degree: bigint): bigint | null {
  if (whole === 1n || degree === 1n) return whole;
  const bits = bitsIn(whole);
  if (degree >= bits) return null;
  let root = 1n << (bits / degree + 1n);
  for (;;) {
    const closer = ((degree - 1n) * root + whole / root ** (degree - 1n)) / degree;
    if (closer >= root) return root ** degree === whole ? root : null;
    root = closer;
  }
}

function exactPower(base: Rational, exponent: Rational): Rational | null {
  if (base.numerator === base.denominator) return ONE;
  const numerator = wholeRoot(base.numerator, exponent.denominator);
  const denominator = numerator === null ? null : wholeRoot(base.denominator, exponent.denominator);
  if (numerator === null || denominator === null) return null;
  const count = absBigInt(exponent.numerator);
  if (bitsIn(numerator > denominator ? numerator : denominator) * count > MOST_EXACT_BITS)
    return null;
  return exponent.numerator < 0n
    ? rational(denominator ** count, numerator ** count)
    : rational(numerator ** count, denominator ** count);
}

/** The share of a power by which the errors in its base and exponent can change it. */
function relativeError(base: Quantity, exponent: Quantity): number {
  const size = roughSize(base.value);
  const log = Math.abs(Math.log(size)) + Number.EPSILON;
  const logError = base.error / (size - base.error);
  return Math.expm1(roughSize(exponent.value) * logError + exponent.error * (log + logError));
}

export function raiseToPower(
  base: Quantity,
  exponent: Quantity,
  textRange: TextRange,
  digits: number
): Quantity {
  const { numerator, denominator } = exponent.value;
  if (base.value.numerator === 0n) {
    if (numerator <= 0n) refuse(numerator === 0n ? 'sum.zeroToZero' : 'sum.zeroDivisor', textRange);
    const error = base.error ** roughSize(exponent.value);
    return limitPrecision({ ...base, error }, textRange, digits);
  }
  const negative = base.value.numerator < 0n;
  if (negative && (denominator % 2n === 0n || exponent.approximate)) {
    refuse('sum.negativeRoot', textRange);
  }
  const exact = exactPower(absRational(base.value), exponent.value);
  const size = exact ?? seriesPower(absRational(base.value), exponent.value, digits);
  if (typeof size === 'string') refuse(size, textRange);
  const value = negative && numerator % 2n !== 0n ? opposite(size) : size;
  const approximate = base.approximate || exponent.approximate || exact === null;
  const error = approximate ? roughSize(size) * (relativeError(base, exponent) + 10 ** -digits) : 0;
  return limitPrecision({ value, approximate, percent: false, error }, textRange, digits);
}

const HALF = parseNumber('0.5');

export function squareRoot(radicand: Quantity, textRange: TextRange, digits: number): Quantity {
  if (radicand.value.numerator < 0n)
    refuse('sum.negativeSquareRoot', textRange, [], phrase('sum.squaresNotNegative'));
  return raiseToPower(radicand, HALF, textRange, digits);
}
