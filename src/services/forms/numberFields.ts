/** Fields that hold one number, which is never negative. */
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
  parseNumeral,
  parseRational,
  parseTypedNumber,
  placesOf,
  type Rational,
  rational,
  refuse,
  refused,
  times,
} from '@/services/numbers';
import type { AnswerValue } from '@/types/outcome';
import { type KeyTaking, phrase } from '@/types/phrase';

import type { FieldResult, FieldSpec, InputFormat, Suggestion } from './fieldSpec';

export interface Amount {
  readonly value: Rational;
  /** As it was typed, in plain form: 2.50 and 2/4 stay as they are. */
  readonly text: string;
}

export type NumberUse = 'number' | 'cash' | 'count' | 'measure' | 'percent' | 'tax';

interface NumberOptions {
  readonly sharedId?: string;
  readonly use?: NumberUse;
  /** Each limit comes with the message for a number that is past it. */
  readonly zero?: KeyTaking;
  readonly most?: readonly [limit: number, message: KeyTaking<'most'>];
  readonly places?: readonly [limit: number, message: KeyTaking];
}

export interface NumberFieldSpec extends FieldSpec<string, string, Amount> {
  readonly kind: 'number';
  readonly use: NumberUse;
  readonly unit: '' | '%';
  suggest(answer: AnswerValue, format: InputFormat): Suggestion<string> | null;
}

function checkAmount(text: string, { zero, most, places }: NumberOptions): Amount {
  if (text === '') refuse('number.empty');
  if (text.length > LIMITS.sumLength)
    refuse(phrase('number.tooLong', { most: LIMITS.typedDigits }));
  if (!isPlainNumber(text) || parseNumeral(text).percent) refuse('number.unreadable');
  const value = parseRational(text);
  if (value.numerator < 0n) refuse('number.negative');
  if (zero && value.numerator === 0n) refuse(zero);
  if (most && compare(value, rational(BigInt(most[0]))) > 0)
    refuse(phrase(most[1], { most: most[0] }));
  if (places && placesOf(value) > places[0]) refuse(places[1]);
  return { value, text };
}

function parseAmount(
  input: string,
  use: NumberUse,
  format: InputFormat
): FieldResult<string, string> {
  const offer = (shown: string): Suggestion<string> => ({
    shown,
    input: format.toInputText(shown),
  });
  const parsed = parseTypedNumber(input, format.decimalSeparator);
  if (!parsed.ok) return { ...parsed, mends: parsed.mends.map(offer) };
  if (use !== 'percent' || input.includes('%') || fractionParts(parsed.value)?.whole !== '')
    return parsed;
  // "1/3" is more often a third off than a third of one percent.
  const rates = [fractionText(times(parseRational(parsed.value), HUNDRED)), parsed.value];
  const mends = rates.map((rate) => offer(`${rate}%`));
  return refused('percent.fractionOfWhat', mends);
}

export function numberField(label: KeyTaking, options: NumberOptions = {}): NumberFieldSpec {
  const { use = 'number', sharedId } = options;
  const unit = use === 'percent' || use === 'tax' ? '%' : '';
  return {
    kind: 'number',
    label,
    sharedId,
    use,
    unit,
    blank: '',
    schema: z.string(),
    parse: (input, format) => parseAmount(input, use, format),
    toInput: (saved, format) => format.toInputText(saved),
    check: (saved) => checkAmount(saved, options),
    suggest(answer, format) {
      if ('minutes' in answer || (answer.kind === 'percent') !== (unit === '%')) return null;
      const shown = asDecimal(answer.number, use === 'cash' ? CENT_PLACES : null);
      const { negative, figures } = parseNumeral(shown);
      if (negative || (use === 'count' && placesOf(parseRational(shown)) > 0)) return null;
      return { shown, input: format.toInputText(figures) };
    },
  };
}

/** Money that changes hands comes in whole cents. */
export const cashField = (label: KeyTaking): NumberFieldSpec =>
  numberField(label, { use: 'cash', places: [CENT_PLACES, 'everyday.wholeCents'] });

export const peopleField = (label: KeyTaking): NumberFieldSpec =>
  numberField(label, {
    use: 'count',
    zero: 'everyday.noPeople',
    most: [LIMITS.people, 'everyday.tooManyPeople'],
    places: [0, 'everyday.wholePeople'],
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
