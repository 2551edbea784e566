import { z } from 'zod';
import { createCursorSchema, cursorTimestampSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { directoryWorkerSchema } from '../users/schemas.ts';

export const invitationSchema = z
  .object({ id: z.string(), jobId: z.string(), workerId: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Invitation' });
export type Invitation = z.input<typeof invitationSchema>;

export const receivedInvitationSchema = invitationSchema
  .extend({ job: jobSchema })
  .meta({ id: 'ReceivedInvitation' });
export type ReceivedInvitation = z.input<typeof receivedInvitationSchema>;

export const invitationCandidateSchema = directoryWorkerSchema
  .extend({ wasHiredBefore: z.boolean(), isInvited: z.boolean(), hasApplied: z.boolean() })
  .meta({ id: 'InvitationCandidate' });
export type InvitationCandidate = z.input<typeof invitationCandidateSchema>;

const candidateSortKeySchema = z.union([
  z.tuple([z.literal('hired_before'), cursorTimestampSchema, idSchema]),
  z.tuple([z.literal('nearby'), z.number(), idSchema]),
]);
export type CandidateSortKey = z.output<typeof candidateSortKeySchema>;

export const candidateQuerySchema = z.object({
  cursor: createCursorSchema(candidateSortKeySchema),
});

export const invitationStatesSchema = z
  .object({ invitedJobIds: z.array(z.string()), appliedJobIds: z.array(z.string()) })
  .meta({ id: 'InvitationStates' });
export type InvitationStates = z.input<typeof invitationStatesSchema>;

export const invitationInputSchema = z.object({ workerId: idSchema });
