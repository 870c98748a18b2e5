/** "How long is it?" and "How long altogether?": questions whose answer is a length of time. */
import { asDecimal, exactText, LIMITS, rational, refuse, StepRecorder } from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { type KeyTaking, phrase, type PhraseValue } from '@/types/phrase';
import type { Picture } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';

import { DAY, HALF_DAY, HOUR, hoursAndMinutes, timeText } from '@/services/time/clock';
import { recordJump, requireDuration, requireTime } from '@/services/time/fields';
import { atTime, clockOf, jumpPictures, timeJumpsOf, timelineOf } from './timeJumps';

const lasting = (minutes: number): PhraseValue => ({ minutes });
const totalOf = (lengths: readonly number[]): number => lengths.reduce((a, b) => a + b, 0);
const added = (lengths: readonly number[]): PhraseValue => ({
  list: lengths.map(lasting),
  joiner: '+',
});

function recordTotal(recorder: StepRecorder, rule: KeyTaking, all: readonly number[]): void {
  const lengths = all.filter((length) => length > 0);
  if (lengths.length < 2) return;
  const total = totalOf(lengths);
  recorder.record(rule, lengths.join('+'), String(total), {
    line: phrase('time.makes', { parts: added(lengths), result: lasting(total) }),
  });
}

function lengthAnswer(
  minutes: number,
  recorder: StepRecorder,
  asked: PhraseValue,
  pictures: Picture[]
): Explained {
  const reusableValue = exactText(rational(BigInt(minutes), BigInt(HOUR)));
  const values = { hours: asDecimal(reusableValue) };
  return {
    ok: true,
    kind: 'time',
    result: String(minutes),
    steps: recorder.steps,
    summary: {
      asked,
      found: lasting(minutes),
      headlines: [lasting(minutes)],
      notes: [phrase('time.decimalHours', { ...values, count: values.hours === '1' ? 1 : 2 })],
      pictures,
      reusableValue,
    },
  };
}

function askAboutMidnight(
  question: QuestionOfMode<'difference'>,
  start: number,
  end: number
): never {
  // 9:00 to 5:00 may end in the afternoon, and 23:00 to 12:30 just after midnight.
  const otherHalf = end + HALF_DAY;
  const plausible = otherHalf > start && otherHalf < DAY + HOUR;
  return refuse(phrase('time.midnight'), {
    mends: [
      { ...question, nextDay: true },
      ...(plausible ? [{ ...question, end: timeText(otherHalf), nextDay: otherHalf >= DAY }] : []),
      { ...question, start: question.end, end: question.start },
    ],
  });
}

export function explainDifference(question: QuestionOfMode<'difference'>): Explained {
  const start = requireTime('start', question.start);
  const end = requireTime('end', question.end) + (question.nextDay ? DAY : 0);
  const rest = requireDuration('breakMin', question.breakMin ?? 0);
  if (end < start) askAboutMidnight(question, start, end);
  const span = end - start;
  if (rest > span) {
    refuse(phrase('time.breakTooLong', { span: lasting(span) }), { field: 'breakMin' });
  }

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
    question.nextDay ? 'time.difference.askedNextDay' : 'time.difference.asked',
    times
  );
  if (rest > 0) {
    const values = { span: lasting(span), rest: lasting(rest), result: lasting(span - rest) };
    recorder.record('time.difference.takeBreak', `${span}-${rest}`, String(span - rest), {
      line: phrase('time.difference.breakLine', values),
    });
    asked = phrase('time.difference.askedWithBreak', { asked, rest: lasting(rest) });
  }
  return lengthAnswer(span - rest, recorder, asked, jumpPictures(start, jumps));
}

/** Minutes are added as minutes first, so that swapping 60 of them for an hour is its own step. */
function recordMinutes(recorder: StepRecorder, all: readonly number[]): void {
  const bare = (minutes: number): PhraseValue =>
    phrase('time.short.minutes', { number: String(minutes) });
  const lengths = all.filter((length) => length > 0);
  const total = totalOf(lengths);
  if (lengths.length > 1) {
    const parts: PhraseValue = { list: lengths.map(bare), joiner: '+' };
    recorder.record('time.addDurations.minutes', lengths.join('+'), String(total), {
      line: phrase('time.makes', { parts, result: bare(total) }),
    });
  }
  if (total >= HOUR) {
    recorder.record('time.addDurations.exchange', String(total), String(total), {
      line: phrase('time.makes', { parts: bare(total), result: lasting(total) }),
    });
  }
}

export function explainAddDurations({ durationsMin }: QuestionOfMode<'addDurations'>): Explained {
  const field = 'durationsMin';
  if (durationsMin.length === 0) refuse(phrase('time.noLength'), { field });
  if (durationsMin.length > LIMITS.durationRows) {
    refuse(phrase('time.tooManyRows', { most: LIMITS.durationRows }), { field });
  }
  const lengths = durationsMin.map((length) => requireDuration(field, length));
  const total = requireDuration(field, totalOf(lengths));

  const recorder = new StepRecorder();
  const minutes = lengths.map((length) => hoursAndMinutes(length)[1]);
  const hours = lengths.map((length, row) => length - minutes[row]);
  recordTotal(recorder, 'time.addDurations.hours', hours);
  recordMinutes(recorder, minutes);
  recordTotal(recorder, 'time.addDurations.together', [totalOf(hours), totalOf(minutes)]);

  const running = new Set([0, ...lengths.map((_, row) => totalOf(lengths.slice(0, row + 1)))]);
  const pictures = [clockOf(0, total), ...timelineOf([...running], lasting)];
  return lengthAnswer(total, recorder, added(lengths), pictures);
}
