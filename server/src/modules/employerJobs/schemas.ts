import { z } from 'zod';
import { timestampCursorSchema } from '../../http/pagination.ts';
import { jobSchema, jobStatusSchema } from '../jobs/schemas.ts';

export const employerOverviewSchema = z
  .object({
    hasJobs: z.boolean(),
    applicantCounts: z.object({
      open: z.int(),
      filled: z.int(),
      done: z.int(),
      cancelled: z.int(),
    }),
    jobsAwaitingDone: z
      .array(jobSchema)
      .describe('The oldest jobs whose hours are over and that can be marked done.'),
    lastPostedJob: jobSchema.nullable().describe("Its address is the form's default."),
  })
  .meta({ id: 'EmployerOverview' });
export type EmployerOverview = z.input<typeof employerOverviewSchema>;

export const employerJobQuerySchema = z.object({
  status: jobStatusSchema.optional(),
  cursor: timestampCursorSchema,
});
export type EmployerJobQuery = z.output<typeof employerJobQuerySchema>;
