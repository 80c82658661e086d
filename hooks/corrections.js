import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { updateCachedAnalysis } from '../services/api/analysisCache';
import { queryKeys } from '../services/api/queryKeys';
import { playSuccessHaptic } from '../utils/haptics';
import { describeResult } from '../utils/resultDescriptions';

/**
 * Corrects an ingredient list: `{ ingredientId }` adds an entry, `{ position, ingredientId }`
 * replaces one and `{ position }` removes one.
 */
export function useCorrectAnalysis(analysisId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    scope: { id: analysisId },
    mutationFn: async (correction) => {
      const fetchedAt = Date.now();
      const { data } = await sendCorrection(api, analysisId, correction);
      return { ...data, fetchedAt };
    },
    onSuccess: (analysis) => {
      updateCachedAnalysis(queryClient, analysisId, analysis);
      // A read that started before the correction would restore the previous list.
      queryClient.refetchQueries({ queryKey: queryKeys.analyses, fetchStatus: 'fetching' });
      playSuccessHaptic();
      // The alerts and the gauge may be scrolled out of view.
      showToast(t('result.correction.saved', { summary: describeResult(analysis) }));
    },
    onError: () => {
      // The server may have applied a correction whose reply was lost.
      queryClient.invalidateQueries({ queryKey: queryKeys.analysis(analysisId) });
    },
  });
}

function sendCorrection(api, analysisId, { position, ingredientId }) {
  const params = { path: { analysis_id: analysisId, position } };
  const body = { ingredientId };
  if (position === undefined) {
    return api.POST('/analyses/{analysis_id}/ingredients', { params, body });
  }
  if (ingredientId === undefined) {
    return api.DELETE('/analyses/{analysis_id}/ingredients/{position}', { params });
  }
  return api.PUT('/analyses/{analysis_id}/ingredients/{position}', { params, body });
}
