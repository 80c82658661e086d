import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

const BENEFIT_ICONS = {
  analyses: 'scan-outline',
  cards: 'book-outline',
  advice: 'woman-outline',
  history: 'infinite-outline',
  priority: 'flash-outline',
  earlyAccess: 'sparkles-outline',
};

export function BenefitList() {
  return (
    <View style={styles.list}>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <IconTile icon={icon} />
          <AppText style={styles.label}>{t(`premium.paywall.benefits.${benefit}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
