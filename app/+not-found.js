import { router } from 'expo-router';

import { FullScreenMessage } from '../components/FullScreenMessage';
import { useSession } from '../contexts/SessionContext';
import { t } from '../i18n';
import { getStartRoute } from '../utils/navigation';

export default function UnknownRouteScreen() {
  const session = useSession();
  return (
    <FullScreenMessage
      icon="compass-outline"
      title={t('common.unknownRoute.title')}
      message={t('common.unknownRoute.message')}
      actionLabel={t('common.unknownRoute.action')}
      onAction={() => router.dismissTo(getStartRoute(session))}
    />
  );
}
