import { DEVICE_STORE } from './deviceStore';
import { queryKeys } from '../api/queryKeys';

/**
 * @typedef {'purchased' | 'restored' | 'pending' | 'cancelled' | 'refused' | 'nothingToRestore'
 *   | 'expired' | 'undelivered'} PurchaseOutcome
 */

/**
 * Takes purchases from the store to the server, which alone sets the plan.
 *
 * @param {{ billing: import('./storeBilling').Billing }} dependencies
 */
export function createPurchaseDelivery({ billing, api, queryClient }) {
  /** Resolves to null if the subscription has ended. */
  async function submitReceipt(receipt) {
    try {
      const body = { store: DEVICE_STORE, receipt };
      return (await api.POST('/subscriptions/receipts', { body })).data;
    } catch (error) {
      if (error.code === 'subscription_expired') {
        return null;
      }
      throw error;
    }
  }

  /** Resolves to whether `purchase` is active. After a rejection it is still unfinished. */
  async function deliverPurchase(purchase) {
    const account = await submitReceipt(purchase.receipt);
    await billing.finishPurchase(purchase);
    if (account) {
      queryClient.setQueryData(queryKeys.account, account);
    }
    return account !== null;
  }

  async function activatePurchase(purchase, successOutcome) {
    try {
      return (await deliverPurchase(purchase)) ? successOutcome : 'expired';
    } catch (error) {
      if (error.code === 'invalid_receipt') {
        throw error;
      }
      return 'undelivered';
    }
  }

  async function activateEntitlement(successOutcome) {
    const purchase = await billing.getEntitlement();
    return purchase ? activatePurchase(purchase, successOutcome) : 'nothingToRestore';
  }

  return {
    /** @returns {Promise<PurchaseOutcome>} */
    activateEntitlement,

    /** @returns {Promise<PurchaseOutcome>} */
    async purchasePlan(planId) {
      // A customer who already pays, as after a reinstall, must not be charged for a second plan.
      const outcome = await activateEntitlement('restored');
      if (outcome !== 'nothingToRestore' && outcome !== 'expired') {
        return outcome;
      }
      const { status, purchase } = await billing.purchase(planId);
      return status === 'purchased' ? activatePurchase(purchase, 'purchased') : status;
    },

    /** @returns {Promise<PurchaseOutcome>} */
    async restorePurchase() {
      const { isCancelled } = await billing.restore();
      return isCancelled ? 'cancelled' : activateEntitlement('restored');
    },

    /** Tries every purchase, so that a refused one does not block the others. */
    async deliverUnfinishedPurchases() {
      const purchases = await billing.listUnfinishedPurchases();
      await Promise.all(purchases.map(deliverPurchase));
    },
  };
}
