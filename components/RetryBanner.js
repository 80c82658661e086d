import { Snackbar } from './Snackbar';
import { t } from '../i18n';

export function RetryBanner({ failedQueries }) {
  return (
    <Snackbar
      icon="alert-circle-outline"
      message={t('common.retryBanner')}
      actionLabel={t('common.retry')}
      onAction={() => failedQueries.forEach((query) => query.refetch())}
      isBusy={failedQueries.some((query) => query.isFetching)}
    />
  );
}
