import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { appleSignIn } from './appleSignIn';
import { camera } from './camera';
import { subscribeToConnectivity } from './connectivity';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { getAdSettings } from '../../config/ads';
import { storeBillingModule } from '../../modules/store-billing';
import { createVastRewardedAds } from '../ads/vastRewardedAds';
import { DEVICE_STORE } from '../billing/deviceStore';
import { createStoreBilling } from '../billing/storeBilling';

const sendRequest = (request, options) => fetch(request, options);

/** Everything that the app needs from the phone. Screens reach it through `useServices`. */
export const deviceServices = {
  sendRequest,
  subscribeToConnectivity,
  secureStorage,
  cacheStorage: AsyncStorage,
  createUuid: randomUUID,
  readClipboardText: getStringAsync,
  openUrl: (url) => Linking.openURL(url),
  camera,
  photos,
  appleSignIn,
  billing: createStoreBilling(DEVICE_STORE, storeBillingModule),
  rewardedAds: createVastRewardedAds(getAdSettings(), sendRequest),
};
