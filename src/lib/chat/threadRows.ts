import { isSameDay } from 'date-fns/isSameDay';

import type { Message, QuickReplyKey } from '../api/models';
import { toCalendarDate, type CalendarDate } from '../utils/calendarDate';
import type { OutboxEntry } from './outboxStorage';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

export type MessageStatus = 'received' | 'pending' | 'failed' | 'sent' | 'read';

/** The fields that a stored message and an outbox entry have in common. */
interface ThreadItem {
  /** Null until the server has stored the message. */
  messageId: string | null;
  senderId: string;
  clientId: string;
  body: string;
  quickReplyKey: QuickReplyKey | null;
  isRemoved: boolean;
  createdAt: string;
  status: MessageStatus;
}

/** Every field is a primitive, so a memoized row component re-renders only when one changes. */
export interface ThreadRow extends ThreadItem {
  /** Set on the first message of each day. */
  separatorDate: CalendarDate | null;
  /** Consecutive messages share one line with the time and status, below the last of them. */
  isLastInGroup: boolean;
}

/** The same before and after the ack, so the row is not remounted. */
export function getThreadRowKey(row: Pick<ThreadRow, 'senderId' | 'clientId'>): string {
  return `${row.senderId}:${row.clientId}`;
}

function buildStoredItems(thread: Message[], userId: string): ThreadItem[] {
  const lastReadNumber =
    thread.findLast((message) => message.senderId === userId && message.readAt !== null)
      ?.sequenceNumber ?? 0;

  function getStatus(message: Message): MessageStatus {
    if (message.senderId !== userId) return 'received';
    return message.sequenceNumber <= lastReadNumber ? 'read' : 'sent';
  }

  return thread.map((message) => ({
    messageId: message.id,
    senderId: message.senderId,
    clientId: message.clientId,
    body: message.body,
    quickReplyKey: message.quickReplyKey,
    isRemoved: message.isRemoved,
    createdAt: message.createdAt,
    status: getStatus(message),
  }));
}

function buildUnsentItem({ message, createdAt, status }: OutboxEntry, userId: string): ThreadItem {
  return {
    messageId: null,
    senderId: userId,
    clientId: message.clientId,
    body: message.body,
    quickReplyKey: message.quickReplyKey ?? null,
    isRemoved: false,
    createdAt,
    status,
  };
}

function isSameGroup(item: ThreadItem, nextItem: ThreadItem): boolean {
  return (
    item.status === nextItem.status &&
    isSameDay(item.createdAt, nextItem.createdAt) &&
    Date.parse(nextItem.createdAt) - Date.parse(item.createdAt) <= MAX_GROUP_INTERVAL_MS
  );
}

/** Lists the stored messages in the server's order, then the unsent ones in the outbox's order. */
export function buildThreadRows(
  thread: Message[],
  entries: OutboxEntry[],
  userId: string,
): ThreadRow[] {
  const storedKeys = new Set(thread.map(getThreadRowKey));
  const unsentItems = entries
    .map((entry) => buildUnsentItem(entry, userId))
    .filter((item) => !storedKeys.has(getThreadRowKey(item)));
  const items = [...buildStoredItems(thread, userId), ...unsentItems];

  return items.map((item, index) => {
    const previousItem = items[index - 1];
    const nextItem = items[index + 1];
    const isFirstOfDay = !previousItem || !isSameDay(previousItem.createdAt, item.createdAt);
    return {
      ...item,
      separatorDate: isFirstOfDay ? toCalendarDate(new Date(item.createdAt)) : null,
      isLastInGroup: !nextItem || !isSameGroup(item, nextItem),
    };
  });
}
