/** Multiplying and dividing by 10, 100 and 1000, which also turns decimals into whole numbers. */
import {
  leadingPlace,
  placesIn,
  type Rational,
  times,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import type { Picture } from '@/types/pictures';

import {
  createMethod,
  type Equation,
  fact,
  factLine,
  isSame,
  type Method,
  methodLine,
} from './method';

/** Moves every digit `by` places to the left; a negative `by` moves them right. */
export const shifted = (value: Rational, by: number): Rational => times(value, unitOf(by));

export const shiftFact = (value: Rational, by: number): Equation =>
  fact(value, by > 0 ? 'multiply' : 'divide', unitOf(Math.abs(by)));

export function shiftChart(value: Rational, by: number): Picture {
  const result = shifted(value, by);
  const places = placesIn(value, result);
  return {
    kind: 'shift',
    places,
    by,
    from: places.map((place) => writtenAt(value, place)),
    to: places.map((place) => writtenAt(result, place)),
    says: methodLine('picture.shift', { from: value, to: result }),
  };
}

/** Applies where `b` is a power of ten. */
export function byMovingDigits(
  a: Rational,
  operator: 'multiply' | 'divide',
  b: Rational
): Method | undefined {
  const place = leadingPlace(b);
  if (!isSame(b, unitOf(place))) return undefined;
  const by = operator === 'multiply' ? place : -place;
  const way = by > 0 ? 'left' : 'right';
  const gainsZeros = placesIn(shifted(a, by)).length > placesIn(a).length;
  return createMethod('methodName.moveDigits', shiftChart(a, by), [
    methodLine(`method.worth.${way}`, { factor: unitOf(Math.abs(by)) }),
    methodLine(`method.move.${way}`, { places: Math.abs(by), count: Math.abs(by) }),
    factLine(gainsZeros ? 'method.fillZeros' : 'method.readNew', a, operator, b),
  ]);
}
