/** How one number is written by people, whether it stands in a field or inside a sum. */
import type { KeyTaking } from '@/types/phrase';
import { DECIMAL_MARKS, type Separator } from '@/types/settings';

import { LIMITS } from './limits';
import { CENT_PLACES } from './money';
import { decimalText, parseRational, placesOf } from './plainForm';
import { highestCommonFactor, times, unitOf } from './rational';

export const LETTER = '[a-zß-öø-ž]';

const CURRENCY_WORDS =
  'nzd aud usd cad gbp chf eur euro euros dollar dollars tāra fr franc francs franken'.split(' ');
const CENT_WORDS = 'c p ct cent cents pence hēneti rp rappen'.split(' ');
export const MONEY_WORDS: readonly string[] = [...CURRENCY_WORDS, ...CENT_WORDS];

const oneOf = (words: string[]): string => `(?:${words.join('|')})(?!${LETTER})`;

export const CURRENCY = `(?:(?:\\b(?:nz|au|us|ca|a|c))?\\$|[€£¥₹]|(?<!${LETTER})(?:fr\\.|${oneOf(CURRENCY_WORDS)}))`;
const CENTS = `(?:¢|${oneOf(CENT_WORDS)})`;

const CURRENCY_BEFORE = new RegExp(`${CURRENCY} ?`, 'iy');
const CURRENCY_AFTER = new RegExp(` ?${CURRENCY}(?!\\d)`, 'iy');
const CENTS_AFTER = new RegExp(` ?${CENTS}`, 'iy');
/** The end of `5€50` or `5 Euro 50 Cent`, but not of the two prices `5€ 50€`. */
const CURRENCY_AND_CENTS = new RegExp(
  `(?:${CURRENCY} ?| ${CURRENCY} )(\\d\\d)(?![.,]?\\d| ?${CURRENCY})(?: ?${CENTS})?`,
  'iy'
);
/** The end of the price `5,-`. Before a number, the dash is a minus. */
const NO_CENTS = /[.,]-+(?! ?[\d.,(?$£√∛])/y;
const EXPONENT = /e([-+]?\d{1,3})(?![.,]?\d)/iy;
/** Digits with their marks. A space belongs only between threes: `1 234,5` and `3.141 592`. */
const FIGURES =
  /(?:[1-9]\d{0,2}(?: \d{3}(?![\d⁄]))+|\d+|(?=[.,]\d))(?:[.,]\d{3}(?: \d{3})* \d{1,3}(?![\d.,/⁄])|[.,'’]\d+)*/y;
/** With the true fraction slash, which never divides. */
const FRACTION = /(?:(\d+(?: \d{3})*) )?(\d+) ?⁄ ?(\d+)(?![.,]?\d)/y;
const MIXED_NUMBER = /(?<!\d[/|f])(\d+(?: \d{3})*) (\d+)[/|f](\d+)(?![.,|f]?\d)/iy;
/** Threes with one kind of mark, or the Indian 1,23,456. */
const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

/** Evens out what differs between keyboards and web pages. Cells and lines end in one line break. */
export function normaliseTyping(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(
      /[¼-¾⅐-⅞]|(?<![⁰¹²³⁴-⁹])[⁰¹²³⁴-⁹]+[/⁄][₀-₉]+/g,
      (fraction) => ` ${fraction.normalize('NFKC').replace('/', '⁄')} `
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, (space) => (/[\t\r\n\u2028\u2029]/.test(space) ? '\n' : ' '));
}

const MONEY_SIGN = new RegExp(`${CURRENCY}|(?<!${LETTER})${CENTS}`, 'gi');

/** Every sign or word for a currency or its cents. */
export const moneySignsIn = (typed: string): string[] =>
  normaliseTyping(typed).match(MONEY_SIGN) ?? [];

/** Tries a sticky pattern at one offset. */
export function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

interface Reading {
  readonly plain: string;
  /** The decimal mark of someone who means this, where the figures show it. */
  readonly decimalMark?: string;
}

export interface TypedAmount {
  readonly typed: string;
  /** None if the figures make no number, and two if they could mean either. */
  readonly readings: readonly Reading[];
  readonly hasCurrency: boolean;
  /** As `50p` and `5€50` have. Both are read in whole units of money. */
  readonly hasCents?: boolean;
  /** For `50p`, the 50. */
  readonly inCents?: string;
}

/** Less than one and in lowest terms, as a fraction beside a whole number nearly always is. */
export const isSimpleFraction = (numerator: string, denominator: string): boolean =>
  numerator[0] !== '0' &&
  BigInt(numerator) < BigInt(denominator) &&
  highestCommonFactor(BigInt(numerator), BigInt(denominator)) === 1n;

export const hasTooManyDigits = (plain: string): boolean =>
  plain.replace(/\D/g, '').length > LIMITS.typedDigits;

function wholeDigits(text: string): string | null {
  if (!/^\d+$/.test(text) && !GROUPED.test(text)) return null;
  return text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

/** As a whole number in groups, and as a decimal, where each is possible. */
export function readFigures(figures: string): Reading[] {
  const [, front, mark, decimals] = /^(.*)([.,])([\d ]+)$/.exec(figures) ?? [];
  const grouped = wholeDigits(figures);
  const whole = mark && !front.includes(mark) ? wholeDigits(front || '0') : null;
  return [
    ...(grouped ? [{ plain: grouped, decimalMark: mark && (mark === '.' ? ',' : '.') }] : []),
    ...(whole ? [{ plain: `${whole}.${decimals.replace(/ /g, '')}`, decimalMark: mark }] : []),
  ];
}

/** Null for `1 000/4`, which divides a thousand. `1 200/400` and a round `1 250/333` could be either. */
function readFraction([typed, front, numerator, denominator]: string[]): Reading[] | null {
  const whole = front && wholeDigits(front);
  if (whole === null) return null;
  const mixed = { plain: [whole, numerator, denominator].filter(Boolean).join('|') };
  const grouped = front && !typed.includes('⁄') && wholeDigits(`${front} ${numerator}`);
  const isRound = /[05]$/.test(numerator);
  if (!grouped || (!isRound && isSimpleFraction(numerator, denominator))) return [mixed];
  const proper = numerator[0] !== '0' && Number(numerator) < Number(denominator);
  return proper ? [mixed, { plain: `${grouped}|${denominator}` }] : null;
}

function shifted(reading: Reading, by: number, leastPlaces: number = 0): Reading {
  const value = times(parseRational(reading.plain), unitOf(by));
  return { ...reading, plain: decimalText(value, Math.max(leastPlaces, placesOf(value))) };
}

/** `£1.50p` is £1.50, and `1.50p` often means the same. */
function inWholeUnits(reading: Reading, hasCurrency: boolean): Reading[] {
  const asWritten = hasCurrency || /\.\d\d$/.test(reading.plain) ? [reading] : [];
  if (hasCurrency && reading.plain.includes('.')) return asWritten;
  return [...asWritten, shifted(reading, -CENT_PLACES, CENT_PLACES)];
}

/** The unsigned number that starts at this offset of normalised text, with its money marks. */
export function readAmount(text: string, start: number): TypedAmount | null {
  let end = start;
  function take(pattern: RegExp): RegExpExecArray | null {
    const found = matchAt(pattern, text, end);
    end += found?.[0].length ?? 0;
    return found;
  }
  const prefixed = !!take(CURRENCY_BEFORE);
  function finish(
    readings: Reading[],
    cents?: Pick<TypedAmount, 'hasCents' | 'inCents'>
  ): TypedAmount {
    const hasCurrency = !!take(CURRENCY_AFTER) || prefixed || !!cents;
    return { typed: text.slice(start, end), readings, hasCurrency, ...cents };
  }

  const parts = matchAt(FRACTION, text, end) ?? matchAt(MIXED_NUMBER, text, end);
  const fraction = parts && readFraction(parts);
  if (fraction) {
    end += parts[0].length;
    return finish(fraction);
  }
  const figures = take(FIGURES);
  if (!figures) return null;
  const readings = readFigures(figures[0]);
  const exponent = take(EXPONENT);
  if (exponent) return finish(readings.map((reading) => shifted(reading, Number(exponent[1]))));
  if (take(CENTS_AFTER)) {
    const amounts = readings.flatMap((reading) => inWholeUnits(reading, prefixed));
    return finish(amounts, { hasCents: true, inCents: readings[0]?.plain });
  }
  const whole = readings.find(({ plain }) => !plain.includes('.'));
  const cents = whole && take(CURRENCY_AND_CENTS);
  if (cents) return finish([{ ...whole, plain: `${whole.plain}.${cents[1]}` }], { hasCents: true });
  return finish(whole && take(NO_CENTS) ? [whole] : readings);
}

/** The decimal marks of those amounts that can be read only one way. */
export const decimalMarksIn = (amounts: readonly TypedAmount[]): string[] => [
  ...new Set(
    amounts.flatMap(({ readings }) => (readings.length === 1 && readings[0].decimalMark) || [])
  ),
];

export interface LikelyReadings {
  readonly readings: string[];
  /** What to ask if there is more than one. */
  readonly question: KeyTaking<'typed'>;
}

/**
 * One sum has one convention, so `marksInSum` settle what a mark means. Without them the user's own
 * mark is a decimal mark, except in a price: that follows its shop, and seldom has three decimals.
 */
export function likelyReadings(
  { typed, readings, hasCurrency }: TypedAmount,
  separator: Separator,
  marksInSum: readonly string[] = []
): LikelyReadings {
  const own = DECIMAL_MARKS[separator];
  const marks = marksInSum.length === 0 && !hasCurrency && typed.includes(own) ? [own] : marksInSum;
  const fitting = readings.filter(
    ({ decimalMark }) => marks.length === 1 && decimalMark === marks[0]
  );
  const likely = fitting.length > 0 ? fitting : readings;
  const marksDiffer = likely.some(({ decimalMark }) => decimalMark !== likely[0].decimalMark);
  return {
    readings: likely.map(({ plain }) => plain),
    question: marksDiffer ? 'number.ambiguous' : 'number.twoWays',
  };
}
