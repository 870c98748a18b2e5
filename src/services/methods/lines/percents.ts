/** A percentage built from easy parts, on the 100-square. */
import {
  absRational,
  asTerm,
  dividedBy,
  exactText,
  floorTo,
  HUNDRED,
  isWhole,
  minus,
  ONE,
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
  equationLine,
  fact,
  factLine,
  isSame,
  isZero,
  type Method,
  type MethodLine,
  methodLine,
  totalFact,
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
  const quarters = [100n, 50n, 25n].map(whole).find((easy) => isWhole(dividedBy(rate, easy)));
  if (quarters) return [{ easy: quarters, lots: dividedBy(rate, quarters) }];
  let rest = rate;
  // Each is half of the one before. 2.5% helps only where it finishes the job.
  const finishes = isWhole(dividedBy(minus(rate, rational(15n, 2n)), whole(10)));
  const parts = withoutEmpty(whole(10), whole(5), finishes && rational(5n, 2n)).map((easy) => {
    const part = { easy, lots: floorTo(dividedBy(rest, easy), 0) };
    rest = minus(rest, rateOf(part));
    return part;
  });
  return [...parts, { easy: ONE, lots: rest }].filter(({ lots }) => !isZero(lots));
}

/** Finds an easy percentage, by halving the last one where it can. */
function findingLine(rate: Rational, amount: Rational, last?: Rational): MethodLine {
  const parts = dividedBy(HUNDRED, rate);
  const easy = percentText(rate);
  const all = exactText(amount);
  if (isSame(parts, ONE)) return equationLine('method.allOfIt', `100%*${all}`, all);
  if (last && isSame(last, times(rate, whole(2)))) {
    const sum = fact(shareAt(last, amount), 'divide', whole(2));
    return methodLine('method.halfPercent', { easy, double: percentText(last), sum });
  }
  return methodLine('method.easyPercent', { easy, parts, sum: fact(amount, 'divide', parts) });
}

function lotsLine({ easy, lots }: EasyPart, amount: Rational): MethodLine {
  const sum = fact(lots, 'multiply', shareAt(easy, amount));
  const percent = percentText(times(easy, lots));
  return methodLine('method.lotsOfPercent', { percent, lots, easy: percentText(easy), sum });
}

/** The largest part in one fill, and whatever is added to it in the other. */
function partsPicture(rate: Rational, first: Rational, amount: Rational): Picture | undefined {
  const square = squareOf(percentText(rate));
  if (!square) return undefined;
  const rates = [first, minus(rate, first)].filter((part) => !isZero(part));
  const fills: readonly Fill[] = ['first', 'second'];
  const legend = rates.map((part, at) => {
    const values = { percent: percentText(part), part: shareAt(part, amount) };
    return { fill: fills[at], title: methodLine('percent.partIs', values) };
  });
  const portions = rates.map((part, at) => ({ share: shareOf(part, HUNDRED), fill: fills[at] }));
  const captions = [methodLine('percent.squareIs', { whole: amount })];
  return { ...square, portions, legend, captions };
}

export function percentOfMethods(percent: WrittenNumber, of: WrittenNumber): Method[] {
  if (isZero(percent.value)) {
    const line = equationLine('method.noneOfIt', `0%*${asTerm(of.plain)}`, '0');
    return [createMethod('methodName.zero', squareOf('0%'), [line])];
  }
  const negative = times(percent.value, of.value).numerator < 0n;
  const rate = times(absRational(percent.value), HUNDRED);
  const amount = absRational(of.value);
  const parts = easyParts(rate);
  const rates = parts.map(rateOf);
  const shares = rates.map((part) => shareAt(part, amount));
  const several = parts.length > 1;
  const lines = [
    several &&
      equationLine('method.easyParts', percentText(rate), rates.map(percentText).join('+')),
    ...parts.flatMap((part, at) => [
      findingLine(part.easy, amount, parts[at - 1]?.easy),
      !isSame(part.lots, ONE) && lotsLine(part, amount),
    ]),
    several && methodLine('method.putTogether', { sum: totalFact(shares) }),
    negative && factLine('method.oneNegative', whole(-1), 'multiply', shareAt(rate, amount)),
  ];
  return [createMethod('methodName.easyParts', partsPicture(rate, rates[0], amount), lines)];
}

export function hundredthsMethods(percent: WrittenNumber): Method[] {
  const rate = times(percent.value, HUNDRED);
  const lines = [
    methodLine('method.outOfHundred', { percent, rate }),
    factLine('method.byHundred', rate, 'divide', HUNDRED),
  ];
  return [createMethod('methodName.easyParts', squareOf(percent.plain), lines)];
}
