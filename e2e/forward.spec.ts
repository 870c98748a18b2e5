import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { touch } from './support/users';

for (const presses of [['Clear all', 'Yes, clear all'], ['Delete two, plus three']]) {
  test(`the browser's Forward reopens a sum, but not after ${presses[0]}`, async ({ page }) => {
    const user = touch(page);
    const answer = page.getByTestId('answer-card');
    const place = () => page.evaluate('navigation.currentEntry.index');
    await openApp(page);
    const start = await place();
    await user.type('2+3=');
    await expect(answer).toBeVisible();
    await page.goBack();
    await expect(answer).toHaveCount(0);
    await page.goForward();
    await expect(answer).toContainText('=5');
    await page.goBack();

    for (const name of ['History', ...presses]) await user.press(name);
    for (let tries = 0; tries < 2; tries++) {
      await page.goForward();
      await expect.poll(place).toBe(start);
      await expect(answer).toHaveCount(0);
    }

    await user.press('Calculator');
    await user.type('4+4=');
    await expect(answer).toContainText('=8');
    await page.goBack();
    await expect(page.getByTestId('key-5')).toBeVisible();
  });
}
