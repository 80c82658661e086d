import { router } from 'expo-router';

/** Returns to the previous screen, or to Home if a link opened this one directly. */
export function navigateBack() {
  navigateBackOrTo('/');
}

export function navigateBackOrTo(fallbackRoute) {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackRoute);
  }
}

/** Returns Home, or the onboarding screen that `session` must pass before Home can open. */
export function getStartRoute(session) {
  if (!session) {
    return '/onboarding';
  }
  return session.isProfileConfirmed ? '/' : '/onboarding/profile';
}
