import { useLocalSearchParams } from 'expo-router';

import { LockedState, MissingScanState, PendingState } from '../components/compare/CompareStates';
import { ComparisonList } from '../components/compare/ComparisonList';
import { NavigationBar } from '../components/NavigationBar';
import { Screen } from '../components/Screen';
import { useAccount } from '../hooks/account';
import { useComparedAnalyses } from '../hooks/useComparedAnalyses';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { t } from '../i18n';

export default function CompareScreen() {
  const { firstId, secondId } = useLocalSearchParams();
  const accountQuery = useAccount();

  if (!accountQuery.data) {
    return <PendingState query={accountQuery} />;
  }
  if (accountQuery.data.plan !== 'premium') {
    return <LockedState />;
  }
  if (!firstId || !secondId) {
    return <MissingScanState />;
  }
  return <Comparison firstId={firstId} secondId={secondId} />;
}

function Comparison({ firstId, secondId }) {
  const { queries, isMissing, pendingQuery } = useComparedAnalyses(firstId, secondId);
  const refreshControl = usePullToRefresh(queries);

  if (isMissing) {
    return <MissingScanState />;
  }
  if (pendingQuery) {
    return <PendingState query={pendingQuery} />;
  }
  return (
    <Screen header={<NavigationBar title={t('compare.title')} />} queries={queries}>
      <ComparisonList analyses={queries.map(({ data }) => data)} refreshControl={refreshControl} />
    </Screen>
  );
}
