import { currencySign } from '@/i18n/money';
import type { MoneyFormat } from '@/types/money';
import type { Language } from '@/types/settings';

import type { Glyph } from './glyphs';

/** Puts the currency's sign beside each amount of a sum. */
export function withCurrencySigns(
  glyphs: Glyph[],
  { currency, factorAt }: MoneyFormat = {},
  language: Language
): Glyph[] {
  if (!currency) return glyphs;
  const { before, after } = currencySign(currency, language);
  const amounts = glyphs.filter(({ numeral }) => numeral).filter((_, at) => at !== factorAt);
  return glyphs.flatMap((glyph) => {
    if (!amounts.includes(glyph)) return glyph;
    const { start, end, level } = glyph;
    const sign: Glyph = { start, end, level, kind: 'added', text: before || after };
    return before ? [sign, glyph] : [glyph, sign];
  });
}
