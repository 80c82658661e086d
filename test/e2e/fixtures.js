import { test as baseTest, expect } from '@playwright/test';

import { ApiUser } from './ApiUser';
import { SESSION_STORAGE_KEY } from '../../services/session/sessionStore';
import { browserOptions } from '../browser/environment';
import { serializeSession } from '../support/storedSession';

const EMPTY_STORAGE_STATE = { cookies: [], origins: [] };

/**
 * `page` is signed in as `user`, a new free account. `freshPage` is a fresh install, in a second
 * browser context.
 */
export const test = baseTest.extend({
  user: async ({ request }, provideFixture) => {
    await provideFixture(await ApiUser.createAnonymous(request));
  },

  storageState: async ({ user }, provideFixture) => {
    const localStorage = [{ name: SESSION_STORAGE_KEY, value: serializeSession(user.session) }];
    const origins = [{ origin: browserOptions.baseURL, localStorage }];
    await provideFixture({ ...EMPTY_STORAGE_STATE, origins });
  },

  page: ({ page }, provideFixture) => provideMonitoredPage(page, provideFixture),

  freshPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext({ storageState: EMPTY_STORAGE_STATE });
    await provideMonitoredPage(await context.newPage(), provideFixture);
    await context.close();
  },
});

/** Fails the test if the app throws an uncaught error. */
async function provideMonitoredPage(page, provideFixture) {
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  // Disconnects Fast Refresh, which would reload the page when a source file is saved.
  await page.routeWebSocket(/./, () => {});
  await provideFixture(page);
  expect(uncaughtErrors).toEqual([]);
}
