/** What each currency's units are called, and the signs that people write for them. */
import type { Currency } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';

interface CurrencyUnits {
  readonly symbol: string;
  readonly major: 'dollar' | 'pound' | 'euro' | 'franc';
  readonly minor: 'cent' | 'penny' | 'rappen';
  /** What follows the number on a coin of less than one whole. */
  readonly onCoins: 'c' | 'centSign' | 'p' | 'rp';
  /** The typed signs and words that fit it. */
  readonly typed: RegExp;
}

const dollars = (own: string, onCoins: 'c' | 'centSign'): CurrencyUnits => ({
  symbol: '$',
  major: 'dollar',
  minor: 'cent',
  onCoins,
  typed: new RegExp(`^(${own}|\\$|dollars?|tāra|[c¢]|ct|cents?|hēneti)$`, 'i'),
});

export const CURRENCIES: Readonly<Record<Currency, CurrencyUnits>> = {
  NZD: dollars('nz[$d]', 'c'),
  AUD: dollars('au?\\$|aud', 'c'),
  USD: dollars('us[$d]', 'centSign'),
  CAD: dollars('ca?\\$|cad', 'centSign'),
  GBP: { symbol: '£', major: 'pound', minor: 'penny', onCoins: 'p', typed: /^(£|gbp|p|pence)$/i },
  EUR: {
    symbol: '€',
    major: 'euro',
    minor: 'cent',
    onCoins: 'c',
    typed: /^(€|eur|euros?|[c¢]|ct|cents?)$/i,
  },
  CHF: {
    symbol: 'CHF',
    major: 'franc',
    minor: 'rappen',
    onCoins: 'rp',
    typed: /^(chf|fr\.?|franken|francs?|rp|rappen|ct?)$/i,
  },
};

/** For messages that name the small unit: "penny" and "pence" where the currency is pounds. */
export function centNames(currency?: Currency): Record<'cent' | 'cents', Phrase> {
  const unit = currency ? CURRENCIES[currency].minor : 'cent';
  const [cent, cents] = [1, 2].map((count) => phrase(`money.unit.${unit}`, { count }));
  return { cent, cents };
}
