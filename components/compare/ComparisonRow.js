import { StyleSheet, View } from 'react-native';

import { PresenceMark } from './PresenceMark';
import { t } from '../../i18n';
import { openIngredientCard } from '../../utils/navigation';
import { getProductName } from '../../utils/productName';
import { joinSentences, NAME_LINE_LIMIT } from '../../utils/textFormat';
import { spacing } from '../../utils/theme';
import { ListRow } from '../ListRow';

/** A `ListRow` for one ingredient, which ends in a mark for each of `analyses`. */
export function ComparisonRow({ analyses, row: { entry, presences }, ...rowProps }) {
  const spokenPresences = presences.map((presence, index) =>
    t(`compare.presence.${presence}.spoken`, { name: getProductName(analyses[index]) }),
  );
  return (
    <ListRow
      title={entry.ingredient.inciName}
      titleLineLimit={NAME_LINE_LIMIT}
      aria-valuetext={joinSentences(spokenPresences)}
      badge={
        <View style={styles.marks}>
          {presences.map((presence, index) => (
            <PresenceMark key={index} productIndex={index} presence={presence} />
          ))}
        </View>
      }
      onPress={() => openIngredientCard(entry.ingredient.id)}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingRight: spacing.md },
  marks: { flexDirection: 'row', gap: spacing.xs },
});
