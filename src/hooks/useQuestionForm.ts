/** The state of a form: what is typed, what is wrong with it, and its answer. */
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useTranslator } from '@/i18n';
import { afterPaint } from '@/services/device';
import type { FieldError, FieldSpec } from '@/services/forms';
import {
  definitionOf,
  explainRounded,
  type FormInputs,
  type FormMode,
  type FormQuestion,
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
  /** Switches that a clarification set. They hold for this one answer. */
  readonly assumed?: FormInputs;
}

export function useQuestionForm(mode: FormMode): QuestionForm {
  const { fields } = definitionOf(mode);
  const speech = useSpeech();
  const translator = useTranslator();
  const places = useStoreSelector(fixedPlaces);
  const { addHistoryEntry, setFieldInput } = useStoreApi().getState();
  const [last, setLast] = useState<Attempt>({});
  const attempt = last.mode === mode ? last : {};

  const idOf = (name: string): string => fields[name].sharedId ?? `${mode}.${name}`;
  const typed = useStoreSelector(
    useShallow(({ fieldInputs }) =>
      Object.fromEntries(
        Object.keys(fields).map((name) => [name, fieldInputs[idOf(name)] ?? fields[name].blank])
      )
    )
  );
  const inputs = { ...typed, ...attempt.assumed };

  const answered = attempt.answer && attempt.question;
  const outcome = useMemo(() => answered && explainRounded(places, answered), [answered, places]);

  function submit(changes: FormInputs = {}): void {
    const assumed = { ...attempt.assumed };
    for (const [name, input] of Object.entries(changes)) {
      if (fields[name].kind === 'switch') assumed[name] = input;
      else setFieldInput(idOf(name), input);
    }
    const submission = submitForm(mode, { ...inputs, ...changes }, translator, { places });
    setLast({ ...submission, mode, assumed });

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
    if (!answered) afterPaint(() => addHistoryEntry(question, answer));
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
      error: attempt.fieldErrors?.[name],
      onChange(input) {
        setFieldInput(idOf(name), input);
        setLast({});
      },
      onSubmit: () => submit(),
    })),
  };
}
