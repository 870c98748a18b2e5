/** Adding and taking away within 20, by way of five and ten. */
import { framesOf, minus, plus, type Rational } from '@/services/numbers';

import {
  createMethod,
  isWholeUpTo,
  type Method,
  type MethodLine,
  methodLine,
  numberSentence,
  whole,
} from './method';
import { MOST_ON_FRAMES } from './methodPictures';

const FIVE = whole(5);
const TEN = whole(10);

const splitLine = (number: Rational, first: Rational): MethodLine =>
  methodLine('method.split', { number, first, second: minus(number, first) });

/** Keeps a round part of `a` to one side, works on the rest, then joins them again. */
export function setAside(
  a: Rational,
  kept: Rational,
  operator: 'add' | 'subtract',
  b: Rational
): MethodLine[] {
  const rest = minus(a, kept);
  const changed = operator === 'add' ? plus(rest, b) : minus(rest, b);
  return [
    splitLine(a, kept),
    methodLine('method.keepAside', { kept, sum: numberSentence(rest, operator, b) }),
    methodLine('method.putTogether', { sum: numberSentence(kept, 'add', changed) }),
  ];
}

function addingLines(big: Rational, small: Rational): MethodLine[] {
  const total = big.numerator + small.numerator;
  const mark = total > 10n ? TEN : FIVE;
  if (total === 10n)
    return [
      methodLine('method.fillsFrame', { big, small, sum: numberSentence(big, 'add', small) }),
    ];
  if (total <= 5n) return [methodLine('method.oneRow', { sum: numberSentence(big, 'add', small) })];
  if (big.numerator === mark.numerator)
    return [
      methodLine('method.fullAndMore', { big, small, sum: numberSentence(big, 'add', small) }),
    ];
  if (big.numerator > mark.numerator) return setAside(big, mark, 'add', small);
  const gap = minus(mark, big);
  return [
    splitLine(small, gap),
    methodLine('method.fillUpTo', { mark, sum: numberSentence(big, 'add', gap) }),
    methodLine('method.addRest', { sum: numberSentence(mark, 'add', minus(small, gap)) }),
  ];
}

export function addOnFrames(big: Rational, small: Rational): Method | undefined {
  if (big.denominator !== 1n || !isWholeUpTo(plus(big, small), MOST_ON_FRAMES)) return undefined;
  return createMethod(
    'methodName.frames',
    framesOf([big.numerator, 'first'], [small.numerator, 'second']),
    addingLines(big, small)
  );
}

const crossingOut = (a: Rational, b: Rational): MethodLine[] => [
  methodLine('method.crossOut', { a, b }),
  methodLine('method.seeLeft', { sum: numberSentence(a, 'subtract', b) }),
];

export function takeOnFrames(a: Rational, b: Rational): Method | undefined {
  if (b.denominator !== 1n || !isWholeUpTo(a, MOST_ON_FRAMES)) return undefined;
  const left = a.numerator - b.numerator;
  const overTen = minus(a, TEN);
  if (b.numerator >= 10n) {
    const picture = framesOf([b.numerator, 'gone'], [left, 'first']);
    return createMethod('methodName.frames', picture, crossingOut(a, b));
  }
  const lines =
    overTen.numerator > 0n && left < 10n
      ? [
          splitLine(b, overTen),
          methodLine('method.downTo', { mark: TEN, sum: numberSentence(a, 'subtract', overTen) }),
          methodLine('method.takeRest', {
            sum: numberSentence(TEN, 'subtract', minus(b, overTen)),
          }),
        ]
      : crossingOut(a, b);
  return createMethod('methodName.frames', framesOf([left, 'first'], [b.numerator, 'gone']), lines);
}
