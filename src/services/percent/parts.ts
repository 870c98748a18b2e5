/** Parts, wholes and changes: the percent questions that are not about money. */
import { amountIn, asDecimal, compare, squareOf, Worksheet } from '@/services/numbers';
import type { MessageKey, PhraseValues } from '@/types/phrase';
import type { Picture } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { noteShare, PERCENT_RULES } from './share';

/** The numbers of the answer's sentence, as they are shown. */
type Shown = PhraseValues & Readonly<Record<'percent' | 'part' | 'whole', string>>;

function partPictures(exactPercent: string, values: Shown): Picture[] {
  const square = squareOf(exactPercent, values.percent);
  if (!square) return [];
  return [
    {
      ...square,
      legend: [{ fill: 'first', title: { key: 'percent.partIs', values } }],
      captions: [{ key: 'percent.squareIs', values }],
    },
  ];
}

function partAnswer(
  asked: MessageKey,
  sheet: Worksheet,
  result: string,
  exactPercent: string,
  values: Shown,
  found: 'percent' | 'part' | 'whole'
): Explained {
  return {
    ok: true,
    kind: 'percent',
    result,
    steps: sheet.steps,
    summary: {
      asked: { key: asked, values },
      found: values[found],
      headlines: [{ key: `percent.found.${found}`, values }],
      pictures: partPictures(exactPercent, values),
      reusableValue: result,
    },
  };
}

export function findPart(question: QuestionOfMode<'of'>, places: number | null): Explained {
  const rate = amountIn('percent', question.percent, PERCENT_RULES);
  amountIn('whole', question.whole);
  const sheet = new Worksheet();
  const result = noteShare(sheet, rate, question.whole);
  const percent = `${question.percent}%`;
  const values = { percent, whole: question.whole, part: asDecimal(result, places) };
  return partAnswer('ask.of.asked', sheet, result, percent, values, 'part');
}

function noteAsPercent(sheet: Worksheet, rule: MessageKey, part: string, whole: string): string {
  const share = sheet.work(rule, part, 'divide', whole);
  return `${sheet.work('percent.timesHundred', share, 'multiply', '100')}%`;
}

export function findPercent(
  { part, whole }: QuestionOfMode<'whatPercent'>,
  places: number | null
): Explained {
  amountIn('part', part);
  amountIn('whole', whole, { zero: 'percent.zeroWhole' });
  const sheet = new Worksheet();
  const result = noteAsPercent(sheet, 'percent.partByWhole', part, whole);
  const values = { percent: asDecimal(result, places), part, whole };
  return partAnswer('ask.whatPercent.asked', sheet, result, result, values, 'percent');
}

export function findWhole(question: QuestionOfMode<'findWhole'>, places: number | null): Explained {
  const { part } = question;
  amountIn('percent', question.percent, { ...PERCENT_RULES, zero: 'percent.zeroPercent' });
  amountIn('part', part);
  const sheet = new Worksheet();
  const findOne = {
    key: 'percent.findEasy',
    values: { easy: '1%', parts: question.percent },
  } as const;
  const one = sheet.work(findOne, part, 'divide', question.percent);
  const result = sheet.work('percent.wholeIsHundred', one, 'multiply', '100');
  const percent = `${question.percent}%`;
  const values = { percent, part, whole: asDecimal(result, places) };
  return partAnswer('ask.findWhole.asked', sheet, result, percent, values, 'whole');
}

export function findChange(
  { from, to }: QuestionOfMode<'change'>,
  places: number | null
): Explained {
  const start = amountIn('from', from, { zero: 'percent.changeFromZero' });
  const way = (['down', 'same', 'up'] as const)[compare(amountIn('to', to), start) + 1];
  const [low, high] = way === 'down' ? [to, from] : [from, to];
  const sheet = new Worksheet();
  const gap = sheet.work('percent.findChange', high, 'subtract', low);
  const size = noteAsPercent(sheet, 'percent.changeByStart', gap, from);
  const result = way === 'down' ? `-${size}` : size;
  const values = { percent: asDecimal(size, places), part: asDecimal(gap), whole: from, to };
  const headline = { key: `percent.went.${way}`, values } as const;
  return {
    ok: true,
    kind: 'percent',
    result,
    steps: sheet.steps,
    summary: {
      asked: { key: 'ask.change.asked', values },
      found: headline,
      headlines: [headline],
      pictures: partPictures(size, values),
      reusableValue: result,
    },
  };
}
