import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

const commaListSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const wholeNumberSchema = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);

function parsePrivateKey(pem: string): KeyObject | undefined {
  try {
    // An environment variable often holds a line break as the two characters \n.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    return undefined;
  }
}

const appleIdentifierSchema = z.string().length(10);
const applePrivateKeySchema = z
  .string()
  .transform(parsePrivateKey)
  .refine((key) => key?.asymmetricKeyType === 'ec', 'must be the contents of a .p8 key file');

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const settingsSchema = databaseSettingsSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SUPPORT_EMAIL: z.email(),
    AUTH_SECRET: z.string().min(32),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    PORT: wholeNumberSchema.pipe(z.number().max(65_535)).default(4000),
    TRUST_PROXY: wholeNumberSchema.default(0),
    SHUTDOWN_TIMEOUT_SECONDS: wholeNumberSchema.pipe(z.number().min(1).max(3_600)).default(20),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    GOOGLE_CLIENT_IDS: commaListSchema,
    APPLE_CLIENT_IDS: commaListSchema,
    APPLE_TEAM_ID: appleIdentifierSchema.optional(),
    APPLE_KEY_ID: appleIdentifierSchema.optional(),
    APPLE_PRIVATE_KEY: applePrivateKeySchema.optional(),
  })
  .refine(
    ({ APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY }) => {
      const values = [APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY];
      return values.every(Boolean) || !values.some(Boolean);
    },
    {
      path: ['APPLE_PRIVATE_KEY'],
      error: 'must be set together with APPLE_TEAM_ID and APPLE_KEY_ID',
    },
  );

export type Config = z.output<typeof settingsSchema>;

function parseSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const result = schema.safeParse(env, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid server settings:\n${lines.join('\n')}`);
}

export function parseConfig(env: NodeJS.ProcessEnv): Config {
  return parseSettings(settingsSchema, env);
}

export function parseDatabaseUrl(env: NodeJS.ProcessEnv): string {
  return parseSettings(databaseSettingsSchema, env).DATABASE_URL;
}
