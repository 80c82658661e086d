import { StyleSheet, View } from 'react-native';

import { ScoreFormula } from './ScoreFormula';
import { TextBlock, TextSections } from './TextSections';
import { t } from '../../i18n';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { Icon } from '../Icon';
import { SectionHeading } from '../SectionHeading';
import { Tag } from '../Tag';

/** The user's version of docs/scoring-and-sources.md. Change the two together. */
export function SourcesAndMethod() {
  const { score, mainSources, ratings, limits, otherSources } = t('about.sources');
  return (
    <>
      <SectionHeading title={score.heading} />
      <ScoreFormula />

      <SectionHeading title={mainSources.heading} />
      <RowGroup>
        {mainSources.items.map((source) => (
          <MainSource key={source.label} {...source} />
        ))}
      </RowGroup>

      <SectionHeading title={ratings.heading} />
      <RowGroup>
        {ratings.rules.map(({ label, tone, text }) => (
          <TextBlock key={label} leading={<Tag label={label} tone={tone} />}>
            <AppText>{text}</AppText>
          </TextBlock>
        ))}
      </RowGroup>

      <SectionHeading title={limits.heading} />
      <TextSections sections={limits.items} />

      <SectionHeading title={otherSources.heading} />
      <RowGroup>
        {otherSources.items.map(({ name, credit }) => (
          <TextBlock key={name} title={name}>
            <AppText variant="caption">{credit}</AppText>
          </TextBlock>
        ))}
      </RowGroup>
    </>
  );
}

function MainSource({ label, name, usage, dataDate, credit }) {
  return (
    <TextBlock leading={<Tag label={label} tone="primary" />} title={name}>
      <AppText>{usage}</AppText>
      <View style={styles.dateRow}>
        <Icon name="calendar-outline" size={16} color={colors.primaryText} />
        <AppText variant="caption" color={colors.textPrimary} style={styles.date}>
          {dataDate}
        </AppText>
      </View>
      <AppText variant="caption">{credit}</AppText>
    </TextBlock>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 1 },
});
