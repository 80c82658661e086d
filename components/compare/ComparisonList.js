import { SectionList, StyleSheet, View } from 'react-native';

import { AlertSections } from './AlertSections';
import { ComparisonRow } from './ComparisonRow';
import { PresenceLegend } from './PresenceLegend';
import { ProductCards } from './ProductCards';
import { useScrollProps } from '../../contexts/ScreenInsetsContext';
import { t } from '../../i18n';
import { compareAnalyses } from '../../utils/comparison';
import { RISK_TONES } from '../../utils/ingredientRatings';
import { describeIngredient } from '../../utils/resultDescriptions';
import { colors, spacing } from '../../utils/theme';
import { isListIncomplete } from '../../utils/unreadEntries';
import { RowGroup } from '../Card';
import { DisclaimerFooter } from '../DisclaimerFooter';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { IngredientTags } from '../result/IngredientTags';
import { StatusNote } from '../result/StatusCard';
import { RowGroupItem } from '../RowGroupItem';
import { SectionHeading } from '../SectionHeading';
import { Tag } from '../Tag';

/** Sets two finished analyses side by side, without ranking them. */
export function ComparisonList({ analyses, refreshControl }) {
  const scrollProps = useScrollProps();
  const { sharedRows, ...warnings } = compareAnalyses(analyses);
  const sections = [
    { key: 'flagged', data: warnings.flaggedRows },
    { key: 'shared', data: sharedRows },
  ];
  return (
    <SectionList
      {...scrollProps}
      sections={sections}
      keyExtractor={(row) => row.entry.ingredient.id}
      renderItem={({ item, index, section }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RatedRow analyses={analyses} row={item} />
        </RowGroupItem>
      )}
      renderSectionHeader={({ section }) => <ListSectionHeader section={section} />}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<ComparisonSummary analyses={analyses} {...warnings} />}
      ListFooterComponent={DisclaimerFooter}
      ListFooterComponentStyle={styles.footer}
      refreshControl={refreshControl}
    />
  );
}

function ComparisonSummary({ analyses, prohibitedRows, alertGroups, flaggedRows }) {
  const partlyReadLetters = t('compare.productLetters').filter((_letter, index) =>
    isListIncomplete(analyses[index]),
  );
  const warningRows = [...alertGroups.flatMap(({ rows }) => rows), ...flaggedRows];
  return (
    <View style={styles.summary}>
      <OfflineBanner />
      {partlyReadLetters.length > 0 && (
        <Notice
          icon="eye-off-outline"
          message={t('compare.partlyRead', {
            count: partlyReadLetters.length,
            letter: partlyReadLetters[0],
          })}
        />
      )}
      <ProductCards analyses={analyses} />
      {warningRows.length > 0 && <PresenceLegend rows={warningRows} />}
      <AlertSections
        analyses={analyses}
        prohibitedRows={prohibitedRows}
        alertGroups={alertGroups}
      />
    </View>
  );
}

function ListSectionHeader({ section: { key, data } }) {
  return (
    <>
      <View style={styles.sectionHeading}>
        <SectionHeading title={t(`compare.${key}.heading`, { count: data.length })} />
      </View>
      {data.length === 0 && (
        <RowGroup>
          <StatusNote message={t(`compare.${key}.empty`)} />
        </RowGroup>
      )}
    </>
  );
}

function RatedRow({ analyses, row }) {
  const { ingredient, highlightRed } = row.entry;
  const { riskLevel } = ingredient;
  const riskTag = riskLevel !== 'low' && (
    <Tag hasDot label={t(`ingredient.riskLevels.${riskLevel}`)} tone={RISK_TONES[riskLevel]} />
  );
  return (
    <ComparisonRow
      analyses={analyses}
      row={row}
      titleColor={highlightRed && colors.danger}
      subtitle={describeIngredient(ingredient)}
    >
      <IngredientTags entry={row.entry} leadingTag={riskTag} />
    </ComparisonRow>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  sectionHeading: { paddingVertical: spacing.md },
  footer: { marginTop: spacing.md },
});
