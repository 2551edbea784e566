import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { workRecordMonthSchema } from './schemas.ts';

export const workRecordRoutes: Route[] = [
defineRoute({
 operationId: 'listWorkRecord', summary: 'List finished work by month, latest first', method: 'get', path: '/me/work-record', access: 'user', query: z.object({ cursor: timestampCursorSchema }), response: createPageSchema(workRecordMonthSchema) }, pending),
];
