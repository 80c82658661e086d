import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAccount } from './account';
import { useScanState, useScanStore } from '../contexts/ScanContext';
import { useServices } from '../contexts/ServicesContext';
import { useApi } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { removeFromHistory, updateCachedAnalysis } from '../services/api/analysisCache';
import { queryKeys } from '../services/api/queryKeys';
import { createSubmitter } from '../services/scan/submission';
import { getErrorMessage } from '../utils/errorMessages';

/** Submits `{ photos }` or `{ text }`, then opens Progress directly above the tabs. */
export function useSubmitAnalysis() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { retainSubmission } = useScanStore();
  const [submitInput] = useState(() => createSubmitter(api, services));
  const mutation = useMutation({
    mutationFn: submitInput,
    // A request that got no reply may also have been accepted.
    onSettled: () => invalidateQuotaAndHistory(queryClient),
  });
  const { data: analysisId, variables: submittedInput } = mutation;
  const hasQuota = useAccount().data?.quota.remaining > 0;
  const isErrorResolved = mutation.error?.code === 'quota_exceeded' && hasQuota;

  // An effect runs after the render that turns the screen's `DiscardGuard` off.
  useEffect(() => {
    if (analysisId) {
      retainSubmission(analysisId, submittedInput);
      openProgress(analysisId);
    }
  }, [analysisId, submittedInput, retainSubmission]);

  return {
    submitAnalysis: (input) => mutation.mutate(input, { onError: offerMoreAnalyses }),
    isBusy: mutation.isPending || mutation.isSuccess,
    isAccepted: mutation.isSuccess,
    error: isErrorResolved ? null : mutation.error,
  };
}

/** Returns the input of the analysis, or null after a relaunch or once its photos are deleted. */
export function useRetainedInput(analysisId) {
  const { submission } = useScanState();
  return submission && submission.analysisId === analysisId ? submission.input : null;
}

export function useCancelAnalysis(analysisId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const queryKey = queryKeys.analysis(analysisId);
  return useMutation({
    mutationFn: () =>
      api.POST('/analyses/{analysis_id}/cancel', { params: { path: { analysis_id: analysisId } } }),
    onSuccess: async ({ data: analysis }) => {
      await queryClient.cancelQueries({ queryKey });
      updateCachedAnalysis(queryClient, analysisId, analysis);
      removeFromHistory(queryClient, analysisId);
      invalidateQuotaAndHistory(queryClient);
      showToast(t('scan.progress.cancelledMessage'));
    },
    onError: (error) => {
      showToast(getErrorMessage(error));
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

function invalidateQuotaAndHistory(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.account });
  queryClient.invalidateQueries({ queryKey: queryKeys.histories });
}

function offerMoreAnalyses(error) {
  if (error.code === 'quota_exceeded') {
    router.navigate('/quota');
  }
}

function openProgress(analysisId) {
  const href = `/analysis/${analysisId}/progress`;
  if (router.canDismiss()) {
    router.dismissAll();
    router.navigate(href);
  } else {
    router.replace(href);
  }
}
