import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fill, open, restart, shown, tap, tapId, tapKeys } from '../support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const STAY = { afterEquals: 'stay' };

test('the chosen form is in Workings, on the calculator, in speech, Copy and History', async () => {
  const { speechEngine } = await open();
  await tapKeys('17/5=');
  expect(shown('answer-line')).toBe('=3.4');
  await tap('Left over');
  expect([shown('answer-line'), shown('mark-became')]).toEqual([
    '3,with2leftover',
    '3,with2leftover',
  ]);
  await tapId('go-back');
  expect(shown('result-line')).toMatch(/^3,with2leftoverthree,withtwoleftover/);
  await tap('Read the sum aloud');
  expect(speechEngine.calls.at(-1).text).toBe(
    'seventeen, divided by five is three, with two left over'
  );
  await tap('Copy the answer');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('3, with 2 left over');
  await tapId('tab-history');
  expect(shown('history-row')).toContain('3,with2leftover');
});

test('a choice for whole-number division outlasts a restart, and carrying on is exact', async () => {
  const app = await open(STAY);
  await tapKeys('17/5=');
  await tap('Left over');
  await restart(app);
  await tapKeys('22/7=');
  expect(shown('answer-line')).toBe('3,with1leftover');
  await tapKeys('*7=');
  expect(shown('answer-line')).toBe('=22');
  expect(screen.queryByTestId('answer-forms')).toBeNull();
});

test('any other choice stays with its own sum', async () => {
  const app = await open(STAY);
  await tapKeys('3/4=');
  await tap('Percent', 'radio');
  await tapId('key-clear');
  await tapId('key-undo');
  expect(shown('answer-line')).toBe('=75%');
  await restart(app);
  await tapKeys('1/4=');
  expect(shown('answer-line')).toBe('=0.25');
  await tapId('tab-history');
  await tap(/seventy-five percent/);
  expect(shown('answer-line')).toBe('=75%');
});

test('the examples last until the first sum is saved, and nothing brings them back', async () => {
  const app = await open(STAY);
  const examples = within(screen.getByTestId('examples')).getAllByRole('button');
  expect(examples.map(shown)).toEqual(['8+5', '3+?=10', '80−10%']);
  await tap(/^Try eighty/);
  await tapKeys('=');
  expect(shown('answer-line')).toBe('=72');
  await tapId('tab-history');
  await tap('Clear all');
  await tap('Yes, clear all');
  await restart(app);
  expect(screen.getByText('Tap the keys to make a sum.')).toBeVisible();
  expect(screen.queryByTestId('examples')).toBeNull();
});

test('What it means opens from a lone number and from an answer, but not from half a sum', async () => {
  await open();
  await tapKeys('67');
  await tap('What it means');
  expect(shown('place-chart')).toContain('60');
  await tapId('go-back');
  await tapKeys('+20');
  expect(screen.queryByRole('button', { name: 'What it means' })).toBeNull();
  await tapKeys('=');
  await tap('What it means');
  expect(shown('place-chart')).toContain('80');
});

test('decimal hours wait behind a chip', async () => {
  await open({ clock: 'h24' });
  await tapId('tab-time');
  await fill({ From: '9:45', To: '12:00' });
  await tap('Work it out');
  expect(shown('answer-card')).not.toContain('2.25');
  await tap('Decimal hours');
  expect(shown('answer-card')).toMatch(/^09:45to12:002.25hourstwopointtwofivehours/);
  await tap('What it means');
  expect(shown('place-chart')).toContain('0.05');
});
