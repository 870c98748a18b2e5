/** A percentage built from easy parts, on the 100-square. */
import {
  absRational,
  dividedBy,
  exactText,
  floorTo,
  HUNDRED,
  minus,
  ONE,
  opposite,
  type Rational,
  rational,
  shareOf,
  squareOf,
  times,
  type WrittenNumber,
} from '@/services/numbers';
import type { Fill, Picture } from '@/types/pictures';

import {
  createMethod,
  equation,
  isSame,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  numberSentence,
  totalSentence,
  whole,
  withoutEmpty,
} from './method';

/** So many lots of a percentage that one division finds. */
interface EasyPart {
  readonly easy: Rational;
  readonly lots: Rational;
}

const percentText = (rate: Rational): string => `${exactText(rate)}%`;
const rateOf = ({ easy, lots }: EasyPart): Rational => times(easy, lots);
const shareAt = (rate: Rational, amount: Rational): Rational =>
  dividedBy(times(rate, amount), HUNDRED);

function easyParts(rate: Rational): EasyPart[] {
  const quarters = [100n, 50n, 25n]
    .map(whole)
    .find((easy) => dividedBy(rate, easy).denominator === 1n);
  if (quarters) return [{ easy: quarters, lots: dividedBy(rate, quarters) }];
  let rest = rate;
  // Each is half of the one before. 2.5% helps only where it finishes the job.
  const halves =
    dividedBy(minus(rate, rational(15n, 2n)), whole(10)).denominator === 1n
      ? [rational(5n, 2n)]
      : [];
  const parts = [whole(10), whole(5), ...halves].map((easy) => {
    const part = { easy, lots: floorTo(dividedBy(rest, easy), 0) };
    rest = minus(rest, rateOf(part));
    return part;
  });
  return [...parts, { easy: ONE, lots: rest }].filter(({ lots }) => !isZero(lots));
}

function partLines(part: EasyPart, amount: Rational, last?: EasyPart): MethodLine[] {
  const parts = dividedBy(HUNDRED, part.easy);
  const easy = percentText(part.easy);
  const finding =
    last && isSame(last.easy, times(part.easy, whole(2)))
      ? methodLine('method.halfPercent', {
          easy,
          double: percentText(last.easy),
          sum: numberSentence(shareAt(last.easy, amount), 'divide', whole(2)),
        })
      : methodLine('method.easyPercent', {
          easy,
          parts,
          sum: numberSentence(amount, 'divide', parts),
        });
  const all = equation(`100%*${exactText(amount)}`, exactText(amount));
  return withoutEmpty(
    isSame(parts, ONE) ? methodLine('method.allOfIt', { sum: all }) : finding,
    !isSame(part.lots, ONE) &&
      methodLine('method.lotsOfPercent', {
        percent: percentText(rateOf(part)),
        lots: part.lots,
        easy,
        sum: numberSentence(part.lots, 'multiply', shareAt(part.easy, amount)),
      })
  );
}

/** The largest part in one fill, and whatever is added to it in the other. */
function partsPicture(rate: Rational, first: Rational, amount: Rational): Picture | undefined {
  const square = squareOf(percentText(rate));
  const rates = [first, minus(rate, first)].filter((part) => !isZero(part));
  const fills: readonly Fill[] = ['first', 'second'];
  return (
    square && {
      ...square,
      portions: rates.map((part, at) => ({ share: shareOf(part, HUNDRED), fill: fills[at] })),
      legend: rates.map((part, at) => ({
        fill: fills[at],
        title: methodLine('percent.partIs', {
          percent: percentText(part),
          part: shareAt(part, amount),
        }),
      })),
      captions: [methodLine('percent.squareIs', { whole: amount })],
    }
  );
}

export function percentOfMethods(percent: WrittenNumber, of: WrittenNumber): Method[] {
  const result = times(percent.value, of.value);
  const rate = times(absRational(percent.value), HUNDRED);
  const amount = absRational(of.value);
  const parts = easyParts(rate);
  const rates = parts.map(rateOf);
  const several = parts.length > 1;
  const lines = withoutEmpty(
    several &&
      methodLine('method.easyParts', {
        sum: equation(percentText(rate), rates.map(percentText).join('+')),
      }),
    ...parts.flatMap((part, at) => partLines(part, amount, parts[at - 1])),
    several &&
      methodLine('method.putTogether', {
        sum: totalSentence(rates.map((part) => shareAt(part, amount))),
      }),
    result.numerator < 0n &&
      methodLine('method.oneNegative', {
        sum: numberSentence(opposite(ONE), 'multiply', absRational(result)),
      })
  );
  return [createMethod('methodName.easyParts', partsPicture(rate, rates[0], amount), lines)];
}

export function hundredthsMethods(percent: WrittenNumber): Method[] {
  const rate = times(percent.value, HUNDRED);
  const lines = [
    methodLine('method.outOfHundred', { percent, rate }),
    methodLine('method.byHundred', { sum: numberSentence(rate, 'divide', HUNDRED) }),
  ];
  return [createMethod('methodName.easyParts', squareOf(percent.plain), lines)];
}
