import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '../AppRoot';
import { getDevApiBaseUrl } from './apiBaseUrl';
import { browserServices } from './browser/browserServices';
import { sandboxServices } from './sandbox/sandboxServices';
import { deviceServices } from '../services/device/deviceServices';

const services = {
  ...deviceServices,
  ...sandboxServices,
  ...(Platform.OS === 'web' && browserServices),
  apiBaseUrl: getDevApiBaseUrl(),
};

registerRootComponent(() => <AppRoot services={services} />);
