import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/SessionContext';
import { findCachedAnalysis, syncHistoryItem } from '../services/api/analysisCache';
import { queryKeys, UNFILTERED_HISTORY } from '../services/api/queryKeys';
import { isAborted, isRunning } from '../utils/analysisStatus';

export const POLL_INTERVAL_MS = 2000;
const HISTORY_PAGE_SIZE = 20;

/** Reads one analysis, starting from History's copy, and polls while it is running. */
export function useAnalysis(analysisId) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function fetchAnalysis() {
    const fetchedAt = Date.now();
    const { data } = await api.GET('/analyses/{analysis_id}', {
      params: { path: { analysis_id: analysisId } },
    });
    const analysis = { ...data, fetchedAt };
    syncHistoryItem(queryClient, analysis);
    if (isAborted(analysis)) {
      // The quota unit was refunded.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    }
    return analysis;
  }

  return useQuery({
    queryKey: queryKeys.analysis(analysisId),
    queryFn: fetchAnalysis,
    initialData: () => findCachedAnalysis(queryClient, analysisId),
    staleTime: 0,
    // History's copy is the one that stays current while no screen shows the analysis.
    gcTime: 0,
    refetchInterval: ({ state: { data, error } }) =>
      data && isRunning(data) && error?.code !== 'not_found' ? POLL_INTERVAL_MS : false,
  });
}

/** Reads History a page at a time. `data` is `{ analyses, hiddenCount }`. */
export function useHistory(filter = UNFILTERED_HISTORY, { enabled = true } = {}) {
  const api = useApi();

  async function fetchPage({ pageParam: cursor }) {
    const fetchedAt = Date.now();
    const { searchText: q, favoritesOnly: favorite } = filter;
    const { data: page } = await api.GET('/analyses', {
      params: { query: { q, favorite, cursor, limit: HISTORY_PAGE_SIZE } },
    });
    return { ...page, items: page.items.map((analysis) => ({ ...analysis, fetchedAt })) };
  }

  return useInfiniteQuery({
    queryKey: queryKeys.history(filter),
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled,
  });
}

/** Tells whether the profile or the blacklist changed after `analysis` was fetched. */
export function useHasStaleAlerts(analysis) {
  const { data: changedAt = 0 } = useQuery({
    queryKey: queryKeys.alertCriteriaChangedAt,
    queryFn: skipToken,
  });
  return analysis.fetchedAt < changedAt;
}

function flattenPages({ pages }) {
  return { analyses: pages.flatMap((page) => page.items), hiddenCount: pages[0].hiddenCount };
}
