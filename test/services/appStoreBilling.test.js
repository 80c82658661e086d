import { createStoreBilling } from '../../services/billing/storeBilling';

const TRIAL_OFFER = { isEligible: true, isFreeTrial: true, period: 'P3D', periodCount: 1 };
const MONTHLY_PRODUCT = { id: 'app.dewcode.premium.monthly', price: 120, displayPrice: 'NT$120' };
const ANNUAL_PRODUCT = { id: 'app.dewcode.premium.annual', price: 990, displayPrice: 'NT$990' };
const TRANSACTION = { id: '2000000123', receipt: 'signed.transaction.jws' };
const STORE_UNAVAILABLE = { code: 'store_unavailable' };

function createBilling(nativeModule) {
  return createStoreBilling('app_store', nativeModule);
}

test('lists the monthly plan first, with localized prices', async () => {
  const billing = createBilling({ getProducts: async () => [ANNUAL_PRODUCT, MONTHLY_PRODUCT] });

  expect(await billing.getPlans()).toEqual([
    { id: 'monthly', price: 120, displayPrice: 'NT$120', trialDayCount: 0 },
    { id: 'annual', price: 990, displayPrice: 'NT$990', trialDayCount: 0 },
  ]);
});

test.each([
  [3, {}],
  [14, { period: 'P2W' }],
  [0, { isEligible: false }],
  [0, { isFreeTrial: false }],
])('offers %i trial days for an introductory offer with %j', async (expected, overrides) => {
  const product = { ...MONTHLY_PRODUCT, introductoryOffer: { ...TRIAL_OFFER, ...overrides } };

  const [plan] = await createBilling({ getProducts: async () => [product] }).getPlans();

  expect(plan.trialDayCount).toBe(expected);
});

test('treats a store without products as unavailable', async () => {
  const billing = createBilling({ getProducts: async () => [] });

  await expect(billing.getPlans()).rejects.toMatchObject(STORE_UNAVAILABLE);
});

test('treats a native error as an unavailable store', async () => {
  const billing = createBilling({ purchaseProduct: () => Promise.reject(new Error('offline')) });

  await expect(billing.purchase('monthly')).rejects.toMatchObject(STORE_UNAVAILABLE);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement', 'listUnfinishedPurchases'])(
  '%s reports an unavailable store without the native module',
  async (methodName) => {
    await expect(createBilling(null)[methodName]()).rejects.toMatchObject(STORE_UNAVAILABLE);
  },
);

test('adds and removes a listener without the native module', () => {
  const removeListener = createBilling(null).addPurchaseListener(jest.fn());

  expect(removeListener).not.toThrow();
});

test("purchases the plan's product", async () => {
  const purchaseProduct = jest.fn();

  await createBilling({ purchaseProduct }).purchase('annual');

  expect(purchaseProduct).toHaveBeenCalledWith(ANNUAL_PRODUCT.id);
});

test('finishes a transaction by its id', async () => {
  const finishTransaction = jest.fn();

  await createBilling({ finishTransaction }).finishPurchase(TRANSACTION);

  expect(finishTransaction).toHaveBeenCalledWith(TRANSACTION.id);
});

test('cancels a restore when the sign-in prompt is dismissed', async () => {
  const billing = createBilling({ syncTransactions: async () => false });

  expect(await billing.restore()).toEqual({ isCancelled: true });
});

test.each([
  [[TRANSACTION], TRANSACTION],
  [[], null],
])('reads the entitlement from %j', async (transactions, expected) => {
  const billing = createBilling({ listCurrentEntitlements: async () => transactions });

  expect(await billing.getEntitlement()).toEqual(expected);
});
