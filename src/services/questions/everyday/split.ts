/** Splitting a bill so that the shares add up to the cent. */
import { cashField, peopleField } from '@/services/forms';
import {
  CENT_PLACES,
  equalPortions,
  exactText,
  floorTo,
  moneyRecorder,
  moneyText,
  parseRational,
  roundedUnits,
  shareOf,
  shownMoney,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Fill, Portion } from '@/types/pictures';

import { defineQuestion } from '../defineQuestion';

interface Payers {
  readonly count: bigint;
  readonly share: string;
  readonly fill: Fill;
}

const paying = ({ count, share }: Payers): Phrase =>
  phrase('ask.split.somePay', { people: String(count), share, count: Number(count) });

/** A cent more or less than the equal share is drawn that much longer or shorter. */
function portionsOf({ count, share, fill }: Payers, people: bigint, equalShare: string): Portion[] {
  const scale = share === equalShare ? 1 : shareOf(parseRational(share), parseRational(equalShare));
  return equalPortions(count, people, fill).map((equal) => ({ fill, share: equal.share * scale }));
}

export const split = defineQuestion({
  mode: 'split',
  topic: 'everyday',
  group: 'money',
  fields: { total: cashField('field.bill'), people: peopleField('field.people') },
  solve(given) {
    const [bill, count] = [given.total.value, given.people.value.numerator];
    const total = moneyText(bill);
    const people = String(count);

    const recorder = moneyRecorder();
    const exact = recorder.calculate('ask.split.share', total, 'divide', people);
    const share = moneyText(floorTo(parseRational(exact), -CENT_PLACES));
    const spareCents = roundedUnits(bill, CENT_PLACES) % count;
    const payers: Payers[] = [{ count: count - spareCents, share, fill: 'first' }];
    if (spareCents > 0n) {
      const line = phrase('ask.split.roundedDown', {
        exact: shownMoney(parseRational(exact)),
        result: share,
      });
      recorder.record('ask.split.roundDown', exact, share, { line });
      const covered = recorder.calculate('ask.split.covered', share, 'multiply', people);
      recorder.calculate('ask.split.left', total, 'subtract', covered);
      const larger = recorder.calculate('ask.split.extraCent', share, 'add', '0.01');
      payers.unshift({ count: spareCents, share: larger, fill: 'second' });
    }

    const even = payers.length === 1;
    const values = { total, people, share };
    const portions = payers.flatMap((group) => portionsOf(group, count, exact));
    const bars = [{ label: phrase('ask.split.bill', values), portions }];
    const legend = payers.map(({ count, share, fill }) => ({ fill, title: `${count}*${share}` }));
    const says = phrase('picture.cutBar', { whole: total, parts: people });
    return {
      result: exactText(parseRational(exact)),
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.split.asked', values),
        found: even ? share : phrase('ask.split.either', { share, larger: payers[0].share }),
        headlines: even ? [phrase('ask.split.eachPays', values)] : payers.map(paying),
        notes: [phrase('ask.split.note', values)],
        pictures: [{ kind: 'bars', bars, legend, says }],
        value: { kind: 'money', number: share },
      },
    };
  },
});
