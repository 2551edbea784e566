import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { subMinutes } from 'date-fns/subMinutes';
import type { AppContext } from '../../src/context.ts';
import { addCalendarDays, getLocalDate } from '../../src/modules/jobs/rules/schedule.ts';
import type { UserKey } from './sampleUsers.ts';

const TIME_ZONE = 'America/Chicago';

/** The seed calls the real services, so its data obeys every rule and its counters are right. */
export interface SeedContext extends AppContext {
  userIds: Record<UserKey, string>;
}

/** The calendar date `dayOffset` days from today in Chicago. */
export function getSeedDate(context: AppContext, dayOffset: number): string {
  return addCalendarDays(getLocalDate(context.clock.now(), TIME_ZONE), dayOffset);
}

/** A context whose clock is stopped `minuteCount` minutes earlier. */
export function rewindClock(context: SeedContext, minuteCount: number): SeedContext {
  const time = subMinutes(context.clock.now(), minuteCount);
  return { ...context, clock: { now: () => time } };
}

/** A context whose clock is stopped at `hours` in Chicago, `dayOffset` days from today. */
export function setClockToDay(context: SeedContext, dayOffset: number, hours: number): SeedContext {
  const localTime = set(addDays(new TZDate(context.clock.now(), TIME_ZONE), dayOffset), { hours });
  return { ...context, clock: { now: () => new Date(localTime.getTime()) } };
}
