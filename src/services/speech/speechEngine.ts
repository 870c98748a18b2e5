/** The device's speech engine. The real one is handed in at start-up. */

export interface DeviceVoice {
  readonly id: string;
  /** As the device lists it: `de-DE`, `en_us` or `eng-US`. */
  readonly tag: string;
}

export interface UtteranceOptions {
  readonly language: string;
  readonly rate: number;
  readonly voice?: DeviceVoice;
}

export interface SpeechEngine {
  /** Whether it must be given a voice that it has right now, as its own choice may be remote. */
  readonly needsVoice: boolean;
  /** Leaves out voices known to need the network. The preferred ones come first. */
  voices(): Promise<readonly DeviceVoice[]>;
  /** `onFail` may also be called for speech that was stopped. */
  speak(text: string, options: UtteranceOptions, onFail: () => void): void;
  stop(): void;
}
