import { defineConfig } from '@playwright/test';

import { appServer, browserOptions } from '../browser/environment';

export default defineConfig({
  testMatch: '*.e2e.js',
  outputDir: '../../test-results/e2e',
  globalSetup: './globalSetup.js',
  // Every test has its own account, so tests share the server in any order.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 45_000 },
  webServer: appServer,
  use: {
    ...browserOptions,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
