import { useCancelAnalysis } from '../../hooks/submissions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { isCancellable } from '../../utils/analysisProgress';
import { Button } from '../Button';

export function CancelButton({ analysis }) {
  const { mutate: cancelAnalysis, isPending } = useCancelAnalysis(analysis.id);
  const isOffline = useIsOffline();
  return (
    <Button
      variant="secondary"
      label={isPending ? t('scan.progress.cancelling') : t('common.cancel')}
      disabled={isOffline || !isCancellable(analysis)}
      isBusy={isPending}
      onPress={() => cancelAnalysis()}
    />
  );
}
