import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { RISK_TONES } from '../../utils/ingredientRatings';
import { getHeadingVariant, joinDetails } from '../../utils/textFormat';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Tag } from '../Tag';
import { WrappingRow } from '../WrappingRow';

export function IngredientHeading({ ingredient, isBlacklisted }) {
  const { inciName, commonName, riskLevel } = ingredient;
  const aliases = ingredient.aliases.filter(
    (alias) => alias.toLowerCase() !== commonName?.toLowerCase(),
  );
  const otherNames = joinDetails([
    commonName && t('ingredient.commonName', { name: commonName }),
    aliases.length > 0 && t('ingredient.aliases', { names: aliases.join(', ') }),
  ]);
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <AppText variant="overline">{ingredient.function}</AppText>
        <AppText variant={getHeadingVariant(inciName)} role="heading" selectable>
          {inciName}
        </AppText>
        {otherNames !== '' && <AppText variant="caption">{otherNames}</AppText>}
      </View>
      <WrappingRow>
        <Tag hasDot label={t(`ingredient.riskLevels.${riskLevel}`)} tone={RISK_TONES[riskLevel]} />
        {ingredient.limitedData && <Tag label={t('ingredient.limitedData.tag')} />}
        {isBlacklisted && <Tag label={t('result.tags.blacklisted')} tone="inverse" />}
      </WrappingRow>
      <AppText>{ingredient.summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, padding: spacing.xs },
  names: { gap: spacing.xs },
});
