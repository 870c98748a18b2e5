import * as fc from 'fast-check';

import { explain, summarySentences } from '@/services/questions';
import { timeJumpsOf } from '@/services/questions/time/timeJumps';
import {
  DAY,
  draggedTo,
  handAngle,
  minutesOf,
  timeText,
  touchedHand,
  withTappedHour,
} from '@/services/time';

import { check, written } from '../../support/sums';

const between = (start, end, more) =>
  explain({ mode: 'difference', start, end, nextDay: false, ...more });
const after = (start, durationMin) => explain({ mode: 'elapsed', start, durationMin });
const before = (end, durationMin) => explain({ mode: 'countBack', end, durationMin });
const total = (durationsMin) => explain({ mode: 'addDurations', durationsMin });

test.each([
  ['2 h 15 min', between('09:45', '12:00')],
  ['0 min', between('09:45', '09:45')],
  ['2 min', between('23:59', '00:01', { nextDay: true })],
  ['7 h 45 min', between('22:00', '06:15', { nextDay: true, breakMin: 30 })],
  [
    'It ends at 17:42; 5:42 in the evening; People say eighteen minutes to six.',
    after('15:30', 132),
  ],
  ["It ends at 12:00; noon; People say twelve o'clock.", after('11:00', 60)],
  ["It ends at 00:00; the next day; midnight; People say twelve o'clock.", after('23:00', 60)],
  [
    "It ends at 08:00; 3 days later; 8:00 in the morning; People say eight o'clock.",
    after('08:00', 3 * DAY),
  ],
  ['Leave at 08:25; 8:25 in the morning; People say twenty-five past eight.', before('09:10', 45)],
  [
    'Leave at 23:40; the day before; 11:40 at night; People say twenty to twelve.',
    before('00:10', 30),
  ],
  ['Leave at 23:15; 11:15 at night; People say quarter past eleven.', before('24:00', 45)],
  ['32 h', between('09:00', '17:00', { nextDay: true })],
  ['6 h 8 min', total([285, 83])],
])('%s', (sentences, { summary }) => {
  expect(summarySentences(summary).map(written).join('; ')).toBe(sentences);
});

test('steps go to the hour, by hours, then by minutes, leaving out what is empty or overshoots', () => {
  const lines = ({ steps }) => steps.map(({ line }) => written(line));
  expect(lines(between('09:10', '09:40'))).toEqual(['09:10 to 09:40 is 30 min']);
  expect(lines(between('09:45', '12:05'))).toEqual([
    '09:45 to 10:00 is 15 min',
    '10:00 to 12:00 is 2 h',
    '12:00 to 12:05 is 5 min',
    '15 min + 2 h + 5 min is 2 h 20 min',
  ]);
});

test('an end before the start asks about midnight, and offers the afternoon where that fits', () => {
  expect(written(between('23:59', '00:01').refusal)).toBe('Did it go past midnight?');
  expect(between('23:59', '00:01').mends).toMatchObject([
    { nextDay: true },
    { start: '00:01', end: '23:59' },
  ]);
  expect(between('09:00', '05:00').mends[1]).toMatchObject({ start: '09:00', end: '17:00' });
  expect(between('23:00', '12:30').mends[1]).toMatchObject({ end: '00:30', nextDay: true });
});

test.each([
  ['durationMin', '999 h', after('09:00', 999 * 60 + 1)],
  ['durationMin', 'whole minutes', after('09:00', NaN)],
  ['breakMin', 'The break is longer', between('09:00', '09:20', { breakMin: 30 })],
  ['start', 'not on the clock', between('25:70', '09:20')],
  ['durationsMin', 'up to 50', total(Array(51).fill(1))],
])('%s is refused: %s', (field, message, { refusal }) => {
  expect(refusal.field).toBe(field);
  expect(written(refusal)).toContain(message);
});

test.each([
  [10, { hands: { hour: 297.5, minute: 330 }, arc: { from: 270, sweep: 60 } }],
  [135, { hands: { hour: 0, minute: 0 }, arc: { from: 292.5, sweep: 67.5 } }],
  [720, { arc: { sweep: 360 } }],
  [1800, { arc: { sweep: 180 }, captions: [{}, { values: { turns: '2' } }] }],
])('the timeline leads, then the clock for %i minutes', (minutes, clock) => {
  expect(after('09:45', minutes).summary.pictures).toMatchObject([{ kind: 'jumps' }, clock]);
});

test('a break is on the timeline', () => {
  const [timeline] = between('09:00', '17:00', { breakMin: 120 }).summary.pictures;
  expect(timeline.hops).toEqual([
    { size: { minutes: 360 }, share: 0.75 },
    { size: { minutes: 120 }, share: 0.25, skipped: true },
  ]);
});

test('"What time is that?" gives the words and both clocks, and reads the hands', () => {
  const { summary, steps } = explain({ mode: 'tellTime', time: '15:47' });
  expect(summarySentences(summary).map(written)).toEqual([
    'That is thirteen minutes to four in the afternoon',
    '12-hour clock: 3:47 pm',
    '24-hour clock: 15:47',
  ]);
  expect(steps.map(({ after }) => after)).toEqual(['3', '45', '47', '13', '15']);
});

test('for every pair of minutes in a day, the jumps join up and add up', () => {
  let wrong = 0;
  for (let start = 0; start < DAY; start++) {
    for (let length = 0; length < DAY; length++) {
      let at = start;
      for (const jump of timeJumpsOf(start, length, 1))
        at = jump.from === at && jump.minutes > 0 ? at + jump.minutes : -DAY;
      if (at !== start + length) wrong++;
    }
  }
  expect(wrong).toBe(0);
});

test('Elapsed and counting back both undo Difference', () => {
  const time = fc.nat(DAY - 1).map(timeText);
  check(
    fc.property(time, time, (start, end) => {
      const minutes = Number(between(start, end, { nextDay: end < start }).result);
      expect([before(end, minutes).result, after(start, minutes).result]).toEqual([start, end]);
    })
  );
});

test.each([
  ['09:55', 'minute', 30, '10:05'],
  ['00:05', 'minute', -30, '23:55'],
  ['11:20', 'hour', 40, '13:20'],
])('dragging from %s, the %s hand carries across 12', (from, hand, angle, to) => {
  expect(timeText(draggedTo(minutesOf(from), hand, angle))).toBe(to);
});

test('a touch anywhere along a hand takes that hand, unless the other lies over it', () => {
  const lengths = { hour: 55, minute: 84 };
  const hands = fc.constantFrom('hour', 'minute');
  check(
    fc.property(fc.nat(DAY - 1), hands, fc.integer({ min: 40, max: 100 }), (time, hand, part) => {
      const apart = Math.abs(handAngle(time, 'hour') - handAngle(time, 'minute'));
      fc.pre(hand === 'hour' || part > 70 || (apart > 5 && apart < 355));
      const touch = { angle: handAngle(time, hand), distance: (lengths[hand] * part) / 100 };
      expect(touchedHand(time, touch, (name) => lengths[name])).toBe(hand);
    })
  );
});

test('a tap on or beside a numeral sets that hour and keeps the minutes', () => {
  check(
    fc.property(fc.nat(DAY - 1), fc.nat(11), fc.nat(28), (time, hour, slip) => {
      expect(withTappedHour(time, hour * 30 + slip - 14) % 720).toBe(hour * 60 + (time % 60));
    })
  );
});
