/** Splitting a bill so that the shares add up to the cent. */
import {
  CENT_PLACES,
  equalPortions,
  exactText,
  floorTo,
  moneySheet,
  moneyText,
  roundedUnits,
  valueOf,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { Fill } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { cashIn, peopleIn } from './fields';

interface Payers {
  readonly count: bigint;
  readonly share: string;
  readonly fill: Fill;
}

const paying = ({ count, share }: Payers): Phrase => ({
  key: 'ask.split.somePay',
  count: Number(count),
  values: { people: String(count), share },
});

export function splitBill(question: QuestionOfMode<'split'>): Explained {
  const bill = cashIn('total', question.total);
  const count = peopleIn('people', question.people);
  const total = moneyText(bill);
  const people = String(count);

  const sheet = moneySheet();
  const exact = sheet.work('ask.split.share', total, 'divide', people);
  const share = moneyText(floorTo(valueOf(exact), -CENT_PLACES));
  const spareCents = roundedUnits(bill, CENT_PLACES) % count;
  const payers: Payers[] = [{ count: count - spareCents, share, fill: 'first' }];
  if (spareCents > 0n) {
    sheet.note('ask.split.roundDown', exact, share);
    const covered = sheet.work('ask.split.covered', share, 'multiply', people);
    sheet.work('ask.split.left', total, 'subtract', covered);
    const larger = sheet.work('ask.split.extraCent', share, 'add', '0.01');
    payers.unshift({ count: spareCents, share: larger, fill: 'second' });
  }

  const even = payers.length === 1;
  const values = { total, people, share };
  return {
    ok: true,
    kind: 'everyday',
    result: exactText(valueOf(exact)),
    steps: sheet.steps,
    summary: {
      asked: { key: 'ask.split.asked', values },
      found: even ? share : { key: 'ask.split.either', values: { share, larger: payers[0].share } },
      headlines: even ? [{ key: 'ask.split.eachPays', values }] : payers.map(paying),
      notes: [{ key: 'ask.split.note', values }],
      pictures: [
        {
          kind: 'bars',
          bars: [
            {
              label: { key: 'ask.split.bill', values },
              portions: payers.flatMap((group) => equalPortions(group.count, count, group.fill)),
            },
          ],
          legend: payers.map((group) => ({
            fill: group.fill,
            title: `${group.count}*${group.share}`,
          })),
          says: { key: 'picture.cutBar', values: { whole: total, parts: people } },
        },
      ],
      reusableValue: share,
    },
  };
}
