/** The data that is kept on the device. Every change to it goes through `updateAndSave`. */
import type { StateCreator } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import { SAVED_KEYS, settingsFrom } from '../parseSavedData';
import { DEFAULT_LISTS, type SavedData, type SavedKey } from '../savedData';
import { StorageWriter } from '../storageWriter';
import type { ShellSlice } from './shell';

export interface SavedDataSlice extends SavedData {
  readonly loaded: boolean;
  /** Reads one key, or all of them. */
  load(key?: string | null): Promise<void>;
  updateAndSave(change: Partial<SavedData>): void;
  /** Saves even over data that could not be read. Only for what the user confirmed. */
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
      // Asking the device for its language is slow, and is not needed where one is saved.
      settings: settingsFrom({ language: 'en' }),
      loaded: false,
      async load(only) {
        const found = await writer.read(SAVED_KEYS.filter((key) => !only || key === only));
        // If settings cannot be read this is no fresh install, so there is no welcome.
        if (!get().loaded && !found.settings) set({ settings: settingsFrom({ onboarded: true }) });
        set({ ...found, loaded: true });
      },
      updateAndSave(change) {
        set(change);
        for (const [key, value] of Object.entries(change)) {
          void writer
            .write(key as SavedKey, value)
            .then((kept) => kept || get().notify('notice.notKept'));
        }
      },
      overwrite(change) {
        writer.release(Object.keys(change) as SavedKey[]);
        get().updateAndSave(change);
      },
    };
  };
