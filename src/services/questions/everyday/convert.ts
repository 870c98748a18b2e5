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
  sizeIn,
  sizeNotes,
  SMALLER_UNITS,
  unitName,
} from '@/services/measures';
import {
  asDecimal,
  compare,
  dividedBy,
  exactText,
  floorTo,
  isWhole,
  minus,
  parseNumeral,
  parseRational,
  type Rational,
  rational,
  roundedUnits,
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

/** How the .577 of 5.577 feet comes to 7 inches. */
function recordRest(recorder: StepRecorder, value: Rational, unit: Unit): void {
  const smaller = SMALLER_UNITS[unit];
  if (!smaller) return;
  const rest = recorder.calculate(
    phrase('ask.convert.rest', { unit: unitName(smaller) }),
    exactText(minus(value, floorTo(value, 0))),
    'multiply',
    exactText(sizeIn(unit, smaller))
  );
  recordRounding(recorder, rest, asDecimal(rest, 0));
}

const OVEN_DIALS: Readonly<Partial<Record<Unit, { least: bigint; most: bigint; step: bigint }>>> = {
  C: { least: 110n, most: 260n, step: 10n },
  F: { least: 225n, most: 500n, step: 25n },
};

/** No oven can be set to 176.67 °C. */
function ovenNotes(value: Rational, unit: Unit): Phrase[] {
  const dial = OVEN_DIALS[unit];
  if (!dial) return [];
  const mark = roundedUnits(dividedBy(value, rational(dial.step)), 0) * dial.step;
  if (mark < dial.least || mark > dial.most || compare(rational(mark), value) === 0) return [];
  return [phrase('ask.convert.oven', { setting: { measure: String(mark), unit } })];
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
    const decimal =
      movesDigits || kindOf(to) === 'temperature'
        ? { measure: asDecimal(result), unit: to }
        : shortened({ measure: result, unit: to });
    recordRounding(recorder, result, decimal.measure);

    const chart = movesDigits && from !== to && lastStep && movedDigits(lastStep, from, to);
    const said = asPeopleSayIt(value, to);
    const saidIn = said?.parts[0].unit;
    // "30 min" is no answer to what 30 min is in hours.
    const forms = said && saidIn !== from ? [decimal, asMeasuredOut(said)] : [decimal];
    if (saidIn === to && forms.length > 1) {
      forms.reverse();
      recordRest(recorder, value, to);
    }
    const [found, also] = forms;
    return {
      result,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.convert.asked', { amount: asGiven(amount, from), unit: unitName(to) }),
        found,
        headlines: [phrase('ask.convert.answer', { found })],
        notes: also ? [phrase('ask.convert.also', { amount: also })] : ovenNotes(value, to),
        footnotes: sizeNotes([from, to, ...(said?.parts.map(({ unit }) => unit) ?? [])]),
        pictures: [chart || doubleLine(given, to)],
        value: { kind: 'measure', number: result, unit: to },
      },
    };
  },
});
