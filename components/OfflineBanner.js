import { Notice } from './Notice';
import { useIsOffline } from '../hooks/useIsOffline';
import { t } from '../i18n';

export function OfflineBanner({ message = t('common.offlineBanner.message') }) {
  const isOffline = useIsOffline();
  return isOffline ? (
    <Notice
      icon="cloud-offline-outline"
      title={t('common.offlineBanner.title')}
      message={message}
    />
  ) : null;
}
