import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { PROFILE_ALERT_KINDS } from '../../utils/alertKinds';
import { isComedogenic, isProhibited } from '../../utils/ingredientRatings';
import { spacing } from '../../utils/theme';
import { Tag } from '../Tag';
import { WrappingRow } from '../WrappingRow';

/** Says why `entry` is red and which alerts it raises. Renders nothing if it has no tag. */
export function IngredientTags({ entry, leadingTag }) {
  const tags = entry.matched ? listTags(entry) : [];
  return leadingTag || tags.length > 0 ? (
    <WrappingRow style={styles.tags}>
      {leadingTag}
      {tags.map(({ label, tone }) => (
        <Tag key={label} label={label} tone={tone} />
      ))}
    </WrappingRow>
  ) : null;
}

function listTags({ ingredient, alerts, mayContain }) {
  return [
    alerts.includes('blacklist') && { label: t('result.tags.blacklisted'), tone: 'inverse' },
    isProhibited(ingredient) && { label: t('result.tags.prohibited'), tone: 'danger' },
    ingredient.sensitizer && { label: t('result.tags.sensitizer'), tone: 'danger' },
    isComedogenic(ingredient) && {
      label: t('result.tags.comedogenic', { rating: ingredient.comedogenic }),
      tone: 'danger',
    },
    ...PROFILE_ALERT_KINDS.filter(({ alert }) => alerts.includes(alert)).map(({ alert }) => ({
      label: t(`common.alerts.${alert}`),
      tone: 'warning',
    })),
    mayContain && { label: t('result.tags.mayContain'), tone: 'neutral' },
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  tags: { gap: spacing.xs, marginTop: spacing.xs },
});
