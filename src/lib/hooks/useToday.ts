import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getToday, toCalendarDate, type CalendarDate } from '../utils/calendarDate';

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

/**
 * Returns the current date in `timeZone`, which defaults to the device's, and renders again when it
 * changes. A memoized row that read the clock itself would still say "Tomorrow" the next morning.
 */
export function useToday(timeZone?: string): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () =>
    timeZone === undefined ? toCalendarDate(new Date()) : getToday(timeZone),
  );
}
