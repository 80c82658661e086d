import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { t } from '../../i18n';
import { formatScanDate } from '../../utils/dates';
import { getProductName } from '../../utils/productName';
import { getHeadingVariant, joinDetails } from '../../utils/textFormat';
import { colors, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function ProductHeading({ analysis, onRename }) {
  const isOffline = useIsOffline();
  const isNamePrompt = analysis.productName === '' && !isOffline;
  const name = isNamePrompt ? t('result.heading.unnamed') : getProductName(analysis);
  return (
    <View style={styles.heading}>
      <Touchable
        accessibilityHint={t('result.heading.renameHint')}
        disabled={isOffline}
        onPress={onRename}
        style={styles.nameRow}
      >
        <AppText
          variant={getHeadingVariant(name)}
          color={isNamePrompt && colors.textSecondary}
          style={styles.name}
        >
          {name}
        </AppText>
        {!isOffline && <Icon name="create-outline" color={colors.primaryText} />}
      </Touchable>
      <AppText variant="caption">
        {joinDetails([
          formatScanDate(analysis.createdAt),
          t('result.heading.recognized', {
            recognizedCount: analysis.recognizedCount,
            count: analysis.ingredients.length,
          }),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  nameRow: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
