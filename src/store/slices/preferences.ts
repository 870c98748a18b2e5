/** Changes to the settings, key words and presets. */
import type { StateCreator } from 'zustand';

import { LANGUAGES } from '@/services/words';
import type { Settings, WordedKey } from '@/types/settings';

import { DEFAULT_LISTS, defaultSettings } from '../defaults';
import type { SavedDataSlice } from './savedData';

export type PresetList = 'taxPresets' | 'percentPresets';

/** A tax or percent preset, as the screens see both. */
export interface Preset {
  readonly id: number;
  readonly name: string;
  readonly rate: string;
}

export interface PreferencesSlice {
  updateSettings(change: Partial<Settings>): void;
  setKeyLabel(key: WordedKey, label: string): void;
  savePresets(list: PresetList, presets: readonly Preset[]): void;
  resetSettings(): void;
}

export const createPreferencesSlice: StateCreator<SavedDataSlice, [], [], PreferencesSlice> = (
  _set,
  get
) => ({
  updateSettings(change) {
    const next = { ...get().settings, ...change };
    if (change.decimalSeparator) next.separatorChosen = true;
    if (change.language && !next.separatorChosen)
      next.decimalSeparator = LANGUAGES[change.language].decimalSeparator;
    get().updateAndSave({ settings: next });
  },
  setKeyLabel(key, label) {
    const { language } = get().settings;
    const others = get().keyLabels.filter((word) => word.key !== key || word.language !== language);
    get().updateAndSave({ keyLabels: [...others, { key, label, language }] });
  },
  savePresets(list, presets) {
    get().updateAndSave(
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
  resetSettings() {
    const { keyLabels, taxPresets, percentPresets } = DEFAULT_LISTS;
    get().overwrite({
      settings: { ...defaultSettings(), onboarded: true },
      keyLabels,
      taxPresets,
      percentPresets,
    });
  },
});
