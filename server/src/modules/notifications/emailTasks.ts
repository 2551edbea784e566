import type { AppContext } from '../../context.ts';
import type { TaskPayloads } from '../../tasks/queue.ts';
import {
  findFirstApplicantId,
  findFirstUnreadMessage,
  findUnreadNotifications,
} from './deliveryQueries.ts';
import { acceptsEmail, isEmailedKind, isObsolete } from './deliveryRules.ts';
import { buildMessageEmail, buildNotificationEmail } from './emails.ts';

export async function emailUnreadMessage(
  { db, config, mailer }: AppContext,
  { conversationId, recipientId }: TaskPayloads['emailUnreadMessage'],
): Promise<void> {
  const message = await findFirstUnreadMessage(db, conversationId, recipientId);
  if (!message) return;
  const { recipient } = message;
  if (!recipient?.email || !acceptsEmail(recipient, 'message_received')) return;

  const addressee = { to: recipient.email, locale: recipient.locale };
  await mailer.sendEmail(buildMessageEmail(addressee, message, config.PUBLIC_URL));
}

export async function emailUnreadNotification(
  { db, clock, config, mailer }: AppContext,
  { notificationId }: TaskPayloads['emailUnreadNotification'],
): Promise<void> {
  const [notification] = await findUnreadNotifications(db, [notificationId], clock.now());
  if (!notification || isObsolete(notification)) return;
  const { recipient, kind, job, actor } = notification;
  if (!recipient?.email || !isEmailedKind(kind) || !acceptsEmail(recipient, kind)) return;
  if (kind === 'application_received') {
    const firstApplicantId = await findFirstApplicantId(db, job.id);
    if (actor?.id !== firstApplicantId) return;
  }

  const addressee = { to: recipient.email, locale: recipient.locale };
  await mailer.sendEmail(
    buildNotificationEmail(addressee, { kind, job, actor }, config.PUBLIC_URL),
  );
}
