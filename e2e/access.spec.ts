/** Every screen and dialog, at each size, language, font and text size. */
import { expect, test } from '@playwright/test';

import { axeViolations, openApp } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { browserTour } from './support/tour';

const SIZES = [
  [320, 548],
  [360, 568],
  [844, 390],
  [1024, 768],
];
const FAMILIES = { lexend: 'Lexend', dyslexic: 'OpenDyslexic' };

const choices = ['en', 'mi', 'de'].flatMap((language) =>
  Object.keys(FAMILIES).flatMap((font) =>
    ['normal', 'largest'].map((textSize) => ({ language, font, textSize }))
  )
);

for (const [at, [width, height]] of SIZES.entries()) {
  test.describe(`${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const settings of choices) {
      // axe is slow, and judges roles, names and colours. Each language gets it at one size or more.
      const audited = settings === choices[(at * 5) % choices.length];
      test(Object.values(settings).join(' '), async ({ page }) => {
        test.slow();
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.message));
        await browserTour(page, settings, async (screen) => {
          const found = [
            ...(await layoutFaults(page, FAMILIES[settings.font])),
            ...(audited ? await axeViolations(page) : []),
          ];
          faults.push(...found.map((fault) => `${screen}: ${fault}`));
        });
        expect(faults).toEqual([]);
      });
    }

    for (const settings of [
      { digitKeys: 'ramp' },
      { digitKeys: 'wide' },
      { layout: 'traditional' },
    ]) {
      test(`the ${Object.values(settings)} keys fit without scrolling`, async ({ page }) => {
        await openApp(page, { settings });
        for (const key of await page.getByTestId(/^key-/).all())
          await expect(key).toBeInViewport({ ratio: 0.99 });
      });
    }
  });
}
