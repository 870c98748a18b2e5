import { methodsFor } from '@/services/methods';

import { stepsOf } from '../../support/families';
import { written } from '../../support/sums';

const best = (text) => methodsFor(stepsOf(text)[0])[0];

test.each([
  ['52-27', '27+3=30 30+20=50 50+2=52 3+20+2=25'],
  ['58-53', '58-53=5'],
  ['47+36', '36=30+6 47+30=77 77+3=80 80+3=83'],
  ['52+-27', '52+(-27)=52-27 27+3=30 30+20=50 50+2=52 3+20+2=25'],
])('%s is worked as %s', (text, facts) => {
  expect(best(text).moves.flatMap(({ fact }) => fact ?? [])).toEqual(facts.split(' '));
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
