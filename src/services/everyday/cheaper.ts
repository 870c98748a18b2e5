/** Which pack is cheaper: what the same amount of each would cost. */
import {
  amountIn,
  asDecimal,
  CENT_PLACES,
  compare,
  exactText,
  leadingPlace,
  moneySheet,
  moneyText,
  type Ratio,
  rounded,
  valueOf,
} from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { barsComparing } from './comparing';

/** Cents, or as many more places as it takes to tell two prices from 0 and from each other. */
function placesApart(a: Ratio, b: Ratio): number {
  let places = Math.max(CENT_PLACES, -leadingPlace(a), -leadingPlace(b));
  while (compare(a, b) !== compare(rounded(a, places), rounded(b, places))) places++;
  return places;
}

export function findCheaper(question: QuestionOfMode<'cheaper'>): Explained {
  const packs = (['first', 'second'] as const).map((name) => ({
    name,
    size: amountIn(`${name}Size`, question[`${name}Size`], { zero: 'everyday.noSize' }),
    price: moneyText(amountIn(`${name}Price`, question[`${name}Price`])),
  }));
  // Grams and millilitres are easier to compare by the hundred.
  const unit = packs.every(({ size }) => leadingPlace(size) >= 2) ? '100' : '1';

  const sheet = moneySheet();
  const [first, second] = packs.map(({ name, size, price }) => {
    const forOne = sheet.work(`ask.cheaper.${name}ForOne`, price, 'divide', exactText(size));
    const cost =
      unit === '1' ? forOne : sheet.work('ask.cheaper.forHundred', forOne, 'multiply', unit);
    const offer: Phrase = { key: 'ask.cheaper.offer', values: { size: exactText(size), price } };
    return { name, offer, forOne: valueOf(forOne), cost: valueOf(cost) };
  });

  const verdict = (['first', 'same', 'second'] as const)[compare(first.cost, second.cost) + 1];
  const places = placesApart(first.cost, second.cost);
  const bar = ({ name, cost }: typeof first): [Phrase, Ratio] => [
    { key: `ask.cheaper.${name}Costs`, values: { unit, cost: asDecimal(exactText(cost), places) } },
    cost,
  ];
  const headline: Phrase = { key: `ask.cheaper.verdict.${verdict}` };
  return {
    ok: true,
    kind: 'everyday',
    result: exactText((verdict === 'second' ? second : first).forOne),
    steps: sheet.steps,
    summary: {
      asked: { key: 'ask.cheaper.asked', values: { first: first.offer, second: second.offer } },
      found: headline,
      headlines: [headline],
      notes: [{ key: 'ask.cheaper.note' }],
      pictures: [barsComparing(bar(first), bar(second))],
    },
  };
}
