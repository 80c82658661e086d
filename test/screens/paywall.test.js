import { screen } from 'expo-router/testing-library';

import { createAnalysis, createEntitlement } from '../fake-server/builders';
import { createTestBilling } from '../support/FakeDevice';
import { pressControl, renderApp, setOnline } from '../support/renderApp';

function openPaywall(billing = createTestBilling(), serverState = {}) {
  return renderApp({ initialUrl: '/paywall', serverState, services: { billing } });
}

/** Returns a store account whose subscription another user of the app has activated. */
async function createSubscribedBilling() {
  const billing = createTestBilling();
  const { purchase } = await billing.purchase('annual');
  await billing.finishPurchase(purchase);
  return billing;
}

describe('plans', () => {
  test('states the trial and the price after it to an eligible customer', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Monthly3 days free\$3.99/,
    );
    expect(screen.getByText(/^Free for 3 days, then \$3.99 a month. Renews auto/)).toBeVisible();
  });

  test('mentions no trial to a customer who is not eligible', async () => {
    await openPaywall(createTestBilling({ isTrialUsed: true }));

    expect(screen.getByText(/^\$3.99 a month. Renews auto/)).toBeVisible();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  test('states the saving and the terms of the annual plan', async () => {
    await openPaywall();

    await pressControl(/Annual/, 'radio');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Save 37%\$29.99/);
    expect(screen.getByText(/^\$29.99 a year. Renews auto/)).toBeVisible();
  });

  test('disables Subscribe while the plans load', async () => {
    await openPaywall({ ...createTestBilling(), getPlans: () => new Promise(() => {}) });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('keeps Restore enabled when the store is unreachable', async () => {
    await openPaywall(createTestBilling({ isStoreUnreachable: true }));

    expect(screen.getByText("We can't reach the store")).toBeVisible();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  test('loads the plans on a retry', async () => {
    const scenario = { isStoreUnreachable: true };
    await openPaywall(createTestBilling(scenario));
    scenario.isStoreUnreachable = false;

    await pressControl('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('disables Subscribe and Restore offline', async () => {
    const { device } = await openPaywall();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('offers a subscriber no second subscription', async () => {
    await openPaywall(createTestBilling(), { entitlement: createEntitlement() });

    expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test.each([
    ['Terms', '/about/terms'],
    ['Privacy', '/about/privacy'],
  ])('links to %s', async (name, expectedPath) => {
    await openPaywall();

    await pressControl(name, 'link');

    expect(screen).toHavePathname(expectedPath);
  });
});

describe('Subscribe', () => {
  test('acceptance 10: the monthly plan starts a trial and unlocks the deep card', async () => {
    const { server } = await renderApp({ initialUrl: '/ingredient/retinol' });
    await pressControl(/Unlock with Premium/);

    await pressControl('Subscribe');

    expect(server.state.entitlement).toMatchObject({
      active: true,
      isTrial: true,
      planId: 'monthly',
    });
    expect(screen).toHavePathname('/ingredient/retinol');
    expect(screen.getByText(/most doctors suggest pausing it/)).toBeVisible();
  });

  test('returns to History with the hidden scans shown', async () => {
    const analyses = [
      createAnalysis(),
      createAnalysis({ productName: 'Old toner', ageInDays: 45 }),
    ];
    await renderApp({ initialUrl: '/history', serverState: { analyses } });
    await pressControl('See it with Premium');

    await pressControl('Subscribe');

    expect(screen.getByText('Old toner')).toBeVisible();
  });

  test('purchases the selected plan', async () => {
    const { server } = await openPaywall();
    await pressControl(/Annual/, 'radio');

    await pressControl('Subscribe');

    expect(server.state.entitlement).toMatchObject({ planId: 'annual', isTrial: false });
  });

  test('ignores a second press while purchasing', async () => {
    const purchase = jest.fn(() => new Promise(() => {}));
    await openPaywall({ ...createTestBilling(), purchase });
    await pressControl('Subscribe');

    await pressControl('Subscribe');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['pending', /waiting for approval or payment/],
    ['cancelled', /You haven't been charged/],
    ['refused', /The store declined this purchase/],
  ])('stays on the free plan after a %s purchase', async (purchaseStatus, expectedMessage) => {
    const { server } = await openPaywall(createTestBilling({ purchaseStatus }));

    await pressControl('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(server.state.entitlement).toBeNull();
  });

  test.each([
    [422, 'invalid_receipt', /couldn't confirm this purchase/],
    [422, 'subscription_expired', /earlier subscription has ended/],
    [503, 'store_unavailable', /you won't pay twice/],
  ])('explains the reply %i %s', async (status, code, expectedMessage) => {
    const { server } = await openPaywall();
    server.failOperation('submit_receipt', status, code);

    await pressControl('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('activates a paid purchase once the server is reachable again', async () => {
    const { server } = await openPaywall();
    server.isReachable = false;
    await pressControl('Subscribe');
    server.isReachable = true;

    await pressControl('Activate Premium');

    expect(server.state.entitlement).toMatchObject({ active: true, isTrial: true });
  });

  test('restores an existing subscription instead of charging again', async () => {
    const { server } = await openPaywall(await createSubscribedBilling());

    await pressControl('Subscribe');

    expect(server.state.entitlement.planId).toBe('annual');
  });
});

describe('Restore', () => {
  test("activates the store account's subscription", async () => {
    const { server } = await openPaywall(await createSubscribedBilling());

    await pressControl('Restore');

    expect(screen.getByText('Your Premium is restored')).toBeOnTheScreen();
    expect(server.state.entitlement.active).toBe(true);
  });

  test.each([
    [{}, /no active subscription to restore/],
    [{ isStoreUnreachable: true }, /can't reach the store right now/],
  ])('explains why nothing was restored in the scenario %j', async (scenario, expectedMessage) => {
    await openPaywall(createTestBilling(scenario));

    await pressControl('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});
