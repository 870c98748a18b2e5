/** Chooses the methods for fractions and percentages, and for steps of an equation or of time. */
import type { WrittenNumber } from '@/services/numbers';
import type { BasicOperator, Step } from '@/types/outcome';

import type { MethodPlan } from '../builders';

/** Neither number is negative. Decimals come here too, since 4.5 ÷ 0.5 is best seen as halves. */
export const fractionMethods: (
  a: WrittenNumber,
  operator: BasicOperator,
  b: WrittenNumber
) => MethodPlan[] = () => [];

export const simplifyMethods: (number: WrittenNumber) => MethodPlan[] = () => [];

export const percentOfMethods: (
  percent: WrittenNumber,
  of: WrittenNumber
) => MethodPlan[] = () => [];

export const hundredthsMethods: (percent: WrittenNumber) => MethodPlan[] = () => [];

export const balanceMethods: (step: Step) => MethodPlan[] = () => [];
