import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrameGuide } from './FrameGuide';
import { ShutterButton } from './ShutterButton';
import { useServices } from '../../contexts/ServicesContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useNavigateBack } from '../../hooks/useNavigateBack';
import { t } from '../../i18n';
import { playSelectionHaptic } from '../../utils/haptics';
import { colors, sizes, spacing } from '../../utils/theme';
import { DarkIconButton } from '../scan/DarkIconButton';
import { LightStatusBar } from '../scan/LightStatusBar';

/** `onCapture` receives a function that takes the photo and resolves to its URI. */
export function Viewfinder({ hintName, isCapturing, onCapture, onImport, onMountError }) {
  const navigateBack = useNavigateBack();
  const { Preview } = useServices().camera;
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  // A continuous light shows its glare before the photo is taken, which a flash would not.
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomInset() + spacing.lg;

  async function capturePhoto() {
    playSelectionHaptic();
    return (await previewRef.current.takePictureAsync()).uri;
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {isFocused && (
        <Preview
          ref={previewRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.controls, { paddingTop }]}>
        <DarkIconButton icon="close" label={t('common.close')} onPress={navigateBack} />
        <DarkIconButton
          role="switch"
          aria-checked={isTorchOn}
          isActive={isTorchOn}
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label={t('scan.camera.flash')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <FrameGuide hint={t(`scan.camera.hints.${isCapturing ? 'capturing' : hintName}`)} />
      <View style={[styles.controls, styles.bottomControls, { paddingBottom }]}>
        <DarkIconButton
          icon="images-outline"
          label={t('scan.importFromAlbum')}
          disabled={isCapturing}
          onPress={onImport}
        />
        <ShutterButton
          disabled={!isReady}
          isBusy={isCapturing}
          onPress={() => onCapture(capturePhoto)}
        />
        <View style={styles.spacer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.pageMargin,
    backgroundColor: colors.cameraScrim,
  },
  bottomControls: { paddingHorizontal: sizes.touchTarget },
  spacer: { width: sizes.touchTarget },
});
