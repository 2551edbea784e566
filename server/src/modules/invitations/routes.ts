import { z } from 'zod';
import { createPageSchema, timestampCursorSchema } from '../../http/pagination.ts';
import { pending } from '../../http/pending.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { invitationCandidateSchema, invitationInputSchema, invitationSchema, receivedInvitationSchema } from './schemas.ts';

export const invitationRoutes: Route[] = [
defineRoute({
 operationId: 'inviteWorker', summary: 'Invite a worker to an own open job', method: 'post', path: '/jobs/{id}/invitations', access: 'user', params: idParamsSchema, body: invitationInputSchema, response: invitationSchema, status: 201 }, pending),
defineRoute({
 operationId: 'listInvitationCandidates', summary: 'List workers to invite: earlier hires, then the directory by distance', method: 'get', path: '/jobs/{id}/invitation-candidates', access: 'user', params: idParamsSchema, query: z.object({ cursor: timestampCursorSchema }), response: createPageSchema(invitationCandidateSchema) }, pending),
defineRoute({
 operationId: 'listReceivedInvitations', summary: 'List invitations to jobs that the viewer can still apply to', method: 'get', path: '/me/invitations', access: 'user', query: z.object({ cursor: timestampCursorSchema }), response: createPageSchema(receivedInvitationSchema) }, pending),
defineRoute({
 operationId: 'dismissInvitation', summary: 'Dismiss a received invitation', method: 'delete', path: '/invitations/{id}', access: 'user', params: idParamsSchema }, pending),
];
