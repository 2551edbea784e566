import { addMinutes } from 'date-fns/addMinutes';
import { splitIntoBatches } from '../../batches.ts';
import type { Database } from '../../db/database.ts';
import { enqueueTasks, type Task } from '../../tasks/queue.ts';
import { isEmailedKind } from './deliveryRules.ts';
import type { InsertedNotification } from './queries.ts';
import type { Notification, NotificationKind } from './schemas.ts';

const EMAIL_DELAY_MINUTES = 5;
const PUSH_BATCH_SIZE = 100;
// These are created by the thousand, and must not delay the push for a hire or a message.
const BULK_KINDS: NotificationKind[] = ['job_alert', 'job_expired'];
const PRIORITIES = { push: 0, email: 1, bulkPush: 2 };

interface SentMessage {
  id: string;
  conversationId: string;
  recipientId: string;
  createdAt: Date;
  isFirstUnread: boolean;
}

export function buildPushTasks(
  notifications: Notification[],
  runAt: Date,
): Task<'pushNotifications'>[] {
  return splitIntoBatches(notifications, PUSH_BATCH_SIZE).map((batch) => {
    const isBulk = batch.every(({ kind }) => BULK_KINDS.includes(kind));
    return {
      name: 'pushNotifications',
      payload: { notificationIds: batch.map(({ id }) => id) },
      runAt,
      priority: isBulk ? PRIORITIES.bulkPush : PRIORITIES.push,
    };
  });
}

function buildNotificationEmailTask(
  notification: InsertedNotification,
): Task<'emailUnreadNotification'> {
  const { id, userId, kind, job, actor, createdAt } = notification;
  return {
    name: 'emailUnreadNotification',
    payload: { notificationId: id },
    runAt: addMinutes(createdAt, EMAIL_DELAY_MINUTES),
    priority: PRIORITIES.email,
    // Several edits of a job in quick succession send one email.
    key: [kind, job.id, userId, actor?.id].join(':'),
  };
}

function buildMessageEmailTask({
  conversationId,
  recipientId,
  createdAt,
}: SentMessage): Task<'emailUnreadMessage'> {
  return {
    name: 'emailUnreadMessage',
    payload: { conversationId, recipientId },
    runAt: addMinutes(createdAt, EMAIL_DELAY_MINUTES),
    priority: PRIORITIES.email,
    // Replaces the task of the previous first unread message, which has been read.
    key: `message_received:${conversationId}:${recipientId}`,
  };
}

export function enqueueNotificationDelivery(
  transaction: Database,
  notifications: InsertedNotification[],
  now: Date,
): Promise<void> {
  const emailTasks = notifications
    .filter(({ kind }) => isEmailedKind(kind))
    .map(buildNotificationEmailTask);
  return enqueueTasks(transaction, [...buildPushTasks(notifications, now), ...emailTasks]);
}

export function enqueueMessageDelivery(transaction: Database, message: SentMessage): Promise<void> {
  const pushTask: Task<'pushMessage'> = {
    name: 'pushMessage',
    payload: { messageId: message.id },
    runAt: message.createdAt,
    priority: PRIORITIES.push,
  };
  const emailTasks = message.isFirstUnread ? [buildMessageEmailTask(message)] : [];
  return enqueueTasks(transaction, [pushTask, ...emailTasks]);
}
