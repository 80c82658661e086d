import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';

export function PaywallHeader({ checkout }) {
  const navigateBack = useNavigateBack();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={navigateBack} />
      {checkout && <RestoreButton checkout={checkout} />}
    </View>
  );
}

function RestoreButton({ checkout }) {
  const isOffline = useIsOffline();
  const isRestoring = checkout.pendingAction === 'restore';
  return (
    <TextButton
      label={t(isRestoring ? 'premium.paywall.restoring' : 'premium.paywall.restore')}
      aria-busy={isRestoring}
      disabled={isOffline || checkout.pendingAction !== null}
      onPress={checkout.restorePurchase}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
});
