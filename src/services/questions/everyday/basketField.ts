/** A row of a basket: one price, or `3×1.99` for several of one thing. That is saved as `3*1.99`. */
import { type Amount, cashField, type NumberFieldSpec } from '@/services/forms';
import { rational, times } from '@/services/numbers';
import { phrase } from '@/types/phrase';

/** `value` is what they all cost, and `text` is the price of one. */
export interface BasketRow extends Amount {
  readonly count: number;
}

interface BasketFieldSpec extends NumberFieldSpec {
  check(saved: string): BasketRow;
}

type Counted = readonly [price: string, count?: string];

const PRICE = cashField('field.price');

/** Only as the keypad writes it: on a pasted receipt, "2 x 1.99" often repeats the line above. */
function fromTyped(input: string): Counted {
  const [, count, price] = /^([1-9]\d{0,2})×([\d.,]+)$/.exec(input) ?? [];
  const [, priceFirst, countLast] = /^([\d.,]+)×([1-9]\d{0,2})$/.exec(input) ?? [];
  return [price ?? priceFirst ?? input, count ?? countLast];
}

function fromSaved(saved: string): Counted {
  const [, count, price] = /^([1-9]\d{0,2})\*(.+)$/.exec(saved) ?? [];
  return [price ?? saved, count];
}

const joined = (sign: string, ...[price, count]: Counted): string =>
  count ? count + sign + price : price;

export const BASKET_FIELD: BasketFieldSpec = {
  ...PRICE,
  keypad: 'pack',
  parse(input, format) {
    const [price, count] = fromTyped(input);
    const parsed = PRICE.parse(price, format);
    if (parsed.ok) return { ok: true, value: joined('*', parsed.value, count) };
    const mends = parsed.mends.map((mend) => ({ ...mend, input: joined('×', mend.input, count) }));
    return { ...parsed, mends };
  },
  toInput(saved, format) {
    const [price, count] = fromSaved(saved);
    return joined('×', PRICE.toInput(price, format), count);
  },
  check(saved) {
    const [price, count = '1'] = fromSaved(saved);
    const { value, text } = PRICE.check(price);
    return { text, count: Number(count), value: times(value, rational(BigInt(count))) };
  },
  shown(saved, format) {
    const [price, count] = fromSaved(saved);
    const each = PRICE.shown(price, format);
    return count ? phrase('ask.enough.several', { number: count, each }) : each;
  },
};
