import { screen } from 'expo-router/testing-library';

import { createEntitlement } from '../fake-server/builders';
import { pressControl, renderApp } from '../support/renderApp';

function openSettings(entitlement) {
  return renderApp({ initialUrl: '/settings', serverState: { entitlement } });
}

test('shows a free user their allowance and nothing to manage', async () => {
  await openSettings(null);

  expect(screen.getByText('3 analyses a month')).toBeVisible();
  expect(screen.queryByText('Manage subscription')).toBeNull();
});

test('shows the trial after subscribing from Settings', async () => {
  await openSettings(null);
  await pressControl(/Go Premium/);

  await pressControl('Subscribe');

  expect(screen).toHavePathname('/settings');
  expect(screen.getByText(/^Free trial ends/)).toBeVisible();
});

test("shows a subscriber's plan and renewal", async () => {
  await openSettings(createEntitlement({ planId: 'annual' }));

  expect(screen.getByText('Premium, annual')).toBeVisible();
  expect(screen.getByText(/^Renews/)).toBeVisible();
});

test('tells a lapsed subscriber that their data is kept', async () => {
  await openSettings(createEntitlement({ active: false }));

  expect(screen.getByText(/Your Premium has ended. Your scans/)).toBeVisible();
});

test.each([
  ['app_store', 'https://apps.apple.com/account/subscriptions'],
  [
    'play_store',
    'https://play.google.com/store/account/subscriptions?sku=premium&package=app.dewcode',
  ],
])('opens the settings of %s for a subscription that it bills', async (store, expectedUrl) => {
  const { device } = await openSettings(createEntitlement({ store }));

  await pressControl('Manage subscription');

  expect(device.services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('says where to look when the store cannot be opened', async () => {
  const { device } = await openSettings(createEntitlement());
  device.services.openUrl.mockRejectedValue(new Error('no application handles the URL'));

  await pressControl('Manage subscription');

  expect(screen.getByText(/Look under Subscriptions/)).toBeOnTheScreen();
});
