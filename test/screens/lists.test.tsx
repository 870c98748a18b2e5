import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fill, open, restart, settle, shown, tap, tapId, tapKeys } from '../support/app';

const boxes = () =>
  screen.getAllByTestId('list-row').flatMap((each) => each.findAllByType('TextInput'));
const values = () => boxes().map(({ props }) => props.value);
const row = (at) => shown(screen.getAllByTestId('list-row')[at]);

async function goToAverage() {
  await tap('Everyday');
  await tap(/^Average/);
}

async function openAverage() {
  const app = await open();
  await goToAverage();
  return app;
}

/** As a phone does it: the box gets spaces in place of the line breaks. */
function paste(label, text, onClipboard = text) {
  jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(onClipboard);
  return fill({ [label]: text.replace(/\r?\n/g, ' ') });
}

test('"next" adds a row after each number, and the blank last row is left out', async () => {
  const { storage } = await openAverage();
  fireEvent(boxes()[0], 'focus');
  for (const key of '4 next 7 next 1 0 next submit'.split(' ')) await tapId(`pad-${key}`);
  expect(values()).toEqual(['4', '7', '10', '']);
  expect(screen.getByText('The average is 7')).toBeVisible();
  expect(storage.saved('history')[0].tokens).toEqual({ mode: 'average', values: ['4', '7', '10'] });
});

test('Undo brings back a removed row, a cleared list and a paste, and keeps what was typed since', async () => {
  await openAverage();
  await paste('Number 1', '100\r\n200\r\n300\r\n');
  await tap('Delete Number 2');
  await fill({ 'Number 2': '333' });
  await tap('Undo');
  expect(values()).toEqual(['100', '200', '333']);
  await tap('Start afresh');
  expect(values()).toEqual(['', '']);
  await tap('Undo');
  await fill({ 'Number 3': '5' });
  expect(values()).toEqual(['100', '200', '5']);
  await tap('Undo');
  expect(values()).toEqual(['']);
});

test('a cleared list is on offer only until a new one is begun', async () => {
  await openAverage();
  await fill({ 'Number 1': '8', 'Number 2': '6' });
  for (const name of ['Work it out', 'Start afresh', 'Undo']) await tap(name);
  expect(values()).toEqual(['8', '6']);
  await tap('Start afresh');
  await fill({ 'Number 1': '1' });
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a removed row is on offer only until the next answer', async () => {
  await openAverage();
  await paste('Number 1', '1\n2\n3');
  for (const name of ['Delete Number 2', 'Work it out']) await tap(name);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('if the clipboard cannot be read, a flattened column is asked about', async () => {
  await openAverage();
  await paste('Number 1', '100\n200', '');
  await tap('Work it out');
  expect(row(0)).toContain('morethanonenumber');
  await tap('Use a row for each number');
  expect(values()).toEqual(['100', '200']);
});

test('a box that is no list does not join a column either', async () => {
  await open();
  await tapId('tab-percent');
  await paste('Of this number', '100\n200');
  await tap('Work it out');
  expect(shown('field-whole')).toContain("can'tbereadasonenumber");
});

test('a 51st row gets a message, and the list stays as it was', async () => {
  const column = Array.from({ length: 50 }, (_, at) => String(at));
  await openAverage();
  await paste('Number 1', column.join('\n'));
  fireEvent.press(screen.getByLabelText('Add a number'));
  expect(shown('field-values')).toContain('Alistcanhaveupto50rows.');
  await paste('Number 3', '1\n2');
  expect(shown('field-values')).toContain('nothingwaspasted');
  expect(values()).toEqual(column);
});

describe('a basket of 50 prices', () => {
  async function openBasket() {
    await open({ currency: 'NZD' }, { lists: { 'enough.prices': Array(50).fill('1') } });
    await tap('Everyday');
    await act(async () => fireEvent.press(screen.getByLabelText(/^Is it enough/)));
  }
  const totals = () => screen.getAllByTestId('list-row').map((each) => shown(each).split('far')[1]);
  const totalsFrom = (first) =>
    Array.from({ length: 50 }, (_, at) => (at > 0 ? `$${first + at}.00` : undefined));

  test('opens with a screenful of rows, and the others follow', async () => {
    await openBasket();
    expect(totals()).toEqual(totalsFrom(1).slice(0, 11));
    await settle();
    expect(totals()).toEqual(totalsFrom(1));
    expect(screen.getByLabelText('so far fifty dollars')).toBeVisible();
  });

  test('changes the totals in sight at once, and the others as the page scrolls', async () => {
    await openBasket();
    await settle();
    await fill({ 'Price 1': '7' });
    expect(totals().slice(0, 14)).toEqual(totalsFrom(7).slice(0, 14));
    fireEvent.scroll(screen.getByTestId('field-prices'), {
      nativeEvent: { contentOffset: { y: 1 } },
    });
    expect(totals()).toEqual(totalsFrom(7));
    fireEvent.press(screen.getByLabelText('Delete Price 1'));
    expect(totals()).toEqual(totalsFrom(1).slice(0, 49));
  });
});

test('a journey in parts gives the time to leave, and when each part starts', async () => {
  await open();
  await tapId('tab-time');
  await tap(/When do I leave/);
  await fill({ 'Be there at': '9:00', 'It takes: Minutes': '10' });
  await tap('Add a part of the journey');
  for (const key of '55') await tapId(`pad-${key}`);
  expect(row(1)).toContain('sofar1h5min');
  await tap('Work it out');
  expect(shown('answer-card')).toMatch(/Leaveat07:55.*Part2startsat08:05/);
});

test('a week of shifts: a new row is like the last, and 9 to 5 is not taken for a night', async () => {
  await open();
  await tap('Everyday');
  await tap(/^(What is my|My) pay/);
  await tap('Start and end');
  await fill({ 'Time worked: From': '22', 'Time worked: To': '6' });
  await tap('Add a shift');
  await tap('Take off a break: Shift 1');
  for (const key of '3 0 next 9 next 5 next 2 0 submit'.split(' ')) await tapId(`pad-${key}`);
  expect(row(1)).toContain('alongshift,pastmidnight');
  expect(screen.queryByTestId('pad-0')).toBeNull();
  await tap(/^Use nine.* to five.* in the evening/);
  expect([row(0), row(1)]).toEqual([
    expect.stringContaining('sofar7h30min'),
    expect.stringContaining('sofar15h30min'),
  ]);
  await tap('Work it out');
  expect(shown('answer-card')).toContain('Yourpayis$310.00');
});

test('the same shift is added again without typing it, in place of a blank row', async () => {
  await open();
  for (const name of ['Everyday', /^(What is my|My) pay/, 'Start and end']) await tap(name);
  expect(screen.queryByText('Same shift again')).toBeNull();
  await fill({ 'Time worked: From': '9:00', 'Time worked: To': '16:30' });
  for (const name of ['Same shift again', 'Add a shift', 'Same shift again']) await tap(name);
  expect(screen.getAllByTestId('list-row')).toHaveLength(3);
  expect(row(2)).toContain('sofar22h30min');
});

describe('an unfinished list', () => {
  const notice = () => screen.queryByText(/^This list is from before/);

  test('comes back after a restart, says so, and is gone once it has been answered', async () => {
    const app = await openAverage();
    await fill({ 'Number 1': '4', 'Number 2': '7.' });
    const read = jest.spyOn(app.storage, 'getItem');
    await restart(app);
    expect(read).not.toHaveBeenCalledWith('lists');
    await goToAverage();
    expect([values(), notice()]).toEqual([['4', '7.'], expect.anything()]);
    await tap('Start afresh');
    expect([app.storage.saved('lists'), notice()]).toEqual([{}, null]);
    await tap('Undo');
    expect(app.storage.saved('lists')).toEqual({ 'average.values': ['4', '7.'] });
    await tap('Work it out');
    expect(app.storage.saved('lists')).toEqual({});
  });

  test('stays on leaving the screen, and the next day says that it is old', async () => {
    await openAverage();
    await fill({ 'Number 1': '4' });
    for (const [hours, said] of [
      [0, null],
      [20, expect.anything()],
    ]) {
      await tapId('go-back');
      jest.setSystemTime(Date.now() + hours * 3_600_000);
      await tap(/^Average/);
      expect([values(), notice()]).toEqual([['4', ''], said]);
    }
  });

  test('of the wrong shape is not shown and costs no other, and Clear all deletes them all', async () => {
    const { storage } = await open(
      { afterEquals: 'stay' },
      { lists: { 'average.values': [4], later: ['x'] } }
    );
    await tapKeys('1+1=');
    await goToAverage();
    await fill({ 'Number 2': '5' });
    expect(storage.saved('lists')).toEqual({ 'average.values': ['', '5'], later: ['x'] });
    for (const id of ['go-back', 'go-back', 'tab-history']) await tapId(id);
    await tap('Clear all');
    await tap('Yes, clear all');
    await tapId('tab-calculator');
    await goToAverage();
    expect([values(), storage.saved('lists')]).toEqual([['', ''], {}]);
  });
});

test('an ingredient with no amount is told what to do', async () => {
  await open();
  await tap('Everyday');
  await tap(/^Scale a recipe/);
  await paste('In the recipe: Amount', '2 eggs\nsalt');
  await tap('Work it out');
  expect(row(1)).toContain('asforsalt,deletethisrow');
});

test('a basket takes several of one thing, and writes out the cents of a finished price', async () => {
  const { storage } = await open({ currency: 'NZD' });
  await tap('Everyday');
  await tap(/^Is it enough/);
  fireEvent(boxes()[0], 'focus');
  const keys =
    '4 point 5 next 2 multiply 3 point 9 9 next 1 point 2 multiply 3 next next 2 0 submit';
  for (const key of keys.split(' ')) await tapId(`pad-${key}`);
  expect(values()).toEqual(['4.50', '2×3.99', '1.20×3', '']);
  expect(row(1)).toBe('sofar$12.48');
  expect(shown('answer-card')).toMatch(/costs\$16\.08.*changeis\$3\.92.*Use\$3\.92inthecalculator/);
  expect(storage.saved('history')[0].tokens.prices).toEqual(['4.5', '2*3.99', '3*1.2']);
});

test('a finished time is written as a time, and is as it was typed when it is changed', async () => {
  await open();
  await tapId('tab-time');
  const from = () => screen.getByLabelText('From');
  fireEvent(from(), 'focus');
  for (const key of '8 3 0 next'.split(' ')) await tapId(`pad-${key}`);
  expect(from().props.value).toBe('08:30');
  fireEvent(from(), 'focus');
  await settle();
  expect(from().props).toMatchObject({ value: '830', selection: { start: 0, end: 3 } });
});
