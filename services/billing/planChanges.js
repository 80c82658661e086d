import { partialMatchKey } from '@tanstack/react-query';

import { queryKeys } from '../api/queryKeys';

/** Ingredient cards, history and the quota all depend on the plan, so a change refetches them. */
export function invalidateQueriesOnPlanChange(queryClient) {
  let currentPlan;
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !partialMatchKey(query.queryKey, queryKeys.account)) {
      return;
    }
    const previousPlan = currentPlan;
    currentPlan = query.state.data.plan;
    if (previousPlan && previousPlan !== currentPlan) {
      queryClient.invalidateQueries();
    }
  });
}
