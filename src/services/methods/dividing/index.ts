/** Chooses how to divide two decimals that are not negative. */
import type { Rational } from '@/services/numbers';

import type { MethodPlan } from '../builders';

export { roughEstimateFor } from '../lines/rounding';

export const divideMethods: (a: Rational, b: Rational) => MethodPlan[] = () => [];
