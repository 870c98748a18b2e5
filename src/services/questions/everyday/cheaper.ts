/** Which pack is cheaper: what the same amount of each would cost. */
import { numberField, priceField } from '@/services/forms';
import {
  asDecimal,
  CENT_PLACES,
  compare,
  exactText,
  leadingPlace,
  parseRational,
  type Rational,
  rounded,
  StepRecorder,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { barsComparing } from './comparingBars';

/** Cents, or as many more places as it takes to tell two prices from 0 and from each other. */
function placesApart(a: Rational, b: Rational): number {
  let places = Math.max(CENT_PLACES, -leadingPlace(a), -leadingPlace(b));
  while (compare(a, b) !== compare(rounded(a, places), rounded(b, places))) places++;
  return places;
}

export const cheaper = defineQuestion({
  mode: 'cheaper',
  topic: 'everyday',
  group: 'money',
  fields: {
    firstSize: numberField('field.firstSize', { use: 'size', zero: 'everyday.noSize' }),
    firstPrice: priceField('field.firstPrice'),
    secondSize: numberField('field.secondSize', { use: 'size', zero: 'everyday.noSize' }),
    secondPrice: priceField('field.secondPrice'),
  },
  solve(values, { money }) {
    // Grams and millilitres are easier to compare by the hundred.
    const sizes = [values.firstSize, values.secondSize];
    const unit = sizes.every(({ value }) => leadingPlace(value) >= 2) ? '100' : '1';

    const recorder = new StepRecorder();
    const [first, second] = (['first', 'second'] as const).map((name) => {
      const size = exactText(values[`${name}Size`].value);
      const price = money(values[`${name}Price`].value);
      const forOne = recorder.calculate(`ask.cheaper.${name}ForOne`, price, 'divide', size);
      const cost =
        unit === '1'
          ? forOne
          : recorder.calculate('ask.cheaper.forHundred', forOne, 'multiply', unit);
      const offer = phrase('ask.cheaper.offer', { size, price });
      return { name, offer, forOne: parseRational(forOne.exact), cost: parseRational(cost.exact) };
    });

    const verdict = (['first', 'same', 'second'] as const)[compare(first.cost, second.cost) + 1];
    const places = placesApart(first.cost, second.cost);
    const bar = ({ name, cost }: typeof first): [Phrase, Rational] => [
      phrase(`ask.cheaper.${name}Costs`, { unit, cost: money(asDecimal(exactText(cost), places)) }),
      cost,
    ];
    const headline = phrase(`ask.cheaper.verdict.${verdict}`);
    return {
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
  },
});
