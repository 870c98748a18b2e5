/** From what is typed in a form to its question and answer, or to what stands in the way. */
import {
  type FieldError,
  type FieldSpec,
  type FormInputs,
  type InputFormat,
  parseField,
  rowName,
} from '@/services/forms';
import { refused } from '@/services/numbers';
import type { Explained, Refused } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';

import type { QuestionField, SolveOptions } from './defineQuestion';
import { definitionOf, fieldId, type FormMode, type FormQuestion } from './registry';

export interface Submission {
  readonly question?: FormQuestion;
  readonly answer?: Explained;
  readonly fieldErrors?: Readonly<Record<string, FieldError<unknown>>>;
  /** A refusal that is about no one field, and so is put to the user as a question. */
  readonly clarification?: Refused<FormQuestion>;
}

const fieldsOf = (mode: FormMode): [string, FieldSpec][] =>
  Object.entries(definitionOf(mode).fields);

/** A form's inputs by name, from all that are kept by id. */
export function inputsIn(typed: FormInputs, mode: FormMode): FormInputs {
  return Object.fromEntries(
    Object.entries(definitionOf(mode).fields).map(([name, { blank }]) => [
      name,
      typed[fieldId(mode, name)] ?? blank,
    ])
  );
}

export function submitForm(
  mode: FormMode,
  inputs: FormInputs,
  format: InputFormat,
  options: SolveOptions
): Submission {
  const saved: Record<string, unknown> = { mode };
  const fieldErrors: Record<string, FieldError<unknown>> = {};
  for (const [name, field] of fieldsOf(mode)) {
    const parsed = parseField(field, inputs[name], format, inputs);
    if (!parsed.ok) fieldErrors[name] = parsed;
    else if (parsed.value !== undefined) saved[name] = parsed.value;
  }
  if (Object.keys(fieldErrors).length > 0) return { fieldErrors };

  const { schema, explain, holdsMoney } = definitionOf(mode);
  const currency = holdsMoney && format.getCurrency();
  const question = schema.parse(currency ? { ...saved, currency } : saved);
  const outcome = explain(question, options);
  if (outcome.ok) return { question, answer: outcome };
  const { field } = outcome.refusal;
  return field
    ? { fieldErrors: { [field]: refused(outcome.refusal) } }
    : { question, clarification: outcome };
}

/** Names the field or row that a message is about. */
export const subjectOf = (field: QuestionField, { within }: FieldError<unknown>): Phrase =>
  field.kind === 'list' && within ? rowName(field, Number(within.at), false) : phrase(field.label);

/** What each field holds once the form has been sent. */
export const inputsAfterSubmit = (
  mode: FormMode,
  inputs: FormInputs,
  format: InputFormat
): FormInputs =>
  Object.fromEntries(
    fieldsOf(mode).map(([name, field]) => [
      name,
      field.afterSubmit?.(inputs[name], format, inputs) ?? inputs[name],
    ])
  );

/** The inputs of the fields in which a mend differs from the question that was asked. */
export function inputsOf(
  question: FormQuestion,
  asked: FormInputs | undefined,
  format: InputFormat
): FormInputs {
  const mend: FormQuestion & FormInputs =
    definitionOf(question.mode).upgrade?.(question) ?? question;
  const changed = fieldsOf(mend.mode).filter(([name]) => !asked || mend[name] !== asked[name]);
  return Object.fromEntries(
    changed.map(([name, field]) => [name, field.toInput(mend[name], format, mend)])
  );
}
