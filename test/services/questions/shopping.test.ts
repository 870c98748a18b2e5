import * as fc from 'fast-check';

import { explain, summarySentences } from '@/services/questions';
import { CURRENCY_CODES } from '@/types/money';

import { check, written } from '../../support/sums';

const text = (cents) => (cents / 100).toFixed(2);
const inCents = ({ money }) => Math.round(money * 100);
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const said = ({ summary }) => summarySentences(summary).map(written).join(' | ');

const BASKET = ['4.50', '12.99', '5.21'];

test.each([
  [{ prices: BASKET, currency: 'NZD' }, '22.7', 'It all costs $22.70'],
  [
    { prices: BASKET, paid: '30', currency: 'NZD' },
    '7.3',
    'Yes. It all costs $22.70. | Your change is $7.30 | In cash: a note of $5.00, a coin of $2.00, a coin of $0.20, a coin of $0.10.',
  ],
  [
    { prices: BASKET, paid: '20', currency: 'GBP' },
    '-2.7',
    'No. It all costs £22.70. | You need £2.70 more',
  ],
  [
    { prices: ['9.85'], paid: '10', currency: 'NZD' },
    '0.15',
    'Yes, it is enough. | Your change is $0.15 | In cash that is $0.10. Some shops make it $0.20. | In cash: a coin of $0.10.',
  ],
  [
    { prices: ['10.02'], paid: '10', currency: 'AUD' },
    '-0.02',
    'No, it is not enough. | You need $0.02 more | In cash it may do: the shop can round the price down to $10.00.',
  ],
  [
    { prices: ['10.03'], paid: '10', currency: 'AUD' },
    '-0.03',
    'No, it is not enough. | You need $0.03 more',
  ],
  [{ prices: ['5'], paid: '5', currency: 'EUR' }, '0', 'Yes, it is enough. | There is no change'],
  [
    { prices: ['1'], paid: '1000001', currency: 'USD' },
    '1000000',
    'Yes, it is enough. | Your change is $1 000 000.00',
  ],
  [{ price: '12.35', paid: '20' }, '7.65', 'Yes, it is enough. | Your change is 7.65'],
  [{ price: '12.35', paid: '10' }, '-2.35', 'No, it is not enough. | You need 2.35 more'],
])('%j gives %s', (question, result, sentences) => {
  const answer = explain({ mode: 'enough', ...question });
  expect([answer.result, said(answer)]).toEqual([result, sentences]);
});

test("a basket's steps, total, change and coins agree with adding up its cents", () => {
  const baskets = fc.array(fc.nat(5000), { minLength: 1, maxLength: 50, size: 'max' });
  const property = fc.property(
    baskets,
    fc.integer({ min: 10, max: 30_000 }),
    fc.constantFrom(...CURRENCY_CODES),
    (prices, change, currency) => {
      const paid = text(total(prices) + change);
      const { steps, summary } = explain({
        mode: 'enough',
        prices: prices.map(text),
        paid,
        currency,
      });
      const soFar = prices.map((_, at) => text(total(prices.slice(0, at + 1))));
      expect(steps.slice(0, prices.length - 1).map(({ after }) => after)).toEqual(soFar.slice(1));

      const { price, gap } = summary.found.values;
      expect([price, gap].map(inCents)).toEqual([total(prices), change]);
      const drawn = total(
        summary.pictures[0].groups[0].piles.map(({ cents, count }) => cents * count)
      );
      expect(drawn).toBe(inCents(summary.notes[0]?.values.cash ?? gap));
      expect(Math.abs(drawn - change)).toBeLessThanOrEqual(
        { NZD: 5, AUD: 2, CAD: 2, CHF: 2 }[currency] ?? 0
      );
    }
  );
  check(property, 150);
});

test.each([
  [
    '15%',
    'Each person pays $32.19 | The bill | $83.97 | Tip of 15% | $12.60 | With the tip | $96.57',
  ],
  ['6.03', 'Each person pays $30.00 | The bill | $83.97 | Tip | $6.03 | With the tip | $90.00'],
])('a tip of %s is added before the bill is shared', (tip, sentences) => {
  expect(said(explain({ mode: 'split', total: '83.97', people: '3', tip, currency: 'USD' }))).toBe(
    sentences
  );
});

test('the shares add up to the bill and its tip, rounded to the cent', () => {
  const property = fc.property(
    fc.nat(99_999),
    fc.nat(40),
    fc.integer({ min: 1, max: 30 }),
    (bill, percent, people) => {
      const tip = Math.floor((bill * percent + 50) / 100);
      const { receipt, pictures } = explain({
        mode: 'split',
        total: text(bill),
        people: String(people),
        tip: `${percent}%`,
      }).summary;
      expect(receipt.map(({ amount }) => inCents(amount))).toEqual([bill, tip, bill + tip]);
      const payers = pictures[0].legend.map(({ title }) => title.money.split('*').map(Number));
      expect(total(payers.map(([count]) => count))).toBe(people);
      expect(total(payers.map(([count, share]) => count * Math.round(share * 100)))).toBe(
        bill + tip
      );
    }
  );
  check(property, 300);
});
