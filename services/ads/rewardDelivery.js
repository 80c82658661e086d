import { queryKeys } from '../api/queryKeys';

const STORAGE_KEY = 'dewcode.v1.unclaimed-reward';

/** Stores an earned reward's Idempotency-Key until the server has answered the claim. */
export function createRewardDelivery({ storage, createUuid, api, queryClient }) {
  async function removeReward() {
    await storage.removeItem(STORAGE_KEY);
    queryClient.setQueryData(queryKeys.unclaimedReward, false);
    // The reply to a repeated key has the quota as it was at the first request.
    queryClient.invalidateQueries({ queryKey: queryKeys.account });
  }

  return {
    hasUnclaimedReward: async () => (await storage.getItem(STORAGE_KEY)) !== null,

    async saveReward() {
      await storage.setItem(STORAGE_KEY, createUuid());
      queryClient.setQueryData(queryKeys.unclaimedReward, true);
    },

    async claimSavedReward() {
      const idempotencyKey = await storage.getItem(STORAGE_KEY);
      if (!idempotencyKey) {
        return;
      }
      try {
        const params = { header: { 'Idempotency-Key': idempotencyKey } };
        const { data: quota } = await api.POST('/quota/rewards', { params });
        queryClient.setQueryData(queryKeys.account, (account) => account && { ...account, quota });
        await removeReward();
      } catch (error) {
        if (error.code === 'reward_limit_reached') {
          await removeReward();
        }
        throw error;
      }
    },
  };
}
