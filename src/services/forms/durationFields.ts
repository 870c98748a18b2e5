/** Fields for durations, which are worked with as minutes. */
import * as z from 'zod/mini';

import { LIMITS, refuse, refused } from '@/services/numbers';
import {
  decimalHours,
  DURATION_TOO_LONG,
  type DurationInput,
  hoursAndMinutes,
  isBlankDuration,
  isDecimalHours,
  LONGEST_MINUTES,
  parseDuration,
  totalMinutes,
} from '@/services/time';
import { type KeyTaking, phrase } from '@/types/phrase';

import type { FieldResult, FieldSpec, InputFormat, Suggestion } from './fieldSpec';

type Rows = readonly DurationInput[];

export type DurationFieldSpec<Saved = unknown, Value = Saved> = FieldSpec<Rows, Saved, Value> & {
  readonly kind: 'duration';
  readonly mostRows: number;
  /** For the button that adds a row. Rows beyond the blank ones can be removed again. */
  readonly addLabel?: KeyTaking;
  /** A payslip's 7.33 hours is kept exactly, though it is no whole number of minutes. */
  readonly takesDecimals?: boolean;
};

export const BLANK_DURATION: DurationInput = { hours: '', minutes: '' };

function toDurationInput(duration: number, format: InputFormat): DurationInput {
  if (!Number.isInteger(duration)) {
    const decimal = format.toInputText(decimalHours(duration));
    return { hours: decimal, minutes: '', knownDecimal: decimal };
  }
  const [hours, minutes] = hoursAndMinutes(duration).map(String);
  return { hours, minutes };
}

export const withRow = (rows: Rows, row: number, input: DurationInput): Rows =>
  rows.map((old, at) => (at === row ? input : old));

export const suggestDuration = (
  rows: Rows,
  row: number,
  minutes: number,
  format: InputFormat
): Suggestion<Rows> => ({
  shown: { minutes },
  input: withRow(rows, row, toDurationInput(minutes, format)),
});

const textsOf = (rows: Rows): string[] => rows.map(({ hours, minutes }) => hours + minutes);

/** Blank rows are left out. */
function parseRows(
  rows: Rows,
  format: InputFormat,
  takesDecimals?: boolean
): FieldResult<number[], Rows> {
  const value: number[] = [];
  for (const [row, input] of rows.entries()) {
    if (isBlankDuration(input)) continue;
    const parsed = parseDuration(input, format.decimalSeparator, takesDecimals);
    if (!parsed.ok) {
      const mends = parsed.mends.map((mend) => suggestDuration(rows, row, mend, format));
      return { ...parsed, row, mends };
    }
    value.push(parsed.value);
  }
  return { ok: true, value };
}

function checkDuration(minutes: number, takesDecimals?: boolean): number {
  if (minutes < 0) refuse('number.negative');
  if (minutes > LONGEST_MINUTES) refuse(DURATION_TOO_LONG);
  const usable = Number.isInteger(minutes) || (takesDecimals && isDecimalHours(minutes));
  return usable ? minutes : refuse('time.partMinutes');
}

export const durationField = (
  label: KeyTaking,
  options: Pick<DurationFieldSpec, 'sharedId' | 'takesDecimals'> = {}
): DurationFieldSpec<number> => ({
  kind: 'duration',
  label,
  ...options,
  mostRows: 1,
  blank: [BLANK_DURATION],
  schema: z.number(),
  textsOf,
  parse(rows, format) {
    if (rows.every(isBlankDuration)) return refused('time.noLength');
    const parsed = parseRows(rows, format, options.takesDecimals);
    return parsed.ok ? { ok: true, value: parsed.value[0] } : parsed;
  },
  toInput: (minutes, format) => [toDurationInput(minutes, format)],
  check: (minutes) => checkDuration(minutes, options.takesDecimals),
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
  toInput: (minutes, format) => (minutes ? [toDurationInput(minutes, format)] : []),
  check: (minutes = 0) => checkDuration(minutes),
});

export const durationListField = (label: KeyTaking): DurationFieldSpec<readonly number[]> => ({
  kind: 'duration',
  label,
  mostRows: LIMITS.durationRows,
  addLabel: 'time.addRow',
  blank: [BLANK_DURATION, BLANK_DURATION],
  schema: z.array(z.number()),
  textsOf,
  parse: (rows, format) => parseRows(rows, format),
  toInput: (durations, format) => durations.map((minutes) => toDurationInput(minutes, format)),
  check(durations) {
    if (durations.length === 0) refuse('time.noLength');
    if (durations.length > LIMITS.durationRows)
      refuse(phrase('time.tooManyRows', { most: LIMITS.durationRows }));
    checkDuration(totalMinutes(durations.map((minutes) => checkDuration(minutes))));
    return durations;
  },
});
