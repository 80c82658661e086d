import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';

export function PaywallHeader({ checkout, canRestore, onClose }) {
  const isOffline = useIsOffline();
  const isRestoring = checkout.pendingAction === 'restore';
  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      {canRestore && (
        <TextButton
          label={t(isRestoring ? 'premium.paywall.restoring' : 'premium.paywall.restore')}
          aria-busy={isRestoring}
          disabled={isOffline || checkout.pendingAction !== null}
          onPress={checkout.restorePurchase}
        />
      )}
    </View>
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
