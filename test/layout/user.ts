/** Takes the tour in Jest. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { settle } from '../support/app';
import { keyIdsFor } from '../support/keys';

/** Far quicker than a role query, and the tour runs many times. */
function controlsIn(node) {
  if (typeof node === 'string' || node.props['aria-hidden']) return [];
  const { type, props } = node;
  const isControl = type === 'TextInput' || type === 'Modal' || (type === 'View' && props.onClick);
  return isControl ? [node] : node.children.flatMap(controlsIn);
}

function controls(wanted) {
  const all = controlsIn(screen.UNSAFE_root);
  const dialog = all.find(({ type }) => type === 'Modal');
  return (dialog?.children.flatMap(controlsIn) ?? all).filter(wanted);
}

const named = (name) =>
  controls(({ props }) => props.role !== 'tab' && props.accessibilityLabel?.startsWith(name));
const withId = (id) => controls(({ props }) => props.testID === id)[0];

async function press(...targets) {
  await act(async () => targets.forEach((target) => fireEvent.press(target)));
  await settle();
}

export const touchSumAt = (pageX, pageY) =>
  act(async () =>
    fireEvent(screen.getByTestId('sum-line'), 'responderRelease', {
      nativeEvent: { pageX, pageY },
      preventDefault() {},
    })
  );

export const user = {
  tapStartOfSum: () => touchSumAt(0, 0),
  tap: (name) => press(named(name)[0]),
  copy: (text) => jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue(text),
  tapLast: (name) => press(named(name).at(-1)),
  tapId: (id) => press(withId(id)),
  type(sum) {
    const keys = controls(({ props }) => props.testID?.startsWith('key-'));
    return press(...keyIdsFor(sum).map((id) => keys.find(({ props }) => props.testID === id)));
  },
  async fill(at, text) {
    fireEvent.changeText(controls(({ type }) => type === 'TextInput')[at], text);
  },
  sees: (id) => Boolean(withId(id)),
  async focus(at) {
    fireEvent(controls(({ type }) => type === 'TextInput')[at], 'focus');
  },
  waitForId: () => act(() => jest.advanceTimersByTimeAsync(2000)),
};
