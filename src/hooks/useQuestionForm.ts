/** The state of a form: what is typed, what is wrong with it, and its answer. */
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useTranslator } from '@/i18n';
import { afterPaint } from '@/services/device';
import { explainRounded, summarySentences } from '@/services/questions';
import {
  blankInput,
  type FieldInput,
  type FieldInputs,
  type FieldSpec,
  type FormMode,
  FORMS,
  parseField,
} from '@/services/typing';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { Explained, Refused } from '@/types/outcome';
import { phrase } from '@/types/phrase';
import type { Question } from '@/types/question';

import { useSpeech } from './useSpeech';

export type FieldError = Refused<unknown> & { readonly row?: number };

export interface QuestionForm {
  readonly mode: FormMode;
  readonly answer: Explained | null;
  /** By the name of the field. */
  readonly fieldErrors: Readonly<Record<string, FieldError | undefined>>;
  /** A refusal that is about no one field, and so is put to the user as a question. */
  readonly clarification: Refused | null;
  inputOf(field: FieldSpec): FieldInput;
  /** Any change takes the answer and the messages away. */
  enter(changes: FieldInputs): void;
  /** `assumed` holds for this one answer, and lapses at the next change. */
  submit(changes?: FieldInputs, assumed?: FieldInputs): void;
}

interface Attempt extends Pick<QuestionForm, 'fieldErrors' | 'clarification'> {
  readonly mode?: FormMode;
  readonly question?: Question;
  readonly assumed?: FieldInputs;
}

const UNTRIED: Attempt = { fieldErrors: {}, clarification: null };

export function useQuestionForm(mode: FormMode): QuestionForm {
  const speech = useSpeech();
  const { decimalSeparator } = useTranslator();
  const places = useStoreSelector(fixedPlaces);
  const addHistoryEntry = useStoreSelector((state) => state.addHistoryEntry);
  const updateFieldInputs = useStoreSelector((state) => state.updateFieldInputs);
  const own = useStoreSelector(
    useShallow((state) => FORMS[mode].map(({ label }) => state.fieldInputs[label]))
  );
  const [last, setLast] = useState(UNTRIED);
  const attempt = last.mode === mode ? last : UNTRIED;
  const { fieldErrors, clarification, question: answered } = attempt;
  const inputOf = (field: FieldSpec): FieldInput =>
    attempt.assumed?.[field.label] ?? own[FORMS[mode].indexOf(field)] ?? blankInput(field);

  const answer = useMemo(() => {
    const outcome = answered && explainRounded(places, answered);
    return outcome?.ok ? outcome : null;
  }, [answered, places]);

  function enter(changes: FieldInputs): void {
    updateFieldInputs(changes);
    setLast(UNTRIED);
  }

  function reject(found: readonly (readonly [FieldSpec, FieldError])[]): void {
    setLast({
      ...UNTRIED,
      mode,
      fieldErrors: Object.fromEntries(found.map(([field, fault]) => [field.name, fault])),
    });
    speech.announceAndSpeak(({ toSpeechText }) =>
      toSpeechText(...found.flatMap(([field, fault]) => [phrase(field.label), fault.refusal]))
    );
  }

  function submit(changes: FieldInputs = {}, assumed = attempt.assumed): void {
    const fresh = { ...changes, ...assumed };
    updateFieldInputs(changes);
    const fields: Record<string, unknown> = { mode };
    const unread: [FieldSpec, FieldError][] = [];
    for (const field of FORMS[mode]) {
      const parsed = parseField(field, fresh[field.label] ?? inputOf(field), decimalSeparator);
      if (!parsed.ok) unread.push([field, parsed]);
      else if (parsed.value !== undefined) fields[field.name] = parsed.value;
    }
    if (unread.length > 0) return reject(unread);

    const question = fields as Question;
    const outcome = explainRounded(places, question);
    if (!outcome.ok) {
      const field = FORMS[mode].find(({ name }) => name === outcome.refusal.field);
      if (field) return reject([[field, outcome]]);
      speech.speakIfEnabled(({ toSpeechText }) => toSpeechText(outcome.refusal));
      return setLast({ ...UNTRIED, mode, clarification: outcome });
    }
    Keyboard.dismiss();
    setLast({ ...UNTRIED, mode, question, assumed });
    if (!answered) afterPaint(() => addHistoryEntry(question, outcome));
    const { summary } = outcome;
    if (summary)
      speech.announceAndSpeak(({ toSpeechText }) => toSpeechText(...summarySentences(summary)));
  }

  return {
    mode,
    answer,
    fieldErrors,
    clarification,
    enter,
    submit,
    inputOf,
  };
}
