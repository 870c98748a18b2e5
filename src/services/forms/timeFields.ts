/** Fields for times of day and durations. Both are worked with as minutes. */
import * as z from 'zod/mini';

import { LIMITS, refuse, refused } from '@/services/numbers';
import {
  DURATION_TOO_LONG,
  type DurationInput,
  hoursAndMinutes,
  isBlankDuration,
  LONGEST_MINUTES,
  minutesOf,
  parseDuration,
  parseTypedTime,
  totalMinutes,
} from '@/services/time';
import { type KeyTaking, phrase } from '@/types/phrase';

import type { FieldResult, FieldSpec, InputFormat, Suggestion } from './fieldSpec';

export type TimeFieldSpec = FieldSpec<string, string, number> & { readonly kind: 'time' };

export const timeField = (label: KeyTaking): TimeFieldSpec => ({
  kind: 'time',
  label,
  blank: '',
  schema: z.string(),
  parse: parseTypedTime,
  toInput: (time, format) => format.toInputText({ time }),
  check(time) {
    const parsed = parseTypedTime(time);
    return parsed.ok ? minutesOf(parsed.value) : refuse(parsed.refusal);
  },
});

export type SwitchFieldSpec = FieldSpec<boolean, boolean, boolean> & { readonly kind: 'switch' };

export const switchField = (label: KeyTaking): SwitchFieldSpec => ({
  kind: 'switch',
  label,
  blank: false,
  schema: z.boolean(),
  parse: (value) => ({ ok: true, value }),
  toInput: (on) => on,
  check: (on) => on,
});

type Rows = readonly DurationInput[];

export type DurationFieldSpec<Saved = unknown, Value = Saved> = FieldSpec<Rows, Saved, Value> & {
  readonly kind: 'duration';
  readonly mostRows: number;
  /** For the button that adds a row. Rows beyond the blank ones can be removed again. */
  readonly addLabel?: KeyTaking;
};

export const BLANK_DURATION: DurationInput = { hours: '', minutes: '' };

function toDurationInput(duration: number): DurationInput {
  const [hours, minutes] = hoursAndMinutes(duration).map(String);
  return { hours, minutes };
}

export const withRow = (rows: Rows, row: number, input: DurationInput): Rows =>
  rows.map((old, at) => (at === row ? input : old));

export const suggestDuration = (rows: Rows, row: number, minutes: number): Suggestion<Rows> => ({
  shown: { minutes },
  input: withRow(rows, row, toDurationInput(minutes)),
});

/** Blank rows are left out. */
function parseRows(rows: Rows, format: InputFormat): FieldResult<number[], Rows> {
  const value: number[] = [];
  for (const [row, input] of rows.entries()) {
    if (isBlankDuration(input)) continue;
    const parsed = parseDuration(input, format.decimalSeparator);
    if (!parsed.ok) {
      const mends = parsed.mends.map((mend) => suggestDuration(rows, row, mend));
      return { ...parsed, row, mends };
    }
    value.push(parsed.value);
  }
  return { ok: true, value };
}

function checkDuration(minutes: number): number {
  if (minutes < 0) refuse('number.negative');
  if (minutes > LONGEST_MINUTES) refuse(DURATION_TOO_LONG);
  return Number.isInteger(minutes) ? minutes : refuse('time.partMinutes');
}

export const durationField = (label: KeyTaking, sharedId?: string): DurationFieldSpec<number> => ({
  kind: 'duration',
  label,
  sharedId,
  mostRows: 1,
  blank: [BLANK_DURATION],
  schema: z.number(),
  parse(rows, format) {
    if (rows.every(isBlankDuration)) return refused('time.noLength');
    const parsed = parseRows(rows, format);
    return parsed.ok ? { ok: true, value: parsed.value[0] } : parsed;
  },
  toInput: (minutes) => [toDurationInput(minutes)],
  check: checkDuration,
});

export const breakField = (label: KeyTaking): DurationFieldSpec<number | undefined, number> => ({
  ...durationField(label),
  addLabel: 'time.addBreak',
  blank: [],
  schema: z.optional(z.number()),
  parse: (rows, format) =>
    rows.every(isBlankDuration)
      ? { ok: true, value: undefined }
      : durationField(label).parse(rows, format),
  toInput: (minutes) => (minutes ? [toDurationInput(minutes)] : []),
  check: (minutes = 0) => checkDuration(minutes),
});

export const durationListField = (label: KeyTaking): DurationFieldSpec<readonly number[]> => ({
  kind: 'duration',
  label,
  mostRows: LIMITS.durationRows,
  addLabel: 'time.addRow',
  blank: [BLANK_DURATION, BLANK_DURATION],
  schema: z.array(z.number()),
  parse: parseRows,
  toInput: (durations) => durations.map(toDurationInput),
  check(durations) {
    if (durations.length === 0) refuse('time.noLength');
    if (durations.length > LIMITS.durationRows)
      refuse(phrase('time.tooManyRows', { most: LIMITS.durationRows }));
    checkDuration(totalMinutes(durations.map(checkDuration)));
    return durations;
  },
});
