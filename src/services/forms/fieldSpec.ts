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
  /** For a field that holds others: the one that shows the message, by its row or name. */
  readonly within?: { readonly at: number | string; readonly error: FieldError<unknown> };
}

/** One place in an input where text is typed. */
export interface Box<Input = unknown> {
  readonly holdsName?: boolean;
  read(input: Input): string;
  write(input: Input, text: string): Input;
}

type SavedChange = (field: FieldSpec & { readonly kind: string }, saved: unknown) => unknown;

export type FieldResult<Value, Input> = ParseResult<Value, FieldError<Input>>;

/** Fields that stand together on a card of their own, ahead of any others. */
export interface FormSection {
  readonly title: KeyTaking;
  /** All that they hold, to be said in words. */
  soFar(form: FormInputs, format: InputFormat): PhraseValue | undefined;
}

export interface FieldSpec<Input = unknown, Saved = unknown, Value = unknown> {
  readonly label: KeyTaking;
  readonly section?: FormSection;
  /** Fields with the same id keep what was typed from one question to the next. */
  readonly sharedId?: string;
  /** The other fields that it is read in the light of, and so is redrawn with. */
  readonly dependsOn?: readonly string[] | 'all';
  /** Its question is asked in the user's currency. */
  readonly holdsMoney?: boolean;
  readonly blank: Input;
  readonly schema: ZodMiniType<Saved>;
  /** Needed only where `boxesOf` cannot find them. */
  readonly boxes?: readonly Box<Input>[];
  /** What is typed in it. */
  textsOf(input: Input): readonly string[];
  /** In place of the usual limit on the length of its texts. */
  lengthError?(input: Input): FieldError<never> | undefined;
  /** From what was typed to what a question holds and history saves. Other fields may bear on it. */
  parse(input: Input, format: InputFormat, form?: FormInputs): FieldResult<Saved, Input>;
  /** What the input becomes once the form has been sent with it. */
  afterSubmit?(input: Input, format: InputFormat, form: FormInputs): Input;
  toInput(saved: Saved, format: InputFormat, question?: Readonly<Record<string, unknown>>): Input;
  /** The value to work with. Refuses one that is past the field's limits. */
  check(saved: Saved): Value;
  /** For a field that holds others: see `mapSaved`. */
  mapInner?(saved: Saved, change: SavedChange): unknown;
}

/** A field that can be inside a list, a group or an optional field. */
export interface InnerField<Input = unknown, Saved = unknown, Value = unknown> extends FieldSpec<
  Input,
  Saved,
  Value
> {
  readonly kind: string;
  /** Checks an unfinished list that is read back from storage. */
  readonly inputSchema: ZodMiniType<Input>;
  /** As a row: the blank one that follows this, if not simply `blank`. */
  blankAfter?(input: Input): Input;
  /** As a row: a pasted line's text for each box, if not cut at its tabs. */
  cellsOf?(line: string, pastedInto: Input): readonly string[];
}

export function isBlank(field: FieldSpec, input: unknown): boolean {
  const texts = field.textsOf(input);
  return texts.length > 0 ? texts.every((text) => text.trim() === '') : input === field.blank;
}

/** A field's own input and those that it depends on. A change in any other leaves it as it is. */
export function inputsReadBy(
  { name, spec: { dependsOn = [] } }: { readonly name: string; readonly spec: FieldSpec },
  all: FormInputs
): FormInputs {
  if (dependsOn === 'all') return all;
  return Object.fromEntries([name, ...dependsOn].map((each) => [each, all[each]]));
}

/** A saved value with that of each innermost field changed. */
export const mapSaved = (
  field: Parameters<SavedChange>[0],
  saved: unknown,
  change: SavedChange
): unknown => (field.mapInner ? field.mapInner(saved, change) : change(field, saved));

export const errorWithin = (
  at: number | string,
  error: FieldError<unknown>
): FieldError<never> => ({
  ...refused(error.refusal),
  within: { at, error },
});

export const errorAt = (
  error: FieldError<unknown> | undefined,
  at: number | string
): FieldError<unknown> | undefined => (error?.within?.at === at ? error.within.error : undefined);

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
  if (field.lengthError) return field.lengthError(input);
  const tooLong = field.textsOf(input).some((text) => text.length > LIMITS.sumLength);
  return tooLong ? refused('form.tooLong') : undefined;
}

export function firstLengthError(
  inside: readonly (readonly [at: number | string, field: FieldSpec, input: unknown])[]
): FieldError<never> | undefined {
  for (const [at, field, input] of inside) {
    const error = lengthError(field, input);
    if (error) return errorWithin(at, error);
  }
  return undefined;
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
