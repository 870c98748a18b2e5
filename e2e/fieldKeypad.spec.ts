import { expect, test } from '@playwright/test';

import { QUESTIONS } from '@/services/questions';

import { openApp, savedValue } from './support/app';
import { doubleTap } from './support/touch';
import { keyboard, touch } from './support/users';
import { exampleFor, wayTo } from '../test/support/forms';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });

for (const definition of QUESTIONS) {
  test(`${definition.mode} is filled in by a hardware keyboard alone`, async ({ page }) => {
    const { question, entries } = exampleFor(definition);
    const user = keyboard(page);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(page);
    for (const name of wayTo(definition)) await user.press(name);
    for (const entry of entries)
      await (entry.control ? user.press(entry.control) : user.fill(entry.box, entry.text));
    await (entries.at(-1).box ? page.keyboard.press('Enter') : user.press('Work it out'));
    await expect.poll(() => savedValue(page, 'history')).toMatchObject([{ tokens: question }]);
  });
}

test('keys act at the caret, count quick taps and leave focus in the box', async ({ page }) => {
  await openApp(page);
  await touch(page).press('Percent & Tax');
  const field = box(page, 'Percent');
  await field.tap();
  await expect(field).toHaveAttribute('inputmode', 'none');
  await doubleTap(page, page.getByTestId('pad-7'));
  await page.keyboard.press('ArrowLeft');
  for (const key of ['1', 'point']) await page.getByTestId(`pad-${key}`).tap();
  await page.keyboard.type('2');
  await page.getByTestId('pad-5').click();
  await expect(field).toHaveValue('71.257');
  await page.keyboard.press('ControlOrMeta+a');
  await page.getByTestId('pad-9').tap();
  await expect(field).toHaveValue('9');
  await expect(field).toBeFocused();

  // A screen reader takes focus to the key.
  for (const key of ['3', '4']) await page.getByTestId(`pad-${key}`).press('Enter', { delay: 100 });
  await expect(field).toHaveValue('934');
});

test('the keypad waits for a press to end, and a double tap on a box types nothing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 548 });
  await openApp(page, { settings: { layout: 'traditional' } });
  await touch(page).press('Time');
  await box(page, 'To').hover();
  await page.mouse.down();
  await expect(box(page, 'To')).toBeFocused();
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByRole('tablist')).toBeHidden();
  await doubleTap(page, page.getByTestId('pad-hide'));
  await box(page, 'To').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await doubleTap(page, box(page, 'To'));
  await expect(box(page, 'To')).toBeFocused();
  await expect(box(page, 'To')).toHaveValue('');
});

test('Escape hides the keypad before it closes a dialog or a screen', async ({ page }) => {
  const user = touch(page);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  for (const way of [
    ['Everyday', /^Split a bill/],
    ['Back', 'Settings', /^Add a tax rate/],
  ]) {
    for (const name of way) await user.press(name);
    const field = box(page, /^(People|Tax rate)$/);
    await field.tap();
    await expect(page.getByTestId('pad-0')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('pad-0')).toBeHidden();
    await expect(field).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(field).toBeHidden();
  }
});
