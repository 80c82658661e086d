import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FullScreenMessage } from '../components/FullScreenMessage';
import { RootNavigator } from '../components/RootNavigator';
import { ScanProvider } from '../contexts/ScanContext';
import { SessionProvider } from '../contexts/SessionContext';
import { ToastProvider } from '../contexts/ToastContext';
import { t } from '../i18n';

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SessionProvider>
        <ToastProvider>
          <ScanProvider>
            <RootNavigator />
          </ScanProvider>
        </ToastProvider>
      </SessionProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }) {
  // An error during start-up would otherwise stay behind the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <FullScreenMessage
      icon="alert-circle-outline"
      title={t('common.renderError.title')}
      message={t('common.renderError.message')}
      actionLabel={t('common.tryAgain')}
      onAction={retry}
    />
  );
}
