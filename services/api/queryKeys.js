export const UNFILTERED_HISTORY = { searchText: '', favoritesOnly: false };

export const queryKeys = {
  account: ['account'],
  blacklist: ['blacklist'],
  // The time of the last change to the profile or the blacklist. It is set locally, not fetched.
  alertCriteriaChangedAt: ['alert-criteria-changed-at'],

  analyses: ['analyses'],
  analysis: (analysisId) => ['analyses', 'detail', analysisId],
  analysisPoll: (analysisId) => ['analyses', 'poll', analysisId],
  histories: ['analyses', 'history'],
  history: (filter = UNFILTERED_HISTORY) => ['analyses', 'history', filter],

  ingredientCards: ['ingredients', 'card'],
  ingredientCard: (ingredientId) => ['ingredients', 'card', ingredientId],
  ingredientSearch: (searchText) => ['ingredients', 'search', searchText],
  ingredientFamilies: ['ingredients', 'families'],

  appleSignInAvailability: ['apple-sign-in-availability'],
  storePlans: ['store-plans'],
  rewardedAd: ['rewarded-ad'],
  unclaimedReward: ['unclaimed-reward'],
  purchaseSync: ['purchase-sync'],
  rewardSync: ['reward-sync'],
};

export const mutationKeys = {
  analysisDeletion: ['analysis-deletion'],
  analysisUpdate: (analysisId) => ['analysis-update', analysisId],
  blacklistChange: ['blacklist-change'],
  profileChange: ['profile-change'],
};
