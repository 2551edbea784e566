import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { employerJobQuerySchema, employerOverviewSchema } from './schemas.ts';
import { getEmployerOverview, listEmployerJobs } from './service.ts';

export const employerJobRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'listEmployerJobs',
      summary: 'List own jobs: open and filled soonest first, otherwise latest first',
      method: 'get',
      path: '/me/jobs',
      access: 'user',
      query: employerJobQuerySchema,
      response: createPageSchema(jobSchema),
    },
    ({ context, session, query }) => listEmployerJobs(context, session.userId, query),
  ),
  defineRoute(
    {
      operationId: 'getEmployerOverview',
      summary: 'Get the badges and prompts of My jobs',
      method: 'get',
      path: '/me/jobs/overview',
      access: 'user',
      response: employerOverviewSchema,
    },
    ({ context, session }) => getEmployerOverview(context, session.userId),
  ),
];
