/** Multiplying and dividing by 10, 100 and 1000, which also turns decimals into whole numbers. */
import {
  exactText,
  leadingPlace,
  placesIn,
  type Rational,
  times,
  unitOf,
  writtenAt,
} from '@/services/numbers';
import { phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import {
  createMethod,
  type Equation,
  isSame,
  type Method,
  methodLine,
  numberSentence,
} from './method';

/** Moves every digit `by` places to the left; a negative `by` moves them right. */
export const shifted = (value: Rational, by: number): Rational => times(value, unitOf(by));

export const shiftSentence = (value: Rational, by: number): Equation =>
  numberSentence(value, by > 0 ? 'multiply' : 'divide', unitOf(Math.abs(by)));

export function shiftChart(value: Rational, by: number): Picture {
  const result = shifted(value, by);
  const places = placesIn(value, result);
  return {
    kind: 'shift',
    places,
    by,
    from: places.map((place) => writtenAt(value, place)),
    to: places.map((place) => writtenAt(result, place)),
    says: phrase('picture.shift', { from: exactText(value), to: exactText(result) }),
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
  const result = shifted(a, by);

  const way = by > 0 ? 'left' : 'right';
  const gainsZeros = placesIn(result).length > placesIn(a).length;
  return createMethod('methodName.moveDigits', shiftChart(a, by), [
    methodLine(`method.worth.${way}`, { factor: unitOf(Math.abs(by)) }),
    methodLine(`method.move.${way}`, { places: Math.abs(by), count: Math.abs(by) }),
    methodLine(gainsZeros ? 'method.fillZeros' : 'method.readNew', {
      sum: numberSentence(a, operator, b),
    }),
  ]);
}
