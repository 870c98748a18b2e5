/** Place value: how a decimal that ends, and is not negative, breaks into friendly parts. */
import { placesOf } from './plain';
import {
  compare,
  dividedBy,
  leadingPlace,
  minus,
  plus,
  type Ratio,
  ratio,
  times,
  unitOf,
} from './ratio';

/** The largest multiple of the place's unit that is not above the value. */
export function floorTo(value: Ratio, place: number): Ratio {
  const { top, bottom } = dividedBy(value, unitOf(place));
  const units = top / bottom - (top % bottom < 0n ? 1n : 0n);
  return times(ratio(units), unitOf(place));
}

export function digitAt(value: Ratio, place: number): number {
  const { top, bottom } = dividedBy(value, unitOf(place));
  return Number((top / bottom) % 10n);
}

/** Every place that any of the values is written in, from left to right. */
export function placesIn(...values: readonly Ratio[]): number[] {
  const first = Math.max(0, ...values.map(leadingPlace));
  const count = first + 1 + Math.max(...values.map(placesOf));
  return Array.from({ length: count }, (_, at) => first - at);
}

/** The digit that is written in a place, or nothing beyond the number's ends. */
export const writtenAt = (value: Ratio, place: number): string =>
  place <= Math.max(0, leadingPlace(value)) && -place <= placesOf(value)
    ? String(digitAt(value, place))
    : '';

/** 305.2 is 300, 5 and 0.2. */
export const placeParts = (value: Ratio): Ratio[] =>
  placesIn(value)
    .map((place) => times(ratio(BigInt(digitAt(value, place))), unitOf(place)))
    .filter((part) => part.top !== 0n);

/** The place of the last digit that is not zero. */
export const lastPlace = (value: Ratio): number => leadingPlace(placeParts(value).pop() ?? value);

/** Counting up as a shopkeeper does: to each next round number, then on to the end. */
export function stopsUpTo(low: Ratio, high: Ratio): Ratio[] {
  const stops = [low];
  let at = low;
  while (at.top !== 0n) {
    const place = lastPlace(at) + 1;
    const next = plus(floorTo(at, place), unitOf(place));
    if (compare(next, high) > 0) break;
    stops.push((at = next));
  }
  const rest = placeParts(minus(high, at));
  if (rest.length > 1) stops.push(plus(at, rest[0]));
  return rest.length > 0 ? [...stops, high] : stops;
}
