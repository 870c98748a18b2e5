/** Saves a picture of every screen under build/screenshots/. */
import { test } from '@playwright/test';

import { browserTour } from '../../e2e/support/tour';

const SETS = {
  phone: [390, 844, { language: 'en' }],
  dark: [390, 844, { language: 'en', appearance: 'dark' }],
  'small-german-dyslexic': [360, 568, { language: 'de', font: 'dyslexic' }],
  'smallest-maori-largest': [320, 548, { language: 'mi', textSize: 'largest' }],
  sideways: [844, 390, { language: 'en', clock: 'h12' }],
  tablet: [1024, 768, { language: 'en' }],
};

for (const [name, [width, height, settings]] of Object.entries(SETS)) {
  test(name, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await browserTour(page, settings, async (screen) => {
      await page.waitForTimeout(150);
      await page.screenshot({ path: `build/screenshots/${name}/${screen}.png` });
    });
  });
}
