import { HttpError } from '../HttpError';
import { serializeQuota } from '../serializers';

export const premiumHandlers = {
  grant_reward(state) {
    if (serializeQuota(state).rewardsRemaining === 0) {
      throw new HttpError(403, 'reward_limit_reached');
    }
    state.bonusCount += 1;
    return serializeQuota(state);
  },
};
