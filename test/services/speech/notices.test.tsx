import { screen } from '@testing-library/react-native';

import { open, tap, tapKeys } from '../../support/app';

const SILENT = /cannot read aloud/;
const CLOSE = 'Close this message';

test('failed speech is told once for keys, and each time that it is asked for', async () => {
  const { speechEngine } = await open({ readAloud: true });
  speechEngine.failing = ['en'];
  await tapKeys('7');
  expect(screen.queryAllByText(SILENT)).not.toEqual([]);
  await tap(CLOSE);
  await tapKeys('8');
  expect(screen.queryByRole('button', { name: CLOSE })).toBeNull();
  await tap(/^Read/);
  expect(screen.getByRole('button', { name: CLOSE })).toBeVisible();
});
