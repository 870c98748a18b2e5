/** Every screen and dialog, across sizes, languages, fonts, text sizes and appearances. */
import { expect, test } from '@playwright/test';

import { axeViolations, openApp } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { browserTour } from './support/tour';

const FAMILIES = { lexend: 'Lexend', dyslexic: 'OpenDyslexic' };

/** axe is slow, and judges roles, names and colours, so it joins only the first tour of each size. */
const TOURS = {
  '320 × 548': [
    ['en', 'lexend', 'normal', 'dark'],
    ['mi', 'dyslexic', 'largest', 'dark'],
    ['de', 'dyslexic', 'largest', 'light'],
    ['de', 'lexend', 'normal', 'light'],
  ],
  '360 × 568': [
    ['mi', 'lexend', 'largest', 'light'],
    ['en', 'lexend', 'normal', 'light'],
    ['en', 'dyslexic', 'largest', 'dark'],
    ['de', 'dyslexic', 'normal', 'dark'],
  ],
  '844 × 390': [
    ['de', 'lexend', 'normal', 'light'],
    ['en', 'lexend', 'largest', 'dark'],
    ['mi', 'dyslexic', 'normal', 'light'],
    ['de', 'dyslexic', 'largest', 'dark'],
  ],
  '1024 × 768': [
    ['de', 'lexend', 'largest', 'dark'],
    ['en', 'dyslexic', 'normal', 'light'],
    ['mi', 'lexend', 'normal', 'dark'],
    ['mi', 'dyslexic', 'largest', 'light'],
  ],
};

test('the tours cover every pair of size, language, font, text size and appearance', () => {
  const rows = Object.entries(TOURS).flatMap(([size, tours]) => tours.map((row) => [size, ...row]));
  const kinds = (...columns) =>
    new Set(rows.map((row) => columns.map((at) => row[at]).join())).size;
  expect(rows[0].map((_, at) => kinds(at))).toEqual([4, 3, 2, 2, 2]);
  for (const a of rows[0].keys())
    for (let b = 0; b < a; b++) expect(kinds(a, b)).toBe(kinds(a) * kinds(b));
});

for (const [size, tours] of Object.entries(TOURS)) {
  const [width, height] = size.split(' × ').map(Number);
  test.describe(size, () => {
    test.use({ viewport: { width, height } });

    for (const [at, [language, font, textSize, appearance]] of tours.entries()) {
      const settings = { language, font, textSize, appearance };
      const audited = at === 0;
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
