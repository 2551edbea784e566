import { z } from 'zod';
import {
  categorySchema,
  createOptionalTextSchema,
  createPublicTextSchema,
  idSchema,
  roleSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { jobSummarySchema } from '../jobs/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';

export const ratingSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    raterId: z.string(),
    rateeId: z.string(),
    stars: z.int(),
    comment: z.string().nullable(),
    wasPaidAsAgreed: z.boolean().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Rating' });

export const reviewSchema = ratingSchema
  .pick({ id: true, stars: true, comment: true, wasPaidAsAgreed: true })
  .extend({
    rater: userSummarySchema.pick({ displayName: true, isDeleted: true }),
    isOwn: z.boolean().describe('The viewer wrote it.'),
    category: categorySchema,
    month: z.string().describe('YYYY-MM'),
  })
  .meta({ id: 'Review', description: 'A published rating, without its job.' });

export const pendingRatingSchema = z
  .object({
    job: jobSummarySchema,
    ratee: userSummarySchema,
    raterRole: roleSchema,
    deadline: timestampSchema,
  })
  .meta({ id: 'PendingRating' });

export const ratingInputSchema = z
  .object({
    rateeId: idSchema,
    stars: z.int().min(1).max(5),
    comment: createOptionalTextSchema(createPublicTextSchema(0, 500)),
    wasPaidAsAgreed: z.boolean().optional(),
  })
  .meta({ id: 'RatingInput' });
