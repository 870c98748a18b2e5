/** Rounding on a number line, and the rough sum that checks the size of an answer. */
import {
  asDecimal,
  asTerm,
  compare,
  decimalText,
  dividedBy,
  exactText,
  floorTo,
  leadingPlace,
  lineBetween,
  minus,
  OPERATE,
  plus,
  type Ratio,
  ratio,
  times,
  toPlace,
  toSignificant,
  unitOf,
  unsigned,
  valueOf,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Phrase } from '@/types/phrase';
import type { Basic } from '@/types/working';

import { LARGEST_TABLE } from './amounts';
import { isSame, isWholeUpTo, isZero, line, type Method } from './method';

export function roundMethods(text: string, placesText: string): Method[] {
  const places = Number(placesText);
  const value = valueOf(text);
  const floor = floorTo(value, -places);
  const ceiling = plus(floor, unitOf(-places));
  const [low, high] = [floor, ceiling].map((end) => decimalText(end, places));
  const shown = asDecimal(text).includes('~') ? asDecimal(text, places + 2) : text;
  const halfway = isSame(minus(value, floor), minus(ceiling, value));
  const sum = `${shown}=~${decimalText(value, places)}`;
  return [
    {
      name: 'methodName.line',
      picture: lineBetween(low, shown, high),
      lines: [
        line('picture.between', { low, high, value: shown }),
        line(halfway ? 'method.halfway' : 'method.nearer', { sum }),
      ],
    },
  ];
}

/** A rough answer further out than this would mislead. */
const TOLERANCE = ratio(1n, 3n);

const rough = (value: Ratio, digits: number): Ratio =>
  isWholeUpTo(unsigned(value), LARGEST_TABLE) ? value : toSignificant(value, digits);

function roughPair(a: Ratio, work: Basic, b: Ratio, digits: number): [Ratio, Ratio] {
  if (work === 'multiply') return [rough(a, digits), rough(b, 1)];
  if (work === 'divide') {
    // The first number is moved to one that the second goes into.
    const divisor = rough(b, digits);
    return [times(toSignificant(dividedBy(a, divisor), 1), divisor), divisor];
  }
  const place = Math.max(leadingPlace(a), leadingPlace(b)) - digits + 1;
  return [toPlace(a, place), toPlace(b, place)];
}

export function sizeCheck(a: Ratio, work: Basic, b: Ratio): Phrase | undefined {
  const easyDigits = work === 'multiply' ? 1 : 2;
  if ([a, b].every((value) => isSame(rough(value, easyDigits), value))) return undefined;
  const exact = OPERATE[work](a, b);
  for (const digits of [1, 2]) {
    const [first, second] = roughPair(a, work, b, digits);
    if (isZero(first) || isZero(second) || (isSame(first, a) && isSame(second, b))) continue;
    const result = OPERATE[work](first, second);
    if (compare(unsigned(minus(result, exact)), times(unsigned(exact), TOLERANCE)) >= 0) continue;
    const roughSum = exactText(first) + KEY_SIGNS[work] + asTerm(exactText(second));
    return line('method.sizeCheck', { rough: roughSum, result });
  }
  return undefined;
}
