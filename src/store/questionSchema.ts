/** The shape of a saved question. Its values are the engine's to judge. */
import * as z from 'zod/mini';

import type { Question } from '@/types/question';

const text = z.string();
const minutes = z.number();

export const questionSchema: z.ZodMiniType<Question> = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('sum'),
    text: text.check(z.regex(/^[-+*/^()?=%.|~\d]+$/)),
    carried: z.optional(text),
  }),
  z.object({ mode: z.literal('elapsed'), start: text, durationMin: minutes }),
  z.object({ mode: z.literal('countBack'), end: text, durationMin: minutes }),
  z.object({
    mode: z.literal('difference'),
    start: text,
    end: text,
    nextDay: z.boolean(),
    breakMin: z.optional(minutes),
  }),
  z.object({ mode: z.literal('addDurations'), durationsMin: z.array(minutes) }),
  z.object({ mode: z.literal('of'), percent: text, whole: text }),
  z.object({ mode: z.literal('whatPercent'), part: text, whole: text }),
  z.object({ mode: z.literal('findWhole'), percent: text, part: text }),
  z.object({ mode: z.literal('change'), from: text, to: text }),
  z.object({
    mode: z.enum(['percentOff', 'percentOn', 'addTax', 'removeTax']),
    amount: text,
    rate: text,
  }),
  z.object({ mode: z.literal('split'), total: text, people: text }),
  z.object({ mode: z.literal('enough'), price: text, paid: text }),
  z.object({ mode: z.literal('pay'), durationMin: minutes, hourlyRate: text }),
  z.object({ mode: z.literal('recipe'), amount: text, serves: text, cookingFor: text }),
  z.object({
    mode: z.literal('cheaper'),
    firstSize: text,
    firstPrice: text,
    secondSize: text,
    secondPrice: text,
  }),
]);
