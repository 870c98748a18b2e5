/** Chooses how to add or subtract two decimals that are not negative, and how to round. */
import { compare, minus, type Rational, type WrittenNumber } from '@/services/numbers';

import { isSame, isZero, type MethodPlan, smallerFirst } from '../builders';
import { countUp } from './countUp';
import { byJumps } from './jumps';

export function addMethods(a: Rational, b: Rational): MethodPlan[] {
  const [small, big] = smallerFirst(a, b);
  return isZero(small) ? [] : [byJumps(big, 'add', small)];
}

/** `a` is at least `b`. */
export function subtractMethods(a: Rational, b: Rational): MethodPlan[] {
  if (isZero(b) || isSame(a, b)) return [];
  const back = byJumps(a, 'subtract', b);
  // Counting up suits numbers that are close together.
  return compare(minus(a, b), b) < 0 ? [countUp(a, b), back] : [back];
}

export const roundMethods: (number: WrittenNumber, places: number) => MethodPlan[] = () => [];
