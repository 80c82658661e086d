import { resolveAd } from './adResolution';
import { createAdServerClient } from './adServerClient';

/**
 * @typedef {object} AdPlayback The props of an `AdPlayer`.
 * @property {{ mediaUrl: string, reference: string, reportAddress: string }} ad
 * @property {(playedFraction: number) => void} onProgress
 * @property {(outcome: 'completed' | 'closed' | 'mediaTimeout' | 'playbackFailed') => void} onEnd
 */

/**
 * The caller of `show` renders the player, because iOS presents a modal only from the top screen.
 *
 * @typedef {object} RewardedAds
 * @property {() => Promise<boolean>} load Resolves to whether an ad is ready to be shown once.
 * @property {(presentPlayer: (playback: AdPlayback) => void) =>
 *   Promise<{ rewarded: boolean, hasFailed?: boolean }>} show
 */

const EVENT_START_FRACTIONS = {
  impression: 0,
  creativeView: 0,
  start: 0,
  firstQuartile: 0.25,
  midpoint: 0.5,
  thirdQuartile: 0.75,
};

/**
 * @param {ReturnType<typeof import('../../config/ads').getAdSettings>} settings
 * @returns {RewardedAds}
 */
export function createVastRewardedAds(settings, sendRequest) {
  const client = createAdServerClient(sendRequest);
  let loadedAd = null;

  return {
    async load() {
      loadedAd = settings && (await resolveAd(client, settings.tagUrl));
      return loadedAd !== null;
    },

    async show(presentPlayer) {
      if (!loadedAd) {
        return { rewarded: false, hasFailed: true };
      }
      const { mediaUrl, reference } = loadedAd;
      const tracker = createPlaybackTracker(client, loadedAd);
      loadedAd = null;
      const outcome = await new Promise((resolve) => {
        const ad = { mediaUrl, reference, reportAddress: settings.reportAddress };
        presentPlayer({ ad, onProgress: tracker.trackProgress, onEnd: resolve });
      });
      tracker.trackOutcome(outcome);
      const rewarded = outcome === 'completed';
      return { rewarded, hasFailed: !rewarded && outcome !== 'closed' };
    },
  };
}

function createPlaybackTracker(client, { trackers, errorUrls }) {
  const trackedEvents = new Set();

  function trackEventOnce(eventName) {
    if (!trackedEvents.has(eventName)) {
      trackedEvents.add(eventName);
      client.notifyTrackers(
        trackers.filter(({ event }) => event === eventName).map(({ url }) => url),
      );
    }
  }

  function trackProgress(playedFraction) {
    Object.keys(EVENT_START_FRACTIONS)
      .filter((eventName) => playedFraction > EVENT_START_FRACTIONS[eventName])
      .forEach(trackEventOnce);
  }

  function trackOutcome(outcome) {
    if (outcome === 'completed') {
      trackProgress(1);
      trackEventOnce('complete');
    } else if (outcome === 'closed') {
      trackEventOnce('closeLinear');
    } else {
      client.reportError(errorUrls, outcome);
    }
  }

  return { trackProgress, trackOutcome };
}
