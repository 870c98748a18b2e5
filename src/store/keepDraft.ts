/** Carries an unfinished sum over a restart. It is put back once, so no other tab can change it. */
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { afterPaint } from '@/services/device';
import type { CalculatorState } from '@/services/typing';

import type { SavedData } from './savedData';
import type { InputSlice } from './slices/input';
import type { SavedDataSlice } from './slices/savedData';

function unfinishedSum({ draft, answer }: CalculatorState): SavedData['draft'] {
  const { text, cursor, carried } = draft;
  return answer || text === '' ? null : { text, cursor, carried };
}

export function keepDraft(
  store: Pick<StoreApi<SavedDataSlice & InputSlice>, 'getState' | 'subscribe'>
): void {
  let saveIsDue = false;
  let hasSaved = false;

  function save(): void {
    saveIsDue = false;
    const { calculator, draft: saved, updateAndSave } = store.getState();
    const draft = unfinishedSum(calculator);
    if (shallow(draft, saved && { carried: undefined, ...saved })) return;
    // Failing storage is reported once, not at every key.
    updateAndSave({ draft }, hasSaved);
    hasSaved = true;
  }

  store.subscribe(({ loaded, draft, calculator, updateCalculator }, before) => {
    if (!before.loaded) {
      if (loaded && draft) updateCalculator((blank) => ({ ...blank, draft }));
      return;
    }
    // Another tab that finishes its sum empties the key, which may have held this tab's.
    const emptied = hasSaved && before.draft && !draft;
    if (saveIsDue || (calculator === before.calculator && !emptied)) return;
    saveIsDue = true;
    afterPaint(save);
  });
}
