import { min } from 'date-fns/min';
import type { AppContext } from '../../context.ts';
import { enqueueTasks, type Task, type TaskPayloads } from '../../tasks/queue.ts';
import { findUnreadMessage, findUnreadNotifications } from './deliveryQueries.ts';
import { buildPushTasks } from './deliveryQueue.ts';
import { acceptsPush, getQuietHoursEnd, isObsolete } from './deliveryRules.ts';
import type { Notification } from './schemas.ts';

interface DeferredAlert extends Notification {
  quietHoursEnd: Date;
}

export async function pushMessage(
  { preparedDb, pushService }: AppContext,
  { messageId }: TaskPayloads['pushMessage'],
): Promise<void> {
  const message = await findUnreadMessage(preparedDb, messageId);
  if (!message?.recipient || !acceptsPush(message.recipient, 'message_received')) return;

  const { recipient, job, sender, conversationId, preview, quickReplyKey } = message;
  await pushService.send(recipient.id, 'message_received', {
    job,
    actor: sender,
    message: { conversationId, preview, quickReplyKey },
  });
}

function buildDeferredTasks(alerts: DeferredAlert[]): Task[] {
  // An alert whose time zone reaches the morning later is deferred again by that run.
  return buildPushTasks(alerts, min(alerts.map(({ quietHoursEnd }) => quietHoursEnd)));
}

export async function pushNotifications(
  { db, clock, pushService }: AppContext,
  { notificationIds }: TaskPayloads['pushNotifications'],
): Promise<void> {
  const now = clock.now();
  const deferredAlerts: DeferredAlert[] = [];
  const retryTasks: Task[] = [];

  for (const notification of await findUnreadNotifications(db, notificationIds, now)) {
    const { id, kind, job, actor, recipient } = notification;
    if (!recipient || !acceptsPush(recipient, kind) || isObsolete(notification)) continue;

    const quietHoursEnd = kind === 'job_alert' ? getQuietHoursEnd(now, recipient.timeZone) : null;
    if (quietHoursEnd) {
      deferredAlerts.push({ ...notification, quietHoursEnd });
      continue;
    }
    try {
      await pushService.send(recipient.id, kind, { job, actor, notificationId: id });
    } catch (error) {
      if (notificationIds.length === 1) throw error;
      // Failing the batch would repeat its other pushes, so this one gets a task of its own.
      retryTasks.push(...buildPushTasks([notification], now));
    }
  }

  await enqueueTasks(db, [...retryTasks, ...buildDeferredTasks(deferredAlerts)]);
}
