/** Writes the service worker that keeps all of dist/ for offline use. */
import { generateSW } from 'workbox-build';

void generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Workbox would skip the fonts, which Expo exports under assets/node_modules.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
}).then(({ count }) => console.log(`Precached ${count} files.`));
