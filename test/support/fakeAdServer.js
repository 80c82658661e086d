import { AD_ORIGIN, AD_SETTINGS, buildInlineVast } from './vastDocuments';
import { createVastRewardedAds } from '../../services/ads/vastRewardedAds';

/** Returns the real adapter, connected to a server that replies with `documentsByPath`. */
export function createFakeAdServer(
  documentsByPath = { '/tag': buildInlineVast() },
  settings = AD_SETTINGS,
) {
  const requestedPaths = [];
  const sendRequest = jest.fn(async (url) => {
    const path = url.replace(AD_ORIGIN, '');
    requestedPaths.push(path);
    return new Response(documentsByPath[path] ?? null);
  });
  return { rewardedAds: createVastRewardedAds(settings, sendRequest), requestedPaths, sendRequest };
}
