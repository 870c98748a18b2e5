import * as fc from 'fast-check';

import { DAY, timeText } from '@/services/time';

export const examples = [
  { mode: 'elapsed', start: '09:45', durationMin: 327 },
  { mode: 'countBack', end: '09:10', durationMin: 45 },
  { mode: 'difference', start: '08:15', end: '16:30', nextDay: false, breakMin: 30 },
  { mode: 'addDurations', durationsMin: [285, 83] },
  { mode: 'addDurations', durationsMin: [30, 45, 20, 55, 30] },
];

const time = fc.nat(DAY - 1).map(timeText);
const duration = fc.oneof(fc.nat(90), fc.nat(600), fc.nat(3 * DAY));

export const questions = fc.oneof(
  fc.record({ mode: fc.constant('elapsed'), start: time, durationMin: duration }),
  fc.record({ mode: fc.constant('countBack'), end: time, durationMin: duration }),
  fc.record({
    mode: fc.constant('difference'),
    start: time,
    end: time,
    nextDay: fc.boolean(),
    breakMin: fc.nat(130),
  }),
  fc.record({
    mode: fc.constant('addDurations'),
    durationsMin: fc.array(duration, { minLength: 2, maxLength: 7 }),
  })
);
