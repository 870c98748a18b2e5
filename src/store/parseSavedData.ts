/** Checks saved data as it is read. One bad field or entry costs only itself. */
import * as z from 'zod/mini';

import { checkField, type NumberFieldSpec, RATE_FIELDS } from '@/services/forms';
import { questionSchema } from '@/services/questions';
import { ANSWER_KINDS } from '@/types/outcome';
import { CHOICES, LONGEST_TEXT, RANGES, type Settings, WORDED_KEYS } from '@/types/settings';

import { DEFAULT_LISTS, defaultSettings } from './defaults';
import type { HistoryEntry, SavedData, SavedKey } from './savedData';

const textUpTo = (length: number): z.ZodMiniString<string> => z.string().check(z.maxLength(length));

const within = ({ least, most }: { least: number; most: number }): z.core.$ZodCheck<number>[] => [
  z.gte(least),
  z.lte(most),
];

const rate = (field: NumberFieldSpec): z.ZodMiniType<string> =>
  z.coerce.string().check(z.refine((plain) => checkField(field, plain).ok));

function parseSettings(data: unknown): Settings {
  const stored = z.catch(z.record(z.string(), z.unknown()), {}).parse(data);
  const flag = z.boolean();
  const fields = {
    ...Object.fromEntries(
      Object.entries(CHOICES).map(([name, choices]) => [name, z.enum(choices)])
    ),
    greeting: textUpTo(LONGEST_TEXT.greeting),
    shadeStrength: z.int().check(...within(RANGES.shadeStrength)),
    speechRate: z.number().check(...within(RANGES.speechRate)),
    decimalPlaces: z.int().check(...within(RANGES.decimalPlaces)),
    readAloud: flag,
    separatorChosen: flag,
    simpleKeypad: flag,
    wordsOnKeys: flag,
    numbersInWords: flag,
    vibration: flag,
    toldNoVoice: z.array(z.enum(CHOICES.language)),
    onboarded: flag,
  };
  const good: Partial<Settings> = Object.fromEntries(
    Object.entries(fields)
      .filter(([name, schema]) => name in stored && schema.safeParse(stored[name]).success)
      .map(([name]) => [name, stored[name]])
  );
  return { ...defaultSettings(good.language), ...good };
}

function goodEntries<Entry>(data: unknown, schema: z.ZodMiniType<Entry>): Entry[] | undefined {
  return Array.isArray(data)
    ? data.flatMap((entry) => schema.safeParse(entry).data ?? [])
    : undefined;
}

const historyEntrySchema = (): z.ZodMiniType<HistoryEntry> =>
  z.object({
    id: z.number(),
    createdAt: z.string().check(z.refine((time) => !Number.isNaN(Date.parse(time)))),
    kind: z.enum(ANSWER_KINDS),
    inputText: z.catch(z.string(), ''),
    tokens: questionSchema,
    result: z.catch(z.string(), ''),
    steps: z.catch(z.custom<unknown[]>(Array.isArray), []),
  });

const PARSERS: { readonly [Key in SavedKey]: (data: unknown) => SavedData[Key] | undefined } = {
  settings: parseSettings,
  keyLabels: (data) =>
    goodEntries(
      data,
      z.object({
        key: z.enum(WORDED_KEYS),
        label: textUpTo(LONGEST_TEXT.keyWord).check(z.minLength(1)),
        language: z.enum(CHOICES.language),
      })
    ),
  taxPresets: (data) =>
    goodEntries(
      data,
      z.object({
        id: z.int(),
        name: z.catch(textUpTo(LONGEST_TEXT.presetName), ''),
        ratePercent: rate(RATE_FIELDS.taxPresets),
        sortOrder: z.catch(z.int(), 0),
      })
    ),
  percentPresets: (data) =>
    goodEntries(
      data,
      z.object({
        id: z.int(),
        value: rate(RATE_FIELDS.percentPresets),
        sortOrder: z.catch(z.int(), 0),
      })
    ),
  history: (data) => goodEntries(data, historyEntrySchema()),
};

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function parseSavedData<Key extends SavedKey>(
  key: Key,
  json: string | null
): SavedData[Key] {
  const found = json === null ? undefined : PARSERS[key](parsed(json));
  return (
    found ??
    ((key === 'settings'
      ? defaultSettings()
      : DEFAULT_LISTS[key as keyof typeof DEFAULT_LISTS]) as SavedData[Key])
  );
}
