import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.ts';

export const placeIdSchema = z.string().regex(/^[\w-]{1,32}$/);

export const placeSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    currency: z.string(),
  })
  .meta({ id: 'Place' });
export type Place = z.input<typeof placeSchema>;

export const placeSearchSchema = z.object({
  query: createTextSchema(1, 200),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .default('US')
    .describe("The device's country, whose places rank higher."),
});
export type PlaceSearch = z.output<typeof placeSearchSchema>;
