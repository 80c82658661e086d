import { StyleSheet, View } from 'react-native';

import { StatusCard } from './StatusCard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStartScan } from '../../hooks/useStartScan';
import { t } from '../../i18n';
import { describeUnreadNames } from '../../utils/resultDescriptions';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function PartlyReadCard({
  inputKind,
  unrecognizedCount,
  unreadCount,
  onFix,
  onAddIngredient,
}) {
  const isOffline = useIsOffline();
  const { takePhoto, isDisabled } = useStartScan();
  const message =
    unreadCount > 0
      ? describeUnreadNames(unreadCount)
      : t('result.partlyRead.message', { count: unrecognizedCount });
  const correction =
    unrecognizedCount > 0
      ? { label: t('result.unchecked.fix', { count: unrecognizedCount }), onPress: onFix }
      : { label: t('result.list.add'), onPress: onAddIngredient };
  return (
    <StatusCard tone="warning" icon="eye-off-outline" title={t('result.partlyRead.title')}>
      <View style={styles.body}>
        <AppText>{message}</AppText>
        <Button {...correction} disabled={isOffline} />
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t(`result.partlyRead.retake.${inputKind}`)}
          disabled={isDisabled}
          onPress={takePhoto}
        />
        <AppText variant="caption" align="center">
          {t('result.partlyRead.cost')}
        </AppText>
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
