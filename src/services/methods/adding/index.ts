/** Chooses how to add or subtract two decimals that are not negative. */
import {
  compare,
  exactText,
  gapsIn,
  isWhole,
  ONE,
  type Rational,
  stopsUpTo,
} from '@/services/numbers';

import { isSame, isWholeUpTo, isZero, type MethodPlan, say, withoutEmpty } from '../builders';
import { inColumns } from './columns';
import { countUp } from './countUp';
import { byDoubling, byHalving } from './doubles';
import { inOneJump, oneStep, withZero } from './easySums';
import { FRAME } from './framePicture';
import { byJumps, regroupsInside } from './jumps';
import { roundFirst } from './roundFirst';
import { biggerFirst, partsIn, resultOf, type Sum } from './sum';
import { addOnFrames, countsIn, takeOnFrames } from './tenFrames';
import { inUnits } from './units';

export { belowZeroOnLine, lotsBelowZero, negateMethods } from './belowZero';
export { countUp } from './countUp';
export { roundMethods } from './rounding';

export const MOST_ON_FRAMES = 2 * FRAME;
/** More than these crowd a line. */
const MOST_PARTS = 3;
const MOST_JUMPS = 5;

/** A way to work in the head. One that is not easy for these numbers comes after the columns. */
interface MentalMethod {
  readonly plan?: MethodPlan | false;
  readonly easy: boolean;
}

/** The easy method with the fewest moves, then the columns, then one more. */
function bestFirst(sum: Sum, mental: readonly MentalMethod[]): MethodPlan[] {
  const plans = (easy: boolean): MethodPlan[] =>
    withoutEmpty(...mental.map((method) => method.easy === easy && method.plan));
  const [best, ...others] = plans(true).sort((a, b) => a.moves.length - b.moves.length);
  const [another] = [...others, ...plans(false)];
  return withoutEmpty(best, inColumns(sum), another);
}

function jumping(sum: Sum): MentalMethod {
  const { a, b } = biggerFirst(sum);
  const parts = partsIn(b);
  const isShort = parts === 1 || (parts === 2 && isWhole(a) && isWhole(b));
  return {
    plan: parts <= MOST_PARTS && byJumps(sum),
    easy: isShort && !regroupsInside(biggerFirst(sum)),
  };
}

/** Easy where the jumps add up easily, as they do for the change from a round amount. */
function countingUp(sum: Sum): MentalMethod {
  const jumps = gapsIn(stopsUpTo(sum.b, sum.a));
  const parts = jumps.reduce((all, jump) => all + partsIn(jump), 0);
  return {
    plan: jumps.length <= MOST_JUMPS && countUp(sum),
    easy: parts <= MOST_PARTS + Number(partsIn(sum.a) === 1 && !isWhole(sum.b)),
  };
}

const isOneStep = ({ a, b }: Sum): boolean => isSame(b, ONE) && isWhole(a) && a.numerator > FRAME;

function addWithinFrames(sum: Sum): MethodPlan[] {
  const [big, small] = countsIn(biggerFirst(sum));
  const isDouble = big === small ? small > 1 : big - small === 1 && big + small > FRAME;
  return withoutEmpty(isDouble && big < FRAME && byDoubling(sum), addOnFrames(sum), byJumps(sum));
}

export function addMethods(
  a: Rational,
  b: Rational,
  textOf: Sum['textOf'] = exactText
): MethodPlan[] {
  const sum: Sum = { a, operator: 'add', b, textOf };
  if (isZero(a) || isZero(b)) return [withZero(sum)];
  if (isOneStep(biggerFirst(sum))) return [oneStep(biggerFirst(sum))];
  if (isWhole(a) && isWholeUpTo(resultOf(sum), MOST_ON_FRAMES)) return addWithinFrames(sum);
  const units = inUnits(sum);
  if (units) return [units, byJumps(sum)];
  return bestFirst(sum, [{ plan: roundFirst(sum), easy: true }, jumping(sum)]);
}

function takeWithinFrames(sum: Sum, areClose: boolean): MethodPlan[] {
  const [all, taken] = countsIn(sum);
  const methods = [takeOnFrames(sum), areClose ? countUp(sum) : byJumps(sum)];
  if (taken > FRAME) return methods.reverse();
  const isHalf = all === 2 * taken && all > FRAME && taken < FRAME;
  return withoutEmpty(isHalf && byHalving(sum), ...methods);
}

/** `a` is at least `b`. */
export function subtractMethods(
  a: Rational,
  b: Rational,
  textOf: Sum['textOf'] = exactText
): MethodPlan[] {
  const sum: Sum = { a, operator: 'subtract', b, textOf };
  const onFrames = isWhole(b) && isWholeUpTo(a, MOST_ON_FRAMES);
  if (isZero(b)) return [withZero(sum)];
  if (isSame(a, b))
    return [onFrames ? takeOnFrames(sum) : inOneJump(sum, say('moves.adding.zero.allTaken'))];
  if (isOneStep(sum)) return [oneStep(sum)];
  // Counting up suits numbers that are close together.
  const areClose = compare(resultOf(sum), b) < 0;
  if (onFrames) return takeWithinFrames(sum, areClose);
  const units = inUnits(sum);
  if (units) return [units, areClose ? countUp(sum) : byJumps(sum)];
  const [up, back, round] = [countingUp(sum), jumping(sum), { plan: roundFirst(sum), easy: true }];
  return bestFirst(sum, areClose || !back.easy ? [up, round, back] : [round, back, up]);
}
