/** Adding and subtracting along a number line, one place at a time. */
import {
  compare,
  digitAt,
  floorTo,
  gapsIn,
  lastPlace,
  OPERATE,
  placeParts,
  placesIn,
  type Rational,
  repeated,
  times,
  unitOf,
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
  whole,
} from '../builders';
import {
  biggerFirst,
  firstMove,
  partsIn,
  splitMove,
  startAt,
  type Sum,
  unitsPhrase,
  withFactAsNote,
} from './sum';

const MOST_COUNTED = 5;
/** More jumps than this do not fit on one line as a sum. */
const MOST_LISTED = 4;
/** Longer numbers leave no room to label each stop. */
const MOST_COUNTED_DIGITS = 3;

/** How many of `b`'s units go before the next place changes. */
function roomIn({ a, operator, b }: Sum): number {
  const own = digitAt(a, lastPlace(b));
  return operator === 'add' ? 9 - own : own;
}

const isLong = ({ a }: Sum): boolean => placesIn(a).length > MOST_COUNTED_DIGITS;

/** Like 98 765 + 5 000, where a jump changes several digits in the middle of a long number. */
export const regroupsInside = (sum: Sum): boolean =>
  isLong(sum) &&
  placeParts(sum.b).some(
    (b) => lastPlace(sum.a) < lastPlace(b) && digitAt(b, lastPlace(b)) > roomIn({ ...sum, b })
  );

/** Like 87 + 30, where one jump would be the sum itself, with no ticks to count it on. */
function isCounted(sum: Sum): boolean {
  const { a, b } = sum;
  const isSeveralUnits = partsIn(b) === 1 && digitAt(b, lastPlace(b)) > 1;
  return isSeveralUnits && lastPlace(a) < lastPlace(b) && (!isLong(sum) || regroupsInside(sum));
}

/** A few tens go one at a time. Of many, the one that crosses a hundred goes alone. */
function unitsInJumps(sum: Sum): number[] {
  const count = digitAt(sum.b, lastPlace(sum.b));
  if (count <= MOST_COUNTED && !isLong(sum)) return repeated(1, count);
  const room = roomIn(sum);
  if (count <= room) return [MOST_COUNTED, count - MOST_COUNTED];
  return [room, 1, count - room - 1].filter((units) => units > 0);
}

function stopsAfter({ a, operator }: Sum, sizes: readonly Rational[]): Rational[] {
  const route = [a];
  for (const size of sizes) route.push(OPERATE[operator](route[route.length - 1], size));
  return route;
}

/** One jump for each part. The last one rests at a round number, if that cuts it into easy pieces. */
function routeByPlace(sum: Sum): Rational[] {
  const { a, b } = sum;
  const route = stopsAfter(sum, placeParts(b));
  const [low, high] = route.slice(-2).sort(compare);
  const round = floorTo(high, lastPlace(b) + 1);
  const passes = compare(low, round) < 0 && compare(round, high) < 0;
  if (passes && lastPlace(a) >= lastPlace(b)) route.splice(-1, 0, round);
  return route;
}

const routeByCounting = (sum: Sum): Rational[] =>
  stopsAfter(
    sum,
    unitsInJumps(sum).map((units) => times(whole(units), unitOf(lastPlace(sum.b))))
  );

function startOf(sum: Sum, ordered: Sum): MovePlan {
  const { a, b, textOf } = ordered;
  const start = textOf(a);
  if (isCounted(ordered)) {
    const units = unitsPhrase(digitAt(b, lastPlace(b)), lastPlace(b));
    return firstMove(sum, say('moves.adding.startCounting', { start, units }));
  }
  return ordered === sum
    ? startAt(sum)
    : firstMove(sum, say('moves.adding.startBigger', { start }));
}

/** Neither number is zero, and the answer is not negative. */
export function byJumps(sum: Sum): MethodPlan {
  const ordered = biggerFirst(sum);
  const { a, operator, b, textOf } = ordered;
  const parts = placeParts(b).map(textOf);
  const counted = isCounted(ordered);
  const route = counted ? routeByCounting(ordered) : routeByPlace(ordered);
  const sizes = gapsIn(route);
  const sign = KEY_SIGNS[operator];
  // The jump to a round number finds its own size. Every other finds where it lands.
  const findsSize = (at: number): boolean =>
    !counted && sizes.length > parts.length && at === parts.length - 1;

  const start = startOf(sum, ordered);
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
    const isRest = sizes.length > parts.length && at === sizes.length - 1;
    return {
      sentence: say(`moves.adding.${isRest ? 'jumpRest' : 'jump'}.${operator}`, { size }),
      question: say('moves.adding.askLanding'),
      fact: fact(route[at], operator, length, textOf),
      note:
        isRest && sizes.length <= MOST_LISTED
          ? `${textOf(b)}=${sizes.map(textOf).join('+')}`
          : undefined,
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
