/** Chooses how to multiply two decimals that are not negative, and how to find powers and roots. */
import type { Rational, WrittenNumber } from '@/services/numbers';

import type { MethodPlan } from '../builders';

export const multiplyMethods: (a: Rational, b: Rational) => MethodPlan[] = () => [];

export const powerMethods: (
  base: WrittenNumber,
  exponent: WrittenNumber
) => MethodPlan[] = () => [];

export const rootMethods: (number: WrittenNumber) => MethodPlan[] = () => [];
