import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';

/** Requests the permission on mount. `status` is granted, denied, undetermined, or null at first. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [status, setStatus] = useState(null);

  const requestPermission = useCallback(async () => {
    setStatus((await camera.requestPermission()).status);
  }, [camera]);

  useEffect(() => {
    async function requestMissingPermission() {
      const permission = await camera.getPermission();
      setStatus(permission.status);
      if (!permission.granted) {
        await requestPermission();
      }
    }
    requestMissingPermission();
  }, [camera, requestPermission]);

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active') {
        setStatus((await camera.getPermission()).status);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return { status, requestPermission };
}
