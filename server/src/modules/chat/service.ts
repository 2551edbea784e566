import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/errors.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { publishFrames } from '../../realtime/events.ts';
import { enqueueMessageDelivery } from '../notifications/deliveryQueue.ts';
import {
  findMessageByClientId,
  findMessages,
  insertMessage,
  updateMessagesRead,
} from './messageQueries.ts';
import {
  findConversation,
  findConversations,
  isConversationMember,
  lockConversation,
} from './queries.ts';
import type {
  Conversation,
  ConversationQuery,
  Message,
  MessageInput,
  MessagePage,
  MessageQuery,
  ReadReceipt,
} from './schemas.ts';

const MESSAGE_PAGE_SIZE = 30;

// Also the answer to a non-member, who must not learn that the conversation exists.
function createNotFoundError(conversationId: string): ApiError {
  return new ApiError('not_found', `conversation ${conversationId} does not exist`);
}

export async function listConversations(
  { preparedDb, clock }: AppContext,
  userId: string,
  query: ConversationQuery,
): Promise<Page<Conversation>> {
  return buildPage(
    await findConversations(preparedDb, userId, query, clock.now()),
    (conversation) => [conversation.lastMessageAt, conversation.id],
    (conversation) => conversation,
  );
}

export async function getConversation(
  { preparedDb, clock }: AppContext,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const conversation = await findConversation(preparedDb, userId, conversationId, clock.now());
  if (!conversation) throw createNotFoundError(conversationId);
  return conversation;
}

export async function listMessages(
  { preparedDb }: AppContext,
  userId: string,
  conversationId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  if (!(await isConversationMember(preparedDb, conversationId, userId))) {
    throw createNotFoundError(conversationId);
  }
  const rows = await findMessages(preparedDb, conversationId, query, MESSAGE_PAGE_SIZE + 1);
  const messages = rows.slice(0, MESSAGE_PAGE_SIZE);
  const cursorMessage = rows.length > MESSAGE_PAGE_SIZE ? messages.at(-1) : undefined;
  return {
    items: messages.toSorted((first, second) => first.sequenceNumber - second.sequenceNumber),
    nextCursor: cursorMessage?.sequenceNumber ?? null,
  };
}

/** A message that was stored is acknowledged again, even if the conversation is now read-only. */
async function getResentMessage(
  db: Database,
  senderId: string,
  input: MessageInput,
): Promise<Message> {
  const message = await findMessageByClientId(db, senderId, input.clientId);
  if (message) return message;
  throw new ApiError('conversation_read_only', `conversation ${input.conversationId} is read-only`);
}

export async function sendMessage(
  context: AppContext,
  senderId: string,
  input: MessageInput,
): Promise<Message> {
  const { conversationId, clientId, body, quickReplyKey } = input;
  await context.rateLimiter.consumePoints('messages', senderId);

  return context.preparedDb.transaction().execute(async (transaction) => {
    const conversation = await lockConversation(transaction, conversationId, senderId);
    if (!conversation) throw createNotFoundError(conversationId);
    if (conversation.isReadOnly) return getResentMessage(transaction, senderId, input);

    const recipientId = conversation.otherUserId;
    const message = await insertMessage(transaction, {
      conversationId,
      clientId,
      body,
      quickReplyKey,
      senderId,
      recipientId,
      sequenceNumber: conversation.lastSequenceNumber + 1,
      createdAt: context.clock.now(),
    });
    if (!message) return getResentMessage(transaction, senderId, input);

    await publishFrames(transaction, [
      { userIds: [senderId, recipientId], frame: { type: 'message:new', message } },
    ]);
    await enqueueMessageDelivery(transaction, { ...message, recipientId });
    return message;
  });
}

/** Changes only messages that `readerId` received, so a non-member's receipt has no effect. */
export async function markMessagesRead(
  { preparedDb, clock }: AppContext,
  readerId: string,
  receipt: ReadReceipt,
): Promise<void> {
  // Not a transaction: commits that contain a NOTIFY wait for the disk one at a time, so receipts
  // would delay messages. If the frame is lost, the next history fetch has readAt.
  const lastMessage = await updateMessagesRead(preparedDb, readerId, receipt, clock.now());
  if (!lastMessage) return;

  const { senderId, sequenceNumber } = lastMessage;
  const { conversationId } = receipt;
  await publishFrames(preparedDb, [
    {
      userIds: [readerId, senderId],
      frame: { type: 'message:read', conversationId, sequenceNumber, readerId },
    },
  ]);
}
