import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';
import { t } from '../i18n';
import { getErrorMessage } from '../utils/errorMessages';

/** Stands in for a screen's content while `query` has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineState.title')}
        message={t('common.offlineState.message')}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.failedState.title')}
        message={getErrorMessage(query.error)}
      >
        <Button label={t('common.tryAgain')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return skeleton;
}
