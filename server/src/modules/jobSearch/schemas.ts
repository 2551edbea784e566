import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  calendarDateSchema,
  categorySchema,
  createQueryArraySchema,
  createQueryNumberSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  searchAreaSchema,
} from '../../http/schemas.ts';
import { jobSummarySchema } from '../jobs/schemas.ts';

export const jobPinSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    jobCount: z.int(),
    job: jobSummarySchema
      .pick({ category: true, payCents: true, payType: true, currency: true })
      .nullable()
      .describe('Null when several jobs share the pin.'),
  })
  .meta({ id: 'JobPin', description: 'The matching jobs at one rounded point.' });
export type JobPin = z.input<typeof jobPinSchema>;

export const jobFiltersSchema = searchAreaSchema.extend({
  category: createQueryArraySchema(categorySchema).optional(),
  dateFrom: calendarDateSchema.optional(),
  dateTo: calendarDateSchema.optional(),
});
export type JobFilters = z.output<typeof jobFiltersSchema>;

export const jobSearchSchema = jobFiltersSchema.extend({
  pinLat: createQueryNumberSchema(latitudeSchema)
    .optional()
    .describe('With pinLng: only the jobs of that pin.'),
  pinLng: createQueryNumberSchema(longitudeSchema).optional(),
  cursor: createCursorSchema(z.tuple([calendarDateSchema, z.number(), idSchema])),
});
export type JobSearch = z.output<typeof jobSearchSchema>;
