/** A number line to scale, from the values of its stops and jumps. */
import {
  absRational,
  compare,
  dividedBy,
  floorTo,
  gapsIn,
  inTurn,
  lastPlace,
  leadingPlace,
  minus,
  placesOf,
  plus,
  type Rational,
  shareOf,
  times,
  unitOf,
} from '@/services/numbers';
import type { Described, NumberLinePicture, PictureItem, PictureLabel } from '@/types/moves';
import type { Phrase } from '@/types/phrase';

import { isSame, isZero, whole } from './amounts';
import { say, shownIn } from './say';

interface LinePlan {
  /** At least two, in any order, and no two alike. */
  readonly stops: readonly { readonly at: Rational; readonly label: PictureLabel }[];
  /** Each from one stop to another, either way. */
  readonly jumps: readonly (PictureItem & {
    readonly from: Rational;
    readonly to: Rational;
    readonly size: PictureLabel;
    readonly inside?: boolean;
  })[];
  readonly total?: PictureLabel;
  /** The distance between ticks, where a power of ten would not do. */
  readonly tickEvery?: Rational;
}

/** At most twenty ticks, and none finer than the numbers themselves. */
function tickUnit(values: readonly Rational[], length: Rational): Rational | undefined {
  if (values.some((value) => placesOf(value) === Infinity)) return undefined;
  const finest = Math.min(...values.map((value) => lastPlace(absRational(value))));
  return unitOf(Math.max(finest, leadingPlace(dividedBy(length, whole(2)))));
}

/** Its ends have ticks too, so that none is missing where a stop is still to come. */
function ticksIn(start: Rational, gap: Rational, unit: Rational): number[] {
  const ticks: number[] = [];
  const behind = minus(times(floorTo(dividedBy(start, unit), 0), unit), start);
  const first = isZero(behind) ? behind : plus(behind, unit);
  for (let along = first; compare(along, gap) <= 0; along = plus(along, unit))
    ticks.push(shareOf(along, gap));
  return ticks;
}

function describe(line: NumberLinePicture): Phrase {
  const stops = inTurn(shownIn(line.stops));
  const sizes = shownIn(line.jumps.map(({ size }) => size));
  const [total] = shownIn([line.total]);
  if (sizes.length === 0) return say('moves.line.says', { stops });
  if (total === undefined) return say('moves.line.saysJumps', { stops, jumps: inTurn(sizes) });
  return say('moves.line.saysTotal', { stops, jumps: inTurn(sizes), total });
}

export function numberLine(plan: LinePlan): Described<NumberLinePicture> {
  const stops = [...plan.stops].sort((a, b) => compare(a.at, b.at));
  const values = stops.map(({ at }) => at);
  const length = minus(values[values.length - 1], values[0]);
  const unit = plan.tickEvery ?? tickUnit(values, length);
  const indexOf = (stop: Rational): number => values.findIndex((value) => isSame(value, stop));
  const line: NumberLinePicture = {
    kind: 'numberLine',
    stops: stops.map(({ label }) => label),
    gaps: gapsIn(values).map((gap, at) => ({
      share: shareOf(gap, length),
      ticks: unit ? ticksIn(values[at], gap, unit) : [],
    })),
    jumps: plan.jumps.map((jump) => ({ ...jump, from: indexOf(jump.from), to: indexOf(jump.to) })),
    total: plan.total,
  };
  return { ...line, says: describe(line) };
}
