/** A number as it is read out for copying: its signs, and its digits in groups of up to three. */
import { inThrees, listOf, parseNumeral } from '@/services/numbers';
import { type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';

export interface SpokenGroup {
  /** Digits, or one sign in plain form. The "and" of a mixed number has none. */
  readonly written: string;
  readonly said: PhraseValue;
}

const sign = (written: string, key: KeyTaking, present: boolean): SpokenGroup[] =>
  present ? [{ written, said: phrase(key) }] : [];

const spelt = (groups: readonly string[]): SpokenGroup[] =>
  groups.filter(Boolean).map((written) => ({ written, said: listOf([...written]) }));

export function spokenGroupsOf(shown: string): SpokenGroup[] {
  const { approximate, negative, figures, fraction, percent } = parseNumeral(shown);
  const [whole, decimals = ''] = (fraction?.whole ?? figures).split('.');
  return [
    ...sign('~', 'meaning.sign.about', approximate),
    ...sign('-', 'inSum.negative', negative),
    ...spelt(inThrees(whole)),
    ...sign('.', 'meaning.sign.point', decimals !== ''),
    ...spelt(decimals.match(/\d{1,3}/g) ?? []),
    ...sign('', 'meaning.sign.and', Boolean(fraction?.whole)),
    ...spelt(inThrees(fraction?.numerator ?? '')),
    ...sign('|', 'meaning.sign.over', fraction !== null),
    ...spelt(inThrees(fraction?.denominator ?? '')),
    ...sign('%', 'meaning.sign.percent', percent),
  ];
}
