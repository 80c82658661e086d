/** @type {import('../../services/ads/vastRewardedAds').RewardedAds} */
export const fakeRewardedAds = {
  load: async () => true,
  show: async () => ({ rewarded: true }),
};
