import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { UserSummary } from '../api/models';
import { invalidateResources, type Resource } from '../api/queryClient';
import { flattenPages } from '../utils/pagination';

const blockKeys = { list: ['blocks'] as const };

/** A block hides jobs and workers, ends applications, and makes conversations read-only. */
const AFFECTED_RESOURCES: Resource[] = [
  'blocks',
  'users',
  'jobs',
  'applications',
  'invitations',
  'conversations',
];

export function useBlockedUsers(): UseInfiniteQueryResult<UserSummary[]> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: blockKeys.list,
    queryFn: ({ pageParam, signal }) =>
      unwrapData(api.GET('/me/blocks', { params: { query: { cursor: pageParam } }, signal })),
    ...cursorPagination,
    select: (data) => flattenPages(data),
  });
}

export function useBlockUser(userId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => api.PUT('/me/blocks/{userId}', { params: { path: { userId } } }),
    // Not awaited: a refetch may unmount the caller, whose own `onSuccess` would then never run.
    onSuccess: () => void invalidateResources(queryClient, AFFECTED_RESOURCES),
  });
}

export function useUnblockUser(userId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => api.DELETE('/me/blocks/{userId}', { params: { path: { userId } } }),
    onSuccess: () => void invalidateResources(queryClient, AFFECTED_RESOURCES),
  });
}
