/** Temporary: shows a line-based method as moves, for a step that has no method of moves yet. */
import { asWorking } from '@/services/numbers';
import type { Step } from '@/types/outcome';

import { type MethodPlan, writtenWorking } from '../builders';
import { methodsFor } from './methodsFor';

export function orFromLines(step: Step, plans: MethodPlan[]): MethodPlan[] {
  if (plans.length > 0) return plans;
  const asked = asWorking(step.before.slice(step.highlightStart, step.highlightEnd), true);
  return methodsFor(step).map(({ name, result, lines }) => {
    const moves = lines.map((sentence) => ({ sentence, sum: sentence.values?.sum }));
    const draw: MethodPlan['draw'] = (now) =>
      writtenWorking([
        now.label(asked),
        ...moves.flatMap((move) => (move.sum ? now.label(move.sum, move) : [])),
      ]);
    return { name, result, moves, draw };
  });
}
