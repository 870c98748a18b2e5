import { screen } from '@testing-library/react-native';

import { DEFAULT_LISTS } from '@/store/savedData';

import { fill, open, tap, tapId } from '../support/app';

const undoButton = () => screen.queryByRole('button', { name: 'Undo' });

test('deleted rates and quick percents come back in turn, to their places', async () => {
  const { storage } = await open();
  await tapId('tab-settings');
  await tap('Quick percents');
  for (const rate of ['15%', '5%', '25%']) await tap(`Delete ${rate}`);
  expect(storage.saved('percentPresets').map(({ value }) => value)).toEqual(['10', '20', '50']);
  await tap('Undo');
  await tap('Undo');
  expect(storage.saved('percentPresets')).toEqual(DEFAULT_LISTS.percentPresets);
  expect(screen.getByTestId('snackbar')).toHaveTextContent(/Tax rate deleted/);
  await tap('Undo');
  expect(storage.saved('taxPresets')).toEqual(DEFAULT_LISTS.taxPresets);
  expect(undoButton()).toBeNull();

  await tap('Delete 15%');
  await tap('Reset all settings');
  expect(
    screen.getByText(/what follows =, greeting, font, text size, appearance, shading, key layout/)
  ).toBeVisible();
  await tap('Yes, reset');
  expect(undoButton()).toBeNull();
});

test('a removed break comes back with what was typed in it', async () => {
  await open();
  await tapId('tab-time');
  await tap(/break/);
  await fill({ 'Break: Minutes': '45' });
  await tap('Delete Break');
  expect(screen.queryByDisplayValue('45')).toBeNull();
  await tap('Undo');
  expect(screen.getByDisplayValue('45')).toBeVisible();
});
