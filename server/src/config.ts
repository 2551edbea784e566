import { z } from 'zod';

const commaListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').map((item) => item.trim()).filter(Boolean));

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const settingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  PORT: z.string().regex(/^\d+$/).default('4000').transform(Number).pipe(z.number().max(65_535)),
  TRUST_PROXY: z
    .string()
    .regex(/^\d+$/, 'must be the number of proxies in front of the server')
    .default('0')
    .transform(Number),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  GOOGLE_CLIENT_IDS: commaListSchema,
  APPLE_CLIENT_IDS: commaListSchema,
});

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
