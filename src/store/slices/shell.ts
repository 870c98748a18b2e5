/** What surrounds the screens: the open tab, a notice, and what screen readers are told. */
import type { StateCreator } from 'zustand';

import type { TabName } from '@/routes';
import type { KeyTaking } from '@/types/phrase';

export interface ShellSlice {
  readonly tab: TabName;
  readonly notice: KeyTaking | null;
  /** `turn` makes the same words count as new. */
  readonly announcement: { readonly words: string; readonly turn: number };
  openTab(tab: TabName): void;
  notify(notice: KeyTaking | null): void;
  announce(words: string): void;
}

export const createShellSlice: StateCreator<ShellSlice> = (set) => ({
  tab: 'calculator',
  notice: null,
  announcement: { words: '', turn: 0 },
  openTab: (tab) => set({ tab }),
  notify: (notice) => set({ notice }),
  announce: (words) =>
    set(({ announcement }) => ({ announcement: { words, turn: announcement.turn + 1 } })),
});
