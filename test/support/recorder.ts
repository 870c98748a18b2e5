/** A speech engine that writes down what it is asked to say. */

export const ENGLISH = { id: 'english', tag: 'en_us' };
export const GERMAN = { id: 'german', tag: 'de-DE' };

export class Recorder {
  defaultIsLocal = true;
  voiceMissing = false;
  calls = [];
  /** What has been asked for since the last stop. */
  queue = [];

  voices = async () => (this.voiceMissing ? [ENGLISH] : [ENGLISH, GERMAN]);

  speak(text, { language, rate }) {
    this.calls.push({ text, language, rate });
    this.queue.push(text);
  }

  stop() {
    this.queue = [];
  }
}
