import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { setCachedApplication } from '../api/jobCache';
import type { Application } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { setCachedHire } from '../api/workerApplicationCache';
import { playSuccessHaptic } from '../haptics';
import { useRequestPushPermission } from './usePushPermission';

type ApplicationMutation<Variables> = UseMutationResult<Application, Error, Variables>;

function useApplicationMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<{ data?: Application }>,
  onSuccess?: () => void,
): ApplicationMutation<Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => unwrapData(sendRequest(variables)),
    onSuccess: (application) => {
      setCachedApplication(queryClient, application);
      setCachedHire(queryClient, application);
      playSuccessHaptic();
      onSuccess?.();
    },
    // A refusal means that the job has changed, so it causes a refetch too.
    onSettled: () =>
      void invalidateResources(queryClient, [
        'jobs',
        'applications',
        'invitations',
        'conversations',
      ]),
  });
}

/** The mutation's variable is the job's id. */
export function useApplyToJob(): ApplicationMutation<string> {
  const api = useApi();
  return useApplicationMutation(
    (id) => api.POST('/jobs/{id}/applications', { params: { path: { id } } }),
    useRequestPushPermission(),
  );
}

export function useUpdateApplicationNote(): ApplicationMutation<{ id: string; note: string }> {
  const api = useApi();
  return useApplicationMutation(({ id, note }) =>
    api.PATCH('/applications/{id}', { params: { path: { id } }, body: { note } }),
  );
}

/** The mutation's variable is the application's id. */
export function useWithdrawApplication(): ApplicationMutation<string> {
  const api = useApi();
  return useApplicationMutation((id) =>
    api.POST('/applications/{id}/withdraw', { params: { path: { id } } }),
  );
}

/** The mutation's variable is the application's id. */
export function useConfirmAttendance(): ApplicationMutation<string> {
  const api = useApi();
  return useApplicationMutation((id) =>
    api.POST('/applications/{id}/confirm', { params: { path: { id } } }),
  );
}
