/** Written addition with carrying, and written subtraction with exchanging. */
import { digitAt, minus, placesIn, plus, type Rational, writtenAt } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Picture } from '@/types/pictures';

import {
  createMethod,
  fact,
  type Method,
  type MethodLine,
  methodLine,
  totalFact,
  whole,
} from './method';

function inColumns(
  a: Rational,
  operator: 'add' | 'subtract',
  b: Rational,
  above: ReadonlyMap<number, number>,
  lines: readonly MethodLine[]
): Method {
  const result = operator === 'add' ? plus(a, b) : minus(a, b);
  const places = placesIn(a, b, result);
  // Empty decimal places are filled with 0, so that the points visibly line up.
  const cell = (value: Rational, place: number): string =>
    writtenAt(value, place) || (place < 0 ? '0' : '');
  const sum = fact(a, operator, b);
  const picture: Picture = {
    kind: 'columns',
    sign: KEY_SIGNS[operator],
    columns: places.map((place) => ({
      place,
      above: String(above.get(place) ?? ''),
      top: cell(a, place),
      bottom: cell(b, place),
      result: cell(result, place),
    })),
    says: methodLine('picture.columns', { sum }),
  };
  return createMethod('methodName.columns', picture, [
    methodLine(places.includes(-1) ? 'method.lineUpPoints' : 'method.lineUpOnes'),
    ...lines,
    methodLine('method.readBottom', { sum }),
  ]);
}

export function addInColumns(a: Rational, b: Rational): Method {
  const carried = new Map<number, number>();
  const places = placesIn(a, b, plus(a, b)).reverse();
  const lines = places.map((place) => {
    const cells = [writtenAt(a, place), writtenAt(b, place), carried.get(place)];
    const digits = cells.filter(Boolean).map(Number);
    const total = digits.reduce((sum, digit) => sum + digit, 0);
    const values = { place: { place }, digit: total % 10 };
    if (digits.length < 2) return methodLine('method.columnAlone', values);
    if (total >= 10) carried.set(place + 1, 1);
    const sum = totalFact(digits.map(whole));
    return methodLine(total >= 10 ? 'method.columnCarry' : 'method.column', { ...values, sum });
  });
  return inColumns(a, 'add', b, carried, lines);
}

export function subtractInColumns(a: Rational, b: Rational): Method {
  const changed = new Map<number, number>();
  const lines: MethodLine[] = [];
  const topAt = (place: number): number => changed.get(place) ?? digitAt(a, place);

  function exchangeInto(place: number): void {
    if (topAt(place + 1) === 0) exchangeInto(place + 1);
    changed.set(place + 1, topAt(place + 1) - 1);
    changed.set(place, topAt(place) + 10);
    lines.push(methodLine('method.exchange', { from: { place: place + 1 }, place: { place } }));
  }

  for (const place of placesIn(a, b).reverse()) {
    const taken = digitAt(b, place);
    if (topAt(place) < taken) {
      lines.push(methodLine('method.notEnough', { place: { place }, top: topAt(place), taken }));
      exchangeInto(place);
    }
    if (writtenAt(b, place)) {
      const sum = fact(whole(topAt(place)), 'subtract', whole(taken));
      lines.push(methodLine('method.column', { place: { place }, sum }));
    } else if (writtenAt(minus(a, b), place)) {
      lines.push(methodLine('method.columnAlone', { place: { place }, digit: topAt(place) }));
    }
  }
  return inColumns(a, 'subtract', b, changed, lines);
}
