/** Checks saved data as it is read. A field or entry that fails is set aside, and costs no other. */
import * as z from 'zod/mini';

import { deviceLanguage } from '@/services/device';
import { checkField, RATE_FIELDS } from '@/services/forms';
import { explain, questionSchema } from '@/services/questions';
import { isTypable } from '@/services/typing';
import { LANGUAGES } from '@/services/words';
import { ANSWER_FORMS, ANSWER_KINDS } from '@/types/outcome';
import {
  CHOICES,
  type Choices,
  DIVISION_FORMS,
  LONGEST_TEXT,
  RANGES,
  type Settings,
  WORDED_KEYS,
} from '@/types/settings';

import {
  DEFAULT_LISTS,
  type HistoryEntry,
  type SavedData,
  type SavedJson,
  type SavedKey,
} from './savedData';
import { originals, type Unrecognised, type UnrecognisedPart } from './unrecognised';

const textUpTo = (length: number): z.ZodMiniString<string> => z.string().check(z.maxLength(length));

const within = ({ least, most }: { least: number; most: number }): z.core.$ZodCheck<number> =>
  z.refine((value) => value >= least && value <= most);

const [offAtFirst, onAtFirst] = [false, true].map((initial) => z.catch(z.boolean(), initial));

const rate = (list: keyof typeof RATE_FIELDS): z.ZodMiniType<string> =>
  z.coerce.string().check(z.refine((plain) => checkField(RATE_FIELDS[list], plain).ok));

const choiceSchemas = Object.fromEntries<z.ZodMiniType>(
  Object.entries(CHOICES).map(([name, choices]) => [name, z.catch(z.enum(choices), choices[0])])
) as { [Name in keyof Choices]: z.ZodMiniType<Choices[Name]> };

const settingsSchema = z.object({
  ...choiceSchemas,
  language: z.catch(z.enum(CHOICES.language), deviceLanguage),
  decimalSeparator: z.catch(z.nullable(z.enum(CHOICES.decimalSeparator)), null),
  greeting: z.catch(textUpTo(LONGEST_TEXT.greeting), ''),
  shadeStrength: z.catch(z.int().check(within(RANGES.shadeStrength)), 60),
  speechRate: z.catch(z.number().check(within(RANGES.speechRate)), 1),
  decimalPlaces: z.catch(z.int().check(within(RANGES.decimalPlaces)), 2),
  readAloud: offAtFirst,
  separatorChosen: offAtFirst,
  simpleKeypad: offAtFirst,
  wordsOnKeys: onAtFirst,
  numbersInWords: onAtFirst,
  vibration: onAtFirst,
  toldNoVoice: z.catch(z.array(z.enum(CHOICES.language)), []),
  divisionForm: z.catch(z.enum(DIVISION_FORMS), 'decimal'),
  chosenMethods: z.catch(z.record(z.string(), z.string()), {}),
  hadHistory: offAtFirst,
  onboarded: offAtFirst,
});

/** The good settings in `data`, with defaults for all the others. */
export function settingsFrom(data: unknown): Settings {
  const found = settingsSchema.safeParse(data).data ?? settingsSchema.parse({});
  const decimalSeparator = found.decimalSeparator ?? LANGUAGES[found.language].decimalSeparator;
  return { id: 1, ...found, decimalSeparator };
}

// The schemas below are lazy, as most starts need none of them before the keys.

const keyLabelSchema = z.lazy(() =>
  z.object({
    key: z.enum(WORDED_KEYS),
    label: textUpTo(LONGEST_TEXT.keyWord).check(z.minLength(1)),
    language: z.enum(CHOICES.language),
  })
);

const presetFields = { id: z.int(), sortOrder: z.catch(z.int(), 0) };
const percentPresetSchema = z.lazy(() =>
  z.object({ ...presetFields, value: rate('percentPresets') })
);
const taxPresetSchema = z.lazy(() =>
  z.object({
    ...presetFields,
    name: z.catch(textUpTo(LONGEST_TEXT.presetName), ''),
    ratePercent: rate('taxPresets'),
  })
);

const historyEntrySchema = z.lazy(() =>
  z.object({
    id: z.number(),
    createdAt: z.string().check(z.refine((time) => !Number.isNaN(Date.parse(time)))),
    kind: z.enum(ANSWER_KINDS),
    inputText: z.catch(z.string(), ''),
    tokens: questionSchema,
    result: z.catch(z.string(), ''),
    form: z.catch(z.optional(z.enum(ANSWER_FORMS)), undefined),
    steps: z.catch(z.custom<unknown[]>(Array.isArray), []),
  })
);

const draftSchema = z.lazy(() =>
  z
    .object({
      text: z.string(),
      cursor: z.int().check(z.gte(0)),
      carried: z.optional(z.string()),
      typed: z.optional(
        z.object({
          text: z.string(),
          over: z.int().check(z.gte(0)),
          separator: z.enum(CHOICES.decimalSeparator),
          uses24Hours: z.boolean(),
        })
      ),
    })
    .check(z.refine((draft) => isTypable(draft) && (draft.typed?.over ?? 0) <= draft.cursor))
);

const isRecord = (data: unknown): data is UnrecognisedPart =>
  typeof data === 'object' && data !== null && !Array.isArray(data);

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
    schema: z.ZodMiniType<Entry>,
    initial: readonly Entry[] = [],
    canShow = (_entry: Entry, _saved: UnrecognisedPart): boolean => true
  ): Parser<readonly Entry[]> =>
  (data, setAside) => {
    if (!Array.isArray(data)) return initial;
    const entries: Entry[] = [];
    for (const saved of data.filter(isRecord)) {
      const entry = schema.safeParse(saved).data;
      if (entry && canShow(entry, saved)) {
        originals.set(entry, saved);
        entries.push(entry);
      } else setAside(saved);
    }
    return entries;
  };

const PARSERS: { readonly [Key in SavedKey]: Parser<SavedData[Key]> } = {
  settings: goodSettings,
  keyLabels: goodEntries(keyLabelSchema),
  taxPresets: goodEntries(taxPresetSchema, DEFAULT_LISTS.taxPresets),
  percentPresets: goodEntries(percentPresetSchema, DEFAULT_LISTS.percentPresets),
  history: goodEntries(historyEntrySchema, [], keepsItsAnswer),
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
