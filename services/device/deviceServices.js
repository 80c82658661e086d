import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { appleSignIn } from './appleSignIn';
import { camera } from './camera';
import { subscribeToConnectivity } from './connectivity';
import { photos } from './photos';
import { secureStorage } from './secureStorage';

/** Everything that the app needs from the phone. Screens reach it through `useServices`. */
export const deviceServices = {
  sendRequest: (request, options) => fetch(request, options),
  subscribeToConnectivity,
  secureStorage,
  cacheStorage: AsyncStorage,
  createUuid: randomUUID,
  readClipboardText: getStringAsync,
  openUrl: (url) => Linking.openURL(url),
  camera,
  photos,
  appleSignIn,
};
