/** Chooses the voice and the language to speak in, and keeps up with fast typing. */
import type { Language } from '@/types/settings';

import type { DeviceVoice, Speaker } from './speaker';

const FIRST_WAIT_MS = 1000;
const LATER_WAIT_MS = 50;

const SUBTAGS: Readonly<Record<Language, RegExp>> = {
  en: /^(en|eng)([-_]|$)/i,
  mi: /^(mi|mri|mao)([-_]|$)/i,
  de: /^(de|deu|ger)([-_]|$)/i,
};

/**
 * `inEnglish`: the device is known to lack the language. `silent`: it has no voice that works.
 * `stillSilent`: the same, but not for the first time since the app started.
 */
export type Trouble = 'inEnglish' | 'silent' | 'stillSilent';

export class Reader {
  private voices: readonly DeviceVoice[] = [];
  private patience = FIRST_WAIT_MS;
  private turn = 0;
  private speaking = false;
  private wasSilent = false;

  constructor(private readonly speaker: Speaker) {}

  /** The list can be empty at first, reject or hang. All three mean "not known yet". */
  private async askForVoices(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const listed = this.speaker.voices().then(
      (voices) => void (this.voices = voices.length > 0 ? voices : this.voices),
      () => undefined
    );
    await Promise.race([listed, new Promise((done) => (timer = setTimeout(done, this.patience)))]);
    clearTimeout(timer);
    this.patience = LATER_WAIT_MS;
  }

  hush(): void {
    this.turn++;
    if (this.speaking) this.speaker.stop();
    this.speaking = false;
  }

  /** Cuts off whatever is being said. `wordsIn` gives the text in the language that gets used. */
  async read(
    wordsIn: (language: Language) => string,
    wanted: Language,
    rate: number,
    onTrouble: (trouble: Trouble) => void
  ): Promise<void> {
    this.hush();
    const { turn, speaker } = this;
    // A browser swaps a voice that has gone for its first one, which may be remote.
    if (speaker.needsVoice) this.voices = [];
    if (this.voices.length === 0) await this.askForVoices();
    const { voices } = this;
    const listKnown = voices.length > 0;

    const speakIn = (language: Language, otherwise: () => void): void => {
      const voice = voices.find(({ tag }) => SUBTAGS[language].test(tag));
      // English is always worth a try. With no list, German is likely there and Māori is not.
      const likely = language === 'en' || (language === 'de' && !listKnown);
      if (!voice && (speaker.needsVoice || !likely)) return otherwise();

      this.speaking = true;
      speaker.speak(wordsIn(language), { language, rate, voice }, () => {
        if (turn === this.turn) otherwise();
      });
      if (listKnown && language !== wanted) onTrouble('inEnglish');
    };
    const giveUp = (): void => {
      onTrouble(this.wasSilent ? 'stillSilent' : 'silent');
      this.wasSilent = true;
    };
    if (turn === this.turn) speakIn(wanted, wanted === 'en' ? giveUp : () => speakIn('en', giveUp));
  }
}
