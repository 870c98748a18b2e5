import { useMemo } from 'react';

import { type Preset, type PresetList, useStoreApi, useStoreSelector } from '@/store';
import type { Settings } from '@/types/settings';

export function useSetting<Name extends keyof Settings>(
  name: Name
): [value: Settings[Name], set: (value: Settings[Name]) => void] {
  const { updateSettings } = useStoreApi().getState();
  const current = useStoreSelector((state) => state.settings[name]);
  return [current, (value) => updateSettings({ [name]: value })];
}

export function usePresets(list: PresetList): Preset[] {
  const saved = useStoreSelector((state) => state[list]);
  return useMemo(
    () =>
      [...saved]
        .sort((a, b) => a.sortOrder - b.sortOrder)
        .map((preset) =>
          'value' in preset
            ? { id: preset.id, name: '', rate: preset.value }
            : { id: preset.id, name: preset.name, rate: preset.ratePercent }
        ),
    [saved]
  );
}
