import { getLocales } from 'expo-localization';
import {
  getAvailableVoicesAsync,
  maxSpeechInputLength,
  speak,
  stop,
  type Voice,
  type WebVoice,
} from 'expo-speech';
import { Platform } from 'react-native';

import type { Speaker } from './speaker';

const isLocal = (voice: Voice): boolean =>
  Platform.OS === 'web' ? (voice as WebVoice).localService : !voice.identifier.endsWith('-network');

export const deviceSpeaker: Speaker = {
  defaultIsLocal: Platform.OS !== 'web',
  async voices() {
    const region = getLocales()[0].regionCode;
    const fromHere = (voice: Voice): number =>
      Number(voice.language.slice(-2).toUpperCase() === region);
    return (await getAvailableVoicesAsync())
      .filter(isLocal)
      .sort((a, b) => fromHere(b) - fromHere(a))
      .map((voice) => ({ id: voice.identifier, tag: voice.language }));
  },
  speak(text, { language, rate, voice }) {
    speak(text.slice(0, maxSpeechInputLength), {
      rate,
      // Android takes only a bare language.
      language: Platform.OS === 'android' ? language : (voice?.tag ?? language),
      // Every iOS voice is local, and its own choice avoids the novelty voices in its list.
      voice: Platform.OS === 'ios' ? undefined : voice?.id,
      useApplicationAudioSession: false,
    });
  },
  stop: () => void stop(),
};
