import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, outlinedSurface, radii, shadows, spacing } from '../utils/theme';

export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card whose children run from edge to edge, with a divider between each two. */
export function RowGroup({ children, style, ...viewProps }) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    ...outlinedSurface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
});
