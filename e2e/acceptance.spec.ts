import { test } from '@playwright/test';

import { recordSpeech } from './support/app';
import { CHECKS } from './support/checks';
import { skipPauses } from './support/touch';
import { keyboard, touch } from './support/users';

for (const [way, userOf] of [touch, keyboard].entries()) {
  for (const [at, [name, check]] of Object.entries(CHECKS).entries()) {
    // Each check runs once on a light device and once on a dark one.
    const colorScheme = (way + at) % 2 ? 'dark' : 'light';
    test(`by ${userOf.name} in the ${colorScheme}, check ${name}`, async ({ page }) => {
      const user = userOf(page);
      await page.emulateMedia({ colorScheme });
      await recordSpeech(page);
      await skipPauses(page);
      await page.goto('./');
      await user.press('Skip');
      await page.getByTestId('key-5').waitFor();
      await check(page, user, colorScheme);
    });
  }
}
