/** "What time is that?": one time with both hands, in words, and on both kinds of digital clock. */
import { timeField } from '@/services/forms';
import { StepRecorder } from '@/services/numbers';
import { DAY, dialHour, handsAt, HOUR, hoursAndMinutes, timeText } from '@/services/time';
import { phrase, type TimeValue } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';

function recordReading(minutes: number): StepRecorder {
  const recorder = new StepRecorder();
  const [hour, minute] = hoursAndMinutes(minutes);
  const onDial = String(dialHour(hour));
  const line = phrase(minute === 0 ? 'ask.tellTime.pointsAt' : 'ask.tellTime.hasPassed', {
    result: onDial,
  });
  recorder.record('ask.tellTime.shortHand', timeText(minutes), onDial, { line });

  const [fives, marks] = [Math.floor(minute / 5), minute % 5].map(String);
  if (fives !== '0') {
    const counted = recorder.calculate('ask.tellTime.longHand', fives, 'multiply', '5');
    if (marks !== '0') recorder.calculate('ask.tellTime.smallMarks', counted, 'add', marks);
  } else if (marks !== '0') {
    recorder.record('ask.tellTime.smallMarks', timeText(minutes), marks, {
      line: phrase('ask.tellTime.marksPassed', { result: marks }),
    });
  }
  if (minute > HOUR / 2)
    recorder.calculate('ask.tellTime.toNextHour', String(HOUR), 'subtract', String(minute));
  if (hour > 12) recorder.calculate('ask.tellTime.afterNoon', onDial, 'add', '12');
  return recorder;
}

export const tellTime = defineQuestion({
  mode: 'tellTime',
  topic: 'everyday',
  group: 'time',
  fields: { time: { ...timeField('field.time'), copiesClock: true } },
  solve({ time }) {
    const minutes = time % DAY;
    const result = timeText(minutes);
    const written = (style?: TimeValue['style']): { time: TimeValue } => ({
      time: { time: result, style },
    });
    return {
      result,
      steps: recordReading(minutes).steps,
      summary: {
        asked: phrase('ask.tellTime.asked', written()),
        found: written('spokenWithDayPart').time,
        headlines: [phrase('ask.tellTime.answer', written('spokenWithDayPart'))],
        notes: [
          phrase('ask.tellTime.h12', written('h12')),
          phrase('ask.tellTime.h24', written('h24')),
        ],
        pictures: [
          { kind: 'clock', hands: handsAt(minutes), says: phrase('picture.handsShow', written()) },
        ],
        value: { kind: 'time', minutes },
      },
    };
  },
});
