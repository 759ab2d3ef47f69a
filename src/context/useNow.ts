import { useSyncExternalStore } from 'react';
import type { Timestamp } from '../rules/records';
import { subscribeToForeground } from './foreground';
import { useServices } from './WorkspaceContext';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

function truncateToMinute(timestamp: Timestamp): Timestamp {
  return `${timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length)}:00.000Z`;
}

/** Returns the current time truncated to the minute, and re-renders when it changes. */
export function useNow(): Timestamp {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => truncateToMinute(clock.getNow()));
}
