import { fireEvent, screen } from '@testing-library/react-native';

import { fill, open, restart, shown, tap, tapId, tapKeys } from '../support/app';

async function openQuestion(title) {
  const app = await open({ currency: 'NZD' });
  await tap('Everyday');
  await tap(title);
  return app;
}

test('packs are compared only once both have a unit, and a multipack needs only the keypad', async () => {
  await openQuestion(/^Which is cheaper/);
  await fill({
    'First pack: Size': '1.5L',
    'First pack: Price': '4.20',
    'Second pack: Price': '5',
  });
  expect(screen.getByText('one point five litres for four dollars twenty')).toBeVisible();
  fireEvent(screen.getByLabelText('Second pack: Size'), 'focus');
  for (const key of ['6', 'multiply', '3', '3', '0']) await tapId(`pad-${key}`);
  await tap('Work it out');
  expect(screen.getByText('Choose a unit for this number.')).toBeVisible();

  await tap(/^Second pack: Size, unit/);
  await tap('millilitres (ml)');
  await tap('Work it out');
  expect(screen.getByText('The second is cheaper')).toBeVisible();
});

test('of the four boxes for packs, only the one in use offers the last answer', async () => {
  await open({ currency: 'NZD', afterEquals: 'stay' });
  await tapKeys('3+4=');
  for (const name of ['Everyday', /^Which is cheaper/]) await tap(name);
  expect(screen.queryByText(/^Last answer/)).toBeNull();
  fireEvent(screen.getByLabelText('Second pack: Price'), 'focus');
  expect(screen.getAllByText(/^Last answer/)).toHaveLength(1);
  await tap('Last answer: $7.00');
  expect(screen.getByLabelText('Second pack: Price')).toHaveDisplayValue(/^7/);
});

test('1⅓ cups copied key by key is asked about, and its rounded answer says "about"', async () => {
  await openQuestion(/^Scale a recipe/);
  await fill({ 'Recipe is for': '6', 'Cooking for': '4', 'In the recipe: Amount': '11/3 cups' });
  await tap('Work it out');
  expect(screen.getByRole('button', { name: /three and two thirds/ })).toBeVisible();
  for (const name of [/one and (a|one) third/, 'Work it out']) await tap(name);
  expect(shown('answer-card')).toContain('Youneedabout34cupand2tablespoons');
});

test('a pasted recipe survives a restart, and has its exact amounts a tap away', async () => {
  const app = await openQuestion(/^Scale a recipe/);
  await fill({ 'Recipe is for': '6', 'Cooking for': '4' });
  await fill({ 'In the recipe: Amount': '250 g flour\n3 eggs' });
  await tap('Work it out');
  expect(shown('answer-card')).toContain('flourabout165geggs2');

  await restart(app);
  await tapId('tab-history');
  await tapId('history-open');
  await tap('Exact amounts');
  expect(
    screen.getByLabelText('flour. one hundred and sixty-six and two thirds grams')
  ).toBeVisible();
});
