import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsTextLarge } from '../hooks/windowLayout';
import { colors, spacing } from '../utils/theme';

/**
 * One row of a `RowGroup`. It starts with `leading`, or with a tile of `icon` in `tone`, and
 * `children` go under the subtitle. With `onPress` it is a button and ends in a chevron.
 * `badge` is a short text beside the title. Large text moves it under the title and hides the tile.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  titleLineLimit,
  subtitle,
  children,
  badge,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  disabled,
  style,
  ...accessibilityProps
}) {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading}
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        {children}
        {isTextLarge && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isTextLarge && badge}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color={colors.borderStrong} />}
    </>
  );
  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start', marginTop: spacing.xs },
  disabled: { opacity: 0.55 },
});
