/** One number in words. It may be half typed, as `3.` or `1|` are. */
import { type FractionParts, inThrees, type Numeral, parseNumeral } from '@/services/numbers';
import type { Language } from '@/types/settings';

import { english } from './english';
import { german, SOFT_HYPHEN } from './german';
import { type LanguageTable, spaced } from './languageTable';
import { maori } from './maori';

export const LANGUAGES: Readonly<Record<Language, LanguageTable>> = {
  en: english,
  mi: maori,
  de: german,
};

const digitByDigit = (digits: string, table: LanguageTable): string =>
  spaced(...[...digits].map((digit) => table.digits[Number(digit)]));

function wholeWords(digits: string, table: LanguageTable): string {
  const trimmed = digits.replace(/^0+(?=\d)/, '');
  const named = /^\d+$/.test(trimmed) && trimmed.length <= table.longest;
  return named ? table.whole(trimmed) : digitByDigit(trimmed, table);
}

/** "Sixths". Past a hundred, only a thousand has a name that is easier than its digits. */
export function piecesName(denominator: string, language: Language, many: boolean): string | null {
  const size = Number(denominator);
  const named = Number.isInteger(size) && size > 1 && (size <= 100 || size === 1000);
  return named ? LANGUAGES[language].pieces(size, many) : null;
}

/** Null where a fraction is said with "over", as 102/3 is: "one hundred and two thirds" is 100⅔. */
export function piecesIn(
  { numerator, denominator }: FractionParts,
  language: Language
): string | null {
  const count = Number(numerator);
  return count > 100 ? null : piecesName(denominator, language, count !== 1);
}

function decimalWords(figures: string, table: LanguageTable): string {
  const [whole, decimals] = figures.split('.');
  const front = wholeWords(whole || '0', table);
  return decimals === undefined ? front : spaced(front, table.point, digitByDigit(decimals, table));
}

function fractionWords(parts: FractionParts, language: Language, unknown?: string): string {
  const table = LANGUAGES[language];
  const [whole, numerator, denominator] = [parts.whole, parts.numerator, parts.denominator].map(
    (figures) => (figures === '?' && unknown) || (figures && decimalWords(figures, table))
  );
  const pieces = unknown ? null : piecesIn(parts, language);
  return table.fraction({ whole, numerator, denominator, pieces }).trim();
}

/**
 * Without its sign or "about". It is for print, so long German words keep their soft hyphens.
 * `unknown` is the word for a "?" that is part of a fraction.
 */
export function sizeInWords(
  { figures, fraction, percent }: Numeral,
  language: Language,
  unknown?: string
): string {
  const table = LANGUAGES[language];
  const words = fraction
    ? fractionWords(fraction, language, unknown)
    : decimalWords(figures, table);
  return percent ? table.percent(words) : words;
}

export interface OnesFirst {
  /** A tens digit and the ones digit after it. */
  readonly number: string;
  /** As they are said: "sieben", "und", "sechzig". */
  readonly words: readonly string[];
}

/** The first two digits of a number that the language says in the other order. */
export function onesFirstIn(plain: string, language: Language): OnesFirst | undefined {
  const { figures, fraction } = parseNumeral(plain);
  if (fraction) return undefined;
  return inThrees(figures.split('.')[0]).flatMap((group) => {
    const words = LANGUAGES[language].onesFirst?.(Number(group) % 100);
    return words ? { number: group.slice(-2), words } : [];
  })[0];
}

export const unhyphenated = (words: string): string => words.split(SOFT_HYPHEN).join('');

export function spellNumber(plain: string, language: Language): string {
  const numeral = parseNumeral(plain);
  const { about, minus } = LANGUAGES[language];
  const size = unhyphenated(sizeInWords(numeral, language));
  return spaced(numeral.approximate && about, numeral.negative && minus, size);
}
