import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { isComedogenic, MAX_COMEDOGENIC_RATING } from '../../utils/ingredientRatings';
import { colors, radii, spacing, tones } from '../../utils/theme';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

/** `ingredient.comedogenicOrigin` is absent from a cached summary. */
export function ComedogenicRating({ ingredient }) {
  const { comedogenic: rating, comedogenicOrigin: origin } = ingredient;
  const isRated = rating !== null;
  const tone = isComedogenic(ingredient) ? 'danger' : 'neutral';
  const label = isRated
    ? t('ingredient.comedogenic.rating', { rating })
    : t('ingredient.comedogenic.notRated');
  return (
    <View accessible>
      <ListRow
        icon="water-outline"
        tone={tone}
        title={t('ingredient.comedogenic.title')}
        titleColor={isComedogenic(ingredient) && colors.danger}
        badge={<Tag label={label} tone={tone} />}
      />
      {isRated && (
        <View style={styles.details}>
          <RatingBar rating={rating} color={tones[tone].color} />
          <AppText variant="caption">{t('ingredient.comedogenic.note')}</AppText>
          {Boolean(origin) && (
            <AppText variant="caption">{t('ingredient.comedogenic.origin', { origin })}</AppText>
          )}
        </View>
      )}
    </View>
  );
}

function RatingBar({ rating, color }) {
  return (
    <View style={styles.bar}>
      {Array.from({ length: MAX_COMEDOGENIC_RATING }, (_, index) => (
        <View key={index} style={[styles.segment, index < rating && { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  bar: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.sm },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
});
