import * as fc from 'fast-check';

import { exactly } from '../../support/reference';
import { check, joined, numbers, operators, sum, upTo, written } from '../../support/sums';

const TRICKY = 'This one is too tricky to solve here.';

test.each([
  ['3+?=5', ['?=5-3', '?=2'], '3+2=5'],
  ['5=3+?', ['5-3=?', '2=?'], '5=3+2'],
  ['10-?=4', ['?=10-4', '?=6'], '10-6=4'],
  ['?/0.3=-24', ['?=-24*0.3', '?=-7.2'], '-7.2/0.3=-24'],
  ['?+-3=5', ['?=5+3', '?=8'], '8+-3=5'],
  ['-?=6', ['?=-6'], '-(-6)=6'],
  ['?+10%=110', ['?*1.1=110', '?=110/1.1', '?=100'], '100+10%=110'],
  ['2*3*(?-1)=18', ['6*(?-1)=18', '?-1=18/6', '?-1=3', '?=3+1', '?=4'], '2*3*(4-1)=18'],
  ['1|2=?|4', ['2|4=?|4', '2=?'], '1|2=2|4'],
  ['?|6=2|4', ['?|6=1|2', '?|6=3|6', '?=3'], '3|6=2|4'],
  ['1|1|2=?|4', ['3|2=?|4', '6|4=?|4', '6=?'], '1|1|2=6|4'],
  ['?|4+1|4=3|4', ['?|4=3|4-1|4', '?|4=1|2', '?|4=2|4', '?=2'], '2|4+1|4=3|4'],
  ['1|3=?|4', ['1|3=?/4', '1|3*4=?', '1|1|3=?'], '1|3=(1|1|3/4)'],
  ['2|?|4=11|4', ['2+?|4=11|4', '?|4=11|4-2', '?|4=3|4', '?=3'], '2|3|4=11|4'],
])('%s is solved by inverse steps', (text, steps, checkLine) => {
  const outcome = sum(text);
  expect(outcome.steps.map((step) => step.after)).toEqual(steps);
  expect(outcome.check).toBe(checkLine);
});

test.each([
  ['0*?=0', 'Any number works'],
  ['0*?=5', 'No number works'],
  ['2+3=5', 'Put a ?'],
  ['?/0=5', "You can't share into 0 groups"],
  ['0*(?/(2-2))=0', "You can't share into 0 groups"],
  ['?+?=4', TRICKY],
  ['?^2=9', TRICKY],
  ['2^?=8', TRICKY],
  ['?%*50=5', 'Percent & Tax'],
  ['?+10%=15%', 'Percent & Tax'],
  ['24/?=6', TRICKY, '6*?=24'],
  ['?+5=8+4', TRICKY, '?+5=12'],
  ['3|4=6|?', TRICKY, '3|4*?=6'],
  ['?|?=1', TRICKY],
  ['0|?=1', TRICKY],
  ['1+6|?=3', TRICKY],
  ['?|4%=1', 'Percent & Tax'],
  ['?|0=1', "You can't share into 0 groups"],
  ['24/?=0', TRICKY],
  ['0/?=6', TRICKY],
  ['?+1=2^0.5', TRICKY],
])('%s is refused: %s', (text, message, ...mends) => {
  const outcome = sum(text);
  expect(written(outcome.refusal)).toContain(message);
  expect(outcome.mends.map((mend) => mend.text)).toEqual(mends);
});

test.each([
  ['?=3+4', 'That side makes 7, so this asks the same.'],
  ['24/?=6', 'Multiplying undoes dividing, so this asks the same.'],
  ['24/?=2*3', 'One side makes 6, and multiplying undoes dividing, so this asks the same.'],
])('the rewrite of %s comes with its reason', (text, reason) => {
  const { refusal, detail } = sum(text);
  expect([refusal, detail].map(written)).toEqual([TRICKY, reason]);
});

const signed = joined(fc.constantFrom('', '', '-'), numbers);
const inFraction = fc.oneof(
  joined(fc.constantFrom('?', '?', '?', '0|?', '2|?', '?|1'), '|', upTo(12, 1)),
  joined(upTo(12), '|?')
);

/** Writes a fraction that holds the "?" as a sum, so that any number can go in its place. */
const filledIn = (equation, result) =>
  equation
    .replace(/(?:([\d?]+)\|)?([\d?]+)\|([\d?]+)/g, (all, whole = '0', top, bottom) =>
      all.includes('?') ? `(${whole}+${top}/${bottom})` : all
    )
    .replace('?', `(${result})`);

const { hidden } = fc.letrec((tie) => ({
  hidden: fc.oneof(
    { maxDepth: 4 },
    fc.oneof(fc.constant('?'), fc.constant('?'), inFraction),
    joined(tie('hidden'), operators, signed),
    joined(signed, operators, tie('hidden')),
    joined(fc.constantFrom('(', '-('), tie('hidden'), ')')
  ),
}));

test('a solution satisfies its equation, every step of it, and the equation before any mend', () => {
  const total = fc.oneof(signed, signed, joined(signed, operators, signed));
  check(
    fc.property(fc.oneof(joined(hidden, '=', total), joined(total, '=', hidden)), (text) => {
      const first = sum(text);
      const outcome = first.mends?.[0] ? sum(first.mends[0].text) : first;
      fc.pre(outcome.ok);
      for (const equation of [text, outcome.check, ...outcome.steps.map((step) => step.after)]) {
        const [left, right] = filledIn(equation, outcome.result).split('=');
        expect(exactly(left)).toBe(exactly(right));
      }
      expect(JSON.parse(JSON.stringify(outcome))).toEqual(outcome);
      for (const { balance, before } of outcome.steps.filter(
        (step) => step.pictogram === 'balance'
      )) {
        expect(balance.sides.join('=')).toBe(before);
      }
      outcome.steps
        .slice(1)
        .forEach((step, at) => expect(step.before).toBe(outcome.steps[at].after));
    }),
    2000
  );
});

test('the rule for a part taken away fits a negative answer', () => {
  expect(written(sum('5-?=8').steps[0].rule)).toBe(
    'To find the part taken away, subtract 8 from 5'
  );
});
