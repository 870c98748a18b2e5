/** One shift: its hours, or its start, end and break. */
import * as z from 'zod/mini';

import {
  choiceField,
  durationField,
  errorWithin,
  type FormInputs,
  groupField,
  type GroupFieldSpec,
  type InputFormat,
  isGuessed,
  SPAN_FIELDS,
  type Suggestion,
} from '@/services/forms';
import { refuse, refused } from '@/services/numbers';
import { DAY, HALF_DAY, halfOf, HOUR, minutesBetween, minutesOf, timeText } from '@/services/time';
import { phrase, type Phrase } from '@/types/phrase';

import { BREAK_FIELD, otherReadings } from '../time/durations';

/** Minutes, or times. An end that is not after its start is on the next day. */
type SavedShift = number | readonly [start: string, end: string, breakMin?: number];

export interface Shift {
  /** Those that are paid. */
  readonly minutes: number;
  readonly times?: { readonly start: number; readonly span: number; readonly rest: number };
}

const WAYS = ['hours', 'times'] as const;

const FIELDS = {
  way: {
    ...choiceField('ask.pay.shift', {
      schema: z.enum(WAYS),
      choices: () => WAYS,
      nameOf: (way) => phrase(`ask.pay.way.${way}`),
    }),
    blank: 'hours',
    dependsOn: undefined,
  },
  ...SPAN_FIELDS,
  breakMin: BREAK_FIELD,
  worked: durationField('ask.pay.shift', { takesDecimals: true }),
};

/** "Ends the next day" is seen only once it has been asked about, and the answer was yes. */
const group = groupField('ask.pay.shift', FIELDS, (name, input, format) => {
  if (input.way !== 'times') return name === 'way' || name === 'worked';
  if (name !== 'nextDay') return name !== 'worked';
  return FIELDS.nextDay.isOn(input.nextDay as typeof FIELDS.nextDay.blank, format, input);
});

function spanBetween(start: number, end: number): number {
  const sameDay = minutesBetween(start, end, false);
  return sameDay > 0 ? sameDay : sameDay + DAY;
}

const breakTooLong = (minutes: number): Phrase =>
  phrase('time.breakTooLong', { span: { minutes } });

interface Reading {
  readonly start: string;
  readonly end: string;
  readonly nextDay: boolean;
}

/** What a shift of over twelve hours through the night may mean, the likeliest first. */
function readingsOfLong(start: string, end: string): Reading[] {
  const changes = otherReadings(minutesOf(start), minutesOf(end)).map((other) => other.changes);
  // The last is that the times are the wrong way round, which equal times cannot be.
  const [swapped] = changes.splice(-1);
  changes.splice(1, 0, { nextDay: true });
  if (start !== end) changes.push(swapped);
  return changes.map((changed) => ({ start, end, nextDay: false, ...changed }));
}

/** Under this, a guessed time may as well be twelve hours out: 7 to 7:30 is a nurse's shift. */
const SHORT_SHIFT = 2 * HOUR;

function readingsOfShort(start: number, span: number, guessed: 'start' | 'end'): Reading[] {
  const reading = (from: number, length: number): Reading => ({
    start: timeText(from),
    end: timeText(from + length),
    nextDay: (from % DAY) + length >= DAY,
  });
  const longStart = guessed === 'start' ? start + HALF_DAY : start;
  return [reading(start, span), reading(longStart, span + HALF_DAY)];
}

const offered = (
  readings: readonly Reading[],
  input: FormInputs,
  format: InputFormat
): Suggestion<FormInputs>[] =>
  readings.map(({ start, end, nextDay }) => ({
    shown: phrase('ask.pay.reading', {
      times: phrase(nextDay ? 'time.difference.askedNextDay' : 'time.difference.asked', {
        from: { time: start },
        to: { time: end },
      }),
      length: { minutes: spanBetween(minutesOf(start), minutesOf(end)) },
    }),
    input: {
      ...input,
      // A night shift stays one when its start is corrected.
      start: {
        ...FIELDS.start.toInput(start, format),
        tappedHalf: nextDay ? halfOf(minutesOf(start) % DAY) : undefined,
      },
      end: FIELDS.end.toInput(end, format),
      nextDay: { on: nextDay, usedWith: { from: start, to: end } },
    },
  }));

const BETWEEN_TIMES = /\t|[-–—]| (?:to|until|bis|ki) /i;
const BREAK_IN_MINUTES = /^[1-9][05]$/;

export const SHIFT_FIELD: GroupFieldSpec<SavedShift, Shift> = {
  ...group,
  schema: z.union([z.number(), z.tuple([z.string(), z.string(), z.optional(z.number())])]),
  afterSubmit: undefined,
  mapInner: undefined,
  blankAfter: ({ way }) => ({ ...group.blank, way }),
  cellsOf(line, { way }) {
    if (way !== 'times') return [line.replace(/\t/g, ' ; ')];
    const [from, to = '', ...others] = line.split(BETWEEN_TIMES);
    const rest = others.flatMap((cell) => cell.trim() || []).join(' ; ');
    return BREAK_IN_MINUTES.test(rest) ? [from, to, '', rest] : [from, to, rest];
  },
  parse(input, format) {
    const parsed = group.parse(input, format);
    if (!parsed.ok) return parsed;
    if (input.way !== 'times') return { ok: true, value: parsed.value.at(-1) as number };

    const [, from, to, confirmed, rest] = parsed.value as [string, string, string, true?, number?];
    const [start, end] = [from, to].map(minutesOf);
    const span = spanBetween(start, end);
    // 22:00 to 6:00 is a night's work, but 9:00 to 5:00 is seldom twenty hours.
    if (span > HALF_DAY && span > minutesBetween(start, end, false) && !confirmed)
      return refused('ask.pay.longNight', offered(readingsOfLong(from, to), input, format));
    const guessed =
      span < SHORT_SHIFT &&
      (['end', 'start'] as const).find((name) => isGuessed(name, input, format));
    if (guessed)
      return refused(
        'ask.pay.shortOrLong',
        offered(readingsOfShort(start, span, guessed), input, format)
      );
    if (rest && rest > span) return errorWithin('breakMin', refused(breakTooLong(span)));
    return { ok: true, value: rest ? [from, to, rest] : [from, to] };
  },
  toInput(saved, format) {
    if (typeof saved === 'number')
      return { ...group.blank, worked: FIELDS.worked.toInput(saved, format) };
    const [start, end, rest] = saved;
    return {
      ...group.blank,
      way: 'times',
      start: FIELDS.start.toInput(start, format),
      end: FIELDS.end.toInput(end, format),
      breakMin: BREAK_FIELD.toInput(rest, format),
    };
  },
  check(saved) {
    if (typeof saved === 'number') return { minutes: FIELDS.worked.check(saved) };
    const start = FIELDS.start.check(saved[0]);
    const span = spanBetween(start, FIELDS.end.check(saved[1]));
    const rest = BREAK_FIELD.check(saved[2]) ?? 0;
    if (rest > span) refuse(breakTooLong(span));
    return { minutes: span - rest, times: { start: start % DAY, span, rest } };
  },
};
