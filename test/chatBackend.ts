import { waitFor } from '@testing-library/react-native';

import type { Conversation } from '../src/lib/api/models';
import { saveOutboxEntries, type OutboxEntry } from '../src/lib/chat/outboxStorage';
import type { SocketService } from '../src/lib/services/socket';
import { buildConversation } from './builders';
import { createFakeApi, type FakeApi } from './fakes/api';
import { InMemorySocketServer } from './InMemorySocketServer';

export const EMPLOYER_MESSAGE = {
  conversationId: 'conversation-1',
  senderId: 'employer-1',
  body: 'Can you start at 7?',
};

export interface ChatBackend {
  api: FakeApi;
  server: InMemorySocketServer;
  services: { socket: SocketService };
  waitUntilConnected: () => Promise<void>;
}

function parseOptionalNumber(value: unknown): number | undefined {
  return value === undefined ? undefined : Number(value);
}

/** Creates a fake API and a socket server that share one message history, for `worker-1`. */
export function createChatBackend(conversation: Conversation = buildConversation()): ChatBackend {
  const server = new InMemorySocketServer();
  const api = createFakeApi();
  api.on('GET /conversations/{id}', conversation);
  api.on('GET /conversations/{id}/messages', ({ params, query }) => ({
    items: server.listMessages(params.id!, {
      afterSequenceNumber: parseOptionalNumber(query.afterSequenceNumber),
      beforeSequenceNumber: parseOptionalNumber(query.beforeSequenceNumber),
    }),
    nextCursor: null,
  }));

  const socket: SocketService = {
    openConnection: (url, _token, handlers) => server.openConnection(url, 'worker-1', handlers),
  };

  return {
    api,
    server,
    services: { socket },
    waitUntilConnected: () => waitFor(() => expect(server.connectionCount).toBe(1)),
  };
}

interface UnsentMessage {
  body: string;
  status?: OutboxEntry['status'];
  conversationId?: string;
}

/** Uses `body` as the `clientId` too. */
export function buildOutboxEntry({
  body,
  status = 'pending',
  conversationId = 'conversation-1',
}: UnsentMessage): OutboxEntry {
  const message = { conversationId, clientId: body, body };
  return { message, status, createdAt: '2027-01-14T09:00', timeoutCount: 0 };
}

/** Stores the outbox of `worker-1`, as an earlier run of the app would have. */
export function saveUnsentMessages(...messages: UnsentMessage[]): Promise<void> {
  return saveOutboxEntries('worker-1', messages.map(buildOutboxEntry));
}

export function saveFailedMessage(body: string): Promise<void> {
  return saveUnsentMessages({ body, status: 'failed' });
}
