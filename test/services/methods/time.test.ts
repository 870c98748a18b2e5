import { methodsFor } from '@/services/methods';

import { stepsIn, stepsOf } from '../../support/families';
import { written } from '../../support/sums';

const movesOf = (question, at) => methodsFor(stepsOf(question).at(at))[0].moves;
const answersIn = (moves) => moves.flatMap(({ turn }) => turn?.answer ?? []).join(' ');
const stopsIn = (moves) =>
  moves
    .at(-1)
    .picture.stops.map(({ value }) => written(value))
    .join(', ');

const shift = { mode: 'difference', start: '08:15', end: '16:30', nextDay: false, breakMin: 30 };

test.each([
  ['08:00, 08:15, 09:00', '45', shift, 0],
  ['09:00, 12:00, 16:00', '3 4 7', shift, 1],
  ['7 h, 7 h 45 min, 8 h, 8 h 15 min', '45 8 15', shift, 3],
  ['7 h 45 min, 8 h, 8 h 15 min', '8 45', shift, 4],
  ['22:00, 00:00, 03:00', '12 3', { mode: 'elapsed', start: '22:00', durationMin: 300 }, 0],
  ['23:00, 23:40, 00:00', '40', { mode: 'countBack', end: '00:10', durationMin: 30 }, 1],
  ['0, 60 min, 68 min', '1 8', { mode: 'addDurations', durationsMin: [45, 23] }, 1],
])('a timeline of %s asks for %s', (stops, answers, question, at) => {
  const moves = movesOf(question, at);
  expect([stopsIn(moves), answersIn(moves)]).toEqual([stops, answers]);
});

test('every step of a Time question has a method, with a turn for the learner', () => {
  const hasTurn = (step) => methodsFor(step)[0]?.moves.some(({ turn }) => turn);
  const steps = stepsIn('time', 100);
  expect(steps.length).toBeGreaterThan(200);
  expect(steps.filter((step) => !hasTurn(step))).toEqual([]);
});

test('a split names the break, and not the time that it comes off', () => {
  expect(written(movesOf(shift, 4)[1].sentence)).toBe('Split 30 min into easy jumps.');
});
