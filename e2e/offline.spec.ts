/** The built app, from a sub-path of a plain static server that is then switched off. */
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { expect, test as base } from '@playwright/test';
import sirv from 'sirv';

import { recordSpeech } from './support/app';
import { CHECKS } from './support/checks';
import { skipPauses } from './support/touch';
import { browserTour } from './support/tour';
import { touch } from './support/users';

const test = base.extend({
  async site({ page, context }, provide, { outputDir }) {
    const folder = `${outputDir}/tools/sumlight`;
    cpSync('dist', folder, { recursive: true });
    const server = createServer(sirv(outputDir, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const address = `http://127.0.0.1:${server.address().port}/tools/sumlight/`;
    const strays = [];
    context.on(
      'request',
      (request) => request.url().startsWith(address) || strays.push(request.url())
    );

    await recordSpeech(page);
    await skipPauses(page);
    await page.goto(address);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, address, goOffline: () => (stop(), context.setOffline(true)) });
    stop();
    expect(strays).toEqual([]);
  },
});

for (const [name, check] of Object.entries(CHECKS)) {
  test(`check 12, offline: ${name}`, async ({ page, site }) => {
    await site.goOffline();
    await page.reload();
    await page.getByTestId('welcome-skip').tap();
    await check(page, touch(page));
  });
}

test('check 12, offline: every screen opens in the dyslexia font', async ({ page, site }) => {
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  await site.goOffline();
  await browserTour(page, { language: 'en', font: 'dyslexic' }, async () => {}, site.address);
  expect(failed).toEqual([]);
});

test('the browser finds the app installable', async ({ page, context, site }) => {
  const devtools = await context.newCDPSession(page);
  const { url, errors } = await devtools.send('Page.getAppManifest');
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect([url, errors]).toEqual([`${site.address}manifest.json`, []]);
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a new release is picked up', async ({ page, site }) => {
  const edit = (name, from, to) =>
    writeFileSync(
      `${site.folder}/${name}`,
      readFileSync(`${site.folder}/${name}`, 'utf8').replace(from, to)
    );
  edit('index.html', '<title>', '<title>New ');
  edit('sw.js', /"index.html",revision:"/, '$&new');
  await expect
    .poll(async () => (await page.reload(), page.title()), { timeout: 30_000, intervals: [3000] })
    .toBe('New Sumlight');
});
