import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { isComedogenic } from '../../utils/ingredientRatings';
import { MAX_SCORE } from '../../utils/scoreBands';
import { summarizeEntryNames } from '../../utils/textFormat';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SectionHeading } from '../SectionHeading';

const DEDUCTION_PREDICATES = {
  high_risk: ({ riskLevel }) => riskLevel === 'high',
  moderate_risk: ({ riskLevel }) => riskLevel === 'moderate',
  sensitizer: ({ sensitizer }) => sensitizer,
  comedogenic: isComedogenic,
};

export function ScoreBreakdown({ analysis: { score, deductions, ingredients } }) {
  const totalPoints = deductions.reduce((total, { points }) => total + points, 0);
  return (
    <>
      <SectionHeading title={t('result.breakdown.title', { score })} />
      <Card style={styles.card}>
        {deductions.map((deduction) => (
          <DeductionRow key={deduction.reason} deduction={deduction} entries={ingredients} />
        ))}
        {totalPoints === 0 && <AppText>{t('result.breakdown.none')}</AppText>}
        {totalPoints > MAX_SCORE && (
          <AppText variant="caption">{t('result.breakdown.clamped')}</AppText>
        )}
      </Card>
    </>
  );
}

function DeductionRow({ deduction: { reason, ingredientCount, points }, entries }) {
  const deductedEntries = entries.filter(
    (entry) => entry.matched && DEDUCTION_PREDICATES[reason](entry.ingredient),
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText>{t(`result.breakdown.reasons.${reason}`, { count: ingredientCount })}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {summarizeEntryNames(deductedEntries)}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{t('result.breakdown.points', { points })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
