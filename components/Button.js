import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/windowLayout';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';

const VARIANTS = {
  primary: {
    color: colors.textInverse,
    backgroundColor: colors.primary,
    boxShadow: shadows.button,
  },
  secondary: { color: colors.textPrimary, backgroundColor: colors.surfaceMuted },
  danger: { color: colors.textInverse, backgroundColor: colors.danger },
};
const DISABLED_VARIANT = { color: colors.textDisabled, backgroundColor: colors.surfaceDisabled };

/** A screen has one `primary` button. While `isBusy`, it shows a spinner and ignores presses. */
export function Button({ label, icon, variant = 'primary', disabled, isBusy, onPress, style }) {
  const isTextLarge = useIsTextLarge();
  const { color, ...surface } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, surface, style]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && !isTextLarge && <Icon name={icon} color={color} />}
      <AppText variant="headline" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, fontSize: 16 },
});
