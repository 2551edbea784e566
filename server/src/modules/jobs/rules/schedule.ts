import { tzOffset } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

export const MAX_DAYS_AHEAD = 90;
const RATING_WINDOW_HOURS = 14 * 24;
const REMINDER_TIME = '18:00';

interface LocalStart {
  date: string;
  startTime: string;
  timeZone: string;
}

export interface JobSchedule {
  startsAt: Date;
  expiresAt: Date;
  reminderAt: Date | null;
}

function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** The calendar date of `instant` in `timeZone`, as YYYY-MM-DD. Such dates compare as strings. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getUtcDate(addMinutes(instant, tzOffset(timeZone, instant)));
}

export function addCalendarDays(date: string, dayCount: number): string {
  // A date-only string parses as midnight in UTC, where every day has 24 hours.
  return getUtcDate(addHours(new Date(date), dayCount * 24));
}

/** Every date that an open job can have at `now`. A local date is within a day of UTC's. */
export function listBookableDates(now: Date): string[] {
  const firstDate = addCalendarDays(getUtcDate(now), -1);
  return Array.from({ length: MAX_DAYS_AHEAD + 3 }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}

/** Avoids TZDate, which is an hour off for a time that the server's own time zone skips. */
function getInstant(date: string, time: string, timeZone: string): Date {
  const localTime = new Date(`${date}T${time}Z`);
  const applyOffsetAt = (instant: Date): Date => subMinutes(localTime, tzOffset(timeZone, instant));
  const estimate = applyOffsetAt(applyOffsetAt(localTime));
  // The two differ only for a time that a clock change skips, which resolves to the later one.
  return max([estimate, applyOffsetAt(estimate)]);
}

export function buildJobSchedule(
  { date, startTime, timeZone }: LocalStart,
  now: Date,
): JobSchedule {
  const reminderAt = getInstant(addCalendarDays(date, -1), REMINDER_TIME, timeZone);
  return {
    startsAt: getInstant(date, startTime, timeZone),
    expiresAt: getInstant(addCalendarDays(date, 1), '00:00', timeZone),
    reminderAt: reminderAt > now ? reminderAt : null,
  };
}

export function hasJobStarted(job: { startsAt: Date }, now: Date): boolean {
  return job.startsAt <= now;
}

export function getRatingDeadline(now: Date): Date {
  return addHours(now, RATING_WINDOW_HOURS);
}
