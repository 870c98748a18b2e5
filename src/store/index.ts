/** The one store, made of slices. */
import { createContext, useContext, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { FormChoice, Question } from '@/services/questions';
import type { KeyValueStorage } from '@/services/storage';

import { keepDraft } from './keepDraft';
import { type AnswerFormSlice, chosenForm, createAnswerFormSlice } from './slices/answerForm';
import { createHistorySlice, type HistorySlice } from './slices/history';
import { createInputSlice, type InputSlice } from './slices/input';
import { createListsSlice, type ListsSlice } from './slices/lists';
import { createPreferencesSlice, type PreferencesSlice } from './slices/preferences';
import { createSavedDataSlice, type SavedDataSlice } from './slices/savedData';
import { createShellSlice, type ShellSlice } from './slices/shell';
import { createWithheldAnswerSlice, type WithheldAnswerSlice } from './slices/withheldAnswer';

export type { DeletedPreset, Preset, PresetDraft, PresetList } from './slices/preferences';

export type SumlightState = SavedDataSlice &
  ShellSlice &
  PreferencesSlice &
  HistorySlice &
  AnswerFormSlice &
  WithheldAnswerSlice &
  InputSlice &
  ListsSlice;
export type SumlightStore = StoreApi<SumlightState>;

export function createSumlightStore(storage: KeyValueStorage): SumlightStore {
  const store = createStore<SumlightState>()((...tools) => ({
    ...createSavedDataSlice(storage)(...tools),
    ...createShellSlice(...tools),
    ...createPreferencesSlice(...tools),
    ...createHistorySlice(...tools),
    ...createAnswerFormSlice(...tools),
    ...createWithheldAnswerSlice(...tools),
    ...createInputSlice(...tools),
    ...createListsSlice(...tools),
  }));
  keepDraft(store);
  return store;
}

export const StoreContext = createContext<SumlightStore>(null as never);

/** For handlers, which read the state when they run and cause no redraw. */
export const useStoreApi = (): SumlightStore => useContext(StoreContext);

/** Set where selectors are to hear of changes later than the store tells them. */
export const SubscribeContext = createContext<((listener: () => void) => () => void) | null>(null);

export function useStoreSelector<Picked>(pick: (state: SumlightState) => Picked): Picked {
  const store = useStoreApi();
  const subscribe = useContext(SubscribeContext) ?? store.subscribe;
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}

/** The user's fixed decimal places, or null for automatic. */
export const fixedPlaces = ({ settings }: SumlightState): number | null =>
  settings.decimalMode === 'fixed' ? settings.decimalPlaces : null;

export const formChoice = (state: SumlightState, question: Question): FormChoice => ({
  places: fixedPlaces(state),
  chosen: chosenForm(state, question),
  divisionForm: state.settings.divisionForm,
});

export const hasNeverSaved = ({ history, uncheckedHistory, settings }: SumlightState): boolean =>
  history.length === 0 && !uncheckedHistory && !settings.hadHistory;
