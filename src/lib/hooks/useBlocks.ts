import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import type { UserSummary } from '../api/models';
import { invalidateResources, type Resource } from '../api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** A block hides jobs and workers, ends applications, and makes conversations read-only. */
const AFFECTED_RESOURCES: Resource[] = [
  'blocks',
  'users',
  'jobs',
  'applications',
  'invitations',
  'conversations',
];

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (api, cursor) => api.GET('/me/blocks', { params: { query: { cursor } } }),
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
