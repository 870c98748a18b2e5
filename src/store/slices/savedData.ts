/** The data that is kept on the device. Every change to it goes through `updateAndSave`. */
import type { StateCreator } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import { parseSavedData, SAVED_KEYS } from '../parseSavedData';
import { DEFAULT_LISTS, type SavedData, type SavedJson, type SavedKey } from '../savedData';
import { settingsFrom } from '../settingsFrom';
import { StorageWriter } from '../storageWriter';
import { type Unrecognised, type UnrecognisedPart, withUnrecognised } from '../unrecognised';
import type { ShellSlice } from './shell';

export interface SavedDataSlice extends SavedData {
  readonly loaded: boolean;
  readonly unrecognised: Unrecognised;
  /** History as it was read at start-up. Checking it loads every question, so the keys come first. */
  readonly uncheckedHistory: string | null;
  /** Reads one key, or all that are in use. */
  load(key?: string | null): Promise<void>;
  /** Checks history if that is still to do. Every change to history must start from this. */
  checkedHistory(): SavedData['history'];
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

    function checked(saved: SavedJson): Partial<SavedDataSlice> {
      const [found, unrecognised] = parseSavedData(saved);
      return {
        ...found,
        ...(found.history && { uncheckedHistory: null }),
        unrecognised: { ...get().unrecognised, ...unrecognised },
      };
    }

    return {
      ...DEFAULT_LISTS,
      history: [],
      draft: null,
      lists: null,
      // Asking the device for its language is slow, and is not needed where one is saved.
      settings: settingsFrom({ language: 'en' }),
      loaded: false,
      unrecognised: {},
      uncheckedHistory: null,
      async load(only) {
        const saved = await writer.read(
          SAVED_KEYS.filter((key) => (only ? key === only : key !== 'lists' || get().lists))
        );
        if (get().loaded) return set(checked(saved));
        const { history = null, ...rest } = saved;
        // If settings cannot be read this is no fresh install, so there is no welcome.
        if (!('settings' in rest)) set({ settings: settingsFrom({ onboarded: true }) });
        set({
          ...checked(rest),
          uncheckedHistory: history === '[]' ? null : history,
          loaded: true,
        });
      },
      checkedHistory() {
        const history = get().uncheckedHistory;
        if (history) set(checked({ history }));
        return get().history;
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
        if (change.history) set({ uncheckedHistory: null });
        keys.forEach((key) => get().dropUnrecognised(key, () => true));
        get().updateAndSave(change);
      },
    };
  };
