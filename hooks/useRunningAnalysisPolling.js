import { useQueries } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';

import { POLL_INTERVAL_MS, useFetchAnalysis, useHistory } from './analyses';
import { useShowToast } from '../contexts/ToastContext';
import { t } from '../i18n';
import { queryKeys } from '../services/api/queryKeys';
import { isRunning } from '../utils/analysisStatus';

/** Polls the analyses that History lists as running, unless another screen covers the caller. */
export function useRunningAnalysisPolling() {
  const runningAnalyses = useHistory().data?.analyses.filter(isRunning) ?? [];
  const fetchAnalysis = useFetchAnalysis();
  const isFocused = useIsFocused();
  const showToast = useShowToast();

  async function pollAnalysis(analysisId, signal) {
    const analysis = await fetchAnalysis(analysisId, signal);
    // History does not list failed analyses, so the row would vanish without an explanation.
    if (analysis.status === 'failed') {
      showToast(t('history.backgroundFailure.message'), {
        label: t('history.backgroundFailure.action'),
        onPress: () => router.navigate(`/analysis/${analysisId}/progress`),
      });
    }
    return analysis;
  }

  useQueries({
    queries: runningAnalyses.map((analysis) => ({
      queryKey: queryKeys.analysisPoll(analysis.id),
      queryFn: ({ signal }) => pollAnalysis(analysis.id, signal),
      initialData: analysis,
      enabled: isFocused,
      refetchInterval: POLL_INTERVAL_MS,
      gcTime: 0,
    })),
  });
}
