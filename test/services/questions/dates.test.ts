import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { weekdayOf } from '@/services/dates';
import { methodsFor } from '@/services/methods';
import { explain, submitForm, summarySentences } from '@/services/questions';

import { ALL_DAYS, dates, dayNumber, reckonedAfter } from '../../support/calendar';
import { check, translatorFor, written } from '../../support/sums';

const between = (from, to) => explain({ mode: 'daysBetween', from, to });
const after = (date, count, unit) => explain({ mode: 'dateAfter', date, count, unit });
const changes = ({ steps }) =>
  steps.map((step) => written(step.line ?? `${step.before}=${step.after}`));

const counts = fc.oneof(...[14, 70, 900, 110_000].map((max) => fc.integer({ min: -max, max })));
const units = fc.constantFrom('day', 'week', 'month');

test('days between agrees with a list of every day, and with date after', () => {
  check(
    fc.property(dates, dates, (from, to) => {
      const days = Number(between(from, to).result);
      expect(days).toBe(dayNumber(to) - dayNumber(from));
      expect(after(from, days, 'day').result).toBe(to);
      expect(weekdayOf(to)).toBe((dayNumber(to) % 7) + 1);
    }),
    400
  );
});

test('date after agrees with that list in every unit, or leaves the calendar with it', () => {
  check(
    fc.property(dates, counts, units, (date, count, unit) => {
      const { result, refusal } = after(date, count, unit);
      expect(result ?? refusal.key).toBe(
        reckonedAfter(date, count, unit) ?? 'ask.dateAfter.tooFar'
      );
    }),
    400
  );
});

test('every part that a step finds is carried on, and they add up to the days between', () => {
  check(
    fc.property(dates, dates, (from, to) => {
      const { steps } = between(from, to);
      const unused = [];
      for (const { operands, after: found, ruleKey } of steps) {
        if (/\.(add\w+|leapDays|longMonths|february)$/.test(ruleKey)) {
          const carried = /addThese|addYears/.test(ruleKey) ? operands : [operands[0]];
          expect(unused.splice(-carried.length)).toEqual(carried);
        }
        unused.push(found);
      }
      expect(unused).toEqual([String(Math.abs(dayNumber(to) - dayNumber(from)))]);
      expect(steps.length).toBeLessThanOrEqual(9);
    }),
    400
  );
});

test('after each part of the way to a date, the days left are the true ones', () => {
  check(
    fc.property(dates, dates, (from, to) => {
      const { steps } = after(from, dayNumber(to) - dayNumber(from), 'day');
      const leftAt = (date) => String(Math.abs(dayNumber(to) - dayNumber(date)));
      let reached = from;
      steps.forEach(({ rule, line, operands, after: left }, at) => {
        if (line) {
          expect(line.values.date.date).toBe(reached);
          reached = line.values.result.date;
        } else if (rule.key === 'ask.dateAfter.useUp') {
          expect([operands[0], left]).toEqual([reached, rule.values.date.date].map(leftAt));
          if (steps[at - 1]?.ruleKey.startsWith('date.step'))
            expect(operands[1]).toBe(steps[at - 1].after);
          reached = rule.values.date.date;
        }
      });
      expect(reached).toBe(to);
      expect(steps.length).toBeLessThanOrEqual(10);
    }),
    400
  );
});

test('no time zone or clock change shifts a day', () => {
  // Each with a day, a midnight or an hour that it lost, and its date at 10:30 UTC on 1 January.
  const zones = [
    ['Pacific/Apia', '2011-12-30', '2027-01-01'],
    ['Pacific/Kiritimati', '1994-12-31', '2027-01-02'],
    ['Pacific/Pago_Pago', '1911-01-01', '2026-12-31'],
    ['America/Sao_Paulo', '2018-11-04', '2027-01-01'],
    ['America/Sao_Paulo', '2019-02-17', '2027-01-01'],
    ['Pacific/Auckland', '2027-09-26', '2027-01-01'],
    ['Australia/Lord_Howe', '2027-10-03', '2027-01-01'],
    ['Europe/Berlin', '2027-03-28', '2027-01-01'],
  ].map(([zone, change, today]) => {
    const near = fc
      .oneof(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -70, max: 70 }))
      .map((days) => ALL_DAYS[dayNumber(change) + days]);
    const question = fc.oneof(
      fc.record({ mode: fc.constant('daysBetween'), from: near, to: fc.oneof(near, near, dates) }),
      fc.record({
        mode: fc.constant('dateAfter'),
        date: near,
        count: fc.integer({ min: -13, max: 13 }),
        unit: units,
      })
    );
    const questions = fc.sample(question, { seed: 2027, numRuns: 80 });
    return { zone, today, moment: '2027-01-01T10:30Z', questions };
  });
  const program = [require.resolve('tsx/cli'), '--tsconfig', 'dev/tsconfig.json'];
  const printed = execFileSync(process.execPath, [...program, 'test/support/inZone.ts'], {
    input: JSON.stringify(zones),
    encoding: 'utf8',
  });

  const reckoned = ({ from, to, date, count, unit }) => [
    date ? reckonedAfter(date, count, unit) : String(dayNumber(to) - dayNumber(from)),
    (dayNumber(date ?? from) % 7) + 1,
    (date ? after(date, count, unit) : between(from, to)).steps.map((step) => step.after),
  ];
  expect(JSON.parse(printed)).toEqual(
    zones.map(({ today, questions }) => ({ today, results: questions.map(reckoned) }))
  );
});

test.each([
  ['2027-01-07', '2027-01-25', ['2 × 7 = 14', '25 − 21 = 4', '14 + 4 = 18']],
  ['2027-01-25', '2027-01-07', ['2 × 7 = 14', '11 − 7 = 4', '14 + 4 = 18']],
  ['2027-01-30', '2027-02-02', ['From Saturday 30 January to Tuesday 2 February is 3 days']],
  ['2028-01-07', '2028-03-20', ['31 − 7 = 24', '24 + 29 = 53', '53 + 20 = 73']],
  ['1900-01-01', '2199-01-01', ['299 × 365 = 109 135', '109 135 + 73 = 109 208']],
])('the steps from %s to %s', (from, to, expected) => {
  const answer = between(from, to);
  expect(changes(answer)).toEqual(expected);
  for (const step of answer.steps) expect(methodsFor(step).length > 0).toBe(!step.line);
});

test('a month after 31 January is the last day of February, and the step says so', () => {
  const answer = after('2027-01-31', 1, 'month');
  expect(answer.result).toBe('2027-02-28');
  expect(written(answer.steps.at(-1).rule)).toBe(
    'February has only 28 days, so take its last day.'
  );
  expect(changes(answer).at(-1)).toBe('1 month after Sunday 31 January is Sunday 28 February');
  expect(after('2028-02-29', 13, 'month').result).toBe('2029-03-29');
});

test.each([
  ['2027-01-07', '2027-01-25', 'In 18 days', 'Tomorrow is day 1.'],
  ['2027-01-14', '2027-01-25', '18 days', 'Friday 8 January is day 1.'],
  ['2028-01-07', '2027-01-25', '18 days', 'Friday 8 January 2027 is day 1.'],
  ['2027-01-07', '2026-12-20', '18 days ago', 'Yesterday is day 1.'],
  ['2027-01-14', '2026-12-20', '18 days earlier', 'Wednesday 6 January 2027 is day 1.'],
])('read on %s, 7 January 2027 to %s is "%s"', (today, to, headline, caption) => {
  const { summary } = between('2027-01-07', to);
  const sentences = [...summarySentences(summary), ...summary.pictures[0].captions];
  const { toFigures } = translatorFor('en', { today });
  expect(sentences.map((sentence) => toFigures(sentence).replace(/\s/g, ' '))).toEqual([
    headline,
    'That is 2 weeks and 4 days.',
    caption,
  ]);
});

test.each([
  ...[
    '2027-02-29',
    '1900-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-00-10',
    '25.1.2027',
    '',
    'today',
  ].map((date) => [date, 'There is no such date. Choose one on the calendar.']),
  ...['1899-12-31', '2200-01-01', '0050-01-01'].map((date) => [
    date,
    'Choose a date from 1900 to 2199.',
  ]),
])('%j gets a plain message', (date, message) => {
  const refusals = [between('2027-01-07', date), after(date, 1, 'day')].map(
    ({ refusal }) => refusal
  );
  expect(refusals.map(written)).toEqual([message, message]);
  expect(refusals.map(({ field }) => field)).toEqual(['to', 'date']);
});

test.each([1.5, NaN, Infinity, 1e30, -199_999, 199_999])('a count of %d is refused', (count) => {
  for (const unit of ['day', 'week', 'month'])
    expect(after('2027-01-07', count, unit).refusal.field).toBe('count');
});

test('the form counts back without a minus, and asks about one that is pasted', () => {
  const send = (text, direction) =>
    submitForm(
      'dateAfter',
      { date: 'today', count: { text, direction }, unit: 'week' },
      translatorFor('en'),
      { places: null }
    );
  expect(send(' 2 ', 'back').question).toMatchObject({ date: '2027-01-07', count: -2 });
  expect(send('0', 'back').question.count).toBe(0);
  expect(send('-2', 'on').fieldErrors.count.mends).toMatchObject([
    { input: { text: '2', direction: 'back' } },
  ]);
  expect(written(send('2.5', 'on').fieldErrors.count.refusal)).toBe('Use a whole number.');
});
