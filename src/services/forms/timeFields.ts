/** Fields for times of day, which are worked with as minutes after midnight. */
import * as z from 'zod/mini';

import { refuse, refused } from '@/services/numbers';
import {
  certainTime,
  type Clues,
  DAY,
  givenTimeText,
  type Half,
  likelyTime,
  minutesBetween,
  minutesOf,
  parseTypedTime,
} from '@/services/time';
import { type KeyTaking, phrase } from '@/types/phrase';

import type { FieldResult, FormInputs, InnerField, InputFormat } from './fieldSpec';

export interface TimeInput {
  readonly text: string;
  /** It holds for whatever is typed next, unless that names its own half. */
  readonly tappedHalf?: Half;
  /** The app wrote the text, so its half is not in doubt. */
  readonly picked?: boolean;
}

export interface TimeFieldSpec extends InnerField<TimeInput, string, number> {
  readonly kind: 'time';
  /** It may be copied from a clock face, which does not show the half of the day. */
  readonly copiesClock?: boolean;
}

const BLANK_TIME: TimeInput = { text: '' };

/** `start` is given for a time that ends a span. */
function cluesFor({ tappedHalf }: TimeInput, format: InputFormat, start?: TimeInput): Clues {
  const after = start && parseTime(start, format);
  // Someone who starts at "10 pm" is telling 12-hour time, whatever their clock shows.
  const typedStart = start && parseTypedTime(start.text);
  const startHasHalf = typedStart?.ok && typedStart.value.notation === 'withHalf';
  return {
    uses24Hours: format.uses24Hours && !startHasHalf,
    tappedHalf: format.uses24Hours ? undefined : tappedHalf,
    after: after?.ok ? minutesOf(after.value) : undefined,
  };
}

function parseTime(
  input: TimeInput,
  format: InputFormat,
  start?: TimeInput
): FieldResult<string, never> {
  const typed = parseTypedTime(input.text);
  if (!typed.ok) return typed;
  const minutes = input.picked
    ? typed.value.minutes
    : likelyTime(typed.value, cluesFor(input, format, start));
  return { ok: true, value: givenTimeText(minutes) };
}

export const timeField = (label: KeyTaking): TimeFieldSpec => ({
  kind: 'time',
  label,
  blank: BLANK_TIME,
  schema: z.string(),
  inputSchema: z.object({
    text: z.string(),
    tappedHalf: z.optional(z.enum(['am', 'pm'])),
    picked: z.optional(z.boolean()),
  }),
  textsOf: ({ text }) => [text],
  parse: (input, format) => parseTime(input, format),
  toInput: (time, format) => ({ text: format.toInputText({ time }), picked: true }),
  check(time) {
    const parsed = parseTypedTime(time);
    return parsed.ok ? parsed.value.minutes : refuse(parsed.refusal);
  },
});

type Span = Readonly<Record<'from' | 'to', string>>;

export interface SwitchInput {
  readonly on: boolean;
  /** The times that it has been used with. For any others it is off. */
  readonly usedWith?: Span;
}

export interface SwitchFieldSpec extends InnerField<SwitchInput, boolean, boolean> {
  readonly kind: 'switch';
  isOn(input: SwitchInput, format: InputFormat, form?: FormInputs): boolean;
}

const timeIn = (form: FormInputs | undefined, name: 'start' | 'end'): TimeInput =>
  (form?.[name] as TimeInput | undefined) ?? BLANK_TIME;

function spanIn(form: FormInputs | undefined, format: InputFormat): Span | undefined {
  const from = parseTime(timeIn(form, 'start'), format);
  const to = parseTime(timeIn(form, 'end'), format, timeIn(form, 'start'));
  return from.ok && to.ok ? { from: from.value, to: to.value } : undefined;
}

/** Nothing that the user did says which half of the day it is in. */
export function isGuessed(name: 'start' | 'end', form: FormInputs, format: InputFormat): boolean {
  const input = timeIn(form, name);
  const typed = parseTypedTime(input.text);
  const clues = cluesFor(input, format, name === 'end' ? timeIn(form, 'start') : undefined);
  return typed.ok && !input.picked && certainTime(typed.value, clues) === undefined;
}

const isOnFor = ({ on, usedWith }: SwitchInput, span?: Span): boolean =>
  on && (!usedWith || (usedWith.from === span?.from && usedWith.to === span.to));

function parseNextDay(input: SwitchInput, span?: Span): FieldResult<boolean, SwitchInput> {
  const on = isOnFor(input, span);
  if (
    !span ||
    input.usedWith ||
    minutesBetween(minutesOf(span.from), minutesOf(span.to), on) <= DAY
  )
    return { ok: true, value: on };
  return refused('time.overADay', [
    { shown: phrase('time.difference.askedSameDay', span), input: { on: false } },
    { shown: phrase('time.difference.askedNextDay', span), input: { on, usedWith: span } },
  ]);
}

const END_FIELD: TimeFieldSpec = {
  ...timeField('field.to'),
  dependsOn: ['start'],
  parse: (input, format, form) => parseTime(input, format, timeIn(form, 'start')),
};

const NEXT_DAY_FIELD: SwitchFieldSpec = {
  kind: 'switch',
  label: 'field.nextDay',
  dependsOn: ['start', 'end'],
  blank: { on: false },
  schema: z.boolean(),
  inputSchema: z.object({
    on: z.boolean(),
    usedWith: z.optional(z.object({ from: z.string(), to: z.string() })),
  }),
  textsOf: () => [],
  isOn: (input, format, form) => isOnFor(input, spanIn(form, format)),
  parse: (input, format, form) => parseNextDay(input, spanIn(form, format)),
  afterSubmit(input, format, form) {
    const span = spanIn(form, format);
    const parsed = parseNextDay(input, span);
    return span && parsed.ok ? { on: parsed.value, usedWith: span } : input;
  },
  toInput: (on) => ({ on }),
  check: (on) => on,
};

/** From one time to another. Each of these fields is read in the light of those before it. */
export const SPAN_FIELDS = {
  start: timeField('field.from'),
  end: END_FIELD,
  nextDay: NEXT_DAY_FIELD,
};
