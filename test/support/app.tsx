/** Starts the whole app over the stand-ins, and uses it as a person would. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/navigation/AppRoot';

import { keyIdsFor } from './keys';
import { MemoryStorage } from './memoryStorage';
import { SpeechRecorder } from './speechRecorder';

jest.useFakeTimers();

/** Lets frames, saves and speech finish. */
export async function settle() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(60));
}

const PHONE = { width: 390, height: 844, scale: 2, fontScale: 1 };

export const resize = (width, height) =>
  act(() => Dimensions.set({ window: { ...PHONE, width, height } }));

export async function launch(
  storage = new MemoryStorage(),
  speechEngine = new SpeechRecorder(),
  window = PHONE
) {
  Dimensions.set({ window });
  render(<AppRoot storage={storage} speechEngine={speechEngine} />);
  await settle();
  return { storage, speechEngine };
}

export const open = (settings = {}, lists = {}) =>
  launch(new MemoryStorage({ settings: { onboarded: true, ...settings }, ...lists }));

export function restart({ storage }) {
  screen.unmount();
  return launch(storage);
}

async function press(element) {
  await act(async () => fireEvent.press(element));
  await settle();
}

export const tapId = (id) => press(screen.getByTestId(id));

export async function tapKeys(text) {
  for (const id of keyIdsFor(text)) fireEvent.press(screen.getByTestId(id));
  await settle();
}

export const tap = (name, role = /button|radio|switch/) =>
  press(screen.getAllByRole(role, { name }).at(-1));

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(
      screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput'),
      text
    );
  }
  await settle();
}

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));

/** For finding text that screen readers skip. */
export const SEEN_ONLY = { includeHiddenElements: true };

/** What an element shows, without spaces: a sum's gaps are layout, not text. */
export const shown = (node) =>
  textIn(typeof node === 'string' ? screen.getByTestId(node) : node).replace(/[\s\u00ad]/g, '');
