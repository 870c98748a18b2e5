import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { deviceCurrency } from '@/services/device/currency';

import saved from '../fixtures/saved-1.0.json';
import { fill, open, restart, SEEN_ONLY, shown, tap, tapId } from '../support/app';

async function visit(title, settings = {}) {
  const app = await open(settings);
  await tap('Everyday');
  await tap(title);
  return app;
}

const historyRows = () => screen.getAllByTestId('history-row').map(shown);

test.each([
  [[{ languageCode: 'en', regionCode: 'US', currencyCode: 'CAD' }], 'CAD'],
  [[{ languageCode: 'en', regionCode: 'IN', currencyCode: 'INR' }], undefined],
  [[{ languageCode: 'de' }, { languageCode: 'de', regionCode: 'AT' }], 'EUR'],
  [[{ languageCode: 'de' }, { languageCode: 'en', regionCode: 'US' }], undefined],
])('a device with %j uses %s', (locales, currency) => {
  getLocales.mockReturnValueOnce(locales);
  expect(deviceCurrency()).toBe(currency);
});

test('a basket shows its total so far, and the change as a note and coins', async () => {
  await visit(/^Is it enough/);
  await fill({ 'Price 1': '4.50' });
  await tap('Add a price');
  await fill({ 'Price 2': '$18.20' });
  expect(shown('field-prices')).toContain('sofar$22.70');
  await tap('Work it out');
  expect(shown('answer-card')).toContain('Itallcosts$22.70');

  await fill({ 'I have': '30' });
  await tap('Work it out');
  expect(screen.getByText('seven dollars thirty', SEEN_ONLY)).toBeOnTheScreen();
  expect(shown('picture-cash')).toBe('$5$220c10c');
});

test('a tip is a percent or an amount, and one never turns into the other', async () => {
  await visit(/^Split a bill/);
  await fill({ 'The bill': '80', People: '4' });
  await tap('Add a tip');
  await tap('15%');
  await tap('Work it out');
  expect(shown('answer-card')).toContain('Eachpersonpays$23.00');

  await tap('Amount');
  expect(screen.queryByDisplayValue('15')).toBeNull();
  await tap('Percent');
  await fill({ Tip: '$8' });
  await tap('Work it out');
  expect(shown('answer-card')).toContain('Eachpersonpays$22.00');
});

test('with no sign, "Which coins?" asks for a currency and remembers it', async () => {
  const { storage } = await visit(/^Which coins/, { currency: 'none' });
  await fill({ 'It costs': '250.03' });
  await tap('Work it out');
  expect(shown('field-currency')).toContain('Tapthecurrencythatyouuse.');
  await tap('Pounds');
  await tap('Work it out');
  expect(shown('picture-cash')).toContain('Thesemake£250.03£50×52p1p');
  expect(storage.saved('settings').currency).toBe('GBP');
});

test('an entry keeps its currency when the setting changes', async () => {
  const app = await open();
  await tapId('tab-percent');
  await tap('Tax');
  await fill({ Amount: '100', 'Tax rate': '15' });
  await tap('Work it out');
  await tapId('tab-settings');
  await tap('Currency: NZ dollars');
  await tap('Euros');
  await tapId('tab-percent');
  expect(screen.queryByTestId('answer-card')).toBeNull();
  await tap('Work it out');

  await restart(app);
  await tapId('tab-history');
  expect(historyRows()).toEqual([
    expect.stringContaining('€115.00'),
    expect.stringContaining('$115.00'),
  ]);
});

test('entries from version 1.0 gain no currency', async () => {
  const history = saved.history.filter(({ kind }) => kind === 'everyday' || kind === 'tax');
  await open({}, { history });
  await tapId('tab-history');
  expect(historyRows().join()).toContain('Yourchangeis8.00');
  expect(historyRows().join()).not.toContain('$');
  expect(screen.queryByLabelText(/dollar/)).toBeNull();
});
