/** The data that is kept on the device. Every change to it goes through `updateAndSave`. */
import type { StateCreator } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import { SAVED_KEYS, settingsFrom } from '../parseSavedData';
import { DEFAULT_LISTS, type SavedData, type SavedKey } from '../savedData';
import { StorageWriter } from '../storageWriter';
import { type Unrecognised, type UnrecognisedPart, withUnrecognised } from '../unrecognised';
import type { ShellSlice } from './shell';

export interface SavedDataSlice extends SavedData {
  readonly loaded: boolean;
  readonly unrecognised: Unrecognised;
  /** Reads one key, or all of them. */
  load(key?: string | null): Promise<void>;
  /** `quietly`: a failure brings no notice. */
  updateAndSave(change: Partial<SavedData>, quietly?: boolean): void;
  /** Leaves these parts out of the key's next write. */
  dropUnrecognised(key: SavedKey, goes: (part: UnrecognisedPart) => boolean): void;
  /** Saves even over data that could not be read or shown. Only for what the user confirmed. */
  overwrite(change: Partial<SavedData>): void;
}

/** Makes a slice that can reach the saved data and show a notice. */
export type SliceCreator<Slice> = StateCreator<SavedDataSlice & ShellSlice, [], [], Slice>;

export const createSavedDataSlice =
  (storage: KeyValueStorage): SliceCreator<SavedDataSlice> =>
  (set, get) => {
    const writer = new StorageWriter(storage);

    return {
      ...DEFAULT_LISTS,
      history: [],
      draft: null,
      // Asking the device for its language is slow, and is not needed where one is saved.
      settings: settingsFrom({ language: 'en' }),
      loaded: false,
      unrecognised: {},
      async load(only) {
        const [found, unrecognised] = await writer.read(
          SAVED_KEYS.filter((key) => !only || key === only)
        );
        // If settings cannot be read this is no fresh install, so there is no welcome.
        if (!get().loaded && !found.settings) set({ settings: settingsFrom({ onboarded: true }) });
        set({ ...found, unrecognised: { ...get().unrecognised, ...unrecognised }, loaded: true });
      },
      updateAndSave(change, quietly) {
        set(change);
        for (const key of Object.keys(change) as SavedKey[]) {
          void writer
            .write(key, withUnrecognised(key, change[key], get().unrecognised))
            .then((kept) => kept || quietly || get().notify('notice.notKept'));
        }
      },
      dropUnrecognised: (key, goes) =>
        set(({ unrecognised }) => ({
          unrecognised: {
            ...unrecognised,
            [key]: unrecognised[key]?.filter((part) => !goes(part)),
          },
        })),
      overwrite(change) {
        const keys = Object.keys(change) as SavedKey[];
        writer.release(keys);
        keys.forEach((key) => get().dropUnrecognised(key, () => true));
        get().updateAndSave(change);
      },
    };
  };
