/** Sums that need no working: one step along, no step at all, or all the way back to zero. */
import { INVERSE, leadingPlace, ONE, OPERATE, type Rational, ZERO } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';
import type { Phrase } from '@/types/phrase';

import { isZero, type MethodPlan, numberLine, planMethod, say, whole } from '../builders';
import { lastMove, resultOf, startAt, type Sum } from './sum';

export function inOneJump(
  sum: Sum,
  sentence: Phrase,
  landmarks: readonly Rational[] = []
): MethodPlan {
  const { a, operator, b, textOf } = sum;
  const start = startAt(sum);
  const jump = lastMove(sum, { sentence, question: say('moves.adding.askLanding') });
  const end = resultOf(sum);
  return planMethod('moves.adding.name.line', [start, jump], (now) =>
    numberLine({
      stops: [
        ...landmarks.map((at) => ({ at, label: now.guide(textOf(at)) })),
        { at: a, label: now.marked(now.label(textOf(a)), start) },
        { at: end, label: now.found(jump) },
      ],
      jumps: [
        {
          ...now.item(jump),
          from: a,
          to: end,
          size: { ...now.label(textOf(b), jump), sign: KEY_SIGNS[operator] },
        },
      ],
    })
  );
}

/** `b` is 1. The numbers that lead up to `a` give the count a run-up. */
export function oneStep(sum: Sum): MethodPlan {
  const { a, operator } = sum;
  const steps = leadingPlace(a) < 4 ? [1, 2] : [1];
  const runUp = steps.map((step) => OPERATE[INVERSE[operator]](a, whole(step)));
  return inOneJump(sum, say(`moves.adding.oneStep.${operator}`), runUp);
}

/** Zero is added or taken away. */
export function withZero(sum: Sum): MethodPlan {
  const amount = isZero(sum.b) ? sum.a : sum.b;
  const landmark = isZero(amount) ? ONE : ZERO;
  const start = startAt(sum, amount);
  const stay = lastMove(sum, {
    sentence: say(`moves.adding.zero.${sum.operator}`),
    question: say('moves.adding.zero.ask'),
  });
  return planMethod('moves.adding.name.line', [start, stay], (now) =>
    numberLine({
      stops: [
        { at: landmark, label: now.guide(sum.textOf(landmark)) },
        { at: amount, label: now.marked(now.label(sum.textOf(amount)), start, stay) },
      ],
      jumps: [],
    })
  );
}
