import * as fc from 'fast-check';

import { pastedRows, runningTotalsFor } from '@/services/forms';
import {
  definitionOf,
  explain,
  stepInForm,
  submitForm,
  summarySentences,
} from '@/services/questions';
import { DAY, dialText, timeText } from '@/services/time';

import { exactly } from '../../support/reference';
import { check, decimals, fractions, signed, translatorFor, written } from '../../support/sums';

const said = (answer) => summarySentences(answer.summary).map(written).join('; ');
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
const upTo50 = (row) => fc.array(row, { minLength: 1, maxLength: 50, size: 'max' });

describe('an average', () => {
  const average = (values) => explain({ mode: 'average', values });

  test.each([
    ['4 7 10', '7', 'The average is 7'],
    ['1 1 2', '1|1|3', 'The average is about 1.333'],
    ['-4 -1', '-2.5', 'The average is −2.5'],
    ['1|2 1|4', '3|8', 'The average is 3/8'],
    ['80% 90%', '85%', 'The average is 85%'],
    ['~1.41 1', '1.205', 'The average is about 1.205; This comes from a rounded number'],
  ])('of %s is %s', (values, result, sentence) => {
    const answer = average(values.split(' '));
    expect([answer.result, said(answer)]).toEqual([result, expect.stringContaining(sentence)]);
  });

  test('a hair under halfway, its last step does not look as if it rounds up', () => {
    const answer = average(['0.13', '-0.000000000001']);
    expect(stepInForm(answer.steps.at(-1), answer, 'decimal', 2).after).toBe('~0.06');
  });

  test.each([
    [[], 'to the list first'],
    [['1', ''], 'Type a number'],
    [['50%', '3'], '% sign'],
    [Array(51).fill('1'), 'up to 50 rows'],
  ])('of %j is refused', (values, message) => {
    expect(written(average(values).refusal)).toContain(message);
  });

  test('is the total over the count, and the total that is shown is the true one', () => {
    check(
      fc.property(upTo50(signed(fc.oneof(decimals, fractions))), (values) => {
        const { result, steps } = average(values);
        const sum = values.map((value) => `(${value})`).join('+');
        expect(exactly(steps.at(-1).operands[0])).toBe(exactly(sum));
        expect(exactly(result)).toBe(exactly(`(${sum})/${values.length}`));
      }),
      100
    );
  });
});

test('each part of a journey starts where the one before it ends', () => {
  const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  check(
    fc.property(fc.nat(DAY - 1), upTo50(fc.nat(300)), (end, partsMin) => {
      const { result, summary } = explain({ mode: 'countBack', end: clock(end), partsMin });
      const later = summary.notes
        .map(written)
        .flatMap((note) => /starts at (.{5})/.exec(note)?.[1] ?? []);
      const leave = end - total(partsMin);
      expect([result, ...later]).toEqual(
        partsMin.map((_, at) => clock(leave + total(partsMin.slice(0, at))))
      );
    }),
    100
  );
});

describe('pay', () => {
  const list = definitionOf('pay').fields.shifts;
  const CLOCKS = { 12: translatorFor('en', { uses24Hours: false }), 24: translatorFor('en') };
  const shift = (from, to) => ({
    ...list.row.blank,
    way: 'times',
    start: { text: from },
    end: { text: to },
  });
  const send = (clock, ...shifts) =>
    submitForm('pay', { shifts, hourlyRate: '60' }, CLOCKS[clock], { places: null });
  const choicesFor = (clock, from, to) =>
    send(clock, shift(from, to)).fieldErrors.shifts.within.error.mends;
  const offersFor = (clock, from, to) =>
    choicesFor(clock, from, to).map(
      ({ shown, input }) => `${written(shown.values.times)} ${send(clock, input).answer.result}`
    );

  test.each([
    [12, '9', '5', '480'],
    [12, '10 pm', '6', '480'],
    [24, '22:00', '6:00', '480'],
    [24, '19:00', '7:00', '720'],
    [24, '16:00', '0:00', '480'],
    [24, '24:00', '6:00', '360'],
    [24, '6:00', '22:00', '960'],
    [24, '7:00', '7:30', '30'],
    [12, '7 pm', '7:30 pm', '30'],
    [12, '3', '5', '120'],
  ])('%i-hour clock: %s to %s is %s minutes', (clock, from, to, minutes) => {
    expect(send(clock, shift(from, to)).answer.result).toBe(minutes);
  });

  test.each([
    ['9', '5', ['09:00 to 17:00 480', '09:00 to 05:00 the next day 1200', '05:00 to 09:00 240']],
    [
      '17:00',
      '9:00',
      [
        '17:00 to 21:00 240',
        '17:00 to 09:00 the next day 960',
        '05:00 to 09:00 240',
        '09:00 to 17:00 480',
      ],
    ],
    ['8:00', '8:00', ['08:00 to 20:00 720', '08:00 to 08:00 the next day 1440']],
  ])('%s to %s is asked about', (from, to, offers) => {
    expect(offersFor(24, from, to)).toEqual(offers);
  });

  test.each([
    [12, '19', '730', ['19:00 to 19:30 30', '19:00 to 07:30 the next day 750']],
    [12, '7', '8', ['07:00 to 08:00 60', '07:00 to 20:00 780']],
    [12, '11 pm', '12', ['23:00 to 00:00 the next day 60', '23:00 to 12:00 the next day 780']],
    [12, '630', '7:30 am', ['06:30 to 07:30 60', '18:30 to 07:30 the next day 780']],
    [12, '5', '6 pm', ['17:00 to 18:00 60', '05:00 to 18:00 780']],
    [24, '7 pm', '8', ['19:00 to 20:00 60', '19:00 to 08:00 the next day 780']],
  ])('%i-hour clock: %s to %s may be short or long', (clock, from, to, offers) => {
    expect(offersFor(clock, from, to)).toEqual(offers);
  });

  test('each choice says how long it is, and a night shift stays one when its start is retyped', () => {
    const [, { shown, input }] = choicesFor(12, '19', '730');
    expect(written(shown)).toBe('19:00 to 07:30 the next day (12 h 30 min)');
    const start = { text: '730', tappedHalf: input.start.tappedHalf };
    expect(send(12, { ...input, start }).answer.result).toBe('720');
  });

  test('a shift of up to twelve hours, typed as on a dial, is never taken for a longer night', () => {
    check(
      fc.property(
        fc.nat(DAY - 1),
        fc.integer({ min: 1, max: 720 }),
        fc.constantFrom(12, 24),
        (start, length, clock) => {
          const { answer, fieldErrors } = send(
            clock,
            shift(dialText(start), dialText((start + length) % DAY))
          );
          const first =
            answer ?? send(clock, fieldErrors.shifts.within.error.mends[0].input).answer;
          expect(first.result).toBe(String(length));
        }
      ),
      300
    );
  });

  test('the answer gives the hours in all, and says which shift ends the next day', () => {
    const shifts = [['09:00', '17:00', 30], ['22:00', '06:00'], 135];
    expect(said(explain({ mode: 'pay', shifts, hourlyRate: '20', currency: 'NZD' }))).toMatch(
      /^Your pay is \$355.00; You worked 17 h 45 min in all.; Shift 2 ends the next day./
    );
  });

  test.each([
    [8, 8, 'Each whole hour earns 20.00'],
    [37, 1, '37 whole hours, at 20.00 each'],
  ])('the bar for %i hours has %i parts, and says what one is', (hours, parts, title) => {
    const [{ bars, legend }] = explain({ mode: 'pay', shifts: [hours * 60], hourlyRate: '20' })
      .summary.pictures;
    expect([bars[0].portions.length, written(legend[0].title)]).toEqual([parts, title]);
  });

  test('is all the minutes times the rate, which the last running total shows too', () => {
    const timed = fc
      .tuple(fc.nat(DAY - 1), fc.integer({ min: 60, max: 720 }), fc.nat(60))
      .map(([start, span, rest]) => [
        [timeText(start), timeText(start + span), rest],
        10 * (span - rest),
      ]);
    const onPayslip = fc.nat(1200).map((hundredths) => [(hundredths * 6) / 10, hundredths * 6]);
    check(
      fc.property(upTo50(fc.oneof(timed, onPayslip)), decimals, (rows, hourlyRate) => {
        const shifts = rows.map(([saved]) => saved);
        const tenths = total(rows.map(([, each]) => each));
        const { result } = explain({ mode: 'pay', shifts, hourlyRate });
        expect(exactly(result)).toBe(exactly(`${tenths}/600*${hourlyRate}`));
        if (rows.length === 1) return;
        const last = runningTotalsFor(list, CLOCKS[24])(list.toInput(shifts, CLOCKS[24]))(
          shifts.length - 1
        );
        expect(last.numerator * 10n).toBe(BigInt(tenths) * last.denominator);
      }),
      60
    );
  });

  test('a pasted timesheet fills in from, to and break', () => {
    const { rows } = pastedRows(
      list.row,
      shift('9:00\t17:00\t30\r\n10:00 - 14:30', ''),
      CLOCKS[24]
    );
    expect(send(24, ...rows).question.shifts).toEqual([
      ['09:00', '17:00', 30],
      ['10:00', '14:30'],
    ]);
  });
});

test.each([
  [{ mode: 'pay', durationMin: 439.8, hourlyRate: '20' }, { shifts: [439.8] }, '146.6'],
  [{ mode: 'countBack', end: '09:10', durationMin: 105 }, { partsMin: [105] }, '07:25'],
])('%j still has its answer', (earlier, list, result) => {
  const { durationMin: _, ...rest } = earlier;
  expect(explain(earlier)).toEqual({ ...explain({ ...rest, ...list }), result });
});
