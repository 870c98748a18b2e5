/** "When does it end?": moving along the clock by a duration. */
import { durationField, timeField } from '@/services/forms';
import { DAY, dayPartPhrase, timeText, wrapped } from '@/services/time';
import { phrase, type Phrase } from '@/types/phrase';

import { defineQuestion, type Solution } from '../defineQuestion';
import { atGivenTime, atTime, jumpPictures, recordJumps, timeJumpsOf } from './timeJumps';

export function whichDay(daysLater: number): Phrase[] {
  const count = Math.abs(daysLater);
  const key = daysLater > 0 ? 'time.daysLater' : 'time.daysEarlier';
  return count === 0 ? [] : [phrase(count === 1 ? `${key}.one` : `${key}.more`, { days: count })];
}

export function countFrom(
  start: number,
  duration: number,
  mode: 'elapsed' | 'countBack'
): Solution {
  const direction = mode === 'elapsed' ? 1 : -1;
  const end = start + direction * duration;
  const jumps = timeJumpsOf(start, duration, direction);

  const recorder = recordJumps(mode, jumps, ({ from, to, minutes }) =>
    phrase(to === end ? `time.${mode}.lastLine` : `time.${mode}.line`, {
      from: atTime(from),
      length: { minutes },
      result: atTime(to),
      left: { minutes: Math.abs(end - to) },
    })
  );

  const daysLater = Math.floor(end / DAY);
  const day = whichDay(daysLater);
  return {
    result: timeText(end),
    daysLater,
    steps: recorder.steps,
    summary: {
      asked: phrase(`time.${mode}.asked`, {
        time: atGivenTime(start),
        length: { minutes: duration },
      }),
      found: { list: [atTime(end), ...day], joiner: ',' },
      headlines: [phrase(`time.${mode}.answer`, { time: atTime(end) }), ...day],
      notes: [
        dayPartPhrase(wrapped(end, DAY)),
        phrase('time.peopleSay', { time: { time: timeText(end), style: 'spoken' } }),
      ],
      value: { kind: 'time', minutes: wrapped(end, DAY) },
      pictures: jumpPictures(start, jumps),
    },
  };
}

export const elapsed = defineQuestion({
  mode: 'elapsed',
  topic: 'time',
  group: 'time',
  fields: { start: timeField('field.starts'), durationMin: durationField('field.takes') },
  solve: ({ start, durationMin }) => countFrom(start, durationMin, 'elapsed'),
});
