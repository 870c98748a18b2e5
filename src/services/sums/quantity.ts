/** The four operations. A value stays exact for as long as it can, and then carries its error. */
import {
  absBigInt,
  knownPlaces,
  OPERATE,
  placesForDigits,
  type Quantity,
  type Rational,
  refuse,
  roughSize,
  rounded,
  roundedUnits,
  tenTo,
  ZERO,
} from '@/services/numbers';
import type { BasicOperator, TextRange } from '@/types/outcome';

const LARGEST = tenTo(100);

/** The digits that inexact values are first worked to, and then if those prove too few. */
const USUAL_DIGITS = 40;
export const MOST_DIGITS = 150;
/** The places, and the significant digits, that must be known: well over the 4 that are shown. */
const LEAST_KNOWN = 15;
/** Keeps an error within the range of a float. */
const LEAST_ERROR = 1e-300;

class TooFewDigits {}

export function withEnoughDigits<Result>(work: (digits: number) => Result): Result {
  try {
    return work(USUAL_DIGITS);
  } catch (thrown) {
    if (thrown instanceof TooFewDigits) return work(MOST_DIGITS);
    throw thrown;
  }
}

export function checkSize({ numerator, denominator }: Rational, textRange: TextRange): void {
  const size = absBigInt(numerator);
  if (size > LARGEST && size > LARGEST * denominator) refuse('sum.tooBig', textRange);
  if (denominator > LARGEST && size * LARGEST < denominator) refuse('sum.tooSmall', textRange);
}

/** Drops the digits that are lost in the error, and gives up if too few are left to show. */
function keepKnownDigits(estimate: Quantity, textRange: TextRange, digits: number): Quantity {
  const { value } = estimate;
  const error = Math.max(LEAST_ERROR, estimate.error);
  const places = knownPlaces(error);
  const needed = Math.max(LEAST_KNOWN, placesForDigits(value, LEAST_KNOWN));
  if (value.numerator !== 0n && places >= needed) {
    // With three spare places, this rounding adds under 0.2% to the error.
    const kept = rounded(value, places + 3);
    checkSize(kept, textRange);
    return { ...estimate, value: kept, error: error * 1.002 };
  }
  if (digits < MOST_DIGITS) throw new TooFewDigits();
  // What is left when two equal values cancel is only their error.
  if (places >= LEAST_KNOWN && roundedUnits(value, places - 2) === 0n)
    return { ...estimate, value: ZERO, error: 10 ** (2 - places) };
  checkSize(value, textRange);
  return refuse('sum.tooInexact', textRange);
}

/** Keeps a value exact unless it already is not, or its exact form passes 100 digits. */
export function limitPrecision(result: Quantity, textRange: TextRange, digits: number): Quantity {
  if (result.approximate) return keepKnownDigits(result, textRange, digits);
  const { value } = result;
  if (absBigInt(value.numerator) <= LARGEST && value.denominator <= LARGEST) return result;
  checkSize(value, textRange);
  const error = Math.min(1, roughSize(value)) * 10 ** -digits;
  return keepKnownDigits({ ...result, approximate: true, error }, textRange, digits);
}

function errorAfter(operator: BasicOperator, a: Quantity, b: Quantity): number {
  if (operator === 'add' || operator === 'subtract') return a.error + b.error;
  const [first, second] = [roughSize(a.value), roughSize(b.value)];
  if (operator === 'multiply') return first * b.error + (second + b.error) * a.error;
  return (a.error + (first / second) * b.error) / (second - b.error);
}

export function applyOperator(
  operator: BasicOperator,
  a: Quantity,
  b: Quantity,
  textRange: TextRange,
  digits: number
): Quantity {
  const value = OPERATE[operator](a.value, b.value);
  const approximate = a.approximate || b.approximate;
  const error = approximate ? errorAfter(operator, a, b) : 0;
  const percent = a.percent && b.percent;
  return limitPrecision({ value, approximate, percent, error }, textRange, digits);
}
