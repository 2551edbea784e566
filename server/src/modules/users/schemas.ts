import { z } from 'zod';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  categorySchema,
  createOptionalTextSchema,
  createPublicTextSchema,
  createQueryArraySchema,
  createTextSchema,
  idSchema,
  localeSchema,
  radiusKmSchema,
  roleSchema,
  searchAreaSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { placeIdSchema } from '../places/schemas.ts';

const spokenLanguageSchema = z
  .enum(['en', 'es', 'pl', 'pt', 'fr', 'ht', 'zh', 'vi', 'tl', 'ar', 'uk', 'ru'])
  .meta({ id: 'SpokenLanguage' });
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>;

const notificationTopicSchema = z
  .enum(['messages', 'applications', 'job_updates', 'reminders'])
  .meta({ id: 'NotificationTopic' });
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

function createUniqueArraySchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .refine((items) => new Set(items).size === items.length, 'must not contain duplicates')
    .meta({ uniqueItems: true });
}

const jobAlertSchema = z.object({
  radiusKm: radiusKmSchema,
  categories: createUniqueArraySchema(categorySchema).describe('Empty matches every category.'),
});

export const userSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string().describe('"Former user" when isDeleted; the app translates that.'),
    photoUrl: z.string().nullable().describe("A path under the API's address. It needs no token."),
    ratingAvg: z.number().describe('0 while ratingCount is 0.'),
    ratingCount: z.int(),
    jobsCompleted: z.int(),
    paidAsAgreedCount: z.int(),
    payAnswerCount: z.int(),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.input<typeof userSummarySchema>;

const publicProfileSchema = userSummarySchema.extend({
  bio: z.string().nullable(),
  skills: z.array(categorySchema),
  yearsExperience: z.int().nullable(),
  languages: z.array(spokenLanguageSchema),
  homeLabel: z.string(),
  roles: z.array(roleSchema),
  createdAt: timestampSchema,
});

export const userProfileSchema = publicProfileSchema
  .extend({
    starCounts: z.array(z.int()).describe('The number of 1-star to 5-star ratings, in that order.'),
    allowedActions: z.array(z.enum(['edit', 'invite', 'report', 'block', 'unblock'])),
  })
  .meta({ id: 'UserProfile' });
export type UserProfile = z.input<typeof userProfileSchema>;

export const directoryWorkerSchema = publicProfileSchema
  .omit({ bio: true, roles: true, createdAt: true })
  .extend({ distanceKm: z.int() })
  .meta({ id: 'DirectoryWorker' });
export type DirectoryWorker = z.input<typeof directoryWorkerSchema>;

export const meSchema = publicProfileSchema
  .extend({
    authId: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    homePlaceId: z.string(),
    homeLat: z.number(),
    homeLng: z.number(),
    homeTimeZone: z.string(),
    homeCurrency: z.string(),
    activeRole: roleSchema,
    locale: localeSchema.describe('The language of email. The app keeps it equal to its own.'),
    isListedInDirectory: z.boolean(),
    isPushEnabled: z.boolean(),
    isEmailEnabled: z.boolean(),
    mutedTopics: z.array(notificationTopicSchema),
    jobAlert: jobAlertSchema.nullable(),
  })
  .meta({ id: 'Me' });
export type Me = z.input<typeof meSchema>;

const displayNameSchema = createPublicTextSchema(1, 60);
const phoneSchema = createOptionalTextSchema(createTextSchema(0, 40));

export const onboardingSchema = z
  .object({
    displayName: displayNameSchema,
    phone: phoneSchema,
    homePlaceId: placeIdSchema,
    roles: createUniqueArraySchema(roleSchema).min(1).describe('The first becomes activeRole.'),
    hasAcceptedTerms: z.literal(true),
    locale: localeSchema.default('en'),
    isListedInDirectory: z.boolean().default(true),
  })
  .meta({ id: 'OnboardingInput' });
export type OnboardingInput = z.output<typeof onboardingSchema>;

export const meUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    phone: phoneSchema,
    bio: createOptionalTextSchema(createPublicTextSchema(0, 500)),
    skills: createUniqueArraySchema(categorySchema),
    yearsExperience: z.int().min(0).max(70).nullable(),
    languages: createUniqueArraySchema(spokenLanguageSchema),
    homePlaceId: placeIdSchema,
    activeRole: roleSchema,
    locale: localeSchema,
    isListedInDirectory: z.boolean(),
    isPushEnabled: z.boolean(),
    isEmailEnabled: z.boolean(),
    mutedTopics: createUniqueArraySchema(notificationTopicSchema),
    jobAlert: jobAlertSchema.nullable(),
  })
  .partial()
  .meta({ id: 'MeUpdate' });
export type MeUpdate = z.output<typeof meUpdateSchema>;

export const workerSearchSchema = searchAreaSchema.partial({ lat: true, lng: true }).extend({
  category: createQueryArraySchema(categorySchema).optional(),
  cursor: createCursorSchema(z.tuple([z.number(), idSchema])),
});
export type WorkerSearch = z.output<typeof workerSearchSchema>;

export const imageBytesSchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'must be the bytes of an image')
  .meta({ type: 'string', format: 'binary' });
