import { getToday, toCalendarDate, type CalendarDate } from '../utils/calendarDate';
import { useClockValue } from './useClockValue';

/**
 * Returns the current date in `timeZone`, which defaults to the device's, and renders again when it
 * changes. A memoized row that read the clock itself would still say "Tomorrow" the next morning.
 */
export function useToday(timeZone?: string): CalendarDate {
  return useClockValue((now) =>
    timeZone === undefined ? toCalendarDate(now) : getToday(timeZone, now),
  );
}
