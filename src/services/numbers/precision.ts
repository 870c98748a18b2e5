/** An inexact value is written to as many places as are known, so its text also gives its error. */
import { leadingPlace, type Rational } from './rational';

/** A decimal with more places than this is rounded before it is shown. */
export const PLACES_SHOWN_WHOLE = 12;

const WRITTEN_DIGITS = 30;
/** A large value gets at least these, so that it can be carried into another sum. */
const WRITTEN_PLACES = 20;

export function writtenPlaces(figures: string): number {
  const point = figures.indexOf('.');
  return point < 0 ? 0 : figures.length - point - 1;
}

/** How many places are known, given an error. The last of them may be a few units out. */
export const knownPlaces = (error: number): number => Math.round(-Math.log10(error));

/** The places that give a value this many significant digits. */
export const placesForDigits = (value: Rational, digits: number): number =>
  digits - 1 - leadingPlace(value);

export function placesToWrite(size: Rational, error: number): number {
  const wanted = Math.max(WRITTEN_PLACES, placesForDigits(size, WRITTEN_DIGITS));
  return Math.max(0, Math.min(wanted, knownPlaces(error)));
}

/** Half a unit of the last place. Version 1.0 saved 30 digits without their trailing zeros. */
export function errorInFigures(figures: string, size: Rational): number {
  const written = writtenPlaces(figures);
  const places = written > PLACES_SHOWN_WHOLE ? written : placesForDigits(size, WRITTEN_DIGITS);
  return 10 ** -places / 2;
}
