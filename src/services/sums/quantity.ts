/** The four operations, which keep a value exact for as long as it can be. */
import {
  absBigInt,
  absRational,
  compare,
  OPERATE,
  type Quantity,
  type Rational,
  refuse,
  tenTo,
  toSignificant,
  ZERO,
} from '@/services/numbers';
import type { BasicOperator, TextRange } from '@/types/outcome';

const LARGEST = tenTo(100);
const KEPT_DIGITS = 30;
const CANCELLED = tenTo(25);

export function checkSize({ numerator, denominator }: Rational, textRange: TextRange): void {
  const size = absBigInt(numerator);
  if (size > LARGEST && size > LARGEST * denominator) refuse('sum.tooBig', textRange);
  if (denominator > LARGEST && size * LARGEST < denominator) refuse('sum.tooSmall', textRange);
}

/** Keeps a value exact unless it already is not, or its exact form passes 100 digits. */
export function limitPrecision(
  exact: Rational,
  wasApproximate: boolean,
  percent: boolean,
  textRange: TextRange
): Quantity {
  const approximate =
    wasApproximate || absBigInt(exact.numerator) > LARGEST || exact.denominator > LARGEST;
  const value = approximate ? toSignificant(exact, KEPT_DIGITS) : exact;
  checkSize(value, textRange);
  return { value, approximate, percent };
}

export function applyOperator(
  operator: BasicOperator,
  a: Quantity,
  b: Quantity,
  textRange: TextRange
): Quantity {
  const value = OPERATE[operator](a.value, b.value);
  const approximate = a.approximate || b.approximate;
  // What is left when two inexact values cancel is only their rounding error.
  const cancels =
    approximate &&
    (operator === 'add' || operator === 'subtract') &&
    compare(
      { numerator: absBigInt(value.numerator) * CANCELLED, denominator: value.denominator },
      absRational(a.value)
    ) < 0;
  return limitPrecision(cancels ? ZERO : value, approximate, a.percent && b.percent, textRange);
}
