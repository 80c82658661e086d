import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScoreRing } from './ScoreRing';
import { Tag } from './Tag';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';
import { useIsTextLarge } from '../hooks/windowLayout';
import { t } from '../i18n';
import { formatStepNumber } from '../utils/analysisProgress';
import { isRunning } from '../utils/analysisStatus';
import { listWarnings } from '../utils/analysisWarnings';
import { formatScanDate } from '../utils/dates';
import { getProductName } from '../utils/productName';
import { getScoreAppearance } from '../utils/scoreBands';
import { joinDetails, joinSentences } from '../utils/textFormat';
import { colors, radii, spacing } from '../utils/theme';

const RING_SIZE = 46;

/** Opens Result, or Progress while the analysis is running. `trailing` replaces the chevron. */
export function AnalysisRow({ analysis, trailing, ...touchableProps }) {
  const isTextLarge = useIsTextLarge();
  const name = getProductName(analysis);
  const { href, leading, caption, tags, spokenDetails } = isRunning(analysis)
    ? describeRunningAnalysis(analysis)
    : describeFinishedAnalysis(analysis);
  const spokenParts = [name, ...spokenDetails, analysis.favorite && t('history.row.favorite')];

  return (
    <Touchable
      aria-label={joinSentences(spokenParts)}
      onPress={() => router.navigate(href)}
      style={styles.row}
      {...touchableProps}
    >
      {leading}
      <WrappingRow style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={isTextLarge ? 4 : 2}>
            {name}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        {tags.length > 0 && (
          <WrappingRow style={styles.tags}>
            {tags.map(({ label, tone }) => (
              <Tag key={label} label={label} tone={tone} />
            ))}
          </WrappingRow>
        )}
      </WrappingRow>
      <View style={[styles.icons, isTextLarge && styles.stackedIcons]}>
        {analysis.favorite && <Icon name="heart" size={18} color={colors.primaryAccent} />}
        {trailing ?? <Icon name="chevron-forward" size={16} color={colors.borderStrong} />}
      </View>
    </Touchable>
  );
}

function describeRunningAnalysis({ id, stage }) {
  const status = t('history.row.running');
  const caption = formatStepNumber(stage);
  return {
    href: `/analysis/${id}/progress`,
    leading: <ActivityIndicator aria-hidden color={colors.primaryText} style={styles.spinner} />,
    caption,
    tags: [{ label: status, tone: 'primary' }],
    spokenDetails: [status, caption],
  };
}

function describeFinishedAnalysis(analysis) {
  const date = formatScanDate(analysis.createdAt);
  const band = getScoreAppearance(analysis).label;
  const warnings = listWarnings(analysis);
  const tags = analysis.partlyRead ? [...warnings, { label: band, tone: 'neutral' }] : warnings;
  const ingredientCount = t('history.row.ingredientCount', { count: analysis.ingredients.length });
  return {
    href: `/analysis/${analysis.id}`,
    leading: <ScoreRing analysis={analysis} size={RING_SIZE} />,
    caption: joinDetails([date, tags.length === 0 && ingredientCount]),
    tags,
    spokenDetails: [
      ...warnings.map(({ label, spokenLabel = label }) => spokenLabel),
      t('history.row.score', { score: analysis.score, band }),
      date,
    ],
  };
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  spinner: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryBackground,
  },
  // The tags stay beside the name if they fit there, and otherwise wrap under it.
  summary: { flex: 1, justifyContent: 'space-between', rowGap: spacing.xs, marginLeft: spacing.md },
  text: { maxWidth: '100%' },
  tags: { maxWidth: '100%', gap: spacing.xs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: spacing.sm },
  stackedIcons: { flexDirection: 'column' },
});
