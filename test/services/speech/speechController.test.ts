import { SpeechController } from '@/services/speech';

import { ENGLISH, GERMAN, SpeechRecorder } from '../../support/speechRecorder';

const FIVE = { en: 'five', mi: 'rima', de: 'fünf' };

function setUp(changes) {
  const speechEngine = Object.assign(new SpeechRecorder(), changes);
  const speechController = new SpeechController(speechEngine);
  const troubles = [];
  const say = (wordsIn, language) =>
    speechController.speak(wordsIn, language, 0.75, (problem) => troubles.push(problem));
  async function sayFive(language) {
    await say((used) => FIVE[used], language);
    await new Promise(setImmediate);
    return troubles.splice(0);
  }
  return { speechEngine, speechController, troubles, say, sayFive };
}

test('speaks in the chosen language at the chosen rate', async () => {
  const { speechEngine, sayFive } = setUp();
  expect(await sayFive('de')).toEqual([]);
  expect(speechEngine.calls).toEqual([{ text: 'fünf', language: 'de', rate: 0.75 }]);
});

test('with no voice for the language it speaks the English words', async () => {
  const { speechEngine, sayFive } = setUp();
  expect(await sayFive('mi')).toEqual(['inEnglish']);
  expect(speechEngine.calls).toMatchObject([{ text: 'five', language: 'en' }]);
});

test('a list that is empty once and then has German gives no false notice', async () => {
  const { speechEngine, sayFive } = setUp({
    voices: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([ENGLISH, GERMAN]),
  });
  expect([await sayFive('de'), await sayFive('de')]).toEqual([[], []]);
  expect(speechEngine.calls.map(({ text }) => text)).toEqual(['fünf', 'fünf']);
});

test.each([
  ['rejects', () => Promise.reject(new Error('No engine'))],
  ['hangs', () => new Promise(() => {})],
])('a list that %s does not stop speech, or put Māori in an English voice', async (_, voices) => {
  const { speechEngine, sayFive } = setUp({ voices });
  await sayFive('mi');
  expect(speechEngine.calls).toMatchObject([{ text: 'five', language: 'en' }]);
});

test('stays silent rather than use a voice that may be remote', async () => {
  const { speechEngine, sayFive } = setUp({ needsVoice: true, voices: async () => [] });
  expect([await sayFive('de'), speechEngine.calls]).toEqual([['silent'], []]);
});

test.each([
  ['is empty', async () => []],
  ['hangs', () => new Promise(() => {})],
])('a browser is not given a voice that has gone, when its list then %s', async (_, voices) => {
  const { speechEngine, sayFive } = setUp({ needsVoice: true });
  await sayFive('de');
  speechEngine.voiceMissing = true;
  expect(await sayFive('de')).toEqual(['inEnglish']);
  speechEngine.voices = voices;
  expect(await sayFive('de')).toEqual(['silent']);
  expect(speechEngine.calls.map(({ text }) => text)).toEqual(['fünf', 'five']);
});

test('a listed voice that fails gives way to English until it works', async () => {
  const { speechEngine, sayFive } = setUp({ failing: ['de'] });
  expect([await sayFive('de'), speechEngine.queue]).toEqual([['inEnglish'], ['five']]);
  speechEngine.failing = [];
  expect([await sayFive('de'), speechEngine.queue]).toEqual([[], ['fünf']]);
});

test('a phone with no working engine is silent, then still silent', async () => {
  const { sayFive } = setUp({ failing: ['de', 'en'], voices: async () => [] });
  expect([await sayFive('de'), await sayFive('en')]).toEqual([['silent'], ['stillSilent']]);
});

test('the error that a browser gives for stopped speech is ignored', async () => {
  const { speechEngine, speechController, troubles, sayFive } = setUp({ speak: jest.fn() });
  await sayFive('de');
  speechController.stopSpeech();
  speechEngine.speak.mock.lastCall[2]();
  expect(speechEngine.speak).toHaveBeenCalledTimes(1);
  expect(troubles).toEqual([]);
});

test('fast typing never builds a queue', async () => {
  const { speechEngine, say } = setUp();
  for (const word of ['one', 'two', 'three']) await say(() => word, 'en');
  expect(speechEngine.queue).toEqual(['three']);
});
