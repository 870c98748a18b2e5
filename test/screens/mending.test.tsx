import { fireEvent, screen } from '@testing-library/react-native';

import { unfinishedSum } from '@/services/typing';

import { launch, open, restart, settle, shown, tap, tapId, tapKeys } from '../support/app';
import { typeText } from '../support/keyboard';
import { MemoryStorage } from '../support/memoryStorage';

const STAY = { afterEquals: 'stay' };

const stepIntoSum = () =>
  fireEvent(screen.getByTestId('sum-line'), 'accessibilityAction', {
    nativeEvent: { actionName: 'left' },
  });

test('left, right and end show while the cursor is inside the sum, and a gap is spoken', async () => {
  await open(STAY);
  await tapKeys('3-45');
  stepIntoSum();
  await tap('Move the cursor left');
  await tapId('key-delete');
  expect(screen.getByLabelText('three, gap forty-five')).toBeVisible();
  await tapKeys('+');
  await tap('Move the cursor right');
  await tapKeys('0');
  await tap('Move the cursor to the end');
  await tapKeys('1');
  expect(shown('sum-line')).toBe('3+4051');
  expect(screen.queryByRole('button', { name: /cursor/ })).toBeNull();
});

test('a replaced sign is shown and spoken', async () => {
  const { speechEngine } = await open({ ...STAY, simpleKeypad: true, readAloud: true });
  await tapKeys('3*');
  await tapKeys('-');
  expect(speechEngine.queue.at(-1)).toBe('minus has replaced times');
  await tapKeys('2=');
  expect(shown('result-line')).toContain('−hasreplaced×=1');
});

test('the last answer is offered as the other side, and a rewrite gives its reason', async () => {
  await open(STAY);
  await tapKeys('8+4=24/?');
  await tap(/^Use twenty-four.*equals twelve/);
  await tapKeys('=');
  expect(screen.getByText('This one is too tricky to solve here.')).toBeVisible();
  expect(screen.getByText('Multiplying undoes dividing, so this asks the same.')).toBeVisible();
});

test('a half is how many quarters', async () => {
  await open();
  await tapKeys('1|2=?|4');
  expect(screen.getByLabelText('one half, equals what over four')).toBeVisible();
  await tapKeys('=');
  expect(shown('answer-card')).toContain('?=2');
  expect(screen.getByText(/^Make same-size pieces/)).toBeVisible();
  expect(screen.getByTestId('picture-pies')).toBeVisible();
});

test('an unfinished sum survives a restart, with its cursor, gap and exact last answer', async () => {
  const app = await open(STAY);
  await tapKeys('1/3=+3');
  stepIntoSum();
  await tapId('key-delete');
  await restart(app);
  await tapKeys('*=');
  expect(shown('result-line')).toMatch(/^=1\D/);
  expect(app.storage.saved('draft')).toBeNull();
  await tapKeys('7+');
  await tapId('key-clear');
  await restart(app);
  expect(shown('sum-line')).toBe('');
});

test('a question about what was typed is asked again after a restart', async () => {
  await open(STAY, { draft: unfinishedSum(typeText('2+3=*2,500+1')) });
  await tapKeys('=');
  expect(screen.getByTestId('result-line')).toHaveTextContent(/thousands or decimals/);
  await tap(/^Use five.* two point five/);
  await tapKeys('=');
  expect(shown('answer-line')).toContain('=13.5');
});

test('keys are painted before the sum is saved, in one write', async () => {
  const { storage } = await open();
  const typing = tapKeys('12+3');
  expect(storage.writes).toEqual([]);
  await typing;
  expect(storage.writes).toEqual(['draft']);
});

test.each([
  '{"text":',
  { text: 7, cursor: 0 },
  { text: '2+a', cursor: 3 },
  { text: '2+3', cursor: 4 },
  { text: '2+1|0', cursor: 0, carried: '1|0' },
  { text: '1+'.repeat(300), cursor: 0 },
])('a saved sum that keys could not have made (%#) is left out', async (draft) => {
  await open({}, { draft });
  expect(shown('sum-line')).toBe('');
});

test("another tab's sum never replaces this one, and its finishing does not unsave this one", async () => {
  const storage = new MemoryStorage({ settings: { onboarded: true } });
  storage.watch = jest.fn();
  await launch(storage);
  await tapKeys('12+3');
  for (const json of ['{"text":"9","cursor":1}', 'null']) {
    storage.items.set('draft', json);
    storage.watch.mock.calls[0][0]('draft');
    await settle();
    expect(shown('sum-line')).toBe('12+3');
  }
  expect(storage.saved('draft').text).toBe('12+3');
});

test('storage that fails is reported once, not at every key', async () => {
  const { storage } = await open();
  storage.rejectWrites = true;
  await tapKeys('1');
  await tap('Close this message');
  await tapKeys('2');
  expect(screen.queryByTestId('snackbar')).toBeNull();
});
