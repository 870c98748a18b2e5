/** Discounts, tips and tax. The answer is rounded, and the other part comes by subtraction. */
import {
  amountIn,
  type AmountRules,
  CENT_PLACES,
  compare,
  decimalText,
  exactText,
  HUNDRED,
  markedMoney,
  minus,
  moneySheet,
  moneyText,
  plus,
  type Ratio,
  roundMoney,
  squareOf,
  unsigned,
  valueOf,
  type Worksheet,
} from '@/services/numbers';
import type { MessageKey } from '@/types/phrase';
import type { LegendRow, Picture } from '@/types/pictures';
import type { PriceQuestion } from '@/types/question';
import type { AnswerSummary, Explained } from '@/types/working';

import { noteShare, PERCENT_RULES, TAX_RULES } from './share';

type Mode = PriceQuestion['mode'];

/** As shown: the amount that was given, the answer, and the gap between them. */
type Shown = Readonly<Record<'percent' | 'amount' | 'answer' | 'gap', string>>;

const RATE_RULES: Readonly<Record<Mode, AmountRules>> = {
  percentOff: { most: [100, 'percent.tooMuchOff'] },
  percentOn: PERCENT_RULES,
  addTax: TAX_RULES,
  removeTax: TAX_RULES,
};

function noteExact(sheet: Worksheet, mode: Mode, amount: string, rate: Ratio): string {
  if (mode !== 'removeTax') {
    const share = noteShare(sheet, rate, amount);
    return sheet.work(
      `ask.${mode}.apply`,
      amount,
      mode === 'percentOff' ? 'subtract' : 'add',
      share
    );
  }
  const whole = `${exactText(plus(HUNDRED, rate))}%`;
  sheet.note('percent.priceAndTax', `100%+${exactText(rate)}%`, whole);
  const factor = sheet.note('rule.hundredths', whole, exactText(valueOf(whole)), {
    work: 'hundredths',
    operands: [whole],
  });
  return sheet.work('ask.removeTax.apply', amount, 'divide', factor);
}

const legendRow = (
  fill: LegendRow['fill'],
  key: MessageKey,
  percent: string,
  part: string
): LegendRow => ({
  fill,
  title: { key },
  detail: { key: 'percent.partIs', values: { percent, part } },
});

function pricePictures(
  mode: Mode,
  rate: Ratio,
  { percent, amount, answer, gap }: Shown
): Picture[] {
  const square = squareOf(percent);
  if (!square) return [];
  const [{ share }] = square.portions;
  const gapRow = legendRow('second', `ask.${mode}.gap`, percent, gap);
  if (mode === 'percentOff') {
    const kept = `${exactText(minus(HUNDRED, rate))}%`;
    return [
      {
        ...square,
        portions: [
          { share: 1 - share, fill: 'first' },
          { share, fill: 'second' },
        ],
        legend: [legendRow('first', 'ask.percentOff.kept', kept, answer), gapRow],
      },
    ];
  }
  const whole = mode === 'removeTax' ? answer : amount;
  const captions = [{ key: 'percent.squareIs', values: { whole } } as const];
  return [{ ...square, portions: [{ share, fill: 'second' }], legend: [gapRow], captions }];
}

function breakdown(mode: Mode, values: Shown): Pick<AnswerSummary, 'notes' | 'receipt'> {
  if (mode === 'percentOff' || mode === 'percentOn') {
    return { notes: [{ key: `ask.${mode}.note`, values }] };
  }
  const { amount, answer, gap } = values;
  return {
    receipt: [
      { label: { key: 'percent.beforeTax' }, amount: mode === 'addTax' ? amount : answer },
      { label: { key: 'percent.taxAt', values }, amount: gap },
      { label: { key: 'percent.withTax' }, amount: mode === 'addTax' ? answer : amount },
    ],
  };
}

export function changePrice(question: PriceQuestion, fixed: number | null): Explained {
  const { mode } = question;
  const places = fixed ?? CENT_PLACES;
  const given = amountIn('amount', question.amount);
  const rate = amountIn('rate', question.rate, RATE_RULES[mode]);

  const sheet = moneySheet();
  const exact = noteExact(sheet, mode, moneyText(given), rate);
  const exactGap = unsigned(minus(valueOf(exact), given));
  const answer = roundMoney(sheet, exact, fixed);
  const amount = decimalText(given, places);
  const [low, high] =
    mode === 'percentOff' || mode === 'removeTax' ? [answer, amount] : [amount, answer];
  const gap = minus(valueOf(high), valueOf(low));
  // With fewer places than cents, that subtraction would be of two rounded numbers.
  if (places >= CENT_PLACES && (mode === 'removeTax' || compare(gap, exactGap) !== 0)) {
    sheet.work(`ask.${mode}.findGap`, high, 'subtract', low);
  }

  const values: Shown = {
    percent: `${question.rate}%`,
    amount: markedMoney(amount, given, fixed),
    answer: markedMoney(answer, valueOf(exact), fixed),
    gap: markedMoney(decimalText(gap, places), exactGap, fixed),
  };
  return {
    ok: true,
    kind: mode === 'addTax' || mode === 'removeTax' ? 'tax' : 'percent',
    result: exactText(valueOf(exact)),
    steps: sheet.steps,
    summary: {
      asked: { key: `ask.${mode}.asked`, values: { ...values, amount: moneyText(given) } },
      found: values.answer,
      headlines: [{ key: `ask.${mode}.answer`, values }],
      ...breakdown(mode, values),
      pictures: pricePictures(mode, rate, values),
      reusableValue: answer,
    },
  };
}
