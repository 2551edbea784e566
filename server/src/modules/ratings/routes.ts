import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { pendingRatingSchema, ratingInputSchema, ratingSchema, reviewSchema } from './schemas.ts';

export const ratingRoutes: Route[] = [
defineRoute({
 operationId: 'createRating', summary: 'Rate the other side of a hire; a repeat returns the existing rating', method: 'post', path: '/jobs/{id}/ratings', access: 'user', params: idParamsSchema, body: ratingInputSchema, response: ratingSchema, status: 201 }, pending),
defineRoute({
 operationId: 'listPendingRatings', summary: 'List the ratings that the viewer can still give', method: 'get', path: '/me/pending-ratings', access: 'user', query: z.object({ jobId: idSchema.optional(), cursor: timestampCursorSchema }), response: createPageSchema(pendingRatingSchema) }, pending),
defineRoute({
 operationId: 'listReviews', summary: 'List the published ratings of a user, latest first', method: 'get', path: '/users/{id}/ratings', access: 'user', params: idParamsSchema, query: z.object({ cursor: timestampCursorSchema }), response: createPageSchema(reviewSchema) }, pending),
];
