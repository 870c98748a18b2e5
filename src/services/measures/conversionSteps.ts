/** Changing an amount's unit, as steps that each rest on one exact fact. */
import {
  compare,
  exactText,
  isWhole,
  ONE,
  PLACES_SHOWN_WHOLE,
  placesOf,
  StepRecorder,
} from '@/services/numbers';
import { phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { Measure, Unit } from '@/types/units';

import { partsOf, sideBySide } from './mixedUnits';
import { baseUnitOf, isMetric, kindOf, sizeIn } from './units';

const FREEZING: Measure = { measure: '32', unit: 'F' };

function convertTemperature(recorder: StepRecorder, amount: string, to: Unit): string {
  const factor = exactText(sizeIn('C', 'F'));
  const scale = (degrees: string, operator: 'multiply' | 'divide'): string =>
    recorder.calculate(
      phrase(`measure.degrees.${operator}`, { factor }),
      degrees,
      operator,
      factor
    );
  function shift(degrees: string, operator: 'add' | 'subtract'): string {
    const rule = phrase(`measure.degrees.${operator}`, { freezing: FREEZING });
    return recorder.calculate(rule, degrees, operator, FREEZING.measure);
  }
  return to === 'F'
    ? shift(scale(amount, 'multiply'), 'add')
    : scale(shift(amount, 'subtract'), 'divide');
}

export const largerFirst = (a: Unit, b: Unit): [Unit, Unit] =>
  compare(sizeIn(a, b), ONE) >= 0 ? [a, b] : [b, a];

/** As in "1 inch is 2.54 cm": the way round in which the number ends. */
function definedFirst(a: Unit, b: Unit): [Unit, Unit] {
  if (isMetric(a) === isMetric(b)) return largerFirst(a, b);
  return isMetric(b) ? [a, b] : [b, a];
}

/** The exact amount in another unit of the same kind. */
export function convertMeasure(
  { measure, unit }: Measure,
  to: Unit,
  recorder: StepRecorder = new StepRecorder()
): Measure {
  if (unit === to) return { measure, unit };
  if (kindOf(unit) === 'temperature')
    return { measure: convertTemperature(recorder, measure, to), unit: to };

  const [defined, other] = definedFirst(unit, to);
  const size = sizeIn(defined, other);
  if (!isWhole(size) && !(isMetric(other) && placesOf(size) <= PLACES_SHOWN_WHOLE)) {
    const inBase = convertMeasure({ measure, unit }, baseUnitOf(unit), recorder);
    return convertMeasure(inBase, to, recorder);
  }
  const operator = defined === unit ? 'multiply' : 'divide';
  const many = { measure: exactText(size), unit: other };
  const rule = phrase(`measure.${operator}`, { one: { measure: '1', unit: defined }, many });
  const result = recorder.calculate(rule, measure, operator, many.measure, exactText);
  return { measure: result, unit: to };
}

/** An amount as it was given, which may be for each of several packs. */
export interface GivenMeasure {
  readonly text: string;
  readonly packs?: string;
}

export function asGiven({ text, packs }: GivenMeasure, unit?: Unit): PhraseValue {
  const size = unit ? sideBySide(partsOf({ measure: text, unit })) : text;
  return packs ? phrase('measure.multipack', { packs, times: '*', size }) : size;
}

export const inAllPacks = (recorder: StepRecorder, { text, packs }: GivenMeasure): string =>
  packs ? recorder.calculate('measure.allPacks', packs, 'multiply', text, exactText) : text;

/** `5 ft 7 in` or `6 × 330 ml` as one number of one unit. */
export function asOneMeasure(recorder: StepRecorder, given: GivenMeasure, unit: Unit): Measure {
  const [first, rest] = partsOf({ measure: given.text, unit });
  const wholes = convertMeasure(first, rest?.unit ?? unit, recorder);
  const rule = (): Phrase => phrase('measure.addRest', { rest });
  const text = rest
    ? recorder.calculate(rule(), wholes.measure, 'add', rest.measure, exactText)
    : wholes.measure;
  return { measure: inAllPacks(recorder, { ...given, text }), unit: wholes.unit };
}
