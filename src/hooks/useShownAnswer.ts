/** A sum's answer in the form that the user has chosen. */
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import {
  answerInForm,
  type FormChoice,
  type Question,
  type ShownAnswer,
} from '@/services/questions';
import { BLANK_CALCULATOR, questionOf } from '@/services/typing';
import { formChoice, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';
import type { SumQuestion } from '@/types/question';

export interface AnsweredSum extends ShownAnswer {
  readonly question: SumQuestion;
  readonly answer: Explained;
}

export const useFormChoice = (question: Question): FormChoice =>
  useStoreSelector(useShallow((state) => formChoice(state, question)));

/** Null while there is no answer, and for a question that is not a sum. */
export function useShownAnswer(question: Question, answer: Explained | null): AnsweredSum | null {
  const choice = useFormChoice(question);
  return useMemo(
    () =>
      answer && question.mode === 'sum'
        ? { question, answer, ...answerInForm(answer, choice) }
        : null,
    [question, answer, choice]
  );
}

export function useCalculatorAnswer(): AnsweredSum | null {
  const answer = useStoreSelector(({ calculator }) => calculator.answer);
  // While a sum is being typed there is nothing to show, and so nothing to draw again.
  const draft = useStoreSelector(
    ({ calculator }) => (calculator.answer ? calculator : BLANK_CALCULATOR).draft
  );
  const question = useMemo(() => questionOf(draft), [draft]);
  return useShownAnswer(question, answer);
}
