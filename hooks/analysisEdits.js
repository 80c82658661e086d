import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useApi } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { removeFromHistory, updateCachedAnalysis } from '../services/api/analysisCache';
import { ignoreNotFound } from '../services/api/ApiError';
import { mutationKeys, queryKeys } from '../services/api/queryKeys';
import { getErrorMessage } from '../utils/errorMessages';

/** Applies `{ productName }` or `{ favorite }` at once, and rolls back with a message on failure. */
export function useUpdateAnalysis(analysis) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const mutationKey = mutationKeys.analysisUpdate(analysis.id);
  return useMutation({
    mutationKey,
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
    onError: (error, _changes, previousValues) => {
      updateCachedAnalysis(queryClient, analysis.id, previousValues);
      showToast(getErrorMessage(error));
      if (error.code === 'favorite_limit_reached') {
        router.navigate('/paywall');
      }
    },
    onSettled: () => {
      // Repeats the cancelled read and updates filtered lists, unless that would undo a queued edit.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        queryClient.invalidateQueries({ queryKey: queryKeys.analyses });
      }
    },
  });
}

/** History hides an analysis while its deletion is pending, so a failure needs no rollback. */
export function useDeleteAnalysis() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationKey: mutationKeys.analysisDeletion,
    mutationFn: (analysisId) =>
      api
        .DELETE('/analyses/{analysis_id}', { params: { path: { analysis_id: analysisId } } })
        .catch(ignoreNotFound),
    onSuccess: async (_reply, analysisId) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.histories });
      removeFromHistory(queryClient, analysisId);
    },
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.histories });
      // Deleting a running analysis refunds its quota unit.
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}
