import { z } from 'zod/v3';

import type { PushKind } from '../api/models';

const notificationTargetSchema = z.object({
  screen: z.enum(['Chat', 'Applicants', 'JobDetail', 'Rate']),
  /** The conversation's id for Chat, and the job's id for the other screens. */
  resourceId: z.string(),
  notificationId: z.string().optional(),
});

/** The screen that a notification opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

const SCREEN_BY_KIND: Partial<Record<PushKind, NotificationTarget['screen']>> = {
  message_received: 'Chat',
  application_received: 'Applicants',
  application_withdrawn: 'Applicants',
  hire_withdrawn: 'Applicants',
  hire_confirmed: 'Applicants',
  rating_requested: 'Rate',
};

export function getTargetScreen(kind: PushKind): NotificationTarget['screen'] {
  return SCREEN_BY_KIND[kind] ?? 'JobDetail';
}

/** The system keeps a notification's `data`, so it may come from another version of the app. */
export function parseNotificationTarget(data: unknown): NotificationTarget | undefined {
  return notificationTargetSchema.safeParse(data).data;
}
