/** Parts, wholes and changes: the percent questions that are not about money. */
import { numberField, percentField, RATE_FIELDS } from '@/services/forms';
import { asDecimal, asWorking, compare, squareOf, StepRecorder } from '@/services/numbers';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { LegendRow, Picture } from '@/types/pictures';

import { defineQuestion, type Solution } from '../defineQuestion';
import { recordShare } from './share';

/** The numbers of the answer's sentence, in plain form. */
type Numbers = Readonly<Record<'percent' | 'part' | 'whole', string>>;

function partPictures(exactPercent: string, values: Numbers): Picture[] {
  const square = squareOf(exactPercent, values.percent);
  if (!square) return [];
  const legend: LegendRow[] = [{ fill: 'first', title: phrase('percent.partIs', values) }];
  return [{ ...square, legend, captions: [phrase('percent.squareIs', values)] }];
}

/** The question that finds each of the three numbers. */
const MODES = { part: 'of', percent: 'whatPercent', whole: 'findWhole' } as const;

/** `exact` holds the two numbers that were given and the one that was found. */
function partAnswer(
  found: keyof Numbers,
  exact: Numbers,
  { steps }: StepRecorder,
  places: number | null
): Solution {
  const result = exact[found];
  const [percent, part, whole] = [exact.percent, exact.part, exact.whole].map((number) =>
    asWorking(number, true)
  );
  const values = { percent, part, whole, [found]: asDecimal(result, places) };
  return {
    result,
    steps,
    summary: {
      asked: phrase(`ask.${MODES[found]}.asked`, values),
      found: values[found],
      headlines: [phrase(`percent.found.${found}`, values)],
      pictures: partPictures(exact.percent, values),
      value: { kind: found === 'percent' ? 'percent' : 'number', number: result },
    },
  };
}

export const percentOf = defineQuestion({
  mode: 'of',
  topic: 'percent',
  group: 'percent',
  fields: { percent: RATE_FIELDS.percentPresets, whole: numberField('field.ofNumber') },
  solve({ percent, whole }, { places }) {
    const recorder = new StepRecorder();
    const part = recordShare(recorder, percent.value, whole.text);
    const exact = { percent: `${percent.text}%`, part, whole: whole.text };
    return partAnswer('part', exact, recorder, places);
  },
});

function recordAsPercent(
  recorder: StepRecorder,
  rule: KeyTaking,
  part: string,
  whole: string
): string {
  const share = recorder.calculate(rule, part, 'divide', whole);
  return `${recorder.calculate('percent.timesHundred', share, 'multiply', '100')}%`;
}

const PART_FIELD = numberField('field.part', { sharedId: 'part' });

export const whatPercent = defineQuestion({
  mode: 'whatPercent',
  topic: 'percent',
  group: 'percent',
  fields: { part: PART_FIELD, whole: numberField('field.whole', { zero: 'percent.zeroWhole' }) },
  solve({ part, whole }, { places }) {
    const recorder = new StepRecorder();
    const percent = recordAsPercent(recorder, 'percent.partByWhole', part.text, whole.text);
    return partAnswer('percent', { percent, part: part.text, whole: whole.text }, recorder, places);
  },
});

export const findWhole = defineQuestion({
  mode: 'findWhole',
  topic: 'percent',
  group: 'percent',
  fields: {
    percent: percentField('field.percent', { sharedId: 'percent', zero: 'percent.zeroPercent' }),
    part: PART_FIELD,
  },
  solve({ percent, part }, { places }) {
    const recorder = new StepRecorder();
    const findOne = phrase('percent.findEasy', { easy: '1%', parts: percent.text });
    const one = recorder.calculate(findOne, part.text, 'divide', percent.text);
    const whole = recorder.calculate('percent.wholeIsHundred', one, 'multiply', '100');
    const exact = { percent: `${percent.text}%`, part: part.text, whole };
    return partAnswer('whole', exact, recorder, places);
  },
});

export const percentChange = defineQuestion({
  mode: 'change',
  topic: 'percent',
  group: 'percent',
  fields: {
    from: numberField('field.before', { zero: 'percent.changeFromZero' }),
    to: numberField('field.after'),
  },
  solve({ from, to }, { places }) {
    const way = (['down', 'same', 'up'] as const)[compare(to.value, from.value) + 1];
    const [low, high] = way === 'down' ? [to, from] : [from, to];
    const recorder = new StepRecorder();
    const gap = recorder.calculate('percent.findChange', high.text, 'subtract', low.text);
    const size = recordAsPercent(recorder, 'percent.changeByStart', gap, from.text);
    const result = way === 'down' ? `-${size}` : size;
    const whole = asWorking(from.text, true);
    const values = { percent: asDecimal(size, places), part: asDecimal(gap), whole };
    const headline = phrase(`percent.went.${way}`, values);
    return {
      result,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.change.asked', { whole, to: asWorking(to.text, true) }),
        found: headline,
        headlines: [headline],
        pictures: partPictures(size, values),
        value: { kind: 'percent', number: size },
      },
    };
  },
});
