/** Past questions, newest first. */
import { type Question, shortenNames } from '@/services/questions';
import type { HistoryEntry } from '@/store/savedData';
import { newestFirst, unusedId, withAllFields } from '@/store/unrecognised';
import type { Explained } from '@/types/outcome';

import type { SliceCreator } from './savedData';

const MOST_ENTRIES = 500;
/** What every Android phone can read back. */
const MOST_BYTES = 1_000_000;
/** Lets a full history fit. */
const MOST_ENTRY_BYTES = 1900;
const SHORTER_NAMES = [12, 6, 3, 0];

export interface HistorySlice {
  addHistoryEntry(question: Question, answer: Explained): void;
  deleteHistoryEntry(id: number): void;
  restoreHistoryEntry(entry: HistoryEntry): void;
  deleteAllHistory(): void;
}

/** Each entry is measured once, not on every save. */
const measured = new WeakMap<object, number>();

function bytesOf(entry: object): number {
  const bytes =
    measured.get(entry) ?? new TextEncoder().encode(JSON.stringify(withAllFields(entry))).length;
  measured.set(entry, bytes);
  return bytes;
}

const fits = (entry: HistoryEntry): boolean => bytesOf(entry) <= MOST_ENTRY_BYTES;

function withShorterNames(entry: HistoryEntry): HistoryEntry {
  return SHORTER_NAMES.reduce(
    (last, length) =>
      fits(last) ? last : { ...entry, tokens: shortenNames(entry.tokens, length) },
    entry
  );
}

/** Before any entry has to go for lack of room, the oldest long lists lose the ends of their names. */
function makeRoom(entries: readonly HistoryEntry[]): readonly HistoryEntry[] {
  const made = entries.slice(0, MOST_ENTRIES);
  let total = made.reduce((sum, entry) => sum + bytesOf(entry) + ','.length, '['.length);
  for (let at = made.length - 1; at >= 0 && total >= MOST_BYTES; at--) {
    const shorter = withShorterNames(made[at]);
    const saving = bytesOf(made[at]) - bytesOf(shorter);
    if (saving > 0) made[at] = shorter;
    total -= saving;
  }
  return made;
}

/** The newest entries that there is room for. Those from a newer release may be of any size. */
function withinLimits(entries: readonly object[]): ReadonlySet<object> {
  const kept = new Set<object>();
  let total = '['.length;
  for (const entry of [...entries].sort(newestFirst)) {
    const bytes = bytesOf(entry) + ','.length;
    if (kept.size === MOST_ENTRIES || total + bytes >= MOST_BYTES) continue;
    kept.add(entry);
    total += bytes;
  }
  return kept;
}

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
  function keepNewest(all: readonly HistoryEntry[]): void {
    const entries = makeRoom(all);
    const kept = withinLimits([...entries, ...(get().unrecognised.history ?? [])]);
    get().dropUnrecognised('history', (part) => !kept.has(part));
    get().updateAndSave({ history: entries.filter((entry) => kept.has(entry)) });
  }

  function noteDeletion(): void {
    const { settings, updateAndSave } = get();
    if (!settings.hadHistory) updateAndSave({ settings: { ...settings, hadHistory: true } }, true);
  }

  return {
    addHistoryEntry(question, answer) {
      const history = get().checkedHistory();
      const id = unusedId(history, get().unrecognised.history);
      keepNewest([createHistoryEntry(id, question, answer), ...history]);
    },
    deleteHistoryEntry(id) {
      noteDeletion();
      keepNewest(
        get()
          .checkedHistory()
          .filter((entry) => entry.id !== id)
      );
    },
    restoreHistoryEntry: (entry) =>
      keepNewest([...get().checkedHistory(), entry].sort((a, b) => b.id - a.id)),
    deleteAllHistory() {
      noteDeletion();
      get().overwrite({ history: [] });
    },
  };
};
