import { OfflineBanner } from '../../components/OfflineBanner';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAccount } from '../../hooks/account';
import { t } from '../../i18n';

export default function HomeScreen() {
  const accountQuery = useAccount();
  return (
    <Screen hasTabBar queries={[accountQuery]}>
      <ScrollContent>
        <PageHeading overline={t('common.appName')} title={t('home.title')} />
        <OfflineBanner />
      </ScrollContent>
    </Screen>
  );
}
