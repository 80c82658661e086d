import { expect, test } from '@playwright/test';
import path from 'node:path';

import { SESSION_STORAGE_KEY } from '../../services/session/sessionStore';
import { API_URL, PROJECT_DIRECTORY } from '../browser/environment';
import { FakeServer } from '../fake-server/FakeServer';
import { serializeSession } from '../support/storedSession';

const TRANSITION_DURATION_MS = 400;
const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 50, bottom: 28 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

/**
 * Saves screenshots/<width>/<name>.png for each phone, after `arrangeState({ page, openApp })`.
 * That function returns the locator that identifies the state, which is scrolled into view.
 * `openApp` takes the options of `renderApp` except `services`, and returns the fake server.
 */
export function captureState(name, arrangeState) {
  test(name, async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    await emulatePhone(page, devTools, PHONES[0]);
    const locator = await arrangeState({ page, openApp: (options) => openApp(page, options) });
    await expect(locator).toBeVisible();

    for (const phone of PHONES) {
      await emulatePhone(page, devTools, phone);
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await locator.scrollIntoViewIfNeeded();
      const fileName = `screenshots/${phone.viewport.width}/${name}.png`;
      await page.screenshot({ path: path.join(PROJECT_DIRECTORY, fileName) });
    }
  });
}

async function emulatePhone(page, devTools, { viewport, insets }) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

async function openApp(
  page,
  { initialUrl = '/', isSignedIn = true, serverState, prepareServer } = {},
) {
  const server = new FakeServer(serverState);
  prepareServer?.(server);
  // Disconnects Fast Refresh, which would reload the page when a source file is saved.
  await page.routeWebSocket(/./, () => {});
  await page.route(`${API_URL}/**`, (route) => forwardRequest(route, server));
  if (isSignedIn) {
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [SESSION_STORAGE_KEY, serializeSession(server.state)],
    );
  }
  await page.goto(initialUrl);
  return server;
}

async function forwardRequest(route, server) {
  const request = route.request();
  const init = {
    method: request.method(),
    headers: request.headers(),
    body: request.postDataBuffer(),
  };
  try {
    const response = await server.sendRequest(new Request(request.url(), init));
    await route.fulfill({ status: response.status, body: await response.text() });
  } catch {
    expect(server.faults).toEqual([]);
    await route.abort();
  }
}
