/** Adding and taking away within 20, by way of five and ten. */
import { framesOf, minus, plus, type Rational } from '@/services/numbers';

import {
  createMethod,
  fact,
  factLine,
  isWholeUpTo,
  type Method,
  type MethodLine,
  methodLine,
  whole,
} from './method';
import { MOST_ON_FRAMES } from '../methodPictures';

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
    methodLine('method.keepAside', { kept, sum: fact(rest, operator, b) }),
    factLine('method.putTogether', kept, 'add', changed),
  ];
}

function addingLines(big: Rational, small: Rational): MethodLine[] {
  const total = big.numerator + small.numerator;
  const mark = total > 10n ? TEN : FIVE;
  const values = { big, small, sum: fact(big, 'add', small) };
  if (total === 10n) return [methodLine('method.fillsFrame', values)];
  if (total <= 5n) return [factLine('method.oneRow', big, 'add', small)];
  if (big.numerator === mark.numerator) return [methodLine('method.fullAndMore', values)];
  if (big.numerator > mark.numerator) return setAside(big, mark, 'add', small);
  const gap = minus(mark, big);
  return [
    splitLine(small, gap),
    methodLine('method.fillUpTo', { mark, sum: fact(big, 'add', gap) }),
    factLine('method.addRest', mark, 'add', minus(small, gap)),
  ];
}

export function addOnFrames(big: Rational, small: Rational): Method | undefined {
  if (big.denominator !== 1n || !isWholeUpTo(plus(big, small), MOST_ON_FRAMES)) return undefined;
  const picture = framesOf([big.numerator, 'first'], [small.numerator, 'second']);
  return createMethod('methodName.frames', picture, addingLines(big, small));
}

function takingLines(a: Rational, b: Rational): MethodLine[] {
  const overTen = minus(a, TEN);
  const rest = minus(b, overTen);
  if (b.numerator >= 10n || overTen.numerator <= 0n || rest.numerator <= 0n)
    return [methodLine('method.crossOut', { a, b }), factLine('method.seeLeft', a, 'subtract', b)];
  return [
    splitLine(b, overTen),
    methodLine('method.downTo', { mark: TEN, sum: fact(a, 'subtract', overTen) }),
    factLine('method.takeRest', TEN, 'subtract', rest),
  ];
}

export function takeOnFrames(a: Rational, b: Rational): Method | undefined {
  if (b.denominator !== 1n || !isWholeUpTo(a, MOST_ON_FRAMES)) return undefined;
  const left = a.numerator - b.numerator;
  const picture =
    b.numerator >= 10n
      ? framesOf([b.numerator, 'gone'], [left, 'first'])
      : framesOf([left, 'first'], [b.numerator, 'gone']);
  return createMethod('methodName.frames', picture, takingLines(a, b));
}
