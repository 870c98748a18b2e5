import * as fc from 'fast-check';

import { typedGlyphs } from '@/components/notation/glyphs';
import { changeIn, shownAnswer, shownSum } from '@/services/questions';
import { applyPaste, BLANK_CALCULATOR, insertAnswer, questionOf } from '@/services/typing';

import { press, typed } from '../../support/keypad';
import { check, translatorFor, written } from '../../support/sums';

test.each([
  ['.5', '0.5'],
  ['007', '7'],
  ['100', '100'],
  ['0.05', '0.05'],
  ['2+*3', '2*3'],
  ['2*-3', '2*-3'],
  ['2*-+3', '2+3'],
  ['5---3', '5--3'],
  ['-3', '-3'],
  ['3+?=-5', '3+?=-5'],
  ['5=3+?', '5=3+?'],
  ['12+4<<3', '123+4'],
  ['12+4<D*', '12*4'],
  ['12+4CU', '12+4'],
  ['12+4UU', '12'],
  ['2+3=*4', '5*4'],
  ['2+3=7', '7'],
  ['2+3=D', '2+3'],
  ['2+3=DD', '2+'],
  ['2-5=^2', '(-3)^2'],
  ['1/3=+DD', ''],
])('%s leaves %s', (keys, text) => {
  expect(typed(keys).draft.text).toBe(text);
});

test('on the simple keypad a minus replaces the operator too', () => {
  expect(typed('2*-3', true).draft.text).toBe('2-3');
});

test.each([
  ['5==', '5'],
  ['2|4==', '1|2'],
  ['1/3=*3=', '1'],
  ['100/7=+1=', '~15.29'],
  ['2.50+1.20=+1=', '4.70'],
  ['1|2+1|3=*2=', '1|2|3'],
  ['2^.5=^2=', '~2'],
  ['7^99=/7^98=', '7'],
  ['2+3=CU', '5'],
])('%s shows %s', (keys, answer) => {
  expect(shownAnswer(typed(keys).answer, null)).toBe(answer);
});

test.each([
  ['1.2.', 'A number can have only one point.'],
  ['1|2|3|', 'A fraction is made of two or three whole numbers.'],
  ['2+|', 'Type the top of the fraction first.'],
  ['(%', 'Type a number before %'],
  ['1/3=+D5', 'That number is your last answer'],
  ['9'.repeat(31), 'up to 30 digits'],
  ['('.repeat(21), 'up to 20 deep'],
  [`${'1+'.repeat(200)}1`, 'up to 400 characters'],
])('a refused key (%#) says why and changes nothing', (keys, message) => {
  const calculator = typed(keys);
  expect(written(calculator.message.refusal)).toContain(message);
  expect(calculator.draft).toEqual(typed(keys.slice(0, -1)).draft);
});

test.each([
  ['1,234.50 + $79.99', '1234.50+79.99'],
  ['1.234,50 – 79,99 €', '1234.50-79.99'],
  ['1 234,5 − 15 %', '1234.5-15%'],
  ['2 x 3 * 4 · 5 × 6', '2*3*4*5*6'],
  ['2·3·4 + 2·1.5', '2*3*4+2*1.5'],
  ['$3 + $4.10.', '3+4.10'],
  ['8 / 4 : 2 ÷ 1', '8/4/2/1'],
  ['5² + 10⁻³', '5^2+10^-3'],
  ['½ + 1½ + 2 3/4 + .5', '1|2+1|1|2+2|3|4+0.5'],
  ['2 1/2 ÷ 1/2', '2|1|2/1|2'],
  ['6 / 3/4', '6/3|4'],
  ['1 000/4', '1000/4'],
  ['  12 + 7 =\r\n', '12+7'],
  ['12 + 7 = ?', '12+7'],
  ['3 + __ = 5', '3+?=5'],
  ['x + 3 = 5', '?+3=5'],
  ['3 x ? = 12', '3*?=12'],
  ['[2 + 3] ** 2', '(2+3)^2'],
])('pasting %j gives %s', (text, plain) => {
  expect(applyPaste(BLANK_CALCULATOR, text, 'point').draft.text).toBe(plain);
});

test.each(['lots plus 2', '12\n345', '12\t345', '12 34', '2²3', '½ 3', '', '1+'.repeat(5000)])(
  'an unreadable paste (%#) gets a message and keeps the sum',
  (text) => {
    const calculator = applyPaste(typed('7+'), text, 'point');
    expect([calculator.draft.text, calculator.message.ok]).toEqual(['7+', false]);
  }
);

test('an ambiguous paste offers both readings', () => {
  const { message } = applyPaste(typed('7+'), '1,234', 'point');
  expect(message.mends.map(({ text }) => text)).toEqual(['7+1234', '7+1.234']);
});

test('no sequence of keys crashes, shows NaN, or hides a typed character', () => {
  const wordings = ['en', 'mi', 'de'].map((language) => translatorFor(language));
  check(
    fc.property(
      fc.array(fc.constantFrom(...'0012379+-*/^r()?.|%===DU<<>'), { maxLength: 40, size: 'max' }),
      (keys) => {
        let calculator = BLANK_CALCULATOR;
        for (const key of keys) {
          calculator = press(calculator, key);
          const { draft, answer, message } = calculator;
          const values = [shownSum(questionOf(draft)), message?.refusal ?? ''];
          if (answer)
            values.push(
              shownAnswer(answer, null),
              ...answer.steps.flatMap((step) => changeIn(step, false))
            );
          const texts = wordings.flatMap(({ toFigures, toSpeechText }) => [
            ...values.map(toFigures),
            toSpeechText(...values),
          ]);
          expect(texts.join()).not.toMatch(/NaN|undefined|Infinity|inSum/);
          const drawn = typedGlyphs(draft).filter(({ kind }) => kind !== 'added');
          const covered = drawn.map(({ start, end }) => draft.text.slice(start, end)).join('');
          expect(covered.replace(/\^/g, '')).toBe(draft.text.replace(/\^/g, ''));
        }
      }
    ),
    400
  );
});

test.each([
  ['', '5', '5'],
  ['', '+5', '115+5'],
  ['200-', '5', '200-5'],
  ['2*(3+', ')', '2*(3+115)'],
  ['200-', 'r', '200-r115'],
  ['200-', 'r9', '200-r9'],
])(
  'with "%s" waiting, no digit joins an answer that is sent: %s gives %s',
  (waiting, keys, text) => {
    const sent = insertAnswer(typed(waiting), typed('100+15=').answer);
    expect([...keys].reduce((state, key) => press(state, key), sent).draft.text).toBe(text);
  }
);

test('a digit that replaces a sent answer says so, and undo brings that back', () => {
  const replaced = press(insertAnswer(typed('10-'), typed('1+2=').answer), '5');
  expect(replaced.message.refusal.key).toBe('typing.sentReplaced');
  expect(press(replaced, 'U').draft.text).toBe('10-3');
});

test('delete after an answer says that it has taken nothing out of the sum', () => {
  expect(typed('20+15=D')).toMatchObject({
    draft: { text: '20+15' },
    message: { refusal: { key: 'typing.reopened' } },
  });
  expect(typed('20+15=DD6')).toMatchObject({ draft: { text: '20+16' }, message: null });
});
