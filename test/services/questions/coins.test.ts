import * as fc from 'fast-check';

import { explain, summarySentences } from '@/services/questions';

import { check, translatorFor, written } from '../../support/sums';

/** In cents, from the sources that denominations.ts names. */
const IN_USE = {
  NZD: [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000],
  AUD: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000],
  USD: [1, 5, 10, 25, 100, 500, 1000, 2000, 5000, 10000],
  CAD: [5, 10, 25, 100, 200, 500, 1000, 2000, 5000, 10000],
  GBP: [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000],
  EUR: [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000],
  CHF: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000, 100000],
};
const MOST_CENTS = 130_000;

const paying = (amount, currency) => explain({ mode: 'coins', amount, currency });
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const worth = ({ piles }) => total(piles.map(({ cents, count }) => cents * count));

/** The fewest pieces for every amount, by trying each piece as the last. */
function fewestFor(pieces) {
  const fewest = [0];
  for (let cents = 1; cents <= MOST_CENTS; cents++) {
    let best = MOST_CENTS;
    for (const piece of pieces)
      if (piece <= cents && fewest[cents - piece] < best) best = fewest[cents - piece];
    fewest.push(best + 1);
  }
  return fewest;
}

describe.each(Object.entries(IN_USE))('%s', (currency, inUse) => {
  const amounts = fc.oneof(fc.nat(300), fc.nat(12_000), fc.nat(MOST_CENTS));

  test('the pieces make the nearest amount that cash can, and are the fewest', () => {
    const fewest = fewestFor(inUse);
    const property = fc.property(amounts, (cents) => {
      const { pieces, result } = paying((cents / 100).toFixed(2), currency);
      const values = pieces.map((piece) => Math.round(piece * 100));
      expect(Number(result)).toBe(cents / 100);
      expect(inUse).toEqual(expect.arrayContaining(values));
      expect(total(values)).toBe(Math.round(cents / inUse[0]) * inUse[0]);
      expect(values).toHaveLength(fewest[total(values)]);
    });
    check(property, 150);
  });

  test('each row is worth what it says, and the easy way is notes less their change', () => {
    const property = fc.property(amounts, (cents) => {
      fc.pre(cents >= inUse[0]);
      const [{ groups }] = paying((cents / 100).toFixed(2), currency).summary.pictures;
      const said = groups.map(({ label }) =>
        Math.round(Object.values(label.values)[0].money * 100)
      );
      expect(groups.map(worth)).toEqual(said);
      const [exact, easy = exact, change = { piles: [] }] = groups;
      expect(worth(easy) - worth(change)).toBe(worth(exact));
      expect(easy.piles.filter(({ kind }) => kind === 'coin')).toEqual([]);
    });
    check(property, 150);
  });
});

test.each([
  ['7.20', 'NZD', '5 2 0.2', ''],
  ['7.24', 'NZD', '5 2 0.2', 'In cash that is $7.20.'],
  ['7.25', 'NZD', '5 2 0.2 0.1', 'In cash that is $7.30. Some shops make it $7.20.'],
  ['20.43', 'AUD', '20 0.2 0.2 0.05', 'In cash that is $20.45.'],
  ['0.30', 'CAD', '0.25 0.05', ''],
  ['0.02', 'CHF', '', 'In cash that is CHF 0.00.'],
  ['0.03', 'GBP', '0.02 0.01', ''],
])('%s %s is paid with %s', (amount, currency, expected, note) => {
  const { pieces, summary } = paying(amount, currency);
  expect([pieces.join(' '), summary.notes.map(written).join()]).toEqual([expected, note]);
});

test.each([
  ['1.50', 500],
  ['12.30', 2000],
  ['22.70', 2500],
  ['27.20', 3000],
  ['41.20', 5000],
  ['61.10', 7000],
  ['130.40', 13500],
  ['15', undefined],
])('the easy way to pay £%s is %s pence', (amount, pence) => {
  const [, easy] = paying(amount, 'GBP').summary.pictures[0].groups;
  expect(easy && worth(easy)).toBe(pence);
});

test('the easy way never breaks a 1000-franc note', () => {
  expect(worth(paying('508.85', 'CHF').summary.pictures[0].groups[1])).toBe(51_000);
});

test('reading the answer aloud names each note and coin', () => {
  const said = translatorFor('en').toSpeechText(...summarySentences(paying('5.40', 'NZD').summary));
  expect(said).toContain(
    'These make five dollars forty: a note of five dollars, two coins of twenty cents. Or the easy way'
  );
});

test.each([
  ['5', undefined, 'currency'],
  ['5', 'JPY', 'currency'],
  ['5.001', 'NZD', 'amount'],
  ['-5', 'NZD', 'amount'],
  ['9'.repeat(30), 'NZD', 'amount'],
])('%s in %s is refused at its %s', (amount, currency, field) => {
  expect(paying(amount, currency)).toMatchObject({ ok: false, refusal: { field } });
});
