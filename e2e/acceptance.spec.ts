import { test } from '@playwright/test';

import { recordSpeech } from './support/app';
import { CHECKS } from './support/checks';
import { skipPauses } from './support/touch';
import { keyboard, touch } from './support/users';

for (const userOf of [touch, keyboard]) {
  for (const [name, check] of Object.entries(CHECKS)) {
    test(`by ${userOf.name}, check ${name}`, async ({ page }) => {
      const user = userOf(page);
      await recordSpeech(page);
      await skipPauses(page);
      await page.goto('./');
      await user.press('Skip');
      await page.getByTestId('key-5').waitFor();
      await check(page, user);
    });
  }
}
