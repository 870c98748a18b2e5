import * as fc from 'fast-check';

import { changeIn, explain, summarySentences } from '@/services/questions';

import { inOneUnit, sizes, twoUnitsOf } from '../../support/measures';
import { evaluate, roughly } from '../../support/reference';
import { faultsInAnswer } from '../../support/statements';
import { check, decimals, upTo, written } from '../../support/sums';

const packs = ([firstSize, firstUnit, firstPrice], [secondSize, secondUnit, secondPrice]) => ({
  mode: 'cheaper',
  ...{ firstSize, firstUnit, firstPrice, secondSize, secondUnit, secondPrice },
});
const asking = (first, second) => explain(packs(first.split(' '), second.split(' ')));

const aboveZero = sizes.filter((size) => roughly(size) > 0);
const units = twoUnitsOf('weight', 'volume', 'length', 'count');

test('the verdict agrees with the second table, and so do the prices shown', () => {
  const pack = fc.tuple(aboveZero, decimals);
  check(
    fc.property(pack, pack, units, ([a, priceOfA], [b, priceOfB], [unitOfA, unitOfB]) => {
      const question = packs([a, unitOfA, priceOfA], [b, unitOfB, priceOfB]);
      const answer = explain(question);
      const [first, second] = [
        `${priceOfA}/${inOneUnit({ measure: a, unit: unitOfA })}`,
        `${priceOfB}/${inOneUnit({ measure: b, unit: unitOfB })}`,
      ];
      const sign = Math.sign(Number(evaluate(`${first}-${second}`)[0]));
      expect(answer.verdict).toBe(['first', 'same', 'second'][sign + 1]);
      expect(faultsInAnswer(question, answer, null)).toEqual([]);
    }),
    150
  );
});

test('the same pack in another unit is the same value', () => {
  check(
    fc.property(aboveZero, upTo(50), units, (amount, price, [from, to]) => {
      const { result } = explain({ mode: 'convert', amount, from, to });
      expect(explain(packs([amount, from, price], [result, to, price])).verdict).toBe('same');
    }),
    150
  );
});

test.each([
  ['750 g 4.20', '1.2 kg 6.50', 'second', '1.2 × 1 000 = 1 200', 'First: 100 g for 0.56'],
  ['6*330 ml 9.90', '1.5 l 8', 'first', '6 × 330 = 1 980', 'First: 100 ml for 0.50'],
  ['6*330 ml 8.99', '2 l 9', 'second', '6 × 330 = 1 980', 'First: 1 000 ml for about 4.54'],
  ['50 item 4.10', '25 item 2.10', 'first', '4.10 ÷ 50 = 0.082', 'First: 10 items for 0.82'],
  ['12 item 6', '6 item 3', 'same', '6.00 ÷ 12 = 0.50', 'First: 1 item for 0.50'],
])('%s against %s is the %s', (first, second, verdict, step, label) => {
  const answer = asking(first, second);
  expect(answer.verdict).toBe(verdict);
  expect(written(changeIn(answer.steps[0], false)[0])).toBe(step);
  expect(written(answer.summary.pictures[0].bars[0].label)).toBe(label);
});

test.each([
  ['3.99', true],
  ['4.01', true],
  ['3.992', false],
  ['3.90', false],
])('beside 500 g for 4.99, 400 g for %s is called close: %s', (price, isClose) => {
  const { summary } = asking('500 g 4.99', `400 g ${price}`);
  expect(summarySentences(summary).map(written).join().includes('very small')).toBe(isClose);
});

test('weight is not compared with volume, nor a unit with none', () => {
  expect(written(asking('750 g 4', '1 l 6').refusal)).toContain('a weight and the other a volume');
  expect(explain(packs(['750', 'g', '4'], ['1', undefined, '6'])).refusal.field).toBe('secondSize');
});

test('a question with no units keeps its answer, and gains none', () => {
  const answer = explain(packs(['750', undefined, '4.20'], ['1.2', undefined, '6.50']));
  expect([answer.result, answer.verdict]).toEqual(['0.0056', 'first']);
  expect(JSON.stringify(answer)).not.toContain('"measure"');
});
