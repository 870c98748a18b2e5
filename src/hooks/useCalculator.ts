/** What the keys, the clipboard and the mend buttons do. Nothing here redraws when the sum changes. */
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';

import { screenFor } from '@/routes';
import { afterPaint, playHaptic } from '@/services/device';
import { answerSentence, shownSum } from '@/services/questions';
import {
  applyCursorMove,
  applyKey,
  applyMend,
  applyPaste,
  type CalculatorState,
  questionOf,
} from '@/services/typing';
import { fixedPlaces, useStoreApi } from '@/store';
import { isDigit, type KeyName } from '@/types/keys';
import { phrase } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import { useSpeech } from './useSpeech';

export interface CalculatorActions {
  press(key: KeyName): void;
  moveCursor(to: (cursor: number) => number): void;
  mend(question: SumQuestion): void;
  paste(text: string): void;
  pasteFromClipboard(): void;
  openWorkings(): void;
  readAloud(): void;
}

/** `workingsBeside`: the screen already shows the steps next to the keys. */
export function useCalculator(workingsBeside: boolean): CalculatorActions {
  const store = useStoreApi();
  const navigation = useNavigation();
  const speech = useSpeech();

  return useMemo(() => {
    const { updateCalculator, notify } = store.getState();

    function change(edit: (calculator: CalculatorState) => CalculatorState): CalculatorState {
      updateCalculator(edit);
      const { calculator } = store.getState();
      const { refusal, detail } = calculator.message ?? {};
      if (refusal) speech.announceAndSpeak(detail ? [refusal, detail] : [refusal]);
      return calculator;
    }

    function openWorkings(): void {
      const { draft, answer } = store.getState().calculator;
      navigation.navigate(screenFor(answer?.kind), { question: questionOf(draft) });
    }

    function press(key: KeyName): void {
      const state = store.getState();
      const { vibration, simpleKeypad, afterEquals } = state.settings;
      if (vibration) playHaptic();
      const { draft, answer, message, note } = change((calculator) =>
        applyKey(calculator, key, simpleKeypad)
      );
      if (key !== 'equals' || !answer) {
        if (note && note !== state.calculator.note) speech.announceAndSpeak([note]);
        else if (!message) speech.speakIfEnabled(isDigit(key) ? [key] : key);
        return;
      }
      const question = questionOf(draft);
      if (!state.calculator.answer) afterPaint(() => state.addHistoryEntry(question, answer));
      if (afterEquals !== 'stepsFirst') {
        speech.announceAndSpeak([answerSentence(question, answer, fixedPlaces(state))]);
      }
      if (afterEquals === 'stepsFirst' || (afterEquals === 'workings' && !workingsBeside))
        openWorkings();
    }

    function paste(text: string): void {
      const { decimalSeparator } = store.getState().settings;
      change((calculator) => applyPaste(calculator, text, decimalSeparator));
    }

    function readAloud(): void {
      const state = store.getState();
      const { draft, answer } = state.calculator;
      const question = questionOf(draft);
      if (answer) speech.speakNow([answerSentence(question, answer, fixedPlaces(state))]);
      else speech.speakNow([shownSum(question) || phrase('calculator.prompt')]);
    }

    return {
      press,
      paste,
      openWorkings,
      readAloud,
      moveCursor: (to) =>
        updateCalculator((calculator) => applyCursorMove(calculator, to(calculator.draft.cursor))),
      mend(question) {
        change((calculator) => applyMend(calculator, question));
        speech.announceAndSpeak([question.text]);
      },
      pasteFromClipboard: () =>
        void getStringAsync().then(paste, () => notify('notice.noClipboard')),
    };
  }, [store, navigation, speech, workingsBeside]);
}
