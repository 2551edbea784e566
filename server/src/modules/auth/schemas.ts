import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, localeSchema } from '../../http/schemas.ts';
import { meSchema } from '../users/schemas.ts';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'must be 6 digits')),
});
export type CodeVerification = z.output<typeof codeVerificationSchema>;

export const socialSignInSchema = z
  .object({
    provider: z.enum(['google', 'apple']),
    idToken: createTextSchema(1, 8192),
    nonce: createTextSchema(1, 256)
      .optional()
      .describe('For Apple: the raw nonce, whose SHA-256 hex digest the app gave to Apple.'),
    authorizationCode: createTextSchema(1, 1024)
      .optional()
      .describe('For Apple: lets the server revoke the grant when the account is deleted.'),
    displayName: createOptionalTextSchema(createTextSchema(0, 200)).describe(
      'Apple gives it only once.',
    ),
  })
  .meta({ id: 'SocialSignInInput' });
export type SocialSignInInput = z.output<typeof socialSignInSchema>;

export const signInResultSchema = z
  .object({
    token: z.string(),
    user: meSchema.nullable().describe('Null until onboarding.'),
    suggestedDisplayName: z.string().nullable(),
  })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.input<typeof signInResultSchema>;
