/** A step's open method, and the move that it has reached. */
import { createContext, useCallback, useMemo, useState } from 'react';

import { useTranslator } from '@/i18n';
import {
  type Method,
  methodsFor,
  methodToOpen,
  sentenceAndFact,
  withChosenMethod,
} from '@/services/methods';
import { stepInForm } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { AnswerForm, Explained, Step } from '@/types/outcome';
import type { PhraseValue } from '@/types/phrase';

import { useSetting } from './useSetting';
import { useSpeech } from './useSpeech';
import { useStableCallback } from './useStableCallback';

/** What Previous, Read and Next do. A direction is missing where there is nothing that way. */
export interface Stepping {
  readonly speechText: readonly PhraseValue[];
  readonly onPrevious?: () => void;
  readonly onNext?: () => void;
}

export interface OpenMethod {
  readonly methods: readonly Method[];
  readonly method: Method;
  readonly at: number;
  /** The learner has chosen it or stepped through it. */
  readonly touched: boolean;
  readonly stepping: Stepping;
  readonly choose: (method: Method) => void;
}

/** Passes a move straight to the method's own view, so that no card around it is drawn again. */
export const OpenMethodContext = createContext<OpenMethod | null>(null);

/** Methods are written as the learner's schools write them, and end in the answer's own form. */
export function useMethodsOf(
  answer: Explained,
  form: AnswerForm = 'decimal'
): (step: Step) => Method[] {
  const { language } = useTranslator();
  const places = useStoreSelector(fixedPlaces);
  return useCallback(
    (step) => methodsFor(stepInForm(step, answer, form, places), language),
    [answer, form, places, language]
  );
}

/** No moves are built until it is given a step. */
export function useOpenMethod(
  step: Step | undefined,
  answer: Explained,
  form?: AnswerForm
): OpenMethod | null {
  const speech = useSpeech();
  const [chosen, setChosen] = useSetting('chosenMethods');
  const methodsOf = useMethodsOf(answer, form);
  const methods = useMemo(() => (step ? methodsOf(step) : []), [step, methodsOf]);
  const [reached, setReached] = useState<Pick<OpenMethod, 'method' | 'at'>>();

  function goTo(to: number, within: Method): void {
    setReached({ method: within, at: to });
    speech.announceAndSpeak(sentenceAndFact(within.moves[to]));
  }

  const choose = useStableCallback((other: Method) => {
    if (step) setChosen(withChosenMethod(chosen, step, other));
    goTo(0, other);
  });

  const method = step && methodToOpen(step, methods, chosen);
  if (!method) return null;
  const touched = reached?.method === method;
  const at = touched ? reached.at : 0;
  return {
    methods,
    method,
    at,
    touched,
    stepping: {
      speechText: sentenceAndFact(method.moves[at]),
      onPrevious: at > 0 ? () => goTo(at - 1, method) : undefined,
      onNext: at < method.moves.length - 1 ? () => goTo(at + 1, method) : undefined,
    },
    choose,
  };
}
