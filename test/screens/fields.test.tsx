import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import en from '@/i18n/en.json';

import { fill, open, shown, tap, tapId, tapKeys } from '../support/app';

async function ask(fields) {
  await fill(fields);
  await tap('Work it out');
}

async function openTime(settings) {
  const app = await open(settings);
  await tapId('tab-time');
  return app;
}

const touch = (id, ...points) => act(() => fireGestureHandler(getByGestureTestId(id), points));

test('on a 12-hour clock, checks 7 and 8 need no extra tap, and Yes holds while the times do', async () => {
  await openTime({ clock: 'h12' });
  await ask({ From: '09:45', To: '12:00' });
  expect(shown('answer-card')).toContain('2h15min');
  await ask({ From: '22:00', To: '01:00' });
  await tap('Yes');
  expect(shown('answer-card')).toContain('3hthreehours');
  await tap('Take off a break');
  await ask({ 'Break: Minutes': '30' });
  expect(shown('answer-card')).toContain('2h30min');
  await ask({ To: '12:30' });
  await tap('Yes');
  expect(shown('answer-card')).toContain('2htwohours');
});

test('a bare start is in the daytime, and a tapped half survives retyping', async () => {
  await openTime({ clock: 'h12', language: 'de' });
  await fill({ Von: '3:45' });
  expect(screen.getByRole('radio', { name: /nachm/ })).toBeChecked();
  await tap(/nachts/);
  expect(screen.getByDisplayValue('3:45 nachts')).toBeVisible();
  await fill({ Von: '' });
  await fill({ Von: '4:15' });
  expect(screen.getByRole('radio', { name: /morgens/ })).toBeChecked();
});

test('the next day goes off with new times, and asks before it gives more than a day', async () => {
  await openTime();
  await tap(/^Ends the next day/);
  await ask({ From: '22:00', To: '6:15' });
  expect(shown('answer-card')).toContain('8h15min');
  await ask({ From: '9:00', To: '17:00' });
  expect(shown('answer-card')).toContain('8heighthours');
  await tap(/^Ends the next day/);
  await ask({});
  expect(shown('field-nextDay')).toContain('longerthanawholeday');
  await tap(/^Use .* the next day/);
  await ask({});
  expect(shown('answer-card')).toContain('32h');
});

test('a wheel row and a numeral can be tapped, and the middle of a hand dragged', async () => {
  await openTime();
  await fill({ From: '02:20' });
  await tap('Choose the time: From');
  touch('Hours-tap', { y: 140 });
  expect(shown('picked-time')).toBe('03:20');
  await tap('Clock');
  touch('hands', { x: 164, y: 150 }, { x: 164, y: 150 }, { x: 130, y: 170 });
  expect(shown('picked-time')).toBe('03:30');
  touch('hands-tap', { x: 130, y: 230 });
  expect(shown('picked-time')).toBe('06:30');
});

test('an answer deleted from History is saved when it is worked out again', async () => {
  const { storage } = await openTime();
  await ask({ From: '9:00', To: '10:00' });
  await tapId('tab-history');
  await tapId('history-delete');
  await tapId('tab-time');
  await ask({});
  expect(storage.saved('history')).toMatchObject([{ result: '60' }]);
});

test('over-long text is refused as it arrives, and an emptied box offers the last answer', async () => {
  await openTime();
  await ask({ From: '9:00', To: '10:00' });
  await tap(/^Elapsed/);
  await fill({ 'It takes: Hours': '1'.repeat(5000) });
  expect(shown('field-durationMin')).toContain('toolong');
  expect(screen.getByLabelText('It takes: Hours').props.value).toHaveLength(5000);
  await fill({ 'It takes: Hours': '' });
  expect(shown('field-durationMin')).toContain('Lastanswer:1h');
});

test('a third stays a third in a recipe', async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('1/3=');
  await tap('Everyday');
  await tap(/^Scale a recipe/);
  await tap('Last answer: 1/3');
  await ask({ 'Recipe is for': '2', 'Cooking for': '6' });
  expect(screen.getByText('You need 1')).toBeVisible();
});

test('"went down by 25%" hands over 25%', async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('200-');
  await tapId('tab-percent');
  await tap(/Choose another question/);
  await tap(new RegExp(`^${en.ask.change.title.slice(0, -1)}`));
  await ask({ 'It was': '80', 'It is now': '60' });
  await tap('Use 25% in the calculator');
  await tapKeys('=');
  expect(shown('result-line')).toContain('150');
});
