/** A value inside a sum, and the four operations that keep it exact for as long as it can be. */
import {
  absBigInt,
  absRational,
  compare,
  exactText,
  fractionText,
  HUNDRED,
  OPERATE,
  type Rational,
  refuse,
  tenTo,
  times,
  toSignificant,
  ZERO,
} from '@/services/numbers';
import type { BasicOperator, TextRange } from '@/types/outcome';
import { phrase } from '@/types/phrase';

export interface Quantity {
  /** For a percentage, its hundredths: 15% holds 0.15. */
  readonly value: Rational;
  readonly approximate: boolean;
  readonly percent: boolean;
}

const LARGEST = tenTo(100);
const KEPT_DIGITS = 30;
const CANCELLED = tenTo(25);

export function checkSize({ numerator, denominator }: Rational, textRange: TextRange): void {
  const size = absBigInt(numerator);
  if (size > LARGEST && size > LARGEST * denominator) refuse(phrase('sum.tooBig'), { textRange });
  if (denominator > LARGEST && size * LARGEST < denominator)
    refuse(phrase('sum.tooSmall'), { textRange });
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

export function quantityText(
  { value, approximate, percent }: Quantity,
  inFractions: boolean
): string {
  const shown = percent ? times(value, HUNDRED) : value;
  const text = inFractions && !approximate ? fractionText(shown) : exactText(shown);
  return (approximate ? text.replace(/^-?/, '$&~') : text) + (percent ? '%' : '');
}
