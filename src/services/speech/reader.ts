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

/** `inEnglish`: the device is known to lack the language. `silent`: it has no voice to use. */
export type ReadingResult = 'spoken' | 'overtaken' | 'inEnglish' | 'silent';

export class Reader {
  private voices: readonly DeviceVoice[] = [];
  private patience = FIRST_WAIT_MS;
  private turn = 0;
  private speaking = false;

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
    rate: number
  ): Promise<ReadingResult> {
    this.hush();
    const { turn } = this;
    if (this.voices.length === 0) await this.askForVoices();
    if (turn !== this.turn) return 'overtaken';

    const voiceFor = (language: Language): DeviceVoice | undefined =>
      this.voices.find(({ tag }) => SUBTAGS[language].test(tag));
    const listKnown = this.voices.length > 0;
    // With no list, German is very likely there and Māori very likely not.
    const hasVoice = listKnown ? voiceFor(wanted) !== undefined : wanted !== 'mi';
    const language = hasVoice ? wanted : 'en';
    const voice = voiceFor(language);
    if (!voice && !this.speaker.defaultIsLocal) return 'silent';

    this.speaking = true;
    this.speaker.speak(wordsIn(language), { language, rate, voice });
    return listKnown && !hasVoice && wanted !== 'en' ? 'inEnglish' : 'spoken';
  }
}
