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
import { PLACES_SHOWN_WHOLE, placesForDigits, writtenPlaces } from './precision';
import { compare, type Rational, rounded } from './rational';

const ROUNDED_DIGITS = 4;
/** An inexact value that was carried from sum to sum may be out in this many last digits. */
const DOUBTFUL_DIGITS = 4;

/**
 * At least these places, and more while rounding up would land on a halfway or round number.
 * Shown as 11.2150, 11.21495… would seem to round to 11.22.
 */
export function placesSafeToRound(size: Rational, least: number): number {
  const misleads =
    /\.\d*(50*|00)$/.test(decimalText(size, least)) && compare(rounded(size, least), size) > 0;
  return misleads ? placesSafeToRound(size, least + 1) : least;
}

/** All of a short exact decimal. Otherwise four, or enough to reach four significant digits. */
export function shownPlaces(size: Rational, approximate: boolean): number {
  const places = placesOf(size);
  if (!approximate && places <= PLACES_SHOWN_WHOLE) return places;
  const least = Math.max(ROUNDED_DIGITS, placesForDigits(size, ROUNDED_DIGITS));
  return Math.min(places, placesSafeToRound(size, least));
}

function withoutDoubtfulDigits(numeral: Numeral): Rational {
  const size = figuresValue(numeral);
  if (!numeral.approximate) return size;
  const short = Math.max(PLACES_SHOWN_WHOLE, placesForDigits(size, PLACES_SHOWN_WHOLE));
  return rounded(size, Math.max(short, writtenPlaces(numeral.figures) - DOUBTFUL_DIGITS));
}

/** A number as a decimal: to fixed places, or by the automatic rule where `places` is null. */
export function roundForDisplay(numeral: Numeral, places: number | null = null): Numeral {
  const size = withoutDoubtfulDigits(numeral);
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

/** Every number of a middle step. What is short enough to read stays as it was written. */
export const asWorking = (text: string, inFractions: boolean): string =>
  text.replace(/~?[\d.|?]+/g, (plain) => {
    if (plain.includes('?')) return plain;
    const numeral = parseNumeral(plain);
    const size = figuresValue(numeral);
    const stays = numeral.fraction
      ? inFractions || (size.denominator <= LIMITS.pieDenominator && placesOf(size) === Infinity)
      : writtenPlaces(numeral.figures) <= PLACES_SHOWN_WHOLE;
    return stays ? plain : roundForDisplay(numeral).plain;
  });
