import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useChatClient } from '../../context/ChatContext';
import type { QuickReplyKey } from '../api/models';
import type { OutboxEntry } from '../chat/outboxStorage';

type SendMessage = (body: string, quickReplyKey?: QuickReplyKey) => void;

export function useOutboxEntries(): OutboxEntry[] {
  const { outbox } = useChatClient();
  return useSyncExternalStore(outbox.store.subscribe, outbox.store.getEntries);
}

export function useUnsentEntries(conversationId: string): OutboxEntry[] {
  const entries = useOutboxEntries();
  return useMemo(
    () => entries.filter((entry) => entry.message.conversationId === conversationId),
    [entries, conversationId],
  );
}

export function useSendMessage(conversationId: string): SendMessage {
  const { outbox } = useChatClient();
  return useCallback(
    (body, quickReplyKey) =>
      outbox.enqueueMessage({ conversationId, clientId: randomUUID(), body, quickReplyKey }),
    [outbox, conversationId],
  );
}
