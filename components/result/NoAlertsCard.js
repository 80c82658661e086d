import { router } from 'expo-router';

import { StatusCard, StatusNote } from './StatusCard';
import { useAccount } from '../../hooks/account';
import { useBlacklist } from '../../hooks/blacklist';
import { t } from '../../i18n';
import { describeChecks } from '../../utils/resultDescriptions';
import { TextButton } from '../TextButton';

/** Says which checks found nothing. `children` is an optional last row. */
export function NoAlertsCard({ hasProhibitedNotice, children }) {
  const profile = useAccount().data?.profile;
  const blacklist = useBlacklist().data;
  const checks = profile && describeChecks(profile, blacklist);
  const areAllChecksOff = checks === null && blacklist !== undefined;
  const message = areAllChecksOff ? t('result.noAlerts.noChecks') : checks;
  const title = t(hasProhibitedNotice ? 'result.noAlerts.otherTitle' : 'result.noAlerts.title');
  return (
    <StatusCard
      tone="neutral"
      icon={areAllChecksOff ? 'notifications-off-outline' : 'checkmark-circle-outline'}
      title={areAllChecksOff ? t('result.noAlerts.noChecksTitle') : title}
    >
      {Boolean(message) && (
        <StatusNote
          message={message}
          action={
            <TextButton
              label={t('result.noAlerts.edit')}
              aria-label={t('result.noAlerts.editLabel')}
              onPress={() => router.dismissTo('/settings')}
            />
          }
        />
      )}
      {children}
    </StatusCard>
  );
}
