import { countPeriodDays } from './isoPeriods';
import { APP_STORE_PRODUCT_IDS, PLAN_IDS } from '../../config/storeProducts';

export function createAppStoreBilling({ callStore }) {
  return {
    async getPlans() {
      const products = await callStore('getProducts', Object.values(APP_STORE_PRODUCT_IDS));
      return PLAN_IDS.flatMap((planId) => {
        const product = products.find(({ id }) => id === APP_STORE_PRODUCT_IDS[planId]);
        return product ? [convertToPlan(planId, product)] : [];
      });
    },

    purchase: (planId) => callStore('purchaseProduct', APP_STORE_PRODUCT_IDS[planId]),

    async restore() {
      const isSynced = await callStore('syncTransactions');
      return { isCancelled: !isSynced };
    },

    async getEntitlement() {
      const [transaction = null] = await callStore('listCurrentEntitlements');
      return transaction;
    },

    listUnfinishedPurchases: () => callStore('listUnfinishedTransactions'),

    finishPurchase: (purchase) => callStore('finishTransaction', purchase.id),
  };
}

function convertToPlan(planId, { price, displayPrice, introductoryOffer: offer }) {
  const hasTrial = offer?.isEligible && offer.isFreeTrial;
  const trialDayCount = hasTrial ? countPeriodDays(offer.period) * offer.periodCount : 0;
  return { id: planId, price, displayPrice, trialDayCount };
}
