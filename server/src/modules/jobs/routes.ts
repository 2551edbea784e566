import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getEmployerOverview, listEmployerJobs, listJobPins, searchJobs } from './listService.ts';
import {
  employerJobQuerySchema,
  employerOverviewSchema,
  jobFiltersSchema,
  jobInputSchema,
  jobPinSchema,
  jobSchema,
  jobSearchSchema,
  jobUpdateSchema,
} from './schemas.ts';
import { cancelJob, createJob, getJob, markJobDone, updateJob } from './service.ts';

export const jobRoutes: Route[] = [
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
  defineRoute(
    {
      operationId: 'createJob',
      summary: 'Publish a job',
      method: 'post',
      path: '/jobs',
      access: 'user',
      body: jobInputSchema,
      response: jobSchema,
      status: 201,
    },
    ({ context, session, body }) => createJob(context, session.userId, body),
  ),
  defineRoute(
    {
      operationId: 'getJob',
      summary: 'Get a job as the viewer may see it',
      method: 'get',
      path: '/jobs/{id}',
      access: 'user',
      params: idParamsSchema,
      response: jobSchema,
    },
    ({ context, session, params }) => getJob(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'updateJob',
      summary: 'Edit a job',
      method: 'patch',
      path: '/jobs/{id}',
      access: 'user',
      params: idParamsSchema,
      body: jobUpdateSchema,
      response: jobSchema,
    },
    ({ context, session, params, body }) => updateJob(context, session.userId, params.id, body),
  ),
  defineRoute(
    {
      operationId: 'cancelJob',
      summary: 'Cancel a job',
      method: 'post',
      path: '/jobs/{id}/cancel',
      access: 'user',
      params: idParamsSchema,
      response: jobSchema,
    },
    ({ context, session, params }) => cancelJob(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'markJobDone',
      summary: 'Mark a job done',
      method: 'post',
      path: '/jobs/{id}/done',
      access: 'user',
      params: idParamsSchema,
      response: jobSchema,
    },
    ({ context, session, params }) => markJobDone(context, session.userId, params.id),
  ),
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
