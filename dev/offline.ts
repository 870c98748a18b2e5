/**
 * Writes the service worker that keeps all of dist/ for offline use. A new release takes over while
 * pages of an older one are open, so each has its own cache, and the two before it are kept.
 */
import { createHash } from 'node:crypto';
import { appendFileSync, readdirSync } from 'node:fs';

import { generateSW } from 'workbox-build';

const bundleNames = readdirSync('dist/_expo', { recursive: true }).sort().join();
const cacheId = `sumlight-${createHash('sha256').update(bundleNames).digest('hex').slice(0, 12)}`;

// These two run in the worker, copied as text.

async function fromAnyRelease({ request }) {
  return (await caches.match(request, { ignoreSearch: true })) || fetch(request);
}

async function deleteOldReleases(current) {
  const suffix = `-precache-v2-${self.registration.scope}`;
  const others = (await caches.keys()).filter(
    (name) => name.endsWith(suffix) && !name.startsWith(current)
  );
  await Promise.all(others.slice(0, -2).map((name) => caches.delete(name)));
}

void generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Workbox would skip the fonts, which Expo exports under assets/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: 'dist/sw.js',
  cacheId,
  // A link that someone shared may carry any query.
  ignoreURLParametersMatching: [/.*/],
  // These files are named after their content, so a copy from any release is the right one.
  runtimeCaching: [{ urlPattern: /\/(_expo|assets)\/.*[\da-f]{32}/, handler: fromAnyRelease }],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
}).then(({ count }) => {
  appendFileSync(
    'dist/sw.js',
    `self.addEventListener('activate', (event) => event.waitUntil((${deleteOldReleases})('${cacheId}')));\n`
  );
  console.log(`Precached ${count} files.`);
});
