/** The four operations with signs: a line through zero, or the sizes and then the sign rule. */
import {
  absRational,
  asTerm,
  compare,
  exactText,
  fractionText,
  jumpsThrough,
  OPERATE,
  parseRational,
  type Rational,
  withLandmark,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { BasicOperator } from '@/types/outcome';
import type { KeyTaking } from '@/types/phrase';

import { addMethods, byZeroRule, subtractMethods } from './adding';
import { divideMethods } from './dividing';
import { asEasyFraction, fractionMethods, simplifyMethod } from './fractions';
import {
  isWholeUpTo,
  isZero,
  type Method,
  methodLine,
  type MethodLine,
  numberSentence,
  withoutEmpty,
} from './method';
import { MOST_ON_FRAMES } from './methodPictures';
import { multiplyMethods } from './multiplying';

type AdditiveOperator = 'add' | 'subtract';

const DECIMAL_METHODS = {
  add: addMethods,
  subtract: subtractMethods,
  multiply: multiplyMethods,
  divide: divideMethods,
} as const;

const sizeText = (text: string): string => text.replace('-', '');

function sizeMethods(a: string, operator: BasicOperator, b: string): Method[] {
  const [first, second] = [sizeText(a), sizeText(b)];
  if (a.includes('|') || b.includes('|')) return fractionMethods(first, operator, second);
  const methods = DECIMAL_METHODS[operator](parseRational(first), parseRational(second));
  return withoutEmpty(asEasyFraction(first, operator, second), ...methods).slice(0, 2);
}

const opened = (opening: readonly MethodLine[], method: Method): Method => ({
  ...method,
  lines: [...opening, ...method.lines],
});

/** Ends a method that found the size of the answer with the line that gives it its sign. */
function signed(method: Method, key: KeyTaking<'sum'>, asked: string, negative: boolean): Method {
  const size = String(method.lines[method.lines.length - 1].values?.sum).split('=')[1];
  const sum = `${asked}=${negative ? '-' : ''}${size}`;
  return { ...method, lines: [...method.lines, methodLine(key, { sum })] };
}

/** `size` is positive, and the start or the end is below zero. */
function alongLine(start: Rational, operator: AdditiveOperator, size: Rational): Method {
  const end = OPERATE[operator](start, size);
  const name = 'methodName.line';
  const opening = methodLine(`method.startAndGo.${operator}`, { start, size });
  if (start.numerator * end.numerator < 0n) {
    const lines = [
      opening,
      methodLine('method.toZero', { sum: numberSentence(start, operator, absRational(start)) }),
      methodLine('method.stillToGo', { sum: numberSentence(size, 'subtract', absRational(start)) }),
      methodLine('method.pastZero', { sum: numberSentence(ZERO, operator, absRational(end)) }),
    ];
    return { name, picture: jumpsThrough([start, ZERO, end]), lines };
  }
  const jump = jumpsThrough([start, end]);
  const touchesZero = isZero(start) || isZero(end);
  const distance = numberSentence(
    absRational(start),
    operator === 'add' ? 'subtract' : 'add',
    size
  );
  return {
    name,
    picture: touchesZero ? jump : withLandmark(jump, 'right', '0'),
    lines: [
      opening,
      methodLine(`method.distance.${operator}`, { sum: distance }),
      methodLine(isZero(end) ? 'method.so' : 'method.belowZero', {
        sum: numberSentence(start, operator, size),
      }),
    ],
  };
}

/** `b` is positive. */
function moveMethods(a: string, operator: AdditiveOperator, b: string): Method[] {
  const [start, size] = [parseRational(a), parseRational(b)];
  const end = OPERATE[operator](start, size);
  if (start.numerator >= 0n && end.numerator >= 0n) return sizeMethods(a, operator, b);

  const onLine = !`${a}${b}`.includes('|') && alongLine(start, operator, size);
  // For small numbers the sign rule only invites turning 3 − 8 into 8 − 3.
  const easy = [absRational(start), size].every((value) => isWholeUpTo(value, MOST_ON_FRAMES));
  if (onLine && (easy || isZero(start) || isZero(end))) return [onLine];

  const together = start.numerator <= 0n && operator === 'subtract';
  const [big, small] = compare(absRational(start), size) < 0 ? [b, a] : [a, b];
  const [inner] = sizeMethods(big, together ? 'add' : 'subtract', small);
  const verdict = (['method.belowZero', 'method.so', 'method.aboveZero'] as const)[
    compare(end, ZERO) + 1
  ];
  const bySizes = opened(
    [methodLine(together ? 'method.sameWay' : 'method.oppositeWays')],
    signed(
      { ...inner, name: 'methodName.signRule' },
      verdict,
      a + KEY_SIGNS[operator] + b,
      end.numerator < 0n
    )
  );
  return withoutEmpty(onLine, bySizes);
}

export function basicMethods(a: string, operator: BasicOperator, b: string): Method[] {
  const asked = a + KEY_SIGNS[operator] + asTerm(b);
  const [first, second] = [parseRational(a), parseRational(b)];
  if (operator === 'multiply' || operator === 'divide') {
    const methods = sizeMethods(a, operator, b);
    if ((first.numerator > 0n && second.numerator > 0n) || isZero(first) || isZero(second))
      return methods;
    const differ = first.numerator * second.numerator < 0n;
    const rule = differ ? 'method.oneNegative' : 'method.twoNegatives';
    return methods.map((method) =>
      opened([methodLine('method.sizesFirst')], signed(method, rule, asked, differ))
    );
  }
  if (isZero(second) && !a.includes('|')) return [byZeroRule(first, operator)];
  if (second.numerator >= 0n) return moveMethods(a, operator, b);
  const turned = operator === 'add' ? 'subtract' : 'add';
  const sum = `${asked}=${a}${KEY_SIGNS[turned]}${sizeText(b)}`;
  const opening = [methodLine(`method.negative.${operator}`, { sum })];
  return moveMethods(a, turned, sizeText(b)).map((method) => opened(opening, method));
}

export function negateMethods(text: string): Method[] {
  const value = parseRational(text);
  const size = sizeText(text);
  return [
    {
      name: 'methodName.line',
      picture: jumpsThrough(
        [value, ZERO, absRational(value)],
        text.includes('|') ? fractionText : exactText
      ),
      lines: [
        methodLine('method.signMeansOpposite'),
        methodLine('method.otherSide', { sum: `-(${text})=${size}` }),
      ],
    },
  ];
}

export function simplifyMethods(text: string): Method[] {
  const method = simplifyMethod(sizeText(text));
  if (text.endsWith('%') || method.lines.length < 2) return [];
  return [text[0] === '-' ? signed(method, 'method.signStays', text, true) : method];
}
