import { listCachedAnalyses } from './analysisCache';
import { queryKeys } from './queryKeys';

/** @returns {import('./schema').IngredientSummary | undefined} */
export function findCachedIngredient(queryClient, ingredientId) {
  const analyses = [...listOpenAnalyses(queryClient), ...listCachedAnalyses(queryClient)];
  const entries = [
    ...analyses.flatMap((analysis) => analysis.ingredients),
    ...(queryClient.getQueryData(queryKeys.blacklist) ?? []),
  ];
  return entries.find((entry) => entry.ingredientId === ingredientId)?.ingredient;
}

/** Returns the analyses that have a query of their own. History may not hold them yet. */
function listOpenAnalyses(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.analyses })
    .map(([, data]) => data)
    .filter((data) => data?.ingredients);
}
