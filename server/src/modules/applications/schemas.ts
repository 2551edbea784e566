import { z } from 'zod';
import { createCursorSchema, cursorTimestampSchema } from '../../http/pagination.ts';
import {
  createOptionalTextSchema,
  createPublicTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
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

export const applicationGroupSchema = z.enum(['hired', 'waiting', 'done', 'closed']).meta({
  id: 'ApplicationGroup',
  description: 'waiting includes position_filled until the job date passes; closed is the rest.',
});
export type ApplicationGroup = z.infer<typeof applicationGroupSchema>;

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
    workerPhone: z
      .string()
      .optional()
      .describe('Only while the worker is hired and the job has not ended.'),
    workerPhoneLabel: z.string().optional().describe('workerPhone in its national format.'),
    hasScheduleConflict: z.boolean().describe('The worker is hired elsewhere at that time.'),
    isNew: z.boolean(),
  })
  .meta({ id: 'Applicant' });
export type Applicant = z.input<typeof applicantSchema>;

export const applicantCursorSchema = createCursorSchema(
  z.tuple([z.int32(), cursorTimestampSchema, idSchema]),
);
export type ApplicantCursor = z.output<typeof applicantCursorSchema>;

export const noteInputSchema = z
  .object({ note: createOptionalTextSchema(createPublicTextSchema(0, 200)) })
  .meta({ id: 'NoteInput' });
