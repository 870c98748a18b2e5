/** The data that is kept on the device. Every change to it goes through `keep`. */
import type { StateCreator } from 'zustand';

import type { Shelf } from '@/services/storage';
import type { Saved, SavedKey } from '@/types/saved';

import { FRESH_LISTS, freshSettings } from '../defaults';
import { Keeper, SAVED_KEYS } from '../keeper';
import type { ShellPart } from './shell';

export interface SavedPart extends Saved {
  readonly loaded: boolean;
  /** Reads one key, or all of them. */
  load(key?: string | null): Promise<void>;
  keep(change: Partial<Saved>): void;
  /** As `keep`, and also over data that could not be read. Only for what the user confirmed. */
  overwrite(change: Partial<Saved>): void;
}

export const savedPart =
  (shelf: Shelf): StateCreator<SavedPart & ShellPart, [], [], SavedPart> =>
  (set, get) => {
    const keeper = new Keeper(shelf);

    return {
      ...FRESH_LISTS,
      // Asking the device for its language is slow, and is not needed where one is saved.
      settings: freshSettings('en'),
      loaded: false,
      async load(only) {
        const found = await keeper.read(SAVED_KEYS.filter((key) => !only || key === only));
        // If settings cannot be read this is no fresh install, so there is no welcome.
        if (!get().loaded && !found.settings)
          set({ settings: { ...freshSettings(), onboarded: true } });
        set({ ...found, loaded: true });
      },
      keep(change) {
        set(change);
        for (const [key, value] of Object.entries(change)) {
          void keeper
            .write(key as SavedKey, value)
            .then((kept) => kept || get().notify('notice.notKept'));
        }
      },
      overwrite(change) {
        keeper.release(Object.keys(change) as SavedKey[]);
        get().keep(change);
      },
    };
  };
