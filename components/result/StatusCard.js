import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';

/** A `RowGroup` under a tinted heading. */
export function StatusCard({ tone, icon, title, children }) {
  const { backgroundColor } = tones[tone];
  const color = tone === 'neutral' ? colors.textPrimary : tones[tone].color;
  return (
    <RowGroup>
      <View style={[styles.heading, { backgroundColor }]}>
        <Icon name={icon} color={color} />
        <AppText variant="bodyStrong" role="heading" color={color} style={styles.text}>
          {title}
        </AppText>
      </View>
      {children}
    </RowGroup>
  );
}

/** A row of small print. `action` is an optional `TextButton`. */
export function StatusNote({ message, action }) {
  return (
    <View style={styles.note}>
      <AppText variant="caption" style={[styles.text, styles.noteText]}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  noteText: { paddingVertical: spacing.md },
});
