import { screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { methodsFor } from '@/services/methods';

import { fill, open, resize, restart, shown, tap, tapId, tapKeys } from '../support/app';
import { stepsOf } from '../support/families';
import { translatorFor } from '../support/sums';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const { t, toSpeechText } = translatorFor('en');
const COUNT_UP = { chosenMethods: { subtract: 'moves.adding.name.countUp' } };
const methodsOf = (sum) => methodsFor(stepsOf(sum)[0]);
const progress = () => screen.getByTestId('move-dots').props['aria-label'];
const currentStep = () =>
  screen.getAllByTestId('step-card').findIndex(({ props }) => props['aria-current']);

test('an only step opens at its first move, and each move is spoken', async () => {
  const { speechEngine } = await open({ ...COUNT_UP, readAloud: true });
  await tapKeys('52-27=');
  expect(speechEngine.queue).toEqual([expect.stringContaining('twenty-five')]);
  expect(shown('move-picture')).toBe('2752');
  await tapId('step-next');
  expect([shown('move-fact'), progress()]).toEqual(['27+3=30', 'Move two of five']);
  expect(
    within(screen.getByTestId('move-fact')).getByTestId('mark-became', { hidden: true })
  ).toHaveTextContent('3');
  expect(speechEngine.queue).toEqual([expect.stringContaining('plus three, equals thirty')]);
  await tap('All the moves');
  await tap('Copy the moves');
  const lines = Clipboard.setStringAsync.mock.calls[0][0].split('\n');
  expect([lines.length, lines[0]]).toEqual([6, 'Count up']);
  expect(lines[3]).toMatch(/^3\) .* 30 \+ 20 = 50$/);
  await tapId('go-back');
  expect(speechEngine.queue).toEqual([]);
});

test('the footer serves an open method, carries on to the next step, and comes back', async () => {
  const { speechEngine } = await open();
  await tapKeys('2+7*8=');
  await tapId('step-next');
  await tap('Show me how');
  await tap('Previous');
  expect([currentStep(), screen.queryByTestId('method')]).toEqual([0, null]);
  await tapId('step-next');
  const { moves } = methodsFor(stepsOf('2+7*8')[1])[0];
  for (const { sentence } of moves.slice(1)) {
    expect(shown('step-next')).toBe('Next');
    await tapId('step-next');
    await tap('Read');
    expect(speechEngine.queue[0]).toContain(toSpeechText(sentence));
  }
  expect(shown('step-next')).toBe('Done');
});

test('the method last chosen opens first after a restart, where it suits', async () => {
  const app = await open();
  const { name } = methodsOf('52-27').at(-1);
  await tapKeys('52-27=');
  await tap(t(name));
  await restart(app);
  await tapKeys('62-37=');
  expect(screen.getByRole('radio', { name: t(name) })).toBeChecked();
  await tapId('go-back');
  await tapKeys('3|4-1|4=');
  expect(progress()).toMatch(/^Move one/);
});

test('beside the keys and under a form, a method has its own buttons', async () => {
  await open(COUNT_UP);
  resize(1024, 768);
  await tapKeys('52-27=');
  for (let move = 1; move < 5; move++) await tapId('step-next');
  expect(screen.getByTestId('step-next')).toBeDisabled();
  await tap('Previous');
  expect(progress()).toBe('Move four of five');

  await tapId('tab-percent');
  await tap('Tax');
  await fill({ Amount: '80' });
  await tap('15%');
  await tap('Work it out');
  await tap('Show me how');
  await tapId('step-next');
  expect(progress()).toMatch(/^Move two/);
  await tap('Let me try');
  expect(screen.queryByText(/92/)).toBeNull();
  await tap('Show the answer');
  expect(shown('answer-card')).toContain('92');
});
