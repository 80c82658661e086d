import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, outlinedSurface, radii, sizes, spacing } from '../utils/theme';

const CHIP_HEIGHT = 36;

/** A filter or suggestion, or a plain label if it has no `onPress`. */
export function Chip({ label, icon, isSelected, disabled, onPress, ...accessibilityProps }) {
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected, disabled && styles.disabled]}>
      {icon && (
        <Icon name={icon} size={16} color={isSelected ? colors.textInverse : colors.primaryText} />
      )}
      <AppText color={isSelected ? colors.textInverse : colors.textBody} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.touchTarget}
      {...accessibilityProps}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target extends into the gap between rows, so pills keep their spacing.
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (sizes.touchTarget - CHIP_HEIGHT) / 2,
    marginVertical: (CHIP_HEIGHT - sizes.touchTarget) / 2,
  },
  pill: {
    ...outlinedSurface,
    minHeight: CHIP_HEIGHT,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.featureCard,
  },
  selected: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
});
