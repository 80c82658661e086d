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
};

export const mutationKeys = {
  analysisDeletion: ['analysis-deletion'],
  blacklistChange: ['blacklist-change'],
  profileChange: ['profile-change'],
};
