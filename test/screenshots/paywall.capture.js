import { captureState } from './captureState';
import { createEntitlement, getTimestampFromNow } from '../fake-server/builders';

async function openPaywall({ page, openApp }, scenario = {}) {
  await page.addInitScript((fields) => (globalThis.sandboxScenario = fields), scenario);
  const server = await openApp({ initialUrl: '/paywall' });
  await page.getByText('Read your whole shelf').waitFor();
  return server;
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

for (const [name, scenario, text] of [
  ['trial-eligible', {}, '3 days free'],
  ['not-eligible', { isTrialUsed: true }, 'Renews automatically'],
  ['store-unreachable', { isStoreUnreachable: true }, "We can't reach the store"],
]) {
  captureState(`paywall-${name}`, async ({ page, openApp }) => {
    await openPaywall({ page, openApp }, scenario);
    return page.getByText(text);
  });
}

for (const [name, scenario, buttonName] of [
  ['pending', { purchaseStatus: 'pending' }, 'Subscribe'],
  ['cancelled', { purchaseStatus: 'cancelled' }, 'Subscribe'],
  ['refused', { purchaseStatus: 'refused' }, 'Subscribe'],
  ['nothing-to-restore', {}, 'Restore'],
]) {
  captureState(`paywall-${name}`, async ({ page, openApp }) => {
    await openPaywall({ page, openApp }, scenario);
    await clickButton(page, buttonName);
    return page.getByRole('alert');
  });
}

captureState('paywall-purchasing', async ({ page, openApp }) => {
  const server = await openPaywall({ page, openApp });
  server.suspendOperation('submit_receipt');
  await page.getByRole('radio', { name: 'Annual' }).click();
  await clickButton(page, 'Subscribe');
  return page.getByRole('progressbar');
});

captureState('paywall-undelivered', async ({ page, openApp }) => {
  const server = await openPaywall({ page, openApp });
  server.isReachable = false;
  await clickButton(page, 'Subscribe');
  return page.getByText('Activate Premium');
});

captureState('paywall-restored', async ({ page, openApp }) => {
  const server = await openPaywall({ page, openApp });
  const endOutage = server.failOperation('submit_receipt', 503, 'store_unavailable');
  await clickButton(page, 'Subscribe');
  await page.getByRole('alert').waitFor();
  endOutage();
  await clickButton(page, 'Restore');
  return page.getByText('Your Premium is restored');
});

captureState('paywall-offline', async ({ page, openApp }) => {
  await openPaywall({ page, openApp });
  await page.context().setOffline(true);
  return page.getByRole('alert');
});

captureState('paywall-subscribed', async ({ page, openApp }) => {
  await openApp({ initialUrl: '/paywall', serverState: { entitlement: createEntitlement() } });
  return page.getByText('You have Premium');
});

for (const [name, fields, text] of [
  ['free', null, 'Free plan'],
  ['trial', { isTrial: true, expiresAt: getTimestampFromNow(3) }, 'Free trial ends'],
  ['premium', { planId: 'annual', expiresAt: getTimestampFromNow(365) }, 'Premium, annual'],
  ['lapsed', { active: false }, 'Your Premium has ended'],
]) {
  captureState(`subscription-${name}`, async ({ page, openApp }) => {
    const entitlement = fields && createEntitlement(fields);
    await openApp({ initialUrl: '/settings', serverState: { entitlement } });
    return page.getByText(text);
  });
}
