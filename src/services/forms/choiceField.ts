/** A field that is filled by picking one of a few values, such as a place or a unit. */
import * as z from 'zod/mini';

import { refuse, refused } from '@/services/numbers';
import type { KeyTaking, PhraseValue } from '@/types/phrase';

import type { FormInputs, InnerField, InputFormat } from './fieldSpec';

type Choice = string | number;

interface ChoiceOptions<Value> {
  /** Every value that a question may hold. */
  readonly schema: z.ZodMiniType<Value>;
  /** Those on offer, which may depend on the rest of the form. */
  choices(format: InputFormat, form: FormInputs): readonly Value[];
  nameOf(value: Value): PhraseValue;
}

export interface ChoiceFieldSpec<Value extends Choice = Choice>
  extends InnerField<Value | null, Value, Value>, ChoiceOptions<Value> {
  readonly kind: 'choice';
}

/** It starts with nothing chosen, so that no question is answered on a guess. */
export const choiceField = <Value extends Choice>(
  label: KeyTaking,
  options: ChoiceOptions<Value>
): ChoiceFieldSpec<Value> => ({
  ...options,
  kind: 'choice',
  label,
  dependsOn: 'all',
  blank: null,
  inputSchema: z.nullable(options.schema),
  textsOf: () => [],
  parse: (input, format, form = {}) =>
    input !== null && options.choices(format, form).includes(input)
      ? { ok: true, value: input }
      : refused('form.chooseOne'),
  toInput: (saved) => saved,
  check: (saved) => (options.schema.safeParse(saved).success ? saved : refuse('form.chooseOne')),
});
