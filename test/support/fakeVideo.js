/** Stands in for expo-video, whose import needs its native module. */
import { useState } from 'react';

export { View as VideoView } from 'react-native';

let latestPlayer;

class FakeVideoPlayer {
  status = 'readyToPlay';
  duration = 20;
  playing = false;
  muted = false;
  #subscriptions = new Set();

  constructor(source) {
    this.source = source;
  }

  play() {
    this.playing = true;
    this.emitEvent('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emitEvent('playingChange', { isPlaying: false });
  }

  addListener(eventName, listener) {
    const subscription = {
      eventName,
      listener,
      remove: () => this.#subscriptions.delete(subscription),
    };
    this.#subscriptions.add(subscription);
    return subscription;
  }

  emitEvent(eventName, payload) {
    [...this.#subscriptions]
      .filter((subscription) => subscription.eventName === eventName)
      .forEach(({ listener }) => listener(payload));
  }
}

function createPlayer(source, configurePlayer) {
  latestPlayer = new FakeVideoPlayer(source);
  configurePlayer(latestPlayer);
  return latestPlayer;
}

export function useVideoPlayer(source, configurePlayer) {
  const [player] = useState(() => createPlayer(source, configurePlayer));
  return player;
}

export function getLatestPlayer() {
  return latestPlayer;
}
