import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speaker } from './speaker';

const isLocal = (voice: Speech.Voice): boolean =>
  Platform.OS === 'web'
    ? (voice as Speech.WebVoice).localService
    : !voice.identifier.endsWith('-network');

export const deviceSpeaker: Speaker = {
  defaultIsLocal: Platform.OS !== 'web',
  async voices() {
    const region = getLocales()[0].regionCode;
    const fromHere = (voice: Speech.Voice): number =>
      Number(voice.language.slice(-2).toUpperCase() === region);
    return (await Speech.getAvailableVoicesAsync())
      .filter(isLocal)
      .sort((a, b) => fromHere(b) - fromHere(a))
      .map((voice) => ({ id: voice.identifier, tag: voice.language }));
  },
  speak(text, { language, rate, voice }) {
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
      rate,
      // Android takes only a bare language.
      language: Platform.OS === 'android' ? language : (voice?.tag ?? language),
      // Every iOS voice is local, and its own choice avoids the novelty voices in its list.
      voice: Platform.OS === 'ios' ? undefined : voice?.id,
      useApplicationAudioSession: false,
    });
  },
  stop: () => void Speech.stop(),
};
