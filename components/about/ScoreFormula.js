import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { getScoreAppearance, MAX_SCORE } from '../../utils/scoreBands';
import { radii, spacing } from '../../utils/theme';
import { LIMITED_FONT_SCALE } from '../../utils/typography';
import { AppText } from '../AppText';
import { Card, Divider } from '../Card';

export function ScoreFormula() {
  const { start, deductions, bands, notes } = t('about.sources.score');
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="bodyStrong" style={styles.label}>
          {start}
        </AppText>
        <AppText variant="display">{MAX_SCORE}</AppText>
      </View>
      {deductions.map(({ label, points }) => (
        <View key={label} accessible style={styles.row}>
          <AppText style={styles.label}>{label}</AppText>
          <AppText variant="bodyStrong">{points}</AppText>
        </View>
      ))}
      <View style={styles.bands}>
        {bands.map(({ band, range }) => (
          <ScoreBand key={band} band={band} range={range} />
        ))}
      </View>
      <Divider />
      {notes.map((note) => (
        <AppText key={note} variant="caption">
          {note}
        </AppText>
      ))}
    </Card>
  );
}

function ScoreBand({ band, range }) {
  const { label, color, accentColor } = getScoreAppearance({ band });
  return (
    <View accessible style={styles.band}>
      <View style={[styles.bar, { backgroundColor: accentColor }]} />
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {range}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.featureCard },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  bands: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  band: { flex: 1, alignItems: 'center' },
  bar: { alignSelf: 'stretch', height: 6, marginBottom: spacing.sm, borderRadius: radii.pill },
});
