import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../i18n';
import { memoizeFunction } from './memoize';

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** A time of day without a time zone, as `HH:mm`. String order is chronological order. */
export type ClockTime = string;

// date-fns patterns give the same text on every device; Intl output varies with the OS version.
// U+00A0 is a no-break space, which keeps a day with its month and a time with its period.
const DATE_PATTERNS = {
  weekday: { en: 'EEE', es: 'EEE' },
  month: { en: 'MMMM', es: 'MMMM' },
  monthDay: { en: 'MMM\u00a0d', es: 'd\u00a0MMM' },
  weekdayMonthDay: { en: 'EEE, MMM\u00a0d', es: 'EEE d\u00a0MMM' },
  monthDayYear: { en: 'MMM\u00a0d, yyyy', es: 'd\u00a0MMM yyyy' },
  shortMonthYear: { en: 'MMM yyyy', es: 'MMM yyyy' },
  longMonthYear: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
} satisfies Record<string, Record<Language, string>>;
const TIME_PATTERNS: Record<Language, string> = { en: 'h:mm\u00a0a', es: 'h:mm\u00a0aaaa' };
const LOCALES = { en: enUS, es };

export type DateStyle = keyof typeof DATE_PATTERNS;

// No time zone changed its offset on this date, so every clock time exists exactly once.
const REFERENCE_DATE = '2001-01-10';

/** Returns noon of `date` in the device's time zone, which no offset change moves to another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Returns the day on which `instant` falls in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns a `Date` that reads `time` in the device's time zone. Its day has no meaning. */
function parseClockTime(time: ClockTime): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

/** Returns the time of day of `instant` in the device's time zone. */
export function toClockTime(instant: Date): ClockTime {
  return format(instant, 'HH:mm');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Wraps past midnight: 22:00 plus 4 hours is 02:00. */
export function addClockHours(time: ClockTime, hourCount: number): ClockTime {
  return toClockTime(addMinutes(parseClockTime(time), hourCount * 60));
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists call getToday for every row.
const getZonedFormatter = memoizeFunction(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      // Hermes on Android counts 1 to 24 for h23 too, so h24 makes every engine agree.
      hourCycle: 'h24',
    }),
);

function getZonedParts(timeZone: string, instant: Date): Record<string, string> {
  const parts = getZonedFormatter(timeZone).formatToParts(instant);
  return Object.fromEntries(parts.map((part) => [part.type, part.value]));
}

export function getToday(timeZone: string, now: Date = new Date()): CalendarDate {
  const { year, month, day } = getZonedParts(timeZone, now);
  return [year, month, day].join('-');
}

export function getCurrentTime(timeZone: string, now: Date = new Date()): ClockTime {
  const { hour, minute } = getZonedParts(timeZone, now);
  return [hour === '24' ? '00' : hour, minute].join(':');
}

export function getRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
): 'yesterday' | 'today' | 'tomorrow' | null {
  if (date === today) return 'today';
  if (date === addCalendarDays(today, 1)) return 'tomorrow';
  if (date === addCalendarDays(today, -1)) return 'yesterday';
  return null;
}

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  const pattern = DATE_PATTERNS[style][language];
  return format(parseCalendarDate(date), pattern, { locale: LOCALES[language] });
}

const has24HourClock = memoizeFunction((locale: string) =>
  new Date('2001-01-01T13:00:00Z').toLocaleTimeString(locale, { timeZone: 'UTC' }).includes('13'),
);

/** `locale` selects the 12-hour or the 24-hour clock. */
export function formatClockTime(time: ClockTime, language: Language, locale: string): string {
  if (has24HourClock(locale)) return time;
  return format(parseClockTime(time), TIME_PATTERNS[language], { locale: LOCALES[language] });
}
