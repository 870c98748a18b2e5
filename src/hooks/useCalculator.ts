/** What the keys, the clipboard and the mend buttons do. Nothing here redraws when the sum changes. */
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';

import { afterPaint, playHaptic } from '@/services/device';
import { answerSentence } from '@/services/questions';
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
import type { SumQuestion } from '@/types/question';
import { screenFor } from '@/routes';

import { useSpeech } from './useSpeech';

export interface CalculatorActions {
  press(key: KeyName): void;
  moveCursor(to: (cursor: number) => number): void;
  mend(question: SumQuestion): void;
  paste(text: string): void;
  pasteFromClipboard(): void;
  openWorkings(): void;
}

/** `workingsBeside`: the screen already shows the steps next to the keys. */
export function useCalculator(workingsBeside: boolean): CalculatorActions {
  const store = useStoreApi();
  const navigation = useNavigation();
  const speech = useSpeech();

  return useMemo(() => {
    function change(edit: (calculator: CalculatorState) => CalculatorState): CalculatorState {
      store.getState().updateCalculator(edit);
      const { calculator } = store.getState();
      const refusal = calculator.message?.refusal;
      if (refusal) speech.announceAndSpeak((translator) => translator.toSpeechText(refusal));
      return calculator;
    }

    function openWorkings(): void {
      const { draft, answer } = store.getState().calculator;
      navigation.navigate(screenFor(answer?.kind), {
        question: questionOf(draft),
      });
    }

    function press(key: KeyName): void {
      const state = store.getState();
      const { vibration, simpleKeypad, afterEquals } = state.settings;
      if (vibration) playHaptic();
      const { draft, answer, message } = change((calculator) =>
        applyKey(calculator, key, simpleKeypad)
      );
      if (key !== 'equals' || !answer) {
        if (!message)
          speech.speakIfEnabled((translator) =>
            isDigit(key) ? translator.toSpeechText(key) : translator.keyWord(key)
          );
        return;
      }
      const question = questionOf(draft);
      if (!state.calculator.answer) afterPaint(() => state.addHistoryEntry(question, answer));
      if (afterEquals !== 'stepsFirst') {
        speech.announceAndSpeak((translator) =>
          translator.toSpeechText(answerSentence(question, answer, fixedPlaces(state)))
        );
      }
      if (afterEquals === 'stepsFirst' || (afterEquals === 'workings' && !workingsBeside))
        openWorkings();
    }

    function paste(text: string): void {
      change((calculator) =>
        applyPaste(calculator, text, store.getState().settings.decimalSeparator)
      );
    }

    return {
      press,
      paste,
      openWorkings,
      moveCursor: (to) =>
        store
          .getState()
          .updateCalculator((calculator) =>
            applyCursorMove(calculator, to(calculator.draft.cursor))
          ),
      mend(question) {
        change((calculator) => applyMend(calculator, question));
        speech.announceAndSpeak((translator) => translator.toSpeechText(question.text));
      },
      pasteFromClipboard: () =>
        void getStringAsync().then(paste, () => store.getState().notify('notice.noClipboard')),
    };
  }, [store, navigation, speech, workingsBeside]);
}
