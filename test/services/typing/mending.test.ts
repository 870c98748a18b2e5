import * as fc from 'fast-check';

import { applyMend, isTypable, otherSideOffer, standingAnswer } from '@/services/typing';

import { press, typed } from '../../support/keypad';
import { check, sums, written } from '../../support/sums';

const mendsOf = ({ message }) => message.mends.map(({ text }) => text);

test.each([
  ['3-4<D', '3_4'],
  ['3.49-12.99<<<<<D', '3.49_12.99'],
  ['2^3<D', '2_3'],
  ['2(3)<<D', '2_3)'],
  ['(2)3<D', '(2_3'],
  ['2?3<D', '2_3'],
  ['2%3<D', '2_3'],
  ['1|2<D', '1_2'],
  ['3*-4<<D', '3_-4'],
  ['1/3=+2<D', '1|3_2'],
  ['(3)-4<<D', '(3-4'],
  ['2|?|4<<D', '2||4'],
  ['-3<D', '3'],
  ['3-4<D+', '3+4'],
  ['3-4<D-', '3-4'],
  ['3-4<D<*', '3*4'],
  ['3-4<D.', '3.4'],
  ['3/4<D|', '3|4'],
  ['2%3<D%', '2%3'],
  ['3-4<D5', '3_54'],
  ['3+4-5<<DDD', '3-5'],
  ['3-1.5<<<DDD-2.5+', '-2.5+1.5'],
  ['1+2+3<DDD>', '1+3'],
  ['1+2+3<DDD=', '1+3'],
  ['3+?=5<D=', '3+?=5'],
  ['5=3+?<<<D=', '5=3+?'],
  ['?+35<=', '?+3=5'],
  ['3+?<<<=', '3+?='],
])('%s leaves %s', (keys, text) => {
  expect(typed(keys).draft.text).toBe(text);
});

test('"=" names a gap and puts the cursor in it', () => {
  const calculator = typed('3.49-12.99<<<<<D>>>=');
  expect(written(calculator.message.refusal)).toBe('Put a sign in the gap between 3.49 and 12.99');
  expect(press(press(calculator, '+'), '=').answer.result).toBe('16.48');
});

test('deleting a gap joins two numbers only if the offer is taken', () => {
  const calculator = typed('3-4<DD');
  expect([calculator.draft.text, mendsOf(calculator)]).toEqual(['3_4', ['34']]);
  expect(mendsOf(typed('1.5-2.5<<<DD'))).toEqual([]);
});

test('"=" inside a sum with no "?" works it out', () => {
  expect(typed('12+4<<=').answer.result).toBe('16');
});

test.each([
  ['1|4+1|4=|3=', '1|6'],
  ['1|2+1=|3=', '1|2'],
  ['1/3=|2=', '1|6'],
  ['1/2=|5=', '0.1'],
  ['2-8=|3=', '-2'],
])('the fraction key divides an answer that cannot be a top, and says so: %s', (keys, result) => {
  const { answer, note } = typed(keys);
  expect([answer.result, written(note)]).toEqual([result, 'A fraction bar means divide.']);
});

test('a whole answer becomes the top of a fraction', () => {
  expect(typed('1+1=|3').draft.text).toBe('2|3');
});

test('a replaced sign is said until the next sign, and beside the answer', () => {
  for (const keys of ['3*-', '3*-2', '3*-2='])
    expect(written(typed(keys, true).note)).toBe('− has replaced ×');
  expect(written(typed('3+*').note)).toBe('× has replaced +');
  for (const keys of ['3*-2+', '3*-2=7', '3++']) expect(typed(keys, true).note).toBeUndefined();
});

test.each([
  ['8+4=?+5', '?+5=12'],
  ['8+4=5+?=', '5+?=12'],
  ['8+4=?+', undefined],
  ['8+4=7+5', undefined],
  ['8+4=C?+5', undefined],
  ['3+?=5=?+1', undefined],
])('after %s the offer is %s', (keys, text) => {
  expect(otherSideOffer(typed(keys).draft)?.text).toBe(text);
});

test('the answer that is offered as the other side stays exact', () => {
  const calculator = typed('1/3=?/3==');
  expect(press(applyMend(calculator, calculator.message.mends[0]), '=').answer.result).toBe('1');
});

test('undo after "=" gives the sum back', () => {
  expect(typed('2+3=U')).toMatchObject({ draft: { text: '2+3' }, answer: null });
  expect(typed('2+3=UU').draft.text).toBe('2+');
});

const numbersIn = ({ text }) => text.match(/[\d.]+/g) ?? [];
const digitsIn = (text) => text.replace(/\D/g, '');
const seen = ({ draft, answer }) => [draft.text, answer?.result];

function expectNumbersKept({ draft }, key, { draft: next, message }) {
  const [front, back] = [draft.text.slice(0, draft.cursor), draft.text.slice(draft.cursor)];
  if (/[\d.]/.test(key)) {
    const withoutZeros = (text) => digitsIn(text).replace(/0/g, '');
    expect(withoutZeros(next.text)).toBe(withoutZeros(front + (message ? '' : key) + back));
    if (key !== '.') expect(numbersIn(next).length).toBeGreaterThanOrEqual(numbersIn(draft).length);
  } else if (key === 'D' && /[\d.]$/.test(front) && !message) {
    const gone = draft.carried && !next.carried ? draft.carried.length : 1;
    expect(numbersIn(next)).toEqual(numbersIn({ text: front.slice(0, -gone) + back }));
  } else if (draft.carried === next.carried) {
    // A sign that is typed inside a number cuts it there, and nowhere else.
    const cut = numbersIn({ text: `${front} ${back}` });
    expect([numbersIn(draft), cut]).toContainEqual(numbersIn(next));
  }
}

test('no keys or cursor moves lose a digit or join two numbers, and undo takes each change back', () => {
  const edits = fc.array(fc.constantFrom(...'0127+-*/^r()?.|%==DDDDD<<<<<<>U'), {
    maxLength: 40,
    size: 'max',
  });
  check(
    fc.property(sums, edits, fc.boolean(), (start, keys, simple) => {
      let before = typed(start);
      for (const key of keys) {
        const after = press(before, key, simple);
        expect(isTypable(after.draft)).toBe(true);
        if (key !== 'U') {
          if (!standingAnswer(before)) expectNumbersKept(before, key, after);
          if (String(seen(after)) !== String(seen(before)))
            expect(seen(press(after, 'U'))).toEqual(seen(before));
        }
        before = after;
      }
    }),
    400
  );
});
