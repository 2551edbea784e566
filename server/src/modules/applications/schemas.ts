import { z } from 'zod';
import { createOptionalTextSchema, createPublicTextSchema, timestampSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const displayStatusSchema = z
  .enum([
    'applied',
    'hired',
    'position_filled',
    'declined',
    'withdrawn',
    'cancelled',
    'expired',
    'ended_early',
    'done',
  ])
  .meta({
    id: 'ApplicationDisplayStatus',
    description:
      "The application's status combined with its job's. ended_early is a hire that the employer ended after work began.",
  });
export type DisplayStatus = z.infer<typeof displayStatusSchema>;

const applicationActionSchema = z
  .enum(['message', 'edit_note', 'withdraw', 'confirm', 'hire', 'decline', 'undo_hire', 'rate'])
  .meta({ id: 'ApplicationAction' });
export type ApplicationAction = z.infer<typeof applicationActionSchema>;

export const applicationSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    workerId: z.string(),
    conversationId: z.string(),
    note: z.string().nullable(),
    status: z.enum(['applied', 'hired', 'declined', 'withdrawn']),
    displayStatus: displayStatusSchema,
    isConfirmed: z.boolean(),
    createdAt: timestampSchema,
    allowedActions: z.array(applicationActionSchema),
  })
  .meta({ id: 'Application' });
export type Application = z.input<typeof applicationSchema>;

export const applicantSchema = applicationSchema
  .extend({
    worker: userSummarySchema,
    workerPhone: z.string().optional().describe('Only while the worker is hired and the job has not ended.'),
    hasScheduleConflict: z.boolean().describe('The worker is hired elsewhere at that time.'),
    isNew: z.boolean(),
  })
  .meta({ id: 'Applicant' });
export type Applicant = z.input<typeof applicantSchema>;

export const noteInputSchema = z
  .object({ note: createOptionalTextSchema(createPublicTextSchema(0, 200)) })
  .meta({ id: 'NoteInput' });
