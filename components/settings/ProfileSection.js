import { useShowToast } from '../../contexts/ToastContext';
import { useOptimisticProfile, useSaveProfile } from '../../hooks/account';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { PROFILE_ALERT_KINDS } from '../../utils/alertKinds';
import { getErrorMessage } from '../../utils/errorMessages';
import { RowGroup } from '../Card';
import { SectionHeading } from '../SectionHeading';
import { ToggleRow } from '../ToggleRow';

export function ProfileSection({ savedProfile }) {
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const profile = useOptimisticProfile(savedProfile);
  const saveProfile = useSaveProfile({ onError: explainFailure });

  function explainFailure(error, changedFlags) {
    const [profileFlag] = Object.keys(changedFlags);
    const flag = t(`common.profileFlags.${profileFlag}`);
    showToast(t('account.settings.profileSaveFailed', { flag, reason: getErrorMessage(error) }));
  }

  return (
    <>
      <SectionHeading title={t('account.settings.profileHeading')} />
      <RowGroup>
        {PROFILE_ALERT_KINDS.map(({ profileFlag, icon }) => (
          <ToggleRow
            key={profileFlag}
            icon={icon}
            title={t(`common.profileFlags.${profileFlag}`)}
            value={profile[profileFlag]}
            onValueChange={(value) => saveProfile.mutate({ [profileFlag]: value })}
            disabled={isOffline}
          />
        ))}
      </RowGroup>
    </>
  );
}
