import { screen } from '@testing-library/react-native';

import { fill, open, shown, tap, tapId, tapKeys } from '../support/app';

async function openMeaning(sum) {
  const app = await open({ afterEquals: 'stay' });
  await tapKeys(`${sum}=`);
  await tapId('answer-line');
  return app;
}

test('a number is seen in each form, and heard digit by digit', async () => {
  const { speechEngine } = await openMeaning('12000+345.25');
  await tap('Digit by digit');
  await tap('Hear every digit');
  expect(speechEngine.queue).toEqual(['one, two. three, four, five. point. two, five']);
  await tap('three, four, five');
  expect(speechEngine.queue).toEqual(['three, four, five']);

  await tap('Fraction', 'radio');
  expect(shown('digit-groups')).toMatch(/345three,four,fiveand1one\/over4four$/);
  await tap('Percent', 'radio');
  expect(shown('digit-groups')).toMatch(/1one234two,three,four525five,two,five%percent$/);
});

test('it is rounded from its exact value, once a place is chosen', async () => {
  const { storage } = await openMeaning('2333+1|3');
  await tap('Round it');
  await tap('Work it out');
  expect(screen.getByText('Tap one of these.')).toBeVisible();
  await tap('hundreds', 'radio');
  await tap('Work it out');
  expect(shown('answer-card')).toContain('isnearerto2300thanto2400');
  expect(storage.saved('history')[0]).toMatchObject({
    tokens: { mode: 'round', value: '2333|1|3', place: 2 },
    result: '2300',
  });
});

test('it is compared with another number, and History keeps the answer', async () => {
  await openMeaning('2-5');
  await tap('Compare it');
  await fill({ 'Second number': '−8' });
  await tap('Work it out');
  expect(shown('picture-pair')).toBe('−8−3−90');
  await tapId('go-back');
  await tapId('go-back');
  await tapId('tab-history');
  expect(shown(screen.getAllByTestId('history-row')[0])).toBe('Whichisbigger:−3or−8?−3isbigger');
});

test.each([
  ['1/3=', null, 'Decimal'],
  ['1/3=', 'Percent', 'Percent'],
  ['5/13=', 'Fraction', 'Fraction'],
  ['17/5=', 'Left over', 'Fraction'],
  ['5|13', null, 'Fraction'],
])('%s, with the chip %s, opens as a %s', async (keys, chip, form) => {
  await open({ afterEquals: 'stay' });
  await tapKeys(keys);
  if (chip) await tap(chip, 'radio');
  await tapId('open-meaning');
  expect(screen.getByRole('radio', { name: form })).toBeChecked();
  expect(screen.getByText('Where it lies')).toBeVisible();
});

test('from Workings too, it opens in the form that was shown', async () => {
  await open();
  await tapKeys('1/3=');
  await tapId('open-meaning');
  expect(screen.getByTestId('place-chart')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Decimal' })).toBeChecked();
});
