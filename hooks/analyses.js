import {
  useInfiniteQuery,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useApi } from '../contexts/SessionContext';
import {
  findCachedAnalysis,
  removeFromHistory,
  syncHistoryItem,
} from '../services/api/analysisCache';
import { mutationKeys, queryKeys, UNFILTERED_HISTORY } from '../services/api/queryKeys';
import { isAborted, isRunning } from '../utils/analysisStatus';

export const POLL_INTERVAL_MS = 2000;
const HISTORY_PAGE_SIZE = 20;

/** Reads one analysis, starting from History's copy, and polls while it is running. */
export function useAnalysis(analysisId) {
  const queryClient = useQueryClient();
  const fetchAnalysis = useFetchAnalysis();
  return useQuery({
    queryKey: queryKeys.analysis(analysisId),
    queryFn: ({ signal }) => fetchAnalysis(analysisId, signal),
    initialData: () => findCachedAnalysis(queryClient, analysisId),
    staleTime: 0,
    // History's copy is the one that stays current while no screen shows the analysis.
    gcTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      data && isRunning(data) && error?.code !== 'not_found' ? POLL_INTERVAL_MS : false,
  });
}

/** Returns a query function that also applies the server's reply to History and the quota. */
export function useFetchAnalysis() {
  const api = useApi();
  const queryClient = useQueryClient();

  async function requestAnalysis(analysisId) {
    const fetchedAt = Date.now();
    try {
      const { data } = await api.GET('/analyses/{analysis_id}', {
        params: { path: { analysis_id: analysisId } },
      });
      return { ...data, fetchedAt };
    } catch (error) {
      if (error.code === 'not_found') {
        removeFromHistory(queryClient, analysisId);
      }
      throw error;
    }
  }

  return async function fetchAnalysis(analysisId, signal) {
    const analysis = await requestAnalysis(analysisId);
    // The reply to a cancelled query may be older than the edit that cancelled it.
    if (!signal.aborted) {
      syncHistoryItem(queryClient, analysis);
    }
    if (isAborted(analysis)) {
      // The quota unit was refunded.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    }
    return analysis;
  };
}

/**
 * Reads History a page at a time, without the analyses whose deletion is pending. `data` is
 * `{ analyses, hiddenCount, pageCount }`.
 */
export function useHistory(filter = UNFILTERED_HISTORY) {
  const api = useApi();
  const deletedIds = useMutationState({
    filters: { mutationKey: mutationKeys.analysisDeletion, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  async function fetchPage({ pageParam: cursor, signal }) {
    const fetchedAt = Date.now();
    const { searchText: q, favoritesOnly: favorite } = filter;
    const { data: page } = await api.GET('/analyses', {
      params: { query: { q, favorite, cursor, limit: HISTORY_PAGE_SIZE } },
      signal,
    });
    return { ...page, items: page.items.map((analysis) => ({ ...analysis, fetchedAt })) };
  }

  return useInfiniteQuery({
    queryKey: queryKeys.history(filter),
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: useCallback(({ pages }) => flattenPages(pages, deletedIds), [deletedIds]),
  });
}

/** Fetches further pages while `isNeeded`. It waits for a refetch, and stops after a failure. */
export function useNextPageFetch(historyQuery, isNeeded) {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = historyQuery;
  const shouldFetch = isNeeded && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetch, data?.pageCount, fetchNextPage]);
}

function flattenPages(pages, deletedIds) {
  return {
    analyses: pages.flatMap((page) => page.items).filter(({ id }) => !deletedIds.includes(id)),
    hiddenCount: pages[0].hiddenCount,
    pageCount: pages.length,
  };
}
