/** Splitting a bill so that the shares add up to the cent. */
import { cashField, optionalField, peopleField } from '@/services/forms';
import { type Tip, tipField } from '@/services/forms/tipField';
import {
  asWorking,
  CENT_PLACES,
  equalPortions,
  exactText,
  floorTo,
  moneyIn,
  parseRational,
  roundedUnits,
  roundMoney,
  shareOf,
  StepRecorder,
} from '@/services/numbers';
import { centNames } from '@/services/numbers/currencies';
import type { Money } from '@/types/money';
import type { AnswerSummary } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { Fill, Portion } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';
import { recordShare } from '../percent/share';

interface Payers {
  readonly count: bigint;
  readonly share: Money;
  readonly fill: Fill;
}

const paying = ({ count, share }: Payers): Phrase =>
  phrase('ask.split.somePay', { people: String(count), share, count: Number(count) });

/** A cent more or less than the equal share is drawn that much longer or shorter. */
function portionsOf({ count, share, fill }: Payers, people: bigint, equalShare: Money): Portion[] {
  const scale =
    share.exact === equalShare.exact
      ? 1
      : shareOf(parseRational(share.exact), parseRational(equalShare.exact));
  return equalPortions(count, people, fill).map((equal) => ({ fill, share: equal.share * scale }));
}

/** The bill, the tip, and last their total. */
function recordTip(
  recorder: StepRecorder,
  bill: Money,
  { unit, value, text }: Tip
): NonNullable<AnswerSummary['receipt']> {
  const isPercent = unit === 'percent';
  const tip = isPercent
    ? roundMoney(recorder, recordShare(recorder, value, bill), CENT_PLACES).unmarked
    : moneyIn(bill.currency)(value);
  const percent = `${asWorking(text, true)}%`;
  return [
    { label: phrase('field.bill'), amount: bill },
    {
      label: isPercent ? phrase('ask.split.tipOf', { percent }) : phrase('field.tip'),
      amount: tip,
    },
    {
      label: phrase('ask.split.withTip'),
      amount: recorder.calculate('ask.split.tipOnTop', bill, 'add', tip),
    },
  ];
}

export const split = defineQuestion({
  mode: 'split',
  topic: 'everyday',
  group: 'money',
  fields: {
    total: cashField('field.bill'),
    people: peopleField('field.people'),
    tip: optionalField(tipField, 'ask.split.addTip'),
  },
  solve(given, { money, currency }) {
    const count = given.people.value.numerator;
    const bill = money(given.total.value);
    const people = String(count);

    const recorder = new StepRecorder();
    const receipt = given.tip && recordTip(recorder, bill, given.tip);
    const total = receipt?.at(-1)?.amount ?? bill;
    const exact = recorder.calculate('ask.split.share', total, 'divide', people);
    const share = money(floorTo(parseRational(exact.exact), -CENT_PLACES));
    const spareCents = roundedUnits(parseRational(total.exact), CENT_PLACES) % count;
    const payers: Payers[] = [{ count: count - spareCents, share, fill: 'first' }];
    if (spareCents > 0n) {
      const names = centNames(currency);
      const line = phrase('ask.split.roundedDown', { exact, result: share });
      recorder.record(phrase('ask.split.roundDown', names), exact, share, { line });
      const covered = recorder.calculate('ask.split.covered', share, 'multiply', people);
      recorder.calculate(phrase('ask.split.left', names), total, 'subtract', covered);
      const larger = recorder.calculate(
        phrase('ask.split.extraCent', names),
        share,
        'add',
        money('0.01')
      );
      payers.unshift({ count: spareCents, share: larger, fill: 'second' });
    }

    const even = payers.length === 1;
    const values = { total, people, share };
    const portions = payers.flatMap((group) => portionsOf(group, count, exact));
    const bars = [{ label: phrase('ask.split.bill', values), portions }];
    const legend = payers.map(({ count, share, fill }) => ({
      fill,
      title: { money: `${count}*${share.money}`, currency, factorAt: 0 },
    }));
    const says = phrase('picture.cutBar', { whole: total, parts: people });
    return {
      result: exactText(parseRational(exact.exact)),
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.split.asked', values),
        found: even ? share : phrase('ask.split.either', { share, larger: payers[0].share }),
        headlines: even ? [phrase('ask.split.eachPays', values)] : payers.map(paying),
        notes: receipt ? [] : [phrase('ask.split.note', values)],
        receipt,
        pictures: [{ kind: 'bars', bars, legend, says }],
        value: { kind: 'money', number: share.exact },
      },
    };
  },
});
