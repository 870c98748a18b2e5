/** Read-aloud, and what screen readers are told. */
import { createContext, useContext, useMemo } from 'react';

import { useWording, type Wording, wordingFor } from '@/i18n';
import { screenReaderIsOn } from '@/services/device';
import type { Reader, Trouble } from '@/services/speech';
import { useSumlightStore } from '@/store';

/** What to say. It is a function because a device with no voice for a language needs it in English. */
export type Script = (wording: Wording) => string;

export interface Voice {
  /** On request: speaks whatever the read-aloud setting is. */
  read(script: Script): void;
  /** Speaks if read-aloud is on and no screen reader is already talking. */
  echo(script: Script): void;
  /** For answers and messages: tells screen readers, and echoes. */
  tell(script: Script): void;
  hush(): void;
}

export const ReaderScope = createContext<Reader>(null as never);

export function useVoice(): Voice {
  const reader = useContext(ReaderScope);
  const store = useSumlightStore();
  const wording = useWording();

  return useMemo(() => {
    function report(trouble: Trouble, asked: boolean): void {
      const { settings, notify, choose } = store.getState();
      if (trouble === 'silent' || (trouble === 'stillSilent' && asked)) notify('notice.silent');
      if (trouble === 'inEnglish' && !settings.toldNoVoice.includes(wording.language)) {
        choose({ toldNoVoice: [...settings.toldNoVoice, wording.language] });
        notify('notice.inEnglish');
      }
    }
    function speak(script: Script, asked: boolean): void {
      void reader.read(
        (language) => script(wordingFor({ ...wording, language })),
        wording.language,
        store.getState().settings.speechRate,
        (trouble) => report(trouble, asked)
      );
    }
    async function echo(script: Script): Promise<void> {
      if (store.getState().settings.readAloud && !(await screenReaderIsOn())) speak(script, false);
    }
    function tell(script: Script): void {
      store.getState().announce(script(wording));
      void echo(script);
    }
    return { read: (script) => speak(script, true), echo, tell, hush: () => reader.hush() };
  }, [reader, store, wording]);
}
