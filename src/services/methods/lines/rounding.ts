/** Rounding on a number line, and the rough sum that checks the size of an answer. */
import {
  absRational,
  asDecimal,
  asTerm,
  compare,
  decimalText,
  dividedBy,
  exactText,
  floorTo,
  fractionParts,
  leadingPlace,
  lineBetween,
  minus,
  OPERATE,
  parseRational,
  placesSafeToRound,
  plus,
  type Rational,
  rational,
  roundForDisplay,
  times,
  toPlace,
  toSignificant,
  unitOf,
  type WrittenNumber,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator, Step } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import {
  createMethod,
  equation,
  isSame,
  isWholeUpTo,
  isZero,
  type Method,
  methodLine,
} from './method';
import { LARGEST_TABLE } from '../methodPictures';

export function roundMethods(number: WrittenNumber, places: number): Method[] {
  const { value, plain } = number;
  const floor = floorTo(value, -places);
  const ceiling = plus(floor, unitOf(-places));
  const [low, high] = [floor, ceiling].map((end) => decimalText(end, places));
  const shown = roundForDisplay(number).approximate
    ? asDecimal(plain, placesSafeToRound(value, places + 2))
    : plain;
  const halfway = isSame(minus(value, floor), minus(ceiling, value));
  const sum = equation(shown, `~${decimalText(value, places)}`);
  const between = methodLine('picture.between', { low, high, value: shown });
  const nearer = methodLine(halfway ? 'method.halfway' : 'method.nearer', { sum });
  return [createMethod('methodName.line', lineBetween(low, shown, high), [between, nearer])];
}

/** A rough answer further out than this would mislead. */
const TOLERANCE = rational(1n, 3n);

const isBasic = (operation: Step['operation']): operation is BasicOperator =>
  operation !== null && operation in OPERATE;

const rough = (value: Rational, digits: number): Rational =>
  isWholeUpTo(absRational(value), LARGEST_TABLE) ? value : toSignificant(value, digits);

function roughPair(a: Rational, operator: BasicOperator, b: Rational, digits: number): Rational[] {
  if (operator === 'multiply') return [rough(a, digits), rough(b, 1)];
  if (operator === 'divide') {
    // The first number is moved to one that the second goes into.
    const divisor = rough(b, digits);
    return [times(toSignificant(dividedBy(a, divisor), 1), divisor), divisor];
  }
  const place = Math.max(leadingPlace(a), leadingPlace(b)) - digits + 1;
  return [toPlace(a, place), toPlace(b, place)];
}

/** "About 20 × 5, so about 100", where the numbers are awkward. */
export function roughEstimateFor({ operation: operator, operands }: Step): Phrase | undefined {
  // Rounding a fraction to a decimal would be a harder sum than the one it checks.
  if (!isBasic(operator) || operands.some(fractionParts)) return undefined;
  const [a, b] = operands.map(parseRational);
  const easyDigits = operator === 'multiply' ? 1 : 2;
  if ([a, b].every((value) => isSame(rough(value, easyDigits), value))) return undefined;
  const exact = OPERATE[operator](a, b);
  for (const digits of [1, 2]) {
    const [first, second] = roughPair(a, operator, b, digits);
    if (isZero(first) || isZero(second) || (isSame(first, a) && isSame(second, b))) continue;
    const result = OPERATE[operator](first, second);
    if (compare(absRational(minus(result, exact)), times(absRational(exact), TOLERANCE)) >= 0)
      continue;
    const roughSum = exactText(first) + KEY_SIGNS[operator] + asTerm(exactText(second));
    return methodLine('method.sizeCheck', { rough: roughSum, result });
  }
  return undefined;
}
