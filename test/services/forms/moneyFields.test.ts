import { cashField, parseField, RATE_FIELDS } from '@/services/forms';

import { translatorFor, written } from '../../support/sums';

const FIELD = cashField('field.price');
const using = (currency) => translatorFor('en', { getCurrency: () => currency });

test.each([
  ['$4.50', 'NZD', '4.50'],
  ['NZ$4.50', 'NZD', '4.50'],
  ['C$4.50', 'CAD', '4.50'],
  ['4.50 CAD', 'CAD', '4.50'],
  ['50c', 'AUD', '0.50'],
  ['25¢', 'USD', '0.25'],
  ['5 tāra', 'NZD', '5'],
  ['4,50 €', 'EUR', '4.50'],
  ['5€50', 'EUR', '5.50'],
  ['5,-', 'EUR', '5'],
  ['99p', 'GBP', '0.99'],
  ['£1.50p', 'GBP', '1.50'],
  ['Fr. 4.50', 'CHF', '4.50'],
  ["CHF 1'234.50", 'CHF', '1234.50'],
  ['20 Rp.', 'CHF', '0.20'],
  ['50p', undefined, '0.50'],
])('%s in %s is %s', (typed, currency, value) => {
  expect(parseField(FIELD, typed, using(currency))).toEqual({ ok: true, value });
});

test.each([
  ['4,50 €', 'NZD', 'money.otherCurrency', ['$4.50']],
  ['99p', 'NZD', 'money.otherCurrency', ['$0.99']],
  ['US$5', 'NZD', 'money.otherCurrency', ['$5.00']],
  ['¥500', 'EUR', 'money.otherCurrency', ['€500.00']],
  ['50c', 'GBP', 'money.otherCurrency', ['£0.50']],
  ['4, 12', 'NZD', 'number.oneOrTwo', ['4.12', '4', '12']],
  ['1.299 €', 'EUR', 'number.ambiguous', ['1 299', '1.299']],
  ['10%', 'NZD', 'money.notPercent', []],
])('%s in %s is asked about', (typed, currency, key, offers) => {
  const { refusal, mends } = parseField(FIELD, typed, using(currency));
  expect([refusal.key, mends.map(({ shown }) => written(shown))]).toEqual([key, offers]);
});

test('choosing a reading of 1.299 € does not make it dollars unasked', () => {
  const { refusal, mends } = parseField(FIELD, '1.299 €', using('NZD'));
  expect(refusal.key).toBe('money.otherCurrency');
  expect(mends.map(({ shown }) => written(shown))).toEqual(['$1 299.00', '$1.299']);
});

test('$5 is not read as 5%', () => {
  const { refusal } = parseField(RATE_FIELDS.percentPresets, '$5', using('NZD'));
  expect(refusal.key).toBe('percent.notMoney');
});

test('a last answer in another currency is not offered', () => {
  const last = { kind: 'money', number: '4.50', currency: 'EUR' };
  expect(FIELD.suggest(last, using('NZD'))).toBeNull();
  expect(written(FIELD.suggest(last, using('EUR')).shown)).toBe('€4.50');
});
