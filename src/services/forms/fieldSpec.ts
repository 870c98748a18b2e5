/** What every kind of form field owns. A value goes from `Input` to `Saved` to `Value`. */
import type { ZodMiniType } from 'zod/mini';

import { catchRefusal, LIMITS, refused } from '@/services/numbers';
import type { Currency } from '@/types/money';
import type { ParseResult, Refused } from '@/types/outcome';
import type { KeyTaking, PhraseValue } from '@/types/phrase';
import type { Separator } from '@/types/settings';

/** How this user writes numbers and times. */
export interface InputFormat {
  readonly today: string;
  readonly decimalSeparator: Separator;
  readonly uses24Hours: boolean;
  getCurrency(): Currency | undefined;
  toInputText(value: PhraseValue): string;
}

/** What is typed in each field of a form, by the field's name. */
export type FormInputs = Readonly<Record<string, unknown>>;

/** A value that a button shows, and what pressing it puts in the field. */
export interface Suggestion<Input> {
  readonly shown: PhraseValue;
  readonly input: Input;
}

export interface FieldError<Input> extends Refused<Suggestion<Input>> {
  /** Which of the field's rows it is about. */
  readonly row?: number;
}

export type FieldResult<Value, Input> = ParseResult<Value, FieldError<Input>>;

export interface FieldSpec<Input = unknown, Saved = unknown, Value = unknown> {
  readonly label: KeyTaking;
  /** Fields with the same id keep what was typed from one question to the next. */
  readonly sharedId?: string;
  /** The other fields that it is read in the light of, and so is redrawn with. */
  readonly dependsOn?: readonly string[] | 'all';
  /** Its question is asked in the user's currency. */
  readonly holdsMoney?: boolean;
  readonly blank: Input;
  readonly schema: ZodMiniType<Saved>;
  /** What is typed in each of its rows. */
  textsOf(input: Input): readonly string[];
  /** From what was typed to what a question holds and history saves. Other fields may bear on it. */
  parse(input: Input, format: InputFormat, form?: FormInputs): FieldResult<Saved, Input>;
  /** What the input becomes once the form has been sent with it. */
  afterSubmit?(input: Input, format: InputFormat, form: FormInputs): Input;
  toInput(saved: Saved, format: InputFormat, question?: Readonly<Record<string, unknown>>): Input;
  /** The value to work with. Refuses one that is past the field's limits. */
  check(saved: Saved): Value;
}

export function checkField<Saved, Value>(
  field: FieldSpec<unknown, Saved, Value>,
  saved: Saved
): FieldResult<Value, never> {
  const checked = catchRefusal(() => ({ ok: true as const, value: field.check(saved) }));
  return checked.ok ? checked : refused(checked.refusal);
}

/** Over-long text is refused as soon as it is in the field, and stays there to be shortened. */
export function lengthError<Input>(
  field: FieldSpec<Input>,
  input: Input
): FieldError<never> | undefined {
  const row = field.textsOf(input).findIndex((text) => text.length > LIMITS.sumLength);
  return row < 0 ? undefined : { ...refused('form.tooLong'), row };
}

/** What an input is saved as, if it can be read and keeps to the field's limits. */
export function parseField<Input, Saved>(
  field: FieldSpec<Input, Saved>,
  input: Input,
  format: InputFormat,
  form?: FormInputs
): FieldResult<Saved, Input> {
  const parsed = lengthError(field, input) ?? field.parse(input, format, form);
  const checked = parsed.ok ? checkField(field, parsed.value) : parsed;
  return checked.ok ? parsed : checked;
}
