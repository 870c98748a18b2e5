import { screen } from '@testing-library/react-native';

import { open, shown, tap, tapId, tapKeys } from '../support/app';

test('100% − 12½% opens its workings with 87½%', async () => {
  await open();
  await tapKeys('100%-12|1|2%=');
  expect(shown('answer-card')).toContain('=8712%');
  expect(screen.getByTestId('method')).toBeTruthy();
});

test('the voice test uses the word chosen for a key', async () => {
  const { speechEngine } = await open(
    {},
    { keyLabels: [{ key: 'add', label: 'and', language: 'en' }] }
  );
  await tapId('tab-settings');
  await tap('Test the voice');
  expect(speechEngine.calls.at(-1).text).toBe('seven, and four, equals eleven');
});
