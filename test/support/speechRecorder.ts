/** A speech engine that writes down what it is asked to say. */

export const ENGLISH = { id: 'english', tag: 'en_us' };
export const GERMAN = { id: 'german', tag: 'de-DE' };

export class SpeechRecorder {
  needsVoice = false;
  voiceMissing = false;
  /** Languages in which speech fails, though their voices are listed. */
  failing = [];
  calls = [];
  /** What has been asked for since the last stop. */
  queue = [];

  voices = async () => (this.voiceMissing ? [ENGLISH] : [ENGLISH, GERMAN]);

  speak(text, { language, rate }, onFail) {
    this.calls.push({ text, language, rate });
    if (this.failing.includes(language)) Promise.resolve().then(onFail);
    else this.queue.push(text);
  }

  stop() {
    this.queue = [];
  }
}
