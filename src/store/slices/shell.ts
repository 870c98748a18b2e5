/** What surrounds the screens: the open tab, a notice, and what screen readers are told. */
import type { StateCreator } from 'zustand';

import type { TabName } from '@/routes';
import type { KeyTaking } from '@/types/phrase';

import type { PresetList } from './preferences';

export interface ShellSlice {
  readonly tab: TabName;
  /** How often a form has sent the user to each list. Each time, Settings shows that list. */
  readonly presetVisits: Readonly<Record<PresetList, number>>;
  readonly notice: KeyTaking | null;
  /** `turn` makes the same words count as new. */
  readonly announcement: { readonly words: string; readonly turn: number };
  openTab(tab: TabName): void;
  openPresets(list: PresetList): void;
  notify(notice: KeyTaking | null): void;
  announce(words: string): void;
}

export const createShellSlice: StateCreator<ShellSlice> = (set) => ({
  tab: 'calculator',
  presetVisits: { taxPresets: 0, percentPresets: 0 },
  notice: null,
  announcement: { words: '', turn: 0 },
  openTab: (tab) => set({ tab }),
  openPresets: (list) =>
    set(({ presetVisits }) => ({
      tab: 'settings',
      presetVisits: { ...presetVisits, [list]: presetVisits[list] + 1 },
    })),
  notify: (notice) => set({ notice }),
  announce: (words) =>
    set(({ announcement }) => ({ announcement: { words, turn: announcement.turn + 1 } })),
});
