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
import type { Page, ReceivedInvitation } from '../api/models';
import { invalidateResources } from '../api/queryClient';

export function useReceivedInvitations(): UseInfiniteQueryResult<
  InfiniteData<Page<ReceivedInvitation>>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['invitations', 'received'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapData(api.GET('/me/invitations', { params: { query: { cursor } } })),
    ...cursorPagination,
    meta: { isPersisted: true },
  });
}

/** The mutation's variable is the invitation's id. */
export function useDismissInvitation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/invitations/{id}', { params: { path: { id } } }),
    onSuccess: () => invalidateResources(queryClient, ['invitations', 'jobs']),
  });
}
