/** Picks what a teacher would show for a step's very numbers. */
import { OPERATE, parseNumber, parseNumeral } from '@/services/numbers';
import { LANGUAGES } from '@/services/words';
import type { Method } from '@/types/moves';
import type { Step } from '@/types/outcome';
import type { Language } from '@/types/settings';

import { negateMethods, roundMethods } from './adding';
import { buildMethod, type MethodPlan } from './builders';
import { endingOf } from './dividing';
import { balanceMethods, endingAsStepDoes, hundredthsMethods, simplifyMethods } from './fractions';
import { powerMethods, rootMethods } from './multiplying';
import { basicMethods } from './signRules';
import { timeMethods } from './time';

/** Nobody works longer numbers than this by hand. */
const LONGEST_OPERAND = 14;

const isWorkedByHand = ({ operands }: Step): boolean =>
  operands.every((plain) => plain.length <= LONGEST_OPERAND && !parseNumeral(plain).approximate);

function arithmeticMethods(step: Step): MethodPlan[] {
  if (step.operation === null || !isWorkedByHand(step)) return [];
  const [a, b] = step.operands.map(parseNumber);
  switch (step.operation) {
    case 'power':
      return powerMethods(a, b);
    case 'root':
      return rootMethods(a);
    case 'percentOf':
      return basicMethods(a, 'multiply', b).map((plan) => endingAsStepDoes(step, plan));
    case 'hundredths':
      return hundredthsMethods(a);
    case 'simplify':
      return simplifyMethods(a);
    case 'negate':
      return negateMethods(a);
    case 'round':
      return roundMethods(a, Number(b.value.numerator));
    default:
      return basicMethods(a, step.operation, b, endingOf(step)).map((plan) =>
        endingAsStepDoes(step, plan)
      );
  }
}

const plansFor = (step: Step): MethodPlan[] => [
  ...balanceMethods(step),
  ...timeMethods(step),
  ...arithmeticMethods(step),
];

/** Whether to offer "Show me how". It builds no moves, and the four operations always have some. */
export function offersMethod(step: Step): boolean {
  const isBasic = step.operation !== null && step.operation in OPERATE;
  return (isBasic && isWorkedByHand(step)) || plansFor(step).length > 0;
}

/** "Show me how", the best first. It may be given straight to `map`, whose index is no language. */
export const methodsFor = (step: Step, language?: Language): Method[] =>
  plansFor(step).map((plan) =>
    buildMethod(
      language && LANGUAGES[language]?.writtenLayout === 'oneLine' ? (plan.oneLine ?? plan) : plan
    )
  );
