import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import { OfflineBanner } from '../../components/OfflineBanner';
import { PageHeading } from '../../components/PageHeading';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { AboutSection } from '../../components/settings/AboutSection';
import { AccountSection } from '../../components/settings/AccountSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { SubscriptionSection } from '../../components/settings/SubscriptionSection';
import { useAccount } from '../../hooks/account';
import { t } from '../../i18n';

export default function SettingsScreen() {
  const accountQuery = useAccount();
  const account = accountQuery.data;
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasTabBar queries={account ? [accountQuery] : []}>
      <ScrollContent ref={scrollRef}>
        <PageHeading title={t('common.tabs.settings')} />
        <OfflineBanner message={t('common.offlineBanner.editsMessage')} />
        {account ? (
          <>
            <SubscriptionSection account={account} />
            <ProfileSection savedProfile={account.profile} />
            <AccountSection account={account} />
          </>
        ) : (
          <QueryFallback query={accountQuery} />
        )}
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
