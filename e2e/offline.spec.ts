/** The built app, from a sub-path of a plain static server that is then switched off. */
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { expect, test as base } from '@playwright/test';
import sirv from 'sirv';

import { openApp, recordSpeech } from './support/app';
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
  test(`check 12, offline: ${name}`, async ({ page, site, colorScheme }) => {
    await site.goOffline();
    await page.reload();
    await page.getByTestId('welcome-skip').tap();
    await check(page, touch(page), colorScheme);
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

test('an open page keeps its files through an update, and old releases are cleared', async ({
  page,
  site,
}) => {
  const bundles = '_expo/static/js/web';
  const chunk = () =>
    readdirSync(`${site.folder}/${bundles}`).find((name) => /lazyScreens/.test(name));
  const first = `${bundles}/${chunk()}`;
  const hasFirst = () => page.evaluate(async (file) => (await fetch(file)).ok, first);

  async function release() {
    const name = chunk();
    renameSync(`${site.folder}/${bundles}/${name}`, `${site.folder}/${bundles}/new-${name}`);
    const worker = readFileSync(`${site.folder}/sw.js`, 'utf8');
    writeFileSync(
      `${site.folder}/sw.js`,
      worker.replace(name, 'new-$&').replaceAll('sumlight-', 'new-$&')
    );
    await page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      await new Promise(
        (done) => (installing.onstatechange = () => installing.state === 'activated' && done())
      );
    });
  }
  await release();
  expect(await hasFirst()).toBe(true);
  await release();
  await release();
  expect(await hasFirst()).toBe(false);
  expect(await page.evaluate(() => caches.keys())).toHaveLength(3);
});

test('offline, an address with a query opens', async ({ page, site }) => {
  await site.goOffline();
  for (const rest of ['?from=school', 'index.html?a=1&b#top']) {
    await page.goto(site.address + rest);
    await expect(page.getByTestId('welcome-skip')).toBeVisible();
  }
});

test('a failed download says so, and mends by itself', async ({ page }) => {
  const user = touch(page);
  await page.route('**/lazyScreens-*.js', (route) => route.abort());
  // The service worker would supply the file.
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await openApp(page);
  await user.type('2+3');
  await user.press('Everyday');
  await user.press('Try again');
  await user.press('Back');
  await user.press('History');
  await expect(page.getByText('This part has not downloaded yet.')).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('Your sums will appear here.')).toBeVisible();
  await user.press('Calculator');
  await expect(page.getByTestId('sum-line')).toHaveText('2+3');
});
