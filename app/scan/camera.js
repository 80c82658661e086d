import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraFallback } from '../../components/camera/CameraFallback';
import { Viewfinder } from '../../components/camera/Viewfinder';
import { useServices } from '../../contexts/ServicesContext';
import { useAddPhoto } from '../../hooks/useAddPhoto';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { colors } from '../../utils/theme';

/** Confirm Photo opens this screen with `mode` "add" or "replace". */
export default function CameraScreen() {
  const { mode } = useLocalSearchParams();
  const { openPermissionSettings } = useServices().camera;
  const { status, requestPermission } = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);
  const { addFromAlbum, addFromCamera, pendingSource } = useAddPhoto(() =>
    router.dismissTo('/scan/confirm'),
  );
  const isReplacement = mode === 'replace';
  const importPhoto = () => addFromAlbum({ isReplacement });

  if (status === null) {
    return <View style={styles.loadingScreen} />;
  }
  if (status !== 'granted') {
    return (
      <CameraFallback
        reason={status}
        onResolve={status === 'denied' ? openPermissionSettings : requestPermission}
        onImport={importPhoto}
      />
    );
  }
  if (hasMountError) {
    return (
      <CameraFallback
        reason="unavailable"
        onResolve={() => setHasMountError(false)}
        onImport={importPhoto}
      />
    );
  }
  return (
    <Viewfinder
      hintName={mode === 'add' ? 'nextSide' : 'wholeList'}
      isCapturing={pendingSource === 'camera'}
      onCapture={(capturePhoto) => addFromCamera({ capturePhoto, isReplacement })}
      onImport={importPhoto}
      onMountError={() => setHasMountError(true)}
    />
  );
}

const styles = StyleSheet.create({
  loadingScreen: { flex: 1, backgroundColor: colors.cameraBackground },
});
