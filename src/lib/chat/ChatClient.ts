import type { QueryClient } from '@tanstack/react-query';

import { markCachedConversationRead, setCachedLastMessage } from '../api/conversationCache';
import type { Message } from '../api/models';
import { restartQueries } from '../api/restartQueries';
import { findGapStart } from './messageSequence';
import { Outbox } from './Outbox';
import type { SocketClient, SocketEvent } from './SocketClient';
import { messageKeys, ThreadCache, type FetchMessages } from './ThreadCache';

type AckFrame = Extract<SocketEvent, { type: 'message:ack' }>;
type ReadFrame = Extract<SocketEvent, { type: 'message:read' }>;

interface ChatClientOptions {
  userId: string;
  socket: SocketClient;
  queryClient: QueryClient;
  fetchMessages: FetchMessages;
  onStorageError: (error: Error) => void;
}

/** Routes one account's socket events to its outbox, its cached threads and its cached inbox. */
export class ChatClient {
  readonly userId: string;
  readonly socket: SocketClient;
  readonly outbox: Outbox;
  readonly threads: ThreadCache;
  private readonly queryClient: QueryClient;
  /** The `sequenceNumber` of each conversation's receipt that the server has not echoed yet. */
  private readonly pendingReceipts = new Map<string, number>();
  private isStarted = false;

  constructor({ userId, socket, queryClient, fetchMessages, onStorageError }: ChatClientOptions) {
    this.userId = userId;
    this.socket = socket;
    this.queryClient = queryClient;
    this.outbox = new Outbox({ userId, socket, onStorageError });
    this.threads = new ThreadCache({
      queryClient,
      fetchMessages,
      onMessagesAdded: (messages) => this.removeDeliveredEntries(messages),
    });
    socket.subscribe((event) => this.handleSocketEvent(event));
  }

  start(): void {
    this.isStarted = true;
    void this.outbox.store.restoreEntries();
    this.socket.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.socket.disconnect();
  }

  sendReadReceipt(conversationId: string, sequenceNumber: number): void {
    markCachedConversationRead(this.queryClient, conversationId, sequenceNumber);
    this.pendingReceipts.set(conversationId, sequenceNumber);
    this.socket.sendFrame({ type: 'message:read', conversationId, sequenceNumber });
  }

  private handleSocketEvent(event: SocketEvent): void {
    if (event.type === 'connected') this.handleConnected();
    if (event.type === 'message:ack') this.handleAck(event);
    if (event.type === 'message:new') this.addLiveMessage(event.message);
    if (event.type === 'message:read') this.handleReadReceipt(event);
    // Last, because `handleAck` reads the entry that the outbox removes.
    this.outbox.handleSocketEvent(event);
  }

  private handleConnected(): void {
    this.pendingReceipts.forEach((sequenceNumber, conversationId) =>
      this.sendReadReceipt(conversationId, sequenceNumber),
    );
    void restartQueries(this.queryClient, messageKeys.all);
  }

  /** Moves the entry into its thread, so that it stays visible until `message:new` replaces it. */
  private handleAck({ clientId, id, sequenceNumber }: AckFrame): void {
    const message = this.outbox.findEntry(clientId)?.message;
    if (!message) return;
    this.addLiveMessage({
      ...message,
      id,
      sequenceNumber,
      senderId: this.userId,
      quickReplyKey: message.quickReplyKey ?? null,
      isRemoved: false,
      createdAt: new Date().toISOString(),
      readAt: null,
    });
  }

  private handleReadReceipt({ conversationId, readerId, sequenceNumber }: ReadFrame): void {
    const readAt = new Date().toISOString();
    this.threads.addReadReceipt(conversationId, { readerId, sequenceNumber, readAt });
    if (readerId === this.userId && this.pendingReceipts.get(conversationId) === sequenceNumber) {
      this.pendingReceipts.delete(conversationId);
    }
  }

  private addLiveMessage(message: Message): void {
    const { conversationId } = message;
    this.threads.addMessages(conversationId, [message]);
    setCachedLastMessage(this.queryClient, message);
    if (findGapStart(this.threads.getThread(conversationId)) !== null) {
      void restartQueries(this.queryClient, messageKeys.thread(conversationId));
    }
  }

  private removeDeliveredEntries(messages: Message[]): void {
    // A response that arrives after sign-out must not save the deleted outbox again.
    if (!this.isStarted) return;
    for (const message of messages) {
      if (message.senderId === this.userId) this.outbox.removeEntry(message.clientId);
    }
  }
}
