import { defineConfig } from '@playwright/test';

import { appServer, browserOptions } from '../browser/environment';

export default defineConfig({
  testMatch: '*.capture.js',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../browser/globalSetup.js',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  webServer: appServer,
  use: { ...browserOptions, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
