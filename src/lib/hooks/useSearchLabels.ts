import { useTranslation } from 'react-i18next';

import { useSearchCentre } from '../../context/JobSearchContext';
import type { Job } from '../api/models';
import { getDisplayDistanceKm } from '../utils/coordinates';
import type { JobFilters } from '../utils/jobFilters';
import { getApproximatePoint, getPlaceName } from '../utils/jobLocation';
import { useFormat } from './useFormat';

/** Returns "Chicago, IL", "Your location" or "Map area". */
export function useCentreLabel(): string {
  const { t } = useTranslation();
  const { label, source } = useSearchCentre();
  return label ?? t(source === 'device' ? 'jobs.area.device' : 'jobs.area.mapPoint');
}

/** Returns "Tomorrow", "Jan 15" or "Jan 15 – Jan 18". */
export function useDateFilterLabel(dates: JobFilters['dates']): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (typeof dates === 'string') return t(`jobs.filters.${dates}`);

  const firstDay = formatDate(dates.dateFrom, 'monthDay');
  const lastDay = formatDate(dates.dateTo, 'monthDay');
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

/** Returns "Logan Square · 4 km", measured from the search centre to the approximate point. */
export function useLocationLabel(job: Job): string {
  const { t } = useTranslation();
  const distanceKm = getDisplayDistanceKm(useSearchCentre(), getApproximatePoint(job));
  return `${getPlaceName(job)} · ${t('jobs.distance', { distanceKm })}`;
}
