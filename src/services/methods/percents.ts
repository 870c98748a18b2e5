/** A percentage built from easy parts, on the 100-square. */
import {
  dividedBy,
  exactText,
  floorTo,
  HUNDRED,
  minus,
  ONE,
  opposite,
  type Ratio,
  ratio,
  shareOf,
  squareOf,
  times,
  unsigned,
  valueOf,
} from '@/services/numbers';
import type { Fill, Picture } from '@/types/pictures';

import {
  fact,
  fitting,
  isSame,
  isZero,
  line,
  type Method,
  type MethodLine,
  totalFact,
  whole,
} from './method';

/** So many lots of a percentage that one division finds. */
interface EasyPart {
  readonly easy: Ratio;
  readonly lots: Ratio;
}

const percentText = (rate: Ratio): string => `${exactText(rate)}%`;
const rateOf = ({ easy, lots }: EasyPart): Ratio => times(easy, lots);
const shareAt = (rate: Ratio, amount: Ratio): Ratio => dividedBy(times(rate, amount), HUNDRED);

function easyParts(rate: Ratio): EasyPart[] {
  const quarters = [100n, 50n, 25n].map(whole).find((easy) => dividedBy(rate, easy).bottom === 1n);
  if (quarters) return [{ easy: quarters, lots: dividedBy(rate, quarters) }];
  let rest = rate;
  // Each is half of the one before. 2.5% helps only where it finishes the job.
  const halves =
    dividedBy(minus(rate, ratio(15n, 2n)), whole(10)).bottom === 1n ? [ratio(5n, 2n)] : [];
  const parts = [whole(10), whole(5), ...halves].map((easy) => {
    const part = { easy, lots: floorTo(dividedBy(rest, easy), 0) };
    rest = minus(rest, rateOf(part));
    return part;
  });
  return [...parts, { easy: ONE, lots: rest }].filter(({ lots }) => !isZero(lots));
}

function partLines(part: EasyPart, amount: Ratio, last?: EasyPart): MethodLine[] {
  const parts = dividedBy(HUNDRED, part.easy);
  const easy = percentText(part.easy);
  const finding =
    last && isSame(last.easy, times(part.easy, whole(2)))
      ? line('method.halfPercent', {
          easy,
          double: percentText(last.easy),
          sum: fact(shareAt(last.easy, amount), 'divide', whole(2)),
        })
      : line('method.easyPercent', { easy, parts, sum: fact(amount, 'divide', parts) });
  return fitting(
    isSame(parts, ONE)
      ? line('method.allOfIt', { sum: `100%*${exactText(amount)}=${exactText(amount)}` })
      : finding,
    !isSame(part.lots, ONE) &&
      line('method.lotsOfPercent', {
        percent: percentText(rateOf(part)),
        lots: part.lots,
        easy,
        sum: fact(part.lots, 'multiply', shareAt(part.easy, amount)),
      })
  );
}

/** The largest part in one fill, and whatever is added to it in the other. */
function partsPicture(rate: Ratio, first: Ratio, amount: Ratio): Picture | undefined {
  const square = squareOf(percentText(rate));
  const rates = [first, minus(rate, first)].filter((part) => !isZero(part));
  const fills: readonly Fill[] = ['first', 'second'];
  return (
    square && {
      ...square,
      portions: rates.map((part, at) => ({ share: shareOf(part, HUNDRED), fill: fills[at] })),
      legend: rates.map((part, at) => ({
        fill: fills[at],
        title: line('percent.partIs', { percent: percentText(part), part: shareAt(part, amount) }),
      })),
      captions: [line('percent.squareIs', { whole: amount })],
    }
  );
}

export function percentOfMethods(percent: string, wholeText: string): Method[] {
  const result = times(valueOf(percent), valueOf(wholeText));
  const rate = times(unsigned(valueOf(percent)), HUNDRED);
  const amount = unsigned(valueOf(wholeText));
  const parts = easyParts(rate);
  const rates = parts.map(rateOf);
  const several = parts.length > 1;
  const lines = fitting(
    several &&
      line('method.easyParts', { sum: `${percentText(rate)}=${rates.map(percentText).join('+')}` }),
    ...parts.flatMap((part, at) => partLines(part, amount, parts[at - 1])),
    several &&
      line('method.putTogether', { sum: totalFact(rates.map((part) => shareAt(part, amount))) }),
    result.top < 0n &&
      line('method.oneNegative', { sum: fact(opposite(ONE), 'multiply', unsigned(result)) })
  );
  return [{ name: 'methodName.easyParts', picture: partsPicture(rate, rates[0], amount), lines }];
}

export function hundredthsMethods(percent: string): Method[] {
  const rate = times(valueOf(percent), HUNDRED);
  const lines = [
    line('method.outOfHundred', { percent, rate }),
    line('method.byHundred', { sum: fact(rate, 'divide', HUNDRED) }),
  ];
  return [{ name: 'methodName.easyParts', picture: squareOf(percent), lines }];
}
