import * as fc from 'fast-check';

import { CLOSED, parseField } from '@/services/forms';
import { boxesOf } from '@/services/forms/boxes';
import { definitionOf, explain, QUESTIONS, submitForm } from '@/services/questions';
import { DAY, dialText, timeText } from '@/services/time';

import { exactly } from '../../support/reference';
import {
  check,
  decimals,
  fractions,
  joined,
  sum,
  translatorFor,
  upTo,
  written,
} from '../../support/sums';

const CLOCKS = { 12: translatorFor('en', { uses24Hours: false }), 24: translatorFor('en') };
const send = (mode, inputs, clock = 24) =>
  submitForm(mode, inputs, CLOCKS[clock], { places: null });
const span = (clock, start, end, on = false) =>
  send(
    'difference',
    { start: { text: start }, end: { text: end }, nextDay: { on }, breakMin: CLOSED },
    clock
  );

describe('a span of time', () => {
  test.each([
    [12, '09:45', '12:00', false, '135'],
    [12, '9', '5', false, '480'],
    [12, '3:45', '6', false, '135'],
    [12, '10:00 pm', '12:30', true, '150'],
    [24, '10:00 pm', '12:30', true, '150'],
    [24, '22:00', '12:30', true, '870'],
    [24, '0:00', '24:00', false, '1440'],
    [24, '24:00', '6:00', true, '360'],
    [24, '24:00', '6:00', false, '360'],
    [24, '16:00', '24:00', true, '480'],
    [24, '16:00', 'midnight', false, '480'],
    [24, '9:00', '9:00', true, '1440'],
  ])('%i-hour clock: %s to %s, next day %s', (clock, start, end, on, minutes) => {
    expect(span(clock, start, end, on).answer.result).toBe(minutes);
  });

  test.each([
    [24, '16:00', '0:00', 'It ends at midnight'],
    [12, '4:00', '12:00', 'It ends at midnight'],
    [12, '5:00', '1:00', 'Did you mean 05:00 to 13:00?'],
  ])('%i-hour clock: No to midnight for %s to %s offers 8 h', (clock, start, end, label) => {
    const { mends, mendLabels } = span(clock, start, end).clarification;
    expect([written(mendLabels[1]), explain(mends[1]).result]).toEqual([label, '480']);
  });

  test('a bare end is the next such time', () => {
    check(
      fc.property(fc.nat(DAY - 1), fc.integer({ min: 1, max: 720 }), (start, length) => {
        const { answer, clarification } = span(
          12,
          dialText(start),
          dialText((start + length) % DAY)
        );
        expect((answer ?? explain(clarification.mends[0])).result).toBe(String(length));
      }),
      300
    );
  });

  test('the switch never gives more than a day unasked', () => {
    check(
      fc.property(fc.nat(DAY - 1), fc.nat(DAY - 1), (start, end) => {
        const { fieldErrors } = span(24, timeText(start), timeText(end), true);
        expect(fieldErrors?.nextDay.mends.length).toBe(end > start ? 2 : undefined);
      }),
      300
    );
  });
});

test('any decimal hours on a payslip give exactly hours times rate', () => {
  const { row } = definitionOf('pay').fields.shifts;
  check(
    fc.property(joined(upTo(200), '.', upTo(9), upTo(99)), decimals, (hours, hourlyRate) => {
      const ask = (worked) => send('pay', { shifts: [{ ...row.blank, worked }], hourlyRate });
      const first = ask({ hours, minutes: '' });
      const doubt = first.fieldErrors?.shifts.within.error.within.error;
      const { question } = doubt ? ask(doubt.mends[1].input) : first;
      const reopened = explain(JSON.parse(JSON.stringify(question)));
      expect(exactly(reopened.result)).toBe(exactly(`${hours}*${hourlyRate}`));
    }),
    300
  );
});

describe('the last answer', () => {
  test.each([
    ['convert', 'amount', 'number', '1|3', '1/3'],
    ['convert', 'amount', 'number', '~1.41421356', '≈ 1.414'],
    ['convert', 'amount', 'money', '182.13', undefined],
    ['recipe', 'serves', 'money', '4.00', undefined],
    ['recipe', 'serves', 'number', '2.5', undefined],
    ['recipe', 'serves', 'number', '5000', undefined],
    ['split', 'total', 'number', '33|1|3', '≈ 33.33'],
    ['split', 'total', 'number', '-5', undefined],
    ['split', 'total', 'measure', '2', undefined],
    ['cheaper', 'firstSize', 'money', '2.00', undefined],
    ['of', 'percent', 'percent', '33|1|3%', '33 1/3'],
    ['of', 'percent', 'percent', '1|3%', '1/3%'],
    ['addTax', 'rate', 'percent', '150%', undefined],
  ])('%s %s takes the %s %s as %s', (mode, name, kind, number, input) => {
    const field = definitionOf(mode).fields[name];
    expect((field.number ?? field).suggest({ kind, number }, CLOCKS[24])?.input).toBe(input);
  });

  test('keeps its exact value, with either separator', () => {
    const { whole } = definitionOf('of').fields;
    const sums = joined(fc.oneof(decimals, fractions), '/', upTo(999, 1));
    check(
      fc.property(sums, fc.constantFrom('point', 'comma'), (text, decimalSeparator) => {
        const format = translatorFor('en', { decimalSeparator });
        const { input } = whole.suggest({ kind: 'number', number: sum(text).result }, format);
        expect(exactly(parseField(whole, input, format).value)).toBe(exactly(text));
      }),
      300
    );
  });

  test('is still marked as rounded in what comes from it', () => {
    const { summary } = send('of', { percent: '50', whole: '≈ 1.4142' }).answer;
    expect([summary.found, summary.value.number]).toEqual(['~0.7071', '~0.7071']);
    expect(written(summary.notes[0])).toContain('not exact');
  });

  test.each([
    ['of', { percent: '50', whole: '≈ 1.4142' }, /about 0\.7071$/],
    ['percentOff', { rate: '50', amount: '≈ 1.42' }, /about 0\.71$/],
    ['change', { from: '≈ 1.5', to: '0.75' }, /about 50%$/],
  ])('is marked in the headline of %s', (mode, inputs, headline) => {
    expect(written(send(mode, inputs).answer.summary.headlines[0])).toMatch(headline);
  });
});

test.each(QUESTIONS)('every box of $mode refuses over-long text', ({ fields }) => {
  const text = `9${' '.repeat(100_000)}`;
  for (const field of Object.values(fields)) {
    const inner = field.row ?? field;
    for (const box of boxesOf(inner)) {
      const input = box.write(inner.blank, text);
      const { refusal } = parseField(field, field.row ? [input] : input, CLOCKS[24]);
      expect(written(refusal)).toContain('Make it shorter');
    }
  }
});
