/** Changes to the settings, key words and presets. */
import type { StateCreator } from 'zustand';

import type { Settings, WordedKey } from '@/types/settings';

import { FRESH_LISTS, freshSettings, separatorFor } from '../defaults';
import type { SavedPart } from './saved';

export type PresetList = 'taxPresets' | 'percentPresets';

/** A tax or percent preset, as the screens see both. */
export interface Preset {
  readonly id: number;
  readonly name: string;
  readonly rate: string;
}

export interface SettingsPart {
  choose(change: Partial<Settings>): void;
  chooseKeyWord(key: WordedKey, label: string): void;
  keepPresets(list: PresetList, presets: readonly Preset[]): void;
  resetChoices(): void;
}

export const settingsPart: StateCreator<SavedPart, [], [], SettingsPart> = (_set, get) => ({
  choose(change) {
    const next = { ...get().settings, ...change };
    if (change.decimalSeparator) next.separatorChosen = true;
    if (change.language && !next.separatorChosen)
      next.decimalSeparator = separatorFor(change.language);
    get().keep({ settings: next });
  },
  chooseKeyWord(key, label) {
    const { language } = get().settings;
    const others = get().keyLabels.filter((word) => word.key !== key || word.language !== language);
    get().keep({ keyLabels: [...others, { key, label, language }] });
  },
  keepPresets(list, presets) {
    get().keep(
      list === 'taxPresets'
        ? {
            taxPresets: presets.map(({ id, name, rate }, sortOrder) => ({
              id,
              name,
              ratePercent: rate,
              sortOrder,
            })),
          }
        : {
            percentPresets: presets.map(({ id, rate }, sortOrder) => ({
              id,
              value: rate,
              sortOrder,
            })),
          }
    );
  },
  resetChoices() {
    const { keyLabels, taxPresets, percentPresets } = FRESH_LISTS;
    get().overwrite({
      settings: { ...freshSettings(), onboarded: true },
      keyLabels,
      taxPresets,
      percentPresets,
    });
  },
});
