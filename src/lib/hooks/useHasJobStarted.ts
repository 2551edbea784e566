import type { Job } from '../api/models';
import { getCurrentTime, getToday } from '../utils/calendarDate';
import { useClockValue } from './useClockValue';

/** Returns whether the start time has been reached in the job's time zone, or false without `job`. */
export function useHasJobStarted(job: Job | undefined): boolean {
  const phase = useClockValue((now) => {
    if (!job) return 'unknown';
    const localNow = `${getToday(job.timeZone, now)} ${getCurrentTime(job.timeZone, now)}`;
    return localNow >= `${job.date} ${job.startTime}` ? 'started' : 'upcoming';
  });
  return phase === 'started';
}
