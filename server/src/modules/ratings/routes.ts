import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  pendingRatingQuerySchema,
  pendingRatingSchema,
  ratingInputSchema,
  ratingSchema,
  reviewSchema,
} from './schemas.ts';
import { createRating, listPendingRatings, listReviews } from './service.ts';

export const ratingRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'createRating',
      summary: 'Rate the other side of a hire; a repeat returns the existing rating',
      method: 'post',
      path: '/jobs/{id}/ratings',
      access: 'user',
      params: idParamsSchema,
      body: ratingInputSchema,
      response: ratingSchema,
      status: 201,
    },
    ({ context, session, params, body }) => createRating(context, session.userId, params.id, body),
  ),
  defineRoute(
    {
      operationId: 'listPendingRatings',
      summary: 'List the ratings that the viewer can still give',
      method: 'get',
      path: '/me/pending-ratings',
      access: 'user',
      query: pendingRatingQuerySchema,
      response: createPageSchema(pendingRatingSchema),
    },
    ({ context, session, query }) => listPendingRatings(context, session.userId, query),
  ),
  defineRoute(
    {
      operationId: 'listReviews',
      summary: 'List the published ratings of a user, latest first',
      method: 'get',
      path: '/users/{id}/ratings',
      access: 'user',
      params: idParamsSchema,
      query: z.object({ cursor: timestampCursorSchema }),
      response: createPageSchema(reviewSchema),
    },
    ({ context, session, params, query }) =>
      listReviews(context, session.userId, params.id, query.cursor),
  ),
];
