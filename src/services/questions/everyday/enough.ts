/** Is it enough? A basket is added up, and the change or what is missing is counted up as at a till. */
import * as z from 'zod/mini';

import { cashField, listField, optionalField } from '@/services/forms';
import {
  absRational,
  compare,
  exactText,
  gapsIn,
  jumpsThrough,
  LIMITS,
  minus,
  moneyIn,
  parseRational,
  type Rational,
  rational,
  shareOf,
  StepRecorder,
  stopsUpTo,
  type ToMoney,
} from '@/services/numbers';
import type { Currency, Money } from '@/types/money';
import type { AnswerSummary } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { Portion } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';
import { withEarlierForm } from '../earlierForm';
import { BASKET_FIELD } from './basketField';
import { inCents, roundForCash } from './cash/counting';
import { cashPictures, cashRoundingNotes } from './cash/pictures';
import { barsComparing } from './comparingBars';

function totalOnly(prices: readonly Rational[], price: Money, count: number): AnswerSummary {
  const values = { price, count };
  const total = parseRational(price.exact);
  const portions = prices.map((each): Portion => ({ share: shareOf(each, total), fill: 'first' }));
  const says = phrase('ask.enough.eachPart');
  return {
    asked: phrase('ask.enough.basket', values),
    found: price,
    headlines: [phrase('ask.enough.total', values)],
    pictures: prices.length > 1 ? [{ kind: 'bars', bars: [{ label: says, portions }], says }] : [],
    value: { kind: 'money', number: price.exact },
  };
}

function recordCountingUp(
  recorder: StepRecorder,
  stops: Rational[],
  gap: Money,
  money: ToMoney
): void {
  const jumps = gapsIn(stops).map(money);
  jumps.forEach((jump, at) => {
    const rule = phrase('ask.enough.countUp', { jump, to: money(stops[at + 1]) });
    recorder.calculate(rule, money(stops[at]), 'add', jump);
  });
  if (jumps.length > 1)
    recorder.record('rule.addJumps', jumps.map((jump) => jump.money).join('+'), gap);
}

/** The change as notes and coins, and what rounding for cash does to the answer. */
function inCash(
  price: Rational,
  paid: Rational,
  currency?: Currency
): Pick<AnswerSummary, 'notes' | 'pictures'> {
  const isLaidOut = [price, paid].every(
    (amount) => compare(amount, rational(BigInt(LIMITS.cash))) <= 0
  );
  if (!currency || !isLaidOut) return { pictures: [] };
  const change = inCents(paid) - inCents(price);
  if (change < 0) {
    const mayDo = roundForCash(inCents(price), currency).includes(inCents(paid));
    const note = phrase('ask.enough.roundsDown', { paid: moneyIn(currency)(paid) });
    return { notes: mayDo ? [note] : [], pictures: [] };
  }
  // Where the shop chooses, the lower change is the one to count on.
  const cents = Math.min(...roundForCash(change, currency));
  return {
    notes: cashRoundingNotes(change, cents, currency),
    pictures: cashPictures(currency, { cents }),
  };
}

const basket = defineQuestion({
  mode: 'enough',
  topic: 'everyday',
  group: 'money',
  fields: {
    prices: listField('field.costs', BASKET_FIELD, {
      addLabel: 'ask.enough.addPrice',
      nextAddsRow: true,
      runningTotal: {
        amountOf: ({ value }) => value,
        shown: (total, format) => moneyIn(format.getCurrency())(total),
      },
    }),
    paid: optionalField(cashField('field.have')),
  },
  solve(given, { money, currency }) {
    const prices = given.prices.map(({ value }) => value);
    const recorder = new StepRecorder();
    const count = given.prices.reduce((all, row) => all + row.count, 0);
    const price = given.prices
      .map((row) =>
        row.count > 1
          ? recorder.calculate(
              'ask.enough.timesCount',
              money(parseRational(row.text)),
              'multiply',
              `${row.count}`
            )
          : money(row.value)
      )
      .reduce((soFar, next) => recorder.calculate('ask.enough.addNext', soFar, 'add', next));
    const total = parseRational(price.exact);
    const { steps } = recorder;
    if (!given.paid)
      return { result: exactText(total), steps, summary: totalOnly(prices, price, count) };

    const paid = given.paid.value;
    const verdict = (['short', 'exact', 'change'] as const)[compare(paid, total) + 1];
    const stops = verdict === 'short' ? stopsUpTo(paid, total) : stopsUpTo(total, paid);
    const gap = money(absRational(minus(paid, total)));
    recordCountingUp(recorder, stops, gap, money);

    const values = { price, paid: money(paid), gap, count };
    const reply = phrase(verdict === 'short' ? 'ask.enough.no' : 'ask.enough.yes', values);
    const detail = phrase(`ask.enough.${verdict}`, values);
    const bars = barsComparing(
      [phrase('ask.enough.costs', values), total],
      [phrase('ask.enough.have', values), paid]
    );
    const withoutCoins = verdict === 'exact' ? [bars] : [bars, jumpsThrough(stops, money)];
    const { notes, pictures } = inCash(total, paid, currency);
    return {
      result: exactText(minus(paid, total)),
      steps,
      summary: {
        asked: phrase('ask.enough.asked', values),
        found: detail,
        // A basket's reply gives its total, and only one amount should stand out.
        ...(count > 1 ? { leadIn: reply, headlines: [detail] } : { headlines: [reply, detail] }),
        headlineNumber: verdict === 'exact' ? undefined : gap,
        notes,
        pictures: pictures.length > 0 ? pictures : withoutCoins,
        value: { kind: 'money', number: gap.exact },
      },
    };
  },
});

export const enough = withEarlierForm(
  basket,
  { price: z.string(), paid: z.string() },
  ({ price, ...rest }) => ({ ...rest, prices: [price] })
);
