import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { radii, spacing } from '../../utils/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { NavigationBar } from '../NavigationBar';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { Skeleton, SkeletonBlock } from '../Skeleton';

/** The screen while there is no analysis to show. */
export function ResultFallback({ query, isNotFound }) {
  return (
    <Screen header={<NavigationBar title={t('result.title')} />}>
      <ScrollContent>
        {isNotFound ? (
          <EmptyState
            icon="search-outline"
            title={t('result.notFound.title')}
            message={t('result.notFound.message')}
          >
            <Button
              label={t('result.notFound.action')}
              onPress={() => router.dismissTo('/history')}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={query} skeleton={<ResultSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function ResultSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="55%" height={36} />
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock height={112} borderRadius={radii.card} />
      <SkeletonBlock height={240} borderRadius={radii.featureCard} />
      <SkeletonBlock height={140} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
