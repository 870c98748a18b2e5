/** A value inside a sum, and the four operations that keep it exact for as long as it can be. */
import {
  compare,
  exactText,
  fractionText,
  HUNDRED,
  OPERATE,
  type Ratio,
  refuse,
  sizeOf,
  tenTo,
  times,
  toSignificant,
  unsigned,
  ZERO,
} from '@/services/numbers';
import type { Basic, Span } from '@/types/working';

export interface Quantity {
  /** For a percentage, its hundredths: 15% holds 0.15. */
  readonly value: Ratio;
  readonly about: boolean;
  readonly percent: boolean;
}

const LARGEST = tenTo(100);
const KEPT_DIGITS = 30;
const CANCELLED = tenTo(25);

export function checkSize({ top, bottom }: Ratio, place: Span): void {
  const size = sizeOf(top);
  if (size > LARGEST && size > LARGEST * bottom) refuse({ key: 'sum.tooBig', place });
  if (bottom > LARGEST && size * LARGEST < bottom) refuse({ key: 'sum.tooSmall', place });
}

/** Keeps a value exact unless it already is not, or its exact form passes 100 digits. */
export function settled(exact: Ratio, wasAbout: boolean, percent: boolean, place: Span): Quantity {
  const about = wasAbout || sizeOf(exact.top) > LARGEST || exact.bottom > LARGEST;
  const value = about ? toSignificant(exact, KEPT_DIGITS) : exact;
  checkSize(value, place);
  return { value, about, percent };
}

export function combined(work: Basic, a: Quantity, b: Quantity, place: Span): Quantity {
  const value = OPERATE[work](a.value, b.value);
  const about = a.about || b.about;
  // What is left when two inexact values cancel is only their rounding error.
  const cancels =
    about &&
    (work === 'add' || work === 'subtract') &&
    compare({ top: sizeOf(value.top) * CANCELLED, bottom: value.bottom }, unsigned(a.value)) < 0;
  return settled(cancels ? ZERO : value, about, a.percent && b.percent, place);
}

export function quantityText({ value, about, percent }: Quantity, inFractions: boolean): string {
  const shown = percent ? times(value, HUNDRED) : value;
  const text = inFractions && !about ? fractionText(shown) : exactText(shown);
  return (about ? text.replace(/^-?/, '$&~') : text) + (percent ? '%' : '');
}
