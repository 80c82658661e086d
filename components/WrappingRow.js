import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';

/** Lays out tags or chips in as many lines as they need. */
export function WrappingRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
