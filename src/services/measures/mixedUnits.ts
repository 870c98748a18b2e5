/** Amounts in two units. 5 ft 7 in is kept as the mixed number 5 7/12, in feet. */
import {
  compare,
  exactText,
  parseNumeral,
  parseRational,
  type Rational,
  rational,
  roundedUnits,
  times,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Measure, Unit } from '@/types/units';

import { sizeIn } from './units';

/** The unit that people give the rest in. */
export const SMALLER_UNITS: Readonly<Partial<Record<Unit, Unit>>> = {
  ft: 'in',
  st: 'lb',
  lb: 'oz',
  min: 's',
  h: 'min',
  day: 'h',
  week: 'day',
};

export function asMixedNumber(wholes: Measure, rest: Measure): string {
  const { numerator, denominator } = parseRational(rest.measure);
  return `${wholes.measure}|${numerator}|${denominator * sizeIn(wholes.unit, rest.unit).numerator}`;
}

/** The two parts that `asMixedNumber` joined. Any other amount is one part. */
export function partsOf(amount: Measure): Measure[] {
  const { fraction } = parseNumeral(amount.measure);
  const smaller = SMALLER_UNITS[amount.unit];
  if (!smaller || !fraction?.whole) return [amount];
  const [pieces, perWhole] = [BigInt(fraction.denominator), sizeIn(amount.unit, smaller).numerator];
  if (pieces % perWhole !== 0n) return [amount];
  const rest = rational(BigInt(fraction.numerator), pieces / perWhole);
  return [
    { measure: fraction.whole, unit: amount.unit },
    { measure: exactText(rest), unit: smaller },
  ];
}

/** One or two amounts that together come to some value, or nearly. */
export interface MeasuredOut {
  readonly parts: readonly Measure[];
  readonly exact: boolean;
}

/** To the nearest whole of the smaller unit. No parts if there is none, or the value is too small. */
export function inMixedUnits(value: Rational, unit: Unit): MeasuredOut {
  const smaller = SMALLER_UNITS[unit];
  if (!smaller) return { parts: [], exact: false };
  const perWhole = sizeIn(unit, smaller);
  const all = roundedUnits(times(value, perWhole), 0);
  const parts = [
    { measure: String(all / perWhole.numerator), unit },
    { measure: String(all % perWhole.numerator), unit: smaller },
  ];
  return {
    parts: parts.filter(({ measure }) => measure !== '0'),
    exact: compare(rational(all), times(value, perWhole)) === 0,
  };
}

export const sideBySide = ([first, second]: readonly Measure[]): Measure | Phrase =>
  second ? phrase('measure.mixed', { first, second }) : first;
