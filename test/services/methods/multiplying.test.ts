import { methodsFor } from '@/services/methods';

import { stepsOf } from '../../support/families';
import { faultsInMoves } from '../../support/moveCheck';

const methodsOf = (text, language) => methodsFor(stepsOf(text)[0], language);
const nameOf = ({ name }) => name.split('.').at(-1);
const factsOf = ({ moves }) => moves.flatMap(({ fact }) => fact ?? []).join(' ');
const columnsOf = (...asked) => methodsOf(...asked).find((method) => nameOf(method) === 'columns');

test.each([
  ['9*8', 'rows', '10*8=80 80-8=72'],
  ['8*9', 'rows', '10*8=80 80-8=72'],
  ['7*4', 'rows', '7+7=14 14+14=28'],
  ['5*8', 'rows', '10*8=80 80/2=40'],
  ['7*7', 'rows', '5*7=35 7+7=14 35+14=49'],
  ['25*4', 'rows', '25+25=50 50+50=100'],
  ['5*0', 'zero', '5*0=0'],
  ['347*1', 'one', '347*1=347'],
  ['3.5*100', 'moveDigits', '3.5*100=350'],
  ['99*6', 'roundFirst', '99+1=100 100*6=600 600-6=594'],
  ['4.99*2', 'roundFirst', '4.99+0.01=5 5*2=10 0.01*2=0.02 10-0.02=9.98'],
  ['70*80', 'easierFact', '7*8=56 56*10=560 560*10=5600'],
  ['1.2*30', 'easierFact', '12*3=36 36*10=360 360/10=36'],
  ['23*47', 'grid', '20*40=800 3*40=120 20*7=140 3*7=21 800+120+140+21=1081'],
  ['2^4', 'writeOut', '2*2=4 4*2=8 8*2=16'],
  ['2^12', 'writeOut', '2*2=4 4*2=8 8*8=64 64*8=512 512*8=4096'],
  ['9^2', 'rows', '9^2=9*9 10*9=90 90-9=81'],
  ['5^0', 'pattern', '25/5=5 5/5=1'],
  ['2^-3', 'writeOut', '2^-3=1/2^3 2*2=4 4*2=8 1/8=0.125'],
  ['8^2|3', 'equalNumbers', '8^1|3=2 2^2=4'],
  ['49^0.5', 'squareSide', '49^0.5=r49 r49=7'],
  ['r49', 'squareSide', 'r49=7'],
  ['r50', 'squareSide', '7*7=49 8*8=64'],
  ['r1764', 'squareSide', '40*40=1600 50*50=2500 r1764=42'],
])('%s is first shown as %s', (text, name, facts) => {
  const [first] = methodsOf(text);
  expect([nameOf(first), factsOf(first)]).toEqual([name, facts]);
});

test('347 × 26 has the grid, and columns that start with the ones', () => {
  expect(methodsOf('347*26').map(nameOf)).toEqual(['grid', 'columns']);
  expect(factsOf(columnsOf('347*26'))).toBe(
    '7*6=42 4*6+4=28 3*6+2=20 7*2=14 4*2+1=9 3*2=6 2+0=2 8+4=12 0+9+1=10 2+6+1=9 347*26=9022'
  );
});

test.each(['347*26', '-347*26'])('in German, %s starts with the largest place', (text) => {
  expect(factsOf(columnsOf(text, 'de'))).toMatch(/^7\*2=14 4\*2\+1=9 3\*2=6 7\*6=42/);
  expect(faultsInMoves(stepsOf(text)[0], methodsOf(text, 'de'))).toEqual([]);
});

test('every table fact takes at most four moves, and all keep the rules', () => {
  const tables = [...Array(13).keys()];
  const steps = tables.flatMap((a) => tables.flatMap((b) => stepsOf(`${a}*${b}`)));
  expect(steps.flatMap((step) => faultsInMoves(step))).toEqual([]);
  expect(Math.max(...steps.map((step) => methodsFor(step)[0].moves.length))).toBe(4);
});

test('nobody is asked for the digits of √50', () => {
  const [{ moves, result }] = methodsOf('r50');
  expect(moves.flatMap(({ turn }) => turn?.answer ?? [])).toEqual(['49', '64']);
  expect(result).toBe('~7.071');
});

test('five rows are one of two labelled halves, and nothing is crossed out', () => {
  const { brackets, blocks } = methodsOf('5*5')[0].moves.at(-1).picture;
  const beside = brackets.flatMap(({ side, label }) => (side === 'right' && label.value) || []);
  expect(beside).toEqual(['50/2', '25', '25']);
  expect(blocks.filter(({ crossed }) => crossed)).toEqual([]);
});

test('a row is named only once it is begun, since a carry stands there until then', () => {
  const { rows } = columnsOf('347*26').moves[1].picture;
  expect(rows.flatMap(({ caption }) => caption.value ?? [])).toEqual(['347*6']);
});
