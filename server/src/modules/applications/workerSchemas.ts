import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { applicationGroupSchema, applicationSchema } from './schemas.ts';

const workerApplicationSchema = applicationSchema
  .extend({ group: applicationGroupSchema, job: jobSchema })
  .meta({ id: 'WorkerApplication' });

export const workerApplicationPageSchema = createPageSchema(workerApplicationSchema)
  .extend({
    groupCounts: z.object({ hired: z.int(), waiting: z.int(), done: z.int(), closed: z.int() }),
  })
  .meta({ id: 'WorkerApplicationPage' });
export type WorkerApplicationPage = z.input<typeof workerApplicationPageSchema>;

export const workerApplicationQuerySchema = z.object({
  group: applicationGroupSchema.optional(),
  cursor: createCursorSchema(z.tuple([z.int32(), z.number(), idSchema])),
});
export type WorkerApplicationQuery = z.output<typeof workerApplicationQuerySchema>;
