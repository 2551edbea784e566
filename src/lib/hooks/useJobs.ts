import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ApiContext';
import { useJobSearch } from '../../context/JobSearchContext';
import { unwrapData, type ApiClient } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import {
  findLatestList,
  findListedJob,
  jobKeys,
  type JobPages,
  type JobSearchParams,
} from '../api/jobCache';
import type { Job, JobPin, Page } from '../api/models';
import { getToday } from '../utils/calendarDate';
import { resolveDateRange } from '../utils/jobFilters';
import { useIsOffline } from './useIsOffline';

function useJobSearchParams(): JobSearchParams {
  const { centre, filters } = useJobSearch();
  return {
    lat: centre.lat,
    lng: centre.lng,
    radiusKm: filters.radiusKm,
    category: filters.categories,
    ...resolveDateRange(filters.dates, getToday(centre.timeZone)),
  };
}

function fetchJobPage(api: ApiClient, query: JobSearchParams): Promise<Page<Job>> {
  return unwrapData(api.GET('/jobs', { params: { query } }));
}

export function useJobList(): UseInfiniteQueryResult<JobPages> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isReady, area, filters } = useJobSearch();
  const params = useJobSearchParams();
  // A new position starts from the same search's last list, and offline from any last list.
  const fallbackKey = useIsOffline() ? jobKeys.lists : jobKeys.listsOf({ area, filters });
  const lastList = findLatestList(queryClient, fallbackKey);

  return useInfiniteQuery({
    queryKey: jobKeys.list({ area, filters }, params),
    queryFn: ({ pageParam: cursor }) => fetchJobPage(api, { ...params, cursor }),
    ...cursorPagination,
    initialData: lastList?.data,
    initialDataUpdatedAt: lastList?.updatedAt,
    enabled: isReady,
    meta: { isPersisted: true },
  });
}

export function useJobPins(): UseQueryResult<JobPin[]> {
  const api = useApi();
  const isFocused = useIsFocused();
  const { isReady } = useJobSearch();
  const params = useJobSearchParams();

  return useQuery({
    queryKey: jobKeys.pins(params),
    queryFn: async () =>
      (await unwrapData(api.GET('/jobs/pins', { params: { query: params } }))).items,
    placeholderData: keepPreviousData,
    // The map has no pull to refresh, so it refetches whenever its tab gains focus.
    subscribed: isFocused,
    enabled: isReady,
  });
}

export function usePinJobs(pin: JobPin): UseInfiniteQueryResult<JobPages> {
  const api = useApi();
  const params = { ...useJobSearchParams(), pinLat: pin.lat, pinLng: pin.lng };

  return useInfiniteQuery({
    queryKey: jobKeys.pinJobs(params),
    queryFn: ({ pageParam: cursor }) => fetchJobPage(api, { ...params, cursor }),
    ...cursorPagination,
  });
}

/** Starts from the job's copy in a cached list, so that it opens at once and offline. */
export function useJob(jobId: string): UseQueryResult<Job> {
  const api = useApi();
  const queryClient = useQueryClient();

  // A list can also be newer than the cached detail: after a hire, only it has the address.
  useEffect(() => {
    const listedJob = findListedJob(queryClient, jobId);
    const detailUpdatedAt = queryClient.getQueryState(jobKeys.detail(jobId))?.dataUpdatedAt ?? 0;
    if (!listedJob || listedJob.updatedAt <= detailUpdatedAt) return;
    queryClient.setQueryData(jobKeys.detail(jobId), listedJob.data, {
      updatedAt: listedJob.updatedAt,
    });
  }, [queryClient, jobId]);

  return useQuery({
    queryKey: jobKeys.detail(jobId),
    queryFn: () => unwrapData(api.GET('/jobs/{id}', { params: { path: { id: jobId } } })),
    initialData: () => findListedJob(queryClient, jobId)?.data,
    initialDataUpdatedAt: () => findListedJob(queryClient, jobId)?.updatedAt,
    meta: { isPersisted: true },
  });
}
