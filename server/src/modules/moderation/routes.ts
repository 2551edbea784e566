import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { deleteBlock } from './blockQueries.ts';
import { blockUser, listBlockedUsers } from './blockService.ts';
import { createReport } from './reportService.ts';
import { blockParamsSchema, reportInputSchema, reportReceiptSchema } from './schemas.ts';

export const moderationRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listBlockedUsers',
      summary: 'List the users that the viewer has blocked',
      method: 'get',
      path: '/me/blocks',
      access: 'user',
      query: z.object({ cursor: timestampCursorSchema }),
      response: createPageSchema(userSummarySchema),
    },
    ({ context, session, query }) => listBlockedUsers(context.db, session.userId, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'blockUser',
      summary: 'Block a user',
      method: 'put',
      path: '/me/blocks/{userId}',
      access: 'user',
      params: blockParamsSchema,
    },
    ({ context, session, params }) => blockUser(context, session.userId, params.userId),
  ),
  defineRoute(
    {
      operationId: 'unblockUser',
      summary: 'Remove a block',
      method: 'delete',
      path: '/me/blocks/{userId}',
      access: 'user',
      params: blockParamsSchema,
    },
    ({ context, session, params }) => deleteBlock(context.db, session.userId, params.userId),
  ),
  defineRoute(
    {
      operationId: 'createReport',
      summary: 'Report a job, profile, message or review',
      method: 'post',
      path: '/reports',
      access: 'user',
      body: reportInputSchema,
      response: reportReceiptSchema,
      status: 201,
    },
    ({ context, session, body }) => createReport(context, session.userId, body),
  ),
];
