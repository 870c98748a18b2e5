/** The state of a form: what is typed, what is wrong with it, and its answer. */
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import { useTranslator } from '@/i18n';
import { afterPaint } from '@/services/device';
import {
  type FieldError,
  type FieldSpec,
  type FormInputs,
  inNewFormat,
  type InputFormat,
  inputsReadBy,
  isSameInput,
  lengthError,
  TODAY,
  writesAlike,
} from '@/services/forms';
import {
  definitionOf,
  explainRounded,
  fieldId,
  type FormMode,
  type FormQuestion,
  inputsAfterSubmit,
  inputsIn,
  inputsOf,
  subjectOf,
  type Submission,
  submitForm,
  summarySentences,
} from '@/services/questions';
import { fixedPlaces, useStoreApi, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';

import { useFieldFocus } from './useKeypadDock';
import { useSpeech } from './useSpeech';

export interface FormField<Spec extends FieldSpec = FieldSpec & { readonly kind: string }> {
  readonly name: string;
  /** What its input is kept under. A field inside another has none. */
  readonly id?: string;
  readonly spec: Spec;
  readonly input: Spec['blank'];
  /** Its own input, and those that its spec depends on. */
  readonly inputs: FormInputs;
  readonly error?: FieldError<Spec['blank']>;
  /** Its form shows an answer. */
  readonly isAnswered?: boolean;
  /** Any change takes the answer and the messages away. */
  onChange(input: Spec['blank']): void;
  onSubmit(): void;
}

/** A field without what is typed in it, so that a key redraws neither the form nor its screen. */
export interface FieldOfForm extends Omit<FormField, 'input' | 'inputs'> {
  readonly mode: FormMode;
}

export interface QuestionForm extends Pick<Submission, 'clarification'> {
  readonly fields: readonly FieldOfForm[];
  readonly answer: Explained | null;
  submit(): void;
  /** Answers the clarification with one of its mends, or with none. */
  clarify(mend?: FormQuestion): void;
}

interface Attempt extends Submission {
  readonly mode?: FormMode;
  /** It stands only while the fields hold these. Another screen may fill them in too. */
  readonly inputs?: FormInputs;
  readonly format?: InputFormat;
  /** The Currency setting at the time. */
  readonly currency?: string;
  /** After midnight, a field that says "Today" means another date. */
  readonly onlyOn?: string;
  /** The fixed places that its answer was worked out to. */
  readonly places?: number | null;
}

const NO_ATTEMPT: Attempt = {};

/** The fields are about to be rewritten in this format, and an answer still stands. */
function rewritten(attempt: Attempt, format: InputFormat): Attempt {
  const { mode, inputs, answer, format: before } = attempt;
  if (!answer || !mode || !inputs || !before) return NO_ATTEMPT;
  const { fields } = definitionOf(mode);
  return { ...attempt, format, inputs: inNewFormat(fields, inputs, [before, format]) };
}

export function useFormField({ mode, ...field }: FieldOfForm): FormField {
  const inputs = useStoreSelector(
    useShallow(({ fieldInputs }) => inputsReadBy(field, inputsIn(fieldInputs, mode)))
  );
  return { ...field, inputs, input: inputs[field.name] };
}

export function useQuestionForm(mode: FormMode): QuestionForm {
  const { fields, holdsMoney } = definitionOf(mode);
  const speech = useSpeech();
  const translator = useTranslator();
  const { today } = translator;
  const places = useStoreSelector(fixedPlaces);
  const store = useStoreApi();
  const { addHistoryEntry, setFieldInput, saveList } = store.getState();
  const [last, setLast] = useState(NO_ATTEMPT);
  const { leaveField, moveToFirstMessage } = useFieldFocus().getState();

  if (last.format && !writesAlike(last.format, translator)) setLast(rewritten(last, translator));

  const overlong = useStoreSelector(
    useShallow(({ fieldInputs }) =>
      Object.fromEntries(
        Object.entries(inputsIn(fieldInputs, mode)).filter(([name, input]) =>
          lengthError<unknown>(fields[name], input)
        )
      )
    )
  );
  const attempt = useStoreSelector(({ fieldInputs, settings }) =>
    last.mode === mode &&
    (!holdsMoney || last.currency === settings.currency) &&
    (last.onlyOn ?? today) === today &&
    isSameInput(last.inputs, inputsIn(fieldInputs, mode))
      ? last
      : NO_ATTEMPT
  );

  const answered = attempt.answer && attempt.question;
  const outcome = useMemo(
    () =>
      answered && (attempt.places === places ? attempt.answer : explainRounded(places, answered)),
    [attempt, answered, places]
  );

  function submit(changes: FormInputs = {}): void {
    const inputs = inputsIn(store.getState().fieldInputs, mode);
    const sent = inputsAfterSubmit(mode, { ...inputs, ...changes }, translator);
    for (const [name, input] of Object.entries(sent)) {
      if (input !== inputs[name]) setFieldInput(fieldId(mode, name), input);
    }
    const submission = submitForm(mode, sent, translator, { places });
    const { currency } = store.getState().settings;
    const onlyOn = Object.values(sent).includes(TODAY) ? today : undefined;
    setLast({ ...submission, mode, inputs: sent, format: translator, currency, onlyOn, places });

    const { question, answer, fieldErrors = {}, clarification } = submission;
    for (const [name, spec] of Object.entries(fields)) {
      if (spec.kind === 'list') saveList(fieldId(mode, name), spec, Boolean(answer));
    }
    if (question) leaveField();
    else afterPaint(moveToFirstMessage);
    if (clarification) return speech.speakIfEnabled([clarification.refusal]);
    const sentences = answer?.summary
      ? summarySentences(answer.summary)
      : Object.entries(fieldErrors).flatMap(([name, error]) => [
          subjectOf(fields[name], error),
          error.refusal,
        ]);
    speech.announceAndSpeak(sentences);
    if (!question || !answer) return;
    afterPaint(() => {
      const newest = store.getState().history.at(0);
      const repeated = answered && JSON.stringify(newest?.tokens) === JSON.stringify(question);
      if (!repeated) addHistoryEntry(question, answer);
    });
  }

  return {
    answer: outcome?.ok ? outcome : null,
    clarification: attempt.clarification,
    submit: () => submit(),
    clarify: (mend) =>
      mend ? submit(inputsOf(mend, attempt.question, translator)) : setLast(NO_ATTEMPT),
    fields: Object.entries(fields).map(([name, spec]) => ({
      name,
      id: fieldId(mode, name),
      spec,
      mode,
      isAnswered: Boolean(answered),
      error:
        attempt.fieldErrors?.[name] ?? lengthError<unknown>(spec, overlong[name] ?? spec.blank),
      onChange(input) {
        setFieldInput(fieldId(mode, name), input);
        if (spec.kind === 'list') saveList(fieldId(mode, name), spec);
        if (last !== NO_ATTEMPT) setLast(NO_ATTEMPT);
        const tooLong = lengthError<unknown>(spec, input);
        if (tooLong) speech.announceAndSpeak([tooLong.refusal]);
      },
      onSubmit: () => submit(),
    })),
  };
}
