import type { Job } from '../api/models';
import { getToday, type CalendarDate } from './calendarDate';
import { matchesFilters, type JobFilters } from './jobFilters';

export type JobListRow =
  | { kind: 'header'; key: string; date: CalendarDate; today: CalendarDate }
  | { kind: 'job'; key: string; job: Job };

/**
 * Inserts a header before each date of the sorted `jobs`. A saved list may be days old or come from
 * a wider search, so jobs that are past-dated or outside `filters` are omitted.
 */
export function buildJobListRows(jobs: Job[], filters: JobFilters): JobListRow[] {
  // The keys also drop a job that an edit moved to the next page between two requests.
  const rowsByKey = new Map<string, JobListRow>();
  const todayByTimeZone: Record<string, CalendarDate> = {};
  for (const job of jobs) {
    // getToday calls Intl, which is slow on Hermes.
    const today = (todayByTimeZone[job.timeZone] ??= getToday(job.timeZone));
    if (job.date < today || !matchesFilters(job, filters, today) || rowsByKey.has(job.id)) continue;

    rowsByKey.set(job.date, { kind: 'header', key: job.date, date: job.date, today });
    rowsByKey.set(job.id, { kind: 'job', key: job.id, job });
  }
  return [...rowsByKey.values()];
}
