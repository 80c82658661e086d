import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { radii, spacing } from '../../utils/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NavigationBar } from '../NavigationBar';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function LockedState() {
  const { title, message, action } = t('compare.locked');
  return (
    <StateScreen>
      <EmptyState title={title} message={message}>
        <Button
          icon="sparkles-outline"
          label={action}
          onPress={() => router.navigate('/paywall')}
        />
      </EmptyState>
    </StateScreen>
  );
}

export function MissingScanState() {
  const { title, message, action } = t('compare.missing');
  return (
    <StateScreen>
      <EmptyState icon="search-outline" title={title} message={message}>
        <Button label={action} onPress={() => router.dismissTo('/history')} />
      </EmptyState>
    </StateScreen>
  );
}

export function PendingState({ query }) {
  return (
    <StateScreen>
      <QueryFallback query={query} skeleton={<ComparisonSkeleton />} />
    </StateScreen>
  );
}

function StateScreen({ children }) {
  return (
    <Screen header={<NavigationBar title={t('compare.title')} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function ComparisonSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.cards}>
        <SkeletonBlock width="49%" height={272} borderRadius={radii.featureCard} />
        <SkeletonBlock width="49%" height={272} borderRadius={radii.featureCard} />
      </View>
      <SkeletonBlock height={112} borderRadius={radii.card} />
      <SkeletonBlock height={176} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  cards: { flexDirection: 'row', justifyContent: 'space-between' },
});
