/** A field for a duration, which is worked with as minutes. */
import * as z from 'zod/mini';

import { refuse } from '@/services/numbers';
import {
  decimalHours,
  DURATION_TOO_LONG,
  type DurationInput,
  hoursAndMinutes,
  isDecimalHours,
  LONGEST_MINUTES,
  parseDuration,
} from '@/services/time';
import type { KeyTaking } from '@/types/phrase';

import type { InnerField, InputFormat, Suggestion } from './fieldSpec';

export interface DurationFieldSpec extends InnerField<DurationInput, number, number> {
  readonly kind: 'duration';
  /** A payslip's 7.33 hours is kept exactly, though it is no whole number of minutes. */
  readonly takesDecimals?: boolean;
  /** Someone who adds a break and types 30 does not mean hours. */
  readonly usuallyMinutes?: boolean;
}

function toDurationInput(duration: number, format: InputFormat): DurationInput {
  if (!Number.isInteger(duration)) {
    const decimal = format.toInputText(decimalHours(duration));
    return { hours: decimal, minutes: '', knownDecimal: decimal };
  }
  const [hours, minutes] = hoursAndMinutes(duration).map(String);
  return { hours, minutes };
}

export const suggestDuration = (
  minutes: number,
  format: InputFormat
): Suggestion<DurationInput> => ({ shown: { minutes }, input: toDurationInput(minutes, format) });

export const durationField = (
  label: KeyTaking,
  options: Pick<DurationFieldSpec, 'sharedId' | 'takesDecimals' | 'usuallyMinutes'> = {}
): DurationFieldSpec => ({
  kind: 'duration',
  label,
  ...options,
  blank: { hours: '', minutes: '' },
  schema: z.number(),
  inputSchema: z.object({
    hours: z.string(),
    minutes: z.string(),
    knownDecimal: z.optional(z.string()),
  }),
  textsOf: ({ hours, minutes }) => [hours + minutes],
  parse(input, format) {
    const parsed = parseDuration(input, format.decimalSeparator, options.takesDecimals);
    if (parsed.ok) return parsed;
    return { ...parsed, mends: parsed.mends.map((mend) => suggestDuration(mend, format)) };
  },
  toInput: toDurationInput,
  check(minutes) {
    if (minutes < 0) refuse('number.negative');
    if (minutes > LONGEST_MINUTES) refuse(DURATION_TOO_LONG);
    const usable = Number.isInteger(minutes) || (options.takesDecimals && isDecimalHours(minutes));
    return usable ? minutes : refuse('time.partMinutes');
  },
});
