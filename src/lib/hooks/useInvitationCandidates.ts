import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Invitation, InvitationCandidate, Page } from '../api/models';
import { mapPageItems } from '../utils/pagination';

const candidateKeys = {
  list: (jobId: string) => ['invitations', 'candidates', jobId] as const,
};

type CandidatePages = InfiniteData<Page<InvitationCandidate>>;

export function useInvitationCandidates(jobId: string): UseInfiniteQueryResult<CandidatePages> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: candidateKeys.list(jobId),
    queryFn: ({ pageParam }) =>
      unwrapData(
        api.GET('/jobs/{id}/invitation-candidates', {
          params: { path: { id: jobId }, query: { cursor: pageParam ?? undefined } },
        }),
      ),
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
      queryClient.setQueryData<CandidatePages>(candidateKeys.list(jobId), (pages) =>
        mapPageItems(pages, (candidate) =>
          candidate.id === workerId ? { ...candidate, isInvited: true } : candidate,
        ),
      ),
  });
}
