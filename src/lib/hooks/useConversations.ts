import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Conversation, Page } from '../api/models';
import { flattenPages } from '../utils/pagination';

export type ConversationFilter = 'all' | 'unread';

type ConversationPages = InfiniteData<Page<Conversation>>;

const conversationKeys = {
  list: (filter: ConversationFilter) => ['conversations', 'list', filter] as const,
  detail: (conversationId: string) => ['conversations', 'detail', conversationId] as const,
};

export function useConversations(
  filter: ConversationFilter,
): UseInfiniteQueryResult<ConversationPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: conversationKeys.list(filter),
    queryFn: ({ pageParam: cursor }) =>
      unwrapData(api.GET('/conversations', { params: { query: { filter, cursor } } })),
    ...cursorPagination,
    meta: { isPersisted: true },
  });
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.detail(conversationId),
    queryFn: () =>
      unwrapData(api.GET('/conversations/{id}', { params: { path: { id: conversationId } } })),
    initialData: () =>
      flattenPages(queryClient.getQueryData<ConversationPages>(conversationKeys.list('all'))).find(
        (conversation) => conversation.id === conversationId,
      ),
    meta: { isPersisted: true },
  });
}
