import { fireEvent, screen } from '@testing-library/react-native';

import { allIn, ancestorsOf } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { faultsIn } from './faults';
import { open, resize, tap, tapId } from '../support/app';

test('a focused field stays in view when the keyboard takes the lower half', async () => {
  const label = 'Duration 2: Minutes';
  await open();
  await tapId('tab-time');
  await tap(/^Add durations/);
  await settleLayout();
  fireEvent(screen.getByLabelText(label), 'focus');
  resize(390, 420);
  await settleLayout();
  const field = allIn(layOutWindows()[0]).find(({ props }) => props['aria-label'] === label);
  const page = ancestorsOf(field).find(({ scroll }) => scroll);
  expect(page.scroll.y).toBeGreaterThan(0);
  expect(field.y + field.height).toBeLessThanOrEqual(page.y + page.height);
});

test('above the tallest keypad on the smallest phone, a box is seen with its message and mends', async () => {
  await open({ layout: 'traditional', language: 'de', font: 'dyslexic', textSize: 'largest' });
  resize(320, 548);
  await tapId('tab-time');
  await tap(/^Zeiten addieren/);
  fireEvent(screen.getByLabelText('Dauer 2: Stunden'), 'focus');
  for (const key of ['2', 'point', '3', '0']) await tapId(`pad-${key}`);
  await settleLayout();
  await tap('Ausrechnen');
  await settleLayout();
  expect(screen.getByTestId('message-in-use')).toBeVisible();
  expect(faultsIn(layOutWindows()[0])).toEqual([]);
});
