import de from '@/i18n/de.json';
import en from '@/i18n/en.json';
import mi from '@/i18n/mi.json';
import { LONGEST_TEXT, WORDED_KEYS } from '@/types/settings';

import { usedKeys } from './usedKeys';
import { translatorFor } from '../support/sums';

const flat = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flat(value, `${prefix}${name}.`)
  );

const placeholders = (file) =>
  flat(file).map(([key, text]) => [
    key,
    [...new Set(text.match(/\{\{\w+\}\}/g))].sort(),
    text !== '',
  ]);

test.each(Object.entries({ mi, de }))('%s has the keys and placeholders of English', (_, file) => {
  expect(placeholders(file)).toEqual(placeholders(en));
});

test.each(Object.entries({ en, mi, de }))(
  'the lists in %s are complete, and its key words fit',
  (_, file) => {
    const count = (list) => list.split('/').length;
    const lists = ({ date, place, settings }) =>
      [date.weekdays, date.months, place.wholes, place.parts, settings.speechRate.names].map(count);
    expect(lists(file)).toEqual([7, 12, 12, 4, 5]);
    for (const key of WORDED_KEYS) {
      expect(
        file.keyWord[key].split('/').filter((word) => word.length > LONGEST_TEXT.keyWord)
      ).toEqual([]);
      expect(count(file.inSum[key])).toBe(count(file.keyWord[key]));
    }
  }
);

test('every message is used, and a dead key added to any group is found', () => {
  const keys = flat(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  const dead = [...new Set(keys.map((key) => key.replace(/\w+$/, 'dead')))];
  const used = usedKeys(keys, dead);
  expect(keys.filter((key) => !used.has(key))).toEqual([]);
  expect(dead.filter((key) => used.has(key))).toEqual([]);
});

test('a count chooses between singular and plural', () => {
  expect([61, 122].map((minutes) => translatorFor('de').toSpeechText({ minutes }))).toEqual([
    'eine Stunde und eine Minute',
    'zwei Stunden und zwei Minuten',
  ]);
});

/** The words to avoid, so that one idea keeps one word. */
const SECOND_WORDS = {
  en: /\b(pick|results?|fields?|press|exchange|removed?(?! tax)|(hour|minute) hand)\b/i,
  de: /Antwort|[Ee]ntfern(en?|t)\b|Merkzahl|Stundenzeiger|\b(Schreib|Ziehe|Zähl|Setz|Füll|Starte|Addiere) /,
  mi: /whakautu|patohia|panoni|iti ake|kawea iho|ringa (hāora|meneti)/i,
};

test.each(Object.entries({ en, mi, de }))('%s has one word for each idea', (language, file) => {
  const hasSecondWord = ([, text]) => SECOND_WORDS[language].test(text.replace(/\{\{\w+\}\}/g, ''));
  expect(flat(file).filter(hasSecondWord)).toEqual([]);
});

test('German says "ein" or "eine" for one of anything', () => {
  const { toWords } = translatorFor('de');
  const said = flat(de)
    .filter(([key]) => key.endsWith('_one'))
    .map(([key, text]) => {
      const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => [name, '1']);
      const values = { ...Object.fromEntries(names), count: 1 };
      return toWords({ key: key.replace(/_one$/, ''), values });
    });
  expect(said).toEqual(expect.arrayContaining(['Für eine Person', 'ein Zehner']));
  expect(said.filter((text) => /eins(-| \p{Lu})/u.test(text))).toEqual([]);
});
