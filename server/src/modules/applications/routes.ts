import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  declineApplication,
  hireApplicant,
  listApplicants,
  markApplicantsSeen,
  undoHire,
} from './employerService.ts';
import {
  applicantCursorSchema,
  applicantSchema,
  applicationSchema,
  noteInputSchema,
} from './schemas.ts';
import { workerApplicationPageSchema, workerApplicationQuerySchema } from './workerSchemas.ts';
import {
  applyToJob,
  confirmHire,
  listWorkerApplications,
  updateApplicationNote,
  withdrawApplication,
} from './workerService.ts';

export const applicationRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'applyToJob',
      summary: 'Apply to a job; a repeat returns the existing application',
      method: 'post',
      path: '/jobs/{id}/applications',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
      status: 201,
    },
    ({ context, session, params }) => applyToJob(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'listApplicants',
      summary: 'List the applicants of an own job: hired, waiting, then declined',
      method: 'get',
      path: '/jobs/{id}/applications',
      access: 'user',
      params: idParamsSchema,
      query: z.object({ cursor: applicantCursorSchema }),
      response: createPageSchema(applicantSchema),
    },
    ({ context, session, params, query }) =>
      listApplicants(context, session.userId, params.id, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'markApplicantsSeen',
      summary: 'Clear the new-applicant count of an own job',
      method: 'post',
      path: '/jobs/{id}/applications/seen',
      access: 'user',
      params: idParamsSchema,
    },
    ({ context, session, params }) => markApplicantsSeen(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'updateApplicationNote',
      summary: 'Set or clear the note of an own application',
      method: 'patch',
      path: '/applications/{id}',
      access: 'user',
      params: idParamsSchema,
      body: noteInputSchema,
      response: applicationSchema,
    },
    ({ context, session, params, body }) =>
      updateApplicationNote(context, session.userId, params.id, body.note),
  ),
  defineRoute(
    {
      operationId: 'hireApplicant',
      summary: 'Hire an applicant',
      method: 'post',
      path: '/applications/{id}/hire',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
    },
    ({ context, session, params }) => hireApplicant(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'declineApplication',
      summary: 'Decline an applicant',
      method: 'post',
      path: '/applications/{id}/decline',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
    },
    ({ context, session, params }) => declineApplication(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'undoHire',
      summary: 'Undo a hire',
      method: 'post',
      path: '/applications/{id}/undo-hire',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
    },
    ({ context, session, params }) => undoHire(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'withdrawApplication',
      summary: 'Withdraw an own application',
      method: 'post',
      path: '/applications/{id}/withdraw',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
    },
    ({ context, session, params }) => withdrawApplication(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'confirmHire',
      summary: 'Confirm attendance as a hired worker',
      method: 'post',
      path: '/applications/{id}/confirm',
      access: 'user',
      params: idParamsSchema,
      response: applicationSchema,
    },
    ({ context, session, params }) => confirmHire(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'listWorkerApplications',
      summary:
        'List own applications by group: hired and waiting soonest first, then done and closed latest first',
      method: 'get',
      path: '/me/applications',
      access: 'user',
      query: workerApplicationQuerySchema,
      response: workerApplicationPageSchema,
    },
    ({ context, session, query }) => listWorkerApplications(context, session.userId, query),
  ),
];
