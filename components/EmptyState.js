import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BottleIllustration } from './BottleIllustration';
import { Icon } from './Icon';
import { useIsWindowShort } from '../hooks/windowLayout';
import { colors, radii, spacing } from '../utils/theme';

const REGULAR_SIZES = { circle: 120, icon: 48, bottle: 160 };
// In a short window these keep the actions above the tab bar.
const COMPACT_SIZES = { circle: 64, icon: 30, bottle: 112 };

/** A centered message under `icon`, or else under the bottle. `children` are its actions. */
export function EmptyState({ icon, title, message, children }) {
  const sizes = useIsWindowShort() ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { width: sizes.circle, height: sizes.circle }]}>
          <Icon name={icon} size={sizes.icon} color={colors.primaryText} />
        </View>
      ) : (
        <BottleIllustration size={sizes.bottle} />
      )}
      <AppText variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.lg,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryBackground,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 300, marginTop: spacing.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.xl },
});
