import { BenefitList } from './BenefitList';
import { PaywallFrame } from './PaywallFrame';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { Button } from '../Button';
import { SubscriptionSection } from '../settings/SubscriptionSection';

export function SubscribedSummary({ account, onClose }) {
  const title = t('premium.paywall.subscribedTitle');
  useAnnouncement(title);
  return (
    <PaywallFrame
      title={title}
      footer={<Button label={t('premium.paywall.done')} onPress={onClose} />}
    >
      <SubscriptionSection account={account} />
      <BenefitList />
    </PaywallFrame>
  );
}
