import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';

import { ProfileTags } from '../../components/home/ProfileTags';
import { RecentScans } from '../../components/home/RecentScans';
import { ScanCard } from '../../components/home/ScanCard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/account';
import { useHistory } from '../../hooks/analyses';
import { useBlacklist } from '../../hooks/blacklist';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';

export default function HomeScreen() {
  const accountQuery = useAccount();
  const historyQuery = useHistory();
  const blacklistQuery = useBlacklist();
  const queries = [accountQuery, historyQuery, blacklistQuery];
  const refreshControl = usePullToRefresh(queries);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasTabBar queries={queries}>
      <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
        <PageHeading overline={t('common.appName')} title={t('home.title')} />
        {accountQuery.data && (
          <ProfileTags
            profile={accountQuery.data.profile}
            blacklistCount={blacklistQuery.data?.length}
          />
        )}
        <OfflineBanner />
        <ScanCard accountQuery={accountQuery} />
        <RecentScans historyQuery={historyQuery} />
      </ScrollContent>
    </Screen>
  );
}
