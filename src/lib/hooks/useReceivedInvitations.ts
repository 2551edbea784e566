import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import type { Page, ReceivedInvitation } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type InvitationPages = InfiniteData<Page<ReceivedInvitation>>;

const RECEIVED_INVITATIONS_KEY = ['invitations', 'received'] as const;

export function useReceivedInvitations(): PagedQuery<ReceivedInvitation> {
  return usePagedQuery({
    queryKey: RECEIVED_INVITATIONS_KEY,
    fetchPage: (api, cursor) => api.GET('/me/invitations', { params: { query: { cursor } } }),
    meta: { isPersisted: true },
  });
}

function omitInvitation(data: InvitationPages, invitationId: string): InvitationPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== invitationId),
  }));
  return { ...data, pages };
}

/** The mutation's variable is the invitation's id. */
export function useDismissInvitation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.DELETE('/invitations/{id}', { params: { path: { id } } }),
    onSuccess: (_response, id) => {
      queryClient.setQueryData<InvitationPages>(
        RECEIVED_INVITATIONS_KEY,
        (data) => data && omitInvitation(data, id),
      );
      void invalidateResources(queryClient, ['invitations', 'jobs']);
    },
  });
}
