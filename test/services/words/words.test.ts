import * as fc from 'fast-check';

import { suggestedWords } from '@/i18n/keyWords';
import { onesFirstIn, spellNumber } from '@/services/words';
import { KEY_SIGNS } from '@/types/keys';
import { WORDED_KEYS } from '@/types/settings';

import { check, translatorFor } from '../../support/sums';

test.each([
  ['0', 'zero', 'kore', 'null'],
  ['67', 'sixty-seven', 'ono tekau mā whitu', 'siebenundsechzig'],
  ['103', 'one hundred and three', 'kotahi rau mā toru', 'einhundertdrei'],
  ['3001', 'three thousand and one', 'toru mano mā tahi', 'dreitausendeins'],
  [
    '31000200',
    'thirty-one million, two hundred',
    'toru tekau mā tahi miriona, rua rau',
    'einunddreißig Millionen zweihundert',
  ],
  ['3000000000000', 'three trillion', `toru${' kore'.repeat(12)}`, 'drei Billionen'],
  ['-2.08', 'minus two point zero eight', 'tōraro rua ira kore waru', 'minus zwei Komma null acht'],
  ['1%', 'one percent', 'tahi ōrau', 'ein Prozent'],
  ['5|6', 'five sixths', 'rima hauono', 'fünf Sechstel'],
  ['7|20', 'seven twentieths', 'whitu hau rua tekau', 'sieben Zwanzigstel'],
  ['3|1|2', 'three and a half', 'toru me te haurua', 'dreieinhalb'],
  [
    '2|101',
    'two over one hundred and one',
    'rua i runga i te kotahi rau mā tahi',
    'zwei durch einhunderteins',
  ],
  [
    '102|3',
    'one hundred and two over three',
    'kotahi rau mā rua i runga i te toru',
    'einhundertzwei durch drei',
  ],
  [
    '100|2|3',
    'one hundred and two thirds',
    'kotahi rau me te rua hautoru',
    'einhundert Ganze und zwei Drittel',
  ],
  ['~15%', 'about fifteen percent', 'tata ki te tekau mā rima ōrau', 'ungefähr fünfzehn Prozent'],
])('%s', (plain, ...words) => {
  expect(['en', 'mi', 'de'].map((language) => spellNumber(plain, language))).toEqual(words);
});

test.each(['en', 'mi', 'de'])('no two whole numbers share their words in %s', (language) => {
  const seen = new Map();
  check(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'00012'), minLength: 1, maxLength: 9 }),
      (digits) => {
        const words = spellNumber(digits, language);
        expect(seen.get(words) ?? Number(digits)).toBe(Number(digits));
        seen.set(words, Number(digits));
      }
    ),
    5000
  );
});

test.each([
  ['en', '8/2^2', 'eight, divided by two squared'],
  ['en', '-3^2', 'the negative of three squared'],
  ['mi', '?-7', 'he aha, tangohia te whitu'],
  ['en', '5--3', 'five, minus negative three'],
  ['en', '1/3=~0.33', 'one, divided by three, is about zero point three three'],
  ['mi', '7+4=11', 'e whitu, tāpirihia te whā, ka tekau mā tahi'],
  ['de', '6/2|101', 'sechs, durch, Klammer auf zwei durch einhunderteins, Klammer zu'],
  ['en', '2|1|2^2', 'open bracket two and a half, close bracket squared'],
  ['mi', '1*2', 'kotahi, whakareatia ki te rua'],
  ['de', '21*?=2^4', 'einundzwanzig, mal wie viel, gleich zwei, hoch vier'],
])('%s says %s', (language, text, words) => {
  expect(translatorFor(language).toSpeechText(text)).toBe(words);
});

test('German says the ones first, in parts that join up to its word', () => {
  expect(onesFirstIn('-10267.5', 'de')).toEqual({
    number: '67',
    words: ['sieben', 'und', 'sechzig'],
  });
  for (let count = 0; count < 100; count++) {
    const word = count > 12 && count % 10 > 0 ? spellNumber(String(count), 'de') : undefined;
    expect(onesFirstIn(String(count), 'de')?.words.join('')).toBe(word);
  }
  expect(onesFirstIn('67', 'en')).toBeUndefined();
  expect(onesFirstIn('1|67', 'de')).toBeUndefined();
});

test('a chosen key word is used in a sum, after a pause', () => {
  const keyLabels = [{ key: 'add', label: 'and', language: 'en' }];
  expect(translatorFor('en', { keyLabels }).toSpeechText('100+5')).toBe('one hundred, and five');
});

test.each(['en', 'mi', 'de'])('no two fractions sound the same in %s', (language) => {
  const counts = [
    1,
    2,
    3,
    10,
    13,
    20,
    21,
    23,
    100,
    101,
    102,
    103,
    120,
    1000,
    1002,
    1100,
    2000,
    2003,
    102000,
    1e6,
    1e6 + 2,
  ];
  const denominators = [1, 2, 3, 5, 10, 13, 20, 21, 25, 100, 101, 103, 200, 1000];
  const seen = new Map();
  const clashes = [];
  for (const whole of [0, ...counts]) {
    for (const [top, bottom] of counts.flatMap((count) =>
      denominators.map((size) => [count, size])
    )) {
      const plain = `${whole ? `${whole}|` : ''}${top}|${bottom}`;
      const sound = spellNumber(plain, language).toLowerCase().replace(/[ ,-]/g, '');
      if (seen.has(sound)) clashes.push(`${seen.get(sound)} and ${plain}`);
      seen.set(sound, plain);
    }
  }
  expect(clashes).toEqual([]);
});

test.each(['en', 'mi', 'de'])(
  'each suggested or own key word is heard in a sum in %s',
  (language) => {
    for (const key of WORDED_KEYS) {
      for (const label of [...suggestedWords(language, key).slice(1), 'zap']) {
        const { toSpeechText } = translatorFor(language, { keyLabels: [{ key, label, language }] });
        // A verb changes its ending in a sentence.
        const stem = { multiply: 'multiplied', malnehmen: 'malgenommen' }[label] ?? label;
        expect(toSpeechText(`7${KEY_SIGNS[key]}2`)).toContain(stem.replace(/^e /, ''));
      }
    }
  }
);
