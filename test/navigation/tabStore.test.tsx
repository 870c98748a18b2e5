import { fireEvent, screen } from '@testing-library/react-native';

import { open, SEEN_ONLY, settle, shown, tapId, tapKeys } from '../support/app';

test('a closed tab is left alone, and has caught up as soon as it opens', async () => {
  await open({ afterEquals: 'stay' });
  for (const tab of ['history', 'calculator']) await tapId(`tab-${tab}`);
  await tapKeys('2+3=');
  expect(screen.queryByTestId('history-row', SEEN_ONLY)).toBeNull();
  fireEvent.press(screen.getByTestId('tab-history'));
  expect(shown('history-row')).toContain('2+3');
  await settle();
});

test('under the workings, the calculator has its answer before anyone can swipe back', async () => {
  await open();
  await tapKeys('2+3');
  const result = () => shown(screen.getByTestId('result-line', SEEN_ONLY));
  fireEvent.press(screen.getByTestId('key-equals'));
  expect([shown('answer-card'), result()]).toEqual([expect.stringContaining('=5'), '']);
  await settle();
  expect(result()).toContain('=5');
});
