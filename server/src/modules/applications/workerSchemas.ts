import { z } from 'zod';
import { createCursorSchema, createPageSchema, cursorTimestampSchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { applicationSchema } from './schemas.ts';

const applicationGroupSchema = z.enum(['hired', 'waiting', 'done', 'closed']).meta({
  id: 'ApplicationGroup',
  description: 'waiting includes position_filled until the job date passes; closed is the rest.',
});

const workerApplicationSchema = applicationSchema
  .extend({ group: applicationGroupSchema, job: jobSchema })
  .meta({ id: 'WorkerApplication' });

export const workerApplicationPageSchema = createPageSchema(workerApplicationSchema)
  .extend({
    groupCounts: z.object({ hired: z.int(), waiting: z.int(), done: z.int(), closed: z.int() }),
  })
  .meta({ id: 'WorkerApplicationPage' });

export const workerApplicationQuerySchema = z.object({
  group: applicationGroupSchema.optional(),
  cursor: createCursorSchema(z.tuple([applicationGroupSchema, cursorTimestampSchema, idSchema])),
});
