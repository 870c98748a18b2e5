import { methodsFor } from '@/services/methods';

import { FAMILIES, stepsIn, stepsOf } from '../../support/families';
import { faultsInMoves } from '../../support/moveCheck';

test.each(Object.keys(FAMILIES))('every method for %s keeps the rules of moves', (family) => {
  const faults = stepsIn(family, 400).flatMap((step) => faultsInMoves(step));
  expect(faults.slice(0, 10)).toEqual([]);
});

describe('the check of moves', () => {
  const [step] = stepsOf('52-27');
  const copy = () => JSON.parse(JSON.stringify(methodsFor(step)[0]));
  const saying = (start) => ({ key: 'moves.adding.startAt', values: { start } });

  test('passes a method that has been through JSON', () => {
    expect(copy()).toEqual(methodsFor(step)[0]);
    expect(faultsInMoves(step, [copy()])).toEqual([]);
  });

  test.each([
    ['is false', (moves) => (moves[2].fact = '30+20=52')],
    ['40 is not on its picture', (moves) => (moves[2].fact = '30+10=40')],
    ['does not change the picture', (moves) => (moves[2].picture = moves[1].picture)],
    ['may shift', (moves) => moves[0].picture.jumps.pop()],
    ['too long', (moves) => (moves[0].sentence = saying('1+1+1+1+1+1'))],
    ['shows the answer in its first move', (moves) => (moves[0].sentence = saying('25'))],
    ['20 away in its question', (moves) => (moves[2].turn.sentence = saying('20'))],
    ['20 away in its picture', (moves) => (moves[2].turn.picture.jumps[1].size.value = '20')],
    ['20 away in its description', (moves) => (moves[2].turn.picture.says = saying('20'))],
    ['has no question', (moves) => delete moves[2].turn],
    ['its last picture lacks the result', (moves) => moves.pop()],
    ['has 7 moves', (moves) => moves.splice(1, 0, moves[1], moves[0])],
  ])('finds “%s”', (fault, spoil) => {
    const method = copy();
    spoil(method.moves);
    expect(faultsInMoves(step, [method]).join()).toContain(fault);
  });
});
