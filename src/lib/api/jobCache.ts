import { hashKey, type InfiniteData, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasCategoryOrDateFilter } from '../utils/jobFilters';
import type { JobSearch } from '../utils/jobSearch';
import { flattenPages } from '../utils/pagination';
import type { Application, Job, JobPin, Page, WorkerApplication } from './models';
import type { operations } from './schema';
import { workerApplicationKeys } from './workerApplicationCache';

export type JobSearchParams = operations['searchJobs']['parameters']['query'];

export type JobPages = InfiniteData<Page<Job>, string | undefined>;

interface JobOrApplicationPages {
  pages: Page<Job | WorkerApplication>[];
}

interface CacheEntry<Data> {
  queryKey: QueryKey;
  data: Data;
  updatedAt: number;
}

export const jobKeys = {
  detail: (jobId: string) => ['jobs', 'detail', jobId] as const,
  pins: (params: JobSearchParams) => ['jobs', 'pins', params] as const,
  /** The prefix of the Jobs tab's lists and the map cards' lists. */
  searches: ['jobs', 'search'] as const,
  lists: ['jobs', 'search', 'list'] as const,
  unfilteredLists: ['jobs', 'search', 'list', { isFiltered: false }] as const,
  /**
   * The prefix of one search's lists. They differ in `params` as the position and date change.
   * `search` is hashed, because as an object it would also match a search with more categories.
   */
  listsOf: (search: JobSearch) =>
    [
      ...jobKeys.lists,
      { isFiltered: hasCategoryOrDateFilter(search.filters) },
      hashKey([search]),
    ] as const,
  list: (search: JobSearch, params: JobSearchParams) =>
    [...jobKeys.listsOf(search), params] as const,
  pinJobs: (params: JobSearchParams) => [...jobKeys.searches, 'pin', params] as const,
  employerLists: ['jobs', 'employer', 'list'] as const,
};

function getCacheEntries<Data>(queryClient: QueryClient, keyPrefix: QueryKey): CacheEntry<Data>[] {
  return queryClient.getQueriesData<Data>({ queryKey: keyPrefix }).flatMap(([queryKey, data]) => {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return data ? [{ queryKey, data, updatedAt }] : [];
  });
}

function findLatestEntry<Data>(entries: CacheEntry<Data>[]): CacheEntry<Data> | undefined {
  return entries.sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

function findLatestList(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
): CacheEntry<JobPages> | undefined {
  return findLatestEntry(getCacheEntries<JobPages>(queryClient, keyPrefix));
}

/** Returns the latest list of `search`, from any position or date. */
export function findSearchList(
  queryClient: QueryClient,
  search: JobSearch,
): CacheEntry<JobPages> | undefined {
  return findLatestList(queryClient, jobKeys.listsOf(search));
}

/** Returns the list to filter on the device when the current search has none and cannot be sent. */
export function findOfflineList(queryClient: QueryClient): CacheEntry<JobPages> | undefined {
  return (
    findLatestList(queryClient, jobKeys.unfilteredLists) ??
    findLatestList(queryClient, jobKeys.lists)
  );
}

/** Returns the jobs of `pin` from the latest list of `search`, if that list has all of them. */
export function findListedPinJobs(
  queryClient: QueryClient,
  search: JobSearch,
  pin: JobPin,
): CacheEntry<JobPages> | undefined {
  const list = findSearchList(queryClient, search);
  if (!list) return undefined;

  const items = flattenPages(list.data).filter(
    (job) => job.approxLat === pin.lat && job.approxLng === pin.lng,
  );
  if (items.length !== pin.jobCount) return undefined;
  return { ...list, data: { pages: [{ items, nextCursor: null }], pageParams: [undefined] } };
}

/** Returns the most recently fetched copy of a job in any cached list of jobs or applications. */
export function findListedJob(
  queryClient: QueryClient,
  jobId: string,
): CacheEntry<Job> | undefined {
  const lists = [jobKeys.searches, jobKeys.employerLists, workerApplicationKeys.lists].flatMap(
    (keyPrefix) => getCacheEntries<JobOrApplicationPages>(queryClient, keyPrefix),
  );
  const copies = lists.flatMap((list) => {
    const jobs = flattenPages(list.data).map((item) => ('job' in item ? item.job : item));
    const job = jobs.find(({ id }) => id === jobId);
    return job ? [{ ...list, data: job }] : [];
  });
  return findLatestEntry(copies);
}

/** Writes `application` into its job's detail and search results. Each list keeps its fetch time. */
export function setCachedApplication(queryClient: QueryClient, application: Application): void {
  function updateJob(job: Job): Job {
    return job.id === application.jobId ? { ...job, application } : job;
  }

  queryClient.setQueryData<Job>(jobKeys.detail(application.jobId), (job) => job && updateJob(job));
  const lists = getCacheEntries<JobPages>(queryClient, jobKeys.searches);
  for (const { queryKey, data, updatedAt } of lists) {
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(updateJob) }));
    queryClient.setQueryData<JobPages>(queryKey, { ...data, pages }, { updatedAt });
  }
}
