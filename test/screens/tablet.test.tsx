import { screen } from '@testing-library/react-native';

import { fill, open, resize, shown, tap, tapId, tapKeys } from '../support/app';

const WAITING = 'Tap a sum and its steps will appear here.';
const currentStep = () =>
  screen.getAllByTestId('step-card').findIndex(({ props }) => props['aria-current']);
const marked = () =>
  screen.getAllByTestId('history-open').map(({ props }) => props.accessibilityState.selected);
const openMethods = () =>
  screen.queryAllByRole('button', { name: 'Show me how', expanded: true }).length;

test("History shows a row's workings beside it, and keeps the step through a turn", async () => {
  await open({ afterEquals: 'stay' });
  for (const text of ['2+3*4=', '1+1=']) await tapKeys(text);
  await tapId('tab-history');
  resize(1024, 768);
  expect(screen.getByText(WAITING)).toBeVisible();
  await tap(/^two, plus three/);
  expect(marked()).toEqual([false, true]);
  expect(shown('answer-card')).toContain('=14');
  await tapId('step-next');

  resize(768, 1024);
  expect(screen.queryByTestId('answer-card')).toBeNull();
  expect(marked()).toEqual([false, false]);
  resize(1024, 768);
  expect(currentStep()).toBe(1);

  await tap(/^one, plus one/);
  expect(marked()).toEqual([true, false]);
  expect(currentStep()).toBe(0);
  await tap('Delete one, plus one');
  expect(screen.getByText(WAITING)).toBeVisible();
  await tap(/^Delete two/);
  expect(screen.queryByText(WAITING)).toBeNull();
  expect(screen.getByText('Your sums will appear here.')).toBeVisible();
});

test('a form keeps its answer and an open method through a turn', async () => {
  await open();
  resize(1024, 768);
  await tapId('tab-percent');
  expect(screen.getByText('The answer and its steps will appear here.')).toBeVisible();
  await tap('Tax');
  await fill({ Amount: '80' });
  await tap('15%');
  await tap('Work it out');
  await tap('Show me how');
  expect(openMethods()).toBe(1);
  resize(768, 1024);
  expect(shown('answer-card')).toContain('92');
  expect(openMethods()).toBe(1);
});

test('History names the question that was asked, and when', async () => {
  const { storage } = await open({ clock: 'h24' });
  resize(1024, 768);
  await tapId('tab-percent');
  await fill({ 'Of this number': '80' });
  await tap('25%');
  await tap('Work it out');
  await tapId('tab-history');
  await tapId('history-open');
  const [{ createdAt }] = storage.saved('history');
  const time = new Date(createdAt).toTimeString().slice(0, 5);
  expect(screen.getByRole('heading', { name: 'What is a percent of a number?' })).toBeVisible();
  expect(screen.getByText(`Done at ${time}`)).toBeVisible();
});
