import { focusManager } from '@tanstack/react-query';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState, useSyncExternalStore } from 'react';

export const STALL_TIMEOUT_MS = 15_000;
const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** Plays `mediaUrl` once, while the app is in the foreground and `isPaused` is false. */
export function useAdPlayback({ mediaUrl, isPaused, onProgress, onEnd }) {
  const player = useVideoPlayer(mediaUrl, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const [{ currentTime, duration }, setPosition] = useState({ currentTime: 0, duration: 0 });
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldPlay = isAppActive && !isPaused;

  // Android also reports the end of a source that has no content.
  useEventListener(player, 'playToEnd', () =>
    onEnd(currentTime > 0 ? 'completed' : 'playbackFailed'),
  );
  useEventListener(player, 'timeUpdate', (event) => {
    if (player.duration > 0) {
      setPosition({ currentTime: event.currentTime, duration: player.duration });
      onProgress(event.currentTime / player.duration);
    }
  });

  useEffect(() => {
    if (shouldPlay) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, shouldPlay]);

  useEffect(() => {
    if (status === 'error') {
      onEnd('playbackFailed');
    }
  }, [status, onEnd]);

  // Each change of `currentTime` restarts the timeout.
  useEffect(() => {
    if (!shouldPlay) {
      return undefined;
    }
    const timeoutId = setTimeout(() => onEnd('mediaTimeout'), STALL_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldPlay, currentTime, onEnd]);

  return {
    player,
    isBuffering: status !== 'readyToPlay',
    // The system pauses the player for a call, or when headphones are disconnected.
    isInterrupted: shouldPlay && !isPlaying && status === 'readyToPlay',
    playedFraction: duration > 0 ? currentTime / duration : 0,
    remainingSeconds: Math.ceil(duration - currentTime),
    isMuted,
    toggleMuted: () => setMuted(player, !isMuted),
  };
}

function setMuted(player, isMuted) {
  player.muted = isMuted;
}
