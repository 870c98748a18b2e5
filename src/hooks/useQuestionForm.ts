/** The state of a form: what is typed, what is wrong with it, and its answer. */
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow, useShallow } from 'zustand/shallow';

import { useTranslator } from '@/i18n';
import { afterPaint } from '@/services/device';
import { type FieldError, type FieldSpec, type FormInputs, lengthError } from '@/services/forms';
import {
  definitionOf,
  explainRounded,
  fieldId,
  type FormMode,
  type FormQuestion,
  inputsAfterSubmit,
  inputsOf,
  type QuestionField,
  type Submission,
  submitForm,
  summarySentences,
} from '@/services/questions';
import { fixedPlaces, useStoreApi, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';
import { phrase } from '@/types/phrase';

import { useSpeech } from './useSpeech';

export interface FormField<Spec extends FieldSpec = FieldSpec & Pick<QuestionField, 'kind'>> {
  readonly name: string;
  readonly spec: Spec;
  readonly input: Spec['blank'];
  /** All of the form's inputs, for a field that is read in the light of others. */
  readonly inputs: FormInputs;
  readonly error?: FieldError<Spec['blank']>;
  /** Any change takes the answer and the messages away. */
  onChange(input: Spec['blank']): void;
  onSubmit(): void;
}

export interface QuestionForm extends Pick<Submission, 'clarification'> {
  readonly fields: readonly FormField[];
  readonly answer: Explained | null;
  submit(): void;
  /** Answers the clarification with one of its mends, or with none. */
  clarify(mend?: FormQuestion): void;
}

interface Attempt extends Submission {
  readonly mode?: FormMode;
  /** It stands only while the fields hold these. Another screen may fill them in too. */
  readonly inputs?: FormInputs;
}

export function useQuestionForm(mode: FormMode): QuestionForm {
  const { fields } = definitionOf(mode);
  const speech = useSpeech();
  const translator = useTranslator();
  const places = useStoreSelector(fixedPlaces);
  const store = useStoreApi();
  const { addHistoryEntry, setFieldInput } = store.getState();
  const [last, setLast] = useState<Attempt>({});

  const inputs: FormInputs = useStoreSelector(
    useShallow(({ fieldInputs }) =>
      Object.fromEntries(
        Object.keys(fields).map((name) => [
          name,
          fieldInputs[fieldId(mode, name)] ?? fields[name].blank,
        ])
      )
    )
  );
  const attempt = last.mode === mode && shallow(last.inputs, inputs) ? last : {};

  const answered = attempt.answer && attempt.question;
  const outcome = useMemo(() => answered && explainRounded(places, answered), [answered, places]);

  function submit(changes: FormInputs = {}): void {
    const sent = inputsAfterSubmit(mode, { ...inputs, ...changes }, translator);
    for (const [name, input] of Object.entries(sent)) {
      if (input !== inputs[name]) setFieldInput(fieldId(mode, name), input);
    }
    const submission = submitForm(mode, sent, translator, { places });
    setLast({ ...submission, mode, inputs: sent });

    const { question, answer, fieldErrors = {}, clarification } = submission;
    if (clarification) return speech.speakIfEnabled([clarification.refusal]);
    const sentences = answer?.summary
      ? summarySentences(answer.summary)
      : Object.entries(fieldErrors).flatMap(([name, { refusal }]) => [
          phrase(fields[name].label),
          refusal,
        ]);
    speech.announceAndSpeak(sentences);
    if (!question || !answer) return;
    Keyboard.dismiss();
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
    clarify: (mend) => (mend ? submit(inputsOf(mend, attempt.question, translator)) : setLast({})),
    fields: Object.entries(fields).map(([name, spec]) => ({
      name,
      spec,
      input: inputs[name],
      inputs,
      error: attempt.fieldErrors?.[name] ?? lengthError<unknown>(spec, inputs[name]),
      onChange(input) {
        setFieldInput(fieldId(mode, name), input);
        setLast({});
        const tooLong = lengthError<unknown>(spec, input);
        if (tooLong) speech.announceAndSpeak([tooLong.refusal]);
      },
      onSubmit: () => submit(),
    })),
  };
}
