import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { buildPage, type Page, type TimestampCursor } from '../../http/pagination.ts';
import { publishFrames } from '../../realtime/events.ts';
import { enqueueNotificationDelivery } from './deliveryQueue.ts';
import {
  deleteNotificationsBefore,
  findNotifications,
  findUnreadCounts,
  insertNotifications,
  updateNotificationsRead,
} from './queries.ts';
import type { Notification, NotificationInput, ReadFilter, UnreadCounts } from './schemas.ts';

const RETENTION_HOURS = 90 * 24;
const DELETION_BATCH_SIZE = 5_000;

/** The rows, their frames and their delivery tasks all commit or roll back with `transaction`. */
export async function createNotifications(
  transaction: Database,
  inputs: NotificationInput[],
  now: Date,
): Promise<void> {
  if (inputs.length === 0) return;
  const notifications = await insertNotifications(transaction, inputs, now);
  await publishFrames(
    transaction,
    notifications.map((notification) => ({
      userIds: [notification.userId],
      frame: { type: 'notification:new', notification },
    })),
  );
  await enqueueNotificationDelivery(transaction, notifications, now);
}

export async function listNotifications(
  { preparedDb }: AppContext,
  userId: string,
  cursor: TimestampCursor,
): Promise<Page<Notification>> {
  return buildPage(
    await findNotifications(preparedDb, userId, cursor),
    (notification) => [notification.createdAt, notification.id],
    (notification) => notification,
  );
}

export async function markNotificationsRead(
  { db, clock }: AppContext,
  userId: string,
  filter: ReadFilter,
): Promise<void> {
  const hasChanged = await updateNotificationsRead(db, userId, filter, clock.now());
  if (!hasChanged) return;
  await publishFrames(db, [{ userIds: [userId], frame: { type: 'notification:read' } }]);
}

export function getUnreadCounts({ preparedDb }: AppContext, userId: string): Promise<UnreadCounts> {
  return findUnreadCounts(preparedDb, userId);
}

export async function deleteOldNotifications({ db, clock }: AppContext): Promise<void> {
  const cutoffTime = subHours(clock.now(), RETENTION_HOURS);
  let deletedCount;
  do {
    deletedCount = await deleteNotificationsBefore(db, cutoffTime, DELETION_BATCH_SIZE);
  } while (deletedCount === DELETION_BATCH_SIZE);
}
