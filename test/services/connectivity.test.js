import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToConnectivity } from '../../services/device/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('refreshes the network state when the app returns to the foreground', () => {
  subscribeToConnectivity(jest.fn());
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  notifyAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
