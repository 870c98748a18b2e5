import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { touch } from './support/users';

test('a wheel row and a numeral can be tapped', async ({ page }) => {
  const user = touch(page);
  await openApp(page);
  await user.press('Time');
  await user.press('Pick the time: From');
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
  for (const row of [2, 1]) {
    await user.fill(`Duration ${row}: Hours`, '7.30');
    for (let tries = 0; tries < 2; tries++) {
      await user.press('Work it out');
      await expect(page.getByRole('button', { name: /^Use seven/ }).first()).toBeInViewport();
      await expect(page.getByLabel(`Duration ${row}: Hours`)).toBeInViewport();
    }
  }
});
