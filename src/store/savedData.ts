/** Everything that is kept on the device, by storage key. */
import type { Question } from '@/services/questions';
import type { UnfinishedSum } from '@/services/typing';
import type { AnswerForm, Explained } from '@/types/outcome';
import type { KeyLabel, PercentPreset, Settings, TaxPreset } from '@/types/settings';

export interface HistoryEntry {
  readonly id: number;
  /** ISO 8601, in UTC. */
  readonly createdAt: string;
  readonly kind: Explained['kind'];
  readonly inputText: string;
  readonly tokens: Question;
  readonly result: string;
  /** The form that was chosen for a sum's answer. */
  readonly form?: AnswerForm;
  /** A record only: an entry is worked out again from `tokens` when it is opened. */
  readonly steps: readonly unknown[];
}

export interface SavedData {
  readonly settings: Settings;
  readonly keyLabels: readonly KeyLabel[];
  readonly taxPresets: readonly TaxPreset[];
  readonly percentPresets: readonly PercentPreset[];
  readonly history: readonly HistoryEntry[];
  /** The unfinished sum as last saved, perhaps by another browser tab. */
  readonly draft: UnfinishedSum | null;
  /** Unfinished lists by their field's id, each checked when it is shown. Null until one is. */
  readonly lists: Readonly<Record<string, unknown>> | null;
}

export type SavedKey = keyof SavedData;

/** As it was read, before any check. Null for a key that holds nothing. */
export type SavedJson = Partial<Record<SavedKey, string | null>>;

/** What a fresh install starts with, and resetting the settings brings back. */
export const DEFAULT_LISTS: Omit<SavedData, 'settings' | 'history' | 'draft' | 'lists'> = {
  keyLabels: [],
  taxPresets: ['10', '15', '20'].map((ratePercent, at) => ({
    id: at + 1,
    name: '',
    ratePercent,
    sortOrder: at,
  })),
  percentPresets: ['5', '10', '20', '25', '50'].map((value, at) => ({
    id: at + 1,
    value,
    sortOrder: at,
  })),
};
