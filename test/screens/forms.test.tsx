import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fill, open, SEEN_ONLY, shown, tap, tapId, tapKeys } from '../support/app';
import { drawnClock } from '../support/clock';

async function ask(fields) {
  await fill(fields);
  await tap('Work it out');
}

const drag = (id, first, ...points) =>
  act(() => fireGestureHandler(getByGestureTestId(id), [first, first, ...points]));

describe('Time', () => {
  test('check 7: 09:45 to 12:00, set on wheels and by steps, is 2 h 15 min', async () => {
    const { storage } = await open();
    await tapId('tab-time');
    await tap('Choose the time: From');
    drag('Hours', { absoluteY: 0 }, { absoluteY: 120 });
    drag('Minutes', { absoluteY: 0 }, { absoluteY: 560 });
    await tap('Minutes: less');
    await tap('Done');
    await ask({ To: '12:00' });
    await tap('Work it out');
    expect(shown('answer-card')).toMatch(/^09:45to12:002h15mintwohoursandfifteenminutes/);
    expect(shown('picture-clock')).toBe('09:4512:00123456789101112');
    expect(drawnClock()).toEqual({ hands: [], arcs: Array(3).fill([9.75, 10.875, 12]) });
    expect(storage.saved('history')).toMatchObject([{ kind: 'time', result: '135' }]);

    await tapId('tab-history');
    await tap(/^nine forty-five in the morning to noon/);
    expect(screen.getByText('Count to the next hour')).toBeVisible();
    await tap('Decimal hours');
    await tap('Use 2.25 in the calculator');
    expect(shown('sum-line')).toBe('2.25');
  });

  test('check 8: 22:00 to 01:00, set by hand, asks about midnight and gives 3 h', async () => {
    await open();
    await tapId('tab-time');
    await fill({ From: '21:45' });
    await tap('Choose the time: From');
    await tap('Clock');
    drag('hands', { x: 50, y: 130 }, { x: 80, y: 60 }, { x: 130, y: 40 });
    await tap('Done');
    await ask({ To: '100' });
    expect(screen.getByText('Did it go past midnight?')).toBeVisible();
    await tap('Yes');
    expect(shown('answer-card')).toMatch(/^22:00to01:00thenextday3hthreehours/);
    expect(screen.getByRole('switch')).toBeChecked();

    await ask({ From: '9am', To: '5pm' });
    expect(shown('answer-card')).toContain('8heighthours');
  });

  test('No to midnight offers the afternoon, and a break comes off', async () => {
    await open({ clock: 'h12' });
    await tapId('tab-time');
    await tap('Take off a break');
    await ask({ From: '9:00', To: '5:00 am', 'Break: Minutes': '30' });
    await tap('No');
    expect(screen.getByText('Swap the times')).toBeVisible();
    await tap(/Did you mean 5:00.pm\?/);
    expect(shown('answer-card')).toContain('7h30min');
    expect(screen.getByDisplayValue('5:00 pm')).toBeVisible();
  });

  test('bad input gets a message at its field and stays there', async () => {
    const { storage } = await open();
    await tapId('tab-time');
    await tap(/When do I leave/);
    await ask({ 'Be there at': '25:70', 'It takes: Hours': '1000' });
    expect(within(screen.getByTestId('field-end')).getByText(/not on the clock/)).toBeVisible();
    expect(shown('field-partsMin')).toContain('999h');
    expect([screen.getByLabelText('Be there at').props.value, storage.writes]).toEqual([
      '25:70',
      ['lists'],
    ]);
    await ask({ 'Be there at': '9.10', 'It takes: Hours': '', 'It takes: Minutes': '45' });
    expect(screen.getByText('Leave at 08:25')).toBeVisible();
  });

  test('a list of durations adds up once its empty row is removed', async () => {
    await open();
    await tapId('tab-time');
    await tap(/^Add durations/);
    await tap('Add another');
    await ask({
      'Duration 1: Minutes': '50',
      'Duration 3: Hours': '1',
      'Duration 3: Minutes': '25',
    });
    expect(shown(screen.getAllByTestId('list-row')[1])).toContain('Thisrowisempty');
    await tap('Delete Duration 2');
    await tap('Work it out');
    expect(shown('answer-card')).toMatch(/^50min\+1h25min2h15min/);
  });
});

describe('Percent, tax and everyday', () => {
  test('check 9: removing 15% tax from 115 gives 100.00, and a change takes the answer away', async () => {
    const { storage } = await open({ decimalMode: 'fixed' });
    await tapId('tab-percent');
    await tap('Tax');
    await tap('Remove tax');
    await tap('15%');
    await ask({ Amount: '115' });
    expect(shown('answer-card')).toContain('Beforetax$100.00Taxat15%$15.00Withtax$115.00');
    expect(screen.getByTestId('picture-square')).toBeVisible();
    expect(storage.saved('history')).toMatchObject([{ kind: 'tax', result: '100' }]);
    await tap('20%');
    expect(screen.queryByTestId('answer-card')).toBeNull();
  });

  test('an ambiguous number offers both readings, and 0.011 is never 11', async () => {
    await open({ decimalSeparator: 'comma' });
    await tapId('tab-percent');
    await ask({ 'Of this number': '0.011', Percent: '100' });
    expect(screen.getByText('100% of 0,011 is 0,011')).toBeVisible();
    await ask({ 'Of this number': '1.234' });
    expect(screen.getByRole('button', { name: 'Use one point two three four' })).toBeVisible();
    await tap(/^Use one thousand/);
    expect(screen.getByText('one thousand two hundred and thirty-four')).toBeVisible();
  });

  test('a third typed as a percent asks what it is a third of', async () => {
    await open();
    await tapId('tab-percent');
    await ask({ Percent: '1/3', 'Of this number': '30' });
    await tap('Use thirty-three and one third percent');
    await tap('Work it out');
    expect(screen.getByText('ten', SEEN_ONLY)).toBeOnTheScreen();
  });

  test('a bill is split from the last answer', async () => {
    await open({ afterEquals: 'stay' });
    await tapKeys('60+40=');
    await tap('Everyday');
    await tap(/^Split a bill/);
    await fill({ People: '3' });
    await tap('Last answer: $100.00');
    await tap('Work it out');
    expect(shown('answer-card')).toContain('1personpays$33.342peoplepay$33.33');
    await tapId('go-back');
    await tap(/^Split a bill/);
    expect(screen.getByDisplayValue('100.00')).toBeVisible();
  });

  test('a recipe keeps its fractions, in the calculator too', async () => {
    await open({ afterEquals: 'stay' });
    await tapKeys('2*');
    await tap('Everyday');
    await tap(/^Scale a recipe/);
    await tap('three quarters');
    await ask({ 'Recipe is for': '4', 'Cooking for': '6' });
    expect(screen.getByText('one and one eighth', SEEN_ONLY)).toBeOnTheScreen();
    await tap(/in the calculator/);
    await tapKeys('=');
    expect(screen.getByText('two and one quarter', SEEN_ONLY)).toBeOnTheScreen();
  });
});
