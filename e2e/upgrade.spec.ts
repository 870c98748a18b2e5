/** An installed earlier release, whose `dist/` is named in SUMLIGHT_OLD_BUILD, updates to this one. */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';
import sirv from 'sirv';

import { version } from '../package.json';
import { seed, tapKeys } from './support/app';
import saved from '../test/fixtures/saved-1.0.json';

const OLD_BUILD = process.env.SUMLIGHT_OLD_BUILD;

test('an installed earlier release updates with its data whole', async ({ page, context }) => {
  test.skip(!OLD_BUILD, 'No earlier build is named.');
  let serve = sirv(OLD_BUILD, { dev: true });
  const server = createServer((...request) => serve(...request)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stored = () =>
    page.evaluate((keys) => keys.map((key) => JSON.parse(localStorage[key])), Object.keys(saved));
  const entries = () => page.evaluate(() => JSON.parse(localStorage.history));

  await seed(page, saved, `http://127.0.0.1:${server.address().port}/`);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await tapKeys(page, '12+34=');
  await expect.poll(entries).toHaveLength(saved.history.length + 1);
  const [before, history] = [await stored(), await entries()];

  serve = sirv('dist', { dev: true });
  await expect(async () => {
    await page.reload();
    await page.getByTestId('tab-settings').click();
    await expect(page.getByText(version)).toBeAttached({ timeout: 3000 });
  }).toPass();
  server.close().closeAllConnections();
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText(saved.settings.greeting)).toBeVisible();
  expect(await stored()).toEqual(before);
  await tapKeys(page, '5+6=');
  await expect.poll(entries).toMatchObject([{ result: '11' }, ...history]);
  await page.getByTestId('tab-history').click();
  await expect(page.getByTestId('history-row').nth(1)).toContainText('46');
});
