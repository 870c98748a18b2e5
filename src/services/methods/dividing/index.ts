/** Chooses how to divide two decimals that are not negative. */
import {
  compare,
  exactText,
  lastPlace,
  placesOf,
  type Rational,
  times,
  unitOf,
} from '@/services/numbers';

import { equation, isWholeUpTo, type MethodPlan, say, withoutEmpty, wrapMethod } from '../builders';
import { byMovingDigits } from '../multiplying';
import { asFraction, withZeroOrOne } from './atOnce';
import { byChunks } from './chunks';
import { answerMove, type Division, divisionOf, type Ending, sumOf, wholesAndLeft } from './ending';
import { bySharing, FEW_COUNTERS } from './sharing';
import { byPlaceName, byTimesFact, LARGEST_TABLE } from './timesFact';
import { byWrittenDivision } from './writtenDivision';

export { type Ending, endingOf } from './ending';

/** Ten lots and a few more are easier to see as chunks than digit by digit. */
const MOST_LOTS_AS_CHUNKS = 19;

/** The divisor is a whole number above 1. */
function withoutCounters(division: Division): MethodPlan[] {
  const { a, b, form } = division;
  if (form === 'fraction' && compare(a, b) < 0) return [asFraction(division)];
  const timesFact = byTimesFact(division);
  if (timesFact && isWholeUpTo(b, LARGEST_TABLE)) return [timesFact];
  const written = byWrittenDivision(division);
  const oneFact = timesFact ?? byPlaceName(division);
  if (oneFact) return [oneFact, written];
  const both = withoutEmpty(written, byChunks(division));
  return isWholeUpTo(wholesAndLeft(division)[0], MOST_LOTS_AS_CHUNKS) ? both.reverse() : both;
}

/** How many places both numbers move to the left. What is left over would move with them. */
function placesToScale({ a, b, form }: Division): number {
  if (form === 'leftOver') return 0;
  if (form === 'fraction') return Math.max(placesOf(a), placesOf(b));
  return placesOf(b) || -Math.max(0, Math.min(lastPlace(a), lastPlace(b)));
}

/** Scaling both numbers alike leaves the answer alone: 1.2 ÷ 0.3 and 120 ÷ 30 are both 12 ÷ 3. */
function byScalingBoth(division: Division, places: number): MethodPlan[] {
  const [a, b] = [division.a, division.b].map((value) => times(value, unitOf(places)));
  const fact = equation(division.asked, sumOf({ a, b }));
  const sentence = say(places > 0 ? 'moves.dividing.multiplyBoth' : 'moves.dividing.divideBoth', {
    factor: unitOf(Math.abs(places)),
  });
  // The drawing is of the easier sum, so it never stands under the first one alone.
  return withoutCounters({ ...division, a, b }).map((method) =>
    wrapMethod([{ sentence, fact, note: fact.plain }], method)
  );
}

function plansFor(division: Division): MethodPlan[] {
  const { a, b, form } = division;
  const direct = withZeroOrOne(division) ?? (form === 'exact' && byMovingDigits(a, 'divide', b));
  if (direct) return [direct];
  const places = placesToScale(division);
  if (places !== 0) return byScalingBoth(division, places);
  const [sharing, others] = [bySharing(division), withoutCounters(division)];
  return isWholeUpTo(a, FEW_COUNTERS)
    ? withoutEmpty(sharing, ...others)
    : withoutEmpty(...others, sharing);
}

function endingAsShown(division: Division, method: MethodPlan): MethodPlan {
  if (division.form === 'leftOver') {
    const [wholes, left, b] = [...wholesAndLeft(division), division.b].map(exactText);
    return { ...method, result: `${wholes}+${left}/${b}` };
  }
  if (method.result === division.answer.plain) return method;
  return wrapMethod([], method, [answerMove(division, say('moves.dividing.twoPlaces'))]);
}

/** Without an `ending`, the answer is a decimal. */
export function divideMethods(a: Rational, b: Rational, ending?: Ending): MethodPlan[] {
  const division = divisionOf(a, b, ending);
  return plansFor(division).map((method) => endingAsShown(division, method));
}
