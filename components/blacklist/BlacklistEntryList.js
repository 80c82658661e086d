import { memo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useTabListProps } from '../../hooks/useTabListProps';
import { describeTarget, getTargetKey } from '../../utils/blacklistEntries';
import { openIngredientCard } from '../../utils/navigation';
import { NAME_LINE_LIMIT } from '../../utils/textFormat';
import { spacing } from '../../utils/theme';
import { ListRow } from '../ListRow';
import { RowGroupItem } from '../RowGroupItem';
import { SwipeToDelete } from '../SwipeToDelete';

export function BlacklistEntryList({ header, footer, entries, queries, onOpenFamily, onDelete }) {
  const listProps = useTabListProps(queries);
  const openRowRef = useRef(null);

  function renderItem({ item: entry, index }) {
    const isFirst = index === 0;
    return (
      <RowGroupItem
        isFirst={isFirst}
        isLast={index === entries.length - 1}
        style={isFirst && styles.firstRow}
      >
        <EntryRow
          entry={entry}
          openRowRef={openRowRef}
          onOpenFamily={onOpenFamily}
          onDelete={onDelete}
        />
      </RowGroupItem>
    );
  }

  return (
    <FlatList
      {...listProps}
      testID="blacklist-list"
      data={entries}
      keyExtractor={getTargetKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const EntryRow = memo(function BlacklistEntryRow({ entry, openRowRef, onOpenFamily, onDelete }) {
  function openEntry() {
    if (entry.family) {
      onOpenFamily(entry);
    } else {
      openIngredientCard(entry.ingredient.id);
    }
  }

  return (
    <SwipeToDelete
      openRowRef={openRowRef}
      onDelete={() => onDelete(entry)}
      renderRow={(rowProps) => (
        <ListRow
          icon={entry.family ? 'layers-outline' : 'ban-outline'}
          title={entry.label}
          titleLineLimit={NAME_LINE_LIMIT}
          subtitle={describeTarget(entry, entry.label)}
          onPress={openEntry}
          {...rowProps}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  firstRow: { marginTop: spacing.md },
  footer: { flexGrow: 1, gap: spacing.md, marginTop: spacing.md },
});
