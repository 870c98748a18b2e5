import { methodsFor } from '@/services/methods';

import { stepsOf } from '../../support/families';
import { faultsInMoves } from '../../support/moveCheck';
import { written } from '../../support/sums';

const best = (text) => methodsFor(stepsOf(text)[0])[0];
const namesFor = (text) =>
  methodsFor(stepsOf(text)[0]).map(({ name }) => name.replace('moves.adding.name.', ''));
const sentencesOf = (text) => best(text).moves.map(({ sentence }) => written(sentence));
const factsIn = ({ moves }) => moves.flatMap(({ fact }) => fact ?? []).join(' ');

test.each([
  ['6+3', '6+3=9'],
  ['8+5', '8+2=10 5=2+3 10+3=13'],
  ['4+13', '3+4=7 10+7=17'],
  ['13-5', '13-3=10 5=3+2 10-2=8'],
  ['6+6', '6+6=12'],
  ['7+8', '8=7+1 7+7=14 14+1=15'],
  ['199+46', '199+1=200 46+200=246 246-1=245'],
  ['83-29', '29+1=30 83-30=53 53+1=54'],
  ['20-4.99', '4.99+0.01=5 20-5=15 15+0.01=15.01'],
  ['300+400', '3+4=7 300+400=700'],
  ['52-27', '27+3=30 30+20=50 50+2=52 3+20+2=25'],
  ['58-53', '58-53=5'],
  ['59-29', '29=20+9 59-20=39 39-9=30'],
  ['47+36', '36=30+6 47+30=77 77+3=80 80+3=83'],
  ['87+30', '87+10=97 97+10=107 107+10=117'],
  ['5--2', '-2+2=0 0+5=5 2+5=7'],
  ['-6*3', '0-6=-6 -6-6=-12 -12-6=-18'],
  ['76+70', '76+20=96 96+10=106 106+40=146'],
  ['213+70', '213+50=263 263+20=283'],
  ['94-20', '94-10=84 84-10=74'],
  ['537-70', '537-30=507 507-10=497 497-30=467'],
  ['20-13.45', '13.45+0.05=13.50 13.50+0.50=14 14+6=20 0.05+0.50+6=6.55'],
  ['678+457', '8+7=15 7+5+1=13 6+4+1=11 678+457=1135'],
  ['52+-27', '52+(-27)=52-27 27+3=30 30+20=50 50+2=52 3+20+2=25'],
  ['3-8', '3-3=0 8=3+5 0-5=-5'],
  ['-3-5', '3+5=8 -3-5=-8'],
  ['-8--3', '-8-(-3)=-8+3 8-3=5 -8+3=-5'],
  ['178-403', '13-8=5 9-7=2 3-1=2 403-178=225 178-403=-225'],
  ['-(-5)', '-(-5)=5'],
])('%s is worked as %s', (text, facts) => {
  expect(factsIn(best(text))).toBe(facts);
});

test.each([
  ['6+6', 'double frames jumps.add'],
  ['7+8', 'nearDouble frames jumps.add'],
  ['14-7', 'double frames jumps.subtract'],
  ['52-27', 'countUp columns jumps.subtract'],
  ['403-178', 'columns countUp'],
  ['4003-1278', 'columns countUp'],
  ['1000-367', 'countUp columns jumps.subtract'],
  ['3-8', 'line'],
  ['27-52', 'line signRule'],
])('%s offers %s', (text, names) => {
  expect(namesFor(text).join(' ')).toBe(names);
});

test.each(['6+3', '9-4', '199+1', '1000-1', '7+0', '0-5', '345-345'])(
  '%s takes two moves',
  (text) => {
    expect(best(text).moves).toHaveLength(2);
  }
);

test.each([
  ['300+400', '3 hundreds and 4 hundreds are 7 hundreds.'],
  ['0.1+0.2', '1 tenth and 2 tenths are 3 tenths.'],
])('%s is counted in units', (text, sentence) => {
  expect(sentencesOf(text)).toContain(sentence);
});

test.each([
  ['199+46', 'You can add in either order. Start at 46.'],
  ['46+199', 'Start at 46.'],
  ['87+30', 'Start at 87. You will jump 3 tens.'],
])('%s opens with “%s”', (text, sentence) => {
  expect(sentencesOf(text)[0]).toBe(sentence);
});

test('4003 − 1278 makes one exchange in each move', () => {
  expect(sentencesOf('4003-1278').slice(2, 6)).toEqual([
    'No hundreds yet. Swap 1 thousand for 10 hundreds.',
    'No tens yet. Swap 1 hundred for 10 tens.',
    'Swap 1 ten for 10 ones.',
    'Take away 8 ones.',
  ]);
});

test.each([
  ['9.75', '11.2125=~11.21', 'round down'],
  ['9.70', '11.155=~11.16', 'Exactly halfway'],
  ['9.72', '11.178=~11.18', 'round up'],
])('%s with 15%% tax rounds as %s', (amount, fact, reason) => {
  const steps = stepsOf({ mode: 'addTax', amount, rate: '15' });
  const [method] = methodsFor(steps.find(({ operation }) => operation === 'round'));
  expect(factsIn(method)).toBe(fact);
  expect(written(method.moves.at(-1).sentence)).toContain(reason);
});

test('every sum on ten-frames, and each awkward one, keeps the rules of moves', () => {
  const sums = [
    ...['0+0', '0-0', '-4+0', '130-30', '0.15-0.05', '1000-999', '9999+9999', '2.50+1.50'],
    ...['1000000-0.00001', '99999999+1234', '0.00003+0.00004', '300000+900000', '1-1000'],
    ...['67+50', '99+90', '93-80', '107-70', '12.45+3', '1234567+500000', '0.00012+0.0003'],
    ...['1|3-3|4', '-1|2-2|1|4', '-1|3+0', '5%-12%', '150%+275%', '-2.5%-10%'],
  ];
  for (let all = 1; all <= 20; all++)
    for (let part = 1; part <= all; part++) sums.push(`${all}-${part}`, `${part}+${all - part}`);
  expect(sums.flatMap(stepsOf).flatMap((step) => faultsInMoves(step))).toEqual([]);
});

test('the first move holds nothing of the answer, even in its data', () => {
  expect(JSON.stringify(best('52-27').moves[0])).not.toMatch(/"(25|20|30|50)"/);
});

test('the learner is asked for the size of a jump', () => {
  const { sentence, fact, answer, calculation, picture } = best('52-27').moves[2].turn;
  expect([written(sentence), fact, answer]).toEqual(['How big is this jump?', '30+?=50', '20']);
  expect(calculation).toEqual({ operator: 'add', operands: ['30', '?'], result: '50' });
  expect(written(picture.says)).toContain('The jumps: 3, then ?');
});

test('a jump that would change several digits of a long number is cut up, and comes after columns', () => {
  expect(namesFor('98765+5000')).toEqual(['columns', 'jumps.add']);
  expect(factsIn(methodsFor(stepsOf('98765+5000')[0])[1])).toBe(
    '98765+1000=99765 99765+1000=100765 100765+3000=103765'
  );
});

test('no number line mixes decimals and fractions', () => {
  expect(namesFor('-4.9+1|2')).toEqual(['signRule']);
});

test('a line has a tick where a stop is still to come', () => {
  expect(best('60-15').moves[0].picture.gaps[0].ticks).toEqual([0, 0.2, 0.4, 0.6, 0.8, 1]);
});
