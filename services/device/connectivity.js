import NetInfo from '@react-native-community/netinfo';

/** Calls `onChange(isOnline)` now and on each change. Returns the unsubscribe function. */
export function subscribeToConnectivity(onChange) {
  // NetInfo's reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
