import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '../contexts/SessionContext';
import { getStartRoute } from '../utils/navigation';

/** Returns a function that closes the screen. One that a link opened leads to the start route. */
export function useNavigateBack() {
  const navigation = useNavigation();
  const startRoute = getStartRoute(useSession());
  return useCallback(() => {
    // The second press of a double tap would otherwise close the previous screen too.
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace(startRoute);
    }
  }, [navigation, startRoute]);
}
