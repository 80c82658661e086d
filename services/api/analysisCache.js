/** Keeps the copies of an analysis, in its own query and in History's pages, in agreement. */
import { queryKeys } from './queryKeys';
import { isAborted, isRunning } from '../../utils/analysisStatus';

/** @returns {import('./schema').AnalysisRead[]} */
export function listCachedAnalyses(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.histories })
    .flatMap(([, history]) => history?.pages ?? [])
    .flatMap((page) => page.items);
}

/** Returns the most recently fetched copy, because an unused filter's list can be outdated. */
export function findCachedAnalysis(queryClient, analysisId) {
  const copies = listCachedAnalyses(queryClient).filter(({ id }) => id === analysisId);
  return copies.sort((first, second) => second.fetchedAt - first.fetchedAt)[0];
}

export function updateCachedAnalysis(queryClient, analysisId, changes) {
  const applyChanges = (analysis) =>
    analysis?.id === analysisId ? { ...analysis, ...changes } : analysis;
  queryClient.setQueryData(queryKeys.analysis(analysisId), applyChanges);
  updateHistoryItems(queryClient, (items) => items.map(applyChanges));
}

export function removeFromHistory(queryClient, analysisId) {
  updateHistoryItems(queryClient, (items) => items.filter(({ id }) => id !== analysisId));
}

export function syncHistoryItem(queryClient, analysis) {
  if (isAborted(analysis)) {
    removeFromHistory(queryClient, analysis.id);
  } else if (findCachedAnalysis(queryClient, analysis.id)) {
    updateHistoryItems(queryClient, (items) =>
      items.map((item) => (item.id === analysis.id ? analysis : item)),
    );
  } else if (!isRunning(analysis)) {
    queryClient.invalidateQueries({ queryKey: queryKeys.histories });
  }
}

/** Call after a change to the profile or the blacklist, which the server applies to every result. */
export async function invalidateAlerts(queryClient) {
  queryClient.setQueryData(queryKeys.alertCriteriaChangedAt, Date.now());
  // Invalidation alone would keep a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey: queryKeys.analyses });
  queryClient.invalidateQueries({ queryKey: queryKeys.analyses });
}

function updateHistoryItems(queryClient, updateItems) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.histories })) {
    const { queryKey } = query;
    const { data: history, dataUpdatedAt, isInvalidated } = query.state;
    if (history) {
      const pages = history.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
      // Editing one item must not make the others look freshly fetched.
      const updatedAt = isInvalidated ? 0 : dataUpdatedAt;
      queryClient.setQueryData(queryKey, { ...history, pages }, { updatedAt });
    }
  }
}
