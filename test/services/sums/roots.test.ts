import { ruleOf, shownAnswer } from '@/services/questions';
import { applyPaste, applyPress, applyTyped, BLANK_CALCULATOR } from '@/services/typing';

import { typed } from '../../support/keypad';
import { sum, translatorFor, written } from '../../support/sums';

test.each([
  ['r16', '4'],
  ['r0', '0'],
  ['-r0', '0'],
  ['r16+9', '13'],
  ['r(16+9)', '5'],
  ['r9^2', '9'],
  ['r4^3^2', '512'],
  ['r((-3)^2)', '3'],
  ['-r4', '-2'],
  ['-r4^2', '-4'],
  ['rr16', '2'],
  ['r25%', '0.5'],
  ['100+r25%', '100.5'],
  ['r2|1|4', '1|1|2'],
  ['r9/16', '0.1875'],
  ['2^r4', '4'],
  ['2^-r4', '0.25'],
  ['?*r9=12', '4'],
  ['r2', '~1.41421356237309504880168872421'],
  ['r1|2', '~0.707106781186547524400844362105'],
])('%s is %s', (text, result) => expect(sum(text).result).toBe(result));

test.each([
  ['r(9+16)', 'Brackets first: r25', 'Find the square root: 5'],
  ['2*r9', 'Roots first: 2*3', 'Now multiply: 6'],
  ['r9^2', 'Roots first: 3^2', 'Work out the power: 9'],
  ['rr16', 'Start with the inside root: r4', 'Find the square root: 2'],
  ['-r4', 'The root comes before the minus sign: -2'],
  ['r25%', 'Percent means hundredths: r0.25', 'Find the square root: 0.5'],
])('the steps of %s', (text, ...steps) => {
  expect(sum(text).steps.map((step) => `${written(ruleOf(step, false))}: ${step.after}`)).toEqual(
    steps
  );
});

test.each([
  ['r-4', 'A negative number has no square root.', 'r-4'],
  ['1+r(2-6)^2', 'A negative number has no square root.', 'r(2-6)'],
  ['r', 'Type a number after √', 'r'],
  ['r+2', 'Type a number after √', 'r'],
  ['2r9', 'Put × between 2 and √', '2r', '2*r9'],
  ['2_r9', 'Put a sign in the gap between 2 and √9', '_'],
  ['1+9r', 'The root sign goes before its number.', 'r', '1+r9'],
  ['r?=3', 'This one is too tricky to solve here.', '?'],
  ['5=1+r(2*?)', 'This one is too tricky to solve here.', '?'],
  ['r?|4=3', 'This one is too tricky to solve here.', '?|4'],
])('%s is refused: %s', (text, message, marked, ...mends) => {
  const { refusal, mends: offered } = sum(text);
  expect(written(refusal)).toBe(message);
  expect(text.slice(refusal.textRange.start, refusal.textRange.end)).toBe(marked);
  expect(offered.map((mend) => mend.text)).toEqual(mends);
});

test.each([
  ['7+9=r', 'r16'],
  ['7+9=rr', 'rr16'],
  ['7+9=r+1', 'r16+1'],
  ['2+3=r16', 'r16'],
  ['2+3=rr(', 'rr('],
  ['2+3=r1U', 'r5'],
  ['2-3=r', 'r(-1)'],
  ['r9<D', '9'],
  ['2r9<D', '2_9'],
  ['2+r9<<D', '2_r9'],
  ['2+r9<<D*', '2*r9'],
  ['rrr(rrr', 'rrr(rr'],
])('the keys %s leave %s', (keys, text) => expect(typed(keys).draft.text).toBe(text));

test('the root of an answer uses its exact value, and says whose root it is', () => {
  expect(shownAnswer(typed('1/9=r*3=').answer, null)).toBe('1');
  expect(written(typed('7+9=r').note)).toBe('This is the root of your last answer.');
  expect(typed('7+9=r4').note).toBeUndefined();
  expect(applyTyped(typed('7+9=r'), '4', 'point').draft.text).toBe('r4');
});

test.each([
  ['√16', 'r16'],
  ['sqrt(16)+9', 'r(16)+9'],
  ['the square root of 16', 'r16'],
  ['root 16', 'r16'],
  ['te pūtakerua o te 16', 'r16'],
  ['√¼', 'r1|4'],
  ['2x√9', '2*r9'],
  ['∛27', '27^(1/3)'],
  ['√∛64', 'r(64^(1/3))'],
  ['∛√64', 'r64^(1/3)'],
  ['2√9', ['2*r9']],
  ['√9/16', ['r9|16', 'r9/16']],
])('%s, typed or pasted, gives %j', (text, expected) => {
  const byKeyboard = [...text].reduce(
    (state, key) => applyTyped(state, key, 'point'),
    BLANK_CALCULATOR
  );
  for (const state of [byKeyboard, applyPaste(BLANK_CALCULATOR, text, 'point')]) {
    const { draft, message } = applyPress(state, 'equals', false);
    expect(message?.mends.map((mend) => mend.text) ?? draft.text).toEqual(expected);
  }
});

test.each([
  ['en', '-r4', 'the negative of, the square root of four'],
  ['de', 'r9+1', 'Wurzel aus neun, plus eins'],
  ['mi', 'r9+r4', 'te pūtakerua o te iwa, tāpirihia te, pūtakerua o te whā'],
])('in %s, %s is said as "%s"', (language, text, words) => {
  expect(translatorFor(language).toSpeechText(text)).toBe(words);
});
