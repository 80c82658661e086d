import { router } from 'expo-router';

import { useManageSubscription } from '../../hooks/useManageSubscription';
import { t } from '../../i18n';
import { formatRenewalStatus } from '../../utils/subscriptionTerms';
import { colors } from '../../utils/theme';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

/** @param {{ account: import('../../services/api/schema').AccountRead }} props */
export function SubscriptionSection({ account }) {
  const manageSubscription = useManageSubscription();
  const { entitlement } = account;
  return (
    <RowGroup>
      {entitlement?.active ? (
        <PremiumRow entitlement={entitlement} />
      ) : (
        <FreeRow account={account} />
      )}
      {!entitlement?.active && (
        <ListRow
          icon="sparkles-outline"
          title={t('premium.subscription.upgrade')}
          subtitle={t('premium.subscription.upgradeBenefits')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {/* After a lapse too, because a failed payment is fixed in the store. */}
      {entitlement && (
        <ListRow
          icon="card-outline"
          title={t('premium.subscription.manage')}
          trailing={<Icon name="open-outline" size={18} color={colors.borderStrong} />}
          hasChevron={false}
          onPress={manageSubscription}
        />
      )}
    </RowGroup>
  );
}

function PremiumRow({ entitlement }) {
  return (
    <ListRow
      accessible
      icon="sparkles-outline"
      title={t(`premium.subscription.${entitlement.planId}`)}
      subtitle={formatRenewalStatus(entitlement)}
      badge={<Tag hasDot tone="success" label={t('premium.subscription.active')} />}
    />
  );
}

function FreeRow({ account }) {
  const subtitle = account.entitlement
    ? t('premium.subscription.lapsed')
    : t('premium.subscription.freeAllowance', { count: account.quota.limit });
  return (
    <ListRow
      accessible
      icon="water-outline"
      title={t('premium.subscription.free')}
      subtitle={subtitle}
    />
  );
}
