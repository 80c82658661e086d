import { useState } from 'react';

import { CompareButton } from '../../components/history/CompareButton';
import { DeleteScanSheet } from '../../components/history/DeleteScanSheet';
import { HistoryHeader } from '../../components/history/HistoryHeader';
import { HistoryList } from '../../components/history/HistoryList';
import { Screen } from '../../components/Screen';
import { useCompareSelection } from '../../hooks/useCompareSelection';
import { useFilteredHistory } from '../../hooks/useFilteredHistory';
import { UNFILTERED_HISTORY } from '../../services/api/queryKeys';

export default function HistoryScreen() {
  const [filter, setFilter] = useState(UNFILTERED_HISTORY);
  const [analysisToDelete, setAnalysisToDelete] = useState(null);
  const history = useFilteredHistory(filter);
  const selection = useCompareSelection();

  return (
    <Screen
      hasTabBar
      queries={history.hasFailed && history.hasData ? [history.query] : []}
      footer={selection.isActive && <CompareButton selection={selection} />}
    >
      <HistoryList
        header={
          <HistoryHeader
            history={history}
            filter={filter}
            onFilterChange={setFilter}
            selection={selection}
          />
        }
        history={history}
        selection={selection}
        onDelete={setAnalysisToDelete}
        onClearFilter={() => setFilter(UNFILTERED_HISTORY)}
      />
      {analysisToDelete && (
        <DeleteScanSheet analysis={analysisToDelete} onClose={() => setAnalysisToDelete(null)} />
      )}
    </Screen>
  );
}
