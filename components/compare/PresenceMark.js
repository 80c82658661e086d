import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors, radii } from '../../utils/theme';
import { AppText } from '../AppText';

// Neither is a rating color, so that a mark only identifies its product.
const PRODUCT_COLORS = [colors.primaryText, colors.textBody];

/** A product's letter: filled if it lists an ingredient, and outlined if it may contain it. */
export function PresenceMark({ productIndex, presence = 'listed', size = 28 }) {
  const { symbol, color, ...surface } = getMarkAppearance(productIndex, presence);
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }, surface]}>
      <AppText variant="tag" color={color} allowFontScaling={false}>
        {symbol}
      </AppText>
    </View>
  );
}

function getMarkAppearance(productIndex, presence) {
  const symbol = t('compare.productLetters')[productIndex];
  const color = PRODUCT_COLORS[productIndex];
  const appearances = {
    listed: { symbol, color: colors.textInverse, backgroundColor: color },
    possible: { symbol, color, borderColor: color, borderWidth: 1.5, borderStyle: 'dashed' },
    unknown: { symbol: '?', color: colors.textSecondary, backgroundColor: colors.surfaceMuted },
    absent: { symbol: '—', color: colors.textSecondary },
  };
  return appearances[presence];
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
