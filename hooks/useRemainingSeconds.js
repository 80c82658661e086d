import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Counts down to `deadline` by the clock, because timers stop while the app is in the background. */
export function useRemainingSeconds(deadline) {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
