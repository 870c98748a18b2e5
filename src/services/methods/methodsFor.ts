/** Picks what a teacher would show for a step's very numbers. */
import { OPERATE, parseRational, placesOf } from '@/services/numbers';
import type { BasicOperator, Step, StepOperation } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import type { Method } from './method';
import { hundredthsMethods, percentOfMethods } from './percents';
import { powerMethods } from './powers';
import { roughEstimate, roundMethods } from './rounding';
import { basicMethods, negateMethods, simplifyMethods } from './signs';

/** Nobody works longer numbers than this by hand. */
const LONGEST_OPERAND = 14;

const isBasic = (work: StepOperation | null): work is BasicOperator =>
  work !== null && work in OPERATE;

/** Whether to offer "Show me how". It is quick, so that methods need not be built to know. */
export function offersMethod({ operation, operands }: Step): boolean {
  if (operation === null) return false;
  if (operands.some((text) => text.includes('~') || text.length > LONGEST_OPERAND)) return false;
  if (operation === 'power') return powerMethods(operands[0], operands[1]).length > 0;
  const onSquare = operation === 'percentOf' || operation === 'hundredths';
  return !onSquare || operands.every((text) => placesOf(parseRational(text)) < Infinity);
}

/** "Show me how", the best first. */
export function methodsFor(step: Step): Method[] {
  if (step.operation === null || !offersMethod(step)) return [];
  const [a, b] = step.operands;
  switch (step.operation) {
    case 'power':
      return powerMethods(a, b);
    case 'percentOf':
      return percentOfMethods(a, b);
    case 'hundredths':
      return hundredthsMethods(a);
    case 'negate':
      return negateMethods(a);
    case 'simplify':
      return simplifyMethods(a);
    case 'round':
      return roundMethods(a, b);
    default:
      return basicMethods(a, step.operation, b);
  }
}

/** "About 20 × 5, so about 100", where the numbers are awkward. */
export function roughEstimateFor({ operation, operands }: Step): Phrase | undefined {
  // Rounding a fraction to a decimal would be a harder sum than the one it checks.
  return isBasic(operation) && !operands.join().includes('|')
    ? roughEstimate(parseRational(operands[0]), operation, parseRational(operands[1]))
    : undefined;
}
