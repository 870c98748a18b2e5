import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { keyboard } from './support/users';

test.use({ timezoneId: 'Pacific/Apia' });

test('arrow keys pick a date, even the one that Samoa skipped', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.setFixedTime('2027-01-29T00:00Z');
  await openApp(page);
  for (const name of ['Everyday', /^How many days/, /^To: /, /^Change the year/, 'Earlier years'])
    await keyboard(page).press(name);
  await keyboard(page).press('2011');

  const pressEach = async (keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await expect(page.getByRole('radio', { name: 'January' })).toBeFocused();
  await pressEach([...Array(5).fill('ArrowDown'), 'ArrowRight', 'Enter']);
  await expect(page.getByRole('radio', { name: /twenty-ninth of December/ })).toBeFocused();
  await pressEach(['ArrowUp', 'ArrowRight', 'ArrowDown', 'Space']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('pick-to')).toHaveText('Friday 30 December 2011');
  await expect(page.getByTestId('pick-to')).toBeFocused();
});
