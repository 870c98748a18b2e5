/** Rounding for display. Plain form goes in and comes out, with `~` where the value changed. */
import { LIMITS } from './limits';
import { decimalText, figuresValue, fractionText, partsOf, placesOf } from './plainForm';
import { compare, leadingPlace, type Rational, rounded } from './rational';

const PLACES_SHOWN_WHOLE = 12;
const ROUNDED_DIGITS = 4;

/** Four places, or more where that is needed to reach four significant digits. */
const placesToShow = (size: Rational): number =>
  Math.max(ROUNDED_DIGITS, ROUNDED_DIGITS - 1 - leadingPlace(size));

function autoPlaces(size: Rational, approximate: boolean): number {
  const places = placesOf(size);
  if (approximate) return Math.min(places, placesToShow(size));
  return places <= PLACES_SHOWN_WHOLE ? places : placesToShow(size);
}

/** A number as a decimal: to fixed places, or by the automatic rule where `places` is null. */
export function asDecimal(plain: string, places: number | null = null): string {
  const { negative, approximate, percent, figures } = partsOf(plain);
  const size = figuresValue(figures);
  const kept = places ?? autoPlaces(size, approximate);
  const shown = rounded(size, kept);
  const sign = negative && shown.numerator !== 0n ? '-' : '';
  const mark = approximate || compare(shown, size) !== 0 ? '~' : '';
  return sign + mark + decimalText(shown, kept) + (percent ? '%' : '');
}

/** A final answer. Fixed places win over fractions, and an inexact value is never a fraction. */
export function asAnswer(plain: string, inFractions: boolean, places: number | null): string {
  const { negative, approximate, percent, figures } = partsOf(plain);
  if (!inFractions || approximate || places !== null) return asDecimal(plain, places);
  return (negative ? '-' : '') + fractionText(figuresValue(figures)) + (percent ? '%' : '');
}

/** Every number of a middle step. What is short enough to read stays as it was typed. */
export function asWorking(text: string, inFractions: boolean): string {
  return text.replace(/~?[\d.|]+/g, (number) => {
    if (number[0] === '~') return asDecimal(number);
    const size = figuresValue(number);
    const stays = number.includes('|')
      ? inFractions || (size.denominator <= LIMITS.pieBottom && placesOf(size) === Infinity)
      : placesOf(size) <= PLACES_SHOWN_WHOLE;
    return stays ? number : asDecimal(number);
  });
}
