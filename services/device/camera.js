import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

export const camera = {
  Preview: CameraView,
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  openPermissionSettings: () => Linking.openSettings(),
};
