/** "When do I leave?": counting back from the time to be there, by the parts of the journey. */
import * as z from 'zod/mini';

import { durationField, listField, timeField } from '@/services/forms';
import { StepRecorder } from '@/services/numbers';
import { DAY, DURATION_TOO_LONG, LONGEST_MINUTES, totalMinutes } from '@/services/time';
import { phrase } from '@/types/phrase';

import { defineQuestion } from '../defineQuestion';
import { withEarlierForm } from '../earlierForm';
import { MINUTES_SO_FAR, recordDurationSum } from './durations';
import { countFrom, whichDay } from './elapsed';
import { atTime, timelineOf } from './timeJumps';

const inParts = defineQuestion({
  mode: 'countBack',
  topic: 'time',
  group: 'time',
  fields: {
    end: timeField('field.arrive'),
    partsMin: listField(
      'field.takes',
      durationField('time.countBack.part', { usuallyMinutes: true }),
      {
        addLabel: 'time.countBack.addPart',
        runningTotal: MINUTES_SO_FAR,
      }
    ),
  },
  solve({ end, partsMin: parts }) {
    if (totalMinutes(parts) > LONGEST_MINUTES)
      return { refusal: DURATION_TOO_LONG, field: 'partsMin' };
    const recorder = new StepRecorder();
    const whole = countFrom(end, recordDurationSum(recorder, parts), 'countBack');
    if (parts.length === 1) return whole;

    recorder.include(whole.steps);
    const starts = parts.map((_, at) => end - totalMinutes(parts.slice(at)));
    const eachPart = starts.map((start, at) =>
      phrase('time.countBack.partStarts', {
        number: at + 1,
        time: { list: [atTime(start), ...whichDay(Math.floor(start / DAY))], joiner: ',' },
      })
    );
    const { notes = [], pictures } = whole.summary;
    return {
      ...whole,
      steps: recorder.steps,
      summary: {
        ...whole.summary,
        notes: [...notes, ...eachPart.slice(1)],
        pictures: [
          ...timelineOf([...new Set([...starts, end])], atTime),
          ...pictures.filter(({ kind }) => kind !== 'jumps'),
        ],
      },
    };
  },
});

export const countBack = withEarlierForm(
  inParts,
  { end: z.string(), durationMin: z.number() },
  ({ durationMin, ...rest }) => ({ ...rest, partsMin: [durationMin] })
);
