import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { GAUGE_SIZE, GaugeArc } from './GaugeArc';
import { t } from '../../i18n';
import { describeScore } from '../../utils/resultDescriptions';
import { getScoreAppearance, MAX_SCORE } from '../../utils/scoreBands';
import { colors, radii, spacing } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../AppText';
import { Card } from '../Card';

const BANDS = [
  { name: 'poor', start: 0, end: 0.5, color: colors.dangerAccent },
  { name: 'caution', start: 0.5, end: 0.8, color: colors.warningAccent },
  { name: 'good', start: 0.8, end: 1, color: colors.successAccent },
];
const BLEND_FRACTION = 0.02;

export function ScoreGauge({ analysis }) {
  const { label, color, accentColor } = getScoreAppearance(analysis);
  return (
    <Card accessible role="img" aria-label={describeScore(analysis)} style={styles.card}>
      <AppText variant="overline" align="center">
        {t('result.score.overline')}
      </AppText>
      <View style={styles.gauge}>
        <GaugeArc fraction={analysis.score / MAX_SCORE} color={color} accentColor={accentColor} />
        <AppText variant="score" color={analysis.partlyRead && color} allowFontScaling={false}>
          {analysis.score}
        </AppText>
        <AppText variant="headline" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {label}
        </AppText>
      </View>
      {!analysis.partlyRead && <BandScale />}
    </Card>
  );
}

function BandScale() {
  return (
    <View style={styles.scale}>
      <LinearGradient
        colors={BANDS.flatMap(({ color }) => [color, color])}
        locations={BANDS.flatMap(({ start, end }) => [
          start + BLEND_FRACTION,
          end - BLEND_FRACTION,
        ])}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={styles.bandLabels}>
        {BANDS.map(({ name, start, end }) => (
          <AppText
            key={name}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={{ flex: end - start }}
          >
            {t(`common.bands.${name}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, borderRadius: radii.featureCard },
  gauge: {
    ...GAUGE_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
  },
  scale: { alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.md },
  bar: { height: 6, borderRadius: 3 },
  bandLabels: { flexDirection: 'row' },
});
