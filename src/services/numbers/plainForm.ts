/**
 * Plain form: the language-neutral text of a number. `-1.5`, `1|3`, `2|3|4` (two and three
 * quarters), `15%`, and `-~1.41` for a value that is not exact.
 */
import { errorInFigures, placesToWrite } from './precision';
import {
  absBigInt,
  absRational,
  dividedBy,
  HUNDRED,
  opposite,
  type Rational,
  rational,
  roundedUnits,
  tenTo,
  times,
} from './rational';

export interface Quantity {
  /** For a percentage, its hundredths: 15% holds 0.15. */
  readonly value: Rational;
  readonly approximate: boolean;
  readonly percent: boolean;
  /** The most that `value` can be out by: 0 unless it is approximate. */
  readonly error: number;
}

/** How a number is written. It may be half typed, as `1|` is, and so have no value yet. */
export interface Numeral extends Omit<Quantity, 'value' | 'error'> {
  readonly plain: string;
  readonly negative: boolean;
  /** The digits, with their point or fraction bars. */
  readonly figures: string;
  readonly fraction: FractionParts | null;
}

export type WrittenNumber = Numeral & Quantity;

export function parseNumeral(plain: string): Numeral {
  const negative = plain[0] === '-';
  const approximate = plain[negative ? 1 : 0] === '~';
  const percent = plain[plain.length - 1] === '%';
  const figures = plain.slice(Number(negative) + Number(approximate), percent ? -1 : undefined);
  return { plain, negative, approximate, percent, figures, fraction: fractionParts(figures) };
}

export function writeNumeral(parts: Omit<Numeral, 'plain' | 'fraction'>): Numeral {
  const { negative, approximate, percent, figures } = parts;
  const plain = (negative ? '-' : '') + (approximate ? '~' : '') + figures + (percent ? '%' : '');
  return { plain, negative, approximate, percent, figures, fraction: fractionParts(figures) };
}

/** Whole digits in groups of three, counted from the right. */
export const inThrees = (digits: string): string[] => digits.split(/(?=(?:\d{3})+$)/);

export interface FractionParts {
  /** Empty unless it is a mixed number. */
  readonly whole: string;
  readonly numerator: string;
  readonly denominator: string;
}

/** The parts of a fraction as written, not simplified; null for a decimal. */
export function fractionParts(figures: string): FractionParts | null {
  // Every number passes through here, and `split` would make sums a tenth slower.
  const firstBar = figures.indexOf('|');
  if (firstBar < 0) return null;
  const lastBar = Math.max(firstBar, figures.indexOf('|', firstBar + 1));
  const mixed = lastBar > firstBar;
  return {
    whole: mixed ? figures.slice(0, firstBar) : '',
    numerator: figures.slice(mixed ? firstBar + 1 : 0, lastBar),
    denominator: figures.slice(lastBar + 1),
  };
}

/** The value of well-formed figures. The caller makes sure that a denominator is not zero. */
export function figuresValue({ figures, fraction }: Numeral): Rational {
  if (fraction) {
    const denominator = BigInt(fraction.denominator);
    const wholes = BigInt(fraction.whole) * denominator;
    return rational(wholes + BigInt(fraction.numerator), denominator);
  }
  const point = figures.indexOf('.');
  if (point < 0) return rational(BigInt(figures));
  const decimals = figures.slice(point + 1);
  return rational(BigInt(figures.slice(0, point) + decimals), tenTo(decimals.length));
}

const WELL_FORMED = /^-?~?(\d+(\.\d*)?|\.\d+|(\d+\|)?\d+\|0*[1-9]\d*)%?$/;

/** Whether the text is a single finished number in plain form, which `parseNumber` can read. */
export const isPlainNumber = (text: string): boolean => WELL_FORMED.test(text);

function signedValue(numeral: Numeral): Rational {
  const size = numeral.percent ? dividedBy(figuresValue(numeral), HUNDRED) : figuresValue(numeral);
  return numeral.negative ? opposite(size) : size;
}

function writtenError(numeral: Numeral): number {
  if (!numeral.approximate) return 0;
  return errorInFigures(numeral.figures, figuresValue(numeral)) / (numeral.percent ? 100 : 1);
}

export function withValue(
  numeral: Numeral,
  value: Rational = signedValue(numeral),
  error: number = writtenError(numeral)
): WrittenNumber {
  // Copied by name, as a spread here makes every sum a fifth slower.
  const { plain, negative, approximate, percent, figures, fraction } = numeral;
  return { plain, negative, approximate, percent, figures, fraction, value, error };
}

export const parseNumber = (plain: string): WrittenNumber => withValue(parseNumeral(plain));

export const parseRational = (plain: string): Rational => parseNumber(plain).value;

/** Written with digits alone, as a count of things is. */
export const isCount = ({ plain }: Numeral): boolean => /^\d+$/.test(plain);

/** The same figures with the other sign. Zero has none. */
export const negated = (number: WrittenNumber): WrittenNumber =>
  withValue(
    writeNumeral({ ...number, negative: number.value.numerator > 0n }),
    opposite(number.value),
    number.error
  );

export const unsigned = (number: WrittenNumber): WrittenNumber =>
  number.negative ? negated(number) : number;

/** How many decimal places the value has; Infinity if it never ends. */
export function placesOf({ denominator }: Rational): number {
  // The answer is the first power of ten that the denominator goes into. For n digits, that lies
  // between n − 1 and 4n. Dividing out each 2 and 5 instead doubles a long sum's time on Hermes.
  const digits = String(denominator).length;
  if (tenTo(4 * digits) % denominator !== 0n) return Infinity;
  let places = digits - 1;
  while (tenTo(places) % denominator !== 0n) places++;
  return places;
}

/** Exactly this many places, rounded half away from zero, and never a negative zero. */
export function decimalText(value: Rational, places: number): string {
  const units = roundedUnits(value, places);
  if (places === 0) return String(units);
  const digits = String(absBigInt(units)).padStart(places + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Lowest terms, mixed where it is over one. */
export function fractionText({ numerator, denominator }: Rational): string {
  if (denominator === 1n) return String(numerator);
  const whole = numerator / denominator;
  return whole === 0n
    ? `${numerator}|${denominator}`
    : `${whole}|${absBigInt(numerator % denominator)}|${denominator}`;
}

/** Exact: a decimal if it ends, otherwise a fraction. */
export function exactText(value: Rational): string {
  if (value.denominator === 1n) return String(value.numerator);
  const places = placesOf(value);
  return places === Infinity ? fractionText(value) : decimalText(value, places);
}

/** Exact, or for an approximate value a decimal that stops where its known digits do. */
export function writeNumber(quantity: Quantity, inFractions: boolean): WrittenNumber {
  const { value, approximate, percent, error } = quantity;
  const size = absRational(percent ? times(value, HUNDRED) : value);
  const figures = approximate
    ? decimalText(size, placesToWrite(size, percent ? error * 100 : error))
    : (inFractions ? fractionText : exactText)(size);
  const negative = value.numerator < 0n;
  return withValue(writeNumeral({ negative, approximate, percent, figures }), value, error);
}
