import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { colors, spacing } from '../utils/theme';

/**
 * One row of a `RowGroup`. It starts with `leading`, or with a tile of `icon` in `tone`, and
 * `children` go under the subtitle. With `onPress` it is a button and ends in a chevron.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  title,
  titleColor,
  titleLineLimit,
  subtitle,
  children,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  disabled,
  style,
  ...accessibilityProps
}) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        {children}
      </View>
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
  disabled: { opacity: 0.55 },
});
