import { fireEvent, screen } from '@testing-library/react-native';

import { allIn, ancestorsOf, textIn } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { faultsIn } from './faults';
import { fill, open, resize, tap, tapId } from '../support/app';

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

test('a question about a shift comes into view with all of its choices', async () => {
  await open({ clock: 'h12' });
  resize(360, 640);
  for (const name of ['Everyday', /^What is my pay/, /Start and end/]) await tap(name);
  await fill({ 'Time worked: From': '19', 'Time worked: To': '730', 'Pay for one hour': '20' });
  await settleLayout();
  await tap('Work it out');
  await settleLayout();
  const choices = allIn(layOutWindows()[0]).filter(
    (box) => box.props.role === 'button' && textIn(box).startsWith('Use ')
  );
  const page = ancestorsOf(choices[0]).find(({ scroll }) => scroll);
  const inView = ({ y, height }) => y >= page.y && y + height <= page.y + page.height;
  expect(choices.map(inView)).toEqual([true, true]);
});
