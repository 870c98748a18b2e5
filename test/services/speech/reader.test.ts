import { Reader } from '@/services/speech';

import { ENGLISH, GERMAN, Recorder } from '../../support/recorder';

const FIVE = { en: 'five', mi: 'rima', de: 'fünf' };

function setUp(changes) {
  const speaker = Object.assign(new Recorder(), changes);
  const reader = new Reader(speaker);
  return {
    speaker,
    reader,
    sayFive: (language) => reader.read((used) => FIVE[used], language, 0.75),
  };
}

test('speaks in the chosen language at the chosen rate', async () => {
  const { speaker, sayFive } = setUp();
  expect(await sayFive('de')).toBe('spoken');
  expect(speaker.calls).toEqual([{ text: 'fünf', language: 'de', rate: 0.75 }]);
});

test('with no voice for the language it speaks the English words', async () => {
  const { speaker, sayFive } = setUp();
  expect(await sayFive('mi')).toBe('inEnglish');
  expect(speaker.calls).toMatchObject([{ text: 'five', language: 'en' }]);
});

test('a list that is empty once and then has German gives no false notice', async () => {
  const { speaker, sayFive } = setUp({
    voices: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([ENGLISH, GERMAN]),
  });
  expect([await sayFive('de'), await sayFive('de')]).toEqual(['spoken', 'spoken']);
  expect(speaker.calls.map(({ text }) => text)).toEqual(['fünf', 'fünf']);
});

test.each([
  ['rejects', () => Promise.reject(new Error('No engine'))],
  ['hangs', () => new Promise(() => {})],
])('a list that %s does not stop speech, or put Māori in an English voice', async (_, voices) => {
  const { speaker, sayFive } = setUp({ voices });
  await sayFive('mi');
  expect(speaker.calls).toMatchObject([{ text: 'five', language: 'en' }]);
});

test('stays silent rather than use a voice that may be remote', async () => {
  const { speaker, sayFive } = setUp({ defaultIsLocal: false, voices: async () => [] });
  expect([await sayFive('en'), speaker.calls]).toEqual(['silent', []]);
});

test('fast typing never builds a queue', async () => {
  const { speaker, reader } = setUp();
  for (const word of ['one', 'two', 'three']) await reader.read(() => word, 'en', 1);
  expect(speaker.queue).toEqual(['three']);
});
