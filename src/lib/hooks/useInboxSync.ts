import { useEffect } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useConversations } from './useConversations';

/** Saves the inbox and its unread messages whenever there is a signal, for reading without one. */
export function useInboxSync(): void {
  const { threads } = useChatClient();
  const { data: conversations, dataUpdatedAt } = useConversations('all');

  // `dataUpdatedAt` retries a failed prefetch after a refetch that returned the same inbox.
  useEffect(() => {
    conversations?.forEach((conversation) => threads.prefetchUnreadMessages(conversation));
  }, [threads, conversations, dataUpdatedAt]);
}
