/** Which pack is cheaper: what the same amount of each would cost. */
import {
  asDecimal,
  CENT_PLACES,
  compare,
  exactText,
  leadingPlace,
  moneyRecorder,
  moneyText,
  parseRational,
  type Rational,
  requireAmount,
  rounded,
} from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';

import { barsComparing } from './comparingBars';

/** Cents, or as many more places as it takes to tell two prices from 0 and from each other. */
function placesApart(a: Rational, b: Rational): number {
  let places = Math.max(CENT_PLACES, -leadingPlace(a), -leadingPlace(b));
  while (compare(a, b) !== compare(rounded(a, places), rounded(b, places))) places++;
  return places;
}

export function findCheaper(question: QuestionOfMode<'cheaper'>): Explained {
  const packs = (['first', 'second'] as const).map((name) => ({
    name,
    size: requireAmount(`${name}Size`, question[`${name}Size`], { zero: 'everyday.noSize' }),
    price: moneyText(requireAmount(`${name}Price`, question[`${name}Price`])),
  }));
  // Grams and millilitres are easier to compare by the hundred.
  const unit = packs.every(({ size }) => leadingPlace(size) >= 2) ? '100' : '1';

  const recorder = moneyRecorder();
  const [first, second] = packs.map(({ name, size, price }) => {
    const forOne = recorder.calculate(
      `ask.cheaper.${name}ForOne`,
      price,
      'divide',
      exactText(size)
    );
    const cost =
      unit === '1'
        ? forOne
        : recorder.calculate('ask.cheaper.forHundred', forOne, 'multiply', unit);
    const offer = phrase('ask.cheaper.offer', { size: exactText(size), price });
    return { name, offer, forOne: parseRational(forOne), cost: parseRational(cost) };
  });

  const verdict = (['first', 'same', 'second'] as const)[compare(first.cost, second.cost) + 1];
  const places = placesApart(first.cost, second.cost);
  const bar = ({ name, cost }: typeof first): [Phrase, Rational] => [
    phrase(`ask.cheaper.${name}Costs`, { unit, cost: asDecimal(exactText(cost), places) }),
    cost,
  ];
  const headline = phrase(`ask.cheaper.verdict.${verdict}`);
  return {
    ok: true,
    kind: 'everyday',
    result: exactText((verdict === 'second' ? second : first).forOne),
    steps: recorder.steps,
    summary: {
      asked: phrase('ask.cheaper.asked', { first: first.offer, second: second.offer }),
      found: headline,
      headlines: [headline],
      notes: [phrase('ask.cheaper.note')],
      pictures: [barsComparing(bar(first), bar(second))],
    },
  };
}
