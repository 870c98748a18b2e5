/** What the keys, the clipboard and the mend buttons do. Nothing here redraws when the sum changes. */
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';

import { afterPaint, tick } from '@/services/device';
import { answerSentence } from '@/services/questions';
import {
  afterCursorMove,
  afterKey,
  afterMend,
  afterPaste,
  type Pad,
  questionOf,
} from '@/services/typing';
import { fixedPlaces, useSumlightStore } from '@/store';
import { isDigit, type KeyName } from '@/types/keys';
import type { SumQuestion } from '@/types/question';
import { screenFor } from '@/types/routes';

import { useVoice } from './useVoice';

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
  const store = useSumlightStore();
  const navigation = useNavigation();
  const voice = useVoice();

  return useMemo(() => {
    function change(edit: (pad: Pad) => Pad): Pad {
      store.getState().changePad(edit);
      const { pad } = store.getState();
      const refusal = pad.message?.refusal;
      if (refusal) voice.tell((wording) => wording.say(refusal));
      return pad;
    }

    function openWorkings(): void {
      const { draft, answer } = store.getState().pad;
      navigation.navigate(screenFor(answer?.kind), {
        question: questionOf(draft),
      });
    }

    function press(key: KeyName): void {
      const state = store.getState();
      const { vibration, simpleKeypad, afterEquals } = state.settings;
      if (vibration) tick();
      const { draft, answer, message } = change((pad) => afterKey(pad, key, simpleKeypad));
      if (key !== 'equals' || !answer) {
        if (!message)
          voice.echo((wording) => (isDigit(key) ? wording.say(key) : wording.keyWord(key)));
        return;
      }
      const question = questionOf(draft);
      if (!state.pad.answer) afterPaint(() => state.remember(question, answer));
      if (afterEquals !== 'stepsFirst') {
        voice.tell((wording) => wording.say(answerSentence(question, answer, fixedPlaces(state))));
      }
      if (afterEquals === 'stepsFirst' || (afterEquals === 'workings' && !workingsBeside))
        openWorkings();
    }

    function paste(text: string): void {
      change((pad) => afterPaste(pad, text, store.getState().settings.decimalSeparator));
    }

    return {
      press,
      paste,
      openWorkings,
      moveCursor: (to) =>
        store.getState().changePad((pad) => afterCursorMove(pad, to(pad.draft.cursor))),
      mend(question) {
        change((pad) => afterMend(pad, question));
        voice.tell((wording) => wording.say(question.text));
      },
      pasteFromClipboard: () =>
        void getStringAsync().then(paste, () => store.getState().notify('notice.noClipboard')),
    };
  }, [store, navigation, voice, workingsBeside]);
}
