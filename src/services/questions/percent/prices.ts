/** Discounts, tips and tax. The answer is rounded, and the other part comes by subtraction. */
import { percentField, priceField, RATE_FIELDS } from '@/services/forms';
import {
  absRational,
  asDecimal,
  asWorking,
  CENT_PLACES,
  compare,
  decimalText,
  exactText,
  HUNDRED,
  minus,
  moneyPlaces,
  parseRational,
  PLACES_SHOWN_WHOLE,
  placesOf,
  plus,
  type Rational,
  rounded,
  type RoundedMoney,
  roundMoney,
  squareOf,
  StepRecorder,
} from '@/services/numbers';
import type { Money } from '@/types/money';
import type { AnswerSummary } from '@/types/outcome';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';
import type { Fill, LegendRow, Picture, Portion } from '@/types/pictures';

import {
  type CheckedValues,
  defineQuestion,
  type ModeOptions,
  type Solution,
} from '../defineQuestion';
import { recordShare } from './share';

type Mode = 'percentOff' | 'percentOn' | 'addTax' | 'removeTax';

/** The amount that was given, the answer, and the gap between them. */
type Amounts<Value = Money> = Readonly<Record<'amount' | 'answer' | 'gap', Value>>;
type Shown = Amounts & { readonly percent: string };

const PRICE_FIELD = priceField('field.price', { sharedId: 'price' });
const TAX_FIELDS = {
  amount: priceField('field.taxed', { sharedId: 'taxed' }),
  rate: RATE_FIELDS.taxPresets,
};

function recordExact(recorder: StepRecorder, mode: Mode, amount: Money, rate: Rational): Money {
  if (mode !== 'removeTax') {
    const share = recordShare(recorder, rate, amount);
    const operator = mode === 'percentOff' ? 'subtract' : 'add';
    return recorder.calculate(`ask.${mode}.apply`, amount, operator, share);
  }
  const whole = `${exactText(plus(HUNDRED, rate))}%`;
  const operands = ['100%', `${exactText(rate)}%`];
  recorder.record('percent.priceAndTax', operands.join('+'), whole, { operation: 'add', operands });
  const factor = recorder.record('rule.hundredths', whole, exactText(parseRational(whole)), {
    operation: 'hundredths',
    operands: [whole],
  });
  return recorder.calculate('ask.removeTax.apply', amount, 'divide', factor);
}

function legendRow(fill: Fill, key: KeyTaking, percent: string, part: Money): LegendRow {
  return { fill, title: phrase(key), detail: phrase('percent.partIs', { percent, part }) };
}

function pricePictures(mode: Mode, rate: Rational, values: Shown): Picture[] {
  const { percent, amount, answer, gap } = values;
  const square = squareOf(`${exactText(rate)}%`, percent);
  if (!square) return [];
  const gapPortion: Portion = { ...square.portions[0], fill: 'second' };
  const gapRow = legendRow('second', `ask.${mode}.gap`, percent, gap);
  if (mode === 'percentOff') {
    const [plain, striped] = [minus(HUNDRED, rate), rate].map((part) =>
      asWorking(exactText(part), true)
    );
    const portions: Portion[] = [{ share: 1 - gapPortion.share, fill: 'first' }, gapPortion];
    const legend = [legendRow('first', 'ask.percentOff.kept', `${plain}%`, answer), gapRow];
    return [
      { ...square, portions, legend, says: phrase('picture.squareInTwo', { plain, striped }) },
    ];
  }
  const captions = [phrase('percent.squareIs', { whole: mode === 'removeTax' ? answer : amount })];
  return [{ ...square, portions: [gapPortion], legend: [gapRow], captions }];
}

function breakdown(
  mode: Mode,
  values: Shown,
  notes: readonly Phrase[]
): Pick<AnswerSummary, 'notes' | 'receipt'> {
  if (mode === 'percentOff' || mode === 'percentOn') {
    return { notes: [phrase(`ask.${mode}.note`, values), ...notes] };
  }
  const { amount, answer, gap } = values;
  return {
    notes,
    receipt: [
      { label: phrase('percent.beforeTax'), amount: mode === 'addTax' ? amount : answer },
      { label: phrase('percent.taxAt', values), amount: gap },
      { label: phrase('percent.withTax'), amount: mode === 'addTax' ? answer : amount },
    ],
  };
}

const written = (
  { amount, answer, gap }: Amounts<Rational>,
  money: (value: Rational) => Money
): Amounts => ({ amount: money(amount), answer: money(answer), gap: money(gap) });

/**
 * The sentences give the gap between what is really paid and the price, so that they add up. The
 * picture says what each percentage is, so its amounts are each rounded from their exact value.
 */
function recordGap(
  recorder: StepRecorder,
  { mode, money }: ModeOptions<Mode>,
  exact: Amounts<Rational>,
  answer: RoundedMoney,
  places: number
): Record<'inSentences' | 'inPicture', Amounts> {
  function recordSubtraction(amount: Money, found: Money): void {
    const [high, low] =
      mode === 'percentOff' || mode === 'removeTax' ? [amount, found] : [found, amount];
    recorder.calculate(`ask.${mode}.findGap`, high, 'subtract', low);
  }

  const nearest = written(exact, (value) => money(asDecimal(exactText(value), places)));
  // A price such as 33⅓ is itself rounded, and two rounded numbers do not give a true gap.
  if (placesOf(exact.amount) > places) {
    if (mode === 'removeTax') recordSubtraction(money(exact.amount), money(exact.answer));
    return { inSentences: nearest, inPicture: nearest };
  }
  const paidGap = absRational(minus(parseRational(answer.unmarked.exact), exact.amount));
  if (mode === 'removeTax' || compare(paidGap, exact.gap) !== 0)
    recordSubtraction(nearest.amount, answer.unmarked);
  // Half off 9.99 leaves 5.00 to pay and saves 4.99, but 4.995 must not be called "about 4.99".
  const halfway = compare(paidGap, rounded(exact.gap, places)) !== 0;
  const gap = halfway || places === CENT_PLACES ? money(decimalText(paidGap, places)) : nearest.gap;
  return {
    inSentences: { amount: nearest.amount, answer: answer.shown, gap },
    inPicture: halfway ? written(exact, money) : nearest,
  };
}

function changePrice(
  fields: CheckedValues<typeof TAX_FIELDS>,
  options: ModeOptions<Mode>
): Solution {
  const { mode, money, places: fixed } = options;
  const [amount, rate] = [fields.amount.value, fields.rate.value];
  // Fuel at 1.799 keeps its third place, or a discount could make it dearer.
  const ownPlaces = placesOf(amount) <= PLACES_SHOWN_WHOLE ? placesOf(amount) : 0;
  const places = Math.max(moneyPlaces(fixed), ownPlaces);

  const recorder = new StepRecorder();
  const result = parseRational(recordExact(recorder, mode, money(amount), rate).exact);
  const exact = { amount, answer: result, gap: absRational(minus(result, amount)) };
  const answer = roundMoney(recorder, money(result), places);
  const { inSentences, inPicture } = recordGap(recorder, options, exact, answer, places);

  const percent = `${asWorking(fields.rate.text, true)}%`;
  const values = { ...inSentences, percent };
  return {
    result: exactText(result),
    steps: recorder.steps,
    summary: {
      asked: phrase(`ask.${mode}.asked`, { percent, amount: money(amount) }),
      found: answer.marked,
      headlines: [phrase(`ask.${mode}.answer`, values)],
      headlineNumber: values.answer,
      ...breakdown(mode, values, answer.notes),
      pictures: pricePictures(mode, rate, { ...inPicture, percent }),
      value: { kind: 'money', number: answer.toReuse },
    },
  };
}

export const percentOff = defineQuestion({
  mode: 'percentOff',
  topic: 'percent',
  group: 'money',
  fields: {
    amount: PRICE_FIELD,
    rate: percentField('field.percentOff', { most: [100, 'percent.tooMuchOff'] }),
  },
  solve: changePrice,
});

export const percentOn = defineQuestion({
  mode: 'percentOn',
  topic: 'percent',
  group: 'percent',
  fields: { amount: PRICE_FIELD, rate: percentField('field.percentOn') },
  solve: changePrice,
});

const TAX_QUESTION = {
  topic: 'tax',
  group: 'percent',
  fields: TAX_FIELDS,
  solve: changePrice,
} as const;

export const addTax = defineQuestion({ mode: 'addTax', ...TAX_QUESTION });
export const removeTax = defineQuestion({ mode: 'removeTax', ...TAX_QUESTION });
