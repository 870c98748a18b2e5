/** Multiplying and dividing by 10, 100 and 1000, which also turns decimals into whole numbers. */
import {
  exactText,
  leadingPlace,
  placesIn,
  type Ratio,
  times,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import { fact, fitting, isSame, line, type Method } from './method';

/** Moves every digit `by` places to the left; a negative `by` moves them right. */
export const shifted = (value: Ratio, by: number): Ratio => times(value, unitOf(by));

export const shiftFact = (value: Ratio, by: number): string =>
  fact(value, by > 0 ? 'multiply' : 'divide', unitOf(Math.abs(by)));

export function shiftChart(value: Ratio, by: number): Picture {
  const result = shifted(value, by);
  const places = placesIn(value, result);
  return {
    kind: 'shift',
    places,
    by,
    from: places.map((place) => writtenAt(value, place)),
    to: places.map((place) => writtenAt(result, place)),
    says: { key: 'picture.shift', values: { from: exactText(value), to: exactText(result) } },
  };
}

/** Applies where `b` is a power of ten. */
export function byMovingDigits(
  a: Ratio,
  work: 'multiply' | 'divide',
  b: Ratio
): Method | undefined {
  const place = leadingPlace(b);
  if (!isSame(b, unitOf(place))) return undefined;
  const by = work === 'multiply' ? place : -place;
  const result = shifted(a, by);

  const way = by > 0 ? 'left' : 'right';
  const gainsZeros = placesIn(result).length > placesIn(a).length;
  return {
    name: 'methodName.moveDigits',
    picture: shiftChart(a, by),
    lines: fitting(
      line(`method.worth.${way}`, { factor: unitOf(Math.abs(by)) }),
      { ...line(`method.move.${way}`, { places: String(Math.abs(by)) }), count: Math.abs(by) },
      line(gainsZeros ? 'method.fillZeros' : 'method.readNew', { sum: fact(a, work, b) })
    ),
  };
}
