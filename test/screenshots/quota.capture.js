import path from 'node:path';

import { captureState } from './captureState';
import { createEntitlement } from '../fake-server/builders';
import { AD_ORIGIN, AD_SETTINGS, buildInlineVast, buildVast } from '../support/vastDocuments';

const VIDEO_PATH = path.join(__dirname, 'sample-ad.mp4');

/** Has the dev entry point use the VAST adapter, and answers all of its requests. */
async function serveAd(page, vastDocument) {
  await page.addInitScript(
    (adSettings) => (globalThis.sandboxScenario = { adSettings }),
    AD_SETTINGS,
  );
  await page.route(`${AD_ORIGIN}/**`, (route) => route.fulfill({ body: vastDocument }));
  await page.route(`${AD_ORIGIN}/ad.mp4`, (route) => route.fulfill({ path: VIDEO_PATH }));
}

async function openQuotaSheet({ page, openApp }, serverState = { usedCount: 3 }) {
  const server = await openApp({ serverState });
  await page.getByText(/^0 of \d+ left/).waitFor();
  await page.getByRole('button', { name: 'Take photo' }).click();
  return server;
}

async function startVideoAd({ page, openApp }) {
  await serveAd(page, buildInlineVast());
  await openQuotaSheet({ page, openApp });
  await page.getByText('Watch ad').click();
}

for (const [name, serverState, text] of [
  ['ad-ready', { usedCount: 3 }, 'Watch ad'],
  ['rewards-used', { usedCount: 6, bonusCount: 3 }, 'No ad rewards left'],
  ['premium', { usedCount: 30, entitlement: createEntitlement() }, 'Got it'],
]) {
  captureState(`quota-sheet-${name}`, async ({ page, openApp }) => {
    await openQuotaSheet({ page, openApp }, serverState);
    return page.getByText(text);
  });
}

captureState('quota-sheet-no-ad', async ({ page, openApp }) => {
  await serveAd(page, buildVast());
  await openQuotaSheet({ page, openApp });
  return page.getByText('Go Premium');
});

captureState('quota-sheet-unclaimed', async ({ page, openApp }) => {
  const server = await openQuotaSheet({ page, openApp });
  server.isReachable = false;
  await page.getByText('Watch ad').click();
  return page.getByRole('alert');
});

captureState('quota-sheet-closed-early', async ({ page, openApp }) => {
  await startVideoAd({ page, openApp });
  await page.getByLabel('Close ad').click();
  return page.getByRole('alert');
});

captureState('quota-sheet-rewarded', async ({ page, openApp }) => {
  await startVideoAd({ page, openApp });
  return page.getByText('You have 1 analysis to use');
});

captureState('ad-player-playing', async ({ page, openApp }) => {
  await startVideoAd({ page, openApp });
  return page.getByText(/Reward in \d seconds/);
});

captureState('ad-player-report', async ({ page, openApp }) => {
  await startVideoAd({ page, openApp });
  await page.getByText('Report this ad').click();
  return page.getByText('Write an email');
});
