import { methodsFor } from '@/services/methods';

import { stepsIn, stepsOf } from '../../support/families';
import { written } from '../../support/sums';

const best = (text, at = 0) => methodsFor(stepsOf(text).at(at))[0];
const factsOf = ({ moves }) => moves.flatMap(({ fact }) => fact ?? []).join(' ');

test.each([
  ['1|2+1|3', '1|2=3|6 1|3=2|6 3|6+2|6=5|6'],
  ['1-1|3', '1=3|3 3|3-1|3=2|3'],
  ['3|4+3|4', '3|4+3|4=6|4 6|4=1|2|4 1|2|4=1|1|2'],
  ['48|72', '48|72=4|6 4|6=2|3'],
  ['3|4*12', '12/4=3 3*3=9'],
  ['2|3*3|4', '3*4=12 2*3=6 2|3*3|4=6|12 6|12=1|2'],
  ['0.3*0.2', '10*10=100 3*2=6 0.3*0.2=6|100 6|100=0.06'],
  ['4.5/0.5', '0.5=1|2 4.5=9|2 4.5/0.5=9'],
  ['36/0.25', '0.25=1|4 1=4|4 36*4=144'],
  ['3|4/2', '3|4=6|8 6|8/2=3|8'],
  ['2|3/4|5', '2|3=10|15 4|5=12|15 10|15/12|15=10/12 10/12=10|12 10|12=5|6'],
  ['1|1|2*2|1|3', '2*3=6 3*7=21 1|1|2*2|1|3=21|6 21|6=3|3|6 3|3|6=3|1|2'],
  ['6*0.25', '0.25=1|4 6*1|4=6|4 6|4=1|2|4 1|2|4=1|1|2 1|1|2=1.5'],
  ['10*0.75', '0.75*10=7.5'],
  ['150*0.25', '0.25=1|4 150/4=37.5'],
  ['1|2=?|4', '2*2=4 1|2=2|4'],
  ['10%+5%', '10%+5%=15%'],
  ['15%*80', '80/10=8 8/2=4 8+4=12'],
  ['15%*24.00', '24.00/10=2.40 2.40/2=1.20 2.40+1.20=3.60'],
  ['95%*60', '60/10=6 6/2=3 60-3=57'],
])('%s is worked as %s', (text, facts) => {
  expect(factsOf(best(text))).toBe(facts);
});

test('3¼ − 1⅔ says why twelfths, cuts the pieces and breaks one whole', () => {
  expect(best('3|1|4-1|2|3').moves.map(({ sentence }) => written(sentence))).toEqual([
    'The pieces are different sizes. Make them match first.',
    'The 4 and 3 times tables first meet at 12.',
    'Cut each piece into 3 to make twelfths.',
    'Cut each piece into 4 to make twelfths.',
    'Too few pieces. Break one whole into twelfths.',
    'Take away 8 of the twelfths.',
    'Take away one whole.',
  ]);
});

test('a fraction is flipped only after seeing how often it fits into one whole', () => {
  const [, reason, flip] = methodsFor(stepsOf('2|3/4|5')[0]).at(-1).moves;
  expect([reason.fact, flip.fact]).toEqual(['1/4|5=5|4', '2|3/4|5=2|3*5|4']);
  expect(written(reason.sentence)).toBe('One whole has 5 pieces, and each lot takes 4.');
});

test.each([
  ['1|2+1|3', ['2 times table: 2 4 6', '3 times table: 3 6']],
  ['1|3+1|10', ['3 times table: 3 6 9 … 27 30', '10 times table: 10 20 30']],
])('the times tables for %s are named', (text, tables) => {
  const { multiples } = best(text).moves[1].picture;
  expect(multiples.map((table) => table.map(({ value }) => written(value)).join(' '))).toEqual(
    tables
  );
});

test('the strips for five lots of a fraction are not labelled as one lot', () => {
  const [{ before }] = best('5*2|3').moves[1].picture.rows;
  expect(before.flatMap(({ value }) => value ?? [])).toEqual(['5*2|3']);
});

test('a method ends in a decimal where its step does', () => {
  expect(best('1/3+1/6', -1).moves.at(-1).fact).toBe('1|2=0.5');
});

test('the learner is asked for the top alone, since the old fraction would be an equal form', () => {
  expect(best('1|2+1|3').moves[2].turn).toMatchObject({ fact: '1|2=?|6', answer: '3' });
});

test.each([
  ['3+?=5', [0, -1, 0, 0], '5-3'],
  ['5=3+?', [0, 1, 0, 0], '5-3'],
  ['?-4=6', [0, 1, 0, 0], '6+4'],
  ['2*?=-8', [0, 1, 0, 0], '-8/2'],
  ['4*?=0', [0, 0, 0, 0], '0/4'],
])('the balance for %s tips towards the side that is worth more', (text, tilts, result) => {
  expect(best(text).moves.map(({ picture }) => picture.tilt)).toEqual(tilts);
  expect(best(text).result).toBe(result);
});

test('every step that rearranges an equation has a method', () => {
  const steps = stepsIn('fractions', 400).filter(({ operation }) => operation === null);
  expect(steps.length).toBeGreaterThan(100);
  expect(steps.filter((step) => methodsFor(step).length === 0)).toEqual([]);
});

test.each([
  ['25%*48', 1],
  ['75%*36', 3],
])('%s is shaded in quarters of the square', (text, quarters) => {
  const { patches } = best(text).moves.at(-1).picture.square;
  const sizes = patches
    .filter(({ state, fill }) => state !== 'absent' && fill === 'first')
    .map(({ across, down }) => [across[1] - across[0], down[1] - down[0]]);
  expect(sizes).toEqual(Array(quarters).fill([0.5, 0.5]));
});

test('12.5% is a quarter of the square, and then half of that', () => {
  const shaded = ({ picture }) =>
    picture.square.patches.filter(({ state, fill }) => state !== 'absent' && fill === 'first');
  expect(best('12.5%*64').moves.flatMap(shaded)).toMatchObject([
    { across: [0, 0.5], down: [0, 0.5] },
    { across: [0, 0.5], down: [0, 0.25] },
  ]);
});

test('fifteenths are simplified over strips', () => {
  const { rows } = best('10|15').moves.at(-1).picture;
  expect(rows.map(([strip]) => strip.columns)).toEqual([15, 3]);
});

test('a part of a part opens with both of its numbers', () => {
  const [{ sentence, picture }] = best('0.3*0.2').moves;
  expect(written(sentence)).toBe('Find 0.3 of 0.2. First shade 0.2 of one whole.');
  expect([picture.side.label.value, picture.top.label.value]).toEqual(['0.3', '0.2']);
});
