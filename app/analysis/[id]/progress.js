import { useLocalSearchParams } from 'expo-router';

import { NavigationBar } from '../../../components/NavigationBar';
import { CancelButton } from '../../../components/progress/CancelButton';
import { FailureActions } from '../../../components/progress/FailureActions';
import { FailureExplanation } from '../../../components/progress/FailureExplanation';
import { ProgressSkeleton } from '../../../components/progress/ProgressSkeleton';
import { ProgressSteps } from '../../../components/progress/ProgressSteps';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAnalysisProgress } from '../../../hooks/useAnalysisProgress';
import { t } from '../../../i18n';

export default function ProgressScreen() {
  const { id } = useLocalSearchParams();
  const { analysisQuery, analysis, retainedInput } = useAnalysisProgress(id);
  const header = <NavigationBar title={t('scan.progress.title')} dismissKind="close" />;

  if (!analysis) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <QueryFallback query={analysisQuery} skeleton={<ProgressSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }
  if (analysis.status === 'failed') {
    return (
      <Screen
        header={header}
        footer={<FailureActions analysis={analysis} retainedInput={retainedInput} />}
      >
        <ScrollContent>
          <FailureExplanation analysis={analysis} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<CancelButton analysis={analysis} />} queries={[analysisQuery]}>
      <ScrollContent>
        <ProgressSteps analysis={analysis} />
      </ScrollContent>
    </Screen>
  );
}
