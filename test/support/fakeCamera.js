import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Assign `permissionStatus` to change the permission, as the system settings would. */
export function createFakeCamera(permissionStatus = 'granted') {
  let photoCount = 0;
  const takePictureAsync = jest.fn(async () => {
    photoCount += 1;
    return { uri: `file:///cache/Camera/${photoCount}.jpg` };
  });

  function FakePreview({ ref, onCameraReady, ...previewProps }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => {
      onCameraReady();
    }, [onCameraReady]);
    return <View testID="camera-preview" {...previewProps} />;
  }

  async function getPermission() {
    return { status: camera.permissionStatus, granted: camera.permissionStatus === 'granted' };
  }

  const camera = {
    permissionStatus,
    takePictureAsync,
    Preview: FakePreview,
    getPermission,
    requestPermission: jest.fn(getPermission),
    openPermissionSettings: jest.fn(),
  };
  return camera;
}
