import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsTextLarge } from '../hooks/windowLayout';
import { colors, radii, shadows, sizes, spacing } from '../utils/theme';

/** The dark message bar of the toast and the retry banner. */
export function Snackbar({ icon, message, actionLabel, onAction, isBusy }) {
  const isTextLarge = useIsTextLarge();
  useAnnouncement(message);
  return (
    <View style={styles.bar}>
      {!isTextLarge && <Icon name={icon} color={colors.textInverse} />}
      <AppText color={colors.textInverse} style={styles.message}>
        {message}
      </AppText>
      {isBusy && <ActivityIndicator color={colors.textInverse} />}
      {!isBusy && Boolean(actionLabel) && (
        <Touchable onPress={onAction} style={styles.touchTarget}>
          <View style={styles.action}>
            <AppText variant="tag" color={colors.textInverse}>
              {actionLabel}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.textBody,
  },
});
