import { noop, type QueryClient } from '@tanstack/react-query';

import type { Conversation, Message } from '../api/models';
import { applyReadReceipt, findGapStart, mergeMessages, type ReadReceipt } from './messageSequence';

const RETAINED_MESSAGE_COUNT = 50;

export const messageKeys = {
  all: ['messages'] as const,
  thread: (conversationId: string) => ['messages', conversationId] as const,
};

/** With neither bound, the range is the latest page. */
export interface MessageRange {
  afterSequenceNumber?: number;
  beforeSequenceNumber?: number;
}

export type FetchMessages = (conversationId: string, range: MessageRange) => Promise<Message[]>;

interface ThreadCacheOptions {
  queryClient: QueryClient;
  fetchMessages: FetchMessages;
  onMessagesAdded: (messages: Message[]) => void;
}

/**
 * Keeps each conversation's messages in the query cache. History and live messages are always
 * merged into it, so the order in which they arrive does not matter.
 */
export class ThreadCache {
  constructor(private readonly options: ThreadCacheOptions) {
    // A default, so that a thread that was received but never opened is also readable offline.
    options.queryClient.setQueryDefaults(messageKeys.all, { meta: { isPersisted: true } });
  }

  getThread(conversationId: string): Message[] {
    return this.options.queryClient.getQueryData(messageKeys.thread(conversationId)) ?? [];
  }

  addMessages(conversationId: string, messages: Message[]): void {
    this.setThread(conversationId, mergeMessages(this.getThread(conversationId), messages));
    this.options.onMessagesAdded(messages);
  }

  addReadReceipt(conversationId: string, receipt: ReadReceipt): void {
    const thread = this.getThread(conversationId);
    if (thread.length > 0) this.setThread(conversationId, applyReadReceipt(thread, receipt));
  }

  /** Fetches the latest page, which also refreshes `readAt` and `isRemoved`, then every gap. */
  async syncThread(conversationId: string): Promise<Message[]> {
    await this.loadRange(conversationId, {});

    let gapStart = findGapStart(this.getThread(conversationId));
    while (gapStart !== null) {
      await this.loadRange(conversationId, { afterSequenceNumber: gapStart });
      const nextGapStart = findGapStart(this.getThread(conversationId));
      if (nextGapStart === gapStart) {
        throw new Error(`The server returned no message with sequenceNumber ${gapStart + 1}`);
      }
      gapStart = nextGapStart;
    }
    return this.getThread(conversationId);
  }

  /** Fetches a thread that lacks unread messages. A failure is ignored: opening it fetches too. */
  prefetchUnreadMessages({ id, otherUser, unreadCount }: Conversation): void {
    const unreadMessages = this.getThread(id).filter(
      (message) => message.senderId === otherUser.id && message.readAt === null,
    );
    if (unreadMessages.length >= unreadCount) return;

    this.options.queryClient
      .query({ queryKey: messageKeys.thread(id), queryFn: () => this.syncThread(id) })
      .catch(noop);
  }

  loadOlderMessages(conversationId: string): Promise<void> {
    const [oldestMessage] = this.getThread(conversationId);
    return this.loadRange(conversationId, { beforeSequenceNumber: oldestMessage?.sequenceNumber });
  }

  /** Drops old history, so that one long thread cannot fill the persisted cache. */
  trimThread(conversationId: string): void {
    const thread = this.getThread(conversationId);
    if (thread.length <= RETAINED_MESSAGE_COUNT) return;
    this.setThread(conversationId, thread.slice(-RETAINED_MESSAGE_COUNT));
  }

  private async loadRange(conversationId: string, range: MessageRange): Promise<void> {
    this.addMessages(conversationId, await this.options.fetchMessages(conversationId, range));
  }

  private setThread(conversationId: string, thread: Message[]): void {
    this.options.queryClient.setQueryData(messageKeys.thread(conversationId), thread);
  }
}
