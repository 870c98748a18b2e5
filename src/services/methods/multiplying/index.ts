/** The methods for multiplying, powers and roots. */
import type { WrittenNumber } from '@/services/numbers';

import type { MethodPlan } from '../builders';
import { squareRoot } from './roots';

export { byMovingDigits } from './moveDigits';
export { powerMethods } from './powers';
export { multiplyMethods } from './products';

export const rootMethods = (number: WrittenNumber): MethodPlan[] => [squareRoot(number)];
