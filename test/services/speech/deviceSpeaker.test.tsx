import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeaker } from '@/services/speech/deviceSpeaker';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'en-nz-x-network', language: 'en-NZ' },
    { identifier: 'en-us-x-local', language: 'en-US' },
    { identifier: 'en-nz-x-local', language: 'en-NZ' },
  ],
}));

test('lists no network voice, and the local accent first', async () => {
  expect((await deviceSpeaker.voices()).map(({ id }) => id)).toEqual([
    'en-nz-x-local',
    'en-us-x-local',
  ]);
});

test('gives each phone the language in the form that it takes', () => {
  deviceSpeaker.speak('fünf', { language: 'de', rate: 1, voice: { id: 'anna', tag: 'de-DE' } });
  const manner =
    Platform.OS === 'android' ? { language: 'de', voice: 'anna' } : { language: 'de-DE' };
  expect(Speech.speak).toHaveBeenCalledWith('fünf', {
    ...manner,
    rate: 1,
    useApplicationAudioSession: false,
  });
});
