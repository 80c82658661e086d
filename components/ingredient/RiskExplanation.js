import { t } from '../../i18n';
import { isProhibited, RISK_TONES } from '../../utils/ingredientRatings';
import { describeProhibition } from '../../utils/resultDescriptions';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { StatusCard, StatusNote } from '../result/StatusCard';

/** Explains a risk level that is raised or uncertain. Renders nothing for any other. */
export function RiskExplanation({ ingredient }) {
  const { riskLevel, riskReason, limitedData } = ingredient;
  if (isProhibited(ingredient)) {
    return (
      <StatusCard tone="danger" icon="warning" title={describeProhibition(ingredient)}>
        <StatusNote message={t('ingredient.prohibition.message')} />
      </StatusCard>
    );
  }
  if (riskReason === null && !limitedData) {
    return null;
  }
  return (
    <RowGroup>
      {riskReason !== null && (
        <ListRow
          icon="speedometer-outline"
          tone={RISK_TONES[riskLevel]}
          title={t(`ingredient.riskReasonTitles.${riskLevel}`)}
          subtitle={riskReason}
          accessible
        />
      )}
      {limitedData && (
        <ListRow
          icon="help-outline"
          tone="neutral"
          title={t('ingredient.limitedData.title')}
          subtitle={t('ingredient.limitedData.message')}
          accessible
        />
      )}
    </RowGroup>
  );
}
