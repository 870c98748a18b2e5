/** Joins the learner's attempt to speech, the chosen methods and the withheld answer. */
import { useEffect, useState } from 'react';

import type { Routes } from '@/routes';
import { type Method, sentenceAndFact, withChosenMethod } from '@/services/methods';
import {
  afterEnter,
  afterKey,
  afterShowAnswer,
  afterShowMe,
  type Attempt,
  attemptAt,
  isFinished,
  openTurn,
  withMoves,
  withoutMoves,
} from '@/services/methods/letMeTry';
import { asWorking } from '@/services/numbers';
import { ruleOf, stepNumber, stepSpeechText } from '@/services/questions';
import { fixedPlaces, useStoreApi, useStoreSelector } from '@/store';
import type { FieldKey } from '@/types/keys';
import { phrase, type PhraseValue } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import { useMethodsOf } from './useOpenMethod';
import { useSetting } from './useSetting';
import { type AnsweredSum, useShownAnswer } from './useShownAnswer';
import { useSpeech } from './useSpeech';
import { useStableCallback } from './useStableCallback';
import { answerSpeechText } from './useWalkthrough';

const NO_SUM: SumQuestion = { mode: 'sum', text: '' };

export interface LetMeTry {
  readonly attempt: Attempt;
  /** Null for a question that is not a sum. */
  readonly shown: AnsweredSum | null;
  readonly speechText: readonly PhraseValue[];
  readonly press: (key: FieldKey) => void;
  readonly enter: () => void;
  readonly showMe: () => void;
  readonly showAnswer: () => void;
  readonly toggleMoves: () => void;
  readonly choose: (method: Method) => void;
}

export function useLetMeTry({ answer, question, fromStep }: Routes['LetMeTry']): LetMeTry {
  const speech = useSpeech();
  const { releaseAnswer } = useStoreApi().getState();
  const places = useStoreSelector(fixedPlaces);
  const shown = useShownAnswer(question ?? NO_SUM, question ? answer : null);
  const [chosen, setChosen] = useSetting('chosenMethods');
  const source = { answer, methodsOf: useMethodsOf(answer, shown?.form) };
  const [attempt, setAttempt] = useState(() =>
    fromStep === undefined
      ? attemptAt(source, 0, chosen)
      : attemptAt(source, fromStep, chosen, true)
  );

  function speechTextOf(now: Attempt): PhraseValue[] {
    const { step, method, at } = now;
    const { inFractions = false } = answer;
    const turn = openTurn(now);
    if (method) return sentenceAndFact(turn ?? method.moves[at]);
    if (!turn) return stepSpeechText(step, answer, places, shown?.form);
    const rule = step.ruleGivesResult ? [] : [ruleOf(step, inFractions)];
    const sum = turn.fact ?? asWorking(step.before, inFractions);
    return [stepNumber(step), ...rule, turn.sentence, sum];
  }

  function goTo(next: Attempt): void {
    setAttempt(next);
    if (next.hint) return speech.announceAndSpeak([next.hint]);
    if (isFinished(next)) releaseAnswer(answer);
    speech.announceAndSpeak([
      ...(next.stage === 'right' ? [phrase('letMeTry.stage.right')] : []),
      ...speechTextOf(next),
      ...(isFinished(next) ? answerSpeechText(answer, shown) : []),
    ]);
  }

  // The answer may still be being read aloud, or be waiting in the announcer.
  const begin = useStableCallback(() => {
    speech.stopSpeech();
    speech.announceAndSpeak(speechTextOf(attempt));
  });
  useEffect(begin, [begin]);

  return {
    attempt,
    shown,
    speechText: [...speechTextOf(attempt), ...(attempt.hint ? [attempt.hint] : [])],
    press: (key) => setAttempt((now) => afterKey(now, key)),
    enter: () => goTo(afterEnter(attempt, chosen)),
    showMe: () => goTo(afterShowMe(attempt, chosen)),
    showAnswer: () => goTo(afterShowAnswer(attempt)),
    toggleMoves: () => goTo(attempt.method ? withoutMoves(attempt) : withMoves(attempt, chosen)),
    choose(method) {
      const changed = withChosenMethod(chosen, attempt.step, method);
      setChosen(changed);
      goTo(withMoves(attempt, changed));
    },
  };
}
