import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { flattenPages, mapPageItems } from '../utils/pagination';
import type { Conversation, Message, Page } from './models';
import type { components } from './schema';

export type ConversationFilter = 'all' | 'unread';

type ConversationPages = InfiniteData<Page<Conversation>>;
type UnreadCounts = components['schemas']['UnreadCounts'];

export const conversationKeys = {
  all: ['conversations'] as const,
  lists: ['conversations', 'list'] as const,
  list: (filter: ConversationFilter) => ['conversations', 'list', filter] as const,
  detail: (conversationId: string) => ['conversations', 'detail', conversationId] as const,
};

export const UNREAD_COUNTS_KEY = ['notifications', 'unreadCounts'] as const;

export function getCachedInbox(queryClient: QueryClient): Conversation[] | undefined {
  const data = queryClient.getQueryData<ConversationPages>(conversationKeys.list('all'));
  return data && flattenPages(data);
}

export function getInboxUpdatedAt(queryClient: QueryClient): number {
  return queryClient.getQueryState(conversationKeys.list('all'))?.dataUpdatedAt ?? 0;
}

export function findCachedConversation(
  queryClient: QueryClient,
  conversationId: string,
): Conversation | undefined {
  return getCachedInbox(queryClient)?.find(({ id }) => id === conversationId);
}

/** Updates the inbox and its badge ahead of the refetch, which a weak signal can delay or lose. */
function updateCachedConversation(
  queryClient: QueryClient,
  conversation: Conversation,
  changes: Partial<Conversation> & Pick<Conversation, 'unreadCount'>,
): void {
  queryClient.setQueriesData<ConversationPages>(
    { queryKey: conversationKeys.lists },
    (data) =>
      mapPageItems(data, (item) => (item.id === conversation.id ? { ...item, ...changes } : item)),
    { updatedAt: getInboxUpdatedAt(queryClient) },
  );

  const unreadDelta = changes.unreadCount - conversation.unreadCount;
  queryClient.setQueryData<UnreadCounts>(
    UNREAD_COUNTS_KEY,
    (counts) =>
      counts && { ...counts, messageCount: Math.max(counts.messageCount + unreadDelta, 0) },
  );
}

export function setCachedLastMessage(queryClient: QueryClient, message: Message): void {
  const conversation = findCachedConversation(queryClient, message.conversationId);
  if (!conversation || message.sequenceNumber <= conversation.lastSequenceNumber) return;

  const isReceived = message.senderId === conversation.otherUser.id;
  updateCachedConversation(queryClient, conversation, {
    lastMessageAt: message.createdAt,
    lastMessagePreview: message.body,
    lastMessageQuickReplyKey: message.quickReplyKey,
    lastMessageSenderId: message.senderId,
    lastSequenceNumber: message.sequenceNumber,
    unreadCount: conversation.unreadCount + (isReceived ? 1 : 0),
  });
}

/** Messages after `sequenceNumber`, which this device has not loaded, stay unread. */
export function markCachedConversationRead(
  queryClient: QueryClient,
  conversationId: string,
  sequenceNumber: number,
): void {
  const conversation = findCachedConversation(queryClient, conversationId);
  if (!conversation) return;

  const laterMessageCount = Math.max(conversation.lastSequenceNumber - sequenceNumber, 0);
  updateCachedConversation(queryClient, conversation, {
    unreadCount: Math.min(conversation.unreadCount, laterMessageCount),
  });
}
