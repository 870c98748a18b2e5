/** Powers written out as repeated multiplying, and roots as the question they answer. */
import {
  asTerm,
  dividedBy,
  exactText,
  fractionText,
  ONE,
  piesOf,
  type Ratio,
  repeated,
  times,
  unsigned,
  valueOf,
} from '@/services/numbers';
import { workSum } from '@/services/sums';
import type { Picture } from '@/types/pictures';

import { amountPicture, dotsOf, gridOf, LARGEST_TABLE } from './amounts';
import { fact, fitting, isWholeUpTo, line, type Method, type MethodLine } from './method';

const MOST_FACTORS = 12n;

const writtenOut = (text: string, count: bigint): string => repeated(asTerm(text), count).join('*');

function squarePicture(side: Ratio): Picture | undefined {
  if (side.top <= 0n || exactText(side).includes('|')) return undefined;
  if (isWholeUpTo(side, LARGEST_TABLE)) return dotsOf(Number(side.top), Number(side.top));
  return gridOf([side], [side], fact(side, 'multiply', side));
}

function repeatLines(base: string, count: bigint, textOf: (value: Ratio) => string): MethodLine[] {
  const power = `${asTerm(base)}^${count}`;
  if (count === 1n) return [line('method.powerOne', { sum: `${power}=${base}` })];
  const lines = [
    line('method.writeOut', {
      base,
      lots: String(count),
      sum: `${power}=${writtenOut(base, count)}`,
    }),
  ];
  for (let total = valueOf(base); lines.length < count; total = times(total, valueOf(base))) {
    const sum = fact(total, 'multiply', valueOf(base), textOf);
    lines.push(line(lines.length === 1 ? 'method.multiply' : 'method.multiplyAgain', { sum }));
  }
  return lines;
}

export function powerMethods(base: string, exponent: string): Method[] {
  const { top: count, bottom: degree } = unsigned(valueOf(exponent));
  if (count > MOST_FACTORS || degree > MOST_FACTORS) return [];
  const name = 'methodName.writeOut';
  const textOf = base.includes('|') ? fractionText : exactText;
  if (count === 0n) {
    const sum = fact(valueOf(base), 'divide', valueOf(base), textOf);
    return [
      { name, lines: [line('method.powerDown', { base }), line('method.powerZero', { sum })] },
    ];
  }

  const root =
    degree === 1n ? base : workSum({ mode: 'sum', text: `(${base})^(1/${degree})` }).result;
  if (root.includes('~')) return [];
  const power = repeated(valueOf(root), count).reduce(times);
  const lines = fitting(
    exponent[0] === '-' && line('method.negativePower'),
    degree > 1n && line('method.meansRoot'),
    degree > 1n &&
      line('method.findRoot', {
        base,
        lots: String(degree),
        sum: `${writtenOut(root, degree)}=${base}`,
      }),
    degree > 1n &&
      line('method.so', {
        sum: `${asTerm(base)}^${count === 1n ? exponent.replace('-', '') : `1|${degree}`}=${root}`,
      }),
    ...(degree > 1n && count === 1n ? [] : repeatLines(root, count, textOf)),
    exponent[0] === '-' && line('method.oneOver', { sum: fact(ONE, 'divide', power, textOf) })
  );
  const isSquare = count === 2n || (degree === 2n && count === 1n);
  const picture = isSquare ? squarePicture(valueOf(root)) : amountPicture(power);
  return [
    {
      name,
      picture: exponent[0] === '-' ? piesOf([fractionText(dividedBy(ONE, power))]) : picture,
      lines,
    },
  ];
}
