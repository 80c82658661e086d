import { countPeriodDays } from './isoPeriods';
import { StoreUnavailableError } from './StoreUnavailableError';
import { PLAN_IDS, PLAY_PRODUCT_ID } from '../../config/storeProducts';

const MICROS_PER_UNIT = 1_000_000;
const RESPONSE_CODES = {
  SERVICE_DISCONNECTED: -1,
  OK: 0,
  USER_CANCELED: 1,
  SERVICE_UNAVAILABLE: 2,
  ERROR: 6,
  ITEM_ALREADY_OWNED: 7,
  NETWORK_ERROR: 12,
};

export function createPlayStoreBilling({ callStore, addPurchaseListener }) {
  async function listPaidPurchases() {
    return (await callStore('listPurchases')).filter(({ isPaid }) => isPaid);
  }

  async function runPurchaseFlow(offerToken) {
    let removeListener;
    const update = new Promise((resolve) => {
      removeListener = addPurchaseListener(resolve);
    });
    try {
      const responseCode = await callStore('launchPurchase', offerToken);
      return responseCode === RESPONSE_CODES.OK ? await update : { responseCode };
    } finally {
      removeListener();
    }
  }

  async function interpretUpdate({ responseCode, purchases }) {
    switch (responseCode) {
      case RESPONSE_CODES.OK:
        return convertToPurchaseResult(purchases);
      case RESPONSE_CODES.ITEM_ALREADY_OWNED:
        return convertToPurchaseResult(await callStore('listPurchases'));
      case RESPONSE_CODES.USER_CANCELED:
        return { status: 'cancelled' };
      case RESPONSE_CODES.SERVICE_DISCONNECTED:
      case RESPONSE_CODES.SERVICE_UNAVAILABLE:
      case RESPONSE_CODES.ERROR:
      case RESPONSE_CODES.NETWORK_ERROR:
        throw new StoreUnavailableError(`Play Billing responseCode is ${responseCode}`);
      default:
        return { status: 'refused' };
    }
  }

  return {
    async getPlans() {
      const offers = await callStore('getOffers', PLAY_PRODUCT_ID);
      return PLAN_IDS.flatMap((planId) => selectOffer(offers, planId) ?? []).map(convertToPlan);
    },

    async purchase(planId) {
      const offer = selectOffer(await callStore('getOffers', PLAY_PRODUCT_ID), planId);
      if (!offer) {
        throw new StoreUnavailableError(`Google Play has no offer for planId ${planId}`);
      }
      return interpretUpdate(await runPurchaseFlow(offer.offerToken));
    },

    // Google Play lists the account's purchases on any device, with no step before.
    restore: async () => ({ isCancelled: false }),

    async getEntitlement() {
      const [purchase] = await listPaidPurchases();
      return purchase ? convertToPurchase(purchase) : null;
    },

    async listUnfinishedPurchases() {
      const purchases = await listPaidPurchases();
      return purchases.filter(({ isAcknowledged }) => !isAcknowledged).map(convertToPurchase);
    },

    // The server acknowledges a purchase when it accepts the token.
    finishPurchase: async () => {},
  };
}

/**
 * Google Play lists the offers that this customer is eligible for. One with a paid introductory
 * phase is skipped, because the Paywall would not state its terms.
 */
function selectOffer(offers, planId) {
  const planOffers = offers.filter(({ basePlanId }) => basePlanId === planId);
  return (
    planOffers.find(isTrialOffer) ??
    planOffers.find(({ pricingPhases }) => pricingPhases.length === 1)
  );
}

function isTrialOffer({ pricingPhases }) {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

function convertToPlan(offer) {
  const { billingPeriod, billingCycleCount } = offer.pricingPhases[0];
  const recurringPhase = offer.pricingPhases.at(-1);
  return {
    id: offer.basePlanId,
    price: recurringPhase.priceAmountMicros / MICROS_PER_UNIT,
    displayPrice: recurringPhase.formattedPrice,
    trialDayCount: isTrialOffer(offer) ? countPeriodDays(billingPeriod) * billingCycleCount : 0,
  };
}

function convertToPurchaseResult(purchases) {
  const paidPurchase = purchases.find(({ isPaid }) => isPaid);
  if (paidPurchase) {
    return { status: 'purchased', purchase: convertToPurchase(paidPurchase) };
  }
  return { status: purchases.length > 0 ? 'pending' : 'refused' };
}

function convertToPurchase({ purchaseToken }) {
  return { id: purchaseToken, receipt: purchaseToken };
}
