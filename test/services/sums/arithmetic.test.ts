import * as fc from 'fast-check';

import { ruleOf, shownAnswer } from '@/services/questions';

import { exactly } from '../../support/reference';
import { check, sum, sums, written } from '../../support/sums';

test.each([
  ['2+3*4', '14'],
  ['0.1+0.2', '0.3'],
  ['1-0.9-0.1', '0'],
  ['1/3*3', '1'],
  ['1/6', '~0.1667'],
  ['-.25*.25', '-0.0625'],
  ['-3^2', '-9'],
  ['(-3)^2', '9'],
  ['5+-3^2', '-4'],
  ['5--3', '8'],
  ['-(3-3)', '0'],
  ['2^3^2', '512'],
  ['10^-7', '0.0000001'],
  ['9^0.5', '3'],
  ['8^(1/3)', '2'],
  ['(-8)^(1/3)', '-2'],
  ['(-1)^(10^99+1)', '-1'],
  ['2^0.5', '~1.414'],
  ['2^0.5*2^0.5', '~2'],
  ['2^0.5*2^0.5-2', '~0'],
  ['10^26+2^0.5-10^26', '~1.414'],
  ['10^99+2^0.5-10^99', '~1.414'],
  ['-(2^0.5)*10^40', '-~14142135623730950488016887242096980785696.72'],
  ['(10^40+1)^0.5-10^20', '~0.000000000000000000005'],
  ['6/11', '~0.5455'],
  ['100%-12|1|2%', '87|1|2%'],
  ['10^100', `1${'0'.repeat(100)}`],
  ['100-10%', '90'],
  ['900/10%', '9000'],
  ['80+15%*80', '92'],
  ['10%+5%', '15%'],
  ['100+10%+5%', '115.5'],
  ['100+(10%+5%)', '115'],
  ['50+-10%', '45'],
  ['10%+5%+3', '3.15'],
  ['1|2+1|3', '5|6'],
  ['2|3|4-1|1|2', '1|1|4'],
  ['-2|3|4+1', '-1|3|4'],
  ['1|2^2', '1|4'],
  ['6|4', '1|1|2'],
])('%s is %s', (text, answer) => {
  expect(shownAnswer(sum(text), null)).toBe(answer);
});

// The expected digits come from Python's decimal module.
test.each([
  ['2^0.5', '~1.41421356237309504880168872421'],
  ['1.005^360', '~6.02257521226321618405404680892'],
  ['0.3^-7.77', '~11554.9441537111555860973285750'],
  ['(1+10^-40)^(10^40)', '~2.71828182845904523536028747135'],
])('%s keeps 30 true digits', (text, result) => {
  expect(sum(text).result).toBe(result);
});

test.each([
  ['2+3*4', ['Multiply before adding', 'Now add']],
  ['9-8/2', ['Divide before subtracting', 'Now subtract']],
  ['9-4+2', ['Work left to right', 'Now add']],
  ['8/2*4', ['Work left to right', 'Now multiply']],
  ['2*3+(4+1)', ['Brackets first', 'Multiply before adding', 'Now add']],
  ['2*3^2', ['Powers first', 'Now multiply']],
  ['2^3^2', ['Start with the top power', 'Work out the power']],
  ['-3^2', ['The power comes before the minus sign']],
  ['-(-3)', ['The opposite of a negative is positive']],
  ['((2+3))', ['Add']],
  ['(5)', []],
  ['100-10%', ['10% of 100 is 10', 'Now subtract']],
  ['15%*80', ['15% of 80 is 12']],
  ['80+80*15%', ['Multiply before adding', 'Now add']],
  ['1|2+1|3', ['Add the fractions']],
])('%s gives its real reasons', (text, rules) => {
  expect(sum(text).steps.map((step) => written(ruleOf(step, false)))).toEqual(rules);
});

test('an inexact answer can be carried on, until its digits would run out', () => {
  const root = sum('2^0.5').result;
  const carried = Array.from({ length: 60 }).reduce((last) => sum(`${last}+1`).result, root);
  expect(shownAnswer(sum(`(${carried}-60)^2/4`), 0)).toBe('~1');
  expect(shownAnswer(sum(`${root}^2`), null)).toBe('~2');
  expect(sum(`${root}*10^40`).refusal.key).toBe('sum.tooInexact');
  expect(shownAnswer(sum('~2+0.25'), null)).toBe('~2.25');
});

test('a negative result keeps its brackets as a base and after an operator', () => {
  expect(sum('(2-5)^2-(1-4)').steps.map((step) => step.after)).toEqual([
    '(-3)^2-(1-4)',
    '(-3)^2-(-3)',
    '9-(-3)',
    '12',
  ]);
});

test.each([
  ['', 'Type a sum first.', ''],
  ['2+', 'Type a number after +', '+'],
  ['*2', 'Type a number before ×', '*'],
  ['2(3)', 'Put × between 2 and (', '2(', '2*(3)'],
  ['(1)(2)', 'Put × between ) and (', ')(', '(1)*(2)'],
  ['2?=6', 'Put × between 2 and ?', '2?', '2*?=6'],
  ['(2+3', 'This bracket needs closing.', '(', '(2+3)'],
  ['2*(?+3=8', 'This bracket needs closing.', '(', '2*(?+3)=8'],
  ['2+3)*4', 'This bracket was never opened.', ')', '(2+3)*4', '2+3*4'],
  ['(1+2)|8', 'This fraction needs a top and a bottom.', '|8', '(1+2)/8'],
  ['3|4=?|', 'This fraction needs a top and a bottom.', '?|'],
  ['3=?|2.5', 'A fraction is made of two or three whole numbers.', '?|2.5', '3=(?/2.5)'],
  ['6/1.5|2', 'A fraction is made of two or three whole numbers.', '1.5|2', '6/(1.5/2)'],
  ['2*()', 'Put a number inside the brackets.', '()'],
  ['1|+2', 'This fraction needs a top and a bottom.', '1|'],
  ['1.2.3', 'A number can have only one point.', '1.2.3'],
  ['7/0', "You can't share into 0 groups", '0'],
  ['1|0', "You can't share into 0 groups", '1|0'],
  ['7/(3-3)', "You can't share into 0 groups", '(3-3)'],
  ['1/(3^0.5*3^0.5-3)', "You can't share into 0 groups", '(3^0.5*3^0.5-3)'],
  ['0^-1', "You can't share into 0 groups", '0^-1'],
  ['0^0', '0 to the power of 0 has no agreed answer.', '0^0'],
  ['0^(2-2)', '0 to the power of 0 has no agreed answer.', '0^(2-2)'],
  ['(-4)^0.5', 'A negative number has no root of this kind.', '(-4)^0.5'],
  ['9^9^9', 'This number is too big to work out here.', '9^9^9'],
  ['10^100*2', 'This number is too big to work out here.', '10^100*2'],
  ['10^-101', 'This number is too close to 0 to work out here.', '10^-101'],
])('%j is refused: %s', (text, message, marked, ...mends) => {
  const outcome = sum(text);
  const { start = 0, end = 0 } = outcome.refusal.textRange ?? {};
  expect(written(outcome.refusal)).toBe(message);
  expect(text.slice(start, end)).toBe(marked);
  expect(outcome.mends.map((mend) => mend.text)).toEqual(mends);
});

test.each([
  '1'.repeat(50_001),
  `${'1+'.repeat(20_000)}1`,
  `${'('.repeat(999)}1`,
  `${'-'.repeat(2400)}0^0`,
])('enormous input %# is refused, not thrown', (text) => expect(sum(text).ok).toBe(false));

test('every step keeps the value, follows from the last, and changes only what it highlights', () => {
  check(
    fc.property(sums, (text) => {
      const outcome = sum(text);
      if (!outcome.ok) {
        if (!/tooBig|tooSmall/.test(outcome.refusal.key))
          expect(() => exactly(text)).toThrow(RangeError);
        return;
      }
      fc.pre(!outcome.result.includes('~'));
      const value = exactly(text);
      expect(exactly(outcome.result)).toBe(value);
      outcome.steps.forEach((step, index) => {
        expect(step.before).toBe(outcome.steps[index - 1]?.after ?? text);
        expect(exactly(step.after)).toBe(value);
        expect(step.after.slice(0, step.resultStart)).toBe(
          step.before.slice(0, step.highlightStart)
        );
        expect(step.after.slice(step.resultEnd)).toBe(step.before.slice(step.highlightEnd));
      });
    }),
    2000
  );
});

test('roots agree with floating point to its last digits', () => {
  check(
    fc.property(
      fc.integer({ min: 1, max: 99999 }),
      fc.integer({ min: -999, max: 999 }),
      (base, exponent) => {
        const { result } = sum(`${base / 100}^${exponent / 100}`);
        fc.pre(!result.includes('|'));
        expect(Number(result.replace('~', '')) / (base / 100) ** (exponent / 100)).toBeCloseTo(
          1,
          12
        );
      }
    )
  );
});

test('any text at all gets an answer or a message', () => {
  check(
    fc.property(fc.string({ unit: fc.constantFrom(...'0019.|%~+-*/^r()?= a') }), (text) => {
      const outcome = sum(text);
      expect(outcome.ok ? outcome.result : written(outcome.refusal)).not.toMatch(
        /^$|NaN|undefined/
      );
    }),
    5000
  );
});
