import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { quickReplyKeySchema } from '../chat/schemas.ts';
import { jobSummarySchema } from '../jobs/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const notificationKindSchema = z
  .enum([
    'application_received',
    'application_withdrawn',
    'application_hired',
    'application_declined',
    'hire_undone',
    'hire_withdrawn',
    'hire_confirmed',
    'job_cancelled',
    'job_changed',
    'job_expired',
    'rating_requested',
    'invitation_received',
    'confirmation_requested',
    'job_alert',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export interface NotificationInput {
  userId: string;
  kind: NotificationKind;
  jobId: string;
  actorId: string | null;
}

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: notificationKindSchema,
    job: jobSummarySchema,
    actor: userSummarySchema.nullable().describe('The other party; null only for job_expired.'),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.input<typeof notificationSchema>;

export const pushKindSchema = z
  .enum([...notificationKindSchema.options, 'message_received'])
  .meta({ id: 'PushKind' });
export type PushKind = z.input<typeof pushKindSchema>;

export const pushPayloadSchema = z
  .object({
    job: jobSummarySchema,
    actor: userSummarySchema.nullable(),
    notificationId: z.string().optional().describe('For every kind but message_received.'),
    message: z
      .object({
        conversationId: z.string(),
        preview: z.string(),
        quickReplyKey: quickReplyKeySchema.nullable(),
      })
      .optional()
      .describe('For message_received.'),
  })
  .meta({ id: 'PushPayload' });
export type PushPayload = z.input<typeof pushPayloadSchema>;

export const unreadCountsSchema = z
  .object({ messageCount: z.int(), notificationCount: z.int() })
  .meta({ id: 'UnreadCounts' });
export type UnreadCounts = z.input<typeof unreadCountsSchema>;

export const readFilterSchema = z.object({
  notificationId: idSchema.optional(),
  jobId: idSchema.optional(),
});
export type ReadFilter = z.output<typeof readFilterSchema>;

export const pushTokenInputSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 printable ASCII characters'),
});
