import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFooter } from './HistoryFooter';
import { DeletableRow, SelectableRow } from './HistoryRow';
import { useAccount } from '../../hooks/account';
import { useTabListProps } from '../../hooks/useTabListProps';
import { groupByMonth } from '../../utils/historyList';
import { spacing } from '../../utils/theme';
import { RowGroupItem } from '../RowGroupItem';
import { SectionHeading } from '../SectionHeading';

export function HistoryList({ header, history, selection, onDelete, onClearFilter }) {
  const listProps = useTabListProps([history.query, useAccount()]);
  const openRowRef = useRef(null);

  function renderItem({ item: analysis, index, section }) {
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
        {selection.isActive ? (
          <SelectableRow
            analysis={analysis}
            isSelected={selection.selectedIds.includes(analysis.id)}
            onToggle={selection.toggleAnalysis}
          />
        ) : (
          <DeletableRow analysis={analysis} openRowRef={openRowRef} onDelete={onDelete} />
        )}
      </RowGroupItem>
    );
  }

  return (
    <SectionList
      {...listProps}
      testID="history-list"
      sections={groupByMonth(history.analyses)}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      onEndReached={history.requestNextPage}
      ListHeaderComponent={header}
      ListEmptyComponent={<HistoryEmptyState history={history} onClearFilter={onClearFilter} />}
      ListFooterComponent={history.analyses.length > 0 ? <HistoryFooter history={history} /> : null}
    />
  );
}

function renderSectionHeader({ section }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionHeading title={section.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
