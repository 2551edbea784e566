import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { ChatClient } from '../src/lib/chat/ChatClient';
import { SocketClient } from '../src/lib/chat/SocketClient';
import { messageKeys, type FetchMessages } from '../src/lib/chat/ThreadCache';
import { buildThreadRows } from '../src/lib/chat/threadRows';
import type { InMemorySocketServer } from './InMemorySocketServer';

export const CONVERSATION_ID = 'conversation-1';

export interface ChatDevice {
  client: ChatClient;
  /** Uses `body` as the `clientId` too. */
  sendMessage: (body: string, conversationId?: string) => void;
  /** The open conversation's rows, each as `body: status`. */
  getBubbles: () => string[];
  killApp: () => void;
}

interface ChatDeviceOptions {
  userId?: string;
  fetchMessages?: FetchMessages;
  onStorageError?: (error: Error) => void;
}

/** Runs the pending promises and the frames that have no delay. Requires fake timers. */
export async function flushFrames(): Promise<void> {
  await jest.advanceTimersByTimeAsync(50);
}

/** A `fetchMessages` without a network. */
export function rejectHistory(): Promise<never> {
  return Promise.reject(new Error('Network request failed'));
}

/** Starts a chat client with an empty query cache and `CONVERSATION_ID` open, without React. */
export function startChatDevice(
  server: InMemorySocketServer,
  options: ChatDeviceOptions = {},
): ChatDevice {
  const {
    userId = 'worker',
    fetchMessages = (conversationId, range) =>
      server.isReachable
        ? Promise.resolve(server.listMessages(conversationId, range))
        : rejectHistory(),
    onStorageError = jest.fn(),
  } = options;
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const socket = new SocketClient({ socketService: server, url: 'ws://api.test', token: userId });
  const client = new ChatClient({ userId, socket, queryClient, fetchMessages, onStorageError });
  const closeConversation = new QueryObserver(queryClient, {
    queryKey: messageKeys.thread(CONVERSATION_ID),
    queryFn: () => client.threads.syncThread(CONVERSATION_ID),
  }).subscribe(jest.fn());
  client.start();

  return {
    client,
    sendMessage: (body, conversationId = CONVERSATION_ID) =>
      client.outbox.enqueueMessage({ conversationId, clientId: body, body }),
    getBubbles: () =>
      buildThreadRows(
        client.threads.getThread(CONVERSATION_ID),
        client.outbox.store.getEntries(),
        userId,
      ).map((row) => `${row.body}: ${row.status}`),
    killApp: () => {
      closeConversation();
      client.stop();
    },
  };
}
