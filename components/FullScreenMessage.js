import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { colors, spacing } from '../utils/theme';

/** A screen that needs no provider, so it can be shown when the rest of the app cannot. */
export function FullScreenMessage({ icon, title, message, actionLabel, onAction }) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon={icon} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.xxxl },
});
