/** The one parser of numbers as people type or paste them. */
import type { ParseResult } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';
import { DECIMAL_MARKS, type Separator } from '@/types/settings';

import { LIMITS } from './limits';
import { refused } from './refusal';

const CURRENCY =
  /(?:\b(?:NZ|AU|US|A))?\$|[€£¥₹]|(?<![a-z])(?:NZD|AUD|USD|GBP|CHF|EUROS?|EUR)(?![a-z])/gi;

/** Evens out what differs between keyboards and web pages, and drops currency marks. */
export function tidyTyping(text: string): string {
  return (
    text
      .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
      .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')} `)
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(CURRENCY, ' ')
      // Numbers from separate lines or cells must not run together as one.
      .replace(/(\d) *[\t\r\n]\s*(?=\d)/g, '$1¶')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Threes with one kind of mark, or the Indian 1,23,456. */
const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

function wholeDigits(text: string): string | null {
  if (!/^\d+$/.test(text) && !GROUPED.test(text)) return null;
  return text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

/** Every way to read unsigned figures: none, one, or two where a mark could mean either thing. */
function readingsOf(text: string, ownMark: string | null): string[] {
  const fraction = /^(?:(\d+) (?!\d{3}))?(\d+) ?[/⁄] ?(\d+)$/.exec(text);
  if (fraction) return [fraction.slice(1).filter(Boolean).join('|')];

  const figures = text.replace(/ ?([.,]) ?/g, '$1');
  const [, front, mark, decimals] = /^(.*)([.,])(\d*|(?:\d{3} )+\d{1,3})$/.exec(figures) ?? [];
  const whole = mark && !front.includes(mark) ? wholeDigits(front || (decimals && '0')) : null;
  const withDecimals = whole && (decimals ? `${whole}.${decimals.replace(/ /g, '')}` : whole);
  if (withDecimals && mark === ownMark) return [withDecimals];
  return [wholeDigits(figures), withDecimals].filter((reading) => reading !== null);
}

export function parseTypedNumber(typed: string, separator: Separator): ParseResult<string> {
  const fault = (key: KeyTaking<'typed' | 'most'>, mends?: string[]): ParseResult<string> =>
    refused(phrase(key, { typed: { text: typed.trim() }, most: LIMITS.typedDigits }), mends);
  if (typed.length > LIMITS.sumLength) return fault('number.tooLong');
  if (typed.trim() === '') return fault('number.empty');

  // A price such as "5,-" has no cents.
  const tidy = tidyTyping(typed).replace(/(\d)[.,]-+$/, '$1');
  const [, sign, figures] = /^([-+]?) ?(.*?) ?%?$/.exec(tidy) ?? [];
  // A pasted price follows its shop's habits, and seldom has three decimals.
  const ownMark = typed.match(CURRENCY) ? null : DECIMAL_MARKS[separator];
  const readings = readingsOf(figures, ownMark).map((reading) =>
    sign === '-' && /[1-9]/.test(reading) ? `-${reading}` : reading
  );
  if (readings.length === 0)
    return fault(/\d ?[a-z]+$/i.test(tidy) ? 'number.hasUnit' : 'number.unreadable');
  if (readings.length > 1) return fault('number.ambiguous', readings);

  const [plain] = readings;
  if (plain.replace(/\D/g, '').length > LIMITS.typedDigits) return fault('number.tooLong');
  if (/\|0+$/.test(plain)) return fault('number.zeroBottom');
  return { ok: true, value: plain };
}
