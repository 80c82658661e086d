import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing, tones } from '../utils/theme';

export function Tag({ label, tone = 'neutral', hasDot = false }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
