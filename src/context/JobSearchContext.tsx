import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { useMe } from '../lib/hooks/useAccount';
import { useDeviceLocation, type LocationStatus } from '../lib/hooks/useDeviceLocation';
import { useStoredJobSearch } from '../lib/hooks/useStoredJobSearch';
import type { JobFilters } from '../lib/utils/jobFilters';
import {
  DEFAULT_JOB_SEARCH,
  resolveSearchCentre,
  type JobSearch,
  type SearchArea,
  type SearchCentre,
} from '../lib/utils/jobSearch';
import { useRequiredContext } from './useRequiredContext';

interface JobSearchState extends JobSearch {
  /** False while the stored search and the location permission are being read. */
  isReady: boolean;
  centre: SearchCentre;
  locationStatus: LocationStatus;
  setArea: (area: SearchArea) => void;
  updateFilters: (changes: Partial<JobFilters>) => void;
}

const JobSearchContext = createContext<JobSearchState | null>(null);

/** Holds the one search that the Jobs and Map tabs share. */
export function JobSearchProvider({ children }: PropsWithChildren): ReactElement {
  const { id: userId, homeLat, homeLng, homeLabel, homeTimeZone } = useMe();
  const [storedSearch, setSearch] = useStoredJobSearch(userId);
  const { isChecked, status: locationStatus, position } = useDeviceLocation();
  const { area, filters } = storedSearch ?? DEFAULT_JOB_SEARCH;
  const isReady = storedSearch !== null && isChecked;

  const state = useMemo<JobSearchState>(() => {
    const home = { lat: homeLat, lng: homeLng, label: homeLabel, timeZone: homeTimeZone };
    return {
      isReady,
      area,
      filters,
      centre: resolveSearchCentre(area, position, home),
      locationStatus,
      setArea: (nextArea) => setSearch({ area: nextArea, filters }),
      updateFilters: (changes) => setSearch({ area, filters: { ...filters, ...changes } }),
    };
  }, [
    isReady,
    area,
    filters,
    position,
    locationStatus,
    homeLat,
    homeLng,
    homeLabel,
    homeTimeZone,
    setSearch,
  ]);

  return <JobSearchContext value={state}>{children}</JobSearchContext>;
}

export function useJobSearch(): JobSearchState {
  return useRequiredContext(JobSearchContext, 'JobSearchContext');
}

export function useSearchCentre(): SearchCentre {
  return useJobSearch().centre;
}
