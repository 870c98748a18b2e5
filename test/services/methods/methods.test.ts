import * as fc from 'fast-check';

import { meaningOf, roughEstimateFor } from '@/services/methods';
import { methodsFor, offersMethod } from '@/services/methods/lines/methodsFor';

import { faultsIn } from '../../support/methodCheck';
import {
  check,
  fractions,
  joined,
  numbers,
  operators,
  roots,
  sum,
  sums,
  translatorFor,
  upTo,
  written,
} from '../../support/sums';

const best = (text) => methodsFor(sum(text).steps[0])[0];

test.each([
  ['8+5', 'frames', '8+2=10 10+3=13'],
  ['199+1', 'jumps', '9+1=10 190+10=200'],
  ['13-5', 'frames', '13-3=10 10-2=8'],
  ['52-27', 'jumps', '3+20+2=25'],
  ['1000-1', 'jumps', '10-1=9 990+9=999'],
  ['3-8', 'jumps', '3-3=0 8-3=5 0-5=-5'],
  ['7*6', 'dots', '5*6=30 2*6=12 30+12=42'],
  ['23*47', 'grid', '20*40=800 20*7=140 3*40=120 3*7=21 800+140+120+21=1081'],
  ['3.5*100', 'shift', '3.5*100=350'],
  ['17/5', 'groups', '5*3=15 17-15=2 2/5=0.4 3+0.4=3.4'],
  ['1/3', 'pies', '1/3=1|3 1|3=~0.3333'],
  ['156/12', 'jumps', '156-120=36 36-36=0 10+3=13'],
  ['0.1+0.2', 'frames', '2+1=3 3/10=0.3'],
  ['4.50*3', 'grid', '4*3=12 0.5*3=1.5 12+1.5=13.5'],
  ['80+15%', 'square', '15%=10%+5% 80/10=8 8/2=4 8+4=12'],
  ['2|3*18', 'bars', '18/3=6 2*6=12'],
  ['1003-998', 'jumps', '2+3=5'],
  ['20-13.45', 'jumps', '0.05+0.5+6=6.55'],
  ['9*9', 'dots', '10*9=90 90-9=81'],
  ['4.99*2', 'jumps', '5*2=10 0.01*2=0.02 10-0.02=9.98'],
  ['0.5*8', 'bars', '0.5=1|2 8/2=4'],
  ['2|3|4-1|1|2', 'pies', '2-1=1 1|2=2|4 3-2=1 3|4-2|4=1|4 1+1|4=1|1|4'],
  ['5^2', 'dots', '5^2=5*5 5*5=25'],
])('%s is shown with %s', (text, picture, facts) => {
  const method = best(text);
  expect(method.picture.kind).toBe(picture);
  expect(method.lines.flatMap(({ values }) => values.sum ?? []).join(' ')).toBe(facts);
});

test('percentages with fractions in them, such as 33⅓%, have true methods', () => {
  const percent = joined(fc.constantFrom('', '-'), fc.oneof(fractions, upTo(120)), '%');
  check(
    fc.property(joined(percent, operators, percent), (text) => {
      expect((sum(text).steps ?? []).flatMap(faultsIn)).toEqual([]);
    }),
    300
  );
});

test('sentences fit 0, 1 and negative numbers', () => {
  expect(written(best('1^2').picture.says)).toBe('1 row of 1 is 1 × 1');
  expect(best('0%*80').lines.map(written)).toEqual(['Zero percent is none of it. 0% × 80 = 0']);
  expect(written(sum('5-?=8').steps[0].rule)).toBe(
    'To find the part taken away, subtract 8 from 5'
  );
});

test('a percentage that is only simplified is offered no method', () => {
  expect(offersMethod(sum('6|4%').steps[0])).toBe(false);
});

test('awkward numbers get a size check, and easy ones do not', () => {
  expect(written(roughEstimateFor(sum('19.7*5.2').steps[0]))).toBe('About 20 × 5, so about 100.');
  expect(roughEstimateFor(sum('7*6').steps[0])).toBeUndefined();
});

test('every + − × ÷ of whole numbers up to 9,999 has a true method with a picture', () => {
  const whole = fc.oneof(
    upTo(21),
    upTo(130),
    upTo(9999),
    joined(upTo(99, 1), fc.constantFrom('0', '00'))
  );
  check(
    fc.property(joined(whole, operators, whole), (text) => {
      fc.pre(!text.endsWith('/0'));
      expect(best(text).picture).toBeDefined();
      expect(faultsIn(sum(text).steps[0])).toEqual([]);
    }),
    3000
  );
});

test('every line of every method is true, ends at the answer, and can be said in each language', () => {
  const signed = joined(fc.constantFrom('', '-'), numbers);
  const powers = joined(
    '(',
    signed,
    ')^',
    fc.constantFrom('1', '3', '-2', '0.5', '(1/3)', '1.5', '-0.5')
  );
  const wordings = ['en', 'mi', 'de'].map((language) => translatorFor(language));
  check(
    fc.property(
      fc.oneof(sums, joined(signed, operators, signed), powers, roots),
      fc.constantFrom(...wordings),
      (text, { toSpeechText }) => {
        const { steps = [] } = sum(text);
        expect(steps.flatMap(faultsIn)).toEqual([]);
        for (const { lines, picture } of steps.flatMap((step) => methodsFor(step))) {
          expect(toSpeechText(...lines, picture?.says ?? '')).not.toMatch(/NaN|undefined|\{\{/);
        }
      }
    ),
    1500
  );
});

test.each([
  ['67', '60 7', '60', '70', 'blocks'],
  ['1402', '1000 400 0 2', '1400', '1500', 'blocks'],
  ['14', '10 4', '10', '20', 'frames'],
  ['0.25', '0 0.2 0.05', '0.2', '0.3', 'square'],
  ['1|3|4', '', '1', '2', 'pies'],
  ['-~3.5', '3 0.5', '-4', '-3', undefined],
  ['0', '0', '-5', '5', 'frames'],
  ['-5', '5', '-10', '0', undefined],
  ['0.3', '0 0.3', '0', '1', 'square'],
])('what %s means', (number, worths, low, high, amount) => {
  const meaning = meaningOf(number);
  expect(meaning.digits.map(({ worth }) => worth).join(' ')).toBe(worths);
  expect(meaning.line).toMatchObject({ low, high });
  expect(meaning.amount?.kind).toBe(amount);
});
