import { z } from 'zod';
import { containsProfanity } from '../modules/moderation/profanity.ts';
import { describeIssue } from './validation.ts';

export const categorySchema = z
  .enum([
    'landscaping',
    'moving',
    'cleaning',
    'construction',
    'painting',
    'hauling',
    'loading',
    'general_labor',
  ])
  .meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;

export const roleSchema = z.enum(['worker', 'employer']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;

export const localeSchema = z.enum(['en', 'es']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

export const radiusKmSchema = z.literal([5, 10, 25, 50]).meta({ id: 'RadiusKm' });
export type RadiusKm = z.infer<typeof radiusKmSchema>;

// Rounded, because a value such as 5e-324 underflows in PostgreSQL's trigonometric functions.
const degreesSchema = z.number().overwrite((degrees) => Number(degrees.toFixed(12)));
export const latitudeSchema = degreesSchema.min(-90).max(90);
export const longitudeSchema = degreesSchema.min(-180).max(180);

// Lower case, so that an id from a request compares equal to the same id from the database.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

// PostgreSQL has no year 0000.
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'year must be at least 0001')
  .meta({ id: 'CalendarDate' });

/** For responses: the handler returns a Date, and the client receives an ISO 8601 string. */
export const timestampSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

// PostgreSQL text cannot hold a NUL character or a lone surrogate.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

/** Trimmed text whose limits count code points, as PostgreSQL's char_length does. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(isStorableText, 'must not contain a NUL character or a lone surrogate')
    .refine(
      (text) => Array.from(text).length >= minLength,
      describeIssue('too_short', `length must be at least ${minLength}`),
    )
    .refine(
      (text) => Array.from(text).length <= maxLength,
      describeIssue('too_long', `length must be at most ${maxLength}`),
    )
    .meta({ minLength, maxLength });
}

/** Text that any user can read, which must also pass the profanity filter. */
export function createPublicTextSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).refine(
    (text) => !containsProfanity(text),
    describeIssue('profanity', 'must not contain slurs or sexual terms'),
  );
}

/** Text that the user may omit or clear; an empty string becomes null. */
export function createOptionalTextSchema(
  schema: z.ZodString,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return schema
    .nullable()
    .transform((text) => (text === '' ? null : text))
    .optional();
}

/** A number in a query string. Unlike z.coerce, it does not read an empty string as 0. */
export function createQueryNumberSchema<Value extends number>(
  schema: z.ZodType<Value>,
): z.ZodType<Value> {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
      schema,
    )
    .nonoptional();
}

/** A repeatable query key, which Express gives as a string once and as an array when repeated. */
export function createQueryArraySchema<Item>(schema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), z.array(schema));
}

export const searchAreaSchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
  radiusKm: createQueryNumberSchema(radiusKmSchema).default(25),
});
