/**
 * Plain form: the language-neutral text of a number. `-1.5`, `1|3`, `2|3|4` (two and three
 * quarters), `15%`, and `-~1.41` for a value that is not exact.
 */
import {
  absBigInt,
  dividedBy,
  fromUnits,
  HUNDRED,
  type Rational,
  rational,
  roundedUnits,
  tenTo,
} from './rational';

export interface NumberParts {
  readonly negative: boolean;
  readonly approximate: boolean;
  readonly percent: boolean;
  /** What is left: digits with their point or fraction bars. */
  readonly figures: string;
}

export function partsOf(plain: string): NumberParts {
  const negative = plain[0] === '-';
  const approximate = plain[negative ? 1 : 0] === '~';
  const percent = plain[plain.length - 1] === '%';
  const figures = plain.slice(
    Number(negative) + Number(approximate),
    plain.length - Number(percent)
  );
  return { negative, approximate, percent, figures };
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
  if (!figures.includes('|')) return null;
  const [denominator, numerator, whole = ''] = figures.split('|').reverse();
  return { whole, numerator, denominator };
}

/** The value of well-formed figures. The caller makes sure that a denominator is not zero. */
export function figuresValue(figures: string): Rational {
  const fraction = fractionParts(figures);
  if (fraction) {
    const denominator = BigInt(fraction.denominator);
    return rational(
      BigInt(fraction.whole || 0) * denominator + BigInt(fraction.numerator),
      denominator
    );
  }
  const point = figures.indexOf('.');
  if (point < 0) return rational(BigInt(figures));
  const decimals = figures.slice(point + 1);
  return fromUnits(BigInt(figures.slice(0, point) + decimals), decimals.length);
}

const WELL_FORMED = /^-?~?(\d+(\.\d*)?|\.\d+|(\d+\|)?\d+\|0*[1-9]\d*)%?$/;

/** Whether the text is a single finished number in plain form, which `parseRational` can read. */
export const isPlainNumber = (text: string): boolean => WELL_FORMED.test(text);

/** `15%` has the value 0.15. */
export function parseRational(plain: string): Rational {
  const { negative, percent, figures } = partsOf(plain);
  const { numerator, denominator } = figuresValue(figures);
  const value = { numerator: negative ? -numerator : numerator, denominator };
  return percent ? dividedBy(value, HUNDRED) : value;
}

/** How many decimal places the value has; Infinity if it never ends. */
export function placesOf({ denominator }: Rational): number {
  // A denominator of n digits that goes into any power of ten needs between n − 1 and 4n places.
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
