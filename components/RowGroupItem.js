import { StyleSheet, View } from 'react-native';

import { outlinedSurface, radii, shadows } from '../utils/theme';

/** One row's slice of a `RowGroup` card, for a virtualized list. Its top border is the divider. */
export function RowGroupItem({ isFirst, isLast, style, ...viewProps }) {
  return (
    <View
      style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { ...outlinedSurface, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: outlinedSurface.borderWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.card,
  },
});
