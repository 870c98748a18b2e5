/** Carries an unfinished sum over a restart. It is put back once, so no other tab can change it. */
import type { StoreApi } from 'zustand';

import { afterPaint } from '@/services/device';
import { resumeSum, unfinishedSum } from '@/services/typing';

import type { InputSlice } from './slices/input';
import type { SavedDataSlice } from './slices/savedData';

export function keepDraft(
  store: Pick<StoreApi<SavedDataSlice & InputSlice>, 'getState' | 'subscribe'>
): void {
  let saveIsDue = false;
  let hasSaved = false;

  function save(): void {
    saveIsDue = false;
    const { calculator, draft: saved, updateAndSave } = store.getState();
    const draft = unfinishedSum(calculator);
    if (JSON.stringify(draft) === JSON.stringify(saved)) return;
    // Failing storage is reported once, not at every key.
    updateAndSave({ draft }, hasSaved);
    hasSaved = true;
  }

  store.subscribe(({ loaded, draft, calculator, updateCalculator }, before) => {
    if (!before.loaded) {
      if (loaded && draft) updateCalculator((blank) => resumeSum(blank, draft));
      return;
    }
    // Another tab that finishes its sum empties the key, which may have held this tab's.
    const emptied = hasSaved && before.draft && !draft;
    if (saveIsDue || (calculator === before.calculator && !emptied)) return;
    saveIsDue = true;
    afterPaint(save);
  });
}
