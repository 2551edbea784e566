import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers do not run in the background.
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Returns a text that is derived from the current time, and renders again when it changes. */
export function useClockValue(getValue: (now: Date) => string): string {
  return useSyncExternalStore(subscribeToClock, () => getValue(new Date()));
}
