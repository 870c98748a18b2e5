/** The one store, made of slices. */
import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Shelf } from '@/services/storage';

import { type HistoryPart, historyPart } from './slices/history';
import { type PadPart, padPart } from './slices/pad';
import { type SavedPart, savedPart } from './slices/saved';
import { type SettingsPart, settingsPart } from './slices/settings';
import { type ShellPart, shellPart } from './slices/shell';

export type { Preset, PresetList } from './slices/settings';

export type SumlightState = SavedPart & ShellPart & SettingsPart & HistoryPart & PadPart;
export type SumlightStore = StoreApi<SumlightState>;

export const storeOver = (shelf: Shelf): SumlightStore =>
  createStore<SumlightState>()((...tools) => ({
    ...savedPart(shelf)(...tools),
    ...shellPart(...tools),
    ...settingsPart(...tools),
    ...historyPart(...tools),
    ...padPart(...tools),
  }));

export const StoreScope = createContext<SumlightStore>(null as never);

/** For handlers, which read the state when they run and cause no redraw. */
export const useSumlightStore = (): SumlightStore => useContext(StoreScope);

export const useSumlight = <Picked>(pick: (state: SumlightState) => Picked): Picked =>
  useStore(useSumlightStore(), pick);

/** The user's fixed decimal places, or null for automatic. */
export const fixedPlaces = ({ settings }: SumlightState): number | null =>
  settings.decimalMode === 'fixed' ? settings.decimalPlaces : null;
