import { router } from 'expo-router';

/** Returns to the previous screen, or to Home if a link opened this one directly. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
