/** A number that was typed or pasted into a field. */
import type { ParseResult } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import type { Separator } from '@/types/settings';

import { LIMITS } from './limits';
import { refused } from './refusal';
import {
  CURRENCY,
  hasTooManyDigits,
  LETTER,
  likelyReadings,
  normaliseTyping,
  readAmount,
  readFigures,
} from './typedAmount';

const ANY_CURRENCY = new RegExp(CURRENCY, 'gi');
const SIGNED = new RegExp(`^(${CURRENCY}?) ?([-+]?) ?([^]*?) ?%?$`, 'i');
const UNIT = new RegExp(`^ ?${LETTER}+$`, 'i');

/** One line of evenly spaced text, without currency marks. */
export function tidyTyping(text: string): string {
  return (
    normaliseTyping(text)
      .replace(ANY_CURRENCY, ' ')
      // Numbers from separate lines or cells must not run together as one.
      .replace(/(\d[.,]?) *\n *(?=[.,]?\d)/g, '$1¶')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** A field holds no sum, so `3 / 4`, `1-1/2` and `79 . 99` can each be only one number. */
const asOneNumber = (text: string): string =>
  text
    .replace(/(\d) ?\/ ?(?=\d)/, '$1/')
    .replace(/^(\d+)\//, '$1⁄')
    .replace(/^(\d+)-(?= ?\d+[/⁄]) ?/, '$1 ')
    .replace(/(\d) (?:(\.) ?|(,))(?=\d)/, '$1$2$3');

/** `mayBeMoney`: `50p` and `5€50` are read. Anywhere else, the c of `2c` may well be cups. */
export function parseTypedNumber(
  typed: string,
  separator: Separator,
  mayBeMoney: boolean = false
): ParseResult<string> {
  const fault = (key: KeyTaking<'typed' | 'most'>, mends?: string[]): ParseResult<string> =>
    refused(phrase(key, { typed: { text: typed.trim() }, most: LIMITS.typedDigits }), mends);
  if (typed.length > LIMITS.sumLength) return fault('number.tooLong');
  if (typed.trim() === '') return fault('number.empty');

  const [, currency, sign, unsigned] = SIGNED.exec(normaliseTyping(typed).trim()) ?? [];
  const signed = (plain: string): string =>
    sign === '-' && /[1-9]/.test(plain) ? `-${plain}` : plain;

  const [, first, mark, second] = /^(\d+)(\.| ?,) (\d+)$/.exec(tidyTyping(unsigned)) ?? [];
  if (mark) {
    const each = [first + mark.trim() + second, first, second].flatMap(readFigures);
    return fault('number.oneOrTwo', [...new Set(each.map(({ plain }) => signed(plain)))]);
  }

  const text = currency + asOneNumber(unsigned);
  const amount = readAmount(text, 0);
  if (!amount || amount.readings.length === 0) return fault('number.unreadable');
  const rest = text.slice(amount.typed.length);
  if (UNIT.test(rest) || (amount.hasCents && !mayBeMoney)) return fault('number.hasUnit');
  if (!/^[.,]?$/.test(tidyTyping(rest))) return fault('number.unreadable');

  const { readings, question } = likelyReadings(amount, separator);
  if (readings.some(hasTooManyDigits)) return fault('number.tooLong');
  if (readings.length > 1) return fault(question, readings.map(signed));
  if (/\|0+$/.test(readings[0])) return fault('number.zeroBottom');
  return { ok: true, value: signed(readings[0]) };
}
