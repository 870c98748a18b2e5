/** A method with fractions may reach ½ where its step shows 0.5. One more move joins the two. */
import { isPlainNumber, parseNumeral } from '@/services/numbers';
import type { Step } from '@/types/outcome';

import { equation, type MethodPlan, type MovePlan, say, wrapMethod } from '../builders';

export function endingAsStepDoes(step: Step, plan: MethodPlan): MethodPlan {
  const answer = step.after.slice(step.resultStart, step.resultEnd).replace(/[()]/g, '');
  const [wanted, reached, ...operands] = [answer, plan.result, ...step.operands].map(
    (plain) => parseNumeral(plain).fraction !== null
  );
  if (wanted === reached || !operands.includes(true) || !isPlainNumber(answer)) return plan;
  const rewrite: MovePlan = {
    sentence: say(wanted ? 'moves.fractions.asFraction' : 'moves.fractions.asDecimal'),
    question: say(wanted ? 'moves.fractions.asFraction' : 'moves.fractions.ask.decimal'),
    fact: equation(plan.result, answer),
    note: (found) => `${plan.result}=${found}`,
  };
  return wrapMethod([], plan, [rewrite]);
}
