/** Powers written out as repeated multiplying, and roots as the question they answer. */
import {
  asTerm,
  dividedBy,
  exactText,
  fractionText,
  ONE,
  parseNumber,
  piesOf,
  placesOf,
  type Rational,
  repeated,
  times,
  unsigned,
  type WrittenNumber,
} from '@/services/numbers';
import { workOut } from '@/services/sums';
import type { Picture } from '@/types/pictures';

import {
  createMethod,
  equation,
  equationLine,
  fact,
  factLine,
  isWholeUpTo,
  type Method,
  type MethodLine,
  methodLine,
} from './method';
import { amountPicture, dotsOf, gridOf, LARGEST_TABLE } from '../methodPictures';

const MOST_FACTORS = 12n;

const writtenOut = ({ plain }: WrittenNumber, count: bigint): string =>
  repeated(asTerm(plain), count).join('*');

export function squarePicture(side: Rational): Picture | undefined {
  if (side.numerator <= 0n || placesOf(side) === Infinity) return undefined;
  if (isWholeUpTo(side, LARGEST_TABLE))
    return dotsOf(Number(side.numerator), Number(side.numerator));
  return gridOf([side], [side], fact(side, 'multiply', side));
}

function repeatLines(base: WrittenNumber, count: bigint, textOf: typeof exactText): MethodLine[] {
  const power = `${asTerm(base.plain)}^${count}`;
  if (count === 1n) return [equationLine('method.powerOne', power, base.plain)];
  const product = equation(power, writtenOut(base, count));
  const lines = [methodLine('method.writeOut', { base, lots: count, sum: product })];
  for (let total = base.value; lines.length < count; total = times(total, base.value)) {
    const key = lines.length === 1 ? 'method.multiply' : 'method.multiplyAgain';
    lines.push(factLine(key, total, 'multiply', base.value, textOf));
  }
  return lines;
}

export function powerMethods(base: WrittenNumber, exponent: WrittenNumber): Method[] {
  const { numerator: count, denominator: degree } = unsigned(exponent).value;
  if (count > MOST_FACTORS || degree > MOST_FACTORS) return [];
  const name = 'methodName.writeOut';
  const textOf = base.fraction ? fractionText : exactText;
  if (count === 0n) {
    const closing = factLine('method.powerZero', base.value, 'divide', base.value, textOf);
    return [createMethod(name, undefined, [methodLine('method.powerDown', { base }), closing])];
  }

  const text = `(${base.plain})^(1/${degree})`;
  const root = degree === 1n ? base : parseNumber(workOut({ mode: 'sum', text }).result);
  if (root.approximate) return [];
  const power = repeated(root.value, count).reduce(times);
  const rooted = `${asTerm(base.plain)}^${count === 1n ? unsigned(exponent).plain : `1|${degree}`}`;
  const product = equation(writtenOut(root, degree), base.plain);
  const lines = [
    exponent.negative && methodLine('method.negativePower'),
    degree > 1n && methodLine('method.meansRoot'),
    degree > 1n && methodLine('method.findRoot', { base, lots: degree, sum: product }),
    degree > 1n && equationLine('method.so', rooted, root.plain),
    ...(degree > 1n && count === 1n ? [] : repeatLines(root, count, textOf)),
  ];
  if (exponent.negative) {
    const closing = factLine('method.oneOver', ONE, 'divide', power, textOf);
    const pies = piesOf([parseNumber(fractionText(dividedBy(ONE, power)))]);
    return [createMethod(name, pies, [...lines, closing])];
  }
  const isSquare = count === 2n || (degree === 2n && count === 1n);
  return [createMethod(name, isSquare ? squarePicture(root.value) : amountPicture(power), lines)];
}
