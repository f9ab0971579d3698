import { useSyncExternalStore } from 'react';

import { useServices } from '../../../services/ServicesContext';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/**
 * Returns the whole seconds since `timestamp`, negative before it and at most `maxSec`. The value
 * is derived from the clock, so it is correct after the app was suspended. The caller re-renders
 * only when the value changes.
 */
export function useElapsedSeconds(timestamp: string, maxSec: number = Infinity): number {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    Math.min(maxSec, Math.floor((getCurrentTime().getTime() - Date.parse(timestamp)) / 1000)),
  );
}
