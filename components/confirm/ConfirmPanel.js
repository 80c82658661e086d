import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsWindowShort } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { getErrorMessage } from '../../utils/errorMessages';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { OfflineBanner } from '../OfflineBanner';
import { WrappingRow } from '../WrappingRow';

const SOURCE_ICONS = { camera: 'camera-outline', album: 'images-outline' };

export function ConfirmPanel({
  photoCount,
  source,
  submission,
  isLocked,
  onRotate,
  onReplace,
  onAnalyze,
}) {
  const isOffline = useIsOffline();
  const { isBusy, error } = submission;
  // In a short window, the photo needs the instruction's space.
  const hasInstruction = !useIsWindowShort() && !isOffline && !error;
  const keptMessage = t('scan.confirm.kept', { count: photoCount });
  return (
    <View style={styles.panel}>
      <OfflineBanner message={keptMessage} />
      {!isOffline && error && (
        <Notice tone="danger" message={`${getErrorMessage(error)} ${keptMessage}`} />
      )}
      {hasInstruction && <CropInstruction photoCount={photoCount} />}
      <WrappingRow>
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t('scan.confirm.rotate')}
          disabled={isLocked}
          onPress={onRotate}
          style={styles.editButton}
        />
        <Button
          variant="secondary"
          icon={SOURCE_ICONS[source]}
          label={t(`scan.confirm.replace.${source}`)}
          disabled={isLocked}
          onPress={onReplace}
          style={styles.editButton}
        />
      </WrappingRow>
      <Button
        label={
          isBusy ? t('scan.confirm.uploading') : t('scan.confirm.analyze', { count: photoCount })
        }
        disabled={isOffline}
        isBusy={isLocked}
        onPress={onAnalyze}
      />
    </View>
  );
}

function CropInstruction({ photoCount }) {
  return (
    <View style={styles.instruction}>
      <AppText variant="bodyStrong" align="center">
        {t('scan.confirm.instruction')}
      </AppText>
      <AppText variant="caption" align="center">
        {t('scan.confirm.privacy', { count: photoCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  instruction: { marginBottom: spacing.xs },
  editButton: { flexGrow: 1, minWidth: '45%' },
});
