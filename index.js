import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from './AppRoot';
import { getApiBaseUrl } from './config/api';
import { deviceServices } from './services/device/deviceServices';

const services = { ...deviceServices, apiBaseUrl: getApiBaseUrl() };

registerRootComponent(() => <AppRoot services={services} />);
