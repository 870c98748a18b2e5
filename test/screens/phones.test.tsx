/** What a phone needs from our views' props, and a browser does not. */
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { fill, open, SEEN_ONLY, tap, tapId, tapKeys } from '../support/app';

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

function expectSpoken(text) {
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toBe(text);
  const region = ancestorsOf(screen.getByText(text)).find(({ type }) => type === 'View');
  expect(region.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
}

test('No to midnight keeps the same Modal', async () => {
  await open();
  await tapId('tab-time');
  await fill({ From: '9:00', To: '5:00' });
  await tap('Work it out');
  const { instance } = screen.UNSAFE_getByType(Modal);
  await tap('No');
  expect(screen.UNSAFE_getByType(Modal).instance === instance).toBe(true);
  expectSpoken('What did you mean?');
});

test('a hidden History keeps its views, so that its swipes attach', async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('1+1=');
  await tapId('tab-history');
  await tapId('tab-calculator');
  expect(screen.queryByTestId('history-row')).toBeNull();
  const styles = ancestorsOf(screen.getByTestId('history-row', SEEN_ONLY)).map(({ props }) =>
    StyleSheet.flatten(props.style)
  );
  expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));
  expect(styles).toContainEqual(expect.objectContaining({ pointerEvents: 'none' }));
});

test("a dialog's gesture root is outside its scroll", async () => {
  await open();
  await tapId('tab-time');
  await tap('Choose the time: From');
  const root = screen.UNSAFE_getByType(Modal).findByType(GestureHandlerRootView);
  expect(within(root.findByType(ScrollView)).getAllByRole('adjustable')).toHaveLength(2);
});

test('the steppers speak their new value', async () => {
  await open();
  await tapId('tab-settings');
  await tap('Speed: more');
  expectSpoken('Fast');
  await tapId('tab-time');
  await tap('Choose the time: From');
  await tap('Minutes: more');
  expectSpoken('12:01');
});

test('German number words may break at their soft hyphens', async () => {
  const hyphenation = () =>
    screen.getAllByText(/\u00ad/, SEEN_ONLY).map(({ props }) => props.android_hyphenationFrequency);
  await open({ language: 'de' });
  await tapId('tab-percent');
  await fill({ Prozent: '125' });
  await tapId('tab-calculator');
  await tapKeys('1250+117=');
  await tapId('answer-line');
  expect(new Set(hyphenation())).toEqual(new Set(['normal']));
});

test('OpenDyslexic has room for its accents on a key, and iOS is helped to centre it', async () => {
  await open({ font: 'dyslexic', language: 'mi' });
  const { fontSize, lineHeight, transform } = StyleSheet.flatten(
    screen.getByText('ōrau').props.style
  );
  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.4);
  expect(transform).toEqual(
    Platform.select({ ios: [{ translateY: (1.75 * fontSize - lineHeight) / 2 }] })
  );
});

test("a choice is heard with its group's title, and in its own language", async () => {
  await open({ language: 'de' });
  expect(screen.getByTestId('sum-line').props.accessibilityLanguage).toBe('de');
  await tapId('tab-settings');
  expect(screen.getByText('Sprache').props.accessibilityLanguage).toBe('de');
  expect(screen.getByRole('radio', { name: 'Deutsch' }).props).toMatchObject({
    accessibilityHint: 'Sprache',
    accessibilityLanguage: 'de',
  });
  expect(screen.getByRole('radio', { name: 'English' }).props.accessibilityLanguage).toBe('en');
});

test('no piece of the sum is a link', async () => {
  await open();
  await tapKeys('12+3');
  const pieces = within(screen.getByTestId('sum-line')).getAllByText(/./);
  expect(pieces.map(({ props }) => props.onPress ?? props.role)).toEqual(Array(4).fill(undefined));
});

test("History's undo bar can be closed", async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('1+1=');
  await tapId('tab-history');
  await tapId('history-delete');
  await tap('Close this message');
  expect(screen.queryByText('Undo')).toBeNull();
});
