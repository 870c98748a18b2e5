import { defineConfig } from '@playwright/test';

import { launchOptions, port } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: { command: `npx sirv dist --dev --quiet --port ${port}`, port, cwd: __dirname },
});
