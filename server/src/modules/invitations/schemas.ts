import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { directoryWorkerSchema } from '../users/schemas.ts';

export const invitationSchema = z
  .object({ id: z.string(), jobId: z.string(), workerId: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Invitation' });

export const receivedInvitationSchema = invitationSchema
  .extend({ job: jobSchema })
  .meta({ id: 'ReceivedInvitation' });

export const invitationCandidateSchema = directoryWorkerSchema
  .extend({ wasHiredBefore: z.boolean(), isInvited: z.boolean(), hasApplied: z.boolean() })
  .meta({ id: 'InvitationCandidate' });

export const invitationInputSchema = z.object({ workerId: idSchema });
