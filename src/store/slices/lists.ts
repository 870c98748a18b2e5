/** Carries unfinished lists over a restart. They are read when a list is first shown. */
import type { StateCreator } from 'zustand';

import { afterPaint } from '@/services/device';
import { isBlank, lengthError, type ListFieldSpec } from '@/services/forms';

import type { InputSlice } from './input';
import type { SavedDataSlice } from './savedData';

const RECENT_MS = 60 * 60 * 1000;

export interface ListsSlice {
  /** Puts a saved list back, if nothing has been typed. Gives its rows if they are not recent. */
  openList(id: string, list: ListFieldSpec): Promise<unknown>;
  /** A list that has been answered is in history, and is not saved again until it changes. */
  saveList(id: string, list: ListFieldSpec, answered?: boolean): void;
  deleteAllLists(): void;
}

type State = SavedDataSlice & InputSlice;

export const createListsSlice: StateCreator<State, [], [], ListsSlice> = (set, get) => {
  const lastUsed = new Map<string, { rows: unknown; at: number }>();
  let hasSaved = false;

  async function read(): Promise<void> {
    if (!get().lists) await get().load('lists');
  }

  async function write(id: string, rows: unknown): Promise<void> {
    await read();
    if (get().lists?.[id] === rows) return;
    // Failing storage is reported once, not at every key.
    get().updateAndSave({ lists: { ...get().lists, [id]: rows } }, hasSaved);
    hasSaved = true;
  }

  return {
    async openList(id, list) {
      await read();
      if (!get().fieldInputs[id]) {
        const rows = list.inputSchema.safeParse(get().lists?.[id]).data;
        lastUsed.set(id, { rows, at: 0 });
        if (rows) get().setFieldInput(id, rows);
      }
      const { rows, at = 0 } = lastUsed.get(id) ?? {};
      return Date.now() - at > RECENT_MS ? rows : undefined;
    },
    saveList(id, list, answered) {
      const rows = get().fieldInputs[id] ?? list.blank;
      lastUsed.set(id, { rows, at: Date.now() });
      afterPaint(() => {
        // An over-long paste could make the whole key too large to read back.
        if (lengthError<unknown>(list, rows)) return;
        void write(id, answered || isBlank(list, rows) ? undefined : rows);
      });
    },
    deleteAllLists() {
      const others = Object.entries(get().fieldInputs).filter(([id]) => !lastUsed.has(id));
      set({ fieldInputs: Object.fromEntries(others) });
      get().overwrite({ lists: {} });
    },
  };
};
