import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `onChange(isOnline)` now and on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(onChange) {
  // NetInfo's reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
  // iOS sends no event for a change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
