import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors, radii, spacing } from '../../utils/theme';
import { Touchable } from '../Touchable';

const BUTTON_SIZE = 78;

export function ShutterButton({ disabled, isBusy, onPress }) {
  return (
    <Touchable
      aria-label={t('scan.camera.capture')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={styles.disc}>{isBusy && <ActivityIndicator color={colors.primaryText} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.35 },
});
