import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { DisplayStatus } from '../applications/schemas.ts';
import type { NotificationTopic } from '../users/schemas.ts';
import type { Recipient, UnreadNotification } from './deliveryQueries.ts';
import type { NotificationKind, PushKind } from './schemas.ts';

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 6;

/** The switch in the app's settings that covers each kind. */
const TOPIC_BY_KIND: Record<PushKind, NotificationTopic | null> = {
  message_received: 'messages',
  application_received: 'applications',
  application_withdrawn: 'applications',
  application_hired: 'applications',
  application_declined: 'applications',
  hire_undone: 'applications',
  hire_withdrawn: 'applications',
  hire_confirmed: 'applications',
  invitation_received: 'applications',
  job_cancelled: 'job_updates',
  job_changed: 'job_updates',
  job_expired: 'job_updates',
  rating_requested: 'reminders',
  confirmation_requested: 'reminders',
  // The subscription is its own switch.
  job_alert: null,
};

const EMAILED_KINDS = [
  'application_received',
  'application_hired',
  'hire_undone',
  'hire_withdrawn',
  'job_cancelled',
  'job_changed',
  'invitation_received',
] as const satisfies NotificationKind[];
export type EmailedKind = (typeof EMAILED_KINDS)[number];

export function isEmailedKind(kind: NotificationKind): kind is EmailedKind {
  return EMAILED_KINDS.some((emailedKind) => emailedKind === kind);
}

function hasApplicationEnded(status: DisplayStatus | null): boolean {
  return status === 'withdrawn' || status === 'declined' || status === 'cancelled';
}

/** Whether a later change has made the notification useless, such as a hire that was undone. */
export function isObsolete(notification: UnreadNotification): boolean {
  const { kind, recipientStatus, actorStatus, isJobAvailable } = notification;
  if (kind === 'application_received') return hasApplicationEnded(actorStatus);
  if (kind === 'job_changed') return hasApplicationEnded(recipientStatus);
  if (kind === 'application_hired') return recipientStatus !== 'hired';
  if (kind === 'hire_undone') return recipientStatus === 'hired';
  if (kind === 'hire_withdrawn') return actorStatus === 'hired';
  if (kind === 'invitation_received' || kind === 'job_alert') return !isJobAvailable;
  return false;
}

function isMuted(recipient: Recipient, kind: PushKind): boolean {
  return recipient.mutedTopics.some((topic) => topic === TOPIC_BY_KIND[kind]);
}

export function acceptsPush(recipient: Recipient, kind: PushKind): boolean {
  return recipient.isPushEnabled && !isMuted(recipient, kind);
}

export function acceptsEmail(recipient: Recipient, kind: PushKind): boolean {
  return recipient.isEmailEnabled && !isMuted(recipient, kind);
}

/** Returns when the current quiet hours end in `timeZone`, or null outside quiet hours. */
export function getQuietHoursEnd(now: Date, timeZone: string): Date | null {
  const localTime = new TZDate(now, timeZone);
  const hour = localTime.getHours();
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) return null;
  const endDay = hour < QUIET_END_HOUR ? localTime : addDays(localTime, 1);
  return new Date(startOfHour(setHours(endDay, QUIET_END_HOUR)));
}
