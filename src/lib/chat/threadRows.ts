import { isSameDay } from 'date-fns/isSameDay';

import type { Message, QuickReplyKey } from '../api/models';
import { toCalendarDate, type CalendarDate } from '../utils/calendarDate';
import type { OutboxEntry } from './outboxStorage';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

export type MessageStatus = 'received' | 'pending' | 'failed' | 'sent' | 'read';

/** Every field is a primitive, so a memoized row component re-renders only when one changes. */
export interface ThreadRow {
  /** Null until the server has stored the message. */
  messageId: string | null;
  senderId: string;
  clientId: string;
  body: string;
  quickReplyKey: QuickReplyKey | null;
  isRemoved: boolean;
  createdAt: string;
  status: MessageStatus;
  /** Set on the first message of each day. */
  separatorDate: CalendarDate | null;
  /** Consecutive messages share one line with the time and status, below the last of them. */
  isLastInGroup: boolean;
}

/** The same before and after the ack, so the row is not remounted. */
export function getThreadRowKey(row: Pick<ThreadRow, 'senderId' | 'clientId'>): string {
  return `${row.senderId}:${row.clientId}`;
}

function buildStoredRows(thread: Message[], userId: string): ThreadRow[] {
  const lastReadNumber =
    thread.findLast((message) => message.senderId === userId && message.readAt !== null)
      ?.sequenceNumber ?? 0;

  function getStatus(message: Message): MessageStatus {
    if (message.senderId !== userId) return 'received';
    return message.sequenceNumber <= lastReadNumber ? 'read' : 'sent';
  }

  function isSameGroup(message: Message, nextMessage: Message): boolean {
    const intervalMs = Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt);
    return getStatus(message) === getStatus(nextMessage) && intervalMs <= MAX_GROUP_INTERVAL_MS;
  }

  return thread.map((message, index) => {
    const { id, senderId, clientId, body, quickReplyKey, isRemoved, createdAt } = message;
    const previousMessage = thread[index - 1];
    const nextMessage = thread[index + 1];
    const isFirstOfDay = !previousMessage || !isSameDay(previousMessage.createdAt, createdAt);
    return {
      messageId: id,
      senderId,
      clientId,
      body,
      quickReplyKey,
      isRemoved,
      createdAt,
      status: getStatus(message),
      separatorDate: isFirstOfDay ? toCalendarDate(new Date(createdAt)) : null,
      isLastInGroup: !nextMessage || !isSameGroup(message, nextMessage),
    };
  });
}

function buildUnsentRow({ message, createdAt, status }: OutboxEntry, userId: string): ThreadRow {
  return {
    messageId: null,
    senderId: userId,
    clientId: message.clientId,
    body: message.body,
    quickReplyKey: message.quickReplyKey ?? null,
    isRemoved: false,
    createdAt,
    status,
    separatorDate: null,
    isLastInGroup: true,
  };
}

/** Lists the stored messages in the server's order, then the unsent ones in the outbox's order. */
export function buildThreadRows(
  thread: Message[],
  entries: OutboxEntry[],
  userId: string,
): ThreadRow[] {
  const storedRows = buildStoredRows(thread, userId);
  const storedKeys = new Set(storedRows.map(getThreadRowKey));
  const unsentRows = entries
    .map((entry) => buildUnsentRow(entry, userId))
    .filter((row) => !storedKeys.has(getThreadRowKey(row)));
  return [...storedRows, ...unsentRows];
}
