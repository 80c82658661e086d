import { createFakeBilling } from './fakeBilling';
import { fakeRewardedAds } from './fakeRewardedAds';
import { getAdSettings } from '../../config/ads';
import { createVastRewardedAds } from '../../services/ads/vastRewardedAds';
import { deviceServices } from '../../services/device/deviceServices';

// A global, so that the debugger's console and the screenshot scripts can set its fields.
globalThis.sandboxScenario ??= {};

const scenario = globalThis.sandboxScenario;
const adSettings = scenario.adSettings ?? getAdSettings();
const { cacheStorage: storage, createUuid, sendRequest } = deviceServices;

export const sandboxServices = {
  billing: createFakeBilling({ storage, createUuid, scenario }),
  rewardedAds: adSettings ? createVastRewardedAds(adSettings, sendRequest) : fakeRewardedAds,
};
