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

/** How much of a long decimal is shown: whichever of the two gives more. */
interface Precision {
  readonly digits: number;
  readonly places: number;
}

const USUAL: Precision = { digits: 4, places: 2 };
const MORE_DIGITS: Precision = { digits: 10, places: 6 };
const BEFORE_ROUNDING: Precision = { digits: 4, places: 4 };

const placesFor = (size: Rational, { digits, places }: Precision): number =>
  Math.max(places, placesForDigits(size, digits));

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

/** All of a short exact decimal. Otherwise four significant digits, and at least two places. */
export function shownPlaces(
  size: Rational,
  approximate: boolean,
  precision: Precision = USUAL
): number {
  const places = placesOf(size);
  if (!approximate && places <= PLACES_SHOWN_WHOLE) return places;
  return Math.min(places, placesFor(size, precision));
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

export function withMoreDigits(plain: string): string {
  const numeral = parseNumeral(plain);
  const size = withoutDoubtfulDigits(numeral);
  return roundForDisplay(numeral, shownPlaces(size, numeral.approximate, MORE_DIGITS)).plain;
}

/** A long number, with enough digits to see which way it rounds to these places. */
export function beforeRounding(plain: string, places: number): string {
  const numeral = parseNumeral(plain);
  const size = withoutDoubtfulDigits(numeral);
  const usual = placesFor(size, BEFORE_ROUNDING);
  const safe = placesSafeToRound(size, usual);
  // A step would round that many digits a second time, so it gets the rounded number itself.
  return roundForDisplay(numeral, safe > Math.max(usual, PLACES_SHOWN_WHOLE) ? places : safe).plain;
}

/** 3.7 as 3.70, where a typed number had two places. Any other number stays as it is. */
export function withSecondPlace(plain: string, twoPlaces: boolean | undefined): string {
  if (!twoPlaces) return plain;
  const { approximate, percent, figures } = parseNumeral(plain);
  return !approximate && !percent && writtenPlaces(figures) === 1 ? `${plain}0` : plain;
}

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
