import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useApi } from '../../context/ApiContext';
import { hasErrorCode } from '../api/apiError';
import { unwrapData, type ApiClient } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import { jobKeys, type JobPages } from '../api/jobCache';
import type { EmployerOverview, Job, JobStatus } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import type { JobFields } from '../utils/jobFormValues';
import { flattenPages } from '../utils/pagination';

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

export function useEmployerJobs(status: JobStatus): UseInfiniteQueryResult<JobPages> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: employerJobKeys.list(status),
    queryFn: ({ pageParam }) =>
      unwrapData(
        api.GET('/me/jobs', { params: { query: { status, cursor: pageParam ?? undefined } } }),
      ),
    meta: { isPersisted: true },
  });
}

/** Returns a function that refetches everything on My jobs: the list, its badges and its prompts. */
export function useRefreshEmployerJobs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateResources(queryClient, ['jobs', 'ratings']);
}

/** Shows a saved job at once: in its detail, and in its status's list if it is new there. */
function setCachedJob(queryClient: QueryClient, job: Job): void {
  queryClient.setQueryData(jobKeys.detail(job.id), job);
  queryClient.setQueryData<JobPages>(employerJobKeys.list(job.status), (list) => {
    if (!list || flattenPages(list).some(({ id }) => id === job.id)) return undefined;
    const pages = list.pages.map((page, index) =>
      index === 0 ? { ...page, items: [job, ...page.items] } : page,
    );
    return { ...list, pages };
  });
}

function useJobMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data?: Job }>,
): JobMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => unwrapData(sendRequest(variables)),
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
    if (attemptedSubmissions.current.size === 1) return { data: job };

    // The job may come from an earlier attempt whose response was lost, without the later edits.
    await Promise.all(invitedWorkerIds.map((workerId) => inviteIfAvailable(api, job.id, workerId)));
    return api.PATCH('/jobs/{id}', { params: { path: { id: job.id } }, body: fields });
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

export function useUpdateJob(id: string): JobMutation<JobSubmission> {
  const api = useApi();
  return useJobMutation(({ fields }) =>
    api.PATCH('/jobs/{id}', { params: { path: { id } }, body: fields }),
  );
}

export function useCancelJob(id: string): JobMutation<void> {
  const api = useApi();
  return useJobMutation(() => api.POST('/jobs/{id}/cancel', { params: { path: { id } } }));
}

export function useMarkJobDone(id: string): JobMutation<void> {
  const api = useApi();
  return useJobMutation(() => api.POST('/jobs/{id}/done', { params: { path: { id } } }));
}
