import { createStoreBilling } from '../../services/billing/storeBilling';

const FREE_PHASE = {
  formattedPrice: 'Free',
  priceAmountMicros: 0,
  billingPeriod: 'P3D',
  billingCycleCount: 1,
};
const DISCOUNTED_PHASE = { formattedPrice: '0,99 €', priceAmountMicros: 990_000 };
const MONTHLY_PHASE = { formattedPrice: '4,49 €', priceAmountMicros: 4_490_000 };
const BASE_OFFER = { basePlanId: 'monthly', offerToken: 'base', pricingPhases: [MONTHLY_PHASE] };
const TRIAL_OFFER = {
  ...BASE_OFFER,
  offerToken: 'trial',
  pricingPhases: [FREE_PHASE, MONTHLY_PHASE],
};
const PAID_PURCHASE = { purchaseToken: 'paid', isPaid: true, isAcknowledged: false };
const PENDING_PURCHASE = { purchaseToken: 'pending', isPaid: false, isAcknowledged: false };
const ACKNOWLEDGED_PURCHASE = { purchaseToken: 'acknowledged', isPaid: true, isAcknowledged: true };

/** The native module sends `update` after a purchase flow is launched. */
function createPlayStore({
  offers = [BASE_OFFER, TRIAL_OFFER],
  purchases = [],
  launchCode = 0,
  update,
} = {}) {
  const listeners = new Set();
  const nativeModule = {
    getOffers: async () => offers,
    listPurchases: async () => purchases,
    launchPurchase: jest.fn(async () => {
      setTimeout(() => listeners.forEach((listener) => listener(update)));
      return launchCode;
    }),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { billing: createStoreBilling('play_store', nativeModule), nativeModule, listeners };
}

test('describes a trial offer by its recurring price', async () => {
  const { billing } = createPlayStore();

  expect(await billing.getPlans()).toEqual([
    { id: 'monthly', price: 4.49, displayPrice: '4,49 €', trialDayCount: 3 },
  ]);
});

test('offers no trial when Google Play lists only the base plan', async () => {
  const { billing } = createPlayStore({ offers: [BASE_OFFER] });

  expect(await billing.getPlans()).toMatchObject([{ trialDayCount: 0 }]);
});

test.each([
  ['trial', [BASE_OFFER, TRIAL_OFFER]],
  ['base', [{ ...TRIAL_OFFER, pricingPhases: [DISCOUNTED_PHASE, MONTHLY_PHASE] }, BASE_OFFER]],
])('purchases the %s offer, whose terms the Paywall states', async (expectedToken, offers) => {
  const { billing, nativeModule } = createPlayStore({ offers, update: { responseCode: 1 } });

  await billing.purchase('monthly');

  expect(nativeModule.launchPurchase).toHaveBeenCalledWith(expectedToken);
});

test('returns the purchase token as the receipt', async () => {
  const { billing } = createPlayStore({ update: { responseCode: 0, purchases: [PAID_PURCHASE] } });

  expect(await billing.purchase('monthly')).toMatchObject({
    status: 'purchased',
    purchase: { receipt: 'paid' },
  });
});

test.each([
  ['an unpaid purchase', 'pending', { update: { responseCode: 0, purchases: [PENDING_PURCHASE] } }],
  ['USER_CANCELED', 'cancelled', { update: { responseCode: 1 } }],
  ['BILLING_UNAVAILABLE', 'refused', { update: { responseCode: 3 } }],
  ['ITEM_ALREADY_OWNED and paid', 'purchased', { launchCode: 7, purchases: [PAID_PURCHASE] }],
  ['ITEM_ALREADY_OWNED but unpaid', 'pending', { launchCode: 7, purchases: [PENDING_PURCHASE] }],
])('interprets %s as %s', async (_, expectedStatus, storeState) => {
  const { status } = await createPlayStore(storeState).billing.purchase('monthly');

  expect(status).toBe(expectedStatus);
});

test.each([-1, 2, 6, 12])('treats response code %i as an unavailable store', async (launchCode) => {
  const { billing } = createPlayStore({ launchCode });

  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'store_unavailable' });
});

test('rejects the purchase of a plan without an offer', async () => {
  const { billing } = createPlayStore();

  await expect(billing.purchase('annual')).rejects.toThrow('no offer for planId annual');
});

test('removes its listener when the purchase flow ends', async () => {
  const { billing, listeners } = createPlayStore({ update: { responseCode: 1 } });

  await billing.purchase('monthly');

  expect(listeners.size).toBe(0);
});

test('has no entitlement while a payment is pending', async () => {
  const { billing } = createPlayStore({ purchases: [PENDING_PURCHASE] });

  expect(await billing.getEntitlement()).toBeNull();
});

test('returns an acknowledged purchase as the entitlement', async () => {
  const { billing } = createPlayStore({ purchases: [ACKNOWLEDGED_PURCHASE] });

  expect(await billing.getEntitlement()).toMatchObject({ receipt: 'acknowledged' });
});

test('lists only paid, unacknowledged purchases as unfinished', async () => {
  const { billing } = createPlayStore({
    purchases: [PENDING_PURCHASE, PAID_PURCHASE, ACKNOWLEDGED_PURCHASE],
  });

  expect(await billing.listUnfinishedPurchases()).toMatchObject([{ receipt: 'paid' }]);
});
