/** "How long is it?" and "How long altogether?": questions whose answer is a length of time. */
import { asDecimal, exactText, LIMITS, ratio, refuse, Worksheet } from '@/services/numbers';
import type { MessageKey, PhraseValue, PhraseValues } from '@/types/phrase';
import type { Picture } from '@/types/pictures';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { DAY, HALF_DAY, HOUR, hoursAndMinutes, timeText } from './clock';
import { noteLeg, requireDuration, timeIn } from './fields';
import { atTime, clockOf, journeyPictures, legsOf, timelineOf } from './journey';

const lasting = (minutes: number): PhraseValue => ({ minutes });
const totalOf = (lengths: readonly number[]): number => lengths.reduce((a, b) => a + b, 0);
const added = (lengths: readonly number[]): PhraseValue => ({
  list: lengths.map(lasting),
  joiner: '+',
});

function noteTotal(sheet: Worksheet, rule: MessageKey, all: readonly number[]): void {
  const lengths = all.filter((length) => length > 0);
  if (lengths.length < 2) return;
  const total = totalOf(lengths);
  sheet.note(rule, lengths.join('+'), String(total), {
    line: { key: 'time.makes', values: { parts: added(lengths), result: lasting(total) } },
  });
}

function lengthAnswer(
  minutes: number,
  sheet: Worksheet,
  asked: PhraseValue,
  pictures: Picture[]
): Explained {
  const reusableValue = exactText(ratio(BigInt(minutes), BigInt(HOUR)));
  const values = { hours: asDecimal(reusableValue) };
  return {
    ok: true,
    kind: 'time',
    result: String(minutes),
    steps: sheet.steps,
    summary: {
      asked,
      found: lasting(minutes),
      headlines: [lasting(minutes)],
      notes: [{ key: 'time.decimalHours', count: values.hours === '1' ? 1 : 2, values }],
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
  return refuse({ key: 'time.midnight' }, [
    { ...question, nextDay: true },
    ...(plausible ? [{ ...question, end: timeText(otherHalf), nextDay: otherHalf >= DAY }] : []),
    { ...question, start: question.end, end: question.start },
  ]);
}

export function measureBetween(question: QuestionOfMode<'difference'>): Explained {
  const start = timeIn('start', question.start);
  const end = timeIn('end', question.end) + (question.nextDay ? DAY : 0);
  const rest = requireDuration('breakMin', question.breakMin ?? 0);
  if (end < start) askAboutMidnight(question, start, end);
  const span = end - start;
  if (rest > span) {
    refuse({ key: 'time.breakTooLong', values: { span: lasting(span) }, field: 'breakMin' });
  }

  const sheet = new Worksheet();
  const legs = legsOf(start, span, 1);
  for (const leg of legs) {
    noteLeg(sheet, `time.difference.${leg.name}`, leg, {
      key: 'time.difference.line',
      values: { from: atTime(leg.from), to: atTime(leg.to), result: lasting(leg.minutes) },
    });
  }
  noteTotal(
    sheet,
    'rule.addJumps',
    legs.map((leg) => leg.minutes)
  );

  const times: PhraseValues = { from: atTime(start), to: atTime(end) };
  let asked: PhraseValue = {
    key: question.nextDay ? 'time.difference.askedNextDay' : 'time.difference.asked',
    values: times,
  };
  if (rest > 0) {
    const values = { span: lasting(span), rest: lasting(rest), result: lasting(span - rest) };
    sheet.note('time.difference.takeBreak', `${span}-${rest}`, String(span - rest), {
      line: { key: 'time.difference.breakLine', values },
    });
    asked = { key: 'time.difference.askedWithBreak', values: { asked, rest: lasting(rest) } };
  }
  return lengthAnswer(span - rest, sheet, asked, journeyPictures(start, legs));
}

/** Minutes are added as minutes first, so that swapping 60 of them for an hour is its own step. */
function noteMinutes(sheet: Worksheet, all: readonly number[]): void {
  const bare = (minutes: number): PhraseValue => ({
    key: 'time.short.minutes',
    values: { number: String(minutes) },
  });
  const lengths = all.filter((length) => length > 0);
  const total = totalOf(lengths);
  if (lengths.length > 1) {
    const parts: PhraseValue = { list: lengths.map(bare), joiner: '+' };
    sheet.note('time.addDurations.minutes', lengths.join('+'), String(total), {
      line: { key: 'time.makes', values: { parts, result: bare(total) } },
    });
  }
  if (total >= HOUR) {
    sheet.note('time.addDurations.exchange', String(total), String(total), {
      line: { key: 'time.makes', values: { parts: bare(total), result: lasting(total) } },
    });
  }
}

export function explainAddDurations({ durationsMin }: QuestionOfMode<'addDurations'>): Explained {
  const field = 'durationsMin';
  if (durationsMin.length === 0) refuse({ key: 'time.noLength', field });
  if (durationsMin.length > LIMITS.durationRows) {
    refuse({ key: 'time.tooManyRows', values: { most: String(LIMITS.durationRows) }, field });
  }
  const lengths = durationsMin.map((length) => requireDuration(field, length));
  const total = requireDuration(field, totalOf(lengths));

  const sheet = new Worksheet();
  const minutes = lengths.map((length) => hoursAndMinutes(length)[1]);
  const hours = lengths.map((length, row) => length - minutes[row]);
  noteTotal(sheet, 'time.addDurations.hours', hours);
  noteMinutes(sheet, minutes);
  noteTotal(sheet, 'time.addDurations.together', [totalOf(hours), totalOf(minutes)]);

  const running = new Set([0, ...lengths.map((_, row) => totalOf(lengths.slice(0, row + 1)))]);
  const pictures = [clockOf(0, total), ...timelineOf([...running], lasting)];
  return lengthAnswer(total, sheet, added(lengths), pictures);
}
