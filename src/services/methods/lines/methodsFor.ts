/** Picks what a teacher would show for a step's very numbers. */
import { parseNumber, placesOf } from '@/services/numbers';
import type { Step } from '@/types/outcome';

import type { Method } from './method';
import { hundredthsMethods, percentOfMethods } from './percents';
import { powerMethods } from './powers';
import { rootMethods } from './roots';
import { roundMethods } from './rounding';
import { basicMethods, negateMethods, simplifyMethods } from './signs';

/** Nobody works longer numbers than this by hand. */
const LONGEST_OPERAND = 14;

/** Whether to offer "Show me how". It is quick, so that methods need not be built to know. */
export function offersMethod({ operation, operands }: Step): boolean {
  if (operation === null) return false;
  const numbers = operands.map(parseNumber);
  if (numbers.some(({ approximate, plain }) => approximate || plain.length > LONGEST_OPERAND))
    return false;
  if (operation === 'power') return powerMethods(numbers[0], numbers[1]).length > 0;
  if (operation === 'simplify') return simplifyMethods(numbers[0]).length > 0;
  const onSquare = operation === 'percentOf' || operation === 'hundredths';
  return !onSquare || numbers.every(({ value }) => placesOf(value) < Infinity);
}

/** "Show me how", the best first. */
export function methodsFor(step: Step): Method[] {
  if (step.operation === null || !offersMethod(step)) return [];
  const [a, b] = step.operands.map(parseNumber);
  switch (step.operation) {
    case 'power':
      return powerMethods(a, b);
    case 'root':
      return rootMethods(a);
    case 'percentOf':
      return percentOfMethods(a, b);
    case 'hundredths':
      return hundredthsMethods(a);
    case 'negate':
      return negateMethods(a);
    case 'simplify':
      return simplifyMethods(a);
    case 'round':
      return roundMethods(a, Number(b.value.numerator));
    default:
      return basicMethods(a, step.operation, b);
  }
}
