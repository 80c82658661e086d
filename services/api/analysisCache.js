/** Keeps the copies of an analysis, in its own query and in History's pages, in agreement. */
import { queryKeys } from './queryKeys';
import { isAborted } from '../../utils/analysisStatus';

/** @returns {import('./schema').AnalysisRead[]} */
export function listCachedAnalyses(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.histories })
    .flatMap(([, history]) => history?.pages ?? [])
    .flatMap((page) => page.items);
}

export function findCachedAnalysis(queryClient, analysisId) {
  return listCachedAnalyses(queryClient).find(({ id }) => id === analysisId);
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
    return;
  }
  updateHistoryItems(queryClient, (items) =>
    items.map((item) => (item.id === analysis.id ? analysis : item)),
  );
}

/** Call after a change to the profile or the blacklist, which the server applies to every result. */
export function invalidateAlerts(queryClient) {
  queryClient.setQueryData(queryKeys.alertCriteriaChangedAt, Date.now());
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
