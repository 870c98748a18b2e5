/** What a tap leads to is where the user can see it. */
import { allIn, ancestorsOf } from './boxes';
import { layOutWindows, settleLayout } from './device';
import { user } from './user';
import { open, resize } from '../support/app';

async function boxWith(name, value) {
  await settleLayout();
  return allIn(layOutWindows()[0]).find(({ props }) => props[name] === value);
}

test.each([
  ['Percent', 'Add a quick percent'],
  ['Tax', 'Add a tax rate'],
])('"Add a rate in Settings" under %s brings "%s" into view', async (topic, label) => {
  await open({}, { taxPresets: [], percentPresets: [] });
  await user.tapId('tab-percent');
  await user.tap(topic);
  await user.tap('Add a rate in Settings');
  const button = await boxWith('accessibilityLabel', label);
  const page = ancestorsOf(button).find(({ scroll }) => scroll);
  expect(button.y).toBeGreaterThanOrEqual(page.y);
  expect(button.y + button.height).toBeLessThanOrEqual(page.y + page.height);
});

test("a form's answer is beside it on a wide screen, and below it on a narrow one", async () => {
  await open();
  await user.tapId('tab-percent');
  await user.fill(0, '10');
  await user.fill(1, '80');
  await user.tap('Work it out');
  for (const [width, height, start, length] of [
    [1024, 768, 'x', 'width'],
    [768, 1024, 'y', 'height'],
  ]) {
    resize(width, height);
    const button = await boxWith('accessibilityLabel', 'Work it out');
    const answer = await boxWith('testID', 'answer-card');
    expect(answer[start]).toBeGreaterThan(button[start] + button[length]);
  }
});
