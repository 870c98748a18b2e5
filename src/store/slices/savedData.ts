/** The data that is kept on the device. Every change to it goes through `keep`. */
import type { StateCreator } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';
import type { SavedData, SavedKey } from '@/store/savedData';

import { DEFAULT_LISTS, defaultSettings } from '../defaults';
import { SAVED_KEYS, StorageWriter } from '../storageWriter';
import type { ShellSlice } from './shell';

export interface SavedDataSlice extends SavedData {
  readonly loaded: boolean;
  /** Reads one key, or all of them. */
  load(key?: string | null): Promise<void>;
  updateAndSave(change: Partial<SavedData>): void;
  /** As `keep`, and also over data that could not be read. Only for what the user confirmed. */
  overwrite(change: Partial<SavedData>): void;
}

export const createSavedDataSlice =
  (storage: KeyValueStorage): StateCreator<SavedDataSlice & ShellSlice, [], [], SavedDataSlice> =>
  (set, get) => {
    const writer = new StorageWriter(storage);

    return {
      ...DEFAULT_LISTS,
      // Asking the device for its language is slow, and is not needed where one is saved.
      settings: defaultSettings('en'),
      loaded: false,
      async load(only) {
        const found = await writer.read(SAVED_KEYS.filter((key) => !only || key === only));
        // If settings cannot be read this is no fresh install, so there is no welcome.
        if (!get().loaded && !found.settings)
          set({ settings: { ...defaultSettings(), onboarded: true } });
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
