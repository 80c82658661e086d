import { useState } from 'react';

import { useHistory, useNextPageFetch } from './analyses';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOffline } from './useIsOffline';
import { filterAnalyses, isFilterActive } from '../utils/historyList';

/**
 * Lists the analyses that match a filter. Until the server has replied, and whenever it cannot,
 * the filter is applied to the cached History instead.
 */
export function useFilteredHistory({ searchText, favoritesOnly }) {
  const filter = { searchText: useDebouncedValue(searchText.trim()), favoritesOnly };
  const unfilteredQuery = useHistory();
  const query = useHistory(filter);
  const hasFailed = query.isError && !query.isFetchNextPageError;
  const isDisconnected = useIsOffline() || hasFailed;
  const isFilteredLocally = isFilterActive(filter) && (isDisconnected || !query.data);

  const { data, hasNextPage } = isFilteredLocally ? unfilteredQuery : query;
  const loadedAnalyses = data?.analyses ?? [];
  const analyses = isFilteredLocally ? filterAnalyses(loadedAnalyses, filter) : loadedAnalyses;

  const lastId = analyses.at(-1)?.id;
  const [reachedId, setReachedId] = useState();
  useNextPageFetch(query, reachedId === lastId && !isDisconnected);

  return {
    query,
    filter,
    analyses,
    hiddenCount: isFilteredLocally ? 0 : (data?.hiddenCount ?? 0),
    hasData: data !== undefined,
    hasNextPage,
    hasFailed,
    isDisconnected,
    requestNextPage: () => setReachedId(lastId),
  };
}
