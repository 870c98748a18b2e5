/** Change units: the same amount in another unit of its kind. */
import { measureField, otherUnitField, unitOf } from '@/services/forms';
import {
  asGiven,
  asMeasuredOut,
  asOneMeasure,
  convertMeasure,
  doubleLine,
  inMixedUnits,
  isCupOrSpoon,
  isMetric,
  kindOf,
  measurable,
  type MeasuredOut,
  mismatchOf,
  movedDigits,
  shortened,
  sizeNotes,
  unitName,
} from '@/services/measures';
import {
  asDecimal,
  compare,
  exactText,
  isWhole,
  parseNumeral,
  parseRational,
  type Rational,
  StepRecorder,
  writtenPlaces,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import { type Measure, type Unit, UNITS } from '@/types/units';

import { defineQuestion } from '../defineQuestion';

const ABSOLUTE_ZERO: Measure = { measure: '-273.15', unit: 'C' };

function tooLow(value: Rational, unit: Unit): Phrase | undefined {
  if (value.numerator >= 0n) return undefined;
  if (kindOf(unit) !== 'temperature') return phrase('number.negative');
  const coldest = convertMeasure(ABSOLUTE_ZERO, unit);
  const isColder = compare(value, parseRational(coldest.measure)) < 0;
  return isColder ? phrase('ask.convert.tooCold', { coldest }) : undefined;
}

/** Nobody can use 5.577 feet or 0.4 cups as it stands. */
function asPeopleSayIt(value: Rational, unit: Unit): MeasuredOut | undefined {
  if (isWhole(value)) return undefined;
  const said = isCupOrSpoon(unit) ? measurable(value, unit) : inMixedUnits(value, unit);
  return said.parts.length > 0 ? said : undefined;
}

/** A step for the rounding, where the step before it shows more digits than the answer does. */
function recordRounding(recorder: StepRecorder, exact: string, shown: string): void {
  if (asDecimal(exact) === shown) return;
  const { figures } = parseNumeral(shown);
  recorder.record('ask.convert.round', exact, figures, {
    operation: 'round',
    operands: [exact, String(writtenPlaces(figures))],
  });
}

const AMOUNT = measureField('field.toChange', {
  units: UNITS.filter((unit) => unit !== 'item'),
  keypad: 'measure',
  unitField: 'from',
  takesRest: true,
});

export const convert = defineQuestion({
  mode: 'convert',
  topic: 'everyday',
  group: 'measures',
  fields: {
    amount: AMOUNT,
    from: unitOf('amount', AMOUNT),
    to: otherUnitField('field.changeInto', 'amount', AMOUNT),
  },
  solve({ amount, to, from }) {
    if (!from) return { field: 'amount', refusal: phrase('measure.noUnit') };
    const [mismatch, low] = [mismatchOf(from, to), tooLow(amount.value, from)];
    if (mismatch) return { field: 'to', refusal: mismatch };
    if (low) return { field: 'amount', refusal: low };

    const recorder = new StepRecorder();
    const given = asOneMeasure(recorder, amount, from);
    const value = parseRational(convertMeasure(given, to, recorder).measure);
    const result = exactText(value);
    const lastStep = recorder.steps.at(-1);
    const movesDigits = isMetric(from) && isMetric(to);
    // These add next to no digits, so all of them are shown.
    const found =
      movesDigits || kindOf(to) === 'temperature'
        ? { measure: asDecimal(result), unit: to }
        : shortened({ measure: result, unit: to });
    recordRounding(recorder, result, found.measure);

    const chart = movesDigits && from !== to && lastStep && movedDigits(lastStep, from, to);
    const said = asPeopleSayIt(value, to);
    return {
      result,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.convert.asked', { amount: asGiven(amount, from), unit: unitName(to) }),
        found,
        headlines: [phrase('ask.convert.answer', { found })],
        notes: said && [phrase('ask.convert.also', { amount: asMeasuredOut(said) })],
        footnotes: sizeNotes([from, to, ...(said?.parts.map(({ unit }) => unit) ?? [])]),
        pictures: [chart || doubleLine(given, to)],
        value: { kind: 'measure', number: result, unit: to },
      },
    };
  },
});
