/** Chooses the voice and the language to speak in, and keeps up with fast typing. */
import { LANGUAGES } from '@/services/words';
import type { Language } from '@/types/settings';

import type { DeviceVoice, SpeechEngine } from './speechEngine';

const FIRST_WAIT_MS = 1000;
const LATER_WAIT_MS = 50;
const FALLBACK_LANGUAGE: Language = 'en';

/**
 * `inEnglish`: the device is known to lack the language. `silent`: it has no voice that works.
 * `stillSilent`: the same, but not for the first time since the app started.
 */
export type SpeechProblem = 'inEnglish' | 'silent' | 'stillSilent';

export class SpeechController {
  private voices: readonly DeviceVoice[] = [];
  private voiceListTimeoutMs = FIRST_WAIT_MS;
  private turn = 0;
  private speaking = false;
  private wasSilent = false;

  constructor(private readonly speechEngine: SpeechEngine) {}

  /** The list can be empty at first, reject or hang. All three mean "not known yet". */
  private async askForVoices(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const listed = this.speechEngine.voices().then(
      (voices) => void (this.voices = voices.length > 0 ? voices : this.voices),
      () => undefined
    );
    await Promise.race([
      listed,
      new Promise((done) => (timer = setTimeout(done, this.voiceListTimeoutMs))),
    ]);
    clearTimeout(timer);
    this.voiceListTimeoutMs = LATER_WAIT_MS;
  }

  stopSpeech(): void {
    this.turn++;
    if (this.speaking) this.speechEngine.stop();
    this.speaking = false;
  }

  /** Cuts off whatever is being said. `wordsIn` gives the text in the language that gets used. */
  async speak(
    wordsIn: (language: Language) => string,
    wanted: Language,
    rate: number,
    onProblem: (problem: SpeechProblem) => void
  ): Promise<void> {
    this.stopSpeech();
    const { turn, speechEngine } = this;
    // A browser swaps a voice that has gone for its first one, which may be remote.
    if (speechEngine.needsVoice) this.voices = [];
    if (this.voices.length === 0) await this.askForVoices();
    const { voices } = this;
    const listKnown = voices.length > 0;

    const speakIn = (language: Language, otherwise: () => void): void => {
      const { subtags, found } = LANGUAGES[language].voice;
      const voice = voices.find(({ tag }) => subtags.includes(tag.toLowerCase().split(/[-_]/)[0]));
      const likely = found === 'always' || (found === 'often' && !listKnown);
      if (!voice && (speechEngine.needsVoice || !likely)) return otherwise();

      this.speaking = true;
      speechEngine.speak(wordsIn(language), { language, rate, voice }, () => {
        if (turn === this.turn) otherwise();
      });
      if (listKnown && language !== wanted) onProblem('inEnglish');
    };
    const giveUp = (): void => {
      onProblem(this.wasSilent ? 'stillSilent' : 'silent');
      this.wasSilent = true;
    };
    const fallBack = (): void => speakIn(FALLBACK_LANGUAGE, giveUp);
    if (turn === this.turn) speakIn(wanted, wanted === FALLBACK_LANGUAGE ? giveUp : fallBack);
  }
}
