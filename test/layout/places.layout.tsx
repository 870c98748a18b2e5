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

test('the two numbers to compare have a row each', async () => {
  await open();
  await user.tap('Everyday');
  await user.tap('Which is bigger?');
  const first = await boxWith('testID', 'field-first');
  const second = await boxWith('testID', 'field-second');
  expect(second.y).toBeGreaterThanOrEqual(first.y + first.height);
});

test.each([
  [360, 640, 'ramp', '17/5='],
  [320, 548, 'wide', ''],
])(
  'Everyday is in reach at %i × %i with %s digits after "%s"',
  async (width, height, digitKeys, keys) => {
    await open({ afterEquals: 'stay', digitKeys });
    resize(width, height);
    await user.type(keys);
    const button = await boxWith('accessibilityLabel', 'Everyday');
    expect(button.y + button.height).toBeLessThan((await boxWith('testID', 'key-0')).y);
  }
);

test('both "Now" chips stay level while one time is typed', async () => {
  await open({ clock: 'h24' });
  await user.tapId('tab-time');
  await user.fill(0, '945');
  const from = await boxWith('accessibilityLabel', 'Now: From');
  expect((await boxWith('accessibilityLabel', 'Now: To')).y).toBeCloseTo(from.y, 0);
});
