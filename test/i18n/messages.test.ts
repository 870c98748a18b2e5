import { readdirSync, readFileSync } from 'node:fs';

import de from '@/i18n/de.json';
import en from '@/i18n/en.json';
import mi from '@/i18n/mi.json';
import { LONGEST_TEXT, WORDED_KEYS } from '@/types/settings';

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
  (language, file) => {
    const count = (list) => list.split('/').length;
    const lists = ({ history, place, settings }) =>
      [
        history.weekdays,
        history.months,
        place.wholes,
        place.parts,
        place.letters,
        settings.speechRate.names,
      ].map(count);
    expect(lists(file)).toEqual([7, 12, 12, 4, 10, 5]);
    for (const key of WORDED_KEYS) {
      expect(
        file.keyWord[key].split('/').filter((word) => word.length > LONGEST_TEXT.keyWord)
      ).toEqual([]);
      expect(count(file.inSum[key])).toBe(language === 'mi' ? 1 : count(file.keyWord[key]));
    }
  }
);

test('every message is used', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('');
  // A key is written whole, or with some of its parts filled in.
  const patterns = [...source.matchAll(/['"`](\w+\.(?:[\w.]|\$\{(?!string)[^}]+\})+)['"`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}(_one|_other|\\.\\w+)?$`)
  );
  expect(flat(en).filter(([key]) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Not a constructor');
  });
  expect([61, 122].map((minutes) => translatorFor('de').toSpeechText({ minutes }))).toEqual([
    'eine Stunde und eine Minute',
    'zwei Stunden und zwei Minuten',
  ]);
  missing.mockRestore();
});
