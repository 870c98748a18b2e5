/** The four operations with signs: a line through zero, or the sizes and then the sign rule. */
import {
  asTerm,
  compare,
  exactText,
  fractionText,
  jumpsThrough,
  OPERATE,
  type Ratio,
  unsigned,
  valueOf,
  withLandmark,
  ZERO,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { MessageKey } from '@/types/phrase';
import type { Basic } from '@/types/working';

import { addMethods, byNothing, subtractMethods } from './adding';
import { MOST_ON_FRAMES } from './amounts';
import { divideMethods } from './dividing';
import { asEasyFraction, fractionMethods, simplifyMethod } from './fractions';
import { fact, fitting, isWholeUpTo, isZero, line, type Method, type MethodLine } from './method';
import { multiplyMethods } from './multiplying';

type Move = 'add' | 'subtract';

const DECIMAL_METHODS = {
  add: addMethods,
  subtract: subtractMethods,
  multiply: multiplyMethods,
  divide: divideMethods,
} as const;

const sizeText = (text: string): string => text.replace('-', '');

function sizeMethods(a: string, work: Basic, b: string): Method[] {
  const [first, second] = [sizeText(a), sizeText(b)];
  if (a.includes('|') || b.includes('|')) return fractionMethods(first, work, second);
  const methods = DECIMAL_METHODS[work](valueOf(first), valueOf(second));
  return fitting(asEasyFraction(first, work, second), ...methods).slice(0, 2);
}

const opened = (opening: readonly MethodLine[], method: Method): Method => ({
  ...method,
  lines: [...opening, ...method.lines],
});

/** Ends a method that found the size of the answer with the line that gives it its sign. */
function signed(method: Method, key: MessageKey, asked: string, negative: boolean): Method {
  const size = String(method.lines[method.lines.length - 1].values?.sum).split('=')[1];
  const sum = `${asked}=${negative ? '-' : ''}${size}`;
  return { ...method, lines: [...method.lines, line(key, { sum })] };
}

/** `size` is positive, and the start or the end is below zero. */
function alongLine(start: Ratio, work: Move, size: Ratio): Method {
  const end = OPERATE[work](start, size);
  const name = 'methodName.line';
  const opening = line(`method.startAndGo.${work}`, { start, size });
  if (start.top * end.top < 0n) {
    const lines = [
      opening,
      line('method.toZero', { sum: fact(start, work, unsigned(start)) }),
      line('method.stillToGo', { sum: fact(size, 'subtract', unsigned(start)) }),
      line('method.pastZero', { sum: fact(ZERO, work, unsigned(end)) }),
    ];
    return { name, picture: jumpsThrough([start, ZERO, end]), lines };
  }
  const jump = jumpsThrough([start, end]);
  const touchesZero = isZero(start) || isZero(end);
  const distance = fact(unsigned(start), work === 'add' ? 'subtract' : 'add', size);
  return {
    name,
    picture: touchesZero ? jump : withLandmark(jump, 'right', '0'),
    lines: [
      opening,
      line(`method.distance.${work}`, { sum: distance }),
      line(isZero(end) ? 'method.so' : 'method.belowZero', { sum: fact(start, work, size) }),
    ],
  };
}

/** `b` is positive. */
function moveMethods(a: string, work: Move, b: string): Method[] {
  const [start, size] = [valueOf(a), valueOf(b)];
  const end = OPERATE[work](start, size);
  if (start.top >= 0n && end.top >= 0n) return sizeMethods(a, work, b);

  const onLine = !`${a}${b}`.includes('|') && alongLine(start, work, size);
  // For small numbers the sign rule only invites turning 3 − 8 into 8 − 3.
  const easy = [unsigned(start), size].every((value) => isWholeUpTo(value, MOST_ON_FRAMES));
  if (onLine && (easy || isZero(start) || isZero(end))) return [onLine];

  const together = start.top <= 0n && work === 'subtract';
  const [big, small] = compare(unsigned(start), size) < 0 ? [b, a] : [a, b];
  const [inner] = sizeMethods(big, together ? 'add' : 'subtract', small);
  const verdict = (['method.belowZero', 'method.so', 'method.aboveZero'] as const)[
    compare(end, ZERO) + 1
  ];
  const bySizes = opened(
    [line(together ? 'method.sameWay' : 'method.oppositeWays')],
    signed(
      { ...inner, name: 'methodName.signRule' },
      verdict,
      a + KEY_SIGNS[work] + b,
      end.top < 0n
    )
  );
  return fitting(onLine, bySizes);
}

export function basicMethods(a: string, work: Basic, b: string): Method[] {
  const asked = a + KEY_SIGNS[work] + asTerm(b);
  const [first, second] = [valueOf(a), valueOf(b)];
  if (work === 'multiply' || work === 'divide') {
    const methods = sizeMethods(a, work, b);
    if ((first.top > 0n && second.top > 0n) || isZero(first) || isZero(second)) return methods;
    const differ = first.top * second.top < 0n;
    const rule = differ ? 'method.oneNegative' : 'method.twoNegatives';
    return methods.map((method) =>
      opened([line('method.sizesFirst')], signed(method, rule, asked, differ))
    );
  }
  if (isZero(second) && !a.includes('|')) return [byNothing(first, work)];
  if (second.top >= 0n) return moveMethods(a, work, b);
  const turned = work === 'add' ? 'subtract' : 'add';
  const sum = `${asked}=${a}${KEY_SIGNS[turned]}${sizeText(b)}`;
  const opening = [line(`method.negative.${work}`, { sum })];
  return moveMethods(a, turned, sizeText(b)).map((method) => opened(opening, method));
}

export function negateMethods(text: string): Method[] {
  const value = valueOf(text);
  const size = sizeText(text);
  return [
    {
      name: 'methodName.line',
      picture: jumpsThrough(
        [value, ZERO, unsigned(value)],
        text.includes('|') ? fractionText : exactText
      ),
      lines: [
        line('method.signMeansOpposite'),
        line('method.otherSide', { sum: `-(${text})=${size}` }),
      ],
    },
  ];
}

export function simplifyMethods(text: string): Method[] {
  const method = simplifyMethod(sizeText(text));
  if (text.endsWith('%') || method.lines.length < 2) return [];
  return [text[0] === '-' ? signed(method, 'method.signStays', text, true) : method];
}
