import { methodsFor } from '@/services/methods';
import { answerInForm, stepInForm } from '@/services/questions';

import { faultsInMoves } from '../../support/moveCheck';
import { sum } from '../../support/sums';

const FRACTIONS = ['0|3', '1|1', '2|1', '6|3', '2|0|5', '1|5|4', '-1|5|4'];
const NUMBERS = [...FRACTIONS, '0', '1.', '7', '0.50', '-4.9', '0|1%', '1|2%', '100.1%'];
const EXPONENTS = ['0', '1|1', '6|3', '1|2', '-1'];

const pairs = (write, seconds = NUMBERS) => NUMBERS.flatMap((a) => seconds.map((b) => write(a, b)));

function stepsInEveryForm(text) {
  const answer = sum(text);
  if (!answer.ok) return [];
  const { forms } = answerInForm(answer, { places: null });
  return answer.steps.flatMap((step) => [
    step,
    ...forms.map((form) => stepInForm(step, answer, form)),
  ]);
}

test.each([
  ...[...'+-*/'].map((sign) => [sign, pairs((a, b) => a + sign + b)]),
  ['powers', pairs((a, b) => `(${a})^${b}`, EXPONENTS)],
  ['single numbers and roots', pairs((a, root) => root + a, ['', 'r'])],
  ['equations', pairs((a, sign) => `?${sign}${a}=2|1`, [...'+-*/'])],
])('awkward numbers keep the rules of moves: %s', (_, texts) => {
  const distinct = new Map();
  for (const step of texts.flatMap(stepsInEveryForm))
    for (const language of ['en', 'de']) {
      const methods = methodsFor(step, language);
      distinct.set(JSON.stringify([step.operands, methods]), [step, methods]);
    }
  expect(distinct.size).toBeGreaterThan(NUMBERS.length);
  expect([...distinct.values()].flatMap((shown) => faultsInMoves(...shown))).toEqual([]);
});

test.each([
  ['1|1/2|1', '1|2'],
  ['2|1*3|1', '6'],
  ['6|1/3|4', '8'],
])('the methods for %s end at %s', (text, result) => {
  const methods = methodsFor(sum(text).steps[0]);
  expect(new Set(methods.map((method) => method.result))).toEqual(new Set([result]));
});
