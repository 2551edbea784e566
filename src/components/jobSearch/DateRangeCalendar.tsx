import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig, type CalendarProps } from 'react-native-calendars';

import { createCalendarTheme } from '../../constants/libraryThemes';
import { MAX_DAYS_AHEAD } from '../../constants/limits';
import type { Theme } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLanguage } from '../../lib/hooks/useLanguage';
import type { Language } from '../../lib/i18n';
import {
  addCalendarDays,
  formatCalendarDate,
  type CalendarDate,
} from '../../lib/utils/calendarDate';
import { selectRangeDate, type DateRange } from '../../lib/utils/jobFilters';
import { Icon } from '../ui/Icon';

interface DateRangeCalendarProps {
  range: DateRange | null;
  today: CalendarDate;
  onChange: (range: DateRange) => void;
}

// The start of both a year and a week, from which the month and day names are generated.
const JANUARY_SUNDAY = '2023-01-01';

/** react-native-calendars has no locale prop: it reads the global LocaleConfig while rendering. */
function setCalendarLanguage(language: Language, todayLabel: string): void {
  const monthNames = Array.from({ length: 12 }, (_, index) =>
    formatCalendarDate(addCalendarDays(JANUARY_SUNDAY, index * 31), 'month', language),
  );
  const dayNames = Array.from({ length: 7 }, (_, index) =>
    formatCalendarDate(addCalendarDays(JANUARY_SUNDAY, index), 'weekday', language),
  );
  const locale = {
    monthNames,
    monthNamesShort: monthNames,
    dayNames,
    dayNamesShort: dayNames.map((name) => name.charAt(0).toUpperCase()),
    today: todayLabel,
  };
  Object.assign(LocaleConfig, { locales: { [language]: locale }, defaultLocale: language });
}

function buildMarkedDates(
  { dateFrom, dateTo }: DateRange,
  { colors }: Theme,
  accessibilityLabel: string,
): CalendarProps['markedDates'] {
  const markedDates: CalendarProps['markedDates'] = {};
  for (let date = dateFrom; date <= dateTo; date = addCalendarDays(date, 1)) {
    markedDates[date] = {
      selected: true,
      accessibilityLabel,
      startingDay: date === dateFrom,
      endingDay: date === dateTo,
      color: colors.primary,
      textColor: colors.onPrimary,
    };
  }
  return markedDates;
}

function renderArrow(direction: 'left' | 'right'): ReactElement {
  return <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="primary" />;
}

export function DateRangeCalendar({
  range,
  today,
  onChange,
}: DateRangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  setCalendarLanguage(useLanguage().language, t('format.today'));

  return (
    <Calendar
      // The library builds its styles once per mount.
      key={String(theme.isDark)}
      theme={createCalendarTheme(theme)}
      current={range?.dateFrom ?? today}
      minDate={today}
      maxDate={addCalendarDays(today, MAX_DAYS_AHEAD)}
      markingType="period"
      markedDates={
        range ? buildMarkedDates(range, theme, t('jobs.filters.selectedDay')) : undefined
      }
      hideExtraDays
      style={styles.calendar}
      disableAllTouchEventsForDisabledDays
      renderArrow={renderArrow}
      onDayPress={({ dateString }) => onChange(selectRangeDate(range, dateString))}
    />
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay in place from month to month.
  calendar: { minHeight: 368 },
});
