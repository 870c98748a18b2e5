/** "When does it end?" and "When do I leave?": moving along the clock by a length of time. */
import { StepRecorder } from '@/services/numbers';
import type { Explained } from '@/types/outcome';
import { phrase, type Phrase } from '@/types/phrase';
import type { QuestionOfMode } from '@/types/question';

import { DAY, dayPartOf, dialHour, hoursAndMinutes, timeText, twoDigits, wrapped } from '@/services/time/clock';
import { recordJump, requireDuration, requireTime } from '@/services/time/fields';
import { atTime, jumpPictures, timeJumpsOf } from './timeJumps';

/** "5:42 in the evening", "noon". */
export function dayPartPhrase(minutes: number): Phrase {
  const [hour, minute] = hoursAndMinutes(minutes);
  const time = { text: `${dialHour(hour)}:${twoDigits(minute)}` };
  return phrase(`time.dayPart.${dayPartOf(minutes)}`, { time });
}

function whichDay(daysLater: number): Phrase[] {
  const count = Math.abs(daysLater);
  const key = daysLater > 0 ? 'time.daysLater' : 'time.daysEarlier';
  return count === 0
    ? []
    : [phrase(count === 1 ? `${key}.one` : `${key}.more`, { days: String(count) })];
}

export function explainElapsed(question: QuestionOfMode<'elapsed' | 'countBack'>): Explained {
  const { mode } = question;
  const start =
    mode === 'elapsed' ? requireTime('start', question.start) : requireTime('end', question.end);
  const length = requireDuration('durationMin', question.durationMin);
  const direction = mode === 'elapsed' ? 1 : -1;
  const end = start + direction * length;
  const jumps = timeJumpsOf(start, length, direction);

  const recorder = new StepRecorder();
  for (const jump of jumps) {
    recordJump(
      recorder,
      `time.${mode}.${jump.name}`,
      jump,
      phrase(jump.to === end ? `time.${mode}.lastLine` : `time.${mode}.line`, {
        from: atTime(jump.from),
        length: { minutes: jump.minutes },
        result: atTime(jump.to),
        left: { minutes: Math.abs(end - jump.to) },
      })
    );
  }

  const daysLater = Math.floor(end / DAY);
  const day = whichDay(daysLater);
  return {
    ok: true,
    kind: 'time',
    result: timeText(end),
    daysLater,
    steps: recorder.steps,
    summary: {
      asked: phrase(`time.${mode}.asked`, { time: atTime(start), length: { minutes: length } }),
      found: { list: [atTime(end), ...day], joiner: ',' },
      headlines: [phrase(`time.${mode}.answer`, { time: atTime(end) }), ...day],
      notes: [dayPartPhrase(wrapped(end, DAY))],
      pictures: jumpPictures(start, jumps),
    },
  };
}
