import { router } from 'expo-router';
import { useState } from 'react';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useIsAppleSignInAvailable } from '../../hooks/accountLinking';
import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { colors } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { Tag } from '../Tag';

/** @param {{ account: import('../../services/api/schema').AccountRead }} props */
export function AccountSection({ account }) {
  const isOffline = useIsOffline();
  const isAppleAvailable = useIsAppleSignInAvailable();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const linkProps = { disabled: isOffline, onPress: () => router.navigate('/link-account') };

  return (
    <>
      <SectionHeading title={t('account.settings.accountHeading')} />
      <RowGroup>
        {account.email ? (
          <LinkedRow icon="mail-outline" title={t('account.settings.email')}>
            <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {account.email}
            </AppText>
          </LinkedRow>
        ) : (
          <ListRow
            icon="mail-outline"
            title={t('account.settings.linkEmail')}
            subtitle={account.isAnonymous && t('account.settings.linkHint')}
            {...linkProps}
          />
        )}
        {account.isAppleLinked && (
          <LinkedRow icon="logo-apple" title={t('account.settings.apple')} />
        )}
        {!account.isAppleLinked && isAppleAvailable && (
          <ListRow icon="logo-apple" title={t('account.settings.linkApple')} {...linkProps} />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.action')}
          titleColor={colors.danger}
          hasChevron={false}
          disabled={isOffline}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <DeleteAccountSheet
          entitlement={account.entitlement}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

function LinkedRow(rowProps) {
  return (
    <ListRow
      accessible
      badge={<Tag label={t('account.settings.linked')} tone="success" hasDot />}
      {...rowProps}
    />
  );
}
