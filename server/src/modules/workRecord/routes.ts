import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { workRecordMonthSchema, workRecordQuerySchema } from './schemas.ts';
import { listWorkRecord } from './service.ts';

export const workRecordRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listWorkRecord',
      summary: 'List finished work by month, latest first',
      method: 'get',
      path: '/me/work-record',
      access: 'user',
      query: workRecordQuerySchema,
      response: createPageSchema(workRecordMonthSchema),
    },
    ({ context, session, query }) => listWorkRecord(context, session.userId, query.cursor),
  ),
];
