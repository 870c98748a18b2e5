/** Which easy percentages build another, and how each is reached from 100%. */
import {
  dividedBy,
  floorTo,
  HUNDRED,
  isWhole,
  minus,
  ONE,
  type Rational,
  rational,
  times,
} from '@/services/numbers';

import { isSame, isZero, whole } from '../builders';

const halves = (count: bigint): Rational => rational(count, 2n);

const THIRD = rational(100n, 3n);
const BY_DIVIDING = [whole(50), THIRD, whole(25), whole(10), ONE];
const BY_HALVING = [halves(25n), whole(5), halves(5n), halves(1n)];
const NEARLY_ALL = [90, 95, 99].map(whole);

const isAmong = (rates: readonly Rational[], rate: Rational): boolean =>
  rates.some((other) => isSame(other, rate));

const easyFactorOf = (rate: Rational): Rational | undefined =>
  [HUNDRED, whole(25), whole(10), THIRD].find((easy) => isWhole(dividedBy(rate, easy)));

/** It is quicker to find the rest and take that off. */
export const isNearlyAll = (rate: Rational): boolean => isAmong(NEARLY_ALL, rate);

/** They add up to the rate, which is more than zero. */
export function easyParts(rate: Rational): Rational[] {
  const hundreds = floorTo(rate, 2);
  if (isSame(hundreds, rate)) return [rate];
  if (!isZero(hundreds)) return [hundreds, ...easyParts(minus(rate, hundreds))];
  if (easyFactorOf(rate) || isAmong(BY_HALVING, rate)) return [rate];
  const tens = floorTo(rate, 1);
  const rest = minus(rate, tens);
  const ones = isSame(rest, halves(15n)) ? [whole(5), halves(5n)] : [rest];
  return isZero(tens) ? ones : [tens, ...ones];
}

export interface PercentLink {
  readonly way: 'divide' | 'halve' | 'multiply';
  readonly from: Rational;
  readonly to: Rational;
}

export function routeTo(to: Rational): PercentLink[] {
  if (isSame(to, HUNDRED)) return [];
  if (isAmong(BY_DIVIDING, to)) return [{ way: 'divide', from: HUNDRED, to }];
  const isHalf = isAmong(BY_HALVING, to);
  const from = isHalf ? times(to, whole(2)) : (easyFactorOf(to) ?? ONE);
  return [...routeTo(from), { way: isHalf ? 'halve' : 'multiply', from, to }];
}
