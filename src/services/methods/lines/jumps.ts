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
  type Rational,
  stopsUpTo,
  unitOf,
} from '@/services/numbers';

import { setAside } from './frames';
import {
  type AdditiveOperator,
  createMethod,
  fact,
  factLine,
  isSame,
  isZero,
  type Method,
  methodLine,
  totalFact,
} from './method';

/** One jump for each place of `b`. The last one rests at a round number if it passes one. */
function routeFor(a: Rational, operator: AdditiveOperator, b: Rational): Rational[] {
  const parts = placeParts(b);
  const route = [a];
  for (const part of parts) route.push(OPERATE[operator](route[route.length - 1], part));
  const [low, high] = route.slice(-2).sort(compare);
  const round = floorTo(high, leadingPlace(parts[parts.length - 1]) + 1);
  if (compare(low, round) < 0 && compare(round, high) < 0) route.splice(-1, 0, round);
  return route;
}

/** A single jump would only repeat the sum, so the lines show the one place that changes. */
function bySingleJump(a: Rational, operator: AdditiveOperator, b: Rational): Method | undefined {
  const name = `methodName.jumps.${operator}` as const;
  const end = OPERATE[operator](a, b);
  const picture = jumpsThrough([a, end]);
  const place = leadingPlace(b);
  const digit = minus(floorTo(a, place), floorTo(a, place + 1));
  if (operator === 'add' && isZero(digit)) {
    const values = { a, b, place: { place }, sum: fact(a, operator, b) };
    return createMethod(name, picture, [methodLine('method.emptyPlace', values)]);
  }
  const borrows = operator === 'subtract' && compare(digit, b) < 0;
  const kept = minus(a, borrows ? plus(digit, unitOf(place + 1)) : digit);
  if (isZero(kept)) return undefined;
  const marked = isSame(kept, end) ? picture : jumpsThrough([a, end], exactText, kept);
  return createMethod(name, marked, setAside(a, kept, operator, b));
}

export function byJumps(a: Rational, operator: AdditiveOperator, b: Rational): Method | undefined {
  const route = routeFor(a, operator, b);
  const jumps = gapsIn(route);
  if (jumps.length === 1) return bySingleJump(a, operator, b);
  return createMethod(`methodName.jumps.${operator}`, jumpsThrough(route), [
    methodLine('method.cutIntoJumps', { a, b, sum: totalFact(jumps) }),
    ...jumps.map((jump, at) => factLine(`method.jump.${operator}`, route[at], operator, jump)),
  ]);
}

export function countUp(a: Rational, b: Rational): Method | undefined {
  const stops = stopsUpTo(b, a);
  if (stops.length < 3) return undefined;
  return createMethod('methodName.countUp', jumpsThrough(stops), [
    methodLine('method.jumpUpTo', { a, b }),
    methodLine('method.addJumps', { sum: totalFact(gapsIn(stops)) }),
  ]);
}
