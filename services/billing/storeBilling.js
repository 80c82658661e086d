import { createAppStoreBilling } from './appStoreBilling';
import { createPlayStoreBilling } from './playStoreBilling';
import { StoreUnavailableError } from './StoreUnavailableError';

/**
 * @typedef {object} StorePlan
 * @property {import('../api/schema').PlanId} id
 * @property {number} price
 * @property {string} displayPrice The price as the store localized it.
 * @property {number} trialDayCount 0 unless this customer would get a free trial.
 */

/** @typedef {{ id: string, receipt: string }} StorePurchase */

/**
 * A call that does not reach the store rejects with a `StoreUnavailableError`.
 *
 * @typedef {object} Billing
 * @property {() => Promise<StorePlan[]>} getPlans At least one plan.
 * @property {(planId: string) => Promise<{
 *   status: 'purchased' | 'pending' | 'cancelled' | 'refused', purchase?: StorePurchase }>} purchase
 * @property {() => Promise<{ isCancelled: boolean }>} restore Updates what `getEntitlement` reads.
 * @property {() => Promise<StorePurchase | null>} getEntitlement The customer's active subscription.
 * @property {() => Promise<StorePurchase[]>} listUnfinishedPurchases
 * @property {(purchase: StorePurchase) => Promise<void>} finishPurchase
 * @property {(listener: () => void) => () => void} addPurchaseListener
 */

const ADAPTER_FACTORIES = { app_store: createAppStoreBilling, play_store: createPlayStoreBilling };

/**
 * @param {import('../api/schema').Store} store
 * @param {object | null} nativeModule modules/store-billing, or null in a build without it.
 * @returns {Billing}
 */
export function createStoreBilling(store, nativeModule) {
  async function callStore(functionName, ...args) {
    if (!nativeModule) {
      throw new StoreUnavailableError('this build has no StoreBilling module');
    }
    try {
      return await nativeModule[functionName](...args);
    } catch (error) {
      throw new StoreUnavailableError(`${functionName} failed: ${error.message}`, { cause: error });
    }
  }

  function addPurchaseListener(listener) {
    const subscription = nativeModule?.addListener('onPurchasesUpdated', listener);
    return () => subscription?.remove();
  }

  const adapter = ADAPTER_FACTORIES[store]({ callStore, addPurchaseListener });

  async function getPlans() {
    const plans = await adapter.getPlans();
    if (plans.length === 0) {
      throw new StoreUnavailableError(`${store} returned no plans`);
    }
    return plans;
  }

  return { ...adapter, getPlans, addPurchaseListener };
}
