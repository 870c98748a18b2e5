import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { open, SEEN_ONLY, shown, tap, tapId, tapKeys } from '../support/app';

jest.mock('@/screens/EverydayScreen', () => ({
  EverydayScreen() {
    throw new Error('A screen that fails to draw');
  },
}));

test('a screen that fails has a way back, and undo restores the sum', async () => {
  await open();
  await tapKeys('12+3');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await tap('Everyday');
  logged.mockRestore();
  await tap('Back to the calculator');
  await tapId('key-undo');
  expect(shown('sum-line')).toBe('12+3');
});

test('only Android has a Back that returns to the calculator', async () => {
  await open();
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await tapId('tab-time');
  act(() => listening.mock.calls.forEach(([, onBack]) => onBack()));
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
    Platform.OS === 'android' ? 'Calculator' : 'Time'
  );
});

test('hidden tabs are built only once typing has paused', async () => {
  const timeForm = () => screen.queryByLabelText('Choose the time: From', SEEN_ONLY);
  await open();
  for (const key of '12+34') {
    await tapKeys(key);
    await act(() => jest.advanceTimersByTimeAsync(600));
  }
  expect(timeForm()).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(600));
  expect(timeForm()).not.toBeNull();
});
