/** The app follows the device's accessibility settings. */
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Modal, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { open, shown, tap, tapId, tapKeys } from '../support/app';

afterEach(() => jest.clearAllMocks());

test.each([
  [false, { screen: 'default', dialog: 'fade', springs: 1 }],
  [true, { screen: 'none', dialog: 'none', springs: 0 }],
])('with reduced motion %s, the animations are %j', async (reduced, animations) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
  const spring = jest.spyOn(Animated, 'spring');
  await open();
  await tapId('tab-time');
  await tap('Choose the time: From');
  await act(() =>
    fireGestureHandler(
      getByGestureTestId('Hours'),
      [0, 0, 50].map((absoluteY) => ({ absoluteY }))
    )
  );
  expect({
    screen: screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation)[0].props.stackAnimation,
    dialog: screen.UNSAFE_getByType(Modal).props.animationType,
    springs: spring.mock.calls.length,
  }).toEqual(animations);
});

test('read-aloud yields to a screen reader, unless it is asked for', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  const { speechEngine } = await open({ readAloud: true, afterEquals: 'stay' });
  const spoken = () => speechEngine.calls.map(({ text }) => text);
  await tapKeys('7');
  expect(spoken()).toEqual(['seven']);

  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await tapKeys('+2=');
  expect(spoken()).toEqual(['seven']);
  expect(
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]
      : shown('announcer')
  ).toContain('nine');

  await tap(/^Read/);
  expect(spoken()).toEqual(['seven', expect.stringContaining('nine')]);
});
