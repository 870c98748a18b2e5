/** Adding and subtracting along a number line, one place at a time. */
import {
  compare,
  exactText,
  floorTo,
  gapsIn,
  leadingPlace,
  OPERATE,
  placeParts,
  type Rational,
} from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import {
  type AdditiveOperator,
  fact,
  finding,
  type MethodPlan,
  missingSecond,
  type MovePlan,
  numberLine,
  planMethod,
  say,
} from '../builders';

/** One jump for each part. The last one rests at a round number if it passes one. */
function routeFor(a: Rational, operator: AdditiveOperator, parts: readonly Rational[]): Rational[] {
  const route = [a];
  for (const part of parts) route.push(OPERATE[operator](route[route.length - 1], part));
  const [low, high] = route.slice(-2).sort(compare);
  const round = floorTo(high, leadingPlace(parts[parts.length - 1]) + 1);
  if (compare(low, round) < 0 && compare(round, high) < 0) route.splice(-1, 0, round);
  return route;
}

const splitText = (number: Rational, parts: readonly string[]): string =>
  `${exactText(number)}=${parts.join('+')}`;

function splitByPlace(number: Rational, parts: readonly Rational[]): MovePlan {
  const [first, ...rest] = parts.map(exactText);
  const write = (found: string): string => splitText(number, [found, ...rest]);
  return {
    sentence:
      rest.length === 1
        ? say('moves.adding.split', { number, first, second: rest[0] })
        : say('moves.adding.splitByPlace', { number }),
    question: say('moves.adding.askPart', { number }),
    fact: finding(first, write),
    note: write,
  };
}

/** `b` is more than zero, and the answer is not negative. */
export function byJumps(a: Rational, operator: AdditiveOperator, b: Rational): MethodPlan {
  const parts = placeParts(b);
  const route = routeFor(a, operator, parts);
  const sizes = gapsIn(route);
  const sign = KEY_SIGNS[operator];
  // The jump to a round number finds its own size. Every other finds where it lands.
  const findsSize = (at: number): boolean => sizes.length > parts.length && at === parts.length - 1;

  const start: MovePlan = {
    sentence: say('moves.adding.startAt', { start: a }),
    note: exactText(a) + sign + exactText(b),
  };
  const jumps = sizes.map((size, at): MovePlan => {
    if (findsSize(at)) {
      return {
        sentence: say(`moves.adding.jumpTo.${operator}`, { size, to: route[at + 1] }),
        question: say('moves.adding.askJump'),
        fact: missingSecond(route[at], operator, size),
      };
    }
    const isRest = findsSize(at - 1);
    return {
      sentence: say(`moves.adding.${isRest ? 'jumpRest' : 'jump'}.${operator}`, { size }),
      question: say('moves.adding.askLanding'),
      fact: fact(route[at], operator, size),
      note: isRest ? splitText(b, sizes.map(exactText)) : undefined,
    };
  });

  const moves = [start, parts.length > 1 && splitByPlace(b, parts), ...jumps];
  return planMethod(`moves.adding.name.jumps.${operator}`, moves, (now) =>
    numberLine({
      stops: [
        { at: a, label: now.marked(now.label(a), start) },
        ...jumps.map((jump, at) => ({
          at: route[at + 1],
          label: findsSize(at) ? now.label(route[at + 1], jump) : now.found(jump),
        })),
      ],
      jumps: jumps.map((jump, at) => ({
        ...now.item(jump),
        from: route[at],
        to: route[at + 1],
        size: { ...(findsSize(at) ? now.found(jump) : now.label(sizes[at], jump)), sign },
      })),
    })
  );
}
