import { createFakeBilling } from './fakeBilling';
import { fakeRewardedAds } from './fakeRewardedAds';
import { deviceServices } from '../../services/device/deviceServices';

// A global, so that the debugger's console and the screenshot scripts can set its fields.
globalThis.sandboxScenario ??= {};

export const sandboxServices = {
  billing: createFakeBilling({
    storage: deviceServices.cacheStorage,
    createUuid: deviceServices.createUuid,
    scenario: globalThis.sandboxScenario,
  }),
  rewardedAds: fakeRewardedAds,
};
