import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatDataDate } from '../../utils/dates';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { Tag } from '../Tag';
import { WrappingRow } from '../WrappingRow';

export function IngredientSources({ card: { findings, citations } }) {
  return (
    <>
      <SectionHeading title={t('ingredient.sources.title')} />
      <RowGroup>
        {findings.map((finding) => (
          <SourceFinding key={finding.source} {...finding} />
        ))}
        {findings.length === 0 && (
          <AppText style={styles.row}>{t('ingredient.sources.none')}</AppText>
        )}
        {citations.length > 0 && <CitationList citations={citations} />}
        <ListRow
          icon="library-outline"
          title={t('ingredient.sources.method')}
          onPress={() => router.navigate('/about/sources')}
        />
      </RowGroup>
    </>
  );
}

function SourceFinding({ source, finding, reference, dataDate }) {
  return (
    <View accessible style={styles.row}>
      <WrappingRow style={styles.sourceLine}>
        <Tag label={source} tone="primary" />
        <AppText variant="caption">
          {t('ingredient.sources.dataDate', { date: formatDataDate(dataDate) })}
        </AppText>
      </WrappingRow>
      <View>
        <AppText>{finding}</AppText>
        {reference !== null && <AppText variant="caption">{reference}</AppText>}
      </View>
    </View>
  );
}

function CitationList({ citations }) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" role="heading">
        {t('ingredient.sources.citations')}
      </AppText>
      {citations.map((citation) => (
        <AppText key={citation} variant="caption" selectable>
          {citation}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  sourceLine: { justifyContent: 'space-between' },
});
