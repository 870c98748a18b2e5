/** What the keys, the clipboard and the mend buttons do. Nothing here redraws when the sum changes. */
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';

import { useTranslator } from '@/i18n';
import { screenFor } from '@/routes';
import { afterPaint, playHaptic } from '@/services/device';
import { answerInForm, answerSentence, shownSum } from '@/services/questions';
import {
  afterTyping,
  applyCursorMove,
  applyMend,
  applyPaste,
  applyPress,
  applyTyped,
  type CalculatorState,
  keyTypedBetween,
  questionOf,
  type TimeQuestion,
  withdrawText,
} from '@/services/typing';
import { formChoice, useStoreApi } from '@/store';
import { isDigit, type KeyName } from '@/types/keys';
import type { Explained } from '@/types/outcome';
import { phrase, type PhraseValue } from '@/types/phrase';
import type { SumQuestion } from '@/types/question';

import { useSpeech } from './useSpeech';

export interface CalculatorActions {
  press(key: KeyName): void;
  moveCursor(to: (cursor: number) => number): void;
  /** One character from a keyboard. */
  type(character: string): void;
  mend(question: SumQuestion | TimeQuestion): void;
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
  const translator = useTranslator();

  return useMemo(() => {
    const { updateCalculator, fillTimeForm, openTab, notify } = store.getState();

    function change(edit: (calculator: CalculatorState) => CalculatorState): CalculatorState {
      updateCalculator(edit);
      const { calculator } = store.getState();
      const { refusal, detail } = calculator.message ?? {};
      if (refusal) speech.announceAndSpeak(detail ? [refusal, detail] : [refusal]);
      return calculator;
    }

    function spokenAnswer(question: SumQuestion, answer: Explained): PhraseValue[] {
      const shown = answerInForm(answer, formChoice(store.getState(), question));
      return [answerSentence(question, answer, shown)];
    }

    function openWorkings({ draft, answer }: CalculatorState): void {
      navigation.navigate(screenFor(answer?.kind), { question: questionOf(draft) });
    }

    /** Makes a key's change, says what it did, and follows up an answer. */
    function respond(key: KeyName, edit: (calculator: CalculatorState) => CalculatorState): void {
      const state = store.getState();
      const { afterEquals } = state.settings;
      const next = edit(state.calculator);
      const { draft, answer, message, note } = next;
      const isNewAnswer = key === 'equals' && !message && !state.calculator.answer;
      if (afterEquals === 'letMeTry' && isNewAnswer && answer?.steps.length) {
        state.withholdAnswer(next);
        navigation.navigate('LetMeTry', { answer, question: questionOf(draft) });
        return;
      }
      const isAnswered = key === 'equals' && answer && !message;
      // Once it is covered, the calculator draws its own answer after the workings.
      if (isAnswered && afterEquals !== 'stay' && !workingsBeside) openWorkings(next);
      change(() => next);
      if (!isAnswered) {
        if (note && note !== state.calculator.note) speech.announceAndSpeak([note]);
        else if (!message) speech.speakIfEnabled(isDigit(key) ? [key] : key);
        return;
      }
      const question = questionOf(draft);
      if (isNewAnswer) afterPaint(() => state.addHistoryEntry(question, answer));
      speech.announceAndSpeak(spokenAnswer(question, answer));
    }

    function press(key: KeyName): void {
      const { vibration, simpleKeypad } = store.getState().settings;
      if (vibration) playHaptic();
      respond(key, (calculator) => applyPress(calculator, key, simpleKeypad));
    }

    function type(character: string): void {
      const { calculator: before, settings } = store.getState();
      const next = applyTyped(before, character, settings.decimalSeparator, translator.uses24Hours);
      const key = character === '=' ? 'equals' : keyTypedBetween(before, next);
      if (key) respond(key, () => next);
      else change(() => next);
    }

    function mend(question: SumQuestion | TimeQuestion): void {
      if (question.mode === 'sum') {
        change((calculator) => applyMend(calculator, question));
        speech.announceAndSpeak([question.text]);
        return;
      }
      updateCalculator(withdrawText);
      fillTimeForm(question, translator);
      openTab('time');
      speech.announceAndSpeak([phrase(`ask.${question.mode}.title`)]);
    }

    function paste(text: string): void {
      const { decimalSeparator } = store.getState().settings;
      change((calculator) =>
        applyPaste(calculator, text, decimalSeparator, translator.uses24Hours)
      );
    }

    function readAloud(): void {
      const { draft, answer } = store.getState().calculator;
      const question = questionOf(draft);
      if (answer) speech.speakNow(spokenAnswer(question, answer));
      else speech.speakNow([shownSum(question) || phrase('calculator.prompt')]);
    }

    return {
      press,
      type,
      mend,
      paste,
      openWorkings: () => openWorkings(store.getState().calculator),
      readAloud,
      moveCursor: (to) =>
        updateCalculator((calculator) =>
          afterTyping(calculator, (typed) => applyCursorMove(typed, to(typed.draft.cursor)))
        ),
      pasteFromClipboard: () =>
        void getStringAsync().then(paste, () => notify('notice.noClipboard')),
    };
  }, [store, navigation, speech, translator, workingsBeside]);
}
