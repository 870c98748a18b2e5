/** The device's speech engine. The real one is handed in at start-up. */

export interface DeviceVoice {
  readonly id: string;
  /** As the device lists it: `de-DE`, `en_us` or `eng-US`. */
  readonly tag: string;
}

export interface Manner {
  readonly language: string;
  readonly rate: number;
  readonly voice?: DeviceVoice;
}

export interface Speaker {
  /** Whether speech with no named voice is known to stay on the device. */
  readonly defaultIsLocal: boolean;
  /** Only voices that work on the device itself, the preferred ones first. */
  voices(): Promise<readonly DeviceVoice[]>;
  speak(text: string, manner: Manner): void;
  stop(): void;
}
