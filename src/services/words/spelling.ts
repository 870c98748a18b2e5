/** One number in words. It may be half typed, as `3.` or `1|` are. */
import { fractionParts, partsOf } from '@/services/numbers';
import type { Language } from '@/types/settings';

import { english } from './english';
import { german, SOFT_HYPHEN } from './german';
import { maori } from './maori';
import { spaced, type Speller } from './speller';

export const SPELLERS: Readonly<Record<Language, Speller>> = { en: english, mi: maori, de: german };

const digitByDigit = (digits: string, speller: Speller): string =>
  spaced(...[...digits].map((digit) => speller.digits[Number(digit)]));

function wholeWords(digits: string, speller: Speller): string {
  const trimmed = digits.replace(/^0+(?=\d)/, '');
  const named = /^\d+$/.test(trimmed) && trimmed.length <= speller.longest;
  return named ? speller.whole(trimmed) : digitByDigit(trimmed, speller);
}

/** "Sixths". Past a hundred, only a thousand has a name that is easier than its digits. */
export function piecesName(denominator: string, language: Language, many: boolean): string | null {
  const size = Number(denominator);
  const named = Number.isInteger(size) && size > 1 && (size <= 100 || size === 1000);
  return named ? SPELLERS[language].pieces(size, many) : null;
}

function figureWords(figures: string, language: Language): string {
  const speller = SPELLERS[language];
  const fraction = fractionParts(figures);
  if (fraction) {
    const spoken = speller.fraction({
      whole: fraction.whole && figureWords(fraction.whole, language),
      numerator: fraction.numerator && figureWords(fraction.numerator, language),
      denominator: fraction.denominator && figureWords(fraction.denominator, language),
      pieces: piecesName(fraction.denominator, language, Number(fraction.numerator) !== 1),
    });
    return spoken.trim();
  }
  const [whole, decimals] = figures.split('.');
  const front = wholeWords(whole || '0', speller);
  return decimals === undefined
    ? front
    : spaced(front, speller.point, digitByDigit(decimals, speller));
}

/** For print: long German words keep their soft hyphens. */
export function printedNumber(plain: string, language: Language): string {
  const { negative, approximate, percent, figures } = partsOf(plain);
  const speller = SPELLERS[language];
  const words = figureWords(figures, language);
  return spaced(
    approximate && speller.about,
    negative && speller.minus,
    percent ? speller.percent(words) : words
  );
}

export const unhyphenated = (words: string): string => words.split(SOFT_HYPHEN).join('');

export function spellNumber(plain: string, language: Language): string {
  return unhyphenated(printedNumber(plain, language));
}
