/** Adding and subtracting along a number line, one place at a time. */
import {
  compare,
  floorTo,
  gapsIn,
  lastPlace,
  OPERATE,
  placeParts,
  type Rational,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import {
  fact,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  numberLine,
  planMethod,
  say,
} from '../builders';
import { biggerFirst, firstMove, splitMove, startAt, type Sum, withFactAsNote } from './sum';

/** One jump for each part. The last one rests at a round number, if that cuts it into easy pieces. */
function routeFor({ a, operator, b }: Sum): Rational[] {
  const route = [a];
  for (const part of placeParts(b)) route.push(OPERATE[operator](route[route.length - 1], part));
  const [low, high] = route.slice(-2).sort(compare);
  const round = floorTo(high, lastPlace(b) + 1);
  const passes = compare(low, round) < 0 && compare(round, high) < 0;
  if (passes && lastPlace(a) >= lastPlace(b)) route.splice(-1, 0, round);
  return route;
}

/** Neither number is zero, and the answer is not negative. */
export function byJumps(sum: Sum): MethodPlan {
  const ordered = biggerFirst(sum);
  const { a, operator, b, textOf } = ordered;
  const parts = placeParts(b).map(textOf);
  const route = routeFor(ordered);
  const sizes = gapsIn(route);
  const sign = KEY_SIGNS[operator];
  // The jump to a round number finds its own size. Every other finds where it lands.
  const findsSize = (at: number): boolean => sizes.length > parts.length && at === parts.length - 1;

  const start =
    ordered === sum
      ? startAt(sum)
      : firstMove(sum, say('moves.adding.startBigger', { start: textOf(a) }));
  const split = parts.length > 1 && withFactAsNote(splitMove(textOf(b), parts, 0));
  const jumps = sizes.map((length, at): MovePlan => {
    const size = textOf(length);
    if (findsSize(at)) {
      return {
        sentence: say(`moves.adding.jumpTo.${operator}`, { size, to: textOf(route[at + 1]) }),
        question: say('moves.adding.askJump'),
        fact: missingSecond(route[at], operator, length, textOf),
      };
    }
    const isRest = findsSize(at - 1);
    return {
      sentence: say(`moves.adding.${isRest ? 'jumpRest' : 'jump'}.${operator}`, { size }),
      question: say('moves.adding.askLanding'),
      fact: fact(route[at], operator, length, textOf),
      note: isRest ? `${textOf(b)}=${sizes.map(textOf).join('+')}` : undefined,
    };
  });

  return planMethod(`moves.adding.name.jumps.${operator}`, [start, split, ...jumps], (now) =>
    numberLine({
      stops: [
        { at: a, label: now.marked(now.label(textOf(a)), start) },
        ...jumps.map((jump, at) => ({
          at: route[at + 1],
          label: findsSize(at) ? now.label(textOf(route[at + 1]), jump) : now.found(jump),
        })),
      ],
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...(findsSize(at) ? now.found(jump) : now.label(textOf(sizes[at]), jump)), sign },
      })),
    })
  );
}
