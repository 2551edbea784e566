import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Locale } from '../../http/schemas.ts';
import type { DisplayStatus } from '../applications/schemas.ts';
import { selectDisplayStatus } from '../applications/statusQueries.ts';
import { messagePreview } from '../chat/messageQueries.ts';
import { isReadOnly } from '../chat/queries.ts';
import type { QuickReplyKey } from '../chat/schemas.ts';
import type { JobSummary } from '../jobs/schemas.ts';
import { buildCurrentStatus } from '../jobs/queries/statusQueries.ts';
import { selectJobSummary } from '../jobs/queries/summaryQueries.ts';
import { buildCanInteract } from '../moderation/interactionQueries.ts';
import type { NotificationTopic, UserSummary } from '../users/schemas.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import { NOTIFICATION_COLUMNS } from './queries.ts';
import type { Notification } from './schemas.ts';

export interface Recipient {
  id: string;
  email: string | null;
  locale: Locale;
  timeZone: string;
  isPushEnabled: boolean;
  isEmailEnabled: boolean;
  mutedTopics: NotificationTopic[];
}

export interface UnreadNotification extends Notification {
  recipient: Recipient | null;
  /** The status of each party's application to the job; null for a party that has none. */
  recipientStatus: DisplayStatus | null;
  actorStatus: DisplayStatus | null;
  /** The job is open, and the recipient can find it. */
  isJobAvailable: boolean;
}

export interface UnreadMessage {
  conversationId: string;
  body: string;
  preview: string;
  quickReplyKey: QuickReplyKey | null;
  job: JobSummary;
  sender: UserSummary;
  recipient: Recipient | null;
}

/** Null for a deleted or suspended user. */
function selectRecipient(userIdRef: string): RawBuilder<Recipient | null> {
  return sql`(
    SELECT json_build_object(
      'id', users.id,
      'email', (SELECT email FROM accounts WHERE id = users.auth_id),
      'locale', users.locale,
      'timeZone', (SELECT time_zone FROM places WHERE id = users.home_place_id),
      'isPushEnabled', users.is_push_enabled,
      'isEmailEnabled', users.is_email_enabled,
      'mutedTopics', users.muted_topics
    )
    FROM users
    WHERE users.id = ${sql.ref(userIdRef)}
      AND users.deleted_at IS NULL
      AND users.suspended_at IS NULL
  )`;
}

function selectIsJobAvailable(now: Date): RawBuilder<boolean> {
  const canInteract = buildCanInteract(sql.ref('notifications.userId'), sql.ref('jobs.employerId'));
  return sql`(
    SELECT ${buildCurrentStatus(now)} = 'open' AND ${canInteract}
    FROM jobs WHERE jobs.id = notifications.job_id
  )`;
}

export function findUnreadNotifications(
  db: Database,
  notificationIds: string[],
  now: Date,
): Promise<UnreadNotification[]> {
  return db
    .selectFrom('notifications')
    .select([
      ...NOTIFICATION_COLUMNS,
      selectRecipient('notifications.userId').as('recipient'),
      selectDisplayStatus('notifications.jobId', 'notifications.userId', now).as('recipientStatus'),
      selectDisplayStatus('notifications.jobId', 'notifications.actorId', now).as('actorStatus'),
      selectIsJobAvailable(now).as('isJobAvailable'),
    ])
    .where('id', 'in', notificationIds)
    .where('readAt', 'is', null)
    .execute();
}

/** Ignores withdrawn applications. */
export async function findFirstApplicantId(
  db: Database,
  jobId: string,
): Promise<string | undefined> {
  const application = await db
    .selectFrom('applications')
    .select('workerId')
    .where('jobId', '=', jobId)
    .where('status', '<>', 'withdrawn')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return application?.workerId;
}

/** Ignores a message that was removed, or whose conversation has become read-only. */
function findUnreadMessageWhere(
  db: Database,
  condition: Expression<SqlBool>,
): Promise<UnreadMessage | undefined> {
  return db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select([
      'messages.conversationId',
      'messages.body',
      messagePreview.as('preview'),
      'messages.quickReplyKey',
      selectJobSummary('conversations.jobId').as('job'),
      selectUserSummary('messages.senderId').as('sender'),
      selectRecipient('messages.recipientId').as('recipient'),
    ])
    .where(condition)
    .where('messages.readAt', 'is', null)
    .where('messages.isRemoved', '=', false)
    .where((eb) => eb.not(isReadOnly))
    .orderBy('messages.sequenceNumber')
    .limit(1)
    .executeTakeFirst();
}

export function findUnreadMessage(
  db: Database,
  messageId: string,
): Promise<UnreadMessage | undefined> {
  return findUnreadMessageWhere(db, sql`messages.id = ${messageId}`);
}

export function findFirstUnreadMessage(
  db: Database,
  conversationId: string,
  recipientId: string,
): Promise<UnreadMessage | undefined> {
  return findUnreadMessageWhere(
    db,
    sql`messages.conversation_id = ${conversationId} AND messages.recipient_id = ${recipientId}`,
  );
}
