import { useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { IngredientListControls, IngredientListFooter } from './IngredientListControls';
import { IngredientRow } from './IngredientRow';
import { useScrollProps } from '../../contexts/ScreenInsetsContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { listEntryFilters } from '../../utils/entryFilters';
import { spacing } from '../../utils/theme';
import { listUnreadEntries } from '../../utils/unreadEntries';

const INITIAL_ROW_COUNT = 15;
// Leaves the heading and the filters visible above the first row.
const FIRST_ROW_VIEW_POSITION = 0.4;

/**
 * The scrolling body of Result: `children`, then the virtualized entries.
 * `ref.startEditing()` scrolls to the entries and makes each one open its correction.
 */
export function IngredientList({
  ref,
  analysis,
  refreshControl,
  onCorrectEntries,
  onAddIngredient,
  children,
}) {
  const isOffline = useIsOffline();
  const flatListRef = useRef(null);
  const [filterName, setFilterName] = useState('all');
  const [isEditRequested, setIsEditRequested] = useState(false);
  const isEditing = isEditRequested && !isOffline;
  const filters = listEntryFilters(analysis);
  // A correction can empty the selected filter.
  const selectedFilter = filters.find(({ name }) => name === filterName) ?? filters[0];

  useImperativeHandle(ref, () => ({
    startEditing() {
      setIsEditRequested(true);
      flatListRef.current.scrollToIndex({ index: 0, viewPosition: FIRST_ROW_VIEW_POSITION });
    },
  }));

  return (
    <FlatList
      ref={flatListRef}
      {...useScrollProps()}
      data={selectedFilter.entries}
      keyExtractor={(entry) => String(entry.position)}
      initialNumToRender={INITIAL_ROW_COUNT}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <IngredientRow
          entry={item}
          isFirst={index === 0}
          isEditing={isEditing}
          isOffline={isOffline}
          onCorrectEntries={onCorrectEntries}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <IngredientListControls
            filters={filters}
            selectedFilter={selectedFilter}
            isEditing={isEditing}
            isOffline={isOffline}
            onSelectFilter={setFilterName}
            onToggleEditing={() => setIsEditRequested(!isEditing)}
          />
        </View>
      }
      ListFooterComponent={
        <IngredientListFooter
          unreadCount={listUnreadEntries(analysis).length}
          isOffline={isOffline}
          onAddIngredient={onAddIngredient}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
