import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import type { Invitation, InvitationCandidate, InvitationStates, Page } from '../api/models';
import { mapPageItems } from '../utils/pagination';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const invitationKeys = {
  states: (workerId: string) => ['invitations', 'states', workerId] as const,
  candidates: (jobId: string) => ['invitations', 'candidates', jobId] as const,
};

type CandidatePages = InfiniteData<Page<InvitationCandidate>>;

export function useInvitationCandidates(jobId: string): PagedQuery<InvitationCandidate> {
  return usePagedQuery({
    queryKey: invitationKeys.candidates(jobId),
    fetchPage: (api, cursor) =>
      api.GET('/jobs/{id}/invitation-candidates', {
        params: { path: { id: jobId }, query: { cursor } },
      }),
  });
}

/** Lists the viewer's open jobs to which one worker is invited or has applied. */
export function useInvitationStates(workerId: string): UseQueryResult<InvitationStates> {
  const api = useApi();
  return useQuery({
    queryKey: invitationKeys.states(workerId),
    queryFn: () =>
      unwrapData(api.GET('/me/invitation-states/{id}', { params: { path: { id: workerId } } })),
    // Each invitation changes the result, so a closed sheet keeps none.
    gcTime: 0,
  });
}

export function useInviteWorker(
  jobId: string,
  workerId: string,
): UseMutationResult<Invitation, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      unwrapData(
        api.POST('/jobs/{id}/invitations', { params: { path: { id: jobId } }, body: { workerId } }),
      ),
    onSuccess: () =>
      queryClient.setQueryData<CandidatePages>(invitationKeys.candidates(jobId), (pages) =>
        mapPageItems(pages, (candidate) =>
          candidate.id === workerId ? { ...candidate, isInvited: true } : candidate,
        ),
      ),
  });
}
