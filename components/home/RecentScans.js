import { router } from 'expo-router';

import { t } from '../../i18n';
import { AnalysisRow } from '../AnalysisRow';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { SkeletonRows } from '../Skeleton';
import { StaleAlertsBanner } from '../StaleAlertsBanner';
import { TextButton } from '../TextButton';

const RECENT_SCAN_COUNT = 3;

export function RecentScans({ historyQuery: { data: history, isLoading, isFetching } }) {
  if (history?.analyses.length === 0 && history.hiddenCount === 0) {
    return <FirstScanGuide />;
  }
  const recentAnalyses = history?.analyses.slice(0, RECENT_SCAN_COUNT) ?? [];
  return (
    <>
      <SectionHeading
        title={t('home.recentScans')}
        action={<TextButton label={t('home.seeAll')} onPress={() => router.navigate('/history')} />}
      />
      <StaleAlertsBanner analyses={recentAnalyses} isFetching={isFetching} />
      {isLoading ? <SkeletonRows /> : <RowGroup>{renderRows(history, recentAnalyses)}</RowGroup>}
    </>
  );
}

function renderRows(history, recentAnalyses) {
  if (!history) {
    return <ListRow icon="cloud-offline-outline" tone="neutral" {...t('home.unavailableScans')} />;
  }
  if (recentAnalyses.length === 0) {
    return (
      <ListRow
        icon="time-outline"
        title={t('home.hiddenScans.title')}
        subtitle={t('home.hiddenScans.subtitle', { count: history.hiddenCount })}
      />
    );
  }
  return recentAnalyses.map((analysis) => <AnalysisRow key={analysis.id} analysis={analysis} />);
}

function FirstScanGuide() {
  return (
    <>
      <SectionHeading title={t('home.firstScan.title')} />
      <RowGroup>
        <ListRow icon="search-outline" {...t('home.firstScan.find')} />
        <ListRow icon="scan-outline" {...t('home.firstScan.capture')} />
        <ListRow icon="sparkles-outline" {...t('home.firstScan.read')} />
      </RowGroup>
    </>
  );
}
