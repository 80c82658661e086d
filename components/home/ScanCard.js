import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QuotaSummary } from './QuotaSummary';
import { useStartScan } from '../../hooks/useStartScan';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../utils/theme';
import { BottleIllustration } from '../BottleIllustration';
import { Button } from '../Button';
import { Card } from '../Card';
import { TextButton } from '../TextButton';

const ILLUSTRATION_WIDTH_RATIO = 0.24;

export function ScanCard({ accountQuery }) {
  const { takePhoto, importFromAlbum, typeList, isImporting, isDisabled } = useStartScan();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <LinearGradient colors={[colors.primaryBackground, colors.surface]} style={styles.gradient} />
      <View style={styles.header}>
        <View style={styles.quota}>
          <QuotaSummary accountQuery={accountQuery} />
        </View>
        <BottleIllustration size={(windowWidth * ILLUSTRATION_WIDTH_RATIO) / fontScale} />
      </View>
      <Button
        icon="camera-outline"
        label={t('scan.takePhoto')}
        disabled={isDisabled}
        onPress={takePhoto}
      />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t('scan.importFromAlbum')}
        disabled={isDisabled}
        isBusy={isImporting}
        onPress={importFromAlbum}
        style={styles.importButton}
      />
      <TextButton label={t('scan.typeList')} disabled={isDisabled} onPress={typeList} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, borderRadius: radii.featureCard },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 180, opacity: 0.7 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  quota: { flex: 1 },
  importButton: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
