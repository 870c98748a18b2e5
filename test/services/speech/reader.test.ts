import { Reader } from '@/services/speech';

import { ENGLISH, GERMAN, Recorder } from '../../support/recorder';

const FIVE = { en: 'five', mi: 'rima', de: 'fünf' };

function setUp(changes) {
  const speaker = Object.assign(new Recorder(), changes);
  const reader = new Reader(speaker);
  const troubles = [];
  const say = (wordsIn, language) =>
    reader.read(wordsIn, language, 0.75, (trouble) => troubles.push(trouble));
  async function sayFive(language) {
    await say((used) => FIVE[used], language);
    await new Promise(setImmediate);
    return troubles.splice(0);
  }
  return { speaker, reader, troubles, say, sayFive };
}

test('speaks in the chosen language at the chosen rate', async () => {
  const { speaker, sayFive } = setUp();
  expect(await sayFive('de')).toEqual([]);
  expect(speaker.calls).toEqual([{ text: 'fünf', language: 'de', rate: 0.75 }]);
});

test('with no voice for the language it speaks the English words', async () => {
  const { speaker, sayFive } = setUp();
  expect(await sayFive('mi')).toEqual(['inEnglish']);
  expect(speaker.calls).toMatchObject([{ text: 'five', language: 'en' }]);
});

test('a list that is empty once and then has German gives no false notice', async () => {
  const { speaker, sayFive } = setUp({
    voices: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([ENGLISH, GERMAN]),
  });
  expect([await sayFive('de'), await sayFive('de')]).toEqual([[], []]);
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
  const { speaker, sayFive } = setUp({ needsVoice: true, voices: async () => [] });
  expect([await sayFive('de'), speaker.calls]).toEqual([['silent'], []]);
});

test.each([
  ['is empty', async () => []],
  ['hangs', () => new Promise(() => {})],
])('a browser is not given a voice that has gone, when its list then %s', async (_, voices) => {
  const { speaker, sayFive } = setUp({ needsVoice: true });
  await sayFive('de');
  speaker.voiceMissing = true;
  expect(await sayFive('de')).toEqual(['inEnglish']);
  speaker.voices = voices;
  expect(await sayFive('de')).toEqual(['silent']);
  expect(speaker.calls.map(({ text }) => text)).toEqual(['fünf', 'five']);
});

test('a listed voice that fails gives way to English until it works', async () => {
  const { speaker, sayFive } = setUp({ failing: ['de'] });
  expect([await sayFive('de'), speaker.queue]).toEqual([['inEnglish'], ['five']]);
  speaker.failing = [];
  expect([await sayFive('de'), speaker.queue]).toEqual([[], ['fünf']]);
});

test('a phone with no working engine is silent, then still silent', async () => {
  const { sayFive } = setUp({ failing: ['de', 'en'], voices: async () => [] });
  expect([await sayFive('de'), await sayFive('en')]).toEqual([['silent'], ['stillSilent']]);
});

test('the error that a browser gives for stopped speech is ignored', async () => {
  const { speaker, reader, troubles, sayFive } = setUp({ speak: jest.fn() });
  await sayFive('de');
  reader.hush();
  speaker.speak.mock.lastCall[2]();
  expect(speaker.speak).toHaveBeenCalledTimes(1);
  expect(troubles).toEqual([]);
});

test('fast typing never builds a queue', async () => {
  const { speaker, say } = setUp();
  for (const word of ['one', 'two', 'three']) await say(() => word, 'en');
  expect(speaker.queue).toEqual(['three']);
});
