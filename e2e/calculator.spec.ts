import { existsSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { openApp, savedValue, tapKeys } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { readLines } from '../dev/corpus/lines';

const STAY = { settings: { afterEquals: 'stay' } };
const OPENSTAX = '../shared/corpus/openstax.jsonl';

test('a hundred textbook sums, typed on the keys, show the right answer', async ({ page }) => {
  test.skip(!existsSync(OPENSTAX), 'The published sums are absent.');
  test.slow();
  const lines = readLines(OPENSTAX).filter(
    (line) => line.exact && !line.needsMend && !line.mayRefuse
  );
  await openApp(page, STAY);
  for (let at = 0; at < 100; at++) {
    const { question, exact } = lines[Math.floor((at * lines.length) / 100)];
    await page.getByTestId('key-clear').click();
    await tapKeys(page, `${question.text}=`);
    const shown = await page.getByTestId('result-line').getByRole('button').first().textContent();
    const [top, bottom] = exact.split('/').map(Number);
    const number = Number(shown.replace('−', '-').replace(/[^-\d.]/g, ''));
    const places = Math.max(2, 3 - Math.floor(Math.log10(Math.abs(number))));
    expect(number, question.text).toBeCloseTo(top / bottom, shown.includes('≈') ? places : 12);
  }
});

test('a tap in a number puts the cursor there', async ({ page }) => {
  await openApp(page);
  await tapKeys(page, '250+4');
  await page
    .getByTestId('sum-line')
    .getByText('250')
    .tap({ position: { x: 24, y: 20 } });
  await tapKeys(page, '7');
  await expect(page.getByTestId('sum-line')).toHaveText('2 750+4');
});

test('a price is mended by touch, and the sum survives a reload and a second tab', async ({
  page,
  context,
}) => {
  await openApp(page, STAY);
  await tapKeys(page, '3.94+12.99');
  const sum = page.getByTestId('sum-line');
  const four = await sum.getByText('4').boundingBox();
  await page.touchscreen.tap(four.x + four.width - 1, four.y + four.height / 2);
  await page.getByRole('button', { name: 'Move the cursor right' }).tap();
  await page.getByTestId('key-delete').tap();
  await tapKeys(page, '*');
  await expect.poll(async () => (await savedValue(page, 'draft')).text).toBe('3.94*12.99');
  await page.reload();
  await expect(sum).toHaveText('3.94×12.99');
  const other = await context.newPage();
  await openApp(other, STAY);
  await tapKeys(other, '7');
  await expect.poll(async () => (await savedValue(page, 'draft')).text).toBe('3.94*712.99');
  await expect(sum).toHaveText('3.94×12.99');
});

test('a tap after a sum that has wrapped puts the cursor at its end', async ({ page }) => {
  await openApp(page, { draft: { text: '13.49+12.99+14.25+11.75+2', cursor: 2 } });
  const sum = page.getByTestId('sum-line');
  const { width, height } = await sum.boundingBox();
  await sum.tap({ position: { x: width - 15, y: height - 12 } });
  await tapKeys(page, '7');
  await expect(sum).toHaveText(/\+27$/);
});

test('a digit typed the moment that the keys appear is kept', async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=key-5]')) return;
      observer.disconnect();
      document.dispatchEvent(new KeyboardEvent('keydown', { key: '7' }));
    }).observe(document, { childList: true, subtree: true });
  });
  await openApp(page);
  await expect(page.getByTestId('sum-line')).toHaveText('7');
});

test('a keyboard is read as a paste is, and asks where it could mean two things', async ({
  page,
}) => {
  await openApp(page, STAY);
  await page.keyboard.type('1 1/2 times 4\n');
  await expect(page.getByTestId('answer-line')).toContainText('=6');
  await page.keyboard.type('2,500*4=');
  await expect(page.getByTestId('result-line')).toContainText('thousands or decimals');
});

test('a sum is pasted, and its answer copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, STAY);
  await page.evaluate(() => navigator.clipboard.writeText('1.234,50 € × 2²'));
  await page.keyboard.press('ControlOrMeta+v');
  await page.keyboard.press('Enter');
  await page.getByLabel('Copy the answer').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('4938');
});

test('the calculator carries on if the other screens fail to download', async ({ page }) => {
  await page.route('**/lazyScreens-*.js', (route) => route.abort());
  await openApp(page);
  await tapKeys(page, '2+3');
  await page.waitForTimeout(1500);
  await tapKeys(page, '=');
  await expect(page.getByTestId('answer-card')).toContainText('=5');
});

test('keys never move while someone types', async ({ page }) => {
  await openApp(page, STAY);
  const before = await page.getByTestId('key-5').boundingBox();
  await page.keyboard.type(`${'1|2+345^2-'.repeat(20)}=`);
  await expect(page.getByTestId('result-line')).toBeInViewport();
  expect(await page.getByTestId('key-5').boundingBox()).toEqual(before);
});

test('a long answer starts at its first digit and scrolls sideways', async ({ page }) => {
  await openApp(page, STAY);
  await tapKeys(page, '2^100=');
  const digits = page.getByTestId('result-line').getByText(/^1.267.650/);
  await expect(digits).toHaveText('1 267 650 600 228 229 401 496 703 205 376');
  const { x, height } = await digits.boundingBox();
  expect([x > 0, height < 60]).toEqual([true, true]);
  await page.getByLabel('See the rest').click();
  await expect.poll(async () => (await digits.boundingBox()).x).toBeLessThan(0);
});

test('the highlight stays right when a long sum wraps', async ({ page }) => {
  await openApp(page);
  await page.keyboard.type(`${'1234+'.repeat(9)}56*78+9=`);
  await expect(
    page
      .getByTestId('step-card')
      .first()
      .getByTestId(/^mark-/)
  ).toHaveText(['56×78', '4 368']);
  expect(await layoutFaults(page, 'Lexend')).toEqual([]);
});

test("focus moves into the workings and back, also by the browser's Back", async ({ page }) => {
  await openApp(page);
  const address = page.url();
  await page.keyboard.type('2+3=');
  await expect(page.locator(':focus')).toHaveText('Workings');
  expect(page.url()).toBe(address);
  await page.goBack();
  await expect(page.getByTestId('sum-line')).toBeFocused();
});

test("two browser tabs keep each other's sums", async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) await openApp(tab, STAY);
  for (const number of [1, 2, 3, 4]) await tapKeys(tabs[number % 2], `${number}*1=`);
  await expect
    .poll(async () => (await savedValue(page, 'history')).map(({ result }) => result))
    .toEqual([...'4321']);
});
