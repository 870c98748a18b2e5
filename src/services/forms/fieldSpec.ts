/** What every kind of form field owns. A value goes from `Input` to `Saved` to `Value`. */
import type { ZodMiniType } from 'zod/mini';

import { catchRefusal, refused } from '@/services/numbers';
import type { ParseResult, Refused } from '@/types/outcome';
import type { KeyTaking, PhraseValue } from '@/types/phrase';
import type { Separator } from '@/types/settings';

/** How this user writes numbers and times. */
export interface InputFormat {
  readonly decimalSeparator: Separator;
  toInputText(value: PhraseValue): string;
}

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
  readonly blank: Input;
  readonly schema: ZodMiniType<Saved>;
  /** From what was typed to what a question holds and history saves. */
  parse(input: Input, format: InputFormat): FieldResult<Saved, Input>;
  toInput(saved: Saved, format: InputFormat): Input;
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

/** What an input is saved as, if it can be read and keeps to the field's limits. */
export function parseField<Input, Saved>(
  field: FieldSpec<Input, Saved>,
  input: Input,
  format: InputFormat
): FieldResult<Saved, Input> {
  const parsed = field.parse(input, format);
  const checked = parsed.ok ? checkField(field, parsed.value) : parsed;
  return checked.ok ? parsed : checked;
}
