import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsTextLarge } from '../hooks/windowLayout';
import { getErrorMessage } from '../utils/errorMessages';
import { radii, spacing, tones } from '../utils/theme';

/** A tinted inline message, with an optional bold `title` as its first words. */
export function Notice({ tone = 'warning', icon = 'alert-circle-outline', title, message }) {
  const isTextLarge = useIsTextLarge();
  const { color, backgroundColor } = tones[tone];
  const spokenMessage = title ? `${title} ${message}` : message;
  // Covered screens stay mounted, and their offline banners would interrupt the visible one.
  useAnnouncement(useIsFocused() && spokenMessage);
  return (
    <View role="alert" accessible style={[styles.notice, { backgroundColor }]}>
      {!isTextLarge && <Icon name={icon} color={color} />}
      <AppText color={color} style={styles.message}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={color}>
            {title}{' '}
          </AppText>
        )}
        {message}
      </AppText>
    </View>
  );
}

/** Explains `error` in the user's words. Renders nothing without one. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1 },
});
