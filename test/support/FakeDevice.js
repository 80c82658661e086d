import { randomUUID } from 'node:crypto';

import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeCamera } from './fakeCamera';
import { createFakePhotos } from './fakePhotos';
import { createFakeBilling } from '../../dev/sandbox/fakeBilling';
import { fakeRewardedAds } from '../../dev/sandbox/fakeRewardedAds';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createTestBilling(scenario = {}) {
  return createFakeBilling({ storage: createMemoryStorage(), createUuid: randomUUID, scenario });
}

/** A phone's storage and network, which outlast a relaunch of the app. */
export class FakeDevice {
  #isOnline = true;
  #onConnectivityChange = () => {};

  constructor(server, serviceOverrides) {
    this.services = {
      apiBaseUrl: 'http://localhost',
      sendRequest: (request, options) =>
        this.#isOnline
          ? server.sendRequest(request, options)
          : Promise.reject(new TypeError('Network request failed')),
      subscribeToConnectivity: (onChange) => {
        this.#onConnectivityChange = onChange;
        onChange(this.#isOnline);
        return () => {};
      },
      secureStorage: createMemoryStorage(),
      cacheStorage: createMemoryStorage(),
      createUuid: randomUUID,
      readClipboardText: async () => '',
      camera: createFakeCamera(),
      photos: createFakePhotos(),
      appleSignIn: createFakeAppleSignIn(),
      openUrl: jest.fn(async () => {}),
      billing: createTestBilling(),
      rewardedAds: fakeRewardedAds,
      ...serviceOverrides,
    };
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    this.#onConnectivityChange(isOnline);
  }
}
