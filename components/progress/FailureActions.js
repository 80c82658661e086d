import { router } from 'expo-router';

import { useSubmitAnalysis } from '../../hooks/submissions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { isInputFailure } from '../../utils/analysisProgress';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { DiscardGuard } from '../scan/DiscardGuard';

export function FailureActions({ analysis, retainedInput }) {
  return retainedInput && !isInputFailure(analysis) ? (
    <RetryAction input={retainedInput} />
  ) : (
    <NewScanActions isPhoto={analysis.inputKind === 'photo'} />
  );
}

function RetryAction({ input }) {
  const { submitAnalysis, isBusy, isAccepted, error } = useSubmitAnalysis();
  const isOffline = useIsOffline();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon="refresh-outline"
        label={t('common.tryAgain')}
        disabled={isOffline}
        isBusy={isBusy}
        onPress={() => submitAnalysis(input)}
      />
      <DiscardGuard inputKind="text" isEnabled={Boolean(input.text) && !isAccepted} />
    </>
  );
}

/** These skip the quota check, because the cached quota may not include the refund yet. */
function NewScanActions({ isPhoto }) {
  const isOffline = useIsOffline();
  return (
    <>
      {isPhoto && (
        <Button
          icon="camera-outline"
          label={t('scan.failure.retake')}
          disabled={isOffline}
          onPress={() => router.replace('/scan/camera')}
        />
      )}
      <Button
        variant={isPhoto ? 'secondary' : 'primary'}
        label={t('scan.typeList')}
        disabled={isOffline}
        onPress={() => router.replace('/scan/text')}
      />
    </>
  );
}
