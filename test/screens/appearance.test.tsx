import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { COLOUR_SCHEMES } from '@/theme';

import fixture from '../fixtures/saved-1.0.json';
import { launch, open, resize, restart, tap, tapId } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';

const LIGHT = {
  ink: COLOUR_SCHEMES.light.palette.ink,
  statusBar: 'dark-content',
  navigationBar: 'dark',
};
const DARK = {
  ink: COLOUR_SCHEMES.dark.palette.ink,
  statusBar: 'light-content',
  navigationBar: 'light',
};

const look = () => ({
  ink: StyleSheet.flatten(screen.getAllByRole('heading')[0].props.style).color,
  statusBar: screen.UNSAFE_getByType(StatusBar).props.barStyle,
  navigationBar: screen.UNSAFE_getByType(NavigationBar).props.style,
});

const told = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => useColorScheme.mockReturnValue('dark'));

test('the app follows the device until the user chooses, and keeps that choice', async () => {
  const app = await open();
  await tapId('tab-settings');
  // The clock has the same choice, further down.
  const [asDevice] = screen.getAllByRole('radio', { name: 'As the device' });
  expect(asDevice).toBeChecked();
  expect(look()).toEqual(DARK);
  await tap('Light');
  expect(look()).toEqual(LIGHT);
  expect(told).toHaveBeenLastCalledWith('light');
  await act(async () => fireEvent.press(asDevice));
  expect(look()).toEqual(DARK);
  expect(told).toHaveBeenLastCalledWith('unspecified');

  // Jest's stand-in for the hook sends no event, so a resize makes the app ask again.
  useColorScheme.mockReturnValue('light');
  resize(390, 800);
  expect(look()).toEqual(LIGHT);
  await tap('Dark');
  await restart(app);
  await tapId('tab-settings');
  expect(look()).toEqual(DARK);
  expect(told).toHaveBeenLastCalledWith('dark');
});

test('settings saved by 1.0 follow the device, and keep every choice when that changes', async () => {
  const { storage } = await launch(new MemoryStorage(fixture));
  await tapId('tab-settings');
  expect(look()).toEqual(DARK);
  for (const name of ['Deutsch', 'Groß', 'Pfirsich'])
    expect(screen.getByRole('radio', { name })).toBeChecked();
  await tap('Hell');
  expect(storage.saved('settings')).toMatchObject({ ...fixture.settings, appearance: 'light' });
});
