import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useChatClient } from '../../context/ChatContext';
import { useServices } from '../../context/ServicesContext';
import type { Message } from '../api/models';
import { findLastUnreadNumber } from '../chat/messageSequence';
import { messageKeys } from '../chat/ThreadCache';
import { buildThreadRows, type ThreadRow } from '../chat/threadRows';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useUnsentEntries } from './useOutbox';

export function useThread(conversationId: string): UseQueryResult<Message[]> {
  const { threads } = useChatClient();
  useEffect(() => () => threads.trimThread(conversationId), [threads, conversationId]);
  return useQuery({
    queryKey: messageKeys.thread(conversationId),
    queryFn: () => threads.syncThread(conversationId),
  });
}

export function useThreadRows(conversationId: string, thread: Message[] | undefined): ThreadRow[] {
  const { userId } = useChatClient();
  const entries = useUnsentEntries(conversationId);
  return useMemo(() => buildThreadRows(thread ?? [], entries, userId), [thread, entries, userId]);
}

export function useLoadOlderMessages(conversationId: string): UseMutationResult<void, Error, void> {
  const { threads } = useChatClient();
  return useMutation({ mutationFn: () => threads.loadOlderMessages(conversationId) });
}

/** Reports `thread` as read while its screen is visible. */
export function useReadReceipts(conversationId: string, thread: Message[] | undefined): void {
  const client = useChatClient();
  const { notifications } = useServices();
  const isVisible = useIsScreenVisible();
  const sequenceNumber = findLastUnreadNumber(thread ?? [], client.userId);

  useEffect(() => {
    if (!isVisible || sequenceNumber === null) return;
    client.sendReadReceipt(conversationId, sequenceNumber);
    void notifications.dismissNotification(conversationId);
  }, [client, notifications, conversationId, isVisible, sequenceNumber]);
}
