import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { POLL_INTERVAL_MS, useAnalysis } from './analyses';
import { useRetainedInput } from './submissions';
import { useNavigateBack } from './useNavigateBack';
import { useScanStore } from '../contexts/ScanContext';
import { isAnalysisNotFound } from '../services/api/ApiError';
import { isInputFailure } from '../utils/analysisProgress';
import { isRunning } from '../utils/analysisStatus';
import { playSelectionHaptic, playSuccessHaptic } from '../utils/haptics';

/** Most analyses finish before the first regular poll. */
export const EARLY_POLL_DELAY_MS = 1000;
/** How long the four completed steps are shown before Result opens. */
const RESULT_DELAY_MS = 700;

/** Follows an analysis on Progress, and leaves that screen once it has nothing more to show. */
export function useAnalysisProgress(analysisId) {
  const analysisQuery = useAnalysis(analysisId);
  const analysis = isAnalysisNotFound(analysisQuery.error) ? undefined : analysisQuery.data;
  const retainedInput = useRetainedInput(analysisId);

  usePhotoRelease(analysisId, Boolean(analysis && isInputFailure(analysis)));
  useEarlyPoll(Boolean(analysis && isRunning(analysis)), analysisQuery.refetch);
  useStageHaptics(analysis);
  useResultRedirect(analysis);
  useAbortRedirect(analysis, Boolean(retainedInput?.text));

  return { analysisQuery, analysis, retainedInput };
}

/** Deletes the submitted photos on unmount, or as soon as they prove unusable for a retry. */
function usePhotoRelease(analysisId, isInputUnusable) {
  const { releaseSubmittedPhotos } = useScanStore();
  useEffect(() => {
    if (isInputUnusable) {
      releaseSubmittedPhotos(analysisId);
    }
    return () => releaseSubmittedPhotos(analysisId);
  }, [analysisId, isInputUnusable, releaseSubmittedPhotos]);
}

function useEarlyPoll(isEnabled, refetch) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    // A fetch restarts the query's interval, so the second one keeps the regular polls on time.
    const timeoutIds = [EARLY_POLL_DELAY_MS, POLL_INTERVAL_MS].map((delayMs) =>
      setTimeout(() => refetch({ cancelRefetch: false }), delayMs),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [isEnabled, refetch]);
}

function useStageHaptics({ stage, status } = {}) {
  const isDone = status === 'done';
  useEffect(() => {
    if (isDone) {
      playSuccessHaptic();
    } else if (stage > 0) {
      playSelectionHaptic();
    }
  }, [isDone, stage]);
}

function useResultRedirect({ id, status } = {}) {
  useFocusEffect(
    useCallback(() => {
      if (status !== 'done') {
        return undefined;
      }
      const timeoutId = setTimeout(() => router.replace(`/analysis/${id}`), RESULT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [id, status]),
  );
}

/** Typed text returns to its editor after a cancellation, or a failure that editing can fix. */
function useAbortRedirect(analysis, hasRetainedText) {
  const navigateBack = useNavigateBack();
  const analysisId = analysis?.id;
  const isCancelled = analysis?.status === 'cancelled';
  const failureCode = analysis && isInputFailure(analysis) ? analysis.errorCode : undefined;
  useFocusEffect(
    useCallback(() => {
      if (hasRetainedText && (isCancelled || failureCode)) {
        router.replace({ pathname: '/scan/text', params: { analysisId, failureCode } });
      } else if (isCancelled) {
        navigateBack();
      }
    }, [analysisId, failureCode, hasRetainedText, isCancelled, navigateBack]),
  );
}
