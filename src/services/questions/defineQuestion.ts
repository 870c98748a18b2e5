/** One definition gives a question its type, its saved schema, its form and its answer. */
import * as z from 'zod/mini';

import {
  checkField,
  type ChoiceFieldSpec,
  type DateFieldSpec,
  type DurationFieldSpec,
  type GroupFieldSpec,
  type ListFieldSpec,
  mapSaved,
  type MeasureFieldSpec,
  type NameFieldSpec,
  type NumberFieldSpec,
  type OnOrBackFieldSpec,
  type OptionalFieldSpec,
  type SwitchFieldSpec,
  type TimeFieldSpec,
  type UnitFieldSpec,
  type UnitOfFieldSpec,
} from '@/services/forms';
import type { CurrencyFieldSpec } from '@/services/forms/currencyField';
import type { TipFieldSpec } from '@/services/forms/tipField';
import { moneyIn, parseNumeral, refused, type ToMoney } from '@/services/numbers';
import { type Currency, CURRENCY_CODES } from '@/types/money';
import type { AnswerSummary, Explained, Refused } from '@/types/outcome';
import type { Phrase } from '@/types/phrase';

import { fromRounded } from './fromRounded';

export type QuestionField =
  | NumberFieldSpec
  | TimeFieldSpec
  | CurrencyFieldSpec
  | TipFieldSpec
  | DateFieldSpec
  | OnOrBackFieldSpec
  | SwitchFieldSpec
  | DurationFieldSpec
  | ChoiceFieldSpec
  | MeasureFieldSpec
  | UnitFieldSpec
  | UnitOfFieldSpec
  | NameFieldSpec
  | OptionalFieldSpec
  | GroupFieldSpec
  | ListFieldSpec;
export type Topic = Exclude<Explained['kind'], 'arithmetic' | 'unknown'>;

/** The headings of the Everyday list, in order. */
export const GROUPS = ['money', 'time', 'measures', 'numbers', 'percent'] as const;

export type Group = (typeof GROUPS)[number];

type FieldSpecs = Readonly<Record<string, QuestionField>>;
type SavedValues<Fields extends FieldSpecs> = {
  readonly [Name in keyof Fields]: z.output<Fields[Name]['schema']>;
};
type QuestionOf<Mode, Fields extends FieldSpecs> = {
  readonly mode: Mode;
  /** For a question about money that was asked with a sign. */
  readonly currency?: Currency;
} & SavedValues<Fields>;
export type CheckedValues<Fields extends FieldSpecs> = {
  readonly [Name in keyof Fields]: ReturnType<Fields[Name]['check']>;
};

export type Solution = Omit<Explained, 'ok' | 'kind'> & { readonly summary: AnswerSummary };

/** Why values that are each fine cannot be answered together. With no field, the user is asked. */
interface Unanswered<Fields extends FieldSpecs> {
  readonly refusal: Phrase;
  readonly field?: keyof Fields & string;
  readonly detail?: Phrase;
  readonly choices?: readonly { label: Phrase; changes: Partial<SavedValues<Fields>> }[];
}

export interface SolveOptions {
  /** The user's fixed decimal places; null means automatic. */
  readonly places: number | null;
}

export interface ModeOptions<Mode> extends SolveOptions {
  /** Lets several questions share one `solve`. */
  readonly mode: Mode;
  readonly currency?: Currency;
  /** Makes an amount money, in the question's currency. */
  readonly money: ToMoney;
}

interface Definition<Mode, OfTopic, Fields extends FieldSpecs> {
  readonly mode: Mode;
  readonly topic: OfTopic;
  /** Where the Everyday list shows it. */
  readonly group: Group | 'whichSum';
  /** In the order of the form, by the names that history saves. */
  readonly fields: Fields;
  solve(
    values: CheckedValues<Fields>,
    options: ModeOptions<NoInfer<Mode>>
  ): Solution | NoInfer<Unanswered<Fields>>;
}

export interface QuestionDefinition<Question, Mode = string, OfTopic = Topic> {
  readonly mode: Mode;
  readonly topic: OfTopic;
  readonly group: Group | 'whichSum';
  readonly fields: FieldSpecs;
  /** One of its fields does, so it is asked in a currency. */
  readonly holdsMoney: boolean;
  readonly schema: z.ZodMiniType<Question>;
  /** For one that also takes an earlier form: the question with today's fields. */
  upgrade?(question: Question): Question;
  explain(question: Question, options: SolveOptions): Explained | Refused<Question>;
}

export function defineQuestion<
  Mode extends string,
  OfTopic extends Topic,
  Fields extends FieldSpecs,
>({
  mode,
  topic,
  group,
  fields,
  solve,
}: Definition<Mode, OfTopic, Fields>): QuestionDefinition<QuestionOf<Mode, Fields>, Mode, OfTopic> {
  const schemas = Object.entries(fields).map(([name, { schema }]) => [name, schema]);
  const holdsMoney = Object.values(fields).some((field) => field.holdsMoney);
  const schema: z.ZodMiniType = z.object({
    mode: z.literal(mode),
    ...(holdsMoney && { currency: z.optional(z.enum(CURRENCY_CODES)) }),
    ...Object.fromEntries(schemas),
  });
  return {
    mode,
    topic,
    group,
    fields,
    holdsMoney,
    schema: schema as z.ZodMiniType<QuestionOf<Mode, Fields>>,
    explain(question, options) {
      const values: Record<string, unknown> = {};
      let rounded = false;
      for (const [field, spec] of Object.entries(fields)) {
        const checked = checkField<unknown, unknown>(spec, question[field]);
        if (!checked.ok) return { ok: false, refusal: { ...checked.refusal, field }, mends: [] };
        values[field] = checked.value;
        mapSaved(spec, question[field], ({ kind }, saved) => {
          rounded ||=
            (kind === 'number' || kind === 'measure') && parseNumeral(String(saved)).approximate;
        });
      }
      const { currency } = question;
      if (currency && !CURRENCY_CODES.includes(currency)) return refused('money.chooseCurrency');
      const money = moneyIn(currency);
      const solved = solve(values as CheckedValues<Fields>, { ...options, mode, currency, money });
      if ('result' in solved) {
        const summary = rounded ? fromRounded(solved.summary) : solved.summary;
        const value =
          summary.value?.kind === 'money' ? { ...summary.value, currency } : summary.value;
        return { ok: true, kind: topic, ...solved, summary: { ...summary, value } };
      }
      const { refusal, field, detail, choices = [] } = solved;
      return {
        ok: false,
        refusal: { ...refusal, field },
        detail,
        mends: choices.map(({ changes }) => ({ ...question, ...changes })),
        mendLabels: choices.map(({ label }) => label),
      };
    },
  };
}
