import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useSessionManager } from '../contexts/SessionContext';
import { fontAssets } from '../utils/typography';

SplashScreen.preventAutoHideAsync();

/** Loads the fonts, the session and the offline cache behind the splash screen. */
export function useAppStartup() {
  const { restoreSession } = useSessionManager();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { mutate: startRestore, isSuccess, isError } = useMutation({ mutationFn: restoreSession });
  const isFinished = (areFontsLoaded || Boolean(fontError)) && (isSuccess || isError);

  useEffect(() => startRestore(), [startRestore]);

  useEffect(() => {
    if (isFinished) {
      SplashScreen.hide();
    }
  }, [isFinished]);

  return { isFinished, isError, retryStartup: () => startRestore() };
}
