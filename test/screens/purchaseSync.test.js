import { act, screen } from 'expo-router/testing-library';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { setAppFocused } from '../support/appFocus';
import { createTestBilling } from '../support/FakeDevice';
import { flushUpdates, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { triggerRefetch } from '../support/requestTiming';

async function purchaseDuringOutage() {
  const app = await renderApp({ initialUrl: '/settings' });
  await pressControl(/Go Premium/);
  app.server.isReachable = false;
  await pressControl('Subscribe');
  app.server.isReachable = true;
  return app;
}

test('delivers an unfinished purchase at the next launch', async () => {
  const { device } = await purchaseDuringOutage();

  await relaunchApp(device);

  expect(screen.getByText('30 of 30 left')).toBeVisible();
});

test('delivers an unfinished purchase on return to the foreground', async () => {
  await purchaseDuringOutage();
  await setAppFocused(false);

  await setAppFocused(true);

  expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('starts Premium when the store approves a pending purchase', async () => {
  const { device } = await renderApp();

  await act(() => device.services.billing.approvePurchase('annual'));
  await flushUpdates();

  expect(screen.getByText('30 of 30 left')).toBeVisible();
});

test('does not submit an accepted purchase again', async () => {
  const { server, device } = await purchaseDuringOutage();
  await relaunchApp(device);

  await relaunchApp(device);

  expect(server.listRequests('submit_receipt')).toHaveLength(1);
});

test.each([
  [1, 503, 'store_unavailable'],
  [1, 422, 'invalid_receipt'],
  [0, 422, 'subscription_expired'],
])('leaves %i unfinished purchases after %i %s', async (expectedCount, status, code) => {
  const billing = createTestBilling();
  await billing.purchase('monthly');

  await renderApp({
    services: { billing },
    prepareServer: (server) => server.failOperation('submit_receipt', status, code),
  });

  expect(await billing.listUnfinishedPurchases()).toHaveLength(expectedCount);
});

test('hides older scans as soon as the account shows a lapse', async () => {
  const analyses = [createAnalysis(), createAnalysis({ ageInDays: 45 })];
  const serverState = { analyses, entitlement: createEntitlement() };
  const { server, device } = await renderApp({ initialUrl: '/history', serverState });
  const resumeAccountRequest = server.suspendOperation('get_account');
  await triggerRefetch(device);
  server.state.entitlement.active = false;

  resumeAccountRequest();
  await flushUpdates();

  expect(screen.getByText('1 older scan is saved.')).toBeVisible();
});

test('keeps the cached entitlement while the store and the server are unreachable', async () => {
  const { server, device } = await renderApp({
    serverState: { entitlement: createEntitlement() },
    services: { billing: createTestBilling({ isStoreUnreachable: true }) },
  });
  server.isReachable = false;

  await relaunchApp(device, '/settings');

  expect(screen.getByText('Premium, monthly')).toBeVisible();
});
