import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { addCalendarDays, toCalendarDate, toClockTime } from '../utils/calendarDate';
import { useClockValue } from './useClockValue';
import { useFormat } from './useFormat';
import { useToday } from './useToday';

const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** Formats a past `timestamp` as "9:38 AM", "Yesterday", "Sat" or "Jan 4". */
export function useTimestampText(timestamp: string): string {
  const { formatDate, formatTime, formatRelativeDay } = useFormat();
  const today = useToday();
  const instant = new Date(timestamp);
  const date = toCalendarDate(instant);
  if (date >= today) return formatTime(toClockTime(instant));

  const isThisWeek = date > addCalendarDays(today, -DAYS_PER_WEEK);
  return formatRelativeDay(date, today) ?? formatDate(date, isThisWeek ? 'weekday' : 'monthDay');
}

/** Formats the time since `timestamp` as "Now", "5m", "2h" or "3d", and after a week as "Jan 4". */
export function useAgeText(timestamp: string): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return useClockValue((now) => {
    const minuteCount = differenceInMinutes(now, timestamp);
    const hourCount = differenceInHours(now, timestamp);
    const dayCount = Math.floor(hourCount / HOURS_PER_DAY);

    if (minuteCount < 1) return t('notifications.age.now');
    if (hourCount < 1) return t('notifications.age.minutes', { minuteCount });
    if (dayCount < 1) return t('notifications.age.hours', { hourCount });
    if (dayCount < DAYS_PER_WEEK) return t('notifications.age.days', { dayCount });
    return formatDate(toCalendarDate(new Date(timestamp)), 'monthDay');
  });
}
