/** Contact sheets of "Show me how" in each language, under build/screenshots/methods/. */
import { test } from '@playwright/test';

import { openApp } from '../../e2e/support/app';
import { MESSAGES } from '../../test/support/tour';

const SHEETS = [
  '8+5 6+3 199+1 47+38 300+400 586+278 13-5 1000-1 1003-998 3-8 -17-42 5--3 0.1+0.2 20-13.45',
  '7*6 0*9 9*8 23*47 3.5*100 30*40 4.50*3 4.99*2 -4*8 17/5 1/3 156/12 100/7 1.2/0.3',
  '2|3|4-1|1|2 1|2+1|3 2|3*18 2|3*3|4 3/1|2 1|2/3 6|8= 15%*80 12.5%*40 5^2 2^5 9^0.5 2^-2 -(-3)',
];

for (const [language, words] of Object.entries(MESSAGES)) {
  for (const [at, sums] of SHEETS.entries()) {
    test(`methods in ${language}, sheet ${at + 1}`, async ({ page }) => {
      await page.setViewportSize({ width: 360, height: 1600 });
      await openApp(page, { settings: { language } });
      let cards = '';
      for (const sum of sums.split(' ')) {
        await page.getByTestId('key-clear').click();
        await page.keyboard.type(`${sum}=`);
        await page.getByTestId('method').waitFor();
        for (const more of await page.getByRole('button', { name: words.workings.showAll }).all())
          await more.click();
        const picture = await page.getByTestId('step-card').screenshot();
        cards += `<img  src="data:image/png;base64,${picture.toString('base64')}">`;
        await page.getByTestId('go-back').click();
      }
      await page.setViewportSize({ width: 2340, height: 400 });
      await page.goto('about:blank');
      await page.setContent(
        `<body style="display:flex;flex-wrap:wrap;align-items:start;gap:4px;background:#3b4456">${cards}`
      );
      await page.screenshot({
        path: `build/screenshots/methods/${language}-${at + 1}.png`,
        fullPage: true,
      });
    });
  }
}
