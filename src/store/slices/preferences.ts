/** Changes to the settings, key words and presets. */
import { LANGUAGES } from '@/services/words';
import type { PercentPreset, Settings, TaxPreset, WordedKey } from '@/types/settings';

import { settingsFrom } from '../parseSavedData';
import { DEFAULT_LISTS } from '../savedData';
import type { SliceCreator } from './savedData';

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

export const createPreferencesSlice: SliceCreator<PreferencesSlice> = (_set, get) => ({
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
    const saved = presets.map(({ id, name, rate }, sortOrder): TaxPreset | PercentPreset =>
      list === 'taxPresets'
        ? { id, name, ratePercent: rate, sortOrder }
        : { id, value: rate, sortOrder }
    );
    get().updateAndSave({ [list]: saved });
  },
  resetSettings: () =>
    get().overwrite({ ...DEFAULT_LISTS, settings: settingsFrom({ onboarded: true }) }),
});
