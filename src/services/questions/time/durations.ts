/** "How long is it?" and "How long altogether?": questions whose answer is a duration. */
import { breakField, durationListField, switchField, timeField } from '@/services/forms';
import { asDecimal, exactText, rational, StepRecorder } from '@/services/numbers';
import { DAY, HALF_DAY, HOUR, hoursAndMinutes, timeText, totalMinutes } from '@/services/time';
import { type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';
import type { Picture } from '@/types/pictures';

import { defineQuestion, type Solution } from '../defineQuestion';
import { atTime, clockOf, jumpPictures, recordJump, timeJumpsOf, timelineOf } from './timeJumps';

const lasting = (minutes: number): PhraseValue => ({ minutes });
const added = (durations: readonly number[]): PhraseValue => ({
  list: durations.map(lasting),
  joiner: '+',
});

function recordTotal(recorder: StepRecorder, rule: KeyTaking, all: readonly number[]): void {
  const durations = all.filter((duration) => duration > 0);
  if (durations.length < 2) return;
  const total = totalMinutes(durations);
  recorder.record(rule, durations.join('+'), String(total), {
    line: phrase('time.makes', { parts: added(durations), result: lasting(total) }),
  });
}

function durationAnswer(
  minutes: number,
  recorder: StepRecorder,
  asked: PhraseValue,
  pictures: Picture[]
): Solution {
  const hours = exactText(rational(BigInt(minutes), BigInt(HOUR)));
  const values = { hours: asDecimal(hours) };
  return {
    result: String(minutes),
    steps: recorder.steps,
    summary: {
      asked,
      found: lasting(minutes),
      headlines: [lasting(minutes)],
      notes: [phrase('time.decimalHours', { ...values, count: values.hours === '1' ? 1 : 2 })],
      pictures,
      value: { kind: 'duration', minutes, number: hours },
    },
  };
}

export const difference = defineQuestion({
  mode: 'difference',
  topic: 'time',
  fields: {
    start: timeField('field.from'),
    end: timeField('field.to'),
    nextDay: switchField('field.nextDay'),
    breakMin: breakField('field.break'),
  },
  solve({ start, end, nextDay, breakMin: rest }) {
    const span = end - start + (nextDay ? DAY : 0);
    if (span < 0) {
      // 9:00 to 5:00 may end in the afternoon, and 23:00 to 12:30 just after midnight.
      const later = end + HALF_DAY;
      const otherHalf = {
        label: phrase('time.didYouMean', { time: atTime(later) }),
        changes: { end: timeText(later), nextDay: later >= DAY },
      };
      return {
        refusal: phrase('time.midnight'),
        detail: phrase('time.endIsEarlier', { start: atTime(start), end: atTime(end) }),
        choices: [
          { label: phrase('common.yes'), changes: { nextDay: true } },
          ...(later > start && later < DAY + HOUR ? [otherHalf] : []),
          { label: phrase('time.swap'), changes: { start: timeText(end), end: timeText(start) } },
        ],
      };
    }
    if (rest > span)
      return { refusal: phrase('time.breakTooLong', { span: lasting(span) }), field: 'breakMin' };

    const recorder = new StepRecorder();
    const jumps = timeJumpsOf(start, span, 1);
    for (const jump of jumps) {
      recordJump(
        recorder,
        `time.difference.${jump.name}`,
        jump,
        phrase('time.difference.line', {
          from: atTime(jump.from),
          to: atTime(jump.to),
          result: lasting(jump.minutes),
        })
      );
    }
    recordTotal(
      recorder,
      'rule.addJumps',
      jumps.map((jump) => jump.minutes)
    );

    const times = { from: atTime(start), to: atTime(end) };
    let asked: PhraseValue = phrase(
      nextDay ? 'time.difference.askedNextDay' : 'time.difference.asked',
      times
    );
    if (rest > 0) {
      const values = { span: lasting(span), rest: lasting(rest), result: lasting(span - rest) };
      recorder.record('time.difference.takeBreak', `${span}-${rest}`, String(span - rest), {
        line: phrase('time.difference.breakLine', values),
      });
      asked = phrase('time.difference.askedWithBreak', { asked, rest: lasting(rest) });
    }
    return durationAnswer(span - rest, recorder, asked, jumpPictures(start, jumps));
  },
});

/** Minutes are added as minutes first, so that swapping 60 of them for an hour is its own step. */
function recordMinutes(recorder: StepRecorder, all: readonly number[]): void {
  const bare = (minutes: number): PhraseValue =>
    phrase('time.short.minutes', { number: String(minutes) });
  const durations = all.filter((duration) => duration > 0);
  const total = totalMinutes(durations);
  if (durations.length > 1) {
    const parts: PhraseValue = { list: durations.map(bare), joiner: '+' };
    recorder.record('time.addDurations.minutes', durations.join('+'), String(total), {
      line: phrase('time.makes', { parts, result: bare(total) }),
    });
  }
  if (total >= HOUR) {
    recorder.record('time.addDurations.exchange', String(total), String(total), {
      line: phrase('time.makes', { parts: bare(total), result: lasting(total) }),
    });
  }
}

export const addDurations = defineQuestion({
  mode: 'addDurations',
  topic: 'time',
  fields: { durationsMin: durationListField('field.length') },
  solve({ durationsMin: durations }) {
    const total = totalMinutes(durations);
    const recorder = new StepRecorder();
    const minutes = durations.map((duration) => hoursAndMinutes(duration)[1]);
    const hours = durations.map((duration, row) => duration - minutes[row]);
    recordTotal(recorder, 'time.addDurations.hours', hours);
    recordMinutes(recorder, minutes);
    recordTotal(recorder, 'time.addDurations.together', [
      totalMinutes(hours),
      totalMinutes(minutes),
    ]);

    const running = new Set([
      0,
      ...durations.map((_, row) => totalMinutes(durations.slice(0, row + 1))),
    ]);
    const pictures = [clockOf(0, total), ...timelineOf([...running], lasting)];
    return durationAnswer(total, recorder, added(durations), pictures);
  },
});
