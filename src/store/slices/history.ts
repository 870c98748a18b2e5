/** Past questions, newest first. */
import type { Question } from '@/services/questions';
import type { HistoryEntry } from '@/store/savedData';
import type { Explained } from '@/types/outcome';

import type { SliceCreator } from './savedData';

const MOST_ENTRIES = 500;
/** Keeps a full history under the 1 MB that every Android phone can read back. */
const MOST_ENTRY_BYTES = 1900;

export interface HistorySlice {
  addHistoryEntry(question: Question, answer: Explained): void;
  deleteHistoryEntry(id: number): void;
  restoreHistoryEntry(entry: HistoryEntry): void;
  deleteAllHistory(): void;
}

// Plain form is ASCII, so characters are bytes.
const fits = (entry: HistoryEntry): boolean => JSON.stringify(entry).length <= MOST_ENTRY_BYTES;

export function createHistoryEntry(
  id: number,
  question: Question,
  answer: Explained
): HistoryEntry {
  const bare: HistoryEntry = {
    id,
    createdAt: new Date().toISOString(),
    kind: answer.kind,
    inputText: question.mode === 'sum' ? question.text : Object.values(question).join(' '),
    tokens: question,
    result: answer.result,
    steps: [],
  };
  const steps = answer.steps.map((step) => {
    const { index, before, highlightStart, highlightEnd, ruleKey, after, pictogram } = step;
    return { index, before, highlightStart, highlightEnd, ruleKey, after, pictogram };
  });
  return [{ ...bare, steps }, bare].find(fits) ?? { ...bare, inputText: '' };
}

export const createHistorySlice: SliceCreator<HistorySlice> = (_set, get) => {
  const keepNewest = (entries: readonly HistoryEntry[]): void =>
    get().updateAndSave({ history: entries.slice(0, MOST_ENTRIES) });
  return {
    addHistoryEntry(question, answer) {
      const { history } = get();
      // Ids follow the clock, so that a deleted entry's id is never given out again.
      const id = Math.max(Date.now(), ...history.map((entry) => entry.id + 1));
      keepNewest([createHistoryEntry(id, question, answer), ...history]);
    },
    deleteHistoryEntry: (id) => keepNewest(get().history.filter((entry) => entry.id !== id)),
    restoreHistoryEntry: (entry) =>
      keepNewest([...get().history, entry].sort((a, b) => b.id - a.id)),
    deleteAllHistory: () => get().overwrite({ history: [] }),
  };
};
