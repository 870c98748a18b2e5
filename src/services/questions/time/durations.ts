/** "How long is it?" and "How long altogether?": questions whose answer is a duration. */
import { durationField, listField, optionalField, SPAN_FIELDS } from '@/services/forms';
import { exactText, type Rational, rational, StepRecorder } from '@/services/numbers';
import {
  DAY,
  DURATION_TOO_LONG,
  END_OF_NIGHT,
  givenTimeText,
  HALF_DAY,
  HOUR,
  LONGEST_MINUTES,
  minutesBetween,
  nextOnDial,
  timeText,
  totalMinutes,
} from '@/services/time';
import { type KeyTaking, phrase, type Phrase, type PhraseValue } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { defineQuestion, type Solution } from '../defineQuestion';
import {
  atGivenTime,
  atTime,
  clockOf,
  recordJumps,
  spanPictures,
  timeJumpsOf,
  timelineOf,
} from './timeJumps';

const lasting = (minutes: number): PhraseValue => ({ minutes });
const inMinutes = (number: number): PhraseValue => phrase('time.short.minutes', { number });
const added = (list: PhraseValue[]): PhraseValue => ({ list, joiner: '+' });

/** Adds durations up, as a step if there is more than one. */
function recordTotal(
  recorder: StepRecorder,
  rule: KeyTaking,
  all: readonly number[],
  shown: typeof lasting = lasting
): number {
  const durations = all.filter((duration) => duration > 0);
  const total = totalMinutes(durations);
  const line = phrase('time.makes', { parts: added(durations.map(shown)), result: shown(total) });
  const time = { kind: 'total', parts: durations, inMinutes: shown === inMinutes } as const;
  if (durations.length > 1)
    recorder.record(rule, durations.join('+'), String(total), { line, time });
  return total;
}

export function recordDurationSum(recorder: StepRecorder, durations: readonly number[]): number {
  const minuteParts = durations.map((duration) => duration % HOUR);
  const hourParts = durations.map((duration, row) => duration - minuteParts[row]);
  const hours = recordTotal(recorder, 'time.addDurations.hours', hourParts);
  // Minutes are added as minutes first, so that swapping 60 of them for an hour is its own step.
  const minutes = recordTotal(recorder, 'time.addDurations.minutes', minuteParts, inMinutes);
  if (minutes >= HOUR) {
    const line = phrase('time.makes', { parts: inMinutes(minutes), result: { minutes } });
    recorder.record('time.addDurations.exchange', String(minutes), String(minutes), {
      line,
      time: { kind: 'exchange', minutes },
    });
  }
  return recordTotal(recorder, 'time.addDurations.together', [hours, minutes]);
}

/** The steps from a start to its end, and then taking off the break. */
export function recordSpan(start: number, span: number, rest: number): StepRecorder {
  const jumps = timeJumpsOf(start, span, 1);
  const recorder = recordJumps('difference', jumps, ({ from, to, minutes }) =>
    phrase('time.difference.line', { from: atTime(from), to: atTime(to), result: { minutes } })
  );
  const sizes = jumps.map((jump) => jump.minutes);
  recordTotal(recorder, 'rule.addJumps', sizes);
  if (rest > 0) {
    const values = { span: lasting(span), rest: lasting(rest), result: lasting(span - rest) };
    recorder.record('time.difference.takeBreak', `${span}-${rest}`, String(span - rest), {
      line: phrase('time.difference.breakLine', values),
      time: { kind: 'break', span, rest },
    });
  }
  return recorder;
}

function durationAnswer(
  minutes: number,
  recorder: StepRecorder,
  asked: PhraseValue,
  pictures: Picture[]
): Solution {
  const hours = exactText(rational(BigInt(minutes), BigInt(HOUR)));
  return {
    result: String(minutes),
    steps: recorder.steps,
    summary: {
      asked,
      found: lasting(minutes),
      headlines: [lasting(minutes)],
      pictures,
      value: { kind: 'duration', minutes, number: hours },
    },
  };
}

interface Choice {
  readonly label: Phrase;
  readonly changes: { start?: string; end?: string; nextDay?: boolean };
}

/** What else an end before its start may mean, if it did not go past midnight. */
export function otherReadings(start: number, end: number): Choice[] {
  const choices: Choice[] = [];
  const offer = (time: PhraseValue, changes: Choice['changes']): number =>
    choices.push({ label: phrase('time.didYouMean', { time }), changes });
  if (end === 0)
    choices.push({ label: phrase('time.endsAtMidnight'), changes: { end: givenTimeText(DAY) } });

  // 9:00 to 5:00 may end in the afternoon, and 23:00 to 12:30 just after midnight.
  const later = end + HALF_DAY;
  if (later > start && later < DAY + HOUR)
    offer(atTime(later), { end: timeText(later), nextDay: later >= DAY });

  // A bare 5:00 is taken for the afternoon, but may start an early shift.
  const early = start - HALF_DAY;
  if (early >= HOUR && early <= END_OF_NIGHT) {
    const until = nextOnDial(early, end);
    const span = phrase('time.difference.asked', { from: atTime(early), to: atTime(until) });
    offer(span, { start: timeText(early), end: timeText(until) });
  }
  const swapped = { start: timeText(end), end: timeText(start) };
  return [...choices, { label: phrase('time.swap'), changes: swapped }];
}

export const BREAK_FIELD = optionalField(
  durationField('field.break', { usuallyMinutes: true }),
  'time.addBreak'
);

export const MINUTES_SO_FAR = {
  amountOf: (minutes: number): Rational => rational(BigInt(minutes)),
  shown: ({ numerator }: Rational): PhraseValue => lasting(Number(numerator)),
};

export const difference = defineQuestion({
  mode: 'difference',
  topic: 'time',
  group: 'time',
  fields: { ...SPAN_FIELDS, breakMin: BREAK_FIELD },
  solve({ start, end, nextDay, breakMin: rest = 0 }) {
    const span = minutesBetween(start, end, nextDay);
    if (span < 0) {
      const yes = { label: phrase('common.yes'), changes: { nextDay: true } };
      return {
        refusal: phrase('time.midnight'),
        detail: phrase('time.endIsEarlier', { start: atTime(start), end: atTime(end) }),
        choices: [yes, ...otherReadings(start, end)],
      };
    }
    if (rest > span)
      return { refusal: phrase('time.breakTooLong', { span: lasting(span) }), field: 'breakMin' };

    const recorder = recordSpan(start, span, rest);
    const times = { from: atGivenTime(start), to: atGivenTime(end) };
    const addsDay = span > minutesBetween(start, end, false);
    let asked = phrase(addsDay ? 'time.difference.askedNextDay' : 'time.difference.asked', times);
    if (rest > 0) asked = phrase('time.difference.askedWithBreak', { asked, rest: lasting(rest) });
    return durationAnswer(span - rest, recorder, asked, spanPictures(start, span, rest));
  },
});

export const addDurations = defineQuestion({
  mode: 'addDurations',
  topic: 'time',
  group: 'time',
  fields: {
    durationsMin: listField('field.length', durationField('field.length'), {
      addLabel: 'time.addRow',
      opensWith: 2,
      runningTotal: MINUTES_SO_FAR,
    }),
  },
  solve({ durationsMin: durations }) {
    if (totalMinutes(durations) > LONGEST_MINUTES)
      return { refusal: DURATION_TOO_LONG, field: 'durationsMin' };
    const recorder = new StepRecorder();
    const total = recordDurationSum(recorder, durations);

    const running = durations.map((_, row) => totalMinutes(durations.slice(0, row + 1)));
    const pictures = [...timelineOf([...new Set([0, ...running])], lasting), clockOf(0, total)];
    return durationAnswer(total, recorder, added(durations.map(lasting)), pictures);
  },
});
