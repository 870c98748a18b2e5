/** The four operations with signs: a line through zero, or the sizes and then the sign rule. */
import {
  absRational,
  asTerm,
  compare,
  exactText,
  fractionText,
  INVERSE,
  jumpsThrough,
  OPERATE,
  type Rational,
  unsigned,
  type WrittenNumber,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import type { KeyTaking } from '@/types/phrase';

import { addMethods, byZeroRule, subtractMethods } from './adding';
import { divideMethods } from './dividing';
import { asEasyFraction, fractionMethods } from './fractions';
import {
  type AdditiveOperator,
  createMethod,
  equation,
  equationLine,
  factLine,
  isWholeUpTo,
  isZero,
  type Method,
  methodLine,
  withLines,
  withoutEmpty,
} from './method';
import { MOST_ON_FRAMES } from '../methodPictures';
import { multiplyMethods } from './multiplying';
import { piecesOf, tidyLines } from './pieces';

const DECIMAL_METHODS = {
  add: addMethods,
  subtract: subtractMethods,
  multiply: multiplyMethods,
  divide: divideMethods,
} as const;

function sizeMethods(a: WrittenNumber, operator: BasicOperator, b: WrittenNumber): Method[] {
  const [first, second] = [unsigned(a), unsigned(b)];
  if (a.fraction || b.fraction) return fractionMethods(first, operator, second);
  const methods = DECIMAL_METHODS[operator](first.value, second.value);
  return withoutEmpty(asEasyFraction(first, operator, second), ...methods).slice(0, 2);
}

/** Ends a method that found the size of the answer with the line that gives it its sign. */
function signed(method: Method, key: KeyTaking<'sum'>, asked: string, negative: boolean): Method {
  return withLines([], method, [equationLine(key, asked, (negative ? '-' : '') + method.result)]);
}

/** `size` is positive, and the start or the end is below zero. */
function alongLine(start: Rational, operator: AdditiveOperator, size: Rational): Method {
  const end = OPERATE[operator](start, size);
  const fromZero = absRational(start);
  const opening = methodLine(`method.startAndGo.${operator}`, { start, size });
  if (start.numerator * end.numerator < 0n) {
    return createMethod('methodName.line', jumpsThrough([start, ZERO, end]), [
      opening,
      factLine('method.toZero', start, operator, fromZero),
      factLine('method.stillToGo', size, 'subtract', fromZero),
      factLine('method.pastZero', ZERO, operator, absRational(end)),
    ]);
  }
  const landmark = isZero(start) || isZero(end) ? undefined : ZERO;
  return createMethod('methodName.line', jumpsThrough([start, end], exactText, landmark), [
    opening,
    factLine(`method.distance.${operator}`, fromZero, INVERSE[operator], size),
    factLine(isZero(end) ? 'method.so' : 'method.belowZero', start, operator, size),
  ]);
}

/** `b` is positive. */
function moveMethods(a: WrittenNumber, operator: AdditiveOperator, b: WrittenNumber): Method[] {
  const [start, size] = [a.value, b.value];
  const end = OPERATE[operator](start, size);
  if (start.numerator >= 0n && end.numerator >= 0n) return sizeMethods(a, operator, b);

  const onLine = !a.fraction && !b.fraction && alongLine(start, operator, size);
  // For small numbers the sign rule only invites turning 3 − 8 into 8 − 3.
  const easy = [absRational(start), size].every((value) => isWholeUpTo(value, MOST_ON_FRAMES));
  if (onLine && (easy || isZero(start) || isZero(end))) return [onLine];

  const together = start.numerator <= 0n && operator === 'subtract';
  const [big, small] = compare(absRational(start), size) < 0 ? [b, a] : [a, b];
  const [inner] = sizeMethods(big, together ? 'add' : 'subtract', small);
  const verdict = (['method.belowZero', 'method.so', 'method.aboveZero'] as const)[
    compare(end, ZERO) + 1
  ];
  const asked = a.plain + KEY_SIGNS[operator] + b.plain;
  const opening = methodLine(together ? 'method.sameWay' : 'method.oppositeWays');
  const bySizes = withLines([opening], signed(inner, verdict, asked, end.numerator < 0n));
  return withoutEmpty<Method>(onLine, { ...bySizes, name: 'methodName.signRule' });
}

export function basicMethods(
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
): Method[] {
  const asked = a.plain + KEY_SIGNS[operator] + asTerm(b.plain);
  if (operator === 'multiply' || operator === 'divide') {
    const methods = sizeMethods(a, operator, b);
    if ((!a.negative && !b.negative) || isZero(a.value) || isZero(b.value)) return methods;
    const differ = a.negative !== b.negative;
    const rule = differ ? 'method.oneNegative' : 'method.twoNegatives';
    const opening = methodLine('method.sizesFirst');
    return methods.map((method) => withLines([opening], signed(method, rule, asked, differ)));
  }
  if (isZero(b.value) && !a.fraction) return [byZeroRule(a.value, operator)];
  if (!b.negative) return moveMethods(a, operator, b);
  const turned = INVERSE[operator];
  const sum = equation(asked, a.plain + KEY_SIGNS[turned] + unsigned(b).plain);
  const opening = methodLine(`method.negative.${operator}`, { sum });
  return moveMethods(a, turned, unsigned(b)).map((method) => withLines([opening], method));
}

export function negateMethods(number: WrittenNumber): Method[] {
  const { value, plain, fraction } = number;
  const line = jumpsThrough([value, ZERO, absRational(value)], fraction ? fractionText : exactText);
  const sum = equation(`-(${plain})`, unsigned(number).plain);
  const lines = [methodLine('method.signMeansOpposite'), methodLine('method.otherSide', { sum })];
  return [createMethod('methodName.line', line, lines)];
}

export function simplifyMethods(number: WrittenNumber): Method[] {
  const lines = [methodLine('method.sameAmount'), ...tidyLines(piecesOf(unsigned(number)))];
  if (number.percent || lines.length < 2) return [];
  const method = createMethod('methodName.simplify', undefined, lines);
  return [number.negative ? signed(method, 'method.signStays', number.plain, true) : method];
}
