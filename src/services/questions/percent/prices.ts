/** Discounts, tips and tax. The answer is rounded, and the other part comes by subtraction. */
import { percentField, priceField, RATE_FIELDS } from '@/services/forms';
import {
  absRational,
  CENT_PLACES,
  compare,
  decimalText,
  exactText,
  HUNDRED,
  markedMoney,
  minus,
  moneyRecorder,
  moneyText,
  parseRational,
  plus,
  type Rational,
  roundMoney,
  squareOf,
  type StepRecorder,
} from '@/services/numbers';
import type { AnswerSummary } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { Fill, LegendRow, Picture, Portion } from '@/types/pictures';

import {
  type CheckedValues,
  defineQuestion,
  type ModeOptions,
  type Solution,
} from '../defineQuestion';
import { recordShare } from './share';

type Mode = 'percentOff' | 'percentOn' | 'addTax' | 'removeTax';

/** As shown: the amount that was given, the answer, and the gap between them. */
type Shown = Readonly<Record<'percent' | 'amount' | 'answer' | 'gap', string>>;

const PRICE_FIELD = priceField('field.price', { sharedId: 'price' });
const TAX_FIELDS = {
  amount: priceField('field.taxed', { sharedId: 'taxed' }),
  rate: RATE_FIELDS.taxPresets,
};

function recordExact(recorder: StepRecorder, mode: Mode, amount: string, rate: Rational): string {
  if (mode !== 'removeTax') {
    const share = recordShare(recorder, rate, amount);
    const operator = mode === 'percentOff' ? 'subtract' : 'add';
    return recorder.calculate(`ask.${mode}.apply`, amount, operator, share);
  }
  const whole = `${exactText(plus(HUNDRED, rate))}%`;
  recorder.record('percent.priceAndTax', `100%+${exactText(rate)}%`, whole);
  const factor = recorder.record('rule.hundredths', whole, exactText(parseRational(whole)), {
    operation: 'hundredths',
    operands: [whole],
  });
  return recorder.calculate('ask.removeTax.apply', amount, 'divide', factor);
}

function legendRow(fill: Fill, key: KeyTaking, percent: string, part: string): LegendRow {
  return { fill, title: phrase(key), detail: phrase('percent.partIs', { percent, part }) };
}

function pricePictures(mode: Mode, rate: Rational, values: Shown): Picture[] {
  const { percent, amount, answer, gap } = values;
  const square = squareOf(percent);
  if (!square) return [];
  const gapPortion: Portion = { ...square.portions[0], fill: 'second' };
  const gapRow = legendRow('second', `ask.${mode}.gap`, percent, gap);
  if (mode === 'percentOff') {
    const kept = `${exactText(minus(HUNDRED, rate))}%`;
    const portions: Portion[] = [{ share: 1 - gapPortion.share, fill: 'first' }, gapPortion];
    const legend = [legendRow('first', 'ask.percentOff.kept', kept, answer), gapRow];
    return [{ ...square, portions, legend }];
  }
  const captions = [phrase('percent.squareIs', { whole: mode === 'removeTax' ? answer : amount })];
  return [{ ...square, portions: [gapPortion], legend: [gapRow], captions }];
}

function breakdown(mode: Mode, values: Shown): Pick<AnswerSummary, 'notes' | 'receipt'> {
  if (mode === 'percentOff' || mode === 'percentOn') {
    return { notes: [phrase(`ask.${mode}.note`, values)] };
  }
  const { amount, answer, gap } = values;
  return {
    receipt: [
      { label: phrase('percent.beforeTax'), amount: mode === 'addTax' ? amount : answer },
      { label: phrase('percent.taxAt', values), amount: gap },
      { label: phrase('percent.withTax'), amount: mode === 'addTax' ? answer : amount },
    ],
  };
}

function changePrice(
  fields: CheckedValues<typeof TAX_FIELDS>,
  { mode, places: fixed }: ModeOptions<Mode>
): Solution {
  const places = fixed ?? CENT_PLACES;
  const [given, rate] = [fields.amount.value, fields.rate.value];

  const recorder = moneyRecorder();
  const exact = recordExact(recorder, mode, moneyText(given), rate);
  const exactGap = absRational(minus(parseRational(exact), given));
  const answer = roundMoney(recorder, exact, fixed);
  const amount = decimalText(given, places);
  const [low, high] =
    mode === 'percentOff' || mode === 'removeTax' ? [answer, amount] : [amount, answer];
  const gap = minus(parseRational(high), parseRational(low));
  // With fewer places than cents, that subtraction would be of two rounded numbers.
  if (places >= CENT_PLACES && (mode === 'removeTax' || compare(gap, exactGap) !== 0)) {
    recorder.calculate(`ask.${mode}.findGap`, high, 'subtract', low);
  }

  const values: Shown = {
    percent: `${fields.rate.text}%`,
    amount: markedMoney(amount, given, fixed),
    answer: markedMoney(answer, parseRational(exact), fixed),
    gap: markedMoney(decimalText(gap, places), exactGap, fixed),
  };
  return {
    result: exactText(parseRational(exact)),
    steps: recorder.steps,
    summary: {
      asked: phrase(`ask.${mode}.asked`, { ...values, amount: moneyText(given) }),
      found: values.answer,
      headlines: [phrase(`ask.${mode}.answer`, values)],
      ...breakdown(mode, values),
      pictures: pricePictures(mode, rate, values),
      value: { kind: 'money', number: values.answer },
    },
  };
}

export const percentOff = defineQuestion({
  mode: 'percentOff',
  topic: 'percent',
  fields: {
    amount: PRICE_FIELD,
    rate: percentField('field.percentOff', { most: [100, 'percent.tooMuchOff'] }),
  },
  solve: changePrice,
});

export const percentOn = defineQuestion({
  mode: 'percentOn',
  topic: 'percent',
  fields: { amount: PRICE_FIELD, rate: percentField('field.percentOn') },
  solve: changePrice,
});

const TAX_QUESTION = { topic: 'tax', fields: TAX_FIELDS, solve: changePrice } as const;

export const addTax = defineQuestion({ mode: 'addTax', ...TAX_QUESTION });
export const removeTax = defineQuestion({ mode: 'removeTax', ...TAX_QUESTION });
