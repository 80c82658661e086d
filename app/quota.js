import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { QueryFallback } from '../components/QueryFallback';
import { QuotaOptions } from '../components/quota/QuotaOptions';
import { SheetPanel } from '../components/Sheet';
import { useAccount } from '../hooks/account';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNavigateBack } from '../hooks/useNavigateBack';
import { t } from '../i18n';

export default function QuotaScreen() {
  const navigateBack = useNavigateBack();
  const accountQuery = useAccount();
  const account = accountQuery.data;
  const heading = account ? getHeading(account) : { title: t('premium.quota.loadingTitle') };
  useAnnouncement(heading.title);

  return (
    <SheetPanel {...heading} onClose={navigateBack}>
      {!account && <QueryFallback query={accountQuery} />}
      {account?.quota.remaining === 0 && <QuotaOptions account={account} onClose={navigateBack} />}
      {account?.quota.remaining > 0 && (
        <>
          <AppText>{t('premium.quota.available')}</AppText>
          <Button label={t('premium.quota.continue')} onPress={navigateBack} />
        </>
      )}
    </SheetPanel>
  );
}

function getHeading({ plan, quota: { remaining, limit, bonus } }) {
  return {
    overline: t('premium.quota.overline', { remaining, total: limit + bonus }),
    title:
      remaining > 0
        ? t('premium.quota.availableTitle', { count: remaining })
        : t(`premium.quota.title.${plan}`),
  };
}
