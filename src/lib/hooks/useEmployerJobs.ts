import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { employerJobKeys } from '../api/employerJobCache';
import type { EmployerOverview, Job, JobStatus } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useEmployerOverview(): UseQueryResult<EmployerOverview> {
  const api = useApi();
  return useQuery({
    queryKey: employerJobKeys.overview,
    queryFn: () => unwrapData(api.GET('/me/jobs/overview')),
    meta: { isPersisted: true },
  });
}

export function useEmployerJobs(status: JobStatus): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: employerJobKeys.list(status),
    fetchPage: (api, cursor) => api.GET('/me/jobs', { params: { query: { status, cursor } } }),
    meta: { isPersisted: true },
  });
}

/** Returns the status to show until the user selects one: open, unless only filled jobs remain. */
export function useDefaultJobStatus(): JobStatus {
  const { data: openJobs } = useEmployerJobs('open');
  const { data: overview } = useEmployerOverview();
  // Every filled job has at least one applicant.
  const hasFilledJobs = overview !== undefined && overview.applicantCounts.filled > 0;
  return openJobs?.length === 0 && hasFilledJobs ? 'filled' : 'open';
}

/** Returns a function that refetches everything on My jobs: the list, its badges and its prompts. */
export function useRefreshEmployerJobs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, ['jobs', 'ratings']);
}
