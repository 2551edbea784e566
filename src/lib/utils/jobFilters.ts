import type { Category, Job, RadiusKm } from '../api/models';
import { addCalendarDays, type CalendarDate } from './calendarDate';

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50] as const;
export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 50;
export const DATE_PRESETS = ['anyDay', 'today', 'tomorrow', 'next7Days'] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** Both ends are included. */
export interface DateRange {
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
}

export interface JobFilters {
  radiusKm: RadiusKm;
  /** An empty array matches every category. */
  categories: Category[];
  dates: DatePreset | DateRange;
}

export const DEFAULT_JOB_FILTERS: JobFilters = {
  radiusKm: DEFAULT_RADIUS_KM,
  categories: [],
  dates: 'anyDay',
};

/** Returns null when `dates` sets no limit. */
export function resolveDateRange(
  dates: JobFilters['dates'],
  today: CalendarDate,
): DateRange | null {
  const tomorrow = addCalendarDays(today, 1);
  switch (dates) {
    case 'anyDay':
      return null;
    case 'today':
      return { dateFrom: today, dateTo: today };
    case 'tomorrow':
      return { dateFrom: tomorrow, dateTo: tomorrow };
    case 'next7Days':
      return { dateFrom: today, dateTo: addCalendarDays(today, 6) };
    default:
      return dates;
  }
}

/** A later `date` extends a one-day `range`. Any other `date` starts a new range. */
export function selectRangeDate(range: DateRange | null, date: CalendarDate): DateRange {
  const isExtension = range !== null && range.dateFrom === range.dateTo && date > range.dateFrom;
  return { dateFrom: isExtension ? range.dateFrom : date, dateTo: date };
}

/** Counts the filters that differ from DEFAULT_JOB_FILTERS. */
export function countActiveFilters({ radiusKm, categories, dates }: JobFilters): number {
  return [radiusKm !== DEFAULT_RADIUS_KM, categories.length > 0, dates !== 'anyDay'].filter(Boolean)
    .length;
}

export function hasCategoryOrDateFilter({ categories, dates }: JobFilters): boolean {
  return categories.length > 0 || dates !== 'anyDay';
}

/** Applies the category and date filters on the device, for a saved list that is shown offline. */
export function matchesFilters(
  job: Pick<Job, 'category' | 'date'>,
  { categories, dates }: JobFilters,
  today: CalendarDate,
): boolean {
  const range = resolveDateRange(dates, today);
  const matchesCategory = categories.length === 0 || categories.includes(job.category);
  return matchesCategory && (!range || (job.date >= range.dateFrom && job.date <= range.dateTo));
}
