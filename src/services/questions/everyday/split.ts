/** Splitting a bill so that the shares add up to the cent. */
import { cashField, peopleField } from '@/services/forms';
import {
  CENT_PLACES,
  equalPortions,
  exactText,
  floorTo,
  parseRational,
  roundedUnits,
  shareOf,
  StepRecorder,
} from '@/services/numbers';
import { centNames } from '@/services/numbers/currencies';
import type { Money } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';
import type { Fill, Portion } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';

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

export const split = defineQuestion({
  mode: 'split',
  topic: 'everyday',
  group: 'money',
  fields: { total: cashField('field.bill'), people: peopleField('field.people') },
  solve(given, { money, currency }) {
    const [bill, count] = [given.total.value, given.people.value.numerator];
    const total = money(bill);
    const people = String(count);

    const recorder = new StepRecorder();
    const exact = recorder.calculate('ask.split.share', total, 'divide', people);
    const share = money(floorTo(parseRational(exact.exact), -CENT_PLACES));
    const spareCents = roundedUnits(bill, CENT_PLACES) % count;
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
        notes: [phrase('ask.split.note', values)],
        pictures: [{ kind: 'bars', bars, legend, says }],
        value: { kind: 'money', number: share.exact },
      },
    };
  },
});
