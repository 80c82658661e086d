import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

export const camera = {
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  openPermissionSettings: () => Linking.openSettings(),
};
