import * as fc from 'fast-check';

import { explainRounded, QUESTIONS } from '@/services/questions';

import { questionsFor, sumQuestions } from '../../support/questions';
import { holds } from '../../support/reference';
import { faultsInAnswer, faultsInSteps } from '../../support/statements';
import { check } from '../../support/sums';

/** Set SUMLIGHT_RUNS to make the properties run that many times longer. */
const RUNS = Number(process.env.SUMLIGHT_RUNS ?? 1);

function expectAllTrue(question) {
  const checkedSteps = new Set();
  const faults = [null, 0, 1, 2, 3, 4].flatMap((places) => {
    const answer = explainRounded(places, question);
    if (!answer.ok) return [];
    const isNew = checkedSteps.size < checkedSteps.add(JSON.stringify(answer.steps)).size;
    return [
      ...faultsInAnswer(question, answer, places),
      ...(isNew ? faultsInSteps(question, answer) : []),
    ];
  });
  expect(faults).toEqual([]);
}

test.each([
  '5.625=5.62',
  '5.625=~5.62',
  '~11.2150=~11.21',
  '10^26+2^0.5-10^26=~0',
  '2/3=~0.6666',
  '2<2',
  '7^0.123=~1.2705',
  '3^-1.2345=~0.2577',
])('the check finds %s false', (statement) => {
  expect(holds(statement)).toBe(false);
});

test.each([
  '100%-12|1|2%',
  '10^26+2^0.5-10^26',
  '-(1/3)',
  '5-?=8',
  '0%*80',
  '1^2',
  '12/1.07',
  '2|?|4=1|2',
  '7^0.123',
  '3^-1.2345',
  '2^r2',
])('all that is shown or said for %s is true', (text) => {
  expectAllTrue({ mode: 'sum', text });
});

test('all that is shown or said for any sum or equation is true', () => {
  check(fc.property(sumQuestions, expectAllTrue), 300 * RUNS);
});

test.each(QUESTIONS)('all that is shown or said for $mode is true', (definition) => {
  check(fc.property(questionsFor(definition), expectAllTrue), 25 * RUNS);
});
