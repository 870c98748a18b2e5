/** Rounding for display, with `~` where the value changed. */
import { LIMITS } from './limits';
import {
  decimalText,
  figuresValue,
  fractionText,
  type Numeral,
  parseNumeral,
  placesOf,
  writeNumeral,
} from './plainForm';
import { compare, leadingPlace, type Rational, rounded } from './rational';

const PLACES_SHOWN_WHOLE = 12;
const ROUNDED_DIGITS = 4;

/** All of a short exact decimal. Otherwise four, or enough to reach four significant digits. */
export function shownPlaces(size: Rational, approximate: boolean): number {
  const places = placesOf(size);
  const cut = Math.max(ROUNDED_DIGITS, ROUNDED_DIGITS - 1 - leadingPlace(size));
  if (approximate) return Math.min(places, cut);
  return places <= PLACES_SHOWN_WHOLE ? places : cut;
}

/** A number as a decimal: to fixed places, or by the automatic rule where `places` is null. */
export function roundForDisplay(numeral: Numeral, places: number | null = null): Numeral {
  const size = figuresValue(numeral);
  const kept = places ?? shownPlaces(size, numeral.approximate);
  const shown = rounded(size, kept);
  const negative = numeral.negative && shown.numerator !== 0n;
  const approximate = numeral.approximate || compare(shown, size) !== 0;
  return writeNumeral({ ...numeral, negative, approximate, figures: decimalText(shown, kept) });
}

export const asDecimal = (plain: string, places: number | null = null): string =>
  roundForDisplay(parseNumeral(plain), places).plain;

/** A final answer. Fixed places win over fractions, and an inexact value is never a fraction. */
export function asAnswer(plain: string, inFractions: boolean, places: number | null): string {
  const numeral = parseNumeral(plain);
  if (!inFractions || numeral.approximate || places !== null) return asDecimal(plain, places);
  return writeNumeral({ ...numeral, figures: fractionText(figuresValue(numeral)) }).plain;
}

/** Every number of a middle step. What is short enough to read stays as it was typed. */
export const asWorking = (text: string, inFractions: boolean): string =>
  text.replace(/~?[\d.|?]+/g, (plain) => {
    if (plain.includes('?')) return plain;
    const numeral = parseNumeral(plain);
    const size = figuresValue(numeral);
    const stays = numeral.fraction
      ? inFractions || (size.denominator <= LIMITS.pieDenominator && placesOf(size) === Infinity)
      : placesOf(size) <= PLACES_SHOWN_WHOLE;
    return stays && !numeral.approximate ? plain : roundForDisplay(numeral).plain;
  });
