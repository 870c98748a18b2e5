/** Place value: how a decimal that ends, and is not negative, breaks into friendly parts. */
import { placesOf } from './plainForm';
import {
  compare,
  dividedBy,
  leadingPlace,
  minus,
  plus,
  type Rational,
  rational,
  times,
  unitOf,
} from './rational';

/** The largest multiple of the place's unit that is not above the value. */
export function floorTo(value: Rational, place: number): Rational {
  const { numerator, denominator } = dividedBy(value, unitOf(place));
  const units = numerator / denominator - (numerator % denominator < 0n ? 1n : 0n);
  return times(rational(units), unitOf(place));
}

export function digitAt(value: Rational, place: number): number {
  const { numerator, denominator } = dividedBy(value, unitOf(place));
  return Number((numerator / denominator) % 10n);
}

/** Every place that any of the values is written in, from left to right. */
export function placesIn(...values: readonly Rational[]): number[] {
  const first = Math.max(0, ...values.map(leadingPlace));
  const count = first + 1 + Math.max(...values.map(placesOf));
  return Array.from({ length: count }, (_, at) => first - at);
}

/** The digit that is written in a place, or nothing beyond the number's ends. */
export const writtenAt = (value: Rational, place: number): string =>
  place <= Math.max(0, leadingPlace(value)) && -place <= placesOf(value)
    ? String(digitAt(value, place))
    : '';

/** 305.2 is 300, 5 and 0.2. */
export const placeParts = (value: Rational): Rational[] =>
  placesIn(value)
    .map((place) => times(rational(BigInt(digitAt(value, place))), unitOf(place)))
    .filter((part) => part.numerator !== 0n);

/** The place of the last digit that is not zero. */
export const lastPlace = (value: Rational): number =>
  leadingPlace(placeParts(value).pop() ?? value);

/** Counting up as a shopkeeper does: to each next round number, then on to the end. */
export function stopsUpTo(low: Rational, high: Rational): Rational[] {
  const stops = [low];
  let at = low;
  while (at.numerator !== 0n) {
    const place = lastPlace(at) + 1;
    const next = plus(floorTo(at, place), unitOf(place));
    if (compare(next, high) > 0) break;
    stops.push((at = next));
  }
  const rest = placeParts(minus(high, at));
  if (rest.length > 1) stops.push(plus(at, rest[0]));
  return rest.length > 0 ? [...stops, high] : stops;
}
