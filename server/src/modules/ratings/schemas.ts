import { z } from 'zod';
import { timestampCursorSchema } from '../../http/pagination.ts';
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
export type Rating = z.input<typeof ratingSchema>;

export const reviewSchema = ratingSchema
  .pick({ id: true, stars: true, comment: true, wasPaidAsAgreed: true })
  .extend({
    rater: userSummarySchema.pick({ displayName: true, isDeleted: true }),
    isOwn: z.boolean().describe('The viewer wrote it.'),
    category: categorySchema,
    month: z.string().describe('YYYY-MM'),
  })
  .meta({ id: 'Review', description: 'A published rating, without its job.' });
export type Review = z.input<typeof reviewSchema>;

export const pendingRatingSchema = z
  .object({
    job: jobSummarySchema,
    ratee: userSummarySchema,
    raterRole: roleSchema,
    deadline: timestampSchema,
  })
  .meta({ id: 'PendingRating' });
export type PendingRating = z.input<typeof pendingRatingSchema>;

export const pendingRatingQuerySchema = z.object({
  jobId: idSchema.optional(),
  cursor: timestampCursorSchema,
});
export type PendingRatingQuery = z.output<typeof pendingRatingQuerySchema>;

export const ratingInputSchema = z
  .object({
    rateeId: idSchema,
    stars: z.int().min(1).max(5),
    comment: createOptionalTextSchema(createPublicTextSchema(0, 500)),
    wasPaidAsAgreed: z.boolean().optional(),
  })
  .meta({ id: 'RatingInput' });
export type RatingInput = z.output<typeof ratingInputSchema>;
