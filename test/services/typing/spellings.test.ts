import * as fc from 'fast-check';

import { shownAnswer } from '@/services/questions';
import { CHOICES } from '@/types/settings';

import { outcomeOf, pasteText, typeText, worked } from '../../support/keyboard';
import { exactly } from '../../support/reference';
import { check, sum, sums, translatorFor, upTo } from '../../support/sums';

const oneOf = (list) => fc.constantFrom(...list);
const separators = oneOf(CHOICES.decimalSeparator);

const OPERATORS = {
  '+': ['+', ' + ', ' plus ', ' und ', '＋'],
  '-': [' - ', ' − ', ' – ', ' minus ', ' take away '],
  '*': ['*', 'x', ' × ', ' · ', ' times ', ' mal '],
  '/': [' / ', '÷', ' : ', ' divided by ', ' geteilt durch '],
};

// Each generator gives a pair: plain form, and one way that a person writes it.
const operator = oneOf(
  Object.entries(OPERATORS).flatMap(([plain, all]) => all.map((text) => [plain, text]))
);

const numberWith = ([point, gap]) =>
  fc.tuple(upTo(99, 1), upTo(999, 100), upTo(99, 10)).chain(([a, b, c]) =>
    oneOf([
      [a, a],
      [a, `€${a}`],
      [`${a}.${c}`, `${a}${point}${c}`],
      [`${a}.${c}`, `${a}€${c}`],
      [`${a}${b}`, `${a} ${b}`],
      [`${a}${b}${b}`, [a, b, b].join(gap)],
      [`${a}${b}.${c}`, `${a}${gap}${b}${point}${c} €`],
      [`${a}00`, `${a}e2`],
      [`${a}|${b}`, `${a}/${b}`],
      [`${a}|${b}`, `${a}f${b}`],
      [`${a}|${c}|${b}`, `${a} ${c}/${b}`],
      [`${a}|3|4`, `${a}¾`],
      [`${a}^2`, `${a}²`],
      [a, `sqrt(${a * a})`],
      [`${a}%`, `${a} %`],
      [`(${b}-${a})`, `[${b} − ${a}]`],
    ])
  );

const spelledSums = oneOf(['.,', ',.', ', ', ".'"]).chain((marks) => {
  const number = numberWith(marks);
  const opening = oneOf(['', '=', 'What is ', 'Berechne: ', '2) ']).map((text) => ['', text]);
  return fc
    .tuple(opening, number, operator, number, operator, number)
    .map((parts) => [0, 1].map((side) => parts.map((part) => part[side]).join('')));
});

test('a sum has its own value in every spelling, typed or pasted', () => {
  check(
    fc.property(spelledSums, separators, ([plain, text], separator) => {
      const [typed, pasted] = [typeText, pasteText].map((enter) => worked(enter(text, separator)));
      expect([typed.message, typed.draft.text]).toEqual([null, pasted.draft.text]);
      expect(exactly(pasted.answer.result)).toBe(exactly(plain));
    }),
    300
  );
});

test('any jumble gets the same answer or the same question, typed or pasted', () => {
  const parts = [...'0123456789 +-*/:x.,()%^²½$#', ' ', '000', '30', 'of', 'p', '√'];
  const texts = fc.array(oneOf(parts), { maxLength: 8 }).map((all) => `1${all.join('')}`);
  check(
    fc.property(texts, separators, (text, separator) => {
      expect(outcomeOf(typeText(text, separator))).toEqual(outcomeOf(pasteText(text, separator)));
    }),
    500
  );
});

test('a copied answer pastes as the number shown, alone or after any sign', () => {
  const awkward = oneOf([
    '10|11+11|12',
    '2^100',
    '7^-99',
    '1|7^40',
    '1234|1|2*1',
    '1.234*1',
    '1|4%+1|4%',
    '2^.5',
  ]);
  const settings = fc.record({ decimalSeparator: separators, signs: oneOf(CHOICES.signs) });
  const fronts = oneOf(['', '6+', '6-', '6*', '6/', '6:', '1^', '(', '?=', '1/3=*']);
  check(
    fc.property(
      fc.oneof(sums, awkward),
      settings,
      oneOf([null, null, 0, 1, 2, 3, 4]),
      fronts,
      (text, format, places, front) => {
        const answer = sum(text);
        fc.pre(answer.ok);
        const shown = shownAnswer(answer, places);
        const copied = translatorFor('en', format).toClipboardText(shown);
        const start = typeText(front, format.decimalSeparator);
        const { draft, message } = pasteText(copied, format.decimalSeparator, start);
        expect([message, draft.text]).toEqual([null, start.draft.text + shown.replace('~', '')]);
      }
    ),
    500
  );
});
