/** Parts, wholes and changes: the percent questions that are not about money. */
import { asDecimal, compare, requireAmount, squareOf, StepRecorder } from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { Picture } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';

import { PERCENT_RULES, recordShare } from './share';

/** The numbers of the answer's sentence, as they are shown. */
type Shown = Readonly<Record<'percent' | 'part' | 'whole', string>>;

function partPictures(exactPercent: string, values: Shown): Picture[] {
  const square = squareOf(exactPercent, values.percent);
  if (!square) return [];
  return [
    {
      ...square,
      legend: [{ fill: 'first', title: phrase('percent.partIs', values) }],
      captions: [phrase('percent.squareIs', values)],
    },
  ];
}

function partAnswer(
  asked: KeyTaking<keyof Shown>,
  recorder: StepRecorder,
  result: string,
  exactPercent: string,
  values: Shown,
  found: 'percent' | 'part' | 'whole'
): Explained {
  return {
    ok: true,
    kind: 'percent',
    result,
    steps: recorder.steps,
    summary: {
      asked: phrase(asked, values),
      found: values[found],
      headlines: [phrase(`percent.found.${found}`, values)],
      pictures: partPictures(exactPercent, values),
      reusableValue: result,
    },
  };
}

export function findPart(question: QuestionOfMode<'of'>, places: number | null): Explained {
  const rate = requireAmount('percent', question.percent, PERCENT_RULES);
  requireAmount('whole', question.whole);
  const recorder = new StepRecorder();
  const result = recordShare(recorder, rate, question.whole);
  const percent = `${question.percent}%`;
  const values = { percent, whole: question.whole, part: asDecimal(result, places) };
  return partAnswer('ask.of.asked', recorder, result, percent, values, 'part');
}

function recordAsPercent(
  recorder: StepRecorder,
  rule: KeyTaking,
  part: string,
  whole: string
): string {
  const share = recorder.calculate(rule, part, 'divide', whole);
  return `${recorder.calculate('percent.timesHundred', share, 'multiply', '100')}%`;
}

export function findPercent(
  { part, whole }: QuestionOfMode<'whatPercent'>,
  places: number | null
): Explained {
  requireAmount('part', part);
  requireAmount('whole', whole, { zero: 'percent.zeroWhole' });
  const recorder = new StepRecorder();
  const result = recordAsPercent(recorder, 'percent.partByWhole', part, whole);
  const values = { percent: asDecimal(result, places), part, whole };
  return partAnswer('ask.whatPercent.asked', recorder, result, result, values, 'percent');
}

export function findWhole(question: QuestionOfMode<'findWhole'>, places: number | null): Explained {
  const { part } = question;
  requireAmount('percent', question.percent, { ...PERCENT_RULES, zero: 'percent.zeroPercent' });
  requireAmount('part', part);
  const recorder = new StepRecorder();
  const findOne = phrase('percent.findEasy', { easy: '1%', parts: question.percent });
  const one = recorder.calculate(findOne, part, 'divide', question.percent);
  const result = recorder.calculate('percent.wholeIsHundred', one, 'multiply', '100');
  const percent = `${question.percent}%`;
  const values = { percent, part, whole: asDecimal(result, places) };
  return partAnswer('ask.findWhole.asked', recorder, result, percent, values, 'whole');
}

export function findChange(
  { from, to }: QuestionOfMode<'change'>,
  places: number | null
): Explained {
  const start = requireAmount('from', from, { zero: 'percent.changeFromZero' });
  const way = (['down', 'same', 'up'] as const)[compare(requireAmount('to', to), start) + 1];
  const [low, high] = way === 'down' ? [to, from] : [from, to];
  const recorder = new StepRecorder();
  const gap = recorder.calculate('percent.findChange', high, 'subtract', low);
  const size = recordAsPercent(recorder, 'percent.changeByStart', gap, from);
  const result = way === 'down' ? `-${size}` : size;
  const values = { percent: asDecimal(size, places), part: asDecimal(gap), whole: from, to };
  const headline = phrase(`percent.went.${way}`, values);
  return {
    ok: true,
    kind: 'percent',
    result,
    steps: recorder.steps,
    summary: {
      asked: phrase('ask.change.asked', values),
      found: headline,
      headlines: [headline],
      pictures: partPictures(size, values),
      reusableValue: result,
    },
  };
}
