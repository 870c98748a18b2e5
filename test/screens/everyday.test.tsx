import { fireEvent, screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/services/questions';

import en from '../../src/i18n/en.json';
import saved from '../fixtures/saved-1.1.json';
import { fill, open, settle, shown, tap, tapId, tapKeys } from '../support/app';
import { drawnClock } from '../support/clock';
import { boxesIn, pathsIn } from '../support/drawnShapes';

test('Everyday lists every question, those of the tabs too', async () => {
  await open();
  await tap('Everyday');
  const listed = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  const labels = listed();
  await tap(/^Which sum do I do/);
  labels.push(...listed());
  const missing = QUESTIONS.filter(
    ({ mode }) => !labels.some((label) => label.startsWith(en.ask[mode].title))
  );
  expect(missing).toEqual([]);
});

test('a story gives its sum, its picture follows the numbers, and its steps wait', async () => {
  const { storage } = await open();
  for (const name of ['Everyday', /^Which sum do I do/, /^Take away/]) await tap(name);
  await fill({ 'At the start': '20', 'Went away': '5' });
  const [whole, gone, left] = boxesIn(pathsIn(screen.getByTestId('story-bars')));
  expect([gone.width / whole.width, left.width / whole.width]).toEqual([0.25, 0.75]);

  await tap('Work it out');
  expect(shown('answer-card')).toContain('Left:15');
  expect(shown('answer-card')).toContain('20−5=15');
  expect(screen.queryByTestId('step-card')).toBeNull();
  await tap('See the steps');
  expect(screen.getByTestId('step-card')).toBeVisible();
  expect(storage.saved('history')).toMatchObject([{ result: '15', tokens: { mode: 'takeAway' } }]);
});

test('sweets are shared whole, and one tap makes room for the next story', async () => {
  await open();
  for (const name of ['Everyday', /^Which sum do I do/, /^Share out/]) await tap(name);
  await fill({ 'To share': '24', People: '5' });
  for (const name of ['Work it out', 'See the steps']) await tap(name);
  expect(shown('answer-card')).toContain('Eachgets:4Leftover:4');
  expect(shown('step-card')).toContain('4,with4leftover');

  for (const name of ['Start afresh', 'Undo']) await tap(name);
  expect(screen.getByDisplayValue('24')).toBeVisible();
  await tap('Start afresh');
  await fill({ People: '3', 'Each gets': '6' });
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await tap('Work it out');
  expect(shown('answer-card')).toContain('Toshare:18');
});

test.each(['To share', 'People', 'Each gets'])(
  'the last answer goes into "%s" when that is in use',
  async (label) => {
    await open({ afterEquals: 'stay' });
    await tapKeys('6*8=');
    for (const name of ['Everyday', /^Which sum do I do/, /^Share out/]) await tap(name);
    fireEvent(screen.getByLabelText(label), 'focus');
    await tap(`Last answer for “${label}”: 48`);
    expect(screen.getByLabelText(label)).toHaveDisplayValue('48');
  }
);

test('the last answer goes once into the box last used, though the keypad is hidden', async () => {
  await open({ afterEquals: 'stay' });
  await tapKeys('6*8=');
  for (const name of ['Everyday', /^Which sum do I do/, /^Take away/]) await tap(name);
  fireEvent(screen.getByLabelText('Left'), 'focus');
  await settle();
  await tapId('pad-hide');
  await tap('Last answer for “Left”: 48');
  expect(screen.getByLabelText('Left')).toHaveDisplayValue('48');
  expect(screen.queryByRole('button', { name: /^Last answer/ })).toBeNull();
});

test.each([
  ['2 0 next 5 submit', 'Left:15'],
  ['2 0 next next 5 submit', 'Wentaway:15'],
])('the keys %s finish a story after its second number', async (keys, answer) => {
  await open();
  for (const name of ['Everyday', /^Which sum do I do/, /^Take away/]) await tap(name);
  fireEvent(screen.getByLabelText('At the start'), 'focus');
  for (const key of keys.split(' ')) await tapId(`pad-${key}`);
  expect(shown('answer-card')).toContain(answer);
});

test.each([
  ['20.5', '6', 'People:3Leftover:2.5'],
  ['7', '30', 'People:0Leftover:7'],
])('%s in shares of %s goes to whole people', async (all, each, answer) => {
  await open();
  for (const name of ['Everyday', /^Which sum do I do/, /^Share out/]) await tap(name);
  await fill({ 'To share': all, 'Each gets': each });
  await tap('Work it out');
  expect(shown('answer-card')).toContain(answer);
});

test('numbers that do not fit together are not drawn as if they did', async () => {
  await open();
  for (const name of ['Everyday', /^Which sum do I do/, /^Take away/]) await tap(name);
  await fill({ 'At the start': '5', 'Went away': '8' });
  await tap('Work it out');
  expect(screen.getByText(/^8 is more than 5/)).toBeVisible();
  expect(screen.queryByTestId('story-bars')).toBeNull();
});

test('the stories can be read aloud', async () => {
  const { speechEngine } = await open();
  for (const name of ['Everyday', /^Which sum do I do/, 'Read the stories aloud']) await tap(name);
  expect(speechEngine.queue.at(-1)).toMatch(/Put together.*Take away.*Share out/);
});

test('a copied clock gives both hands, words and both kinds of time', async () => {
  await open({ clock: 'h24' });
  for (const name of ['Everyday', 'What time is that?', 'Copy a clock']) await tap(name);
  expect(screen.getByTestId('hand-clock')).toBeVisible();
  for (const name of ['Hours: less', 'Hours: less', 'Hours: less', 'Done', /pm$/]) await tap(name);
  await tap('Work it out');
  expect(shown('answer-card')).toContain("nineo'clockintheevening");
  expect(shown('answer-card')).toContain('12-hourclock:9:00pm24-hourclock:21:00');
  expect(drawnClock()).toEqual({ hands: [9, 12], arcs: [] });
});

test('an unfinished sum and list from version 1.1 are put back', async () => {
  await open({}, { draft: saved.draft, lists: saved.lists });
  expect(shown('sum-line')).toBe('12+9');
  for (const name of ['Everyday', 'Is it enough?']) await tap(name);
  expect(screen.getByDisplayValue('4.50')).toBeVisible();
});
