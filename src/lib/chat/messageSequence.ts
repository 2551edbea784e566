import type { Message } from '../api/models';

// A thread is an array of messages in ascending `sequenceNumber`. The server numbers each
// conversation's messages 1, 2, 3, ..., so a skipped number is a message that this device lacks.

/** An incoming message replaces the stored one, but a stale copy cannot undo `readAt`. */
export function mergeMessages(thread: Message[], incomingMessages: Message[]): Message[] {
  const messagesByNumber = new Map(thread.map((message) => [message.sequenceNumber, message]));
  for (const message of incomingMessages) {
    const readAt = message.readAt ?? messagesByNumber.get(message.sequenceNumber)?.readAt ?? null;
    messagesByNumber.set(message.sequenceNumber, { ...message, readAt });
  }
  return [...messagesByNumber.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** Returns the `sequenceNumber` that precedes the first gap, or null for a contiguous thread. */
export function findGapStart(thread: Message[]): number | null {
  const messageBeforeGap = thread.find((message, index) => {
    const nextMessage = thread[index + 1];
    return nextMessage !== undefined && nextMessage.sequenceNumber > message.sequenceNumber + 1;
  });
  return messageBeforeGap?.sequenceNumber ?? null;
}

export interface ReadReceipt {
  readerId: string;
  sequenceNumber: number;
  readAt: string;
}

export function applyReadReceipt(thread: Message[], receipt: ReadReceipt): Message[] {
  return thread.map((message) => {
    const isNewlyRead =
      message.readAt === null &&
      message.senderId !== receipt.readerId &&
      message.sequenceNumber <= receipt.sequenceNumber;
    return isNewlyRead ? { ...message, readAt: receipt.readAt } : message;
  });
}

/**
 * Returns the `sequenceNumber` that `userId` should report as read, or null if there is none.
 * A thread with a gap has none, since a receipt would also cover the messages not yet shown.
 */
export function findLastUnreadNumber(thread: Message[], userId: string): number | null {
  if (findGapStart(thread) !== null) return null;
  const lastReceivedMessage = thread.findLast((message) => message.senderId !== userId);
  return lastReceivedMessage?.readAt === null ? lastReceivedMessage.sequenceNumber : null;
}
