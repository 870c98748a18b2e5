import { fireEvent, screen } from '@testing-library/react-native';

import { allIn, ancestorsOf } from './boxes';
import { layOutWindows, settleLayout } from './device';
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
