import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { BackHandler, Modal, Platform } from 'react-native';

import { QUESTIONS } from '@/services/questions';

import { open, settle, shown, tap, tapId } from '../support/app';
import { exampleFor, wayTo } from '../support/forms';

jest.mock('expo-haptics', () => {
  const vibrate = jest.fn(async () => {});
  return {
    ...jest.requireActual('expo-haptics'),
    impactAsync: vibrate,
    performAndroidHapticsAsync: vibrate,
  };
});

const KEYS = {
  '.': 'point',
  '/': 'fraction',
  ' ': 'fraction',
  ':': 'colon',
  '-': 'minus',
  '%': 'percent',
  '⌫': 'delete',
};

const box = (label) => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
const labelInUse = () =>
  screen.getByTestId('box-in-use').findByType('TextInput').props['aria-label'];
const keysShown = () =>
  screen
    .queryAllByTestId(/^pad-/)
    .map(({ props }) => props.testID.slice(4))
    .join(' ');
const select = (label, start, end = start) =>
  fireEvent(box(label), 'selectionChange', { nativeEvent: { selection: { start, end } } });

/** All before the first is drawn, as the quickest fingers would. */
async function type(text) {
  const keys = [...text].map((key) => screen.getByTestId(`pad-${KEYS[key] ?? key}`));
  await act(async () => keys.forEach((key) => fireEvent.press(key)));
}

async function openAt(tab, label, settings = {}) {
  const app = await open(settings);
  await tapId(`tab-${tab}`);
  fireEvent(box(label), 'focus');
  return app;
}

describe.each(['magnitude', 'traditional'])('on the %s keypad', (layout) => {
  test.each(QUESTIONS)('$mode is filled in by touch', async (definition) => {
    const { question, entries } = exampleFor(definition);
    const { storage } = await open({ layout });
    const press = (name) => act(async () => fireEvent.press(screen.getAllByLabelText(name).at(-1)));
    const next = () =>
      keysShown() ? press('next') : fireEvent(box(labelInUse()), 'submitEditing');
    for (const name of wayTo(definition)) await tap(name, /button|radio|tab/);
    for (const { control, box: label, text, isName, needsTap } of entries) {
      if (control) {
        await press(control);
        continue;
      }
      // A story ends at its second number.
      if (!text && screen.queryByTestId('pad-submit')) continue;
      if (needsTap || !screen.queryByTestId('box-in-use')) fireEvent(box(label), 'focus');
      // A row that has just been added is in use already.
      else if (labelInUse() !== label) await next();
      // In a basket, the first "next" adds a row and the second leaves it empty.
      if (labelInUse() !== label) await next();
      expect([labelInUse(), box(label).props.inputMode]).toEqual([
        label,
        isName ? undefined : 'none',
      ]);
      if (isName) fireEvent.changeText(box(label), text);
      else await type(text);
    }
    while (screen.queryByTestId('pad-next')) await press('next');
    await (keysShown() ? tapId('pad-submit') : tap('Work it out'));
    expect(storage.saved('history')).toMatchObject([{ tokens: question }]);
    expect(keysShown()).toBe('');
  });
});

test('the keypad replaces the tabs, with only the keys that the box needs', async () => {
  await openAt('time', 'From');
  expect(keysShown()).toBe('0 1 2 3 4 5 6 7 8 9 colon delete hide next');
  expect(screen.queryByTestId('tab-time')).toBeNull();
  await tap('next');
  expect(keysShown()).toMatch(/9 colon delete hide submit$/);
  await tap('Take off a break');
  expect(keysShown()).toMatch(/9 delete hide submit$/);
  fireEvent(box('Break: Hours'), 'focus');
  expect(keysShown()).toMatch(/9 point delete hide next$/);
  await tap('Delete Break');
  expect(screen.getByTestId('tab-time')).toBeVisible();
});

test('a key acts at the caret, and at the end of what a chip put there', async () => {
  await openAt('percent', 'Percent', { layout: 'traditional', decimalSeparator: 'comma' });
  expect(keysShown()).toBe('7 8 9 4 5 6 1 2 3 0 point delete fraction hide next');
  await type('145');
  fireEvent(box('Percent'), 'pressIn');
  select('Percent', 1, 2);
  await type('29⌫.');
  expect(box('Percent').props).toMatchObject({ value: '12,5', selection: { start: 3, end: 3 } });
  await tap('50%');
  await type('0');
  expect(box('Percent').props.value).toBe('500');
});

if (Platform.OS === 'android') {
  test('a late report of an earlier caret swaps no digits', async () => {
    await openAt('percent', 'Percent');
    await type('12');
    select('Percent', 1);
    await type('3');
    expect(box('Percent').props.value).toBe('123');
  });

  test('Back hides the keypad and stays on the tab', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openAt('time', 'From');
    await act(async () => expect(listen.mock.lastCall[1](undefined)).toBe(true));
    expect(screen.getByTestId('tab-time')).toBeSelected();
  });
}

test('keys speak and vibrate', async () => {
  const { speechEngine } = await openAt('time', 'From', { readAloud: true });
  jest.mocked(Haptics.impactAsync).mockClear();
  for (const key of ['9', 'colon', 'delete', 'hide']) await tapId(`pad-${key}`);
  expect(speechEngine.calls.map(({ text }) => text)).toEqual(['nine', 'colon', 'delete', 'hide']);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(4);
});

test('the keypad moves to the first box with a message', async () => {
  await openAt('percent', 'Of this number');
  await type('80');
  await tap('work it out');
  expect(labelInUse()).toBe('Percent');
  expect(screen.getByTestId('message-in-use')).toBeVisible();
});

test('in a rate dialog, Back hides the keypad first, and the last key saves', async () => {
  const { storage } = await open();
  await tapId('tab-settings');
  await tap(/^Quick percents/);
  await tap(/^Add a.* percent/);
  fireEvent(box('Percent'), 'focus');
  await type('33 1/3');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(keysShown()).toBe('');
  fireEvent(box('Percent'), 'focus');
  await tap('save');
  expect(storage.saved('percentPresets')).toContainEqual(
    expect.objectContaining({ value: '33|1|3' })
  );
});

test('among 50 rows, a key redraws only its own', async () => {
  await open();
  await tapId('tab-time');
  await tap(/^Add durations/);
  const addRow = screen.getByLabelText('Add another');
  for (let row = 2; row < 50; row++) fireEvent.press(addRow);
  for (const row of [1, 32]) fireEvent.changeText(box(`Duration ${row}: Hours`), '1');
  fireEvent(box('Duration 30: Minutes'), 'focus');
  const drawn = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'TextInput' || type === 'Text').map(
      ({ props }) => props
    );
  const before = new Set(drawn());
  await type('5');
  const redrawn = drawn().filter((props) => !before.has(props));
  const texts = redrawn.map((props) => props['aria-label'] ?? props.children);
  expect(
    texts.filter((text) => typeof text === 'string').map((text) => text.replace(/\s/g, ' '))
  ).toEqual([
    'Duration 30',
    '1 h 5 min',
    'Hours',
    'Duration 30: Hours',
    'Minutes',
    'Duration 30: Minutes',
    'five minutes',
    '2 h 5 min',
  ]);
});

test('the Time tab names each mode with its question, and has Now on the form', async () => {
  await open();
  await tapId('tab-time');
  expect(shown(screen.getByRole('radio', { checked: true }))).toBe('DifferenceHowlongisit?');
  await tap('Elapsed: When does it end?');
  jest.setSystemTime(new Date(2027, 0, 7, 14, 5));
  await tap(/^Now: /);
  expect(screen.getByDisplayValue('14:05')).toBeVisible();
});

test('after "next", a new number replaces the old one, which stays if nothing is typed', async () => {
  await openAt('time', 'From');
  for (const [keys, held] of [
    ['12', '12'],
    ['', '12'],
    ['13', '13'],
  ]) {
    fireEvent(box('From'), 'focus');
    await tapId('pad-next');
    await type(keys);
    expect(box('To').props.value).toBe(held);
  }
});

test('a tap on a filled box selects its number, so that a key replaces it and delete clears it', async () => {
  await openAt('percent', 'Percent');
  for (const [keys, held] of [
    ['125', '125'],
    ['30', '30'],
    ['⌫', ''],
  ]) {
    await tapId('pad-hide');
    fireEvent(box('Percent'), 'focus');
    select('Percent', box('Percent').props.value.length);
    await settle();
    await type(keys);
    expect(box('Percent').props.value).toBe(held);
  }
});
