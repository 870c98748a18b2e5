/** 300 + 400 is 3 + 4 counted in hundreds, and 0.1 + 0.2 is 1 + 2 counted in tenths. */
import { dividedBy, lastPlace, times, unitOf } from '@/services/numbers';
import { KEY_SIGNS } from '@/types/keys';

import { type MethodPlan, say, whole } from '../builders';
import { cellsFrom, FRAME, onFrames } from './framePicture';
import { firstMove, hasUnitName, lastMove, resultOf, type Sum, unitsPhrase } from './sum';
import { countFact, together } from './tenFrames';

export function inUnits(sum: Sum): MethodPlan | undefined {
  const { a, operator, b, textOf } = sum;
  const place = Math.min(lastPlace(a), lastPlace(b));
  const counts = [a, b, resultOf(sum)].map((value) =>
    Number(dividedBy(value, unitOf(place)).numerator)
  );
  const [had, change, has] = counts;
  const adding = operator === 'add';
  const fits = change < FRAME && (adding ? had < FRAME : had <= 2 * FRAME);
  if (place === 0 || !hasUnitName(place) || !fits) return undefined;

  const [first, second, result] = counts.map((count) => unitsPhrase(count, place));
  const worthOf = (count: number): string => textOf(times(whole(count), unitOf(place)));
  const start = firstMove(sum, say('moves.adding.inUnits.start', { place: { place } }));
  const count = {
    sentence: say(`moves.adding.inUnits.${operator}`, { first, second, result }),
    question: say(adding ? 'moves.adding.askUnits' : 'moves.adding.columns.askLeft', {
      place: { place },
    }),
    fact: countFact(had, operator, change),
  };
  const write = lastMove(sum, {
    sentence: say('moves.adding.inUnits.write', { result }),
    question: say('moves.adding.inUnits.askNumber', { result }),
  });
  return onFrames('moves.adding.name.units', {
    sum,
    place,
    counts: adding ? [had, change] : [had],
    moves: [
      { move: start, worthOf },
      adding
        ? { move: count, cells: together(had, change) }
        : { move: count, crossed: cellsFrom(has, change) },
      { move: write, worthOf },
    ],
    lines: (now) => [
      now.label(first),
      { ...now.label(second), sign: KEY_SIGNS[operator] },
      now.found(count, (found) => unitsPhrase(found, place)),
    ],
  });
}
