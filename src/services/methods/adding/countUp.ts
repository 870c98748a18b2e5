/** Subtracting as a shopkeeper does: count up from the smaller number, then add the jumps. */
import { compare, gapsIn, stopsUpTo, ZERO } from '@/services/numbers';

import {
  fact,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  numberLine,
  planMethod,
  say,
  totalFact,
} from '../builders';
import type { Sum } from './sum';

/** More jumps than this are easier to add with the biggest first. */
const MOST_ADDED_IN_TURN = 3;

/** `a` is more than zero, and more than `b`. From below zero, it rests at zero. */
export function countUp({ a, b, textOf }: Sum): MethodPlan {
  const route = b.numerator < 0n ? [b, ZERO, a] : stopsUpTo(b, a);
  const sizes = gapsIn(route);
  const several = sizes.length > 1;
  const inTurn = sizes.length <= MOST_ADDED_IN_TURN;

  const start: MovePlan = {
    sentence: say('moves.adding.countUp.start', { a: textOf(a), b: textOf(b) }),
  };
  const jumps = sizes.map((size, at): MovePlan => ({
    sentence: say('moves.adding.jumpTo.add', { size: textOf(size), to: textOf(route[at + 1]) }),
    question: say('moves.adding.askJump'),
    fact: several ? missingSecond(route[at], 'add', size, textOf) : fact(a, 'subtract', b, textOf),
  }));
  const total: MovePlan = {
    sentence: say(`moves.adding.countUp.${inTurn ? 'total' : 'biggestFirst'}`),
    question: say('moves.adding.countUp.askTotal'),
    fact: totalFact(inTurn ? sizes : [...sizes].sort(compare).reverse(), textOf),
  };

  return planMethod('moves.adding.name.countUp', [start, ...jumps, several && total], (now) =>
    numberLine({
      stops: [
        ...[b, a].map((at) => ({ at, label: now.marked(now.label(textOf(at)), start) })),
        ...route
          .slice(1, -1)
          .map((at, index) => ({ at, label: now.label(textOf(at), jumps[index]) })),
      ],
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...now.marked(now.found(jump), total), sign: '+' },
      })),
      total: several ? now.found(total) : undefined,
    })
  );
}
