/** Where the footer of Workings has got to: it serves an open method's moves, then the steps. */
import { useState } from 'react';

import { answerSentence, stepSpeechText, summarySentences } from '@/services/questions';
import { fixedPlaces, useStoreSelector } from '@/store';
import type { Explained } from '@/types/outcome';
import type { PhraseValue } from '@/types/phrase';

import { type OpenMethod, type Stepping, useOpenMethod } from './useOpenMethod';
import type { AnsweredSum } from './useShownAnswer';
import { useSpeech } from './useSpeech';
import { useStableCallback } from './useStableCallback';

interface Walkthrough {
  readonly current: number;
  /** The current step's method, if that is open. */
  readonly open: OpenMethod | null;
  readonly stepping: Stepping;
  readonly toggleMethod: (index: number) => void;
}

export function answerSpeechText(answer: Explained, shown: AnsweredSum | null): PhraseValue[] {
  if (shown) return [answerSentence(shown.question, answer, shown)];
  return answer.summary ? summarySentences(answer.summary) : [];
}

export function useWalkthrough(answer: Explained, shown: AnsweredSum | null): Walkthrough {
  const { steps } = answer;
  const speech = useSpeech();
  const places = useStoreSelector(fixedPlaces);
  const [current, setCurrent] = useState(0);
  const [opened, setOpened] = useState(steps.length === 1 ? 0 : null);
  // It folds away when its step is left, but keeps its move, so that Previous undoes Next.
  const lastOpened = useOpenMethod(
    opened === null ? undefined : steps[opened],
    answer,
    shown?.form
  );
  const open = opened === current ? lastOpened : null;

  const speechTextAt = (at: number): PhraseValue[] =>
    steps[at]
      ? stepSpeechText(steps[at], answer, places, shown?.form)
      : answerSpeechText(answer, shown);

  function goTo(at: number): void {
    setCurrent(at);
    speech.announceAndSpeak(speechTextAt(at));
  }

  const toggleMethod = useStableCallback((index: number) => {
    setOpened(open && index === current ? null : index);
    setCurrent(index);
  });

  const toStep = (at: number): Stepping['onNext'] => (steps[at] ? () => goTo(at) : undefined);
  const moves = open?.stepping;
  const stepping = {
    speechText: [...(open?.at ? [] : speechTextAt(current)), ...(moves?.speechText ?? [])],
    onPrevious: moves?.onPrevious ?? toStep(current - 1),
    onNext: moves?.onNext ?? toStep(current + 1),
  };
  return { current, open, stepping, toggleMethod };
}
