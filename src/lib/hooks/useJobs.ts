import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/ApiContext';
import { useJobSearch } from '../../context/JobSearchContext';
import { unwrapData } from '../api/client';
import {
  findListedJob,
  findListedPinJobs,
  findOfflineList,
  findSearchList,
  jobKeys,
  type JobSearchParams,
} from '../api/jobCache';
import type { Job, JobPin } from '../api/models';
import { resolveDateRange } from '../utils/jobFilters';
import { useIsOffline } from './useIsOffline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useToday } from './useToday';

function useJobSearchParams(): JobSearchParams {
  const { centre, filters } = useJobSearch();
  const today = useToday(centre.timeZone);
  return {
    lat: centre.lat,
    lng: centre.lng,
    radiusKm: filters.radiusKm,
    category: filters.categories,
    ...resolveDateRange(filters.dates, today),
  };
}

/** Queries the current search. Its caller also renders again when the date changes. */
export function useJobList(): PagedQuery<Job> {
  const queryClient = useQueryClient();
  const { isReady, area, filters } = useJobSearch();
  const params = useJobSearchParams();
  const offlineList = useIsOffline() ? findOfflineList(queryClient) : undefined;
  const lastList = findSearchList(queryClient, { area, filters }) ?? offlineList;

  return usePagedQuery({
    queryKey: jobKeys.list({ area, filters }, params),
    fetchPage: (api, cursor) => api.GET('/jobs', { params: { query: { ...params, cursor } } }),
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

/** Starts from the jobs in the same search's list, so that a pin opens at once and offline. */
export function usePinJobs(pin: JobPin): PagedQuery<Job> {
  const { area, filters } = useJobSearch();
  const params = { ...useJobSearchParams(), pinLat: pin.lat, pinLng: pin.lng };
  const listedJobs = findListedPinJobs(useQueryClient(), { area, filters }, pin);

  return usePagedQuery({
    queryKey: jobKeys.pinJobs(params),
    fetchPage: (api, cursor) => api.GET('/jobs', { params: { query: { ...params, cursor } } }),
    initialData: listedJobs?.data,
    initialDataUpdatedAt: listedJobs?.updatedAt,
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
