/** Checks saved data as it is read. A field or entry that fails is set aside, and costs no other. */
import type { ZodMiniType } from 'zod/mini';

import { explain } from '@/services/questions';
import type { Settings } from '@/types/settings';

import {
  DEFAULT_LISTS,
  type HistoryEntry,
  type SavedData,
  type SavedJson,
  type SavedKey,
} from './savedData';
import {
  draftSchema,
  historyEntrySchema,
  keyLabelSchema,
  percentPresetSchema,
  taxPresetSchema,
} from './schemas';
import { settingsFrom } from './settingsFrom';
import { isRecord, originals, type Unrecognised, type UnrecognisedPart } from './unrecognised';

/** A question with a field that this release lacks would be worked out again without it. */
function keepsItsAnswer({ tokens, result }: HistoryEntry, saved: UnrecognisedPart): boolean {
  if (Object.keys(saved.tokens as object).every((name) => name in tokens)) return true;
  const outcome = explain(tokens);
  return outcome.ok && outcome.result === result;
}

type Parser<Value> = (data: unknown, setAside: (part: UnrecognisedPart) => void) => Value;

/** "Let me try" has taken the place of version 1.0's "steps first". */
const upgraded = (saved: unknown): unknown =>
  isRecord(saved) && saved.afterEquals === 'stepsFirst'
    ? { ...saved, afterEquals: 'letMeTry' }
    : saved;

const goodSettings: Parser<Settings> = (stored, setAside) => {
  const data = upgraded(stored);
  const settings = settingsFrom(data);
  for (const [name, saved] of Object.entries(isRecord(data) ? data : {})) {
    const used = settings[name as keyof Settings];
    if (JSON.stringify(saved) !== JSON.stringify(used)) setAside({ [name]: saved });
  }
  return settings;
};

const goodEntries =
  <Entry extends object>(
    schema: () => ZodMiniType<Entry>,
    initial: readonly Entry[] = [],
    canShow = (_entry: Entry, _saved: UnrecognisedPart): boolean => true
  ): Parser<readonly Entry[]> =>
  (data, setAside) => {
    if (!Array.isArray(data)) return initial;
    const entries: Entry[] = [];
    for (const saved of data.filter(isRecord)) {
      const entry = schema().safeParse(saved).data;
      if (entry && canShow(entry, saved)) {
        originals.set(entry, saved);
        entries.push(entry);
      } else setAside(saved);
    }
    return entries;
  };

const PARSERS: { readonly [Key in SavedKey]: Parser<SavedData[Key]> } = {
  settings: goodSettings,
  keyLabels: goodEntries(() => keyLabelSchema),
  taxPresets: goodEntries(() => taxPresetSchema, DEFAULT_LISTS.taxPresets),
  percentPresets: goodEntries(() => percentPresetSchema, DEFAULT_LISTS.percentPresets),
  history: goodEntries(() => historyEntrySchema, [], keepsItsAnswer),
  draft: (data) => (data ? (draftSchema.safeParse(data).data ?? null) : null),
  lists: (data) => (isRecord(data) ? data : {}),
};

export const SAVED_KEYS = Object.keys(PARSERS) as SavedKey[];

function parseJson(json: string | null): unknown {
  try {
    return json && JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function parseSavedData(saved: SavedJson): [Partial<SavedData>, Unrecognised] {
  const found: Record<string, unknown> = {};
  const unrecognised: Record<string, UnrecognisedPart[]> = {};
  for (const [key, json] of Object.entries(saved)) {
    unrecognised[key] = [];
    found[key] = PARSERS[key as SavedKey](parseJson(json), (part) => unrecognised[key].push(part));
  }
  return [found, unrecognised];
}
