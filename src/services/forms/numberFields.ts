/** Fields that hold one number. Only a signed one may be negative or have its own %. */
import * as z from 'zod/mini';

import {
  asDecimal,
  CENT_PLACES,
  compare,
  fractionParts,
  fractionText,
  HUNDRED,
  isPlainNumber,
  LIMITS,
  moneyIn,
  moneySignsIn,
  moneyText,
  normaliseTyping,
  parseNumber,
  parseNumeral,
  parseRational,
  parseTypedNumber,
  placesForDigits,
  placesOf,
  type Rational,
  rational,
  refuse,
  refused,
  times,
  writeNumeral,
  type WrittenNumber,
  writtenPlaces,
} from '@/services/numbers';
import { CURRENCIES } from '@/services/numbers/currencies';
import type { KeypadKind } from '@/types/keys';
import type { AnswerValue } from '@/types/outcome';
import { type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';

import {
  type FieldResult,
  type InnerField,
  type InputFormat,
  parseField,
  type Suggestion,
} from './fieldSpec';

export interface Amount {
  readonly value: Rational;
  /** As it was typed, in plain form: 2.50 and 2/4 stay as they are. A signed one keeps its marks. */
  readonly text: string;
}

/** `signed` is any number at all: it may be negative, a fraction or a percentage. */
export type NumberUse =
  'number' | 'signed' | 'price' | 'cash' | 'count' | 'measure' | 'percent' | 'tax';

/** The kinds of earlier answer that make sense in each. */
const SUITABLE_ANSWERS: Readonly<Record<NumberUse, readonly AnswerValue['kind'][]>> = {
  number: ['number', 'money', 'measure'],
  signed: ['number', 'money', 'measure', 'percent'],
  price: ['number', 'money'],
  cash: ['number', 'money'],
  count: ['number'],
  measure: ['number', 'measure'],
  percent: ['percent'],
  tax: ['percent'],
};

const KEYPADS: Readonly<Record<NumberUse, KeypadKind>> = {
  number: 'fraction',
  signed: 'signed',
  price: 'decimal',
  cash: 'decimal',
  count: 'whole',
  measure: 'fraction',
  percent: 'fraction',
  tax: 'decimal',
};

const SIGNED_DIGITS = 8;

const ABOUT = /^\s*[≈~]/;

export const asApproximate = (plain: string): string =>
  writeNumeral({ ...parseNumeral(plain), approximate: true }).plain;

const amountText = (plain: string, format: InputFormat): string =>
  (parseNumeral(plain).approximate ? '≈ ' : '') + format.toInputText(plain);

interface NumberOptions {
  readonly sharedId?: string;
  readonly use?: NumberUse;
  /** Each limit comes with the message for a number that is past it. */
  readonly zero?: KeyTaking;
  readonly most?: readonly [limit: number, message: KeyTaking<'most'>];
  readonly places?: readonly [limit: number, message: KeyTaking];
}

export interface NumberFieldSpec extends InnerField<string, string, Amount> {
  readonly kind: 'number';
  readonly use: NumberUse;
  readonly unit: '' | '%';
  readonly keypad: KeypadKind;
  /** A number of this field with its unit or currency. */
  shown(saved: string, format: InputFormat): PhraseValue;
  suggest(answer: AnswerValue, format: InputFormat): Suggestion<string> | null;
}

function checkAmount(text: string, { use, zero, most, places }: NumberOptions): Amount {
  if (text === '') refuse('number.empty');
  if (text.length > LIMITS.sumLength)
    refuse(phrase('number.tooLong', { most: LIMITS.typedDigits }));
  if (!isPlainNumber(text)) refuse('number.unreadable');
  const value = parseRational(text);
  if (use === 'signed') return { value, text };
  if (parseNumeral(text).percent) refuse('number.unreadable');
  if (value.numerator < 0n) refuse('number.negative');
  if (zero && value.numerator === 0n) refuse(zero);
  if (most && compare(value, rational(BigInt(most[0]))) > 0)
    refuse(phrase(most[1], { most: most[0] }));
  if (places && placesOf(value) > places[0]) refuse(places[1]);
  return { value, text: parseNumeral(text).figures };
}

/** Someone who copies 1½ from a recipe key by key types 11/2. */
function asRunTogether(plain: string): string | undefined {
  const [, whole, top, bottom] = /^([1-9]\d?)([1-7])\|([2348])$/.exec(plain) ?? [];
  return top < bottom ? `${whole}|${top}|${bottom}` : undefined;
}

function parseAmount(
  input: string,
  use: NumberUse,
  format: InputFormat
): FieldResult<string, string> {
  const unit = use === 'signed' && normaliseTyping(input).includes('%') ? '%' : '';
  const marked = (plain: string): string =>
    (ABOUT.test(input) ? asApproximate(plain) : plain) + unit;
  const offer = (plain: string): Suggestion<string> => ({
    shown: marked(plain),
    input: amountText(marked(plain), format),
  });
  const parsed = parseTypedNumber(
    input.replace(ABOUT, ''),
    format.decimalSeparator,
    use !== 'signed' && SUITABLE_ANSWERS[use].includes('money')
  );
  if (!parsed.ok) return { ...parsed, mends: parsed.mends.map(offer) };
  if ((use === 'percent' || use === 'tax') && moneySignsIn(input).length > 0)
    return refused('percent.notMoney');
  const mixed = use === 'measure' && asRunTogether(parsed.value);
  if (mixed) {
    const readings = [mixed, fractionText(parseRational(parsed.value))];
    return refused(
      phrase('number.twoWays', { typed: { text: input.trim() } }),
      readings.map(offer)
    );
  }
  if (use !== 'percent' || input.includes('%') || fractionParts(parsed.value)?.whole !== '')
    return { ok: true, value: marked(parsed.value) };
  // "1/3" is more often a third off than a third of one percent.
  const rates = [fractionText(times(parseRational(parsed.value), HUNDRED)), parsed.value];
  const mends = rates.map((rate) => offer(`${rate}%`));
  return refused('percent.fractionOfWhat', mends);
}

/** `4,50 €` is not $4.50, so a sign of another currency is asked about. */
function parseMoney(
  input: string,
  use: NumberUse,
  format: InputFormat
): FieldResult<string, string> {
  const parsed = parseAmount(input, use, format);
  const currency = format.getCurrency();
  if (parsed.ok && normaliseTyping(input).includes('%')) return refused('money.notPercent');
  if (!currency || (!parsed.ok && parsed.mends.length === 0)) return parsed;
  const other = moneySignsIn(input).find((sign) => !CURRENCIES[currency].typed.test(sign));
  if (!other) return parsed;
  const readings = parsed.ok ? [parsed.value] : parsed.mends.map(({ shown }) => String(shown));
  const name = phrase(`settings.currency.${currency}`);
  return refused(
    phrase('money.otherCurrency', { sign: { text: other }, name }),
    readings.map((plain) => ({ shown: moneyIn(currency)(plain), input: amountText(plain, format) }))
  );
}

/** For a value that cannot go in exactly. One that is to be rounded or compared needs more digits. */
function placesKept(use: NumberUse, { value, figures, approximate }: WrittenNumber): number | null {
  if (use !== 'signed') return use === 'cash' ? CENT_PLACES : null;
  const wanted = Math.max(CENT_PLACES, placesForDigits(value, SIGNED_DIGITS));
  return approximate ? Math.min(wanted, writtenPlaces(figures)) : wanted;
}

/** The first way to write the answer that the field reads back as it is. Exact ways come first. */
function suggestAmount(
  field: NumberFieldSpec,
  answer: AnswerValue,
  format: InputFormat
): Suggestion<string> | null {
  const { use, unit, holdsMoney } = field;
  const { kind, number } = answer;
  if (number === undefined || !SUITABLE_ANSWERS[use].includes(kind)) return null;
  const was = holdsMoney && kind === 'money' ? answer.currency : undefined;
  if (was && was !== (format.getCurrency() ?? was)) return null;
  const written = parseNumber(use === 'signed' ? number : number.replace('%', ''));
  const { plain, value, approximate } = written;
  const exact = [holdsMoney ? moneyText(value) : plain, `${value.numerator}|${value.denominator}`];
  const rounded = use === 'count' ? [] : [asDecimal(plain, placesKept(use, written))];
  for (const way of approximate ? rounded : [...exact, ...rounded]) {
    const text = amountText(way, format);
    // A fraction of one percent needs its sign, or the field would ask what it is a fraction of.
    const input = [text, text + unit].find((typed) => {
      const parsed = parseField(field, typed, format);
      return parsed.ok && parsed.value === way;
    });
    if (input) return { shown: field.shown(way, format), input };
  }
  return null;
}

export function numberField(label: KeyTaking, options: NumberOptions = {}): NumberFieldSpec {
  const { use = 'number', sharedId } = options;
  const unit = use === 'percent' || use === 'tax' ? '%' : '';
  const holdsMoney = use === 'cash' || use === 'price';
  const field: NumberFieldSpec = {
    kind: 'number',
    label,
    sharedId,
    use,
    unit,
    holdsMoney,
    keypad: KEYPADS[use],
    blank: '',
    schema: z.string(),
    inputSchema: z.string(),
    textsOf: (input) => [input],
    parse: (input, format) => (holdsMoney ? parseMoney : parseAmount)(input, use, format),
    toInput: amountText,
    check: (saved) => checkAmount(saved, options),
    shown: (saved, format) => (holdsMoney ? moneyIn(format.getCurrency())(saved) : saved + unit),
    suggest: (answer, format) => suggestAmount(field, answer, format),
  };
  return field;
}

export const signedField = (label: KeyTaking): NumberFieldSpec =>
  numberField(label, { use: 'signed' });

export const NUMBER_FIELD = signedField('field.number');

/** A price or a wage, which may hold parts of a cent. */
export const priceField = (label: KeyTaking, options?: NumberOptions): NumberFieldSpec =>
  numberField(label, { use: 'price', ...options });

/** Money that changes hands comes in whole cents. */
export const cashField = (label: KeyTaking, options?: NumberOptions): NumberFieldSpec =>
  numberField(label, { use: 'cash', places: [CENT_PLACES, 'everyday.wholeCents'], ...options });

export const WHOLE_PEOPLE: NumberOptions = { use: 'count', places: [0, 'everyday.wholePeople'] };

export const peopleField = (label: KeyTaking): NumberFieldSpec =>
  numberField(label, {
    ...WHOLE_PEOPLE,
    zero: 'everyday.noPeople',
    most: [LIMITS.people, 'everyday.tooManyPeople'],
  });

export const percentField = (label: KeyTaking, options?: NumberOptions): NumberFieldSpec =>
  numberField(label, {
    use: 'percent',
    most: [LIMITS.percentRate, 'percent.rateTooHigh'],
    ...options,
  });

export const RATE_FIELDS = {
  percentPresets: percentField('field.percent', { sharedId: 'percent' }),
  taxPresets: numberField('field.taxRate', {
    use: 'tax',
    sharedId: 'taxRate',
    most: [LIMITS.taxRate, 'percent.taxTooHigh'],
  }),
};

/** A whole number that is already typed stays, and makes a mixed number. */
export function withFraction(input: string, fraction: string): string {
  const whole = /^\s*(\d+)(\s|$)/.exec(input)?.[1];
  return whole ? `${whole}|${fraction}` : fraction;
}

/** Beside 3.99, a price of 4.5 looks like the smaller one. */
export const withBothCents = (input: string): string =>
  input.replace(/^[\d×]*[.,]\d(?=×|$)/, (price) => `${price}0`);
