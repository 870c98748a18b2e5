/** Adding and subtracting along a number line, in chunks. */
import {
  compare,
  exactText,
  floorTo,
  gapsIn,
  jumpsThrough,
  leadingPlace,
  minus,
  OPERATE,
  placeParts,
  plus,
  type Ratio,
  stopsUpTo,
  unitOf,
  withLandmark,
} from '@/services/numbers';

import { setAside } from './frames';
import { fact, isSame, isZero, line, type Method, totalFact } from './method';

type Move = 'add' | 'subtract';

/** One jump for each place of `b`. The last one rests at a round number if it passes one. */
function routeFor(a: Ratio, work: Move, b: Ratio): Ratio[] {
  const parts = placeParts(b);
  const route = [a];
  for (const part of parts) route.push(OPERATE[work](route[route.length - 1], part));
  const [low, high] = route.slice(-2).sort(compare);
  const round = floorTo(high, leadingPlace(parts[parts.length - 1]) + 1);
  if (compare(low, round) < 0 && compare(round, high) < 0) route.splice(-1, 0, round);
  return route;
}

/** A single jump would only repeat the sum, so the lines show the one place that changes. */
function bySingleJump(a: Ratio, work: Move, b: Ratio): Method | undefined {
  const name = `methodName.jumps.${work}` as const;
  const picture = jumpsThrough([a, OPERATE[work](a, b)]);
  const place = leadingPlace(b);
  const digit = minus(floorTo(a, place), floorTo(a, place + 1));
  if (work === 'add' && isZero(digit)) {
    return {
      name,
      picture,
      lines: [line('method.emptyPlace', { a, b, place: { place }, sum: fact(a, work, b) })],
    };
  }
  const borrows = work === 'subtract' && compare(digit, b) < 0;
  const kept = minus(a, borrows ? plus(digit, unitOf(place + 1)) : digit);
  if (isZero(kept)) return undefined;
  const marked = isSame(kept, OPERATE[work](a, b))
    ? picture
    : withLandmark(picture, 'left', exactText(kept));
  return { name, picture: marked, lines: setAside(a, kept, work, b) };
}

export function byJumps(a: Ratio, work: Move, b: Ratio): Method | undefined {
  const route = routeFor(a, work, b);
  const jumps = gapsIn(route);
  if (jumps.length === 1) return bySingleJump(a, work, b);
  const lines = [
    line('method.cutIntoJumps', { a, b, sum: totalFact(jumps) }),
    ...jumps.map((jump, at) => line(`method.jump.${work}`, { sum: fact(route[at], work, jump) })),
  ];
  return { name: `methodName.jumps.${work}`, picture: jumpsThrough(route), lines };
}

export function countUp(a: Ratio, b: Ratio): Method | undefined {
  const stops = stopsUpTo(b, a);
  if (stops.length < 3) return undefined;
  return {
    name: 'methodName.countUp',
    picture: jumpsThrough(stops),
    lines: [
      line('method.jumpUpTo', { a, b }),
      line('method.addJumps', { sum: totalFact(gapsIn(stops)) }),
    ],
  };
}
