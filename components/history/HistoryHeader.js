import { StyleSheet, View } from 'react-native';

import { useHistory } from '../../hooks/analyses';
import { t } from '../../i18n';
import { isFilterActive } from '../../utils/historyList';
import { MAX_PRODUCT_NAME_LENGTH } from '../../utils/productName';
import { spacing } from '../../utils/theme';
import { Chip } from '../Chip';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeading } from '../PageHeading';
import { SearchField } from '../SearchField';
import { StaleAlertsBanner } from '../StaleAlertsBanner';
import { WrappingRow } from '../WrappingRow';

export function HistoryHeader({ history, filter, onFilterChange, selection }) {
  const scanCount = useHistory().data?.analyses.length;
  return (
    <View style={styles.header}>
      <WrappingRow style={styles.titleRow}>
        <PageHeading title={t('history.title')} />
        {(scanCount > 0 || selection.isActive) && <CompareChip selection={selection} />}
      </WrappingRow>
      <OfflineBanner />
      <StaleAlertsBanner analyses={history.analyses} isFetching={history.query.isFetching} />
      {(scanCount !== 0 || isFilterActive(filter)) && (
        <FilterControls filter={filter} onFilterChange={onFilterChange} />
      )}
    </View>
  );
}

function CompareChip({ selection }) {
  if (selection.isActive) {
    return <Chip label={t('common.cancel')} icon="close" onPress={selection.cancelSelection} />;
  }
  return (
    <Chip
      label={t('history.compare.start')}
      icon={selection.isLocked ? 'lock-closed-outline' : 'swap-horizontal'}
      accessibilityHint={selection.isLocked ? t('history.compare.lockedHint') : undefined}
      onPress={selection.startSelection}
    />
  );
}

function FilterControls({ filter, onFilterChange }) {
  return (
    <>
      <SearchField
        label={t('history.searchLabel')}
        value={filter.searchText}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        onChangeText={(searchText) => onFilterChange({ ...filter, searchText })}
      />
      <WrappingRow>
        <Chip
          label={t('history.filters.all')}
          isSelected={!filter.favoritesOnly}
          onPress={() => onFilterChange({ ...filter, favoritesOnly: false })}
        />
        <Chip
          label={t('history.filters.favorites')}
          icon={filter.favoritesOnly ? 'heart' : 'heart-outline'}
          isSelected={filter.favoritesOnly}
          onPress={() => onFilterChange({ ...filter, favoritesOnly: true })}
        />
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titleRow: { justifyContent: 'space-between' },
});
