/** Chooses how to multiply two decimals that are not negative, and how to find powers and roots. */
import type { Rational, WrittenNumber } from '@/services/numbers';

import { type MethodPlan, withoutEmpty } from '../builders';
import { byMovingDigits } from './moveDigits';

export { byMovingDigits };

export const multiplyMethods = (a: Rational, b: Rational): MethodPlan[] =>
  withoutEmpty(byMovingDigits(a, 'multiply', b) ?? byMovingDigits(b, 'multiply', a));

export const powerMethods: (
  base: WrittenNumber,
  exponent: WrittenNumber
) => MethodPlan[] = () => [];

export const rootMethods: (number: WrittenNumber) => MethodPlan[] = () => [];
