import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ConfirmPanel } from '../../components/confirm/ConfirmPanel';
import { PhotoCropper } from '../../components/confirm/PhotoCropper';
import { SideSelector } from '../../components/confirm/SideSelector';
import { IconButton } from '../../components/IconButton';
import { NavigationBar } from '../../components/NavigationBar';
import { DiscardGuard } from '../../components/scan/DiscardGuard';
import { LightStatusBar } from '../../components/scan/LightStatusBar';
import { Screen } from '../../components/Screen';
import { useScanState, useScanStore } from '../../contexts/ScanContext';
import { useSubmitAnalysis } from '../../hooks/submissions';
import { useAddPhoto } from '../../hooks/useAddPhoto';
import { useBottomInset } from '../../hooks/useBottomInset';
import { t } from '../../i18n';
import { FULL_CROP, isFullCrop } from '../../utils/cropGeometry';
import { rotatePhoto } from '../../utils/photoEdits';
import { colors, sizes, spacing } from '../../utils/theme';

export default function ConfirmPhotoScreen() {
  const { photos, selectedIndex } = useScanState();
  const { editSelectedPhoto, clearPhotos } = useScanStore();
  const { addFromAlbum, pendingSource } = useAddPhoto();
  const submission = useSubmitAnalysis();
  const paddingBottom = useBottomInset();
  const photo = photos[selectedIndex];
  const isLocked = submission.isBusy || pendingSource !== null;

  useEffect(() => clearPhotos, [clearPhotos]);

  function requestPhoto(mode) {
    if (photo.source === 'album') {
      addFromAlbum({ isReplacement: mode === 'replace' });
    } else {
      router.navigate({ pathname: '/scan/camera', params: { mode } });
    }
  }

  if (!photo) {
    return <Redirect href="/" />;
  }
  return (
    <Screen style={styles.screen}>
      <LightStatusBar />
      <NavigationBar
        title={t('scan.confirm.title')}
        actions={
          !isFullCrop(photo.crop) && (
            <IconButton
              icon="expand-outline"
              label={t('scan.confirm.resetCrop')}
              disabled={isLocked}
              onPress={() => editSelectedPhoto({ crop: FULL_CROP })}
            />
          )
        }
      />
      <PhotoCropper
        photo={photo}
        disabled={isLocked}
        onCropChange={(crop) => editSelectedPhoto({ crop })}
      />
      <ScrollView
        bounces={false}
        style={styles.controls}
        contentContainerStyle={[styles.controlsContent, { paddingBottom }]}
      >
        <SideSelector disabled={isLocked} onAddSide={() => requestPhoto('add')} />
        <ConfirmPanel
          photoCount={photos.length}
          source={photo.source}
          submission={submission}
          isLocked={isLocked}
          onRotate={() => editSelectedPhoto(rotatePhoto(photo))}
          onReplace={() => requestPhoto('replace')}
          onAnalyze={() => submission.submitAnalysis({ photos })}
        />
      </ScrollView>
      <DiscardGuard inputKind="photo" isEnabled={photos.length > 1 && !submission.isAccepted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.cameraBackground },
  controls: { flexGrow: 0, maxHeight: '62%' },
  controlsContent: { gap: spacing.md, paddingHorizontal: sizes.floatingInset },
});
