import { ScrollView, StyleSheet } from 'react-native';

import { useScrollProps } from '../contexts/ScreenInsetsContext';
import { spacing } from '../utils/theme';

/** The scrolling body of a `Screen`, with the standard gap between its children. */
export function ScrollContent({ contentStyle, ...scrollViewProps }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <ScrollView
      contentContainerStyle={[contentContainerStyle, styles.content, contentStyle]}
      {...scrollProps}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
