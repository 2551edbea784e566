import {
  addCalendarDays,
  toCalendarDate,
  toClockTime,
  type CalendarDate,
} from '../utils/calendarDate';
import { useFormat } from './useFormat';

/** Returns a function that shortens a past timestamp: "9:38 AM", "Yesterday", "Sat" or "Jan 4". */
export function useFormatTimestamp(): (timestamp: string) => string {
  const { formatDate, formatTime, formatRelativeDay } = useFormat();

  return (timestamp) => {
    const instant = new Date(timestamp);
    const date = toCalendarDate(instant);
    const today = toCalendarDate(new Date());
    if (date >= today) return formatTime(toClockTime(instant));

    const isThisWeek = date > addCalendarDays(today, -7);
    return formatRelativeDay(date, today) ?? formatDate(date, isThisWeek ? 'weekday' : 'monthDay');
  };
}

/** Returns a function that names a day for a heading: "Today", "Yesterday" or "Mon, Jan 4". */
export function useFormatDayHeading(): (date: CalendarDate) => string {
  const { formatDate, formatRelativeDay } = useFormat();

  return (date) =>
    formatRelativeDay(date, toCalendarDate(new Date())) ?? formatDate(date, 'weekdayMonthDay');
}
