/** Fields for a date, and for how far to count on or back from one. */
import * as z from 'zod/mini';

import { FIRST_YEAR, isInYears, isRealDate, LAST_YEAR } from '@/services/dates';
import { parseNumber, refuse, refused } from '@/services/numbers';
import { type KeyTaking, phrase, type Phrase } from '@/types/phrase';

import { type FieldResult, type FieldSpec, type InputFormat, parseField } from './fieldSpec';
import { numberField, type NumberFieldSpec } from './numberFields';

/** As a date field's input, it stands for whichever day it is when the form is sent. */
export const TODAY = 'today';

export type DateFieldSpec = FieldSpec<string, string, string> & { readonly kind: 'date' };

export const outsideYears = (key: KeyTaking<'first' | 'last'>): Phrase =>
  phrase(key, { first: { text: String(FIRST_YEAR) }, last: { text: String(LAST_YEAR) } });

export const dateField = (label: KeyTaking, blank: '' | typeof TODAY = ''): DateFieldSpec => ({
  kind: 'date',
  label,
  blank,
  schema: z.string(),
  textsOf: () => [],
  parse(input, { today }) {
    const value = input === TODAY ? today : input;
    return isRealDate(value) ? { ok: true, value } : refused('date.empty');
  },
  toInput: (date) => date,
  check(date) {
    if (!isRealDate(date)) refuse('date.impossible');
    return isInYears(date) ? date : refuse(outsideYears('date.outsideYears'));
  },
});

export interface OnOrBackInput {
  readonly text: string;
  readonly direction: 'on' | 'back';
}

/** Its value is negative when counting back, but nobody has to type a minus. */
export interface OnOrBackFieldSpec extends FieldSpec<OnOrBackInput, number, number> {
  readonly kind: 'onOrBack';
  readonly box: NumberFieldSpec;
}

function parseCount(
  box: NumberFieldSpec,
  { text, direction }: OnOrBackInput,
  format: InputFormat
): FieldResult<number, OnOrBackInput> {
  const typed = box.parse(text, format);
  const number = typed.ok && parseNumber(typed.value);
  if (number && number.negative) {
    const input = { text: format.toInputText(number.figures), direction: 'back' } as const;
    return refused('date.noMinus', [
      { shown: phrase('date.backBy', { number: number.figures }), input },
    ]);
  }
  const parsed = parseField(box, text, format);
  if (!parsed.ok) {
    const mends = parsed.mends.map(({ shown, input }) => ({
      shown,
      input: { text: input, direction },
    }));
    return { ...parsed, mends };
  }
  const { numerator } = parseNumber(parsed.value).value;
  return { ok: true, value: Number(direction === 'back' ? -numerator : numerator) };
}

export function onOrBackField(label: KeyTaking): OnOrBackFieldSpec {
  const box = numberField(label, { use: 'count', places: [0, 'date.wholeNumber'] });
  return {
    kind: 'onOrBack',
    label,
    box,
    blank: { text: '', direction: 'on' },
    schema: z.number(),
    textsOf: ({ text }) => [text],
    parse: (input, format) => parseCount(box, input, format),
    toInput: (count) => ({ text: String(Math.abs(count)), direction: count < 0 ? 'back' : 'on' }),
    check: (count) => (Number.isInteger(count) ? count : refuse('date.wholeNumber')),
  };
}
