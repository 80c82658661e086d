import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BottleIllustration } from './BottleIllustration';
import { Icon } from './Icon';
import { colors, radii, spacing } from '../utils/theme';

/** A centered message under `icon`, or else under the bottle. `children` are its actions. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={48} color={colors.primaryText} />
        </View>
      ) : (
        <BottleIllustration size={160} />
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
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryBackground,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 300, marginTop: spacing.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.xl },
});
