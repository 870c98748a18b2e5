import * as fc from 'fast-check';

import {
  changeIn,
  definitionOf,
  explain,
  explainRounded,
  summarySentences,
} from '@/services/questions';

import { exactly } from '../../support/reference';
import { check, decimals, joined, upTo, withBareAmounts, written } from '../../support/sums';

/** A question with its fields in the order of its form. */
function asking(text) {
  const [mode, ...values] = text.split(' ');
  if (mode === 'pay') return { mode, durationMin: Number(values[0]), hourlyRate: values[1] };
  const fields = Object.keys(definitionOf(mode).fields).map((name, at) => [name, values[at]]);
  return { mode, ...Object.fromEntries(fields) };
}

test.each([
  ['of 15 80', '12', '15% of 80 is 12'],
  ['whatPercent 1 3', '33|1|3%', '1 is about 33.33% of 3'],
  ['findWhole 20 14', '70', 'The whole is 70'],
  ['change 40 50', '25%', 'It went up by 25%'],
  ['change 50 40', '-20%', 'It went down by 20%'],
  [
    'percentOff 79.99 30',
    '55.993',
    'You pay 55.99; You save 24.00.; This is rounded to the nearest cent.',
  ],
  ['percentOff 1.799 0.1', '1.797201', 'You pay about 1.797; You save about 0.002.'],
  ['percentOn 42 12.5', '47.25', 'The new total is 47.25; That is 5.25 more.'],
  ['addTax 129 7.5', '138.675', 'Before tax; 129.00; Tax at 7.5%; 9.68; With tax; 138.68'],
  ['removeTax 40 5', '38|2|21', 'Before tax; 38.10; Tax at 5%; 1.90; With tax; 40.00'],
  ['split 100 3', '33|1|3', '1 person pays 33.34; 2 people pay 33.33 each'],
  ['split 100 4', '25', 'Each person pays 25.00'],
  ['pay 465 23.50', '182.125', 'Your pay is 182.13'],
  ['cheaper 750 4.20 1200 6.50', '13|2400', 'The second is cheaper'],
  ['cheaper 2 1 4 2', '0.5', 'They are the same value'],
])('%s', (text, result, sentences) => {
  const answer = explain(asking(text));
  expect(answer.result).toBe(result);
  expect(summarySentences(answer.summary).map(written).join('; ')).toContain(sentences);
});

test('rounding to the cent is a step', () => {
  expect(explain(asking('percentOff 79.99 30')).steps).toContainEqual(
    expect.objectContaining({ ruleKey: 'rule.roundToCent', before: '55.993', after: '55.99' })
  );
});

test.each([
  ['split 45 8', '5.625 rounded down is 5.62'],
  ['removeTax 12.00 7', '≈ 11.21495 ≈ 11.21'],
  ['pay 120 23.5', '2 × 23.50 = 47.00'],
])('a step of %s says %s', (text, said) => {
  const { steps } = explain(asking(text));
  expect(steps.flatMap((step) => changeIn(step, false)).map(written)).toContain(said);
});

test.each([
  ['addTax 4.49 5', 'Before tax; 4.49; Tax at 5%; 0.22; With tax; 4.71'],
  ['percentOff 4.80 5', 'You pay 4.56; You save 0.24.'],
  ['pay 30 9.50', 'Your pay is 4.75'],
])('%s keeps its cents at 0 fixed places', (text, sentences) => {
  const { summary } = explainRounded(0, asking(text));
  expect(summarySentences(summary).map(written).join('; ')).toContain(sentences);
});

test('the 100-square is left out beyond 100%', () => {
  expect(explain(asking('of 12.5 80')).summary.pictures).toMatchObject([
    { portions: [{ share: 0.125 }] },
  ]);
  expect(explain(asking('of 150 80')).summary.pictures).toEqual([]);
});

test.each([
  ['1000 5.01 1000 5.02', ['5.01', '5.02']],
  ['10000 50.01 10000 50.02', ['0.5001', '0.5002']],
])('prices that differ by less than a cent are shown apart: %s', (packs, costs) => {
  const [{ bars }] = explain(asking(`cheaper ${packs}`)).summary.pictures;
  expect(bars.map(({ label }) => label.values.cost.money)).toEqual(costs);
});

test.each([
  ['change 0 5', 'from', 'A change from 0'],
  ['whatPercent 5 0', 'whole', 'more than 0'],
  ['findWhole 0 5', 'percent', 'above 0'],
  ['of 1001 5', 'percent', 'from 0 to 1 000'],
  ['addTax 5 101', 'rate', 'from 0 to 100'],
  ['percentOff 5 101', 'rate', 'more than 100%'],
  ['percentOff -5 10', 'amount', '0 or more'],
  ['percentOff abc 10', 'amount', "can't be read"],
  ['split 10 0', 'people', 'at least 1 person'],
  ['split 10 2.5', 'people', 'whole number'],
  ['split 1.234 2', 'total', '2 digits after the point'],
  ['cheaper 1 1 0 1', 'secondSize', 'more than 0'],
])('%s is refused at %s', (text, field, message) => {
  const { refusal } = explain(asking(text));
  expect(refusal.field).toBe(field);
  expect(written(refusal)).toContain(message);
});

const places = fc.constantFrom(null, 0, 1, 2, 3, 4);

test('shown parts add up to the shown total, at any places', () => {
  const modes = fc.constantFrom('percentOff', 'percentOn', 'addTax', 'removeTax');
  check(
    fc.property(
      joined(modes, ' ', decimals, ' ', upTo(99), '.', upTo(9)),
      places,
      (text, fixed) => {
        const { amount, answer, gap } = withBareAmounts(
          explainRounded(fixed, asking(text)).summary.headlines[0].values
        );
        const [part, whole] = /Off|remove/.test(text) ? [answer, amount] : [amount, answer];
        expect(exactly(`${part}+${gap}`)).toBe(exactly(whole));
      }
    )
  );
});

test('the shares of a bill add up to the cent', () => {
  check(
    fc.property(joined(upTo(999), '.', upTo(99)), upTo(40, 1), (total, people) => {
      const [{ legend }] = explain({ mode: 'split', total, people }).summary.pictures;
      expect(exactly(legend.map(({ title }) => title.money).join('+'))).toBe(exactly(total));
    })
  );
});
