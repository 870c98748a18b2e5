import * as fc from 'fast-check';

import { moneyIn } from '@/services/numbers';
import { changeIn, explain, summarySentences } from '@/services/questions';
import { CURRENCY_CODES } from '@/types/money';

import { check, TRANSLATORS, written } from '../../support/sums';

const [en, mi, de] = TRANSLATORS;
const IN = { en, mi, de };

test.each([
  ['55.99', 'NZD', 'en', '$55.99', 'fifty-five dollars ninety-nine'],
  ['0.99', 'USD', 'en', '$0.99', 'ninety-nine cents'],
  ['1', 'AUD', 'en', '$1.00', 'one dollar'],
  ['0', 'CAD', 'en', '$0.00', 'zero dollars'],
  ['5.05', 'NZD', 'en', '$5.05', 'five dollars and five cents'],
  ['5.5', 'EUR', 'en', '€5.50', 'five euros fifty'],
  ['1.01', 'GBP', 'en', '£1.01', 'one pound and one penny'],
  ['0.5', 'GBP', 'en', '£0.50', 'fifty pence'],
  ['1.799', 'NZD', 'en', '$1.799', 'one dollar and seventy-nine point nine cents'],
  ['0.0056', 'NZD', 'en', '$0.0056', 'zero point five six cents'],
  ['1|3', 'NZD', 'en', '≈ $0.3333', 'about thirty-three point three three cents'],
  ['1234.5', 'CHF', 'en', 'CHF 1 234.50', 'one thousand two hundred and thirty-four francs fifty'],
  ['182.13', undefined, 'en', '182.13', 'one hundred and eighty-two point thirteen'],
  ['5.05', undefined, 'en', '5.05', 'five point zero five'],
  ['20', undefined, 'en', '20.00', 'twenty'],
  ['55.99', 'EUR', 'de', '55,99 €', 'fünfundfünfzig Euro neunundneunzig'],
  ['1.01', 'EUR', 'de', '1,01 €', 'ein Euro und ein Cent'],
  ['0.001', 'EUR', 'de', '0,001 €', 'null Komma eins Cent'],
  ['0.2', 'CHF', 'de', 'CHF 0,20', 'zwanzig Rappen'],
  ['1.2', 'NZD', 'mi', '$1.20', 'kotahi tāra me te rua tekau hēneti'],
])('%s %s in %s is %s', (amount, currency, language, figures, words) => {
  const money = moneyIn(currency)(amount);
  expect(IN[language].toFigures(money).replace(/\s/g, ' ')).toBe(figures);
  expect(IN[language].toSpeechText(money)).toBe(words);
});

test.each(Object.keys(IN))('no two amounts sound the same in %s', (language) => {
  const wholes = [0, 1, 5, 20, 25, 50, 100, 105, 120, 150, 1000, 1005];
  const amounts = wholes.flatMap((whole) =>
    ['00', '01', '05', '20', '25', '50', '005', '205'].map((cents) => `${whole}.${cents}`)
  );
  for (const currency of [undefined, 'EUR']) {
    const said = amounts.map((amount) => IN[language].toSpeechText(moneyIn(currency)(amount)));
    expect(new Set(said).size).toBe(amounts.length);
  }
});

test('a step names its amounts as money, and no other number', () => {
  const { steps } = explain({ mode: 'addTax', amount: '80', rate: '15', currency: 'NZD' });
  const changes = steps.flatMap((step) => changeIn(step, false));
  expect(changes.map(written)).toEqual(['15% × $80.00 = $12.00', '$80.00 + $12.00 = $92.00']);
  expect(en.toSpeechText(changes[0])).toBe(
    'fifteen percent, times eighty dollars, equals twelve dollars'
  );
});

test.each([
  ['79.99', '30', 'You pay £55.99 You save £24.00. This is rounded to the nearest penny.'],
  ['1.799', '0.1', 'You pay about £1.797 You save about £0.002.'],
  ['~10.01', '50', 'You pay about £5.01'],
])('£%s less %s%% is said as money', (amount, rate, said) => {
  const { summary } = explain({ mode: 'percentOff', amount, rate, currency: 'GBP' });
  expect(summarySentences(summary).map(written).join(' ')).toContain(said);
});

test('a currency never changes a result', () => {
  const property = fc.property(
    fc.nat(99_999),
    fc.constantFrom(...CURRENCY_CODES),
    (cents, currency) => {
      const question = { mode: 'removeTax', amount: String(cents / 100), rate: '15' };
      expect(explain({ ...question, currency }).result).toBe(explain(question).result);
    }
  );
  check(property, 50);
});

test('an unknown currency is refused', () => {
  expect(explain({ mode: 'split', total: '10', people: '3', currency: 'XYZ' }).ok).toBe(false);
});
