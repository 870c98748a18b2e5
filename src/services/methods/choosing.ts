/** Picks what a teacher would show for a step's very numbers. */
import { OPERATE, placesOf, valueOf } from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { Basic, Step, Work } from '@/types/working';

import type { Method } from './method';
import { hundredthsMethods, percentOfMethods } from './percents';
import { powerMethods } from './powers';
import { roundMethods, sizeCheck } from './rounding';
import { basicMethods, negateMethods, simplifyMethods } from './signs';

/** Nobody works longer numbers than this by hand. */
const LONGEST_OPERAND = 14;

const isBasic = (work: Work | null): work is Basic => work !== null && work in OPERATE;

/** Whether to offer "Show me how". It is quick, so that methods need not be built to know. */
export function offersMethod({ work, operands }: Step): boolean {
  if (work === null) return false;
  if (operands.some((text) => text.includes('~') || text.length > LONGEST_OPERAND)) return false;
  if (work === 'power') return powerMethods(operands[0], operands[1]).length > 0;
  const onSquare = work === 'percentOf' || work === 'hundredths';
  return !onSquare || operands.every((text) => placesOf(valueOf(text)) < Infinity);
}

/** "Show me how", the best first. */
export function methodsFor(step: Step): Method[] {
  if (step.work === null || !offersMethod(step)) return [];
  const [a, b] = step.operands;
  switch (step.work) {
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
      return basicMethods(a, step.work, b);
  }
}

/** "About 20 × 5, so about 100", where the numbers are awkward. */
export function sizeCheckFor({ work, operands }: Step): Phrase | undefined {
  // Rounding a fraction to a decimal would be a harder sum than the one it checks.
  return isBasic(work) && !operands.join().includes('|')
    ? sizeCheck(valueOf(operands[0]), work, valueOf(operands[1]))
    : undefined;
}
