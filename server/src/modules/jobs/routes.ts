import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { jobInputSchema, jobSchema, jobUpdateSchema } from './schemas.ts';
import { cancelJob, createJob, getJob, markJobDone, updateJob } from './service.ts';

export const jobRoutes: Route[] = [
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
];
