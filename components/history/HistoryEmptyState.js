import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useStartScan } from '../../hooks/useStartScan';
import { t } from '../../i18n';
import { isFilterActive } from '../../utils/historyList';
import { spacing } from '../../utils/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';
import { SkeletonRows } from '../Skeleton';

const NO_MATCH_ICONS = {
  noSavedMatch: 'cloud-offline-outline',
  noFavorites: 'heart-outline',
  noFavoriteMatch: 'search-outline',
  noMatch: 'search-outline',
};

/** Explains why History has no rows. */
export function HistoryEmptyState({ history, onClearFilter }) {
  const isAwaitingServer = history.hasNextPage && !history.isDisconnected;
  if (!history.hasData || isAwaitingServer) {
    return <QueryFallback query={history.query} skeleton={<HistorySkeleton />} />;
  }
  if (history.hiddenCount > 0) {
    return <HiddenScansState count={history.hiddenCount} />;
  }
  if (!isFilterActive(history.filter)) {
    return <NoScansState />;
  }
  const reason = getNoMatchReason(history);
  return (
    <EmptyState
      icon={NO_MATCH_ICONS[reason]}
      title={t(`history.${reason}.title`)}
      message={t(`history.${reason}.message`)}
    >
      <Button variant="secondary" label={t('history.showAll')} onPress={onClearFilter} />
    </EmptyState>
  );
}

function getNoMatchReason({ filter, hasNextPage }) {
  if (hasNextPage) {
    return 'noSavedMatch';
  }
  if (filter.searchText === '') {
    return 'noFavorites';
  }
  return filter.favoritesOnly ? 'noFavoriteMatch' : 'noMatch';
}

function HistorySkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonRows rowCount={5} />
    </View>
  );
}

function HiddenScansState({ count }) {
  return (
    <EmptyState
      icon="time-outline"
      title={t('history.hidden.title')}
      message={`${t('history.hidden.count', { count })} ${t('history.hidden.explanation')}`}
    >
      <Button
        label={t('history.hidden.action', { count })}
        onPress={() => router.navigate('/paywall')}
      />
    </EmptyState>
  );
}

function NoScansState() {
  const { takePhoto, isDisabled } = useStartScan();
  return (
    <EmptyState title={t('history.empty.title')} message={t('history.empty.message')}>
      <Button
        icon="camera-outline"
        label={t('history.empty.action')}
        disabled={isDisabled}
        onPress={takePhoto}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: spacing.lg },
});
