import { StyleSheet, View } from 'react-native';

import { RotatedPhoto } from './RotatedPhoto';
import { useScanState, useScanStore } from '../../contexts/ScanContext';
import { useIsTextLarge } from '../../hooks/windowLayout';
import { t } from '../../i18n';
import { MAX_PHOTO_COUNT } from '../../services/scan/scanStore';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { DarkIconButton } from '../scan/DarkIconButton';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZE = { width: sizes.touchTarget, height: sizes.touchTarget };

/** Invites a second photo of the bottle, then switches between, adds and removes its sides. */
export function SideSelector({ disabled, onAddSide }) {
  const { photos, selectedIndex } = useScanState();
  const { selectPhoto, removeSelectedPhoto } = useScanStore();

  if (photos.length === 1) {
    return <AddSidePrompt disabled={disabled} onPress={onAddSide} />;
  }
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={t('scan.confirm.side', { number: index + 1 })}
          aria-selected={index === selectedIndex}
          disabled={disabled}
          onPress={() => selectPhoto(index)}
          style={[styles.thumbnail, index === selectedIndex ? styles.selected : styles.dimmed]}
        >
          <RotatedPhoto photo={photo} size={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
      {photos.length < MAX_PHOTO_COUNT && (
        <DarkIconButton
          icon="add"
          label={t('scan.confirm.addSide')}
          disabled={disabled}
          onPress={onAddSide}
        />
      )}
      <DarkIconButton
        icon="trash-outline"
        label={t('scan.confirm.removeSide', { number: selectedIndex + 1 })}
        disabled={disabled}
        onPress={removeSelectedPhoto}
        style={styles.removeButton}
      />
    </View>
  );
}

function AddSidePrompt({ disabled, onPress }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={t('scan.confirm.addSide')}
      accessibilityHint={t('scan.confirm.addSideHint')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.prompt, disabled && styles.dimmed]}
    >
      <Icon name="add-circle-outline" size={26} color={colors.textInverse} />
      <View style={styles.promptText}>
        <AppText variant="bodyStrong" color={colors.textInverse}>
          {t('scan.confirm.addSide')}
        </AppText>
        {!isTextLarge && (
          <AppText variant="caption" color={colors.border}>
            {t('scan.confirm.addSideHint')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: {
    borderWidth: 3,
    borderColor: colors.cameraControl,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primaryAccent },
  dimmed: { opacity: 0.55 },
  removeButton: { marginLeft: 'auto' },
  prompt: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.cameraControl,
  },
  promptText: { flexShrink: 1 },
});
