/** Powers written out as repeated multiplying, and roots as the question they answer. */
import {
  absRational,
  asTerm,
  dividedBy,
  exactText,
  fractionText,
  ONE,
  parseRational,
  piesOf,
  type Rational,
  repeated,
  times,
} from '@/services/numbers';
import { workOut } from '@/services/sums';
import type { Picture } from '@/types/pictures';

import {
  isWholeUpTo,
  type Method,
  methodLine,
  type MethodLine,
  numberSentence,
  withoutEmpty,
} from './method';
import { amountPicture, dotsOf, gridOf, LARGEST_TABLE } from './methodPictures';

const MOST_FACTORS = 12n;

const writtenOut = (text: string, count: bigint): string => repeated(asTerm(text), count).join('*');

function squarePicture(side: Rational): Picture | undefined {
  if (side.numerator <= 0n || exactText(side).includes('|')) return undefined;
  if (isWholeUpTo(side, LARGEST_TABLE))
    return dotsOf(Number(side.numerator), Number(side.numerator));
  return gridOf([side], [side], numberSentence(side, 'multiply', side));
}

function repeatLines(
  base: string,
  count: bigint,
  textOf: (value: Rational) => string
): MethodLine[] {
  const power = `${asTerm(base)}^${count}`;
  if (count === 1n) return [methodLine('method.powerOne', { sum: `${power}=${base}` })];
  const lines = [
    methodLine('method.writeOut', {
      base,
      lots: String(count),
      sum: `${power}=${writtenOut(base, count)}`,
    }),
  ];
  for (
    let total = parseRational(base);
    lines.length < count;
    total = times(total, parseRational(base))
  ) {
    const sum = numberSentence(total, 'multiply', parseRational(base), textOf);
    lines.push(
      methodLine(lines.length === 1 ? 'method.multiply' : 'method.multiplyAgain', { sum })
    );
  }
  return lines;
}

export function powerMethods(base: string, exponent: string): Method[] {
  const { numerator: count, denominator: degree } = absRational(parseRational(exponent));
  if (count > MOST_FACTORS || degree > MOST_FACTORS) return [];
  const name = 'methodName.writeOut';
  const textOf = base.includes('|') ? fractionText : exactText;
  if (count === 0n) {
    const sum = numberSentence(parseRational(base), 'divide', parseRational(base), textOf);
    return [
      {
        name,
        lines: [methodLine('method.powerDown', { base }), methodLine('method.powerZero', { sum })],
      },
    ];
  }

  const root =
    degree === 1n ? base : workOut({ mode: 'sum', text: `(${base})^(1/${degree})` }).result;
  if (root.includes('~')) return [];
  const power = repeated(parseRational(root), count).reduce(times);
  const lines = withoutEmpty(
    exponent[0] === '-' && methodLine('method.negativePower'),
    degree > 1n && methodLine('method.meansRoot'),
    degree > 1n &&
      methodLine('method.findRoot', {
        base,
        lots: String(degree),
        sum: `${writtenOut(root, degree)}=${base}`,
      }),
    degree > 1n &&
      methodLine('method.so', {
        sum: `${asTerm(base)}^${count === 1n ? exponent.replace('-', '') : `1|${degree}`}=${root}`,
      }),
    ...(degree > 1n && count === 1n ? [] : repeatLines(root, count, textOf)),
    exponent[0] === '-' &&
      methodLine('method.oneOver', { sum: numberSentence(ONE, 'divide', power, textOf) })
  );
  const isSquare = count === 2n || (degree === 2n && count === 1n);
  const picture = isSquare ? squarePicture(parseRational(root)) : amountPicture(power);
  return [
    {
      name,
      picture: exponent[0] === '-' ? piesOf([fractionText(dividedBy(ONE, power))]) : picture,
      lines,
    },
  ];
}
