/** For a question that has no answer without a currency. It holds nothing but reads the setting. */
import * as z from 'zod/mini';

import { refuse, refused } from '@/services/numbers';
import { type Currency, CURRENCY_CODES } from '@/types/money';

import type { FieldSpec } from './fieldSpec';

export interface CurrencyFieldSpec extends FieldSpec<null, Currency, Currency> {
  readonly kind: 'currency';
}

export const currencyField: CurrencyFieldSpec = {
  kind: 'currency',
  label: 'settings.currency.title',
  blank: null,
  schema: z.enum(CURRENCY_CODES),
  textsOf: () => [],
  parse(_, format) {
    const value = format.getCurrency();
    return value ? { ok: true, value } : refused('money.chooseCurrency');
  },
  toInput: () => null,
  check: (saved) => (CURRENCY_CODES.includes(saved) ? saved : refuse('money.chooseCurrency')),
};
