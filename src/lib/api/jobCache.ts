import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { JobSearch } from '../utils/jobSearch';
import { flattenPages } from '../utils/pagination';
import type { Application, Job, Page } from './models';
import type { operations } from './schema';
import { workerApplicationKeys, type WorkerApplicationPages } from './workerApplicationCache';

export type JobSearchParams = operations['searchJobs']['parameters']['query'];

export type JobPages = InfiniteData<Page<Job>, string | undefined>;

interface CacheEntry<Data> {
  data: Data;
  updatedAt: number;
}

export const jobKeys = {
  detail: (jobId: string) => ['jobs', 'detail', jobId] as const,
  pins: (params: JobSearchParams) => ['jobs', 'pins', params] as const,
  /** The prefix of every query whose data is JobPages. */
  searches: ['jobs', 'search'] as const,
  lists: ['jobs', 'search', 'list'] as const,
  /** The prefix of one search's lists. They differ in `params` as the position and date change. */
  listsOf: (search: JobSearch) => [...jobKeys.lists, search] as const,
  list: (search: JobSearch, params: JobSearchParams) =>
    [...jobKeys.listsOf(search), params] as const,
  pinJobs: (params: JobSearchParams) => [...jobKeys.searches, 'pin', params] as const,
};

/** Returns the data of the queries under `queryKey`, most recently fetched first. */
export function getCacheEntries<Data>(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
): CacheEntry<Data>[] {
  return queryClient
    .getQueriesData<Data>({ queryKey })
    .flatMap(([key, data]) =>
      data ? [{ data, updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt ?? 0 }] : [],
    )
    .sort(compareByRecency);
}

function compareByRecency(first: CacheEntry<unknown>, second: CacheEntry<unknown>): number {
  return second.updatedAt - first.updatedAt;
}

/** Returns the most recent copy of a job in the cached search results and applications. */
export function findListedJob(
  queryClient: QueryClient,
  jobId: string,
): CacheEntry<Job> | undefined {
  const searchedJobs = getCacheEntries<JobPages>(queryClient, jobKeys.searches).flatMap(
    ({ data, updatedAt }) => flattenPages(data).map((job) => ({ data: job, updatedAt })),
  );
  const appliedJobs = getCacheEntries<WorkerApplicationPages>(
    queryClient,
    workerApplicationKeys.lists,
  ).flatMap(({ data, updatedAt }) =>
    flattenPages(data).map(({ job }) => ({ data: job, updatedAt })),
  );
  return [...searchedJobs, ...appliedJobs]
    .filter(({ data }) => data.id === jobId)
    .sort(compareByRecency)[0];
}

/** Writes `application` into each cached copy of its job. Each list keeps its fetch time. */
export function setCachedApplication(queryClient: QueryClient, application: Application): void {
  function updateJob(job: Job): Job {
    return job.id === application.jobId ? { ...job, application } : job;
  }

  queryClient.setQueryData<Job>(jobKeys.detail(application.jobId), (job) => job && updateJob(job));
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: jobKeys.searches })) {
    queryClient.setQueryData<JobPages>(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateJob) })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}
