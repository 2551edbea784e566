import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useApi } from '../../context/ApiContext';
import { hasErrorCode } from '../api/apiError';
import { unwrapData, type ApiClient } from '../api/client';
import { setCachedJob } from '../api/employerJobCache';
import type { Job } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import type { JobFields } from '../utils/jobFormValues';

export interface JobSubmission {
  fields: JobFields;
  invitedWorkerIds: string[];
}

export type JobMutation<Variables> = UseMutationResult<Job, Error, Variables>;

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
