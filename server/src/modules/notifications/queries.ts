import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { PAGE_SIZE, type TimestampCursor } from '../../http/pagination.ts';
import { selectJobSummary } from '../jobs/queries/summaryQueries.ts';
import type { UserSummary } from '../users/schemas.ts';
import { selectUserSummary } from '../users/summaryQueries.ts';
import type { Notification, NotificationInput, ReadFilter, UnreadCounts } from './schemas.ts';

export interface InsertedNotification extends Notification {
  userId: string;
}

const actor: RawBuilder<UserSummary | null> = selectUserSummary('notifications.actorId');

export const NOTIFICATION_COLUMNS = [
  'notifications.id',
  'notifications.kind',
  selectJobSummary('notifications.jobId').as('job'),
  actor.as('actor'),
  'notifications.createdAt',
  'notifications.readAt',
] as const;

/** Skips deleted users. */
export function insertNotifications(
  db: Database,
  inputs: NotificationInput[],
  now: Date,
): Promise<InsertedNotification[]> {
  // One JSON parameter, because a statement takes at most 65,535 parameters.
  const rows = sql`
    SELECT input.*, ${now}::timestamptz
    FROM json_to_recordset(${JSON.stringify(inputs)})
      AS input("userId" uuid, kind notification_kind, "jobId" uuid, "actorId" uuid)
    WHERE (SELECT deleted_at FROM users WHERE id = input."userId") IS NULL
  `;
  return db
    .insertInto('notifications')
    .columns(['userId', 'kind', 'jobId', 'actorId', 'createdAt'])
    .expression(rows)
    .returning([...NOTIFICATION_COLUMNS, 'userId'])
    .execute();
}

export function findNotifications(
  db: Database,
  userId: string,
  cursor: TimestampCursor,
): Promise<Notification[]> {
  let query = db
    .selectFrom('notifications')
    .select(NOTIFICATION_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(...cursor)));
  }
  return query.execute();
}

/** Returns false if no unread notification matched. */
export async function updateNotificationsRead(
  db: Database,
  userId: string,
  { notificationId, jobId }: ReadFilter,
  now: Date,
): Promise<boolean> {
  let query = db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  if (notificationId) query = query.where('id', '=', notificationId);
  if (jobId) query = query.where('jobId', '=', jobId);
  const { numUpdatedRows } = await query.executeTakeFirst();
  return numUpdatedRows > 0;
}

export function findUnreadCounts(db: Database, userId: string): Promise<UnreadCounts> {
  const messageCount = sql<number>`(
    SELECT count(*) FROM messages WHERE recipient_id = ${userId} AND read_at IS NULL
  )`;
  const notificationCount = sql<number>`(
    SELECT count(*) FROM notifications WHERE user_id = ${userId} AND read_at IS NULL
  )`;
  return db
    .selectNoFrom([messageCount.as('messageCount'), notificationCount.as('notificationCount')])
    .executeTakeFirstOrThrow();
}

/** Deletes at most `limit` notifications, and returns how many it deleted. */
export async function deleteNotificationsBefore(
  db: Database,
  time: Date,
  limit: number,
): Promise<number> {
  const ids = db
    .selectFrom('notifications')
    .select('id')
    .where('createdAt', '<', time)
    .limit(limit);
  const result = await db.deleteFrom('notifications').where('id', 'in', ids).executeTakeFirst();
  return Number(result.numDeletedRows);
}
