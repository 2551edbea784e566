import type { QueryClient } from '@tanstack/react-query';

import { flattenPages } from '../utils/pagination';
import { jobKeys, type JobPages } from './jobCache';
import type { Job, JobStatus } from './models';

export const JOB_STATUSES: JobStatus[] = ['open', 'filled', 'done', 'cancelled'];

export const employerJobKeys = {
  overview: ['jobs', 'employer', 'overview'] as const,
  list: (status: JobStatus) => [...jobKeys.employerLists, status] as const,
};

/** Adds, replaces or removes `job` in the list of `status`. A refetch restores the order. */
function updateJobList(list: JobPages, status: JobStatus, job: Job): JobPages {
  const isListed = flattenPages(list).some(({ id }) => id === job.id);
  const pages = list.pages.map((page, pageIndex) => {
    const items = page.items.map((item) => (item.id === job.id ? job : item));
    if (pageIndex === 0 && !isListed) items.unshift(job);
    return { ...page, items: items.filter((item) => item.status === status) };
  });
  return { ...list, pages };
}

/** Writes a saved job into its detail and the employer's lists. Each list keeps its fetch time. */
export function setCachedJob(queryClient: QueryClient, job: Job): void {
  queryClient.setQueryData(jobKeys.detail(job.id), job);
  for (const status of JOB_STATUSES) {
    const queryKey = employerJobKeys.list(status);
    const list = queryClient.getQueryState<JobPages>(queryKey);
    if (!list?.data) continue;
    queryClient.setQueryData(queryKey, updateJobList(list.data, status, job), {
      updatedAt: list.dataUpdatedAt,
    });
  }
}
