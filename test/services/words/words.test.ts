import * as fc from 'fast-check';

import { onesFirstIn, spellNumber } from '@/services/words';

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
