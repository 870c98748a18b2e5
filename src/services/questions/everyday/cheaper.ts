/** Which pack is cheaper: what the same amount of each would cost. */
import {
  asGiven,
  asOneMeasure,
  convertMeasure,
  inAllPacks,
  isMetric,
  largerFirst,
  mismatchOf,
  sizeNotes,
} from '@/services/measures';
import {
  asDecimal,
  CENT_PLACES,
  compare,
  dividedBy,
  exactText,
  leadingPlace,
  parseRational,
  type Rational,
  rational,
  rounded,
  StepRecorder,
  times,
} from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import type { Unit } from '@/types/units';

import { defineQuestion } from '../defineQuestion';
import { barsComparing } from './comparingBars';
import { packFields } from './packFields';

const PACKS = ['first', 'second'] as const;
const [FIRST, SECOND] = PACKS.map(packFields);

/** Cents, or as many more places as it takes to tell two prices from 0 and from each other. */
function placesApart(a: Rational, b: Rational): number {
  let places = Math.max(CENT_PLACES, -leadingPlace(a), -leadingPlace(b));
  while (compare(a, b) !== compare(rounded(a, places), rounded(b, places))) places++;
  return places;
}

/** Within one part in a hundred, which the bars cannot show. */
const isClose = (a: Rational, b: Rational): boolean =>
  compare(times(a, rational(99n, 100n)), b) < 0 && compare(times(b, rational(99n, 100n)), a) < 0;

/** How much of each is priced. Grams go by the hundred, and ten times that may avoid parts of a cent. */
function lotFor(sizes: readonly Rational[], prices: readonly Rational[]): bigint {
  const usual = sizes.every((size) => leadingPlace(size) >= 2) ? 100n : 1n;
  const isToldInCents = (lot: bigint): boolean => {
    const [a, b] = prices.map((price, at) => dividedBy(times(price, rational(lot)), sizes[at]));
    return placesApart(a, b) === CENT_PLACES;
  };
  return [usual, usual * 10n].find(isToldInCents) ?? usual;
}

/** The metric one or else the smaller one, as the other size then comes to a number that ends. */
function commonUnit(a: Unit, b: Unit): Unit {
  const [larger, smaller] = largerFirst(a, b);
  return isMetric(larger) && !isMetric(smaller) ? larger : smaller;
}

export const cheaper = defineQuestion({
  mode: 'cheaper',
  topic: 'everyday',
  group: 'money',
  fields: {
    firstSize: FIRST.size,
    firstPrice: FIRST.price,
    secondSize: SECOND.size,
    secondPrice: SECOND.price,
    firstUnit: FIRST.unit,
    secondUnit: SECOND.unit,
  },
  solve(values, { money }) {
    const { firstUnit, secondUnit } = values;
    if (!firstUnit !== !secondUnit)
      return { field: firstUnit ? 'secondSize' : 'firstSize', refusal: phrase('measure.noUnit') };
    const units: [Unit, Unit] | undefined = firstUnit && secondUnit && [firstUnit, secondUnit];
    const mismatch = units && mismatchOf(...units);
    if (mismatch) return { field: 'secondSize', refusal: mismatch };
    const common = units && commonUnit(...units);

    const recorder = new StepRecorder();
    const sizes = PACKS.map((name) => {
      const [given, own] = [values[`${name}Size`], values[`${name}Unit`]];
      if (!own || !common) return inAllPacks(recorder, given);
      return convertMeasure(asOneMeasure(recorder, given, own), common, recorder).measure;
    }).map(parseRational);
    const prices = PACKS.map((name) => values[`${name}Price`].value);
    const lot = String(lotFor(sizes, prices));
    const unit = asGiven({ text: lot }, common);

    const [first, second] = PACKS.map((name, at) => {
      const price = money(prices[at]);
      const size = exactText(sizes[at]);
      const forOne = recorder.calculate(`ask.cheaper.${name}ForOne`, price, 'divide', size);
      const cost =
        lot === '1'
          ? forOne
          : recorder.calculate(phrase('ask.cheaper.forLot', { unit }), forOne, 'multiply', lot);
      const given = asGiven(values[`${name}Size`], values[`${name}Unit`]);
      const offer = phrase('ask.cheaper.offer', { size: given, price });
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
      verdict,
      steps: recorder.steps,
      summary: {
        asked: phrase('ask.cheaper.asked', { first: first.offer, second: second.offer }),
        found: headline,
        headlines: [headline],
        notes: [
          ...(verdict !== 'same' && isClose(first.cost, second.cost)
            ? [phrase('ask.cheaper.close')]
            : []),
          phrase('ask.cheaper.note'),
        ],
        footnotes: sizeNotes(units ?? []),
        pictures: [barsComparing(bar(first), bar(second))],
      },
    };
  },
});
