/** The words on the keys, and the form that each takes inside a spoken sum. */
import { LANGUAGES, type LinkName } from '@/services/words';
import type { NamedKey } from '@/types/keys';
import { type KeyLabel, type Language, WORDED_KEYS, type WordedKey } from '@/types/settings';

import { template } from './messages';

const isWorded = (name: string): name is WordedKey => WORDED_KEYS.includes(name as WordedKey);

/** The default comes first. */
export const suggestedWords = (language: Language, key: NamedKey): string[] =>
  template(language, `keyWord.${key}`).split('/');

export const wordOnKey = (language: Language, chosen: readonly KeyLabel[], key: NamedKey): string =>
  chosen.find((word) => word.key === key && word.language === language)?.label ??
  suggestedWords(language, key)[0];

const EXPONENTS: Readonly<Partial<Record<LinkName, number>>> = { squared: 2, cubed: 3 };

/** "Divide" on a key is "divided by" in a sum. A word chosen for powers also replaces "squared". */
export function wordInSum(language: Language, chosen: readonly KeyLabel[], name: LinkName): string {
  const exponent = EXPONENTS[name];
  if (exponent && wordOnKey(language, chosen, 'power') !== suggestedWords(language, 'power')[0])
    return `${wordInSum(language, chosen, 'power')} ${LANGUAGES[language].digits[exponent]}`;
  const forms = template(language, `inSum.${name}`).split('/');
  if (!isWorded(name)) return forms[0];
  const word = wordOnKey(language, chosen, name);
  return forms[suggestedWords(language, name).indexOf(word)] ?? word;
}
