import { t } from '../../i18n';
import { PROFILE_ALERT_KINDS } from '../../utils/alertKinds';
import { Tag } from '../Tag';
import { WrappingRow } from '../WrappingRow';

/** Names what every scan is checked against. */
export function ProfileTags({ profile, blacklistCount }) {
  const activeKinds = PROFILE_ALERT_KINDS.filter(({ profileFlag }) => profile[profileFlag]);
  return (
    <WrappingRow>
      {activeKinds.map(({ profileFlag }) => (
        <Tag key={profileFlag} tone="primary" label={t(`common.profileFlags.${profileFlag}`)} />
      ))}
      {activeKinds.length === 0 && <Tag label={t('home.noProfileFlags')} />}
      {blacklistCount > 0 && <Tag label={t('home.blacklistCount', { count: blacklistCount })} />}
    </WrappingRow>
  );
}
