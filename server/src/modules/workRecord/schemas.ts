import { z } from 'zod';
import { jobSummarySchema } from '../jobs/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

const workRecordEntrySchema = z
  .object({
    applicationId: z.string(),
    job: jobSummarySchema,
    placeLabel: z.string(),
    employer: userSummarySchema,
    agreedPayCents: z.int().describe('For the whole job.'),
    wasEndedEarly: z
      .boolean()
      .describe("Ended by the employer after work began; not in the month's totals."),
  })
  .meta({ id: 'WorkRecordEntry' });
export type WorkRecordEntry = z.input<typeof workRecordEntrySchema>;

export const workRecordMonthSchema = z
  .object({
    month: z.string().describe('YYYY-MM'),
    entries: z.array(workRecordEntrySchema),
    jobCount: z.int(),
    totalHours: z.number(),
    totalPay: z.array(z.object({ currency: z.string(), agreedPayCents: z.int() })),
  })
  .meta({ id: 'WorkRecordMonth' });
export type WorkRecordMonth = z.input<typeof workRecordMonthSchema>;

export const workRecordQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{4}-\d{2}$/, 'must be the nextCursor of a page')
    .optional(),
});
