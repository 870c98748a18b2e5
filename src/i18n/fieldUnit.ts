import type { NumberFieldSpec } from '@/services/forms';
import { moneySignsIn } from '@/services/numbers';

import { type CurrencySign, currencySign } from './money';
import type { Translator } from './translator';

/** What stands beside the text in a number's box. Text with its own sign, as `50c` has, gets none. */
export function unitAround(
  { unit, holdsMoney }: Pick<NumberFieldSpec, 'unit' | 'holdsMoney'>,
  typed: string,
  { getCurrency, language }: Translator
): Partial<CurrencySign> {
  // In `$2×3.99`, the count would look like the price.
  const needsSign = holdsMoney && !typed.includes('×') && moneySignsIn(typed).length === 0;
  const { before, after } = currencySign(needsSign ? getCurrency() : undefined, language);
  return { before: before || undefined, after: after.trim() || unit || undefined };
}
