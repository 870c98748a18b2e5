/** What a sum comes to when its columns are worked in a mistaken way. */
import {
  digitAt,
  minus,
  OPERATE,
  placesIn,
  placesOf,
  plus,
  type Rational,
  rational,
  times,
  unitOf,
} from '@/services/numbers';
import type { BasicOperator } from '@/types/outcome';

const fitsColumns = (value: Rational): boolean =>
  value.numerator >= 0n && placesOf(value) !== Infinity;

const isOneDigit = ({ numerator, denominator }: Rational): boolean =>
  denominator === 1n && numerator < 10n;

const inPlace = (count: number, place: number): Rational =>
  times(rational(BigInt(count)), unitOf(place));

/** What each column makes before carrying, in a sum that is written in one row of columns. */
function columnTotals(
  operator: BasicOperator,
  values: readonly Rational[]
): ((place: number) => number) | undefined {
  if (operator === 'add')
    return (place) => values.reduce((total, value) => total + digitAt(value, place), 0);
  const [long, short] = isOneDigit(values[0]) ? [values[1], values[0]] : values;
  if (operator !== 'multiply' || !isOneDigit(short) || isOneDigit(long)) return undefined;
  return (place) => digitAt(long, place) * Number(short.numerator);
}

/** With any one carry left out, and with all of them left out. */
export function withCarriesForgotten(
  operator: BasicOperator,
  values: readonly Rational[]
): Rational[] {
  const totalAt = values.every(fitsColumns) && columnTotals(operator, values);
  if (!totalAt) return [];
  const carries = placesIn(...values).map((place) =>
    inPlace(Math.floor(totalAt(place) / 10), place + 1)
  );
  const result = values.reduce(OPERATE[operator]);
  return [...carries, carries.reduce(plus)].map((lost) => minus(result, lost));
}

/** With the smaller digit of each column taken from the larger, whichever is on top. */
export function withSmallerFromLarger(
  operator: BasicOperator,
  [a, b]: readonly Rational[]
): Rational[] {
  if (operator !== 'subtract' || ![a, b].every(fitsColumns)) return [];
  const gaps = placesIn(a, b).map((place) =>
    inPlace(Math.abs(digitAt(a, place) - digitAt(b, place)), place)
  );
  return [gaps.reduce(plus)];
}
