import { useMutationState } from '@tanstack/react-query';

import { useAnalysis } from './analyses';
import { isAnalysisNotFound } from '../services/api/ApiError';
import { mutationKeys } from '../services/api/queryKeys';
import { isAborted, isRunning } from '../utils/analysisStatus';

/** Loads two analyses. `pendingQuery` is the first without a result; its retry reloads both. */
export function useComparedAnalyses(firstId, secondId) {
  const queries = [useAnalysis(firstId), useAnalysis(secondId)];
  // A scan can be deleted from the Result screen that Compare opens.
  const deletedIds = useMutationState({
    filters: { mutationKey: mutationKeys.analysisDeletion, status: 'success' },
    select: ({ state }) => state.variables,
  });
  const pendingQuery = queries.find(({ data }) => !data || isRunning(data));
  const refetchBoth = () => queries.forEach((query) => query.refetch());
  return {
    queries,
    isMissing:
      queries.some(isMissingAnalysis) || [firstId, secondId].some((id) => deletedIds.includes(id)),
    pendingQuery: pendingQuery && { ...pendingQuery, refetch: refetchBoth },
  };
}

function isMissingAnalysis({ data, error }) {
  return isAnalysisNotFound(error) || (data && isAborted(data));
}
