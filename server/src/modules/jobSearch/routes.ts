import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { jobFiltersSchema, jobPinSchema, jobSearchSchema } from './schemas.ts';
import { listJobPins, searchJobs } from './service.ts';

export const jobSearchRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'searchJobs',
      summary: 'List open jobs near a centre, by date and then distance',
      method: 'get',
      path: '/jobs',
      access: 'user',
      query: jobSearchSchema,
      response: createPageSchema(jobSchema),
    },
    ({ context, session, query }) => searchJobs(context, session.userId, query),
  ),
  defineRoute(
    {
      operationId: 'listJobPins',
      summary: 'List the map pins of all matching jobs',
      method: 'get',
      path: '/jobs/pins',
      access: 'user',
      query: jobFiltersSchema,
      response: createPageSchema(jobPinSchema),
    },
    ({ context, session, query }) => listJobPins(context, session.userId, query),
  ),
];
