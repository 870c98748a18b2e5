/** Read-aloud, and what screen readers are told. */
import { createContext, useContext, useMemo } from 'react';

import { createTranslator, type Translator, useTranslator } from '@/i18n';
import { screenReaderIsOn } from '@/services/device';
import type { SpeechController, SpeechProblem } from '@/services/speech';
import { useStoreApi } from '@/store';
import type { NamedKey } from '@/types/keys';
import type { PhraseValue } from '@/types/phrase';

/** Sentences, or a key's word. Not yet text: a device with no voice for a language needs English. */
export type SpeechText = readonly PhraseValue[] | NamedKey;

const wordsOf = (speechText: SpeechText, { keyWord, toSpeechText }: Translator): string =>
  typeof speechText === 'string' ? keyWord(speechText) : toSpeechText(...speechText);

export interface SpeechActions {
  /** On request: speaks whatever the read-aloud setting is. */
  speakNow(speechText: SpeechText): void;
  /** Speaks if read-aloud is on and no screen reader is already talking. */
  speakIfEnabled(speechText: SpeechText): void;
  /** For answers and messages: tells screen readers, and speaks if enabled. */
  announceAndSpeak(speechText: SpeechText): void;
  stopSpeech(): void;
}

export const SpeechContext = createContext<SpeechController>(null as never);

export function useSpeech(): SpeechActions {
  const speechController = useContext(SpeechContext);
  const store = useStoreApi();
  const translator = useTranslator();

  return useMemo(() => {
    function report(problem: SpeechProblem, asked: boolean): void {
      const { settings, notify, updateSettings } = store.getState();
      if (problem === 'silent' || (problem === 'stillSilent' && asked)) notify('notice.silent');
      if (problem === 'inEnglish' && !settings.toldNoVoice.includes(translator.language)) {
        updateSettings({ toldNoVoice: [...settings.toldNoVoice, translator.language] });
        notify('notice.inEnglish');
      }
    }
    function speak(speechText: SpeechText, asked: boolean): void {
      void speechController.speak(
        (language) => wordsOf(speechText, createTranslator({ ...translator, language })),
        translator.language,
        store.getState().settings.speechRate,
        (problem) => report(problem, asked)
      );
    }
    async function speakIfEnabled(speechText: SpeechText): Promise<void> {
      if (store.getState().settings.readAloud && !(await screenReaderIsOn()))
        speak(speechText, false);
    }
    function announceAndSpeak(speechText: SpeechText): void {
      store.getState().announce(wordsOf(speechText, translator));
      void speakIfEnabled(speechText);
    }
    return {
      speakNow: (speechText) => speak(speechText, true),
      speakIfEnabled,
      announceAndSpeak,
      stopSpeech: () => speechController.stopSpeech(),
    };
  }, [speechController, store, translator]);
}
