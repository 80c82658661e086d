import { StyleSheet, View } from 'react-native';

import { PresenceMark } from './PresenceMark';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { WrappingRow } from '../WrappingRow';

const PRESENCES = ['listed', 'possible', 'unknown', 'absent'];

/** Explains the marks that `rows` use. A screen reader hears each row in words instead. */
export function PresenceLegend({ rows }) {
  const usedPresences = PRESENCES.filter((presence) =>
    rows.some(({ presences }) => presences.includes(presence)),
  );
  return (
    <WrappingRow aria-hidden style={styles.legend}>
      {usedPresences.map((presence) => (
        <View key={presence} style={styles.item}>
          <PresenceMark productIndex={0} presence={presence} size={22} />
          <AppText variant="caption" style={styles.label}>
            {t(`compare.presence.${presence}.legend`)}
          </AppText>
        </View>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
