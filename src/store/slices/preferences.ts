/** Changes to the settings, key words and presets. */
import { LANGUAGES } from '@/services/words';
import type { PercentPreset, Settings, TaxPreset, WordedKey } from '@/types/settings';

import { DEFAULT_LISTS } from '../savedData';
import { settingsFrom } from '../settingsFrom';
import { unusedId, withAllFields } from '../unrecognised';
import type { SliceCreator } from './savedData';

export type PresetList = 'taxPresets' | 'percentPresets';

/** A tax or percent preset, as the screens see both. */
export interface Preset {
  readonly id: number;
  readonly name: string;
  readonly rate: string;
}

/** A preset that is being typed. A new one has no id yet. */
export type PresetDraft = Omit<Preset, 'id'> & Partial<Preset>;

export interface DeletedPreset {
  readonly list: PresetList;
  readonly preset: TaxPreset | PercentPreset;
}

export interface PreferencesSlice {
  updateSettings(change: Partial<Settings>): void;
  setKeyLabel(key: WordedKey, label: string): void;
  savePreset(list: PresetList, preset: PresetDraft): void;
  deletePreset(list: PresetList, id: number): DeletedPreset;
  restorePreset(deleted: DeletedPreset): void;
  resetSettings(): void;
}

export const createPreferencesSlice: SliceCreator<PreferencesSlice> = (_set, get) => ({
  updateSettings(change) {
    const { settings } = get();
    const changed = { ...change };
    if (change.decimalSeparator) changed.separatorChosen = true;
    else if (change.language && !settings.separatorChosen)
      changed.decimalSeparator = LANGUAGES[change.language].decimalSeparator;
    get().dropUnrecognised('settings', (part) => Object.keys(changed).some((name) => name in part));
    get().updateAndSave({ settings: { ...settings, ...changed } });
  },
  setKeyLabel(key, label) {
    const { language } = get().settings;
    const old = get().keyLabels.find((word) => word.key === key && word.language === language);
    const others = get().keyLabels.filter((word) => word !== old);
    const word = { ...(old && withAllFields(old)), key, label, language };
    get().updateAndSave({ keyLabels: [...others, word] });
  },
  savePreset(list, { id, name, rate }) {
    const presets = get()[list];
    const typed = list === 'taxPresets' ? { name, ratePercent: rate } : { value: rate };
    const changed = presets.map((old) =>
      old.id === id ? { ...withAllFields(old), ...old, ...typed } : old
    );
    const added = {
      id: unusedId(presets, get().unrecognised[list]),
      ...typed,
      sortOrder: Math.max(-1, ...presets.map(({ sortOrder }) => sortOrder)) + 1,
    };
    const exists = presets.some((old) => old.id === id);
    get().updateAndSave({ [list]: exists ? changed : [...presets, added] });
  },
  deletePreset(list, id) {
    const preset = get()[list].find((saved) => saved.id === id)!;
    get().updateAndSave({ [list]: get()[list].filter((saved) => saved !== preset) });
    return { list, preset };
  },
  restorePreset: ({ list, preset }) =>
    get().updateAndSave({
      [list]: [preset, ...get()[list]].sort((a, b) => a.sortOrder - b.sortOrder),
    }),
  resetSettings() {
    const { hadHistory } = get().settings;
    get().overwrite({ ...DEFAULT_LISTS, settings: settingsFrom({ onboarded: true, hadHistory }) });
  },
});
