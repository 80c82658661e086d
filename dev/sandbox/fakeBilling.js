import { StoreUnavailableError } from '../../services/billing/StoreUnavailableError';

const STORAGE_KEY = 'dewcode.sandbox.transaction';
const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAY_COUNT = 3;
const PERIOD_DAY_COUNTS = { monthly: 30, annual: 365 };

/**
 * A store that charges nothing and keeps its last transaction in `storage`. Only the server's dev
 * entry point accepts its receipts.
 *
 * @param {object} options
 * @param {object} options.scenario Read at each call, so it can change while the app runs.
 * @param {boolean} [options.scenario.isStoreUnreachable]
 * @param {boolean} [options.scenario.isTrialUsed]
 * @param {'pending' | 'cancelled' | 'refused'} [options.scenario.purchaseStatus]
 * @returns {import('../../services/billing/storeBilling').Billing}
 */
export function createFakeBilling({ storage, createUuid, scenario }) {
  const listeners = new Set();

  async function loadTransaction() {
    if (scenario.isStoreUnreachable) {
      throw new StoreUnavailableError('scenario.isStoreUnreachable is true');
    }
    return JSON.parse(await storage.getItem(STORAGE_KEY));
  }

  function saveTransaction(transaction) {
    return storage.setItem(STORAGE_KEY, JSON.stringify(transaction));
  }

  async function getPlans() {
    const isTrialUsed = (await loadTransaction()) !== null || scenario.isTrialUsed;
    const trialDayCount = isTrialUsed ? 0 : TRIAL_DAY_COUNT;
    return [
      { id: 'monthly', price: 3.99, displayPrice: '$3.99', trialDayCount },
      { id: 'annual', price: 29.99, displayPrice: '$29.99', trialDayCount: 0 },
    ];
  }

  async function createPurchase(planId) {
    const { trialDayCount } = (await getPlans()).find(({ id }) => id === planId);
    const dayCount = trialDayCount || PERIOD_DAY_COUNTS[planId];
    const terms = {
      sandbox: true,
      transactionId: createUuid(),
      planId,
      isTrial: trialDayCount > 0,
      expiresAt: new Date(Date.now() + dayCount * DAY_MS).toISOString(),
    };
    await saveTransaction({ terms, isFinished: false });
    return convertToPurchase(terms);
  }

  return {
    getPlans,

    async purchase(planId) {
      return scenario.purchaseStatus
        ? { status: scenario.purchaseStatus }
        : { status: 'purchased', purchase: await createPurchase(planId) };
    },

    async restore() {
      await loadTransaction();
      return { isCancelled: false };
    },

    async getEntitlement() {
      const terms = (await loadTransaction())?.terms;
      return terms && Date.parse(terms.expiresAt) > Date.now() ? convertToPurchase(terms) : null;
    },

    async listUnfinishedPurchases() {
      const transaction = await loadTransaction();
      return transaction && !transaction.isFinished ? [convertToPurchase(transaction.terms)] : [];
    },

    finishPurchase: ({ receipt }) =>
      saveTransaction({ terms: JSON.parse(receipt), isFinished: true }),

    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Completes a purchase outside the app, as a parent's approval does. */
    async approvePurchase(planId) {
      await createPurchase(planId);
      listeners.forEach((listener) => listener());
    },
  };
}

function convertToPurchase(terms) {
  return { id: terms.transactionId, receipt: JSON.stringify(terms) };
}
