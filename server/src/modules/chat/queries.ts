import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { selectDisplayStatus } from '../applications/statusQueries.ts';
import { selectJobSummary } from '../jobs/queries/summaryQueries.ts';
import { buildCanInteract } from '../moderation/interactionQueries.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import { messagePreview, visibleQuickReplyKey } from './messageQueries.ts';
import type { Conversation, ConversationQuery } from './schemas.ts';

interface Membership {
  otherUserId: string;
  lastSequenceNumber: number;
  isReadOnly: boolean;
}

/** Reads the `conversations` table of the enclosing statement. */
export const isReadOnly = sql<boolean>`NOT ${buildCanInteract(
  sql.ref('conversations.workerId'),
  sql.ref('conversations.employerId'),
)}`;

function buildIsMember(userId: string): RawBuilder<boolean> {
  return sql`${userId} IN (conversations.worker_id, conversations.employer_id)`;
}

function buildOtherUserId(userId: string): RawBuilder<string> {
  return sql`CASE WHEN worker_id = ${userId} THEN employer_id ELSE worker_id END`;
}

export async function insertConversation(
  db: Database,
  conversation: Pick<Conversation, 'jobId' | 'workerId' | 'employerId'>,
  now: Date,
): Promise<void> {
  const { jobId, workerId, employerId } = conversation;
  await db
    .insertInto('conversations')
    .values({ jobId, workerId, employerId, lastMessageAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isConversationMember(
  db: Database,
  conversationId: string,
  userId: string,
): Promise<boolean> {
  const conversation = await db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .where(buildIsMember(userId))
    .executeTakeFirst();
  return conversation !== undefined;
}

/** The lock makes sequence numbers gapless, and makes messages commit in their order. */
export function lockConversation(
  transaction: Database,
  conversationId: string,
  userId: string,
): Promise<Membership | undefined> {
  return transaction
    .selectFrom('conversations')
    .select([
      'lastSequenceNumber',
      buildOtherUserId(userId).as('otherUserId'),
      isReadOnly.as('isReadOnly'),
    ])
    .where('id', '=', conversationId)
    .where(buildIsMember(userId))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function findConversationsByIds(
  db: Database,
  userId: string,
  ids: RawBuilder<string>,
  now: Date,
): Promise<Conversation[]> {
  const conversations = db
    .selectFrom('conversations')
    .selectAll()
    .select(buildOtherUserId(userId).as('otherUserId'))
    .where('id', 'in', ids)
    .where(buildIsMember(userId));
  const unreadCount = sql<number>`(
    SELECT count(*) FROM messages
    WHERE recipient_id = ${userId} AND conversation_id = conversations.id AND read_at IS NULL
  )`;
  return db
    .selectFrom(conversations.as('conversations'))
    .leftJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.sequenceNumber', '=', 'conversations.lastSequenceNumber'),
    )
    .selectAll('conversations')
    .select([
      selectJobSummary('conversations.jobId').as('job'),
      selectUserSummary('conversations.otherUserId').as('otherUser'),
      selectDisplayStatus('conversations.jobId', 'conversations.workerId', now).as('displayStatus'),
      messagePreview.as('lastMessagePreview'),
      'messages.senderId as lastMessageSenderId',
      visibleQuickReplyKey.as('lastMessageQuickReplyKey'),
      unreadCount.as('unreadCount'),
      isReadOnly.as('isReadOnly'),
    ])
    .orderBy('conversations.lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .execute();
}

export async function findConversation(
  db: Database,
  userId: string,
  conversationId: string,
  now: Date,
): Promise<Conversation | undefined> {
  const [conversation] = await findConversationsByIds(db, userId, sql`(${conversationId})`, now);
  return conversation;
}

export function findConversations(
  db: Database,
  userId: string,
  { filter, cursor }: ConversationQuery,
  now: Date,
): Promise<Conversation[]> {
  let page = db
    .selectFrom('conversations')
    .select(['id', 'lastMessageAt'])
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    page = page.where((eb) => eb(eb.refTuple('lastMessageAt', 'id'), '<', eb.tuple(...cursor)));
  }
  if (filter === 'unread') {
    const unreadIds = db
      .selectFrom('messages')
      .select('conversationId')
      .where('recipientId', '=', userId)
      .where('readAt', 'is', null);
    page = page.where('id', 'in', unreadIds);
  }
  // One index scan per role, each of which stops after a page. An OR would read every row.
  const ids = sql<string>`(
    SELECT id
    FROM (${page.where('workerId', '=', userId)} UNION ALL ${page.where('employerId', '=', userId)}) AS own
    ORDER BY last_message_at DESC, id DESC
    LIMIT ${PAGE_SIZE + 1}
  )`;
  return findConversationsByIds(db, userId, ids, now);
}
