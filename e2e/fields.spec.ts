import { expect, test } from '@playwright/test';

import { openApp, savedValue } from './support/app';
import { touch } from './support/users';

test('a wheel row and a numeral can be tapped', async ({ page }) => {
  const user = touch(page);
  await openApp(page);
  await user.press('Time');
  await user.press('Choose the time: From');
  await page.getByRole('slider', { name: 'Minutes' }).tap({ position: { x: 50, y: 180 } });
  await expect(page.getByTestId('picked-time')).toHaveText('12:02');
  await user.press('Clock');
  await page.getByTestId('hand-clock').tap({ position: { x: 30, y: 130 } });
  await expect(page.getByTestId('picked-time')).toHaveText('09:02');
});

test('the first message in a long list comes into view, each time', async ({ page }) => {
  const user = touch(page);
  await openApp(page);
  await user.press('Time');
  await user.press(/^Add durations/);
  for (let row = 2; row < 9; row++) await user.press('Add another');
  await user.fill('Duration 1: Hours', '1');
  for (const row of [2, 1]) {
    await user.fill(`Duration ${row}: Hours`, '7.30');
    for (let tries = 0; tries < 2; tries++) {
      await user.press('Work it out');
      await expect(page.getByRole('button', { name: /^Use seven/ }).first()).toBeInViewport();
      await expect(page.getByLabel(`Duration ${row}: Hours`)).toBeInViewport();
    }
  }
});

test('a pasted column becomes rows, a tapped number is replaced, and a reload keeps the list', async ({
  page,
  context,
}) => {
  const user = touch(page);
  const values = () =>
    page
      .getByTestId('list-row')
      .getByRole('textbox')
      .evaluateAll((all) => all.map(({ value }) => value));
  await context.grantPermissions(['clipboard-write']);
  await openApp(page);
  for (const name of ['Everyday', /^Average/]) await user.press(name);
  await page.getByRole('textbox', { name: 'Number 1' }).tap();
  await page.evaluate(() => navigator.clipboard.writeText('100\r\n200\r\nMilk\t4.50\r\n'));
  await page.keyboard.press('ControlOrMeta+v');
  await expect.poll(values).toEqual(['100', '200', '4.50']);
  await page.getByRole('textbox', { name: 'Number 3' }).tap();
  for (const key of ['7', '5', 'next', '8']) await page.getByTestId(`pad-${key}`).tap();
  await expect
    .poll(() => savedValue(page, 'lists'))
    .toEqual({ 'average.values': ['100', '200', '75', '8'] });
  await page.goto('./');
  for (const name of ['Everyday', /^Average/]) await user.press(name);
  await expect.poll(values).toEqual(['100', '200', '75', '8']);
});
