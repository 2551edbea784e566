import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useApi } from '../../context/ApiContext';
import { hasErrorCode } from '../api/apiError';
import { unwrapData, type ApiClient } from '../api/client';
import { jobKeys, type JobPages } from '../api/jobCache';
import type { EmployerOverview, Job, JobStatus } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import type { JobFields } from '../utils/jobFormValues';
import { flattenPages } from '../utils/pagination';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const JOB_STATUSES: JobStatus[] = ['open', 'filled', 'done', 'cancelled'];

const employerJobKeys = {
  overview: ['jobs', 'employer', 'overview'] as const,
  list: (status: JobStatus) => [...jobKeys.employerLists, status] as const,
};

export interface JobSubmission {
  fields: JobFields;
  invitedWorkerIds: string[];
}

export type JobMutation<Variables> = UseMutationResult<Job, Error, Variables>;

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

/** Returns a function that refetches everything on My jobs: the list, its badges and its prompts. */
export function useRefreshEmployerJobs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, ['jobs', 'ratings']);
}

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

function setCachedJob(queryClient: QueryClient, job: Job): void {
  for (const status of JOB_STATUSES) {
    queryClient.setQueryData<JobPages>(
      employerJobKeys.list(status),
      (list) => list && updateJobList(list, status, job),
    );
  }
  queryClient.setQueryData(jobKeys.detail(job.id), job);
}

function useJobMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Job>,
): JobMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (job) => setCachedJob(queryClient, job),
    // A refusal means that the job has changed, so it causes a refetch too.
    onSettled: () =>
      void invalidateResources(queryClient, [
        'jobs',
        'applications',
        'conversations',
        'ratings',
        'me',
      ]),
  });
}

/** Every attempt of one mounted form sends the same `clientId`, so a retry publishes no second job. */
export function usePublishJob(): JobMutation<JobSubmission> {
  const api = useApi();
  const [clientId] = useState(randomUUID);
  const attemptedSubmissions = useRef(new Set<string>());

  return useJobMutation(async (submission) => {
    const { fields, invitedWorkerIds } = submission;
    attemptedSubmissions.current.add(JSON.stringify(submission));
    const job = await unwrapData(
      api.POST('/jobs', { body: { ...fields, clientId, invitedWorkerIds } }),
    );
    if (attemptedSubmissions.current.size === 1) return job;

    // The job may come from an earlier attempt whose response was lost, without the later edits.
    await Promise.all(invitedWorkerIds.map((workerId) => inviteIfAvailable(api, job.id, workerId)));
    return updateJob(api, job.id, fields);
  });
}

/** Skips a worker who can no longer be invited, as publishing does. A repeat has no effect. */
async function inviteIfAvailable(api: ApiClient, id: string, workerId: string): Promise<void> {
  try {
    await api.POST('/jobs/{id}/invitations', { params: { path: { id } }, body: { workerId } });
  } catch (error) {
    if (!hasErrorCode(error, 'user_unavailable')) throw error;
  }
}

function updateJob(api: ApiClient, id: string, fields: JobFields): Promise<Job> {
  return unwrapData(api.PATCH('/jobs/{id}', { params: { path: { id } }, body: fields }));
}

export function useUpdateJob(id: string): JobMutation<JobSubmission> {
  const api = useApi();
  return useJobMutation(({ fields }) => updateJob(api, id, fields));
}

export function useCancelJob(id: string): JobMutation<void> {
  const api = useApi();
  return useJobMutation(() =>
    unwrapData(api.POST('/jobs/{id}/cancel', { params: { path: { id } } })),
  );
}

export function useMarkJobDone(id: string): JobMutation<void> {
  const api = useApi();
  return useJobMutation(() =>
    unwrapData(api.POST('/jobs/{id}/done', { params: { path: { id } } })),
  );
}
