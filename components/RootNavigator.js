import { Stack } from 'expo-router';

import { FullScreenMessage } from './FullScreenMessage';
import { useSession } from '../contexts/SessionContext';
import { useAppStartup } from '../hooks/useAppStartup';
import { t } from '../i18n';
import { colors } from '../utils/theme';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };
// A native modal would cover the toast, so these are pushed screens that slide up.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator() {
  const startup = useAppStartup();
  const session = useSession();

  if (!startup.isFinished) {
    return null;
  }
  if (startup.isError) {
    return (
      <FullScreenMessage
        icon="lock-closed-outline"
        title={t('common.startupError.title')}
        message={t('common.startupError.message')}
        actionLabel={t('common.tryAgain')}
        onAction={startup.retryStartup}
      />
    );
  }

  const isSignedIn = session !== null;
  const isOnboarded = isSignedIn && session.isProfileConfirmed;
  // A route whose guard fails redirects to the first one below whose guard holds.
  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="scan/camera" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="scan/confirm" options={{ gestureEnabled: false }} />
        <Stack.Screen name="scan/text" />
        <Stack.Screen name="analysis/[id]/index" />
        <Stack.Screen name="analysis/[id]/progress" />
        <Stack.Screen name="ingredient/[id]" />
        <Stack.Screen name="compare" />
        <Stack.Screen name="paywall" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="quota" options={SHEET_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded && !session?.lostAccount}>
        <Stack.Screen name="onboarding/index" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isOnboarded}>
        <Stack.Screen name="onboarding/profile" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="link-account" />
      </Stack.Protected>
    </Stack>
  );
}
