import * as fc from 'fast-check';

import { answerInForm, stepInForm, summariseEntry } from '@/services/questions';
import { phrase } from '@/types/phrase';
import { DIVISION_FORMS } from '@/types/settings';

import { holds } from '../../support/reference';
import { check, joined, sum, sums, translatorFor, upTo, written } from '../../support/sums';

const inForm = (text, choice) => answerInForm(sum(text), { places: null, ...choice });

test.each([
  ['8+5', '13', '13'],
  ['12/4', '3', '3'],
  ['17/5', '3.4', '3.4; 3, with 2 left over; 3 2/5'],
  ['-17/5', '−3.4', '−3.4; −3 2/5'],
  ['17/5+1', '4.4', '4.4; 4 2/5'],
  ['(2.5+2.5)/2', '2.5', '2.5; 2 1/2'],
  ['1/3', '≈ 0.3333', '≈ 0.3333; 1/3; ≈ 33.33%; ≈ 0.3333333333'],
  ['100/7', '≈ 14.29', '≈ 14.29; 14, with 2 left over; 14 2/7; ≈ 14.28571429'],
  ['28000/12', '≈ 2 333.33', '≈ 2 333.33; 2 333, with 4 left over; 2 333 1/3; ≈ 2 333.333333'],
  ['2.50+1.20', '3.70', '3.70; 3 7/10'],
  ['?+1.25=3.75', '2.50', '2.50; 2 1/2'],
  ['2.50+2.50', '5', '5'],
  ['0.1+0.2', '0.3', '0.3; 3/10; 30%'],
  ['1.001+1', '2.001', '2.001'],
  ['1|2+1|4', '3/4', '0.75; 3/4; 75%'],
  ['10%+5%', '15%', '0.15; 3/20; 15%'],
  ['2^0.5', '≈ 1.414', '≈ 1.414; ≈ 1.414213562'],
  ['2^0.5*2^0.5/2', '≈ 1', '≈ 1'],
])('%s is %s, and can be %s', (text, usual, all) => {
  const { value, forms } = inForm(text);
  expect(written(value)).toBe(usual);
  expect(forms.map((chosen) => written(inForm(text, { chosen }).value)).join('; ')).toBe(all);
});

test('fixed places round the decimal, and leave the other forms on offer', () => {
  const at = (places, chosen) => inForm('1|16+1|16', { places, chosen }).value;
  expect([at(2), at(4), at(2, 'fraction'), at(2, 'moreDigits')]).toEqual([
    '~0.13',
    '0.1250',
    '1|8',
    '0.125',
  ]);
  expect(inForm('2.50+1.20', { places: 1 }).value).toBe('3.7');
});

test('the remembered form is only for whole-number divisions that it fits', () => {
  const formOf = (text, divisionForm) => inForm(text, { divisionForm }).form;
  expect(['9/2', '(4+5)/2', '3/4', '4.5/2', '8/2'].map((text) => formOf(text, 'leftOver'))).toEqual(
    ['leftOver', 'leftOver', 'decimal', 'decimal', 'decimal']
  );
  expect(['3/4', '0.1+0.2'].map((text) => formOf(text, 'fraction'))).toEqual([
    'fraction',
    'decimal',
  ]);
});

test.each([
  ['28000/12', 'decimal', '~2333.33'],
  ['17/5', 'fraction', '3|2|5'],
  ['2.50+1.20', 'decimal', '3.70'],
  ['3*?=1', 'decimal', '?=~0.3333'],
])('the last step of %s as a %s ends in %s', (text, form, after) => {
  const answer = sum(text);
  expect(stepInForm(answer.steps.at(-1), answer, form).after).toBe(after);
});

test('a sentence says "about" where a sum has ≈', () => {
  const found = phrase('percent.found.percent', { part: '1', percent: '~33.33%', whole: '3' });
  expect(translatorFor('de').toFigures(found)).toBe('1 sind ungefähr 33.33% von 3');
  expect(written(phrase('percent.partIs', { percent: '~33.33%', part: '1' }))).toBe(
    'About 33.33% is 1'
  );
  expect(written(phrase('workings.missingIs', { number: '-~0.3333' }))).toBe(
    'The missing number is about −0.3333.'
  );
});

test('every offered form equals the exact value, and is the same in history', () => {
  check(
    fc.property(
      fc.oneof(sums, joined(upTo(9999), '/', upTo(120, 1))),
      fc.constantFrom(null, null, 0, 1, 2, 3, 4),
      (text, places) => {
        const answer = sum(text);
        fc.pre(answer.ok);
        const entry = { ...answer, tokens: { mode: 'sum', text } };
        for (const chosen of answerInForm(answer, { places }).forms) {
          const choice = {
            places,
            chosen,
            divisionForm: DIVISION_FORMS.find((form) => form === chosen),
          };
          const { form, value, exact } = answerInForm(answer, choice);
          const { whole, left } = value.values ?? {};
          const groups = answer.steps.at(-1)?.operands[1];
          const claims = left
            ? [`${text}=${whole}+${left}/${groups}`, `${left}<${groups}`]
            : [`${text}=${value}`];
          expect([...claims, `${text}=${exact.plain}`].filter((claim) => !holds(claim))).toEqual(
            []
          );
          expect([form, summariseEntry(entry, choice).found]).toEqual([chosen, value]);
        }
      }
    ),
    400
  );
});
