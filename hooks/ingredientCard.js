import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../contexts/SessionContext';
import { findCachedIngredient } from '../services/api/ingredientCache';
import { queryKeys } from '../services/api/queryKeys';

/** Returns the card's query, and an `ingredient` that is a cached summary until the card arrives. */
export function useIngredientCard(ingredientId) {
  const api = useApi();
  const queryClient = useQueryClient();
  // Read once, so that the summary outlives the blacklist entry that it may come from.
  const cachedSummary = useMemo(
    () => findCachedIngredient(queryClient, ingredientId),
    [queryClient, ingredientId],
  );
  const params = { path: { ingredient_id: ingredientId } };
  const cardQuery = useQuery({
    queryKey: queryKeys.ingredientCard(ingredientId),
    queryFn: async () => (await api.GET('/ingredients/{ingredient_id}', { params })).data,
  });
  return { ingredient: cardQuery.data ?? cachedSummary, cardQuery };
}
