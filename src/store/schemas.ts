/** The shapes of saved entries. Each is built when it is first needed, and most starts need none. */
import * as z from 'zod/mini';

import { checkField, RATE_FIELDS } from '@/services/forms';
import { questionSchema } from '@/services/questions';
import { isTypable } from '@/services/typing';
import { ANSWER_FORMS, ANSWER_KINDS } from '@/types/outcome';
import { CHOICES, LONGEST_TEXT, WORDED_KEYS } from '@/types/settings';

const textUpTo = (length: number): z.ZodMiniString<string> => z.string().check(z.maxLength(length));

const rate = (list: keyof typeof RATE_FIELDS): z.ZodMiniType<string> =>
  z.coerce.string().check(z.refine((plain) => checkField(RATE_FIELDS[list], plain).ok));

export const keyLabelSchema = z.lazy(() =>
  z.object({
    key: z.enum(WORDED_KEYS),
    label: textUpTo(LONGEST_TEXT.keyWord).check(z.minLength(1)),
    language: z.enum(CHOICES.language),
  })
);

const presetFields = { id: z.int(), sortOrder: z.catch(z.int(), 0) };
export const percentPresetSchema = z.lazy(() =>
  z.object({ ...presetFields, value: rate('percentPresets') })
);
export const taxPresetSchema = z.lazy(() =>
  z.object({
    ...presetFields,
    name: z.catch(textUpTo(LONGEST_TEXT.presetName), ''),
    ratePercent: rate('taxPresets'),
  })
);

export const historyEntrySchema = z.lazy(() =>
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

export const draftSchema = z.lazy(() =>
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
