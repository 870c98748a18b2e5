import * as fc from 'fast-check';

import { NUMBER_FIELD, parseField } from '@/services/forms';
import { definitionOf, explain, submitForm } from '@/services/questions';

import { anyNumber } from '../../support/questions';
import { evaluate, exactly } from '../../support/reference';
import { faultsInAnswer, faultsInSteps } from '../../support/statements';
import { check, translatorFor, written } from '../../support/sums';

const compare = (first, second) => explain({ mode: 'compare', first, second });
const round = (value, place) => explain({ mode: 'round', value, place });
const linesOf = ({ steps }) => steps.map(({ line }) => written(line)).join(' ');
const english = translatorFor('en');
const size = (whole) => (whole < 0n ? -whole : whole);

function expectTrue(question) {
  const answer = explain(question);
  expect([...faultsInAnswer(question, answer, null), ...faultsInSteps(question, answer)]).toEqual(
    []
  );
  return answer;
}

describe('Which is bigger?', () => {
  test.each([
    ['0.35', '<', '0.4', '0.4 is 0.40. In the tenths, 4 is more than 3. 0.4 is bigger than 0.35.'],
    ['2|3', '<', '3|4', '2/3 is 8/12. 3/4 is 9/12. 9 is more than 8. 3/4 is bigger than 2/3.'],
    ['-3', '>', '-8', 'Compare 3 with 8. 8 is more than 3. −3 is bigger than −8.'],
    ['-9', '<', '0', 'Only −9 is below zero. 0 is bigger than −9.'],
    ['1000', '>', '999', 'Only 1 000 reaches the thousands. 1 000 is bigger than 999.'],
    ['9|4', '<', '3.1', '9/4 is 2 1/4. 3 is more than 2. 3.1 is bigger than 9/4.'],
    [
      '50%',
      '=',
      '1|2',
      '50% is 0.5. 1/2 is 0.5. There is no difference. 50% is the same size as 1/2.',
    ],
  ])('%s %s %s', (first, result, second, lines) => {
    const answer = compare(first, second);
    expect([answer.result, linesOf(answer)]).toEqual([result, lines]);
  });

  /** The same value as an unsimplified fraction, or one that is a hair away. */
  const closePairs = fc
    .tuple(anyNumber, fc.bigInt(1n, 5000n), fc.bigInt(0n, 1n))
    .map(([first, factor, extra]) => {
      const [top, bottom] = evaluate(first);
      return [first, `${top * factor + extra}|${bottom * factor}`];
    });

  test('agrees with the reference, and names true digits', () => {
    const property = fc.property(
      fc.oneof(fc.tuple(anyNumber, anyNumber), closePairs),
      ([first, second]) => {
        const { result, steps } = expectTrue({ mode: 'compare', first, second });
        const [gap] = evaluate(`${first}*1-${second}*1`);
        expect(result).toBe(gap === 0n ? '=' : gap < 0n ? '<' : '>');

        const named = steps.find(({ line }) => line.key === 'ask.compare.moreIn')?.line.values;
        if (!named) return;
        const [a, b] = [first, second].map((number) => {
          const [top, bottom] = evaluate(`${number}/10^${named.place.place}`);
          return size(top) / bottom;
        });
        expect(a / 10n).toBe(b / 10n);
        expect([a % 10n, b % 10n].map(String).sort()).toEqual([named.less, named.result]);
      }
    );
    check(property, 250);
  });

  test('a rounded number is compared only where its digits settle it', () => {
    expect(compare('~1.41', '1.414').refusal.key).toBe('ask.compare.tooClose');
    expect(compare('~1.41', '~1.41').refusal.key).toBe('ask.compare.tooClose');
    expect(compare('~1.41', '1.42').result).toBe('<');
    expect(compare('~33.3%', '0.33').result).toBe('>');
  });
});

describe('Round a number', () => {
  test.each([
    ['1367', 2, '1400', '1 367 is nearer to 1 400 than to 1 300.'],
    ['25', 1, '30', '25 is exactly halfway. The rule is to round up, to 30.'],
    ['-2.5', 0, '-3', '−2.5 is exactly halfway. The rule is to round away from zero, to −3.'],
    ['-0.3', 0, '0', '−0.3 is nearer to 0 than to −1.'],
    ['2.996', -2, '3', '2.996 is nearer to 3.00 than to 2.99.'],
    ['2|3', -2, '0.67', '2/3 is nearer to 0.67 than to 0.66.'],
    ['12.6%', 0, '13%', '12.6% is nearer to 13% than to 12%.'],
    ['1300', 2, '1300', 'There is nothing to round. Its size stays the same.'],
  ])('%s at place %d is %s', (value, place, result, note) => {
    const answer = expectTrue({ mode: 'round', value, place });
    expect([answer.result, written(answer.summary.notes[0])]).toEqual([result, note]);
  });

  test('agrees with the reference at any place', () => {
    const places = fc.oneof(fc.integer({ min: -2, max: 1 }), fc.integer({ min: -15, max: 15 }));
    const property = fc.property(anyNumber, places, (value, place) => {
      const unit = `10^${value.endsWith('%') ? place - 2 : place}`;
      const [top, bottom] = evaluate(`${value}/${unit}`);
      const away = 2n * size(top % bottom) >= bottom ? top / size(top) : 0n;
      const { result } = expectTrue({ mode: 'round', value, place });
      expect(exactly(result)).toBe(exactly(`${top / bottom + away}*${unit}`));
    });
    check(property, 250);
  });

  test('a rounded number is not rounded on digits that it lacks', () => {
    expect(round('~1.4142', -2).result).toBe('1.41');
    expect(round('~1.4142', -5).refusal.key).toBe('ask.round.tooFewDigits');
    expect(round('~1.415', -2).refusal.key).toBe('ask.round.tooFewDigits');
  });

  test.each([0.5, NaN, 1e9, undefined])('the place %p is refused', (place) => {
    expect(round('5', place).refusal.field).toBe('place');
  });

  test.each([
    ['', 3, -2],
    ['870000', 6, -2],
    ['3.14159', 3, -4],
    ['1/300', 3, -6],
  ])('“%s” is offered the places from %d to %d', (value, first, last) => {
    const places = definitionOf('round').fields.place.choices(english, { value });
    expect([places[0], places.at(-1)]).toEqual([first, last]);
  });

  test('a place that is no longer on offer is asked for again', () => {
    const { fieldErrors } = submitForm('round', { value: '12', place: 6 }, english, {
      places: null,
    });
    expect(written(fieldErrors.place.refusal)).toBe('Tap one of these.');
  });
});

describe('a signed field', () => {
  test.each([
    ['−3', '-3'],
    ['- 2 3/4', '-2|3|4'],
    ['⅔', '2|3'],
    ['-½', '-1|2'],
    ['35 %', '35%'],
    ['-12.5％', '-12.5%'],
    ['≈ -1.41', '-~1.41'],
  ])('reads %s', (typed, value) => {
    expect(parseField(NUMBER_FIELD, typed, english)).toEqual({ ok: true, value });
  });

  test.each(['--3', '3-', '%5', '5%%', '5%3', '1/0', '-', '50c'])('refuses %s', (typed) => {
    expect(parseField(NUMBER_FIELD, typed, english).ok).toBe(false);
  });

  test('is filled with any number exactly, with either separator', () => {
    const formats = fc.constantFrom(english, translatorFor('de', { decimalSeparator: 'comma' }));
    const property = fc.property(anyNumber, formats, (number, format) => {
      const { input } = NUMBER_FIELD.suggest({ kind: 'number', number }, format);
      expect(exactly(parseField(NUMBER_FIELD, input, format).value)).toBe(exactly(number));
    });
    check(property, 300);
  });
});
