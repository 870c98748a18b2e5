/** Adding and taking away within 20, by way of five and ten. */
import { framesOf, minus, plus, type Ratio } from '@/services/numbers';

import { MOST_ON_FRAMES } from './amounts';
import { fact, isWholeUpTo, line, type Method, type MethodLine, whole } from './method';

const FIVE = whole(5);
const TEN = whole(10);

const splitLine = (number: Ratio, first: Ratio): MethodLine =>
  line('method.split', { number, first, second: minus(number, first) });

/** Keeps a round part of `a` to one side, works on the rest, then joins them again. */
export function setAside(a: Ratio, kept: Ratio, work: 'add' | 'subtract', b: Ratio): MethodLine[] {
  const rest = minus(a, kept);
  const changed = work === 'add' ? plus(rest, b) : minus(rest, b);
  return [
    splitLine(a, kept),
    line('method.keepAside', { kept, sum: fact(rest, work, b) }),
    line('method.putTogether', { sum: fact(kept, 'add', changed) }),
  ];
}

function addingLines(big: Ratio, small: Ratio): MethodLine[] {
  const total = big.top + small.top;
  const mark = total > 10n ? TEN : FIVE;
  if (total === 10n)
    return [line('method.fillsFrame', { big, small, sum: fact(big, 'add', small) })];
  if (total <= 5n) return [line('method.oneRow', { sum: fact(big, 'add', small) })];
  if (big.top === mark.top)
    return [line('method.fullAndMore', { big, small, sum: fact(big, 'add', small) })];
  if (big.top > mark.top) return setAside(big, mark, 'add', small);
  const gap = minus(mark, big);
  return [
    splitLine(small, gap),
    line('method.fillUpTo', { mark, sum: fact(big, 'add', gap) }),
    line('method.addRest', { sum: fact(mark, 'add', minus(small, gap)) }),
  ];
}

export function addOnFrames(big: Ratio, small: Ratio): Method | undefined {
  if (big.bottom !== 1n || !isWholeUpTo(plus(big, small), MOST_ON_FRAMES)) return undefined;
  return {
    name: 'methodName.frames',
    picture: framesOf([big.top, 'first'], [small.top, 'second']),
    lines: addingLines(big, small),
  };
}

const crossingOut = (a: Ratio, b: Ratio): MethodLine[] => [
  line('method.crossOut', { a, b }),
  line('method.seeLeft', { sum: fact(a, 'subtract', b) }),
];

export function takeOnFrames(a: Ratio, b: Ratio): Method | undefined {
  if (b.bottom !== 1n || !isWholeUpTo(a, MOST_ON_FRAMES)) return undefined;
  const left = a.top - b.top;
  const overTen = minus(a, TEN);
  if (b.top >= 10n) {
    const picture = framesOf([b.top, 'gone'], [left, 'first']);
    return { name: 'methodName.frames', picture, lines: crossingOut(a, b) };
  }
  const lines =
    overTen.top > 0n && left < 10n
      ? [
          splitLine(b, overTen),
          line('method.downTo', { mark: TEN, sum: fact(a, 'subtract', overTen) }),
          line('method.takeRest', { sum: fact(TEN, 'subtract', minus(b, overTen)) }),
        ]
      : crossingOut(a, b);
  return { name: 'methodName.frames', picture: framesOf([left, 'first'], [b.top, 'gone']), lines };
}
