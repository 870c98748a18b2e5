import { screen } from '@testing-library/react-native';

import { open, resize, SEEN_ONLY, shown, tap, tapId, tapKeys } from '../support/app';
import { keyIdsFor } from '../support/keys';

const COUNT_UP = { readAloud: true, chosenMethods: { subtract: 'moves.adding.name.countUp' } };
const TRYING = { ...COUNT_UP, afterEquals: 'letMeTry' };

async function give(number) {
  for (const id of keyIdsFor(number)) await tapId(id.replace('key-', 'pad-'));
  await tapId('pad-check');
}

/** Every text, label and utterance that has the number in it. */
const leaks = (number, spoken, options) => [
  ...screen.queryAllByText(number, options).map(shown),
  ...screen.queryAllByLabelText(number, options).map(shown),
  ...spoken.filter(({ text }) => number.test(text)),
];

test.each(['magnitude', 'traditional'])(
  'on the %s keypad, the answer is nowhere until the last move',
  async (layout) => {
    const { speechEngine, storage } = await open({ ...TRYING, layout });
    await tapKeys('52-27=');
    for (const number of ['3', '20', '2']) {
      expect(shown('move-picture')).toContain('?');
      await give(number);
      await tapId('pad-next');
      expect(leaks(/25(?!%)|twenty-five(?! per)/, speechEngine.calls, SEEN_ONLY)).toEqual([]);
    }
    expect([shown('answer-card'), storage.saved('history')]).toEqual(['52−27=?', null]);
    await give('25');
    expect(shown('answer-card')).toBe('52−27=25');
    expect(speechEngine.queue[0]).toMatch(/^That is right.*equals twenty-five$/);
    await tapId('pad-done');
    expect(shown('result-line')).toMatch(/^=25/);
    expect(storage.saved('history')).toMatchObject([{ result: '25' }]);
  }
);

test('a wrong number stays with a hint, and "show me" gives that move alone', async () => {
  const { speechEngine } = await open(TRYING);
  await tapKeys('52-27=');
  await tapId('pad-show');
  expect([shown('move-fact'), shown('answer-card')]).toEqual(['27+3=30', '52−27=?']);
  await tapId('pad-next');
  await give('2');
  expect(shown('box-in-use')).toBe('30+2=50');
  expect(screen.getByTestId('message-in-use')).toHaveTextContent(/^2 is ten times too small/);
  expect(leaks(/20(?!%)|twenty(?!-| per)/, speechEngine.calls, SEEN_ONLY)).toEqual([]);
  await give('0');
  expect([shown('move-fact'), screen.queryByTestId('message-in-use')]).toEqual(['30+20=50', null]);
});

test('after a miss, the right number can be typed with nothing deleted', async () => {
  await open(TRYING);
  await tapKeys('52-27=');
  await give('4');
  await give('3');
  expect([shown('move-fact'), screen.queryByTestId('message-in-use')]).toEqual(['27+3=30', null]);
});

test('going back leaves the sum unanswered, also beside the keys', async () => {
  const { speechEngine } = await open(TRYING);
  resize(1024, 768);
  await tapKeys('52-27=');
  await tapId('go-back');
  expect(leaks(/25|twenty-five/, speechEngine.calls)).toEqual([]);
  await tapKeys('=');
  await tap('Show the answer');
  await tapId('pad-steps');
  expect(shown('answer-card')).toContain('=25');
  expect(screen.getByTestId('step-next')).toBeVisible();
});

test('the button on a method hides an answer that was on show', async () => {
  const { speechEngine, storage } = await open(COUNT_UP);
  await tapKeys('52-27=');
  await tap('Let me try');
  expect(leaks(/25|twenty-five/, speechEngine.calls.slice(-1))).toEqual([]);
  await tap('Show the answer');
  expect(shown('answer-card')).toBe('52−27=25');
  expect(storage.saved('history')).toHaveLength(1);
});

test('with several steps, each result is asked for, and moves open only for help', async () => {
  const { speechEngine } = await open(TRYING);
  await tapKeys('80+15%=');
  expect([shown('box-in-use'), screen.queryByTestId('move-picture')]).toEqual(['15%×80=?', null]);
  expect(leaks(/12|twelve|92|ninety-two/, speechEngine.calls)).toEqual([]);
  await give('12');
  await tapId('pad-next');
  await tap('Show me how');
  expect(screen.getByTestId('move-picture')).toBeVisible();
  expect(leaks(/92|ninety-two/, speechEngine.calls)).toEqual([]);
  await tap('Show me how');
  await give('92');
  expect(shown('answer-card')).toBe('80+15%=92');
});

test('an equation keeps its missing number, which may be given as a fraction', async () => {
  const { speechEngine } = await open(TRYING);
  await tapKeys('4*?=3=');
  expect(leaks(/75|seven five/, speechEngine.calls)).toEqual([]);
  expect(screen.getByTestId('picture-balance')).toBeVisible();
  await tapId('pad-next');
  await give('4');
  await tapId('pad-next');
  await tapId('pad-next');
  expect(leaks(/75|seven five/, speechEngine.calls)).toEqual([]);
  await give('3|4');
  expect(shown('answer-card')).toContain('?=0.75');
});

test('a saved "steps first" becomes "Let me try", and is saved as that', async () => {
  const { storage } = await open({ afterEquals: 'stepsFirst' });
  await tapKeys('2+3*4=');
  expect(shown('box-in-use')).toBe('3×4=?');
  await tapId('go-back');
  await tapId('tab-settings');
  await tap(/^Blue/);
  expect(storage.saved('settings').afterEquals).toBe('letMeTry');
});

test('on a short phone a sum of one step is the title, until its answer is reached', async () => {
  await open(TRYING);
  resize(360, 640);
  await tapKeys('52-27=');
  expect(shown(screen.getByLabelText('fifty-two, minus twenty-seven, equals what'))).toBe(
    '52−27=?'
  );
  expect([shown('turn-heading'), screen.queryByTestId('answer-card')]).toEqual(['Yourturn', null]);
  await tap('Show the answer');
  expect(shown('answer-card')).toBe('52−27=25');
});

test('a try at −3² ends by showing the minus back in front of its 9', async () => {
  await open(TRYING);
  await tapKeys('-3^2=');
  expect(shown('step-card')).not.toContain('−9');
  await tap('Show the answer');
  expect(shown('step-card')).toMatch(/−9$/);
});

test('after the moves for 3², a try at −3² asks for the answer with its sign', async () => {
  await open(TRYING);
  await tapKeys('-3^2=');
  for (const number of ['6', '9']) {
    await give(number);
    await tapId('pad-next');
  }
  expect(shown('step-card')).toContain('withitssign');
  await give('9');
  expect(shown('step-card')).toContain('Lookatthesign');
  await tapId('pad-minus');
  await tapId('pad-check');
  expect(shown('step-card')).toMatch(/^Thatisright.*−9$/);
  expect(shown('answer-card')).toMatch(/=−9$/);
});

test.each([
  ['3', 'minus 5'],
  ['5', 'minus 5'],
  ['5', 'minus'],
  ['minus 5 5', 'minus 5'],
])('for 3 − 8, after a try of "%s" the keys "%s" are right', async (miss, keys) => {
  await open(TRYING);
  await tapKeys('3-8+1=');
  for (const key of `${miss} check ${keys} check`.split(' ')) await tapId(`pad-${key}`);
  expect(shown('step-card')).toContain('Thatisright');
});

test('a try at (−3)² has a minus key, so that the keypad does not give the sign away', async () => {
  await open(TRYING);
  await tapKeys('(-3)^2=');
  expect(screen.getByTestId('pad-minus')).toBeVisible();
});
