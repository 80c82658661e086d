import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../utils/theme';

/** An overline above a group of cards. `action` is an optional `TextButton`. */
export function SectionHeading({ title, action }) {
  return (
    <View style={[styles.row, action && styles.rowWithAction]}>
      <AppText
        variant="overline"
        role="heading"
        style={[styles.title, action && styles.titleWithAction]}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // The button's touch target already supplies the vertical space.
  rowWithAction: { marginTop: 0, marginBottom: -spacing.md },
  title: { flex: 1 },
  titleWithAction: { paddingVertical: spacing.sm },
});
