import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Invitation, InvitationCandidate, InvitationStates, Page } from '../api/models';
import { mapPageItems } from '../utils/pagination';

const invitationKeys = {
  states: (workerId: string) => ['invitations', 'states', workerId] as const,
  candidates: (jobId: string) => ['invitations', 'candidates', jobId] as const,
};

type CandidatePages = InfiniteData<Page<InvitationCandidate>>;

export function useInvitationCandidates(jobId: string): UseInfiniteQueryResult<CandidatePages> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: invitationKeys.candidates(jobId),
    queryFn: ({ pageParam }) =>
      unwrapData(
        api.GET('/jobs/{id}/invitation-candidates', {
          params: { path: { id: jobId }, query: { cursor: pageParam ?? undefined } },
        }),
      ),
  });
}

/** Lists the viewer's open jobs to which one worker is invited or has applied. */
export function useInvitationStates(id: string): UseQueryResult<InvitationStates> {
  const api = useApi();
  return useQuery({
    queryKey: invitationKeys.states(id),
    queryFn: () => unwrapData(api.GET('/me/invitation-states/{id}', { params: { path: { id } } })),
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
