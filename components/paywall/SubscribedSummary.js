import { StyleSheet } from 'react-native';

import { BenefitList } from './BenefitList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { Button } from '../Button';
import { PageHeading } from '../PageHeading';
import { ScrollContent } from '../ScrollContent';
import { SubscriptionSection } from '../settings/SubscriptionSection';

export function SubscribedSummary({ account, onClose }) {
  const title = t('premium.paywall.subscribedTitle');
  useAnnouncement(title);
  return (
    <ScrollContent contentStyle={styles.content}>
      <PageHeading align="center" overline={t('premium.paywall.overline')} title={title} />
      <BenefitList />
      <SubscriptionSection account={account} />
      <Button label={t('premium.paywall.done')} onPress={onClose} style={styles.button} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  button: { marginTop: 'auto' },
});
