/** With the events of a phone. e2e/doubleTaps.spec.ts has real touches. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CursorTargets } from '@/components/notation/cursorTargets';

import { open, settle, shown, tapKeys } from '../support/app';

let timestamp = 0;

async function touch(id, { after = 180, pageX = 300 } = {}) {
  timestamp += after;
  fireEvent.press(screen.getByTestId(id), { nativeEvent: { pageX, pageY: 700, timestamp } });
  await settle();
}

const LATER = { after: 1000 };

test('what has just appeared under the finger ignores a quick second tap', async () => {
  await open();
  await tapKeys('2+3*4');
  await touch('key-equals', LATER);
  await touch('step-next');
  expect(shown('step-next')).toBe('Next');
  await touch('step-next', LATER);
  await touch('step-next');
  await touch('step-next');
  expect(shown('step-next')).toBe('Done');
  await touch('step-next', LATER);
  await touch('key-7');
  expect(shown('sum-line')).toBe('2+3×4');
});

test('the second half of a double tap on Back leaves the answer and the cursor alone', async () => {
  await open();
  await tapKeys('2+3=');
  await touch('go-back', LATER);
  const event = { nativeEvent: { pageX: 300, pageY: 700 }, preventDefault() {} };
  const placeAt = jest.spyOn(CursorTargets.prototype, 'placeAt').mockResolvedValue([1, false]);
  for (const cursors of [0, 1]) {
    fireEvent(screen.getByTestId('sum-line'), 'responderRelease', event);
    timestamp += 450;
    await act(() => jest.advanceTimersByTimeAsync(450));
    expect(screen.queryAllByTestId('cursor')).toHaveLength(cursors);
  }
  placeAt.mockRestore();
});

test('keys count every tap, also on either side of their shared edge', async () => {
  await open();
  await touch('key-5', LATER);
  await touch('key-5');
  await touch('key-6', { pageX: 304 });
  expect(shown('sum-line')).toBe('556');
});

test('opening the time picker by a double tap turns no wheel', async () => {
  await open();
  await touch('tab-time', LATER);
  const nativeEvent = { pageX: 150, pageY: 300, timestamp };
  fireEvent.press(screen.getByLabelText('Choose the time: From'), { nativeEvent });
  const row = { y: 140, absoluteX: 150, absoluteY: 300 };
  for (const time of ['12:00', '13:00']) {
    act(() => fireGestureHandler(getByGestureTestId('Hours-tap'), [row]));
    expect(shown('picked-time')).toBe(time);
    await act(() => jest.advanceTimersByTimeAsync(450));
  }
});

test.each([
  ['a quick tap elsewhere', () => touch('key-7', { pageX: 340 })],
  ['TalkBack or a keyboard', (key) => fireEvent.press(key, { nativeEvent: { target: 1 } })],
  ['VoiceOver', (key) => fireEvent(key, 'accessibilityTap')],
])('%s always counts', async (_, press) => {
  await open();
  await touch('tab-calculator', LATER);
  await press(screen.getByTestId('key-7'));
  expect(shown('sum-line')).toBe('7');
});
