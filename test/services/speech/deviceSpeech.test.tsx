import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeech } from '@/services/speech/deviceSpeech';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'en-nz-x-network', language: 'en-NZ' },
    { identifier: 'en-us-x-local', language: 'en-US' },
    { identifier: 'en-nz-x-local', language: 'en-NZ' },
  ],
}));

jest.useFakeTimers();

function sayFive() {
  const onFail = jest.fn();
  const voice = { id: 'anna', tag: 'de-DE' };
  deviceSpeech.speak('fünf', { language: 'de', rate: 1, voice }, onFail);
  return { onFail, options: Speech.speak.mock.lastCall[1] };
}

test('lists no network voice, and the local accent first', async () => {
  expect((await deviceSpeech.voices()).map(({ id }) => id)).toEqual([
    'en-nz-x-local',
    'en-us-x-local',
  ]);
});

test('gives each phone the language in the form that it takes, and lets it choose the voice', () => {
  expect(sayFive().options).toMatchObject({
    language: Platform.OS === 'android' ? 'de' : 'de-DE',
    voice: undefined,
    rate: 1,
    useApplicationAudioSession: false,
  });
});

test('an error is one failure', () => {
  const { onFail, options } = sayFive();
  options.onError(new Error());
  expect(onFail).toHaveBeenCalled();
  jest.runAllTimers();
  expect(onFail).toHaveBeenCalledTimes(1);
});

test('speech that never starts is one failure on Android, even if an error follows', () => {
  const { onFail, options } = sayFive();
  jest.runAllTimers();
  expect(onFail).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  options.onError(new Error());
  expect(onFail).toHaveBeenCalledTimes(1);
});

test('speech that starts may take as long as it likes', () => {
  const { onFail, options } = sayFive();
  options.onStart?.();
  jest.runAllTimers();
  expect(onFail).not.toHaveBeenCalled();
});
