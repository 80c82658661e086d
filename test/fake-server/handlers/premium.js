import { APP_STORE_PRODUCT_IDS, PLAY_PRODUCT_ID } from '../../../config/storeProducts';
import { createEntitlement } from '../builders';
import { HttpError } from '../HttpError';
import { serializeAccount, serializeQuota } from '../serializers';

export const premiumHandlers = {
  grant_reward(state, { headers }) {
    const idempotencyKey = headers['idempotency-key'];
    if (idempotencyKey && idempotencyKey === state.lastRewardKey) {
      return serializeQuota(state);
    }
    if (serializeQuota(state).rewardsRemaining === 0) {
      throw new HttpError(403, 'reward_limit_reached');
    }
    state.lastRewardKey = idempotencyKey;
    state.bonusCount += 1;
    return serializeQuota(state);
  },

  submit_receipt(state, { body: { store, receipt } }) {
    const { planId, isTrial, expiresAt } = JSON.parse(receipt);
    if (Date.parse(expiresAt) <= Date.now()) {
      throw new HttpError(422, 'subscription_expired');
    }
    const productId = store === 'app_store' ? APP_STORE_PRODUCT_IDS[planId] : PLAY_PRODUCT_ID;
    state.entitlement = createEntitlement({ store, productId, planId, isTrial, expiresAt });
    return serializeAccount(state);
  },
};
