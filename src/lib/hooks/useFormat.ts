import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate, ClockTime, DateStyle } from '../utils/calendarDate';
import { formatCalendarDate, formatClockTime, getRelativeDay } from '../utils/calendarDate';
import { formatMoney } from '../utils/money';
import { useLanguage } from './useLanguage';

interface Formatters {
  formatDate: (date: CalendarDate, style: DateStyle) => string;
  formatTime: (time: ClockTime) => string;
  /** Returns "Yesterday", "Today" or "Tomorrow", or null for any other day. */
  formatRelativeDay: (date: CalendarDate, today: CalendarDate) => string | null;
  formatMoney: (cents: number, currency: string) => string;
}

/** Returns the date, time and money formatters for the app's current language. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const { language, locale } = useLanguage();

  return useMemo<Formatters>(
    () => ({
      formatDate: (date, style) => formatCalendarDate(date, style, language),
      formatTime: (time) => formatClockTime(time, language, locale),
      formatRelativeDay: (date, today) => {
        const relativeDay = getRelativeDay(date, today);
        return relativeDay && t(`format.${relativeDay}`);
      },
      formatMoney: (cents, currency) => formatMoney(cents, currency, locale),
    }),
    [language, locale, t],
  );
}
