import { z } from 'zod';
import {
  calendarDateSchema,
  categorySchema,
  clientIdSchema,
  createOptionalTextSchema,
  createPublicTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { applicationSchema } from '../applications/schemas.ts';
import { placeIdSchema, placeSchema } from '../places/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const jobStatusSchema = z
  .enum(['open', 'filled', 'done', 'cancelled'])
  .meta({ id: 'JobStatus' });
const payTypeSchema = z.enum(['hourly', 'fixed']).meta({ id: 'PayType' });

const jobActionSchema = z
  .enum(['apply', 'edit', 'cancel', 'view_applicants', 'invite', 'mark_done', 'rate', 'repost'])
  .meta({ id: 'JobAction' });
export type JobAction = z.infer<typeof jobActionSchema>;

export const jobSummarySchema = z
  .object({
    id: z.string(),
    category: categorySchema,
    title: z.string(),
    isTemplateTitle: z
      .boolean()
      .describe("The app shows the template's title in the reader's language."),
    date: calendarDateSchema,
    startTime: z.string(),
    timeZone: z.string(),
    durationHours: z.number(),
    payCents: z.int(),
    payType: payTypeSchema,
    currency: z.string(),
  })
  .meta({ id: 'JobSummary' });
export type JobSummary = z.input<typeof jobSummarySchema>;

const PRIVATE_FIELD = 'Only for the employer and hired workers.';
const EMPLOYER_FIELD = 'Only for the employer.';

export const jobSchema = jobSummarySchema
  .extend({
    employerId: z.string(),
    employer: userSummarySchema,
    description: z.string(),
    isTemplateDescription: z.boolean(),
    workersNeeded: z.int(),
    hiredCount: z.int(),
    placeLabel: z.string(),
    approxLat: z.number(),
    approxLng: z.number(),
    hasExactLocation: z.boolean(),
    status: jobStatusSchema,
    cancelReason: z.enum(['employer', 'expired', 'account_deleted', 'removed']).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    allowedActions: z.array(jobActionSchema),
    application: applicationSchema.nullable().describe("The viewer's own application."),
    isInvited: z.boolean(),
    address: z.string().optional().describe(PRIVATE_FIELD),
    lat: z.number().optional().describe(PRIVATE_FIELD),
    lng: z.number().optional().describe(PRIVATE_FIELD),
    arrivalNotes: z.string().optional().describe(PRIVATE_FIELD),
    employerPhone: z.string().optional().describe('Only for hired workers, until the job ends.'),
    place: placeSchema.optional().describe(EMPLOYER_FIELD),
    applicantCount: z.int().optional().describe(EMPLOYER_FIELD),
    newApplicantCount: z.int().optional().describe(EMPLOYER_FIELD),
    confirmedCount: z.int().optional().describe(EMPLOYER_FIELD),
  })
  .meta({ id: 'Job' });
export type Job = z.input<typeof jobSchema>;

const jobFieldsSchema = z.object({
  category: categorySchema,
  title: createPublicTextSchema(5, 80),
  description: createPublicTextSchema(0, 1000),
  isTemplateTitle: z.boolean().optional(),
  isTemplateDescription: z.boolean().optional(),
  date: calendarDateSchema,
  startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm'),
  durationHours: z.number().min(1).max(12),
  payCents: z.int().min(1).max(10_000_000),
  payType: payTypeSchema,
  workersNeeded: z.int().min(1).max(10),
  placeId: placeIdSchema,
  address: createTextSchema(1, 200),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  arrivalNotes: createOptionalTextSchema(createTextSchema(0, 300)),
});
export type JobFields = z.output<typeof jobFieldsSchema>;

export const jobInputSchema = jobFieldsSchema
  .extend({
    clientId: clientIdSchema,
    invitedWorkerIds: z
      .array(idSchema)
      .max(10)
      .optional()
      .describe('Invited with the job. A worker who can no longer be invited is skipped.'),
  })
  .meta({ id: 'JobInput' });
export type JobInput = z.output<typeof jobInputSchema>;

export const jobUpdateSchema = jobFieldsSchema.partial().meta({ id: 'JobUpdate' });
export type JobUpdate = z.output<typeof jobUpdateSchema>;
