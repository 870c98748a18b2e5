/** One number in words. It may be half typed, as `3.` or `1|` are. */
import { fractionParts, inThrees, partsOf } from '@/services/numbers';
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

function figureWords(figures: string, language: Language): string {
  const table = LANGUAGES[language];
  const fraction = fractionParts(figures);
  if (fraction) {
    const spoken = table.fraction({
      whole: fraction.whole && figureWords(fraction.whole, language),
      numerator: fraction.numerator && figureWords(fraction.numerator, language),
      denominator: fraction.denominator && figureWords(fraction.denominator, language),
      pieces: piecesName(fraction.denominator, language, Number(fraction.numerator) !== 1),
    });
    return spoken.trim();
  }
  const [whole, decimals] = figures.split('.');
  const front = wholeWords(whole || '0', table);
  return decimals === undefined ? front : spaced(front, table.point, digitByDigit(decimals, table));
}

/** For print: long German words keep their soft hyphens. */
export function printedNumber(plain: string, language: Language): string {
  const { negative, approximate, percent, figures } = partsOf(plain);
  const table = LANGUAGES[language];
  const words = figureWords(figures, language);
  return spaced(
    approximate && table.about,
    negative && table.minus,
    percent ? table.percent(words) : words
  );
}

export interface OnesFirst {
  /** A tens digit and the ones digit after it. */
  readonly number: string;
  /** As they are said: "sieben", "und", "sechzig". */
  readonly words: readonly string[];
}

/** The first two digits of a number that the language says in the other order. */
export function onesFirstIn(plain: string, language: Language): OnesFirst | undefined {
  const { figures } = partsOf(plain);
  if (fractionParts(figures)) return undefined;
  return inThrees(figures.split('.')[0]).flatMap((group) => {
    const words = LANGUAGES[language].onesFirst?.(Number(group) % 100);
    return words ? { number: group.slice(-2), words } : [];
  })[0];
}

export const unhyphenated = (words: string): string => words.split(SOFT_HYPHEN).join('');

export function spellNumber(plain: string, language: Language): string {
  return unhyphenated(printedNumber(plain, language));
}
