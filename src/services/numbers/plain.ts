/**
 * Plain form: the language-neutral text of a number. `-1.5`, `1|3`, `2|3|4` (two and three
 * quarters), `15%`, and `-~1.41` for a value that is not exact.
 */
import {
  dividedBy,
  fromUnits,
  HUNDRED,
  type Ratio,
  ratio,
  roundedUnits,
  sizeOf,
  tenTo,
} from './ratio';

export interface NumberParts {
  readonly negative: boolean;
  readonly about: boolean;
  readonly percent: boolean;
  /** What is left: digits with their point or fraction bars. */
  readonly figures: string;
}

export function partsOf(plain: string): NumberParts {
  const negative = plain[0] === '-';
  const about = plain[negative ? 1 : 0] === '~';
  const percent = plain[plain.length - 1] === '%';
  const figures = plain.slice(Number(negative) + Number(about), plain.length - Number(percent));
  return { negative, about, percent, figures };
}

/** Whole digits in groups of three, counted from the right. */
export const inThrees = (digits: string): string[] => digits.split(/(?=(?:\d{3})+$)/);

export interface FractionParts {
  /** Empty unless it is a mixed number. */
  readonly whole: string;
  readonly top: string;
  readonly bottom: string;
}

/** The parts of a fraction as written, not simplified; null for a decimal. */
export function fractionParts(figures: string): FractionParts | null {
  if (!figures.includes('|')) return null;
  const [bottom, top, whole = ''] = figures.split('|').reverse();
  return { whole, top, bottom };
}

/** The value of well-formed figures. The caller makes sure that a bottom is not zero. */
export function figuresValue(figures: string): Ratio {
  const fraction = fractionParts(figures);
  if (fraction) {
    const bottom = BigInt(fraction.bottom);
    return ratio(BigInt(fraction.whole || 0) * bottom + BigInt(fraction.top), bottom);
  }
  const point = figures.indexOf('.');
  if (point < 0) return ratio(BigInt(figures));
  const decimals = figures.slice(point + 1);
  return fromUnits(BigInt(figures.slice(0, point) + decimals), decimals.length);
}

const WELL_FORMED = /^-?~?(\d+(\.\d*)?|\.\d+|(\d+\|)?\d+\|0*[1-9]\d*)%?$/;

/** Whether the text is a single finished number in plain form, which `valueOf` can read. */
export const isPlainNumber = (text: string): boolean => WELL_FORMED.test(text);

/** `15%` has the value 0.15. */
export function valueOf(plain: string): Ratio {
  const { negative, percent, figures } = partsOf(plain);
  const { top, bottom } = figuresValue(figures);
  const value = { top: negative ? -top : top, bottom };
  return percent ? dividedBy(value, HUNDRED) : value;
}

/** How many decimal places the value has; Infinity if it never ends. */
export function placesOf({ bottom }: Ratio): number {
  // A bottom of n digits that goes into any power of ten needs between n − 1 and 4n places.
  const digits = String(bottom).length;
  if (tenTo(4 * digits) % bottom !== 0n) return Infinity;
  let places = digits - 1;
  while (tenTo(places) % bottom !== 0n) places++;
  return places;
}

/** Exactly this many places, rounded half away from zero, and never a negative zero. */
export function decimalText(value: Ratio, places: number): string {
  const units = roundedUnits(value, places);
  if (places === 0) return String(units);
  const digits = String(sizeOf(units)).padStart(places + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Lowest terms, mixed where it is over one. */
export function fractionText({ top, bottom }: Ratio): string {
  if (bottom === 1n) return String(top);
  const whole = top / bottom;
  return whole === 0n ? `${top}|${bottom}` : `${whole}|${sizeOf(top % bottom)}|${bottom}`;
}

/** Exact: a decimal if it ends, otherwise a fraction. */
export function exactText(value: Ratio): string {
  if (value.bottom === 1n) return String(value.top);
  const places = placesOf(value);
  return places === Infinity ? fractionText(value) : decimalText(value, places);
}
