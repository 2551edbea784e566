import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listInvitationCandidates } from './candidateService.ts';
import {
  candidateQuerySchema,
  invitationCandidateSchema,
  invitationInputSchema,
  invitationSchema,
  invitationStatesSchema,
  receivedInvitationSchema,
} from './schemas.ts';
import {
  dismissInvitation,
  getInvitationStates,
  inviteWorker,
  listReceivedInvitations,
} from './service.ts';

export const invitationRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'inviteWorker',
      summary: 'Invite a worker to an own open job',
      method: 'post',
      path: '/jobs/{id}/invitations',
      access: 'user',
      params: idParamsSchema,
      body: invitationInputSchema,
      response: invitationSchema,
      status: 201,
    },
    ({ context, session, params, body }) =>
      inviteWorker(context, session.userId, params.id, body.workerId),
  ),
  defineRoute(
    {
      operationId: 'listInvitationCandidates',
      summary: 'List workers to invite: earlier hires, then the directory by distance',
      method: 'get',
      path: '/jobs/{id}/invitation-candidates',
      access: 'user',
      params: idParamsSchema,
      query: candidateQuerySchema,
      response: createPageSchema(invitationCandidateSchema),
    },
    ({ context, session, params, query }) =>
      listInvitationCandidates(context, session.userId, params.id, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'getInvitationStates',
      summary: 'Get the own open jobs that a worker was invited to or has applied to',
      method: 'get',
      path: '/me/invitation-states/{id}',
      access: 'user',
      params: idParamsSchema,
      response: invitationStatesSchema,
    },
    ({ context, session, params }) => getInvitationStates(context, session.userId, params.id),
  ),
  defineRoute(
    {
      operationId: 'listReceivedInvitations',
      summary: 'List invitations to jobs that the viewer can still apply to',
      method: 'get',
      path: '/me/invitations',
      access: 'user',
      query: z.object({ cursor: timestampCursorSchema }),
      response: createPageSchema(receivedInvitationSchema),
    },
    ({ context, session, query }) => listReceivedInvitations(context, session.userId, query.cursor),
  ),
  defineRoute(
    {
      operationId: 'dismissInvitation',
      summary: 'Dismiss a received invitation',
      method: 'delete',
      path: '/invitations/{id}',
      access: 'user',
      params: idParamsSchema,
    },
    ({ context, session, params }) => dismissInvitation(context, session.userId, params.id),
  ),
];
