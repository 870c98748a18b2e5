/** "When does it end?" and "When do I leave?": moving along the clock by a length of time. */
import { Worksheet } from '@/services/numbers';
import type { Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';
import type { Explained } from '@/types/working';

import { DAY, dayPartOf, dialHour, hoursAndMinutes, timeText, twoDigits, wrapped } from './clock';
import { noteLeg, requireDuration, timeIn } from './fields';
import { atTime, journeyPictures, legsOf } from './journey';

/** "5:42 in the evening", "noon". */
export function plainly(minutes: number): Phrase {
  const [hour, minute] = hoursAndMinutes(minutes);
  const time = { text: `${dialHour(hour)}:${twoDigits(minute)}` };
  return { key: `time.dayPart.${dayPartOf(minutes)}`, values: { time } };
}

function whichDay(daysLater: number): Phrase[] {
  const count = Math.abs(daysLater);
  const key = daysLater > 0 ? 'time.daysLater' : 'time.daysEarlier';
  return count === 0
    ? []
    : [{ key: count === 1 ? `${key}.one` : `${key}.more`, values: { days: String(count) } }];
}

export function moveAlong(question: QuestionOfMode<'elapsed' | 'countBack'>): Explained {
  const { mode } = question;
  const start = mode === 'elapsed' ? timeIn('start', question.start) : timeIn('end', question.end);
  const length = requireDuration('durationMin', question.durationMin);
  const direction = mode === 'elapsed' ? 1 : -1;
  const end = start + direction * length;
  const legs = legsOf(start, length, direction);

  const sheet = new Worksheet();
  for (const leg of legs) {
    noteLeg(sheet, `time.${mode}.${leg.name}`, leg, {
      key: leg.to === end ? `time.${mode}.lastLine` : `time.${mode}.line`,
      values: {
        from: atTime(leg.from),
        length: { minutes: leg.minutes },
        result: atTime(leg.to),
        left: { minutes: Math.abs(end - leg.to) },
      },
    });
  }

  const daysLater = Math.floor(end / DAY);
  const day = whichDay(daysLater);
  return {
    ok: true,
    kind: 'time',
    result: timeText(end),
    daysLater,
    steps: sheet.steps,
    summary: {
      asked: {
        key: `time.${mode}.asked`,
        values: { time: atTime(start), length: { minutes: length } },
      },
      found: { list: [atTime(end), ...day], joiner: ',' },
      headlines: [{ key: `time.${mode}.answer`, values: { time: atTime(end) } }, ...day],
      notes: [plainly(wrapped(end, DAY))],
      pictures: journeyPictures(start, legs),
    },
  };
}
