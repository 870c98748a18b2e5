/** Subtracting as a shopkeeper does: count up from the smaller number, then add the jumps. */
import { gapsIn, type Rational, stopsUpTo } from '@/services/numbers';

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

/** `a` is more than `b`, which is more than zero. */
export function countUp(a: Rational, b: Rational): MethodPlan {
  const route = stopsUpTo(b, a);
  const sizes = gapsIn(route);
  const several = sizes.length > 1;

  const start: MovePlan = { sentence: say('moves.adding.countUp.start', { a, b }) };
  const jumps = sizes.map((size, at): MovePlan => ({
    sentence: say('moves.adding.jumpTo.add', { size, to: route[at + 1] }),
    question: say('moves.adding.askJump'),
    fact: several ? missingSecond(route[at], 'add', size) : fact(a, 'subtract', b),
  }));
  const total: MovePlan = {
    sentence: say('moves.adding.countUp.total'),
    question: say('moves.adding.countUp.askTotal'),
    fact: totalFact(sizes),
  };

  return planMethod('moves.adding.name.countUp', [start, ...jumps, several && total], (now) =>
    numberLine({
      stops: [
        ...[b, a].map((at) => ({ at, label: now.marked(now.label(at), start) })),
        ...route.slice(1, -1).map((at, index) => ({ at, label: now.label(at, jumps[index]) })),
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
