/** Every question that has a form, in the order that screens list them. */
import * as z from 'zod/mini';

import type { SumQuestion } from '@/types/question';

import { dateAfter } from './dates/dateAfter';
import { daysBetween } from './dates/daysBetween';
import type { QuestionDefinition, Topic } from './defineQuestion';
import { cheaper } from './everyday/cheaper';
import { coins } from './everyday/coins';
import { convert } from './everyday/convert';
import { enough } from './everyday/enough';
import { pay } from './everyday/pay';
import { recipe } from './everyday/recipe';
import { split } from './everyday/split';
import { average } from './numbers/average';
import { bigger } from './numbers/compare';
import { round } from './numbers/round';
import { findWhole, percentChange, percentOf, whatPercent } from './percent/parts';
import { addTax, percentOff, percentOn, removeTax } from './percent/prices';
import { STORY_QUESTIONS } from './stories/stories';
import { countBack } from './time/countBack';
import { addDurations, difference } from './time/durations';
import { elapsed } from './time/elapsed';
import { tellTime } from './time/tellTime';

export const QUESTIONS = [
  elapsed,
  countBack,
  difference,
  addDurations,
  tellTime,
  daysBetween,
  dateAfter,
  enough,
  coins,
  percentOf,
  percentOff,
  percentOn,
  whatPercent,
  percentChange,
  findWhole,
  addTax,
  removeTax,
  cheaper,
  split,
  pay,
  convert,
  recipe,
  bigger,
  round,
  average,
  ...STORY_QUESTIONS,
] as const;

type Registered = (typeof QUESTIONS)[number];

export type FormQuestion = z.output<Registered['schema']>;
export type FormMode<OfTopic extends Topic = Topic> = Extract<
  Registered,
  { topic: OfTopic }
>['mode'];

/** What the engine explains and history stores. Numbers are in plain form, and times `HH:MM`. */
export type Question = SumQuestion | FormQuestion;

export const definitionOf = (mode: FormMode): QuestionDefinition<FormQuestion> =>
  QUESTIONS.find((definition) => definition.mode === mode)!;

/** What a field's input is kept under. */
export const fieldId = (mode: FormMode, name: string): string =>
  definitionOf(mode).fields[name].sharedId ?? `${mode}.${name}`;

export const modesOf = <OfTopic extends Topic>(topic: OfTopic): FormMode<OfTopic>[] =>
  QUESTIONS.map(({ mode }) => mode).filter(
    (mode): mode is FormMode<OfTopic> => definitionOf(mode).topic === topic
  );

export const modesIn = (group: Registered['group']): FormMode[] =>
  QUESTIONS.filter((definition) => definition.group === group).map(({ mode }) => mode);

export const questionSchema: z.ZodMiniType<Question> = z.union([
  z.object({
    mode: z.literal('sum'),
    text: z.string().check(z.regex(/^[-+*/^r()?=%.|~\d]+$/)),
    carried: z.optional(z.string()),
  }),
  ...QUESTIONS.map(({ schema }) => schema),
]);
