import { memo } from 'react';
import { View } from 'react-native';

import { ActionLabel } from './ActionLabel';
import { IngredientTags } from './IngredientTags';
import { useIsWindowNarrow } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { RISK_TONES } from '../../utils/ingredientRatings';
import { openIngredientCard } from '../../utils/navigation';
import { describeIngredient, describeRawText } from '../../utils/resultDescriptions';
import { NAME_LINE_LIMIT } from '../../utils/textFormat';
import { colors } from '../../utils/theme';
import { ListRow } from '../ListRow';
import { RowGroupItem } from '../RowGroupItem';
import { Tag } from '../Tag';

/** One entry of the list. Consecutive rows form a card, which the list's footer closes. */
export const IngredientRow = memo(function IngredientRow({
  entry,
  isFirst,
  isEditing,
  isOffline,
  onCorrectEntries,
}) {
  return (
    <RowGroupItem isFirst={isFirst}>
      {entry.matched && !isEditing ? (
        <RatedRow entry={entry} />
      ) : (
        <CorrectableRow
          entry={entry}
          onPress={isOffline ? undefined : () => onCorrectEntries([entry])}
        />
      )}
    </RowGroupItem>
  );
});

function RatedRow({ entry }) {
  // In a narrow window, a tag beside a name would split its words.
  const isNarrow = useIsWindowNarrow();
  const { id, inciName, riskLevel } = entry.ingredient;
  const riskTag = (
    <View aria-label={t(`ingredient.riskLevels.${riskLevel}`)}>
      <Tag hasDot label={t(`result.list.riskLevels.${riskLevel}`)} tone={RISK_TONES[riskLevel]} />
    </View>
  );
  return (
    <ListRow
      title={inciName}
      titleColor={entry.highlightRed && colors.danger}
      titleLineLimit={NAME_LINE_LIMIT}
      subtitle={describeIngredient(entry.ingredient)}
      badge={!isNarrow && riskTag}
      onPress={() => openIngredientCard(id)}
    >
      <IngredientTags entry={entry} leadingTag={isNarrow && riskTag} />
    </ListRow>
  );
}

/** Without `onPress` it is plain text, because a disabled row is too faint to read. */
function CorrectableRow({ entry: { matched, ingredient, rawText: text }, onPress }) {
  return (
    <ListRow
      title={matched ? ingredient.inciName : t('result.quotedText', { text })}
      titleColor={!matched && colors.textSecondary}
      titleLineLimit={NAME_LINE_LIMIT}
      subtitle={matched ? describeRawText(text) : t('result.list.unrecognized')}
      badge={onPress && <ActionLabel label={t(matched ? 'result.list.change' : 'result.fix')} />}
      hasChevron={false}
      accessible
      onPress={onPress}
    />
  );
}
