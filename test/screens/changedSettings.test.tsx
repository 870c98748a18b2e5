/** A setting is changed while forms hold numbers and answers. */
import { screen } from '@testing-library/react-native';

import { fill, open, shown, tap, tapId } from '../support/app';

async function change(setting, tab) {
  await tapId('tab-settings');
  for (const name of [setting].flat()) await tap(name);
  await tapId(`tab-${tab}`);
}

test('a time keeps its half of the day, and its answer, on either clock', async () => {
  await open({ clock: 'h12' });
  await tapId('tab-time');
  await fill({ From: '930', To: '515' });
  await tap('Work it out');
  await change(/^24/, 'time');
  expect(screen.getByDisplayValue('17:15')).toBeVisible();
  expect(shown('answer-card')).toContain('7h45min');

  await fill({ From: '5', To: '6' });
  await change(/^12/, 'time');
  await tap('Work it out');
  expect(shown('answer-card')).toContain('5:00amto6:00am');
});

test('a decimal is rewritten with the new mark, and what cannot be read is left alone', async () => {
  await open();
  await tapId('tab-percent');
  await fill({ Percent: '1..5', 'Of this number': '1.125' });
  await change('Deutsch', 'percent');
  for (const text of ['1..5', '1,125']) expect(screen.getByDisplayValue(text)).toBeVisible();
});

test('so are the rows of a list, which keep their units', async () => {
  await open();
  for (const name of ['Everyday', /^Scale a recipe/]) await tap(name);
  await fill({ 'Recipe is for': '2', 'Cooking for': '4' });
  await fill({ 'In the recipe: Amount': '1.25 kg flour\n3 eggs' });
  for (const name of ['Back', 'Back']) await tap(name);
  await change(/^Comma/, 'calculator');
  for (const name of ['Everyday', /^Scale a recipe/, 'Work it out']) await tap(name);
  expect(screen.getByDisplayValue('1,25')).toBeVisible();
  expect(shown('answer-card')).toContain('flour2,5kgeggs6');
});

test('an answer with no money in it outlasts a change of currency', async () => {
  await open({ currency: 'NZD' });
  await tapId('tab-percent');
  await fill({ Percent: '10', 'Of this number': '50' });
  await tap('Work it out');
  await change([/^Currency/, /euro/i], 'percent');
  expect(shown('answer-card')).toContain('5');
});
