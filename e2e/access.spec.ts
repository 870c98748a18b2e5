/** Every screen and dialog, at each size, language, font and text size. */
import { expect, test } from '@playwright/test';

import { axeViolations, openApp } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { tour } from './support/tour';

const SIZES = [
  [320, 568],
  [360, 640],
  [844, 390],
  [1024, 768],
];
const FAMILIES = { lexend: 'Lexend', dyslexic: 'OpenDyslexic' };

const choices = ['en', 'mi', 'de'].flatMap((language) =>
  Object.keys(FAMILIES).flatMap((font) =>
    ['normal', 'largest'].map((textSize) => ({ language, font, textSize }))
  )
);

for (const [width, height] of SIZES) {
  test.describe(`${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const settings of choices) {
      test(Object.values(settings).join(' '), async ({ page }) => {
        test.slow();
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.message));
        await tour(page, settings, async (screen) => {
          const found = [
            ...(await page.evaluate(layoutFaults, FAMILIES[settings.font])),
            ...(await axeViolations(page)),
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
