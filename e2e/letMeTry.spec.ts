import { expect, test } from '@playwright/test';

import { openApp } from './support/app';

test('Let me try is worked from a keyboard', async ({ page }) => {
  await openApp(page, { settings: { afterEquals: 'letMeTry' } });
  const box = page.getByTestId('box-in-use');
  await page.keyboard.type('2+3*4\n');
  await expect(box).toHaveText('3×4=?');
  await page.keyboard.type('21\n');
  await expect(page.getByTestId('message-in-use')).toContainText('21 has the right digits');
  for (const key of ['Backspace', 'Backspace', '1', '2', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByTestId('pad-next')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(box).toHaveText('2+12=?');
  await page.keyboard.type('14\n');
  await expect(page.getByTestId('answer-card')).toHaveText('2+3×4=14');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('result-line')).toContainText('14');
});
