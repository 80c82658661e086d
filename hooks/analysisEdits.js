import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { removeFromHistory, updateCachedAnalysis } from '../services/api/analysisCache';
import { queryKeys } from '../services/api/queryKeys';
import { getErrorMessage } from '../utils/errorMessages';

/** Applies `{ productName }` or `{ favorite }` at once, and rolls back with a message on failure. */
export function useUpdateAnalysis(analysis) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    scope: { id: analysis.id },
    mutationFn: (changes) =>
      api.PATCH('/analyses/{analysis_id}', {
        params: { path: { analysis_id: analysis.id } },
        body: changes,
      }),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.analysis(analysis.id) });
      updateCachedAnalysis(queryClient, analysis.id, changes);
      return Object.fromEntries(Object.keys(changes).map((field) => [field, analysis[field]]));
    },
    onSuccess: () => {
      // The analysis may have entered or left a filtered list.
      queryClient.invalidateQueries({ queryKey: queryKeys.histories });
    },
    onError: (error, _changes, previousValues) => {
      updateCachedAnalysis(queryClient, analysis.id, previousValues);
      showToast(getErrorMessage(error));
      if (error.code === 'favorite_limit_reached') {
        router.navigate('/paywall');
      }
    },
  });
}

/** Removes an analysis from History at once, and restores it with a message on failure. */
export function useDeleteAnalysis() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (analysisId) =>
      api.DELETE('/analyses/{analysis_id}', { params: { path: { analysis_id: analysisId } } }),
    onMutate: async (analysisId) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.histories });
      const previousHistories = queryClient.getQueriesData({ queryKey: queryKeys.histories });
      removeFromHistory(queryClient, analysisId);
      return previousHistories;
    },
    onError: (error, _analysisId, previousHistories) => {
      previousHistories.forEach(([queryKey, history]) =>
        queryClient.setQueryData(queryKey, history),
      );
      showToast(getErrorMessage(error));
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.histories });
      // Deleting a running analysis refunds its quota unit.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}
