import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { NavigationBar } from '../../components/NavigationBar';
import { ErrorNotice } from '../../components/Notice';
import { AccountResetNotice } from '../../components/onboarding/AccountResetNotice';
import { PageHeading } from '../../components/PageHeading';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ToggleRow } from '../../components/ToggleRow';
import { useSession, useSessionManager } from '../../contexts/SessionContext';
import { useAccount, useSaveProfile } from '../../hooks/account';
import { t } from '../../i18n';
import { PROFILE_ALERT_KINDS } from '../../utils/alertKinds';

export default function ProfileSetupScreen() {
  const lostAccount = useSession()?.lostAccount;
  const { confirmProfile } = useSessionManager();
  const accountQuery = useAccount();
  const saveProfile = useSaveProfile();
  const [changedFlags, setChangedFlags] = useState({});
  const profile = { ...accountQuery.data?.profile, ...lostAccount?.profile, ...changedFlags };

  const finishSetup = useMutation({
    mutationFn: async () => {
      await saveProfile.mutateAsync(profile);
      await confirmProfile();
    },
  });

  return (
    <Screen
      header={
        <NavigationBar
          title={t('onboarding.profile.navigationTitle')}
          dismissKind={lostAccount ? null : 'back'}
        />
      }
      footer={
        accountQuery.data && (
          <>
            <ErrorNotice error={finishSetup.error} />
            <Button
              label={t('onboarding.profile.save')}
              isBusy={finishSetup.isPending}
              onPress={() => finishSetup.mutate()}
            />
          </>
        )
      }
    >
      <ScrollContent>
        {lostAccount && <AccountResetNotice wasLinked={lostAccount.wasLinked} />}
        <PageHeading
          title={t('onboarding.profile.title')}
          subtitle={t('onboarding.profile.subtitle')}
        />
        {accountQuery.data ? (
          PROFILE_ALERT_KINDS.map(({ profileFlag, icon }) => (
            <RowGroup key={profileFlag}>
              <ToggleRow
                icon={icon}
                title={t(`common.profileFlags.${profileFlag}`)}
                subtitle={t(`onboarding.profile.hints.${profileFlag}`)}
                value={profile[profileFlag]}
                onValueChange={(value) =>
                  setChangedFlags({ ...changedFlags, [profileFlag]: value })
                }
                disabled={finishSetup.isPending}
              />
            </RowGroup>
          ))
        ) : (
          <QueryFallback query={accountQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}
