import { getLocales } from 'expo-localization';
import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak,
  type SpeechOptions,
  stop,
  type Voice,
  type WebVoice,
} from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechEngine } from './speechEngine';

const START_WAIT_MS = 6000;

const isLocal = (voice: Voice): boolean =>
  Platform.OS === 'web' ? (voice as WebVoice).localService : !voice.identifier.endsWith('-network');

/** Android reports no error when its engine refuses a text, as it does once shut down. */
function watchStart(onFail: () => void): SpeechOptions {
  let failed = false;
  const timer = setTimeout(onError, START_WAIT_MS);
  const stopWaiting = (): void => clearTimeout(timer);
  function onError(): void {
    stopWaiting();
    if (!failed) onFail();
    failed = true;
  }
  return { onStart: stopWaiting, onDone: stopWaiting, onStopped: stopWaiting, onError };
}

export const deviceSpeech: SpeechEngine = {
  needsVoice: Platform.OS === 'web',
  async voices() {
    const region = getLocales()[0].regionCode;
    const fromHere = (voice: Voice): number =>
      Number(voice.language.slice(-2).toUpperCase() === region);
    return (await getAvailableVoicesAsync())
      .filter(isLocal)
      .sort((a, b) => fromHere(b) - fromHere(a))
      .map((voice) => ({ id: voice.identifier, tag: voice.language }));
  },
  speak(text, { language, rate, voice }, onFail) {
    speak(text.slice(0, maxSpeechInputLength), {
      rate,
      // Android takes only a bare language.
      language: Platform.OS === 'android' ? language : (voice?.tag ?? language),
      // A phone chooses better: iOS lists novelty voices, and Android ones that are not installed.
      voice: Platform.OS === 'web' ? voice?.id : undefined,
      useApplicationAudioSession: false,
      ...(Platform.OS === 'android' ? watchStart(onFail) : { onError: onFail }),
    });
  },
  stop: () => void stop(),
};
