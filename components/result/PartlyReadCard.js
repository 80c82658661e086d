import { StyleSheet, View } from 'react-native';

import { StatusCard } from './StatusCard';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStartScan } from '../../hooks/useStartScan';
import { t } from '../../i18n';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

export function PartlyReadCard({ inputKind, unrecognizedCount: count, onFix }) {
  const isOffline = useIsOffline();
  const { takePhoto, isDisabled } = useStartScan();
  return (
    <StatusCard tone="warning" icon="eye-off-outline" title={t('result.partlyRead.title')}>
      <View style={styles.body}>
        <AppText>{t('result.partlyRead.message', { count })}</AppText>
        <Button label={t('result.unchecked.fix', { count })} disabled={isOffline} onPress={onFix} />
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
