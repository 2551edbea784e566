import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import {
  conversationKeys,
  findCachedConversation,
  getCachedInbox,
  getInboxUpdatedAt,
  type ConversationFilter,
} from '../api/conversationCache';
import type { Conversation } from '../api/models';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useConversations(filter: ConversationFilter): PagedQuery<Conversation> {
  const queryClient = useQueryClient();

  // The unread list is not saved. It starts from the inbox each time, so it is as current offline.
  const unreadListOptions = {
    gcTime: 0,
    initialData: () => {
      const items = getCachedInbox(queryClient)?.filter(({ unreadCount }) => unreadCount > 0);
      return items && { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
    initialDataUpdatedAt: () => getInboxUpdatedAt(queryClient),
  };

  return usePagedQuery({
    queryKey: conversationKeys.list(filter),
    fetchPage: (api, cursor) =>
      api.GET('/conversations', { params: { query: { filter, cursor } } }),
    ...(filter === 'unread' ? unreadListOptions : { meta: { isPersisted: true } }),
  });
}

type ConversationQuery = Pick<UseQueryResult<Conversation>, 'data' | 'error' | 'refetch'>;

/** `data` is the inbox's copy while that is newer, which it remains without a signal. */
export function useConversation(conversationId: string): ConversationQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: conversationKeys.detail(conversationId),
    queryFn: () =>
      unwrapData(api.GET('/conversations/{id}', { params: { path: { id: conversationId } } })),
    meta: { isPersisted: true },
  });

  const isInboxNewer = getInboxUpdatedAt(queryClient) > dataUpdatedAt;
  const inboxCopy = isInboxNewer ? findCachedConversation(queryClient, conversationId) : undefined;
  return { data: inboxCopy ?? data, error, refetch };
}
