import { screen } from 'expo-router/testing-library';

import { createEntitlement } from '../fake-server/builders';
import { createFakeAdServer } from '../support/fakeAdServer';
import { pressControl, relaunchApp, renderApp, setOnline } from '../support/renderApp';
import { delayNextReply } from '../support/requestTiming';

const WATCH_AD = 'Watch ad for 1 analysis';

async function openQuotaSheet(serverState, services) {
  const app = await renderApp({ serverState: { usedCount: 3, ...serverState }, services });
  await pressControl('Take photo');
  return app;
}

test('acceptance 3: Take photo opens the Quota sheet and uploads nothing with 0 left', async () => {
  const { server } = await openQuotaSheet();

  expect(screen.getByText("You've used this month's free analyses")).toBeOnTheScreen();
  expect(server.listRequests('submit_photos')).toEqual([]);
});

test('acceptance 4: a full rewarded ad leaves 1 analysis', async () => {
  await openQuotaSheet();

  await pressControl(WATCH_AD);
  await pressControl('Continue');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('1 of 4 left')).toBeVisible();
});

test('counts the rewards that are left', async () => {
  await openQuotaSheet({ usedCount: 5, bonusCount: 2 });

  expect(screen.getByText(/^1 ad reward left/)).toBeOnTheScreen();
});

test('returns from the Paywall to the screen under the sheet', async () => {
  await openQuotaSheet();
  await pressControl('Go Premium');

  await pressControl('Subscribe');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('27 of 30 left')).toBeVisible();
});

test('offers only Premium when there is no ad', async () => {
  await openQuotaSheet({}, { rewardedAds: createFakeAdServer({}).rewardedAds });

  expect(screen.getByRole('button', { name: 'Go Premium' })).toBeEnabled();
  expect(screen.queryByText(/\bad\b/)).toBeNull();
});

test('requests no ad after 3 rewards', async () => {
  const { rewardedAds, requestedPaths } = createFakeAdServer();

  await openQuotaSheet({ usedCount: 6, bonusCount: 3 }, { rewardedAds });

  expect(screen.getByText('No ad rewards left this month.')).toBeOnTheScreen();
  expect(requestedPaths).toEqual([]);
});

test('gives a Premium user at 30 the reset date instead of an upgrade', async () => {
  await openQuotaSheet({ usedCount: 30, entitlement: createEntitlement() });

  expect(screen.getByText(/^You get 30 more on (1 \w+|\w+ 1)\.$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go Premium' })).toBeNull();
});

test('disables the ad offline', async () => {
  const { device } = await openQuotaSheet();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: WATCH_AD })).toBeDisabled();
});

test('offers a retry when the quota cannot be loaded', async () => {
  await renderApp({
    initialUrl: '/quota',
    prepareServer: (server) => server.failOperation('get_account', 503, 'database_unavailable'),
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('repeats a claim that got no reply with the same Idempotency-Key', async () => {
  const { server } = await openQuotaSheet();
  const { dropReply } = delayNextReply(server, 'POST', '/quota/rewards');
  await pressControl(WATCH_AD);
  await dropReply();

  await pressControl('Add my analysis');

  expect(server.listRequests('grant_reward')).toHaveLength(2);
  expect(server.state.bonusCount).toBe(1);
});

test('claims a saved reward at the next launch', async () => {
  const { server, device } = await openQuotaSheet();
  server.isReachable = false;
  await pressControl(WATCH_AD);
  server.isReachable = true;

  await relaunchApp(device);

  expect(screen.getByText('1 of 4 left')).toBeVisible();
});

test('discards a reward that exceeds the monthly limit', async () => {
  const { server, device } = await openQuotaSheet();
  Object.assign(server.state, { usedCount: 6, bonusCount: 3 });
  await pressControl(WATCH_AD);

  await relaunchApp(device);

  expect(server.listRequests('grant_reward')).toHaveLength(1);
});
