import { FoundIngredients } from './FoundIngredients';
import { StepIndicator } from './StepIndicator';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import { getProgressHeading, listSteps } from '../../utils/analysisProgress';
import { colors } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';
import { PageHeading } from '../PageHeading';

export function ProgressSteps({ analysis }) {
  const { overline, title } = getProgressHeading(analysis);
  useAnnouncement(`${overline}. ${title}`);
  return (
    <>
      <PageHeading align="center" overline={overline} title={title} />
      <OfflineBanner message={t('scan.progress.offline')} />
      <RowGroup>
        {listSteps(analysis).map((step) => (
          <ListRow
            key={step.title}
            accessible
            aria-label={`${step.title}: ${step.caption}`}
            leading={<StepIndicator state={step.state} />}
            title={step.title}
            titleColor={step.state === 'waiting' ? colors.textSecondary : undefined}
            subtitle={step.caption}
          />
        ))}
      </RowGroup>
      {analysis.ingredients.length > 0 ? (
        <FoundIngredients analysis={analysis} />
      ) : (
        <AppText variant="caption" align="center">
          {t('scan.progress.backgroundHint')}
        </AppText>
      )}
    </>
  );
}
