import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PresenceMark } from './PresenceMark';
import { useIsTextLarge } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { listWarnings } from '../../utils/analysisWarnings';
import { formatScanDate } from '../../utils/dates';
import { getProductName } from '../../utils/productName';
import { describeResult } from '../../utils/resultDescriptions';
import { getScoreAppearance } from '../../utils/scoreBands';
import { joinSentences } from '../../utils/textFormat';
import { outlinedSurface, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { ScoreRing } from '../ScoreRing';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { WrappingRow } from '../WrappingRow';

export function ProductCards({ analyses }) {
  // Half the screen is too narrow for a word in large text.
  const isSideBySide = !useIsTextLarge();
  return (
    <View style={[styles.cards, isSideBySide && styles.row]}>
      {analyses.map((analysis, index) => (
        <ProductCard
          key={index}
          analysis={analysis}
          productIndex={index}
          style={isSideBySide && styles.column}
        />
      ))}
    </View>
  );
}

function ProductCard({ analysis, productIndex, style }) {
  const name = getProductName(analysis);
  const { label: band, color } = getScoreAppearance(analysis);
  const recognizedLabel = t('compare.recognized', {
    recognizedCount: analysis.recognizedCount,
    totalCount: analysis.ingredients.length,
  });
  return (
    <Touchable
      aria-label={`${joinSentences([name, recognizedLabel])} ${describeResult(analysis)}`}
      accessibilityHint={t('compare.openResultHint')}
      onPress={() => router.navigate(`/analysis/${analysis.id}`)}
      style={[styles.card, style]}
    >
      <PresenceMark productIndex={productIndex} />
      <View style={styles.fullWidth}>
        <AppText variant="headline" align="center" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" align="center">
          {formatScanDate(analysis.createdAt)}
        </AppText>
      </View>
      <WrappingRow style={[styles.fullWidth, styles.warnings]}>
        {listWarnings(analysis).map(({ label, tone }) => (
          <Tag key={label} label={label} tone={tone} />
        ))}
      </WrappingRow>
      <ScoreRing analysis={analysis} size={80} />
      <View style={styles.fullWidth}>
        <AppText variant="bodyStrong" align="center" color={color}>
          {band}
        </AppText>
        <AppText variant="caption" align="center">
          {recognizedLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    ...outlinedSurface,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.featureCard,
    boxShadow: shadows.card,
  },
  fullWidth: { alignSelf: 'stretch' },
  // The automatic margin keeps the two scores level, whatever the height of the text above them.
  warnings: { justifyContent: 'center', gap: spacing.xs, marginBottom: 'auto' },
});
