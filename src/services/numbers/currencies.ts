/** What each currency's units are called, and the signs that people write for them. */
import type { Currency } from '@/types/money';
import { phrase, type Phrase } from '@/types/phrase';

interface CurrencyUnits {
  readonly symbol: string;
  readonly major: 'dollar' | 'pound' | 'euro' | 'franc';
  readonly minor: 'cent' | 'penny' | 'rappen';
  /** The typed signs and words that fit it. */
  readonly typed: RegExp;
}

const dollars = (own: string): CurrencyUnits => ({
  symbol: '$',
  major: 'dollar',
  minor: 'cent',
  typed: new RegExp(`^(${own}|\\$|dollars?|tāra|[c¢]|ct|cents?|hēneti)$`, 'i'),
});

export const CURRENCIES: Readonly<Record<Currency, CurrencyUnits>> = {
  NZD: dollars('nz[$d]'),
  AUD: dollars('au?\\$|aud'),
  USD: dollars('us[$d]'),
  CAD: dollars('ca?\\$|cad'),
  GBP: { symbol: '£', major: 'pound', minor: 'penny', typed: /^(£|gbp|p|pence)$/i },
  EUR: { symbol: '€', major: 'euro', minor: 'cent', typed: /^(€|eur|euros?|[c¢]|ct|cents?)$/i },
  CHF: {
    symbol: 'CHF',
    major: 'franc',
    minor: 'rappen',
    typed: /^(chf|fr\.?|franken|francs?|rp|rappen|ct?)$/i,
  },
};

/** For messages that name the small unit: "penny" and "pence" where the currency is pounds. */
export function centNames(currency?: Currency): Record<'cent' | 'cents', Phrase> {
  const unit = currency ? CURRENCIES[currency].minor : 'cent';
  const [cent, cents] = [1, 2].map((count) => phrase(`money.unit.${unit}`, { count }));
  return { cent, cents };
}
