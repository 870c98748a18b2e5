import { act, screen } from '@testing-library/react-native';

import { fill, open, restart, shown, tap, tapId } from '../support/app';

async function openQuestion(title) {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 58));
  const app = await open();
  await tap('Everyday');
  await tap(title);
  return app;
}

test('days are counted from today, and nothing says so once that is past', async () => {
  const app = await openQuestion(/^How many days/);
  await tap('Work it out');
  expect(screen.getByText('Tap the box and choose a date.')).toBeVisible();
  await tap('To: Choose a date');
  await tap('Monday the twenty-fifth of January');
  await tap('Work it out');
  expect(shown('answer-card')).toMatch(/In18days.*Tomorrowisday1/);

  await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));
  expect(shown('pick-from')).toBe('TodayFriday8January');
  expect(screen.queryByTestId('answer-card')).toBeNull();
  await tap('Work it out');
  expect(shown('answer-card')).toContain('In17days');

  jest.setSystemTime(new Date(2027, 0, 15));
  await restart(app);
  await tapId('tab-history');
  await tap(/^From Thursday the seventh of January to Monday/);
  expect(shown('answer-card')).toMatch(/January18days.*Friday8Januaryisday1/);
});

test('a birthday decades ago is a few taps away, and the calendar stops at 1900', async () => {
  await openQuestion(/^How many days/);
  for (const name of [
    /^From: Today/,
    /^Change the year/,
    'Earlier years',
    'Earlier years',
    '1985',
    'March',
    /^Sunday the third/,
  ])
    await tap(name);
  expect(shown('pick-from')).toBe('Sunday3March1985');

  await tap(/^From: Sunday/);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('3');
  await tap(/^Change the year/);
  for (let page = 0; page < 4; page++) await tap('Earlier years');
  expect(screen.getByRole('radio', { name: '1900' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Earlier years' })).toBeDisabled();
  await tap('Today');
  expect(shown('pick-from')).toBe('TodayThursday7January');
});

test('a date that was found can be counted on from', async () => {
  await openQuestion(/^What date/);
  await fill({ 'How many?': '6' });
  for (const name of ['Weeks', 'Work it out']) await tap(name);
  expect(shown('answer-card')).toContain('6weeksafterThursday7JanuaryThursday18February');

  await tap('Last answer: Thursday 18 February');
  await fill({ 'How many?': '-3' });
  for (const name of ['Days', 'Work it out', 'Use three back', 'Work it out']) await tap(name);
  expect(screen.getByRole('radio', { name: 'Count back' })).toBeChecked();
  expect(shown('answer-card')).toContain('3daysbeforeThursday18FebruaryMonday15February');
});

test('a number of days is not offered as money', async () => {
  await openQuestion(/^How many days/);
  await tapId('pick-to');
  for (const name of [/twentieth/, 'Work it out', 'Back', /^Split a bill/]) await tap(name);
  expect(screen.queryByText(/^Last answer/)).toBeNull();
  for (const name of ['Back', /^Change units/]) await tap(name);
  expect(screen.getByText(/^Last answer: 13.days/)).toBeVisible();
});
