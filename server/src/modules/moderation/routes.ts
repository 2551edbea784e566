import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { blockParamsSchema, reportInputSchema, reportReceiptSchema } from './schemas.ts';

export const moderationRoutes: Route[] = [
defineRoute({
 operationId: 'listBlockedUsers', summary: 'List the users that the viewer has blocked', method: 'get', path: '/me/blocks', access: 'user', query: z.object({ cursor: timestampCursorSchema }), response: createPageSchema(userSummarySchema) }, pending),
defineRoute({
 operationId: 'blockUser', summary: 'Block a user', method: 'put', path: '/me/blocks/{userId}', access: 'user', params: blockParamsSchema }, pending),
defineRoute({
 operationId: 'unblockUser', summary: 'Remove a block', method: 'delete', path: '/me/blocks/{userId}', access: 'user', params: blockParamsSchema }, pending),
defineRoute({
 operationId: 'createReport', summary: 'Report a job, profile, message or review', method: 'post', path: '/reports', access: 'user', body: reportInputSchema, response: reportReceiptSchema, status: 201 }, pending),
];
