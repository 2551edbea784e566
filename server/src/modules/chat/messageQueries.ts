import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Message, MessageInput, MessageQuery, QuickReplyKey, ReadReceipt } from './schemas.ts';

const PREVIEW_LENGTH = 120;

interface NewMessage extends MessageInput {
  senderId: string;
  recipientId: string;
  sequenceNumber: number;
  createdAt: Date;
}

interface InsertedMessage extends Message {
  /** The recipient had read everything else in the conversation. */
  isFirstUnread: boolean;
}

// Also empty when an outer join found no message.
const visibleBody = sql<string>`CASE WHEN NOT messages.is_removed THEN messages.body ELSE '' END`;

export const messagePreview = sql<string>`left(${visibleBody}, ${PREVIEW_LENGTH})`;

export const visibleQuickReplyKey = sql<QuickReplyKey | null>`
  CASE WHEN NOT messages.is_removed THEN messages.quick_reply_key END
`;

const MESSAGE_COLUMNS = [
  'id',
  'conversationId',
  'senderId',
  'clientId',
  'sequenceNumber',
  visibleBody.as('body'),
  visibleQuickReplyKey.as('quickReplyKey'),
  'isRemoved',
  'createdAt',
  'readAt',
] as const;

/** Returns undefined if the sender has already used `message.clientId`. */
export function insertMessage(
  db: Database,
  message: NewMessage,
): Promise<InsertedMessage | undefined> {
  const { conversationId, recipientId, sequenceNumber, createdAt } = message;
  // A statement does not see the row that it inserts.
  const isFirstUnread = sql<boolean>`NOT EXISTS (
    SELECT FROM messages
    WHERE recipient_id = ${recipientId} AND conversation_id = ${conversationId} AND read_at IS NULL
  )`;
  return db
    .with('inserted', (query) =>
      query
        .insertInto('messages')
        .values(message)
        .onConflict((conflict) => conflict.columns(['senderId', 'clientId']).doNothing())
        .returning(MESSAGE_COLUMNS),
    )
    .with('updated', (query) =>
      query
        .updateTable('conversations')
        .from('inserted')
        .set({ lastSequenceNumber: sequenceNumber, lastMessageAt: createdAt })
        .whereRef('conversations.id', '=', 'inserted.conversationId'),
    )
    .selectFrom('inserted')
    .selectAll()
    .select(isFirstUnread.as('isFirstUnread'))
    .executeTakeFirst();
}

export function findMessageByClientId(
  db: Database,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  return db
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

/** Ascending from `afterSequenceNumber` if that is given, otherwise descending. */
export function findMessages(
  db: Database,
  conversationId: string,
  { afterSequenceNumber, beforeSequenceNumber }: MessageQuery,
  limit: number,
): Promise<Message[]> {
  let query = db
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('conversationId', '=', conversationId)
    .orderBy('sequenceNumber', afterSequenceNumber === undefined ? 'desc' : 'asc')
    .limit(limit);
  if (afterSequenceNumber !== undefined) {
    query = query.where('sequenceNumber', '>', afterSequenceNumber);
  }
  if (beforeSequenceNumber !== undefined) {
    query = query.where('sequenceNumber', '<', beforeSequenceNumber);
  }
  return query.execute();
}

/** Returns the last message that this call changed, or undefined if all were already read. */
export function updateMessagesRead(
  db: Database,
  readerId: string,
  { conversationId, sequenceNumber }: ReadReceipt,
  now: Date,
): Promise<Pick<Message, 'senderId' | 'sequenceNumber'> | undefined> {
  return db
    .with('updated', (query) =>
      query
        .updateTable('messages')
        .set({ readAt: now })
        .where('recipientId', '=', readerId)
        .where('conversationId', '=', conversationId)
        .where('sequenceNumber', '<=', sequenceNumber)
        .where('readAt', 'is', null)
        .returning(['senderId', 'sequenceNumber']),
    )
    .selectFrom('updated')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}
