import { useRef, useState } from 'react';

import { ActionsSheet } from './ActionsSheet';
import { IngredientList } from './IngredientList';
import { ProductHeading } from './ProductHeading';
import { ResultNavigationBar } from './ResultNavigationBar';
import { ResultWarnings } from './ResultWarnings';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreGauge } from './ScoreGauge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import { describeResult } from '../../utils/resultDescriptions';
import { AddIngredientSheet } from '../correction/AddIngredientSheet';
import { FixEntriesSheet } from '../correction/FixEntriesSheet';
import { OfflineBanner } from '../OfflineBanner';
import { Screen } from '../Screen';

export function FinishedResult({ analysisQuery }) {
  const analysis = analysisQuery.data;
  const refreshControl = usePullToRefresh([analysisQuery]);
  const listRef = useRef(null);
  const [actionStep, setActionStep] = useState(null);
  const [entriesToCorrect, setEntriesToCorrect] = useState(null);
  const [isAddingIngredient, setIsAddingIngredient] = useState(false);
  useAnnouncement(describeResult(analysis));

  return (
    <Screen
      header={<ResultNavigationBar analysis={analysis} onOpenMenu={() => setActionStep('menu')} />}
      queries={[analysisQuery]}
    >
      <IngredientList
        ref={listRef}
        analysis={analysis}
        refreshControl={refreshControl}
        onCorrectEntries={setEntriesToCorrect}
        onAddIngredient={() => setIsAddingIngredient(true)}
      >
        <ProductHeading analysis={analysis} onRename={() => setActionStep('rename')} />
        <OfflineBanner message={t('common.offlineBanner.editsMessage')} />
        <ResultWarnings
          analysis={analysis}
          hasRefetchFailed={analysisQuery.isError}
          onCorrectEntries={setEntriesToCorrect}
          onAddIngredient={() => setIsAddingIngredient(true)}
        />
        <ScoreGauge analysis={analysis} />
        <ScoreBreakdown analysis={analysis} />
      </IngredientList>

      <ActionsSheet
        analysis={analysis}
        step={actionStep}
        onChangeStep={setActionStep}
        onEditList={() => listRef.current.startEditing()}
      />
      {entriesToCorrect && (
        <FixEntriesSheet
          analysis={analysis}
          entries={entriesToCorrect}
          onClose={() => setEntriesToCorrect(null)}
        />
      )}
      {isAddingIngredient && (
        <AddIngredientSheet analysis={analysis} onClose={() => setIsAddingIngredient(false)} />
      )}
    </Screen>
  );
}
