/** A change of unit as digits that move in a chart, or else as a double number line. */
import { methodsFor } from '@/services/methods';
import {
  compare,
  dividedBy,
  exactText,
  floorTo,
  leadingPlace,
  minus,
  opposite,
  parseRational,
  plus,
  type Rational,
  shareOf,
  unitOf,
  ZERO,
} from '@/services/numbers';
import type { Step } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { LinedUp, PictureOf } from '@/types/pictures';
import type { Measure, Unit } from '@/types/units';

import { convertMeasure, largerFirst } from './conversionSteps';
import { shortened } from './shownMeasure';
import { kindOf, unitName } from './units';

/** More do not fit across a small phone. */
const MOST_COLUMNS = 8;

/** The last picture of the step's own method, if that moves digits. */
export function movedDigits(step: Step, from: Unit, to: Unit): PictureOf<'digits'> | undefined {
  const chart = methodsFor(step)
    .map(({ moves }) => moves[moves.length - 1].picture)
    .find((picture) => picture.kind === 'digitChart');
  if (!chart || chart.heads.length > MOST_COLUMNS) return undefined;
  const caption = phrase('measure.chartRows', { top: unitName(from), bottom: unitName(to) });
  return { kind: 'digits', chart, says: chart.says, captions: [caption] };
}

/** The place that the line counts in. Part of a cup is best seen against one whole cup. */
function placeToCountIn(value: Rational, unit: Unit): number {
  const place = leadingPlace(value);
  if (kindOf(unit) === 'temperature') return Math.max(1, place);
  return place === -1 ? 0 : place;
}

/** It runs from 0 to just past the amount, in round numbers of the larger unit. */
export function doubleLine(amount: Measure, to: Unit): PictureOf<'doubleLine'> {
  const [unit] = largerFirst(amount.unit, to);
  const value = parseRational(convertMeasure(amount, unit).measure);
  const place = placeToCountIn(value, unit);
  const side = compare(value, ZERO);
  const low = side < 0 ? floorTo(value, place) : ZERO;
  const high = [ZERO, unitOf(place), opposite(floorTo(opposite(value), place))][side + 1];
  const length = minus(high, low);

  function linedUp(at: Rational): LinedUp {
    const [top, bottom] = [amount.unit, to].map((wanted) =>
      shortened(convertMeasure({ measure: exactText(at), unit }, wanted))
    );
    return { top, bottom, share: shareOf(minus(at, low), length) };
  }
  const parts = Number(dividedBy(length, unitOf(place)).numerator);
  const mark = { ...linedUp(value), top: amount };
  const labelled = parts > 1 ? [low, high, plus(low, unitOf(place))] : [low, high];
  const says = phrase('measure.doubleLine', { top: mark.top, bottom: mark.bottom });
  return { kind: 'doubleLine', parts, mark, labelled: labelled.map(linedUp), says };
}
