/** The page around the app: its ground, the browser's bars and the browser's own controls. */
import { expect, test } from '@playwright/test';

import { openApp, seed } from './support/app';

const GROUNDS = { light: 'rgb(247, 245, 239)', dark: 'rgb(17, 21, 31)' };

async function expectPage(page, scheme) {
  await expect(page.locator('body')).toHaveCSS('background-color', GROUNDS[scheme]);
  await expect(page.locator('html')).toHaveCSS('color-scheme', new RegExp(scheme));
}

for (const [colorScheme, appearance, scheme] of [
  ['dark', undefined, 'dark'],
  ['dark', 'light', 'light'],
  ['light', 'dark', 'dark'],
]) {
  test(`on a ${colorScheme} device, the page can be ${scheme} before the app loads`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await seed(page, { settings: { appearance } });
    await expectPage(page, scheme);
  });
}

test('the page follows the device and the setting at once', async ({ page }) => {
  const bar = page.locator('meta[name=theme-color]').last();
  await openApp(page);
  await expectPage(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPage(page, 'dark');
  await expect(bar).toHaveAttribute('content', '#11151F');
  await page.getByTestId('tab-settings').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expectPage(page, 'light');
  await expect(bar).toHaveAttribute('content', '#F7F5EF');
});
