import { router } from 'expo-router';

import { AdOffer } from './AdOffer';
import { t } from '../../i18n';
import { formatResetDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';

/** What a user with no analyses left can do. */
export function QuotaOptions({ account: { plan, quota }, onClose }) {
  const resetDate = formatResetDate(quota.resetsAt);
  return (
    <>
      <AppText>{t('premium.quota.reset', { count: quota.limit, date: resetDate })}</AppText>
      <OfflineBanner message={t('premium.quota.offline')} />
      {plan === 'free' ? (
        <Button
          icon="sparkles-outline"
          label={t('premium.subscription.upgrade')}
          // Replacing the sheet makes the Paywall return to the screen under it.
          onPress={() => router.replace('/paywall')}
        />
      ) : (
        <Button label={t('premium.quota.dismiss')} onPress={onClose} />
      )}
      <AdOffer quota={quota} />
    </>
  );
}
